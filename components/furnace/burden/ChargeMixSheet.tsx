import { useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { FormScope, SubmitButton } from '@/components/forms/FormScope';
import { NumberField } from '@/components/forms/NumberField';
import { NumberRow } from '@/components/forms/NumberRow';
import { ResultGate } from '@/components/forms/ResultGate';
import { ListCard } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/ToastProvider';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { isOreType } from '@/lib/engine/furnace/burden/materials';
import { getFuelLabel } from '@/lib/features/furnace/burden/burdenFigures';
import { CHARGE_MIX_INPUTS } from '@/lib/features/furnace/burden/chargeMixInputs';
import {
  clearSlagOverrides,
  evaluateBurden,
  type BurdenEvaluation,
} from '@/lib/features/furnace/burden/evaluateBurden';
import {
  resolveOreShares,
  solveChargeMix,
  sumOreKg,
  type ChargeMix,
} from '@/lib/features/furnace/burden/solveChargeMix';
import { buildWeightChangeTable, listWeightChanges } from '@/lib/features/furnace/burden/weightChanges';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { SlagSummaryCard } from './SlagSummaryCard';
import type { BurdenEditor } from './useBurdenEditor';

interface ChargeMixSheetProps {
  editor: BurdenEditor;
  evaluation: BurdenEvaluation;
  onClose: () => void;
}

function ChargeMixForm({ editor, evaluation, onClose }: ChargeMixSheetProps): ReactElement {
  const showToast = useToast();
  const [mix, setMix] = useState<ChargeMix>({ oreT: null, sharesPct: {}, cokeKgPerThm: null });
  const { furnaceBurden } = editor;
  const { materials } = evaluation.inputs;
  const sharesPct = resolveOreShares(materials, mix);
  const solution = solveChargeMix(furnaceBurden, evaluation, mix);
  const outcome = solution.isOk ? evaluateBurden(clearSlagOverrides(solution.value)) : solution;
  const changedMaterials = solution.isOk
    ? solution.value.materials.filter((material) => !furnaceBurden.materials.includes(material))
    : [];

  function setWeights(source: readonly Material[]): void {
    for (const { id, chargeKg, isCharged } of source) editor.patchMaterial(id, { chargeKg, isCharged });
  }

  function applyMix(): void {
    const previousMaterials = furnaceBurden.materials;
    setWeights(changedMaterials);
    showToast({
      text: 'The weights follow your shares.',
      action: { label: 'Undo', onPress: () => setWeights(previousMaterials) },
    });
    onClose();
  }

  return (
    <Sheet
      title="Enter as shares"
      onClose={onClose}
      footer={
        <SubmitButton
          label="Use these weights"
          isDisabled={!outcome.isOk || changedMaterials.length === 0}
          onPress={applyMix}
        />
      }
    >
      <FieldGrid>
        <NumberField
          definition={CHARGE_MIX_INPUTS.oreT}
          value={mix.oreT}
          defaultValue={sumOreKg(materials) / KG_PER_TONNE}
          onChange={(oreT) => setMix({ ...mix, oreT })}
        />
        <NumberField
          definition={CHARGE_MIX_INPUTS.cokeKgPerThm}
          label={`${getFuelLabel(evaluation.inputs)} rate`}
          value={mix.cokeKgPerThm}
          defaultValue={evaluation.result.cokeKgPerThm}
          onChange={(cokeKgPerThm) => setMix({ ...mix, cokeKgPerThm })}
        />
      </FieldGrid>
      <Column gap="xs">
        <FieldLabel
          definition={CHARGE_MIX_INPUTS.sharePct}
          label="Share of the ore. Empty ones take the rest"
        />
        <ListCard>
          {materials
            .filter(({ type }) => isOreType(type))
            .map(({ id, name, chargeKg }) => (
              <NumberRow
                key={id}
                title={name}
                subtitle={chargeKg > 0 ? undefined : 'In stock'}
                accessibilityLabel={`${name} share`}
                definition={CHARGE_MIX_INPUTS.sharePct}
                value={mix.sharesPct[id] ?? null}
                defaultValue={sharesPct[id]}
                onChange={(sharePct) => setMix({ ...mix, sharesPct: { ...mix.sharesPct, [id]: sharePct } })}
              />
            ))}
        </ListCard>
      </Column>
      <SlagSummaryCard title="Calculated slag" outcome={outcome} />
      {outcome.isOk && (
        <ResultGate>
          <DataTable
            {...buildWeightChangeTable(listWeightChanges(materials, outcome.value.inputs.materials))}
          />
        </ResultGate>
      )}
    </Sheet>
  );
}

/** Takes the ore per charge, its shares and the fuel rate. The weights change only when the user accepts them. */
export function ChargeMixSheet(props: ChargeMixSheetProps): ReactElement {
  return (
    <FormScope>
      <ChargeMixForm {...props} />
    </FormScope>
  );
}
