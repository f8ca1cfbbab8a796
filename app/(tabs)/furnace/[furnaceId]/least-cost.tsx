import type { ReactElement } from 'react';
import { LeastCostScreen } from '@/components/cost/LeastCostScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function LeastCostRoute(): ReactElement {
  return <FurnaceRoute title="Least-cost burden" screen={LeastCostScreen} />;
}
