import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { SubmitButton } from '@/components/forms/FormScope';
import { NumberField } from '@/components/forms/NumberField';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { SlagSummaryCard } from '@/components/furnace/burden/SlagSummaryCard';
import { useBurdenEditor, type BurdenEditor } from '@/components/furnace/burden/useBurdenEditor';
import { useBurdenWrite } from '@/components/furnace/setup/BurdenListenerContext';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useTrial } from '@/components/furnace/setup/TrialContext';
import { navigateBack } from '@/components/navigation/navigateBack';
import { ListCard } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { getKeys } from '@/lib/core/records';
import { createSuccess } from '@/lib/core/result';
import type { Figure } from '@/lib/display/figures';
import { isFluxType, MATERIAL_TYPES, type MaterialType } from '@/lib/engine/furnace/burden/materials';
import { buildResultChangeTable, listSummaryFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { createMaterial } from '@/lib/features/furnace/burden/createBurden';
import { describeMaterial } from '@/lib/features/furnace/burden/describeMaterial';
import { MATERIAL_TYPE_LABELS } from '@/lib/features/furnace/burden/materialInputs';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { buildWeightChangeTable, isWeightChanged } from '@/lib/features/furnace/burden/weightChanges';
import { listFluxAdvice } from '@/lib/features/furnace/flux/fluxAdvice';
import {
  FLUX_METHOD_NOTES,
  FLUX_TARGET_INPUTS,
  getFluxTargetDefaults,
} from '@/lib/features/furnace/flux/fluxInputs';
import { proposeFlux, type B2Difference, type FluxProposal } from '@/lib/features/furnace/flux/proposeFlux';
import { createRecipe, replaceBurden } from '@/lib/features/furnace/recipes/recipes';
import { bindInputs } from '@/lib/inputs/inputEntries';
import { FluxCorrection } from './FluxCorrection';

/** The slag of an unreachable target is that of no flux, which would pass for a solution without its notice. */
function listPinnedFigures({ unreachableMessage, proposedEvaluation }: FluxProposal): Figure[] {
  return unreachableMessage
    ? [{ label: 'Flux balance', value: 'Target unreachable', status: { tone: 'red', label: 'Unreachable' } }]
    : listSummaryFigures(proposedEvaluation);
}

function FluxStock({ editor }: { editor: BurdenEditor }): ReactElement {
  const { furnace, materials } = editor.furnaceBurden;
  const fluxes = materials.filter((material) => isFluxType(material.type));
  const missingTypes = MATERIAL_TYPES.filter(
    (type) => isFluxType(type) && !fluxes.some((flux) => flux.type === type),
  );

  function addFlux(type: MaterialType): void {
    const flux = { ...createMaterial(furnace.id, type, materials), isCharged: false };
    editor.updateBurden((current) => ({ ...current, materials: [...current.materials, flux] }));
  }

  return (
    <Section title="In stock">
      <ListCard>
        {fluxes.map((flux) => (
          <CheckboxRow
            key={flux.id}
            title={flux.name}
            subtitle={describeMaterial(resolveMaterial(flux, furnace))}
            isChecked={flux.isInStock}
            onChange={(isInStock) => editor.patchMaterial(flux.id, { isInStock })}
          />
        ))}
        {missingTypes.map((type) => (
          <ListRow
            key={type}
            icon={Plus}
            title={`Add ${MATERIAL_TYPE_LABELS[type].toLowerCase()}`}
            onPress={() => addFlux(type)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** `b2Difference` comes from the furnace log, and is null without enough slag analyses. */
export function FluxScreen({
  b2Difference,
  ...props
}: FurnaceProps & { b2Difference: B2Difference | null }): ReactElement {
  const writeBurden = useBurdenWrite(props.furnaceBurden.furnace.id);
  const editor = useBurdenEditor(props.furnaceBurden);
  const trial = useTrial();
  const { furnace, burden } = editor.furnaceBurden;
  const targetDefaults = getFluxTargetDefaults(editor.furnaceBurden);
  const fields = bindInputs(FLUX_TARGET_INPUTS, burden.fluxTargets, targetDefaults, (patch) =>
    editor.patchSection('fluxTargets', patch),
  );
  const outcome = proposeFlux(editor.furnaceBurden, burden.isFluxCorrected ? b2Difference?.difference : 0);
  const proposal = outcome.isOk ? outcome.value : null;
  const canApply = proposal?.unreachableMessage === null && proposal.fluxChanges.some(isWeightChanged);

  async function applyProposal(): Promise<void> {
    if (proposal && trial.current) {
      editor.updateBurden((current) => ({ ...current, materials: proposal.proposedBurden.materials }));
      navigateBack();
      return;
    }
    const previousRecipe = createRecipe(editor.furnaceBurden, 'Before flux correction');
    if (!proposal || !previousRecipe.isOk) return;
    const isSaved = await writeBurden((connection) =>
      replaceBurden(connection, previousRecipe.value, proposal.proposedBurden),
    );
    if (isSaved) router.replace(`/furnace/${furnace.id}/recipes/${previousRecipe.value.id}?target=current`);
  }

  return (
    <Screen
      title="Flux balance"
      subtitle={furnace.name}
      toolbar={trial.toolbar}
      summary={proposal ? listPinnedFigures(proposal) : undefined}
      footer={
        <SubmitButton
          label={trial.current ? 'Apply to the trial' : 'Apply to burden'}
          shouldFill
          isDisabled={!canApply}
          onPress={() => void applyProposal()}
        />
      }
    >
      <ResultPane>
        {proposal?.unreachableMessage && (
          <Notice tone="red" title="Target unreachable" text={proposal.unreachableMessage} />
        )}
        <SlagSummaryCard
          title={proposal?.unreachableMessage ? 'Slag with no flux' : 'Slag with the new flux'}
          outcome={outcome.isOk ? createSuccess(outcome.value.proposedEvaluation) : outcome}
        >
          <ResultFooter
            inputGroups={[
              { id: `${furnace.id}/fluxTargets`, title: 'Targets', bindings: Object.values(fields) },
              ...editor.inputGroups,
            ]}
            keyInputIds={[...getKeys(fields), 'hotMetalSiPct']}
            methodNotes={FLUX_METHOD_NOTES}
          />
        </SlagSummaryCard>
        {proposal && (
          <ResultGate>
            <DataTable {...buildWeightChangeTable(proposal.fluxChanges)} />
            {listFluxAdvice(proposal, burden).map((advice) => (
              <Notice key={advice.text} {...advice} />
            ))}
          </ResultGate>
        )}
      </ResultPane>
      <FieldGrid>
        <NumberField {...fields.b2} />
        <NumberField {...fields.mgoPct} />
        <NumberField {...fields.al2o3CeilingPct} />
      </FieldGrid>
      <FluxCorrection furnaceBurden={editor.furnaceBurden} b2Difference={b2Difference} />
      <FluxStock editor={editor} />
      <ResultPane>
        {proposal && (
          <Section title="Before and after">
            <ResultGate isSecondary>
              <DataTable
                {...buildResultChangeTable(proposal.currentResult, proposal.proposedEvaluation.result)}
              />
            </ResultGate>
          </Section>
        )}
      </ResultPane>
    </Screen>
  );
}
