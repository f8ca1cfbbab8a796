import type { ReactElement } from 'react';
import { FluxScreen } from '@/components/furnace/flux/FluxScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { TrialScope } from '@/components/furnace/trials/TrialScope';

export default function FluxRoute(): ReactElement {
  return (
    <TrialScope title="Flux balance">
      <FurnaceRoute title="Flux balance" screen={FluxScreen} />
    </TrialScope>
  );
}
