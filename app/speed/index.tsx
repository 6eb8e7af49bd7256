export { SpeedScreen as default } from '@/components/speed/SpeedScreen';
