import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useRecord } from '@/components/storage/useRecord';
import { selectDatedRecord } from '@/lib/storage/recordSource';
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
  const query = useRecord(selectDatedRecord(PLANT_CASES_TABLE, caseId));
  return (
    <QueryScreen title={title} query={query}>
      {(plantCase) => <CaseScreen key={caseId} plantCase={plantCase} />}
    </QueryScreen>
  );
}
