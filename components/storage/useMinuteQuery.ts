import { useQueries, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '@/components/ui/useNow';
import { MS_PER_MINUTE } from '@/lib/core/constants';
import { floorToMinute } from '@/lib/display/clockTime';
import type { Database } from '@/lib/storage/database';
import { readUntilUnchanged } from '@/lib/storage/readUntilUnchanged';
import { useDatabase } from './DatabaseProvider';
import { DATABASE_QUERY_KEY, useFocusOptions, type LoadState } from './useDatabaseQuery';
/** A result that was read longer ago than this, as after the app was in the background, does not tell the state now. */
const MAX_AGE_MS = 2 * MS_PER_MINUTE;

interface MinuteQuery<Value> {
  queryKey: QueryKey;
  /** Reads the value, in several operations if one would delay others. `nowMs` is a whole minute. */
  readValue: (database: Database, nowMs: number) => Promise<Value>;
}

interface MinuteState<Value> extends LoadState<Value> {
  /** Whether `data` has been read for the present time. */
  isCurrent: boolean;
}

/** Reads each of `queries` after every write and every minute, for states that change without a write. */
export function useMinuteQueries<Value>(queries: readonly MinuteQuery<Value>[]): MinuteState<Value>[] {
  const database = useDatabase();
  const focusOptions = useFocusOptions();
  const nowMs = useNow();
  const results = useQueries({
    queries: queries.map(({ queryKey, readValue }) => ({
      queryKey: [DATABASE_QUERY_KEY, ...queryKey],
      async queryFn({ signal }: { signal: AbortSignal }) {
        const readAtMs = floorToMinute(Date.now());
        return {
          readAtMs,
          value: await readUntilUnchanged(database, () => readValue(database, readAtMs), signal),
        };
      },
      ...focusOptions,
    })),
  });
  const refetchOutdated = useEffectEvent(() => {
    const minuteMs = floorToMinute(Date.now());
    for (const { data, refetch } of results) if (data && data.readAtMs !== minuteMs) void refetch();
  });
  // The minute can change during a read, whose result is then outdated on arrival.
  const oldestReadMs = Math.min(...results.map(({ data }) => data?.readAtMs ?? Infinity));
  useEffect(() => {
    if (focusOptions.enabled) refetchOutdated();
  }, [nowMs, oldestReadMs, focusOptions.enabled]);
  return results.map(({ data, isError, refetch }) => ({
    data: data?.value,
    isError,
    refetch,
    isCurrent: data !== undefined && !isError && Math.abs(nowMs - data.readAtMs) <= MAX_AGE_MS,
  }));
}

export function useMinuteQuery<Value>(
  queryKey: QueryKey,
  readValue: MinuteQuery<Value>['readValue'],
): MinuteState<Value> {
  return useMinuteQueries([{ queryKey, readValue }])[0];
}
