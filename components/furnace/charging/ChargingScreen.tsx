import { router } from 'expo-router';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { useInvalidFieldLabels } from '@/components/forms/FormScope';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { useBurdenEditor } from '@/components/furnace/burden/useBurdenEditor';
import { useTrial } from '@/components/furnace/setup/TrialContext';
import { ReportButton } from '@/components/reports/ReportButton';
import { TextButton } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import type { Figure } from '@/lib/display/figures';
import { formatEnteredQuantity } from '@/lib/display/formatNumber';
import { buildChargingReport } from '@/lib/features/furnace/charging/buildChargingReport';
import { TOP_INPUTS } from '@/lib/features/furnace/charging/chargingInputs';
import { CHARGING_METHOD_NOTES } from '@/lib/features/furnace/charging/chargingMethod';
import { listChargingWarnings } from '@/lib/features/furnace/charging/chargingWarnings';
import {
  listBatchFigures,
  listBellLandingFigures,
  listOreCokeFigures,
} from '@/lib/features/furnace/charging/describeCharging';
import { listMatrixInputGroups } from '@/lib/features/furnace/charging/editMatrix';
import {
  evaluateFurnaceCharging,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { addCurrentValues, markTrialReport } from '@/lib/features/furnace/setup/currentValues';
import { ChargingView } from './ChargingView';
import { getWeightGroup, KEY_TOP_INPUT_IDS } from './getWeightGroup';
import { MatrixEditor } from './MatrixEditor';
import { OreCokeCard } from './OreCokeCard';
import { useCurrentCharging, useMatrixUpdate, type ChargingRecords } from './useChargingRecords';
import { useMatrixHistory } from './useMatrixHistory';

/** Pauses the scene while `ResultGate` hides it. */
function GatedChargingView(props: ComponentProps<typeof ChargingView>): ReactElement {
  const isWithheld = useInvalidFieldLabels().length > 0;
  return <ChargingView {...props} isPaused={isWithheld || undefined} />;
}

function listDetailFigures(charging: ChargingEvaluation): Figure[] {
  return [...listBatchFigures(charging), ...listBellLandingFigures(charging)];
}

function RelatedTools({ furnaceId }: { furnaceId: string }): ReactElement {
  const isTrial = useTrial().current !== null;
  return (
    <ListCard>
      <ListRow
        icon={Layers}
        title="Change the batch weights"
        subtitle="They come from the burden"
        onPress={() => router.push(`/furnace/${furnaceId}/burden`)}
      />
      {!isTrial && (
        <ListRow
          icon={Cylinder}
          title="See it inside the furnace"
          subtitle="The cohesive zone follows this matrix"
          onPress={() => router.push(`/furnace/${furnaceId}/interior`)}
        />
      )}
    </ListCard>
  );
}

export function ChargingScreen(records: ChargingRecords): ReactElement {
  const burdenEditor = useBurdenEditor(records.furnaceBurden);
  const settings = records.matrix;
  const updateMatrix = useMatrixUpdate(settings.furnaceId);
  const { previousSettings, editMatrix, undoEdit } = useMatrixHistory(settings, updateMatrix);
  const [startBatchIndex, setStartBatchIndex] = useState(1);
  const { furnaceBurden } = burdenEditor;
  const { furnace } = furnaceBurden;
  const charging = useMemo(() => evaluateFurnaceCharging(furnaceBurden, settings), [furnaceBurden, settings]);
  const previous = useMemo(
    () => previousSettings && evaluateFurnaceCharging(furnaceBurden, previousSettings),
    [furnaceBurden, previousSettings],
  );
  const trial = useTrial();
  const current = useCurrentCharging();
  const { top, distribution } = charging;
  const warnings = listChargingWarnings(charging);
  useStatusFeedback(warnings.length > 0 ? 'amber' : 'green');

  return (
    <Screen
      title="Charging matrix"
      subtitle={`${furnace.name} · stockline ${formatEnteredQuantity(top.stocklineDepthM, TOP_INPUTS.stocklineDepthM)}`}
      toolbar={trial.toolbar}
      footer={trial.footer}
      summary={distribution.isOk ? listOreCokeFigures(charging, previous) : undefined}
      actions={
        <ReportButton
          buildReport={
            distribution.isOk
              ? () => markTrialReport(buildChargingReport(furnace.name, settings, charging), trial.current)
              : null
          }
        />
      }
    >
      <ResultPane>
        <ResultGate isSecondary>
          <GatedChargingView charging={charging} startBatchIndex={startBatchIndex} />
          <OreCokeCard
            charging={charging}
            previous={previous}
            current={current}
            onUndo={undoEdit}
            trailing={
              <TextButton
                label="Permeability"
                onPress={() => router.push(`/furnace/${furnace.id}/permeability`)}
              />
            }
          >
            <ResultFooter
              inputGroups={[
                ...listMatrixInputGroups(settings.id, settings, top, updateMatrix),
                getWeightGroup(burdenEditor),
              ]}
              keyInputIds={KEY_TOP_INPUT_IDS}
              methodNotes={CHARGING_METHOD_NOTES[top.topType]}
            />
          </OreCokeCard>
        </ResultGate>
        {trial.startButton}
      </ResultPane>
      <MatrixEditor settings={settings} top={top} onChange={editMatrix} onSelectBatch={setStartBatchIndex} />
      <ResultPane>
        <ResultGate isSecondary>
          {warnings.map((warning) => (
            <Notice key={warning.text} {...warning} />
          ))}
          <Card>
            <FigureRow
              figures={addCurrentValues(listDetailFigures(charging), current && listDetailFigures(current))}
              columnCount={2}
            />
          </Card>
        </ResultGate>
      </ResultPane>
      <RelatedTools furnaceId={furnace.id} />
    </Screen>
  );
}
