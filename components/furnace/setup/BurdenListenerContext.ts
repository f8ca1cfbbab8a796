import { createContext, useContext } from 'react';
import { useDatabaseWrite, type WriteDatabase } from '@/components/storage/useDatabaseWrite';
import type { SqlConnection } from '@/lib/storage/database';
import type { RecordSource } from '@/lib/storage/recordSource';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

/** Runs in the transaction that changes the burden of a furnace from `previous` to `current`. */
type BurdenListener = (
  connection: SqlConnection,
  previous: FurnaceBurden,
  current: FurnaceBurden,
) => Promise<void>;

/** The root layout provides the furnace log's listener, which this area cannot import. */
export const BurdenListenerContext = createContext<BurdenListener>(async () => {});

/** Returns `source` with each of its saves reported to the burden listener. */
export function useReportedSource(source: RecordSource<FurnaceBurden>): RecordSource<FurnaceBurden> {
  const reportChange = useContext(BurdenListenerContext);
  return {
    ...source,
    async saveValue(connection, current, previous) {
      await source.saveValue(connection, current, previous);
      await reportChange(connection, previous, current);
    },
  };
}

/** Returns a write function that also notifies the burden listener of `furnaceId`. */
export function useBurdenWrite(furnaceId: string): WriteDatabase {
  const reportChange = useContext(BurdenListenerContext);
  const writeDatabase = useDatabaseWrite();
  return (operation, actionId) =>
    writeDatabase(async (connection) => {
      const previous = await findFurnaceBurden(connection, furnaceId);
      await operation(connection);
      const current = await findFurnaceBurden(connection, furnaceId);
      if (previous && current) await reportChange(connection, previous, current);
    }, actionId);
}
