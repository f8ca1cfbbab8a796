import type { ReactElement } from 'react';
import { FluxScreen } from '@/components/flux/FluxScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function FluxRoute(): ReactElement {
  return <FurnaceRoute title="Flux balance" screen={FluxScreen} />;
}
