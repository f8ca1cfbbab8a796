import type { ReactElement } from 'react';
import { BandsScreen } from '@/components/furnace/burden/BandsScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function BandsRoute(): ReactElement {
  return <FurnaceRoute title="Slag bands" screen={BandsScreen} />;
}
