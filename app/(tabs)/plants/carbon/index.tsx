export { CarbonSectionScreen as default } from '@/components/plants/carbon/CarbonSectionScreen';
