import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { CaseList } from '@/components/plants/cases/CaseList';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { convertProse } from '@/lib/display/convertProse';
import { describeCarbonCase } from '@/lib/features/plants/carbon/evaluateFootprint';
import { CARBON_EMBLEM } from '@/lib/features/plants/cases/plantEmblems';
import { CARBON_CASES_TABLE, listCarbonCases } from '@/lib/storage/tables/plants/carbonCases';

const TITLE = 'Carbon and CBAM';

export function CarbonSectionScreen(): ReactElement {
  const query = useDatabaseQuery(['carbonCases'], listCarbonCases);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(cases) => (
        <Screen
          title={TITLE}
          subtitle="Saved cases"
          isScrollable={false}
          footer={
            <Button
              label="New case"
              icon={Plus}
              shouldFill
              onPress={() => router.push('/plants/carbon/new')}
            />
          }
        >
          <CaseList
            cases={cases}
            table={CARBON_CASES_TABLE}
            emblem={CARBON_EMBLEM}
            introduction={convertProse(
              'One set of figures gives the CO₂ per tonne of each plant and the route, where to cut first, and the EU CBAM cost.',
            )}
            describeCase={describeCarbonCase}
            deleteMessage="Its quantities, factors, measures and CBAM details are deleted. Plant cases and burdens stay."
            onOpen={(carbonCase) => router.push(`/plants/carbon/${carbonCase.id}`)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
