import type { ReactElement } from 'react';
import { PlantCaseRoute } from '@/components/plants/cases/PlantCaseRoute';
import { PlantMaterialScreen } from '@/components/plants/cases/PlantMaterialScreen';

export default function PlantMaterialRoute(): ReactElement {
  return <PlantCaseRoute title="Material" screen={PlantMaterialScreen} />;
}
