import type { ReactElement } from 'react';
import { MatrixRoute } from '@/components/charging/MatrixRoute';
import { PermeabilityScreen } from '@/components/permeability/PermeabilityScreen';

export default function PermeabilityRoute(): ReactElement {
  return <MatrixRoute title="Permeability" screen={PermeabilityScreen} />;
}
