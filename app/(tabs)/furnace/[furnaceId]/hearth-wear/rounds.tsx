import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { WearHistoryScreen } from '@/components/operations/hearth-wear/WearHistoryScreen';

export default function WearHistoryRoute(): ReactElement {
  return <FurnaceRoute title="Hearth wear history" screen={WearHistoryScreen} />;
}
