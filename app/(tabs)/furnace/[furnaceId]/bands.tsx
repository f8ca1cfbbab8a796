import type { ReactElement } from 'react';
import { BandsScreen } from '@/components/burden/BandsScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function BandsRoute(): ReactElement {
  return <FurnaceRoute title="Slag bands" screen={BandsScreen} />;
}
