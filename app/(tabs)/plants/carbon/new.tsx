export { NewCarbonCaseScreen as default } from '@/components/plants/carbon/NewCarbonCaseScreen';
