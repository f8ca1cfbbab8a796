export { NewCarbonCaseScreen as default } from '@/components/carbon/NewCarbonCaseScreen';
