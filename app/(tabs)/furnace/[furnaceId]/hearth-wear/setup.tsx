import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { WearSetupScreen } from '@/components/operations/hearth-wear/WearSetupScreen';

export default function WearSetupRoute(): ReactElement {
  return <FurnaceRoute title="Lining, points and limits" screen={WearSetupScreen} />;
}
