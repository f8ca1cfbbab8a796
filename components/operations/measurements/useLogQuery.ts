import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import { useFocusOptions } from '@/components/storage/useDatabaseQuery';
import type { SqlConnection } from '@/lib/storage/database';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

/**
 * Reads the log of `furnaceId` for a calculator, with the furnace's own burden. It reads again when the screen returns,
 * and not after each write: a calculator writes on every keystroke, but never adds a measurement.
 */
export function useLogQuery<Value>(
  queryKey: QueryKey,
  furnaceId: string,
  readValue: (connection: SqlConnection, furnaceBurden: FurnaceBurden) => Promise<Value>,
): UseQueryResult<Value | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['log', furnaceId, ...queryKey],
    queryFn: () =>
      database.read(async (connection) => {
        const furnaceBurden = await findFurnaceBurden(connection, furnaceId);
        return furnaceBurden && readValue(connection, furnaceBurden);
      }),
    ...useFocusOptions(),
  });
}
