import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { LoopScreen } from '@/components/operations/cooling/LoopScreen';

export default function LoopRoute(): ReactElement {
  return <FurnaceRoute title="Leak balance" screen={LoopScreen} />;
}
