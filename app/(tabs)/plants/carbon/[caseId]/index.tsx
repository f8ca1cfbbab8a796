import type { ReactElement } from 'react';
import { CarbonCaseRoute } from '@/components/plants/carbon/CarbonCaseRoute';
import { FootprintScreen } from '@/components/plants/carbon/FootprintScreen';

export default function FootprintRoute(): ReactElement {
  return <CarbonCaseRoute title="Carbon footprint" screen={FootprintScreen} />;
}
