import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { createNumberedName, createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import { describePlantCase } from '@/lib/features/plants/cases/evaluatePlantCase';
import { PLANT_CATALOG } from '@/lib/features/plants/cases/plantCatalog';
import { PLANT_EMBLEMS } from '@/lib/features/plants/cases/plantEmblems';
import {
  listPlantCases,
  PLANT_CASES_TABLE,
  savePlantCase,
  type Plant,
  type PlantCase,
} from '@/lib/storage/tables/plants/plantCases';
import { CaseList } from './CaseList';

function openPlantCase(plantCase: PlantCase): void {
  router.push(`/plants/cases/${plantCase.id}`);
}

export function PlantSectionScreen({
  plant,
  courseRow,
}: {
  plant: Plant;
  courseRow: ReactNode;
}): ReactElement {
  const { title, introduction, caseName } = PLANT_CATALOG[plant];
  const writeDatabase = useDatabaseWrite();
  const query = useDatabaseQuery(['plantCases', plant], (connection) => listPlantCases(connection, plant));
  const [isCreating, setIsCreating] = useState(false);

  async function addCase(existingCases: readonly PlantCase[]): Promise<void> {
    const plantCase = createPlantCase(plant, createNumberedName(caseName, existingCases));
    setIsCreating(true);
    const isSaved = await writeDatabase((connection) => savePlantCase(connection, plantCase));
    setIsCreating(false);
    if (isSaved) openPlantCase(plantCase);
  }

  return (
    <QueryScreen title={title} query={query}>
      {(cases) => (
        <Screen
          title={title}
          subtitle="Saved cases"
          isScrollable={false}
          footer={
            <Button
              label="New case"
              icon={Plus}
              shouldFill
              isBusy={isCreating}
              onPress={() => void addCase(cases.records)}
            />
          }
        >
          <CaseList
            cases={cases}
            table={PLANT_CASES_TABLE}
            emblem={PLANT_EMBLEMS[plant]}
            introduction={introduction}
            describeCase={describePlantCase}
            deleteMessage="Its blend and inputs are deleted. Burdens and carbon cases keep the numbers that they took from it."
            onOpen={openPlantCase}
          >
            <ListCard>{courseRow}</ListCard>
          </CaseList>
        </Screen>
      )}
    </QueryScreen>
  );
}
