import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { CoolingScreen } from '@/components/operations/cooling/CoolingScreen';

export default function CoolingRoute(): ReactElement {
  return <FurnaceRoute title="Cooling" screen={CoolingScreen} />;
}
