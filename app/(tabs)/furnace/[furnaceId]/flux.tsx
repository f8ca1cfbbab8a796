import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { TrialScope } from '@/components/furnace/trials/TrialScope';
import { CorrectedFluxScreen } from '@/components/operations/measurements/CorrectedFluxScreen';

export default function FluxRoute(): ReactElement {
  return (
    <TrialScope title="Flux balance">
      <FurnaceRoute title="Flux balance" screen={CorrectedFluxScreen} />
    </TrialScope>
  );
}
