import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { findRecord } from '@/lib/storage/records';
import { PLANT_CASES_TABLE, type PlantCase } from '@/lib/storage/tables/plants/plantCases';

export interface PlantCaseProps {
  plantCase: PlantCase;
}

/** Loads the case of the route's `caseId` for `screen`. `title` heads the loading and error states. */
export function PlantCaseRoute({
  title,
  screen: CaseScreen,
}: {
  title: string;
  screen: ComponentType<PlantCaseProps>;
}): ReactElement {
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const query = useDatabaseQuery(['plantCase', caseId], (connection) =>
    findRecord(connection, PLANT_CASES_TABLE, caseId),
  );
  return (
    <QueryScreen title={title} query={query}>
      {(plantCase) => <CaseScreen key={caseId} plantCase={plantCase} />}
    </QueryScreen>
  );
}
