import { useState, type ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { ChargingView } from '@/components/furnace/charging/ChargingView';
import { KEY_TOP_INPUT_IDS } from '@/components/furnace/charging/getWeightGroup';
import { MatrixEditor } from '@/components/furnace/charging/MatrixEditor';
import { OreCokeCard } from '@/components/furnace/charging/OreCokeCard';
import { useMatrixHistory, type MatrixHistory } from '@/components/furnace/charging/useMatrixHistory';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import { SegmentedControl } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import {
  STACK_LAYER_IDS,
  type FillingLayer,
  type StackLayerId,
} from '@/lib/engine/planners/common/fillingLayers';
import { CHARGING_METHOD_NOTES } from '@/lib/features/furnace/charging/chargingMethod';
import { listMatrixInputGroups } from '@/lib/features/furnace/charging/editMatrix';
import { resolveFurnaceTop } from '@/lib/features/furnace/charging/resolveCharging';
import { evaluateLayerCharging } from '@/lib/features/planners/blow-in/blowInCharging';
import { LOW_STOCK_NOTE } from '@/lib/features/planners/blow-in/blowInContent';
import type { BlowInStepProps } from './useBlowInWizard';

const LAYER_CHOICES = STACK_LAYER_IDS.map((value, index) => ({ value, label: `Lean ${index + 1}` }));

interface LayerDistributionProps extends BlowInStepProps {
  layer: FillingLayer;
  startBatchIndex: number;
  history: MatrixHistory;
}

function LayerDistribution({
  wizard: { plan, basis },
  layer,
  startBatchIndex,
  history: { previousSettings, editMatrix, undoEdit },
}: LayerDistributionProps): ReactElement {
  const charging = evaluateLayerCharging(plan.matrix, layer, basis);
  return (
    <>
      <ChargingView charging={charging} startBatchIndex={startBatchIndex} />
      <OreCokeCard
        charging={charging}
        previous={previousSettings && evaluateLayerCharging(previousSettings, layer, basis)}
        onUndo={undoEdit}
      >
        <ResultFooter
          keyInputIds={KEY_TOP_INPUT_IDS}
          inputGroups={listMatrixInputGroups(plan.id, plan.matrix, charging.top, editMatrix)}
          methodNotes={CHARGING_METHOD_NOTES[charging.top.topType]}
        />
      </OreCokeCard>
    </>
  );
}

export function MatrixStep({ wizard }: BlowInStepProps): ReactElement {
  const { plan, editor, basis, result } = wizard;
  const [layerId, setLayerId] = useState<StackLayerId>('stack4');
  const [startBatchIndex, setStartBatchIndex] = useState(1);
  const layer = result?.filling.layers.find(({ id }) => id === layerId);
  const top = resolveFurnaceTop(
    plan.matrix,
    basis.furnaceBurden.furnace.topType,
    basis.profile.throatDiameterM,
  );
  const history = useMatrixHistory(plan.matrix, (getNextMatrix) =>
    editor.editPlan((current) => ({ matrix: getNextMatrix(current.matrix) })),
  );
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        <StepResults wizard={wizard} />
        {layer && (
          <>
            <SegmentedControl
              label="Layer shown"
              choices={LAYER_CHOICES}
              value={layerId}
              onChange={setLayerId}
            />
            <ResultGate isSecondary>
              <LayerDistribution
                wizard={wizard}
                layer={layer}
                startBatchIndex={startBatchIndex}
                history={history}
              />
            </ResultGate>
          </>
        )}
      </ResultPane>
      <MatrixEditor
        settings={plan.matrix}
        top={top}
        onChange={history.editMatrix}
        onSelectBatch={setStartBatchIndex}
      />
      <Notice tone="neutral" text={LOW_STOCK_NOTE} />
    </StepLayout>
  );
}
