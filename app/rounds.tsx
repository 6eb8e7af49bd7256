export { PastRoundsScreen as default } from '@/components/round/PastRoundsScreen';
