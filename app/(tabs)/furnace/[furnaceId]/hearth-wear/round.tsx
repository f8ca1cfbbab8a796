import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { WearRoundScreen } from '@/components/operations/hearth-wear/WearRoundScreen';

export default function WearRoundRoute(): ReactElement {
  return <FurnaceRoute title="Hearth readings" screen={WearRoundScreen} />;
}
