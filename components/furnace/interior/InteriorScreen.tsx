import { useMemo, type ReactElement } from 'react';
import { NoLayersState } from '@/components/furnace/charging/NoLayersState';
import { useMatrixUpdate, type ChargingRecords } from '@/components/furnace/charging/useChargingRecords';
import { useBlastEditor } from '@/components/furnace/heat-balance/useBlastEditor';
import { useBlastSettings } from '@/components/furnace/heat-balance/useBlastSettings';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { listMatrixInputGroups } from '@/lib/features/furnace/charging/editMatrix';
import {
  applyLiquidLevels,
  evaluateInterior,
  type LiquidLevels,
} from '@/lib/features/furnace/interior/evaluateInterior';
import { describeFurnace } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import { InteriorExplorer } from './InteriorExplorer';
import { SampleScenarioScreen } from './SampleScenarioScreen';

const TITLE = 'Furnace interior';

export interface InteriorScreenProps extends ChargingRecords {
  /** The current hearth levels, when they are known. */
  levels?: LiquidLevels | null;
  initialScenarioId?: ScenarioId;
}

function LoadedInteriorScreen({
  initialScenarioId,
  levels,
  ...records
}: InteriorScreenProps & { blastSettings: BlastSettings }): ReactElement {
  const blastEditor = useBlastEditor(records.furnaceBurden, records.blastSettings);
  const matrix = records.matrix;
  const updateMatrix = useMatrixUpdate(matrix.furnaceId);
  const { furnaceBurden, settings: blastSettings } = blastEditor;
  const { furnace } = furnaceBurden;

  const interior = useMemo(
    () => evaluateInterior(furnaceBurden, matrix, blastSettings),
    [furnaceBurden, matrix, blastSettings],
  );
  if (!interior.isOk && initialScenarioId)
    return <SampleScenarioScreen scenarioId={initialScenarioId} planFurnaceId={furnace.id} />;
  return (
    <Screen
      title={TITLE}
      subtitle={`${furnace.name} · ${describeFurnace(furnace)}`}
      isScrollable={!interior.isOk}
      isWide={interior.isOk}
    >
      {interior.isOk ? (
        <InteriorExplorer
          interior={levels ? applyLiquidLevels(interior.value, levels) : interior.value}
          furnaceId={furnace.id}
          initialScenarioId={initialScenarioId ?? null}
          inputGroups={[
            ...listMatrixInputGroups(matrix.id, matrix, interior.value.model.top, updateMatrix),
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
