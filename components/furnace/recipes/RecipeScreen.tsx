import { useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { NumberField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { SlagSummaryCard } from '@/components/furnace/burden/SlagSummaryCard';
import { useBurdenEditor } from '@/components/furnace/burden/useBurdenEditor';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { navigateBack } from '@/components/navigation/navigateBack';
import { useShareText } from '@/components/reports/useShareText';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl, type Choice } from '@/components/ui/Choices';
import { DataTable } from '@/components/ui/DataTable';
import { ItemMenu } from '@/components/ui/ItemMenu';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { formatDateTime } from '@/lib/display/formatDate';
import { buildResultChangeTable } from '@/lib/features/furnace/burden/burdenFigures';
import { buildWeightChangeTable } from '@/lib/features/furnace/burden/weightChanges';
import { getDefaultScaleStep, SCALE_STEP_INPUT } from '@/lib/features/furnace/recipes/recipeInputs';
import {
  buildStockhouseInstruction,
  formatStockhouseInstruction,
  INJECTION_CHANGE_TITLE,
  type ChangeTarget,
  type RunningCorrection,
} from '@/lib/features/furnace/recipes/stockhouseInstruction';
import { deleteRecord, findRecord, updateRecord } from '@/lib/storage/records';
import { RECIPES_TABLE, type Recipe } from '@/lib/storage/tables/furnace/recipes';
import { ReopenRecipeButton } from './ReopenRecipeButton';

const TARGET_CHOICES: Choice<ChangeTarget>[] = [
  { value: 'recipe', label: 'Current → recipe' },
  { value: 'current', label: 'Recipe → current' },
];
const TARGET_DESCRIPTIONS = {
  current: 'Old is this recipe. New is the current burden.',
  recipe: 'Old is the current burden. New is this recipe.',
};

interface RecipeScreenProps extends FurnaceProps {
  runningCorrections: readonly RunningCorrection[];
}

function RecipeMenu({ recipe }: { recipe: Recipe }): ReactElement {
  const writeDatabase = useDatabaseWrite();

  async function deleteRecipe(): Promise<void> {
    if (await writeDatabase((connection) => deleteRecord(connection, RECIPES_TABLE, recipe.id)))
      navigateBack();
  }

  return (
    <ItemMenu
      name={recipe.name}
      deleteMessage="Its saved weights and analyses are deleted. The current burden does not change."
      onRename={(name) =>
        void writeDatabase(
          (connection) =>
            updateRecord(connection, RECIPES_TABLE, recipe.id, (current) => ({ ...current, name })),
          name,
        )
      }
      onDelete={() => void deleteRecipe()}
    />
  );
}

function RecipeComparison({
  furnaceBurden: storedBurden,
  recipe,
  runningCorrections,
}: RecipeScreenProps & { recipe: Recipe }): ReactElement {
  const shareText = useShareText();
  const { furnaceBurden, updateBurden } = useBurdenEditor(storedBurden);
  // After a change that saved the old burden, the route asks for the change to the current one.
  const parameters = useLocalSearchParams<{ target?: string }>();
  const [target, setTarget] = useState<ChangeTarget>(parameters.target === 'current' ? 'current' : 'recipe');
  const outcome = buildStockhouseInstruction(furnaceBurden, recipe, target, runningCorrections);

  function shareInstruction(): void {
    if (outcome.isOk)
      shareText(formatStockhouseInstruction(outcome.value, furnaceBurden.furnace.name, new Date()));
  }

  return (
    <Screen
      title={recipe.name}
      subtitle={`Saved ${formatDateTime(recipe.createdAt)}`}
      actions={<RecipeMenu recipe={recipe} />}
      footer={
        <SubmitButton
          label="Send to stockhouse"
          icon={Send}
          shouldFill
          isDisabled={!outcome.isOk}
          onPress={shareInstruction}
        />
      }
    >
      <ResultPane>
        <SegmentedControl
          label="Direction of the change"
          choices={TARGET_CHOICES}
          value={target}
          onChange={setTarget}
        />
        <AppText variant="caption" color="textSecondary">
          {TARGET_DESCRIPTIONS[target]} Each keeps its own analyses.
        </AppText>
        {outcome.isOk && (
          <ResultGate>
            <DataTable {...buildWeightChangeTable(outcome.value.changes)} />
            {outcome.value.correctionNote && <Notice tone="amber" text={outcome.value.correctionNote} />}
            {outcome.value.injectionLines.length > 0 && (
              <Notice
                tone="info"
                title={INJECTION_CHANGE_TITLE}
                text={outcome.value.injectionLines.join('\n')}
              />
            )}
          </ResultGate>
        )}
        <SlagSummaryCard title="New slag, after rounding" outcome={outcome} />
      </ResultPane>
      <NumberField
        definition={SCALE_STEP_INPUT}
        value={furnaceBurden.burden.scaleStepKg}
        defaultValue={getDefaultScaleStep()}
        onChange={(scaleStepKg) =>
          updateBurden((current) => ({ ...current, burden: { ...current.burden, scaleStepKg } }))
        }
      />
      {outcome.isOk && (
        <ResultGate>
          <DataTable {...buildResultChangeTable(outcome.value.oldResult, outcome.value.result)} />
        </ResultGate>
      )}
      <ReopenRecipeButton furnaceBurden={furnaceBurden} recipe={recipe} />
    </Screen>
  );
}

export function RecipeScreen({ furnaceBurden, runningCorrections }: RecipeScreenProps): ReactElement {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const furnaceId = furnaceBurden.furnace.id;
  const query = useDatabaseQuery(['recipe', furnaceId, recipeId], async (connection) => {
    const recipe = await findRecord(connection, RECIPES_TABLE, recipeId);
    return recipe?.furnaceId === furnaceId ? recipe : null;
  });
  return (
    <QueryScreen title="Recipe" query={query}>
      {(recipe) => (
        <RecipeComparison
          furnaceBurden={furnaceBurden}
          recipe={recipe}
          runningCorrections={runningCorrections}
        />
      )}
    </QueryScreen>
  );
}
