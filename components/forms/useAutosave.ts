import { notifyManager, replaceEqualDeep, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useLayoutEffect, useRef, useState } from 'react';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import { DATABASE_QUERY_KEY, useInvalidateDatabaseQueries } from '@/components/storage/useDatabaseQuery';
import { useWriteFailures } from '@/components/storage/WriteFailureProvider';
import type { SqlConnection } from '@/lib/storage/database';

/** Other screens refresh after this pause in typing, instead of on every keystroke. */
const REFRESH_DELAY_MS = 600;

export type UpdateValue<Value> = (getNextValue: (current: Value) => Value) => void;

/**
 * Returns the edited form of `storedValue` and a stable function that changes it. Each change renders
 * at once and is written at once with `saveValue`, so nothing is pending when the app goes to the
 * background. After a failed write the edit stays on screen and a banner offers a retry.
 */
export function useAutosave<Value extends object>(
  storedValue: Value,
  saveValue: (connection: SqlConnection, value: NoInfer<Value>) => Promise<void>,
): [Value, UpdateValue<Value>] {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const { reportFailure, clearFailure } = useWriteFailures();
  const sourceId = useId();
  const [draft, setDraft] = useState<Value | null>(null);
  const [savedDraft, setSavedDraft] = useState<Value | null>(null);
  const value = draft ?? storedValue;

  // A write is skipped once a later edit supersedes it, so the edits of one event form one transaction.
  const lastEdit = useRef(value);
  const latest = useRef({ value, storedValue, saveValue });
  useLayoutEffect(() => {
    latest.current = { value, storedValue, saveValue };
  });

  const updateValue = useCallback<UpdateValue<Value>>(
    (getNextValue) => {
      const nextValue = getNextValue(latest.current.value);
      latest.current = { ...latest.current, value: nextValue };
      lastEdit.current = nextValue;
      setDraft(nextValue);

      async function writeValue(): Promise<void> {
        try {
          await database.write(async (connection) => {
            if (lastEdit.current === nextValue) await latest.current.saveValue(connection, nextValue);
          });
          if (lastEdit.current !== nextValue) return;
          clearFailure(sourceId);
          setTimeout(() => {
            if (lastEdit.current === nextValue) setSavedDraft(nextValue);
          }, REFRESH_DELAY_MS);
        } catch {
          reportFailure({ sourceId, retryWrite: () => void writeValue().then(invalidateQueries) });
        }
      }
      void writeValue();
    },
    [database, sourceId, reportFailure, clearFailure, invalidateQueries],
  );

  // Once the queries hold the saved draft, `storedValue` takes over again. `notifyManager.schedule`
  // runs after the query observers have been notified.
  useEffect(() => {
    if (savedDraft === null) return;
    const discardDraft = (): void => setDraft((current) => (current === savedDraft ? null : current));
    void invalidateQueries().then(() => notifyManager.schedule(discardDraft));
  }, [savedDraft, invalidateQueries]);

  // The screen underneath may edit the same record before its refetch returns, so it gets the draft at once.
  useEffect(
    () => () => {
      const { value: lastValue, storedValue: lastStoredValue } = latest.current;
      if (lastValue === lastStoredValue) return;
      queryClient.setQueriesData({ queryKey: [DATABASE_QUERY_KEY] }, (data) => {
        const isSameRecord = replaceEqualDeep(lastStoredValue, data) === lastStoredValue;
        return isSameRecord ? lastValue : undefined;
      });
      void invalidateQueries();
    },
    [queryClient, invalidateQueries],
  );

  return [value, updateValue];
}
