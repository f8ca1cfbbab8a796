import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { NoFurnaceState } from '@/components/furnace/burden/NoFurnaceState';
import { SlagSummaryCard } from '@/components/furnace/burden/SlagSummaryCard';
import { useBurdenWrite } from '@/components/furnace/setup/BurdenListenerContext';
import { useFurnaceBurden, type FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { navigateBack } from '@/components/navigation/navigateBack';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Choices';
import { DataTable } from '@/components/ui/DataTable';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useToast } from '@/components/ui/ToastProvider';
import { useNow } from '@/components/ui/useNow';
import { formatCalendarDate } from '@/lib/features/furnace/burden/analysisDate';
import { createRecipe, replaceBurden } from '@/lib/features/furnace/recipes/recipes';
import { PLANT_CATALOG } from '@/lib/features/plants/cases/plantCatalog';
import { proposeProductTransfer } from '@/lib/features/plants/cases/proposeProductTransfer';
import { readFurnaceSelection, type Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { PlantCaseProps } from './PlantCaseRoute';

const TITLE = 'Use in burden';

function TransferPreview({
  plantCase,
  furnaceBurden,
  toolbar,
}: PlantCaseProps & FurnaceProps & { toolbar: ReactNode }): ReactElement {
  const { furnace } = furnaceBurden;
  const { productName } = PLANT_CATALOG[plantCase.plant];
  const writeBurden = useBurdenWrite(furnaceBurden.furnace.id);
  const showToast = useToast();
  const candidates = furnaceBurden.materials.filter(({ type }) => type === plantCase.plant);
  const [materialId, setMaterialId] = useState(candidates.find(({ isCharged }) => isCharged)?.id);
  const nowMs = useNow();
  const [isApplying, setIsApplying] = useState(false);
  const material = candidates.find(({ id }) => id === materialId) ?? candidates.at(0);
  const screenProps = { title: TITLE, subtitle: `${furnace.name} · ${plantCase.name}`, toolbar };
  const burdenAction = {
    label: 'Open burden',
    onPress: () => router.push(`/furnace/${furnace.id}/burden`, { withAnchor: true }),
  };

  if (!material) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={SearchX}
          title={`No ${productName} in this burden`}
          message="Add the material to the burden with its charge weight, then come back to send it this analysis."
        >
          <Button {...burdenAction} />
        </EmptyState>
      </Screen>
    );
  }

  const outcome = proposeProductTransfer(plantCase, furnaceBurden, material, formatCalendarDate(nowMs));
  const transfer = outcome.isOk ? outcome.value : null;

  async function applyTransfer(): Promise<void> {
    const previousRecipe = createRecipe(furnaceBurden, `Before new ${productName}`);
    if (!transfer || !previousRecipe.isOk) return;
    setIsApplying(true);
    const isSaved = await writeBurden((connection) =>
      replaceBurden(connection, previousRecipe.value, transfer.proposedBurden),
    );
    setIsApplying(false);
    if (!isSaved) return;
    showToast({ text: `${furnace.name} now has this analysis.`, action: burdenAction });
    navigateBack();
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <Button
          label="Apply to burden"
          shouldFill
          isBusy={isApplying}
          isDisabled={!transfer?.isChanged}
          onPress={() => void applyTransfer()}
        />
      }
    >
      {candidates.length > 1 && (
        <Column gap="xs">
          <AppText variant="caption" color="textSecondary">
            Material to replace
          </AppText>
          <ChoiceChips
            label="Material to replace"
            choices={candidates.map(({ id, name }) => ({ value: id, label: name }))}
            value={material.id}
            onChange={setMaterialId}
          />
        </Column>
      )}
      <SlagSummaryCard title={`Slag with the new ${productName}`} outcome={outcome} />
      {transfer && (
        <>
          {transfer.advice.map((advice) => (
            <Notice key={advice.text} {...advice} />
          ))}
          <Section title="Effect on the furnace">
            <DataTable {...transfer.resultTable} />
          </Section>
          <Section title={`${material.name} analysis`}>
            <DataTable {...transfer.analysisTable} />
          </Section>
          <AppText variant="caption" color="textSecondary">
            Charge weights and moisture stay as they are. The present burden is saved as a recipe first, so
            you can go back to it.
          </AppText>
        </>
      )}
    </Screen>
  );
}

function FurnaceSelection({
  plantCase,
  furnaces,
  initialId,
}: PlantCaseProps & { furnaces: Furnace[]; initialId: string }): ReactElement {
  const [selectedId, setSelectedId] = useState(initialId);
  const furnaceId = furnaces.some(({ id }) => id === selectedId) ? selectedId : initialId;
  const query = useFurnaceBurden(furnaceId);
  const toolbar = furnaces.length > 1 && (
    <Column gap="xs">
      <AppText variant="caption" color="textSecondary">
        Furnace
      </AppText>
      <ChoiceChips
        label="Furnace"
        isScrollable
        choices={furnaces.map(({ id, name }) => ({ value: id, label: name }))}
        value={furnaceId}
        onChange={setSelectedId}
      />
    </Column>
  );
  return (
    <QueryScreen title={TITLE} query={query}>
      {(furnaceBurden) => (
        <TransferPreview
          key={furnaceId}
          plantCase={plantCase}
          furnaceBurden={furnaceBurden}
          toolbar={toolbar}
        />
      )}
    </QueryScreen>
  );
}

export function ProductTransferScreen({ plantCase }: PlantCaseProps): ReactElement {
  const query = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection);
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ records, selectedFurnace }) =>
        selectedFurnace ? (
          <FurnaceSelection plantCase={plantCase} furnaces={records} initialId={selectedFurnace.id} />
        ) : (
          <Screen title={TITLE} subtitle={plantCase.name}>
            <NoFurnaceState />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
