import type { ReactElement } from 'react';
import { MatrixRoute } from '@/components/furnace/charging/MatrixRoute';
import { PermeabilityScreen } from '@/components/furnace/permeability/PermeabilityScreen';
import { TrialScope } from '@/components/furnace/trials/TrialScope';

export default function PermeabilityRoute(): ReactElement {
  return (
    <TrialScope title="Permeability">
      <MatrixRoute title="Permeability" screen={PermeabilityScreen} />
    </TrialScope>
  );
}
