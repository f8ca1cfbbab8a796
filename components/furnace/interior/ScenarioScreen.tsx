import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { readChargingRecords } from '@/components/furnace/charging/useChargingRecords';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { SCENARIO_IDS } from '@/lib/scenes/furnace/interior/scenarioLayout';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';
import type { InteriorScreenProps } from './InteriorScreen';
import { SampleScenarioScreen } from './SampleScenarioScreen';

/** Shows the route's scenario in its `furnaceId`, else in the selected furnace, else in the sample furnace. */
export function ScenarioScreen({ Interior }: { Interior: ComponentType<InteriorScreenProps> }): ReactElement {
  const parameters = useLocalSearchParams<{ scenarioId: string; furnaceId?: string }>();
  const query = useDatabaseQuery(['scenarioFurnace', parameters.furnaceId], async (connection) => {
    const furnaceId = parameters.furnaceId ?? (await readFurnaceSelection(connection)).selectedFurnace?.id;
    return { records: furnaceId ? await readChargingRecords(connection, furnaceId) : null };
  });
  const scenarioId = SCENARIO_IDS.find((id) => id === parameters.scenarioId);
  if (!scenarioId) return <Redirect href="/+not-found" />;
  return (
    <QueryScreen key={scenarioId} title="Furnace interior" query={query}>
      {({ records }) =>
        records ? (
          <Interior {...records} initialScenarioId={scenarioId} />
        ) : (
          <SampleScenarioScreen scenarioId={scenarioId} />
        )
      }
    </QueryScreen>
  );
}
