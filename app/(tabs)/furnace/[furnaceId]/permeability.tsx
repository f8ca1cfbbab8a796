import type { ReactElement } from 'react';
import { MatrixRoute } from '@/components/furnace/charging/MatrixRoute';
import { PermeabilityScreen } from '@/components/furnace/permeability/PermeabilityScreen';

export default function PermeabilityRoute(): ReactElement {
  return <MatrixRoute title="Permeability" screen={PermeabilityScreen} />;
}
