import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { RoundImportFlow } from '@/components/operations/cooling/RoundImportFlow';
import { useInitialQuery } from '@/components/operations/cooling/useInitialQuery';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { ListCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { createWearImport } from '@/lib/features/operations/hearth-wear/createWearImport';
import type { WearSetup } from '@/lib/features/operations/hearth-wear/resolveWearPoints';
import { readWearSetup } from '@/lib/features/operations/hearth-wear/wearRecords';

function WearImportFlow({ setup }: { setup: WearSetup }): ReactElement {
  const [isPastHigh, setIsPastHigh] = useState(false);
  const options = (
    <ListCard>
      <SwitchRow
        title="These are past highs"
        subtitle="Each point’s hottest readings of the whole campaign, up to today"
        isChecked={isPastHigh}
        onChange={setIsPastHigh}
      />
    </ListCard>
  );
  return (
    <RoundImportFlow
      roundImport={createWearImport(setup, isPastHigh)}
      furnace={setup.furnace}
      options={options}
    />
  );
}

export function WearImportScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const query = useInitialQuery((connection) => readWearSetup(connection, furnace));
  return (
    <QueryScreen title="Import" query={query}>
      {(setup) => <WearImportFlow setup={setup} />}
    </QueryScreen>
  );
}
