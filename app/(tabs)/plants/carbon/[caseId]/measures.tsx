import type { ReactElement } from 'react';
import { CarbonCaseRoute } from '@/components/plants/carbon/CarbonCaseRoute';
import { MeasuresScreen } from '@/components/plants/carbon/MeasuresScreen';

export default function MeasuresRoute(): ReactElement {
  return <CarbonCaseRoute title="Where to cut first" screen={MeasuresScreen} />;
}
