export { CarbonSectionScreen as default } from '@/components/carbon/CarbonSectionScreen';
