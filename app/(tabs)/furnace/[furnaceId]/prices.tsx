import type { ReactElement } from 'react';
import { PricesScreen } from '@/components/cost/PricesScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function PricesRoute(): ReactElement {
  return <FurnaceRoute title="Prices" screen={PricesScreen} />;
}
