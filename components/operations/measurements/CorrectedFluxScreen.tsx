import type { ReactElement } from 'react';
import { FluxScreen } from '@/components/furnace/flux/FluxScreen';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { readB2Difference } from '@/lib/features/operations/measurements/readB2Difference';
import { ignoreUnreadableRecord } from '@/lib/storage/records';
import { useLogQuery } from './useLogQuery';

/** The flux balance with the log's B2 difference. It waits for that, so that no uncorrected weights show first. */
export function CorrectedFluxScreen({ furnaceBurden }: FurnaceProps): ReactElement {
  const query = useLogQuery(['b2Difference'], furnaceBurden.furnace.id, async (connection, current) => ({
    b2Difference: await readB2Difference(connection, current).catch(ignoreUnreadableRecord),
  }));
  return (
    <QueryScreen title="Flux balance" query={query}>
      {({ b2Difference }) => <FluxScreen furnaceBurden={furnaceBurden} b2Difference={b2Difference} />}
    </QueryScreen>
  );
}
