import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { ResultGate } from '@/components/forms/ResultGate';
import { useBurdenEditor } from '@/components/furnace/burden/useBurdenEditor';
import { useBurdenWrite } from '@/components/furnace/setup/BurdenListenerContext';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { buildCostReport } from '@/lib/features/furnace/burden-cost/buildCostReport';
import { listUnpricedNames } from '@/lib/features/furnace/burden-cost/burdenCost';
import { listCostSummaryFigures } from '@/lib/features/furnace/burden-cost/costFigures';
import { proposeLeastCost, type CostProposal } from '@/lib/features/furnace/burden-cost/proposeLeastCost';
import { createRecipe, replaceBurden } from '@/lib/features/furnace/recipes/recipes';
import { saveRecord } from '@/lib/storage/records';
import {
  getPrice,
  saveCostSettings,
  selectCostSettings,
  type CostSettings,
} from '@/lib/storage/tables/furnace/costSettings';
import { RECIPES_TABLE } from '@/lib/storage/tables/furnace/recipes';
import { bindCostInputs } from './bindCostInputs';
import { BreakEvenSection } from './BreakEvenSection';
import { CostLimitFields } from './CostLimitFields';
import { CostDetails, CostSummary } from './CostResults';
import { useCostSettings } from './useCostSettings';

const TITLE = 'Least-cost burden';

function MissingPricesState({
  furnaceBurden,
  settings,
  unpricedNames,
}: FurnaceProps & { settings: CostSettings; unpricedNames: string[] }): ReactElement {
  const hasAnyPrice = furnaceBurden.materials.some((material) => getPrice(settings, material) !== null);
  return (
    <EmptyState
      icon={Coins}
      title={hasAnyPrice ? 'Some prices are missing' : 'Start with your prices'}
      message={
        hasAnyPrice
          ? `Everything in the charge needs a price. Still to enter: ${unpricedNames.join(', ')}.`
          : 'Enter what each material costs you, and see the cheapest charge that keeps the slag right. No typical price holds for your plant, so none is filled in.'
      }
    >
      <Button
        label="Enter prices"
        onPress={() => router.push(`/furnace/${furnaceBurden.furnace.id}/prices`)}
      />
    </EmptyState>
  );
}

/** Makes `proposal` the current burden, and keeps both the old and the new charge as recipes. */
function ApplyButton({
  furnaceBurden,
  proposal,
}: FurnaceProps & { proposal: CostProposal | null }): ReactElement {
  const writeBurden = useBurdenWrite(furnaceBurden.furnace.id);
  const [isApplying, setIsApplying] = useState(false);

  async function applyProposal({ proposedBurden, proposedSettings }: CostProposal): Promise<void> {
    const previousRecipe = createRecipe(furnaceBurden, 'Before least cost');
    const proposedRecipe = createRecipe(proposedBurden, TITLE);
    if (!previousRecipe.isOk || !proposedRecipe.isOk) return;
    setIsApplying(true);
    const isSaved = await writeBurden(async (connection) => {
      await replaceBurden(connection, previousRecipe.value, proposedBurden);
      await saveRecord(connection, RECIPES_TABLE, proposedRecipe.value);
      await saveCostSettings(connection, proposedSettings);
    });
    if (isSaved)
      router.replace(
        `/furnace/${furnaceBurden.furnace.id}/recipes/${previousRecipe.value.id}?target=current`,
      );
    else setIsApplying(false);
  }

  return (
    <SubmitButton
      label={proposal?.isAlreadyCheapest ? 'Already the cheapest' : 'Apply to burden'}
      shouldFill
      isBusy={isApplying}
      isDisabled={!proposal || proposal.isAlreadyCheapest}
      onPress={() => proposal && void applyProposal(proposal)}
    />
  );
}

function LeastCostForm(props: FurnaceProps & { settings: CostSettings }): ReactElement {
  const editor = useBurdenEditor(props.furnaceBurden);
  const { settings } = props;
  const updateSettings = useRecordUpdate(selectCostSettings(settings.furnaceId));
  const { furnaceBurden } = editor;
  const { furnace } = furnaceBurden;
  const current = evaluateBurden(furnaceBurden);
  const unpricedNames = listUnpricedNames(furnaceBurden, settings);

  if (!current.isOk) {
    return (
      <Screen title={TITLE} subtitle={furnace.name}>
        <EmptyState icon={Layers} tone="red" title="The burden needs correcting" message={current.error}>
          <Button label="Open the burden" onPress={() => router.push(`/furnace/${furnace.id}/burden`)} />
        </EmptyState>
      </Screen>
    );
  }
  if (unpricedNames.length > 0) {
    return (
      <Screen title={TITLE} subtitle={furnace.name}>
        <MissingPricesState furnaceBurden={furnaceBurden} settings={settings} unpricedNames={unpricedNames} />
      </Screen>
    );
  }

  const bindings = bindCostInputs(editor, current.value, settings, updateSettings);
  const outcome = proposeLeastCost(furnaceBurden, settings);
  const proposal = outcome.isOk ? outcome.value : null;
  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      summary={listCostSummaryFigures(proposal)}
      actions={
        <ReportButton buildReport={proposal && (() => buildCostReport(furnaceBurden, settings, proposal))} />
      }
      footer={<ApplyButton furnaceBurden={furnaceBurden} proposal={proposal} />}
    >
      <ResultPane>
        <CostSummary furnaceBurden={furnaceBurden} outcome={outcome} inputGroups={bindings.inputGroups} />
      </ResultPane>
      <CostLimitFields
        furnaceId={furnace.id}
        bindings={bindings}
        failureText={outcome.isOk ? null : outcome.error}
      />
      <ResultPane>
        {proposal && (
          <ResultGate isSecondary>
            <CostDetails proposal={proposal} />
          </ResultGate>
        )}
      </ResultPane>
      <BreakEvenSection proposal={proposal} shareField={bindings.fields.offerSharePct} />
    </Screen>
  );
}

export function LeastCostScreen({ furnaceBurden }: FurnaceProps): ReactElement {
  const query = useCostSettings(furnaceBurden.furnace.id);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(settings) => <LeastCostForm furnaceBurden={furnaceBurden} settings={settings} />}
    </QueryScreen>
  );
}
