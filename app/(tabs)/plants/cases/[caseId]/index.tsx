import type { ReactElement } from 'react';
import { PlantCaseRoute } from '@/components/plants/cases/PlantCaseRoute';
import { PlantCaseScreen } from '@/components/plants/cases/PlantCaseScreen';

export default function CalculatorRoute(): ReactElement {
  return <PlantCaseRoute title="Plant case" screen={PlantCaseScreen} />;
}
