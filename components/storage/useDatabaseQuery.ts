import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { DatabaseOperation } from '@/lib/storage/database';
import { useDatabase } from './DatabaseProvider';

/** The first element of every query key that a write invalidates. */
export const DATABASE_QUERY_KEY = 'database';

/** The state of a read. `data` is undefined while it loads, and null when the record does not exist. */
export interface LoadState<Value> {
  data: Value | null | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Returns the options that stop a covered screen from reading and rendering until it is shown again. */
export function useFocusOptions(): { enabled: boolean; notifyOnChangeProps?: never[] } {
  return useIsFocused() ? { enabled: true } : { enabled: false, notifyOnChangeProps: [] };
}

/** Reads with `operation`, and again after every write. `queryKey` lists what `operation` depends on. */
export function useDatabaseQuery<Value>(
  queryKey: QueryKey,
  operation: DatabaseOperation<Value>,
  { isReadWhileCovered = false } = {},
): UseQueryResult<Value> {
  const database = useDatabase();
  const focusOptions = useFocusOptions();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...queryKey],
    queryFn: () => database.read(operation),
    ...(isReadWhileCovered ? {} : focusOptions),
  });
}

export function useInvalidateDatabaseQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
}

/** Returns one state for several reads. It has data once all of them do. */
export function combineLoadStates<Values extends object>(states: {
  [Key in keyof Values]: LoadState<Values[Key]>;
}): LoadState<Values> {
  const entries = Object.entries<LoadState<unknown>>(states);
  const missing = entries.find(([, { data }]) => data === undefined || data === null);
  return {
    data: (missing ? missing[1].data : Object.fromEntries(entries.map(([key, { data }]) => [key, data]))) as
      Values | null | undefined,
    isError: entries.some(([, { isError }]) => isError),
    refetch: () => entries.forEach(([, { refetch }]) => refetch()),
  };
}
