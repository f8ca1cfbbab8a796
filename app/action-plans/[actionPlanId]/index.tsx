export { ActionPlanScreen as default } from '@/components/operations/action-plans/ActionPlanScreen';
