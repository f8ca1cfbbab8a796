import type { ReactElement } from 'react';
import { PlantCaseRoute } from '@/components/plants/PlantCaseRoute';
import { PlantCaseScreen } from '@/components/plants/PlantCaseScreen';

export default function CalculatorRoute(): ReactElement {
  return <PlantCaseRoute title="Plant case" screen={PlantCaseScreen} />;
}
