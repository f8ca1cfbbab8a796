import type { ReactElement } from 'react';
import { BurdenScreen } from '@/components/furnace/burden/BurdenScreen';
import { BurdenCostRow } from '@/components/furnace/burden-cost/BurdenCostRow';
import { FurnaceRoute, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';

function BurdenContent(props: FurnaceProps): ReactElement {
  return <BurdenScreen {...props} ResultRows={BurdenCostRow} />;
}

export default function BurdenRoute(): ReactElement {
  return <FurnaceRoute title="Burden and charge" screen={BurdenContent} />;
}
