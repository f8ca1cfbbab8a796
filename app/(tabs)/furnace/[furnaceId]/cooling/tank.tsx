import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { TankScreen } from '@/components/operations/cooling/TankScreen';

export default function TankRoute(): ReactElement {
  return <FurnaceRoute title="Emergency tank" screen={TankScreen} />;
}
