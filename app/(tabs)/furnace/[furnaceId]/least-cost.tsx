import type { ReactElement } from 'react';
import { LeastCostScreen } from '@/components/furnace/burden-cost/LeastCostScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function LeastCostRoute(): ReactElement {
  return <FurnaceRoute title="Least-cost burden" screen={LeastCostScreen} />;
}
