import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { WearPointScreen } from '@/components/operations/hearth-wear/WearPointScreen';

export default function WearPointRoute(): ReactElement {
  return <FurnaceRoute title="Thermocouple point" screen={WearPointScreen} />;
}
