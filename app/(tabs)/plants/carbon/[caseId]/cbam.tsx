import type { ReactElement } from 'react';
import { CarbonCaseRoute } from '@/components/carbon/CarbonCaseRoute';
import { CbamScreen } from '@/components/carbon/CbamScreen';

export default function CbamRoute(): ReactElement {
  return <CarbonCaseRoute title="EU CBAM" screen={CbamScreen} />;
}
