import type { ReactElement } from 'react';
import { BlastScreen } from '@/components/blast/BlastScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function BlastRoute(): ReactElement {
  return <FurnaceRoute title="Blast and fuel" screen={BlastScreen} />;
}
