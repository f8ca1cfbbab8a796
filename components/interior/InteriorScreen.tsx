import type { ReactElement } from 'react';
import { useBlastSettings } from '@/components/blast/useBlastSettings';
import type { ChargingRecords } from '@/components/charging/MatrixRoute';
import { NoLayersState } from '@/components/charging/NoLayersState';
import { useHearthStatus } from '@/components/hearth/useHearthStatus';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { describeFurnace } from '@/lib/features/furnace/describeFurnace';
import { evaluateInterior } from '@/lib/features/interior/evaluateInterior';
import type { ScenarioId } from '@/lib/scenes/scenarioLayout';
import type { BlastSettings } from '@/lib/storage/tables/blastSettings';
import { InteriorExplorer } from './InteriorExplorer';
import { SampleScenarioScreen } from './SampleScenarioScreen';

const TITLE = 'Furnace interior';

interface InteriorScreenProps extends ChargingRecords {
  initialScenarioId?: ScenarioId;
}

function LoadedInteriorScreen({
  furnaceBurden,
  matrix,
  blastSettings,
  initialScenarioId,
}: InteriorScreenProps & { blastSettings: BlastSettings }): ReactElement {
  const { furnace } = furnaceBurden;
  const level = useHearthStatus(furnaceBurden)?.level ?? null;
  const interior = evaluateInterior(furnaceBurden, matrix, blastSettings, level);
  if (!interior.isOk && initialScenarioId) return <SampleScenarioScreen scenarioId={initialScenarioId} />;
  return (
    <Screen title={TITLE} subtitle={`${furnace.name} · ${describeFurnace(furnace)}`}>
      {interior.isOk ? (
        <InteriorExplorer
          interior={interior.value}
          furnaceId={furnace.id}
          initialScenarioId={initialScenarioId ?? null}
        />
      ) : (
        <NoLayersState furnaceId={furnace.id} failure={interior.error} />
      )}
    </Screen>
  );
}

export function InteriorScreen(props: InteriorScreenProps): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useBlastSettings(props.furnaceBurden.furnace.id)}>
      {(blastSettings) => <LoadedInteriorScreen {...props} blastSettings={blastSettings} />}
    </QueryScreen>
  );
}
