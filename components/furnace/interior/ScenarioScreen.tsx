import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useChargingRecords } from '@/components/furnace/charging/useChargingRecords';
import { NO_FURNACE_ID } from '@/components/navigation/openActionPlan';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { SCENARIO_IDS, type ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';
import type { InteriorScreenProps } from './InteriorScreen';
import { SampleScenarioScreen } from './SampleScenarioScreen';

const TITLE = 'Furnace interior';

interface ScenarioProps {
  Interior: ComponentType<InteriorScreenProps>;
}

function FurnaceScenario({
  Interior,
  furnaceId,
  scenarioId,
}: ScenarioProps & { furnaceId: string; scenarioId: ScenarioId }): ReactElement {
  const query = useChargingRecords(furnaceId);
  if (query.data === null) return <SampleScenarioScreen scenarioId={scenarioId} planFurnaceId={furnaceId} />;
  return (
    <QueryScreen title={TITLE} query={query}>
      {(records) => <Interior {...records} initialScenarioId={scenarioId} />}
    </QueryScreen>
  );
}

/** Shows the route's scenario in its `furnaceId`, else in the selected furnace, else in the sample furnace. */
export function ScenarioScreen({ Interior }: ScenarioProps): ReactElement {
  const parameters = useLocalSearchParams<{ scenarioId: string; furnaceId?: string }>();
  const query = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection);
  const scenarioId = SCENARIO_IDS.find((id) => id === parameters.scenarioId);
  if (!scenarioId) return <Redirect href="/+not-found" />;
  return (
    <QueryScreen key={scenarioId} title={TITLE} query={query}>
      {({ selectedFurnace }) => (
        <FurnaceScenario
          Interior={Interior}
          furnaceId={parameters.furnaceId ?? selectedFurnace?.id ?? NO_FURNACE_ID}
          scenarioId={scenarioId}
        />
      )}
    </QueryScreen>
  );
}
