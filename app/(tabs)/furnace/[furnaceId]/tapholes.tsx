import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';
import { TapholeScreen } from '@/components/tapholes/TapholeScreen';

export default function TapholeRoute(): ReactElement {
  return <FurnaceRoute title="Taphole check" screen={TapholeScreen} />;
}
