import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { TapholeScreen } from '@/components/operations/tapholes/TapholeScreen';

export default function TapholeRoute(): ReactElement {
  return <FurnaceRoute title="Taphole check" screen={TapholeScreen} />;
}
