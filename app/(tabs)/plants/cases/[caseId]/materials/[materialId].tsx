import type { ReactElement } from 'react';
import { PlantCaseRoute } from '@/components/plants/PlantCaseRoute';
import { PlantMaterialScreen } from '@/components/plants/PlantMaterialScreen';

export default function PlantMaterialRoute(): ReactElement {
  return <PlantCaseRoute title="Material" screen={PlantMaterialScreen} />;
}
