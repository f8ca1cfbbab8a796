import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { RadioRow } from '@/components/ui/SelectionRows';
import { buildRecord } from '@/lib/core/records';
import { CARBON_PLANTS, SUPPLY_PLANTS, type CarbonPlant } from '@/lib/engine/plants/carbon/carbonSite';
import { SCOPE_CHOICES, SCOPE_DESCRIPTIONS } from '@/lib/features/plants/carbon/carbonPlants';
import { createCarbonCase } from '@/lib/features/plants/carbon/createCarbonCase';
import { deriveLinkedValues, findLinkedSources } from '@/lib/features/plants/carbon/linkedValues';
import { createNumberedName } from '@/lib/features/plants/cases/createPlantCase';
import type { SqlConnection } from '@/lib/storage/database';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import { listCarbonCases, saveCarbonCase, type CarbonCase } from '@/lib/storage/tables/plants/carbonCases';
import { listPlantCases } from '@/lib/storage/tables/plants/plantCases';
import { ChoiceRow } from './ChoiceRow';

const TITLE = 'New carbon case';

const STARTING_POINTS = [
  { source: 'bundled', title: 'Typical values', subtitle: 'A complete example to type over' },
  { source: 'linked', title: 'My saved work', subtitle: 'Rates from your burden and plant cases' },
  { source: 'zero', title: 'An empty case', subtitle: 'Only what you enter counts' },
] as const;

type SavedWork = Record<CarbonPlant | 'carbon', { id: string; name: string }[]>;

async function listSavedWork(connection: SqlConnection): Promise<SavedWork> {
  return {
    bf: (await listFurnaces(connection)).records,
    sinter: (await listPlantCases(connection, 'sinter')).records,
    coke: (await listPlantCases(connection, 'coke')).records,
    pellet: (await listPlantCases(connection, 'pellet')).records,
    carbon: (await listCarbonCases(connection)).records,
  };
}

function NewCaseForm({ savedWork }: { savedWork: SavedWork }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const [scope, setScope] = useState<CarbonCase['plant']>('route');
  const [defaultsSource, setDefaultsSource] = useState<CarbonCase['defaultsSource']>('bundled');
  const [sourceIds, setSourceIds] = useState(
    buildRecord(CARBON_PLANTS, (plant) => savedWork[plant].at(0)?.id ?? null),
  );
  const [isCreating, setIsCreating] = useState(false);

  const linkedPlants = CARBON_PLANTS.filter(
    (plant) => defaultsSource === 'linked' && (scope === 'route' || scope === plant),
  );
  const getSourceId = (plant: CarbonPlant): string | null =>
    linkedPlants.includes(plant) ? sourceIds[plant] : null;
  const links = {
    furnaceId: getSourceId('bf'),
    plantCaseIds: SUPPLY_PLANTS.flatMap((plant) => getSourceId(plant) ?? []),
  };
  const { data: linkedValues, isError } = useDatabaseQuery(['linkedValues', links], async (connection) =>
    deriveLinkedValues(await findLinkedSources(connection, links)),
  );

  async function addCase(): Promise<void> {
    if (!linkedValues?.isOk) return;
    const name = createNumberedName(`${SCOPE_DESCRIPTIONS[scope].shortTitle} case`, savedWork.carbon);
    const carbonCase = createCarbonCase({
      name,
      plant: scope,
      defaultsSource,
      ...links,
      linkedValues: linkedValues.value,
    });
    setIsCreating(true);
    const isSaved = await writeDatabase((connection) => saveCarbonCase(connection, carbonCase));
    if (isSaved) router.replace(`/plants/carbon/${carbonCase.id}`);
    else setIsCreating(false);
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Create case"
          shouldFill
          isBusy={isCreating}
          isDisabled={!linkedValues?.isOk}
          onPress={() => void addCase()}
        />
      }
    >
      <Section title="What it covers">
        <SegmentedControl label="Scope" choices={SCOPE_CHOICES} value={scope} onChange={setScope} />
        <AppText variant="caption" color="textSecondary">
          {SCOPE_DESCRIPTIONS[scope].boundary}
        </AppText>
      </Section>
      <Section title="Start from">
        <ListCard>
          {STARTING_POINTS.map(({ source, ...rowProps }) => (
            <RadioRow
              key={source}
              {...rowProps}
              isChecked={source === defaultsSource}
              onSelect={() => setDefaultsSource(source)}
            />
          ))}
        </ListCard>
      </Section>
      {linkedPlants.length > 0 && (
        <Section title="Take figures from">
          <ListCard>
            {linkedPlants.map((plant) => (
              <ChoiceRow
                key={plant}
                title={SCOPE_DESCRIPTIONS[plant].title}
                choices={[
                  ...savedWork[plant].map(({ id, name }) => ({ value: id, label: name })),
                  {
                    value: null,
                    label: savedWork[plant].length > 0 ? 'Typical values' : 'Nothing saved: typical values',
                  },
                ]}
                value={sourceIds[plant]}
                onChange={(id) => setSourceIds({ ...sourceIds, [plant]: id })}
              />
            ))}
          </ListCard>
          {linkedValues && !linkedValues.isOk && <Notice tone="red" text={linkedValues.error} />}
          {isError && <Notice tone="red" text="One of these could not be read. Choose another." />}
        </Section>
      )}
    </Screen>
  );
}

export function NewCarbonCaseScreen(): ReactElement {
  const query = useDatabaseQuery(['carbonSavedWork'], listSavedWork);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(savedWork) => <NewCaseForm savedWork={savedWork} />}
    </QueryScreen>
  );
}
