export { PlanScreen as default } from '@/components/access/PlanScreen';
