import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { CoolingRoundScreen } from '@/components/operations/cooling/CoolingRoundScreen';

export default function CoolingRoundRoute(): ReactElement {
  return <FurnaceRoute title="Cooling round" screen={CoolingRoundScreen} />;
}
