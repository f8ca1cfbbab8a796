export { PlantsTabScreen as default } from '@/components/plants/PlantsTabScreen';
