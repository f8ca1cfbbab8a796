import type { ReactElement } from 'react';
import { CarbonCaseRoute } from '@/components/carbon/CarbonCaseRoute';
import { FactorsScreen } from '@/components/carbon/FactorsScreen';

export default function FactorsRoute(): ReactElement {
  return <CarbonCaseRoute title="Emission factors" screen={FactorsScreen} />;
}
