import type { ReactElement } from 'react';
import { FluxScreen } from '@/components/furnace/flux/FluxScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function FluxRoute(): ReactElement {
  return <FurnaceRoute title="Flux balance" screen={FluxScreen} />;
}
