import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';
import { TuyereWatchScreen } from '@/components/tuyeres/TuyereWatchScreen';

export default function TuyereWatchRoute(): ReactElement {
  return <FurnaceRoute title="Tuyere watch" screen={TuyereWatchScreen} />;
}
