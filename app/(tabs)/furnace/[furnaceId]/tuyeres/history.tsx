import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { TuyereHistoryScreen } from '@/components/operations/tuyeres/TuyereHistoryScreen';

export default function TuyereHistoryRoute(): ReactElement {
  return <FurnaceRoute title="Tuyere history" screen={TuyereHistoryScreen} />;
}
