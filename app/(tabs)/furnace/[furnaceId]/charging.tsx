import type { ReactElement } from 'react';
import { ChargingScreen } from '@/components/furnace/charging/ChargingScreen';
import { MatrixRoute } from '@/components/furnace/charging/MatrixRoute';

export default function ChargingRoute(): ReactElement {
  return <MatrixRoute title="Charging matrix" screen={ChargingScreen} />;
}
