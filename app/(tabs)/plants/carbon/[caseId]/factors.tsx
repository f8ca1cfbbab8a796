import type { ReactElement } from 'react';
import { CarbonCaseRoute } from '@/components/plants/carbon/CarbonCaseRoute';
import { FactorsScreen } from '@/components/plants/carbon/FactorsScreen';

export default function FactorsRoute(): ReactElement {
  return <CarbonCaseRoute title="Emission factors" screen={FactorsScreen} />;
}
