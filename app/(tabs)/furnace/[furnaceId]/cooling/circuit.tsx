import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { CircuitScreen } from '@/components/operations/cooling/CircuitScreen';

export default function CircuitRoute(): ReactElement {
  return <FurnaceRoute title="Circuit" screen={CircuitScreen} />;
}
