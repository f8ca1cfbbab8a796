import type { ReactElement } from 'react';
import { BlastScreen } from '@/components/furnace/heat-balance/BlastScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function BlastRoute(): ReactElement {
  return <FurnaceRoute title="Blast and fuel" screen={BlastScreen} />;
}
