import type { ReactElement } from 'react';
import { BurdenScreen } from '@/components/furnace/burden/BurdenScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function BurdenRoute(): ReactElement {
  return <FurnaceRoute title="Burden and charge" screen={BurdenScreen} />;
}
