import type { QueryKey } from '@tanstack/react-query';
import { useNow } from '@/components/ui/useNow';
import { floorToMinute } from '@/lib/display/clockTime';
import type { SqlConnection } from '@/lib/storage/database';
import { useDatabaseQuery, type LoadState } from './useDatabaseQuery';
import { useLastLoaded } from './useLastLoaded';

/** Like `useDatabaseQuery`, and reads again every minute, for a state that changes without a write. */
export function useMinuteQuery<Value>(
  queryKey: QueryKey,
  operation: (connection: SqlConnection, nowMs: number) => Promise<Value>,
): LoadState<Value> {
  const minuteMs = useNow();
  return useLastLoaded(
    useDatabaseQuery([...queryKey, minuteMs], (connection) =>
      operation(connection, floorToMinute(Date.now())),
    ),
  );
}
