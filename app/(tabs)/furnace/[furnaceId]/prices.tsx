import type { ReactElement } from 'react';
import { PricesScreen } from '@/components/furnace/burden-cost/PricesScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function PricesRoute(): ReactElement {
  return <FurnaceRoute title="Prices" screen={PricesScreen} />;
}
