export { PlanEditorScreen as default } from '@/components/operations/action-plans/PlanEditorScreen';
