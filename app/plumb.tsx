export { PlumbScreen as default } from '@/components/plumb/PlumbScreen';
