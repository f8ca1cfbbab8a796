import type { ReactElement } from 'react';
import { BurdenScreen } from '@/components/burden/BurdenScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function BurdenRoute(): ReactElement {
  return <FurnaceRoute title="Burden and charge" screen={BurdenScreen} />;
}
