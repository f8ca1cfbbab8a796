export { ActionPlanListScreen as default } from '@/components/operations/action-plans/ActionPlanListScreen';
