export { PlantsTabScreen as default } from '@/components/dashboard/tools/PlantsTabScreen';
