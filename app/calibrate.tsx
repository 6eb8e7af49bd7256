export { CalibrateScreen as default } from '@/components/level/CalibrateScreen';
