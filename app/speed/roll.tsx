export { RollScreen as default } from '@/components/speed/RollScreen';
