export { AllPlansScreen as default } from '@/components/plans/AllPlansScreen';
