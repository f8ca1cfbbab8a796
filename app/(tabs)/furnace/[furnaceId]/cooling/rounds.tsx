import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { CoolingRoundsScreen } from '@/components/operations/cooling/CoolingRoundsScreen';

export default function CoolingRoundsRoute(): ReactElement {
  return <FurnaceRoute title="Past rounds" screen={CoolingRoundsScreen} />;
}
