import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { TuyereWatchScreen } from '@/components/operations/tuyeres/TuyereWatchScreen';

export default function TuyereWatchRoute(): ReactElement {
  return <FurnaceRoute title="Tuyere watch" screen={TuyereWatchScreen} />;
}
