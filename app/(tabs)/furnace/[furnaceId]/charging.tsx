import type { ReactElement } from 'react';
import { ChargingScreen } from '@/components/furnace/charging/ChargingScreen';
import { MatrixRoute } from '@/components/furnace/charging/MatrixRoute';
import { TrialScope } from '@/components/furnace/trials/TrialScope';

export default function ChargingRoute(): ReactElement {
  return (
    <TrialScope title="Charging matrix">
      <MatrixRoute title="Charging matrix" screen={ChargingScreen} />
    </TrialScope>
  );
}
