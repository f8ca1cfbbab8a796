export { ActionPlanListScreen as default } from '@/components/action-plans/ActionPlanListScreen';
