import { useEffect, useRef } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { useStableCallback } from '@/components/ui/useStableCallback';
import type { DatabaseOperation, SqlConnection } from '@/lib/storage/database';
import { useAutosave, type UpdateValue } from './useAutosave';

/**
 * `useAutosave` for a screen that offers Undo in a toast, which outlives the screen. An update after
 * the unmount applies to the record that `findValue` reads, so it keeps later edits and a deletion.
 */
export function useUndoableAutosave<Value extends object>(
  storedValue: Value,
  saveValue: (connection: SqlConnection, value: NoInfer<Value>) => Promise<void>,
  findValue: DatabaseOperation<NoInfer<Value> | null>,
): [Value, UpdateValue<Value>] {
  const writeDatabase = useDatabaseWrite();
  const [value, updateDraft] = useAutosave(storedValue, saveValue);
  const isUnmounted = useRef(false);
  useEffect(() => {
    isUnmounted.current = false;
    return () => {
      isUnmounted.current = true;
    };
  }, []);

  const updateValue = useStableCallback((getNextValue: (current: Value) => Value) => {
    if (!isUnmounted.current) return updateDraft(getNextValue);
    void writeDatabase(async (connection) => {
      const currentValue = await findValue(connection);
      if (currentValue) await saveValue(connection, getNextValue(currentValue));
    });
  });
  return [value, updateValue];
}
