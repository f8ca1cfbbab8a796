import type { ReactElement } from 'react';
import { CarbonCaseRoute } from '@/components/carbon/CarbonCaseRoute';
import { FootprintScreen } from '@/components/carbon/FootprintScreen';

export default function FootprintRoute(): ReactElement {
  return <CarbonCaseRoute title="Carbon footprint" screen={FootprintScreen} />;
}
