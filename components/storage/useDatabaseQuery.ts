import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useId } from 'react';
import type { DatabaseOperation } from '@/lib/storage/database';
import { useDatabase } from './DatabaseProvider';

/** The first element of every query key that a write invalidates. */
export const DATABASE_QUERY_KEY = 'database';

/** Reads with `operation`, and again after every write. `queryKey` lists what `operation` depends on. */
export function useDatabaseQuery<Value>(
  queryKey: QueryKey,
  operation: DatabaseOperation<Value>,
): UseQueryResult<Value> {
  const database = useDatabase();
  // Each caller has its own query. A new screen then starts from a read that follows every earlier
  // write, and never edits a cached record that lacks the previous screen's last change.
  const callerId = useId();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...queryKey, callerId],
    queryFn: () => database.read(operation),
  });
}

export function useInvalidateDatabaseQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] }), [queryClient]);
}
