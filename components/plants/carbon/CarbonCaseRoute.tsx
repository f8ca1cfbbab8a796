import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useRecord } from '@/components/storage/useRecord';
import { selectDatedRecord } from '@/lib/storage/recordSource';
import { CARBON_CASES_TABLE, type CarbonCase } from '@/lib/storage/tables/plants/carbonCases';

export interface CarbonCaseProps {
  carbonCase: CarbonCase;
}

interface CarbonCaseRouteProps {
  /** Heads the loading and error states. */
  title: string;
  screen: ComponentType<CarbonCaseProps>;
}

/** Loads the case of the route's `caseId` for `screen`. */
export function CarbonCaseRoute({ title, screen: CarbonScreen }: CarbonCaseRouteProps): ReactElement {
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const query = useRecord(selectDatedRecord(CARBON_CASES_TABLE, caseId));
  return (
    <QueryScreen title={title} query={query}>
      {(carbonCase) => <CarbonScreen key={caseId} carbonCase={carbonCase} />}
    </QueryScreen>
  );
}
