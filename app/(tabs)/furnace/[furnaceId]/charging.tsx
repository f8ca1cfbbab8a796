import type { ReactElement } from 'react';
import { ChargingScreen } from '@/components/charging/ChargingScreen';
import { MatrixRoute } from '@/components/charging/MatrixRoute';

export default function ChargingRoute(): ReactElement {
  return <MatrixRoute title="Charging matrix" screen={ChargingScreen} />;
}
