import type { ReactElement } from 'react';
import { CarbonCaseRoute } from '@/components/plants/carbon/CarbonCaseRoute';
import { CbamScreen } from '@/components/plants/cbam/CbamScreen';

export default function CbamRoute(): ReactElement {
  return <CarbonCaseRoute title="EU CBAM" screen={CbamScreen} />;
}
