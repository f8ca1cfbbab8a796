import type { ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { createCoolingImport } from '@/lib/features/operations/cooling/createCoolingImport';
import { readCoolingSetup } from '@/lib/features/operations/cooling/readCoolingRecords';
import { RoundImportFlow } from './RoundImportFlow';
import { useInitialQuery } from './useInitialQuery';

export function CoolingImportScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const query = useInitialQuery(async (connection) =>
    createCoolingImport(await readCoolingSetup(connection, furnace)),
  );
  return (
    <QueryScreen title="Import" query={query}>
      {(roundImport) => <RoundImportFlow roundImport={roundImport} furnace={furnace} />}
    </QueryScreen>
  );
}
