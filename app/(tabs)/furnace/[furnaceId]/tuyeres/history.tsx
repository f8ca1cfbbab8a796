import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';
import { TuyereHistoryScreen } from '@/components/tuyeres/TuyereHistoryScreen';

export default function TuyereHistoryRoute(): ReactElement {
  return <FurnaceRoute title="Tuyere history" screen={TuyereHistoryScreen} />;
}
