export { AllPlansScreen as default } from '@/components/planners/plans/AllPlansScreen';
