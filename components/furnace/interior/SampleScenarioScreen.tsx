import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { formatQuantity } from '@/lib/display/formatNumber';
import { createSampleInterior } from '@/lib/features/furnace/interior/evaluateInterior';
import type { ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';
import { InteriorExplorer } from './InteriorExplorer';

/** Shows a scenario in the sample furnace, for a user who has no furnace with layers. */
export function SampleScenarioScreen({
  scenarioId,
  planFurnaceId,
}: {
  scenarioId: ScenarioId;
  planFurnaceId: string;
}): ReactElement {
  const [interior] = useState(createSampleInterior);
  const volume = formatQuantity(interior.model.profile.innerVolumeM3, 0, 'm³');
  return (
    <Screen title="Furnace interior" subtitle={`A typical ${volume} furnace`} isScrollable={false} isWide>
      <InteriorExplorer
        interior={interior}
        furnaceId={null}
        planFurnaceId={planFurnaceId}
        initialScenarioId={scenarioId}
      />
    </Screen>
  );
}
