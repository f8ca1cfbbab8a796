import { useMemo, type ReactElement } from 'react';
import { useBlastEditor } from '@/components/blast/useBlastEditor';
import { useBlastSettings } from '@/components/blast/useBlastSettings';
import { NoLayersState } from '@/components/charging/NoLayersState';
import type { ChargingRecords } from '@/components/charging/useChargingRecords';
import { useMatrixAutosave } from '@/components/charging/useMatrixAutosave';
import { useHearthStatus } from '@/components/hearth/useHearthStatus';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { listMatrixInputGroups } from '@/lib/features/charging/editMatrix';
import { describeFurnace } from '@/lib/features/furnace/describeFurnace';
import { applyLiquidLevels, evaluateInterior } from '@/lib/features/interior/evaluateInterior';
import type { ScenarioId } from '@/lib/scenes/scenarioLayout';
import type { BlastSettings } from '@/lib/storage/tables/blastSettings';
import { InteriorExplorer } from './InteriorExplorer';
import { SampleScenarioScreen } from './SampleScenarioScreen';

const TITLE = 'Furnace interior';

interface InteriorScreenProps extends ChargingRecords {
  initialScenarioId?: ScenarioId;
}

function LoadedInteriorScreen({
  initialScenarioId,
  ...records
}: InteriorScreenProps & { blastSettings: BlastSettings }): ReactElement {
  const blastEditor = useBlastEditor(records.furnaceBurden, records.blastSettings);
  const [matrix, updateMatrix] = useMatrixAutosave(records.matrix);
  const { furnaceBurden, settings: blastSettings } = blastEditor;
  const { furnace } = furnaceBurden;
  const level = useHearthStatus(furnaceBurden)?.level;
  const interior = useMemo(
    () => evaluateInterior(furnaceBurden, matrix, blastSettings),
    [furnaceBurden, matrix, blastSettings],
  );
  if (!interior.isOk && initialScenarioId) return <SampleScenarioScreen scenarioId={initialScenarioId} />;
  return (
    <Screen title={TITLE} subtitle={`${furnace.name} · ${describeFurnace(furnace)}`}>
      {interior.isOk ? (
        <InteriorExplorer
          interior={level ? applyLiquidLevels(interior.value, level) : interior.value}
          furnaceId={furnace.id}
          initialScenarioId={initialScenarioId ?? null}
          inputGroups={[
            ...listMatrixInputGroups(matrix, interior.value.model.top, updateMatrix),
            ...blastEditor.inputGroups,
          ]}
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
