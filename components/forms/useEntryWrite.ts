import { useState } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import type { DatabaseOperation } from '@/lib/storage/database';
import { describeStorageError } from '@/lib/storage/describeStorageError';

interface EntryWrite {
  /** The message for the last failed write, or null. */
  writeError: string | null;
  writeEntry: (operation: DatabaseOperation<unknown>) => void;
}

/** Writes from an `EntrySheet`, which stays open with its input when the write fails. */
export function useEntryWrite(onSuccess: () => void): EntryWrite {
  const [writeError, setWriteError] = useState<string | null>(null);
  const writeDatabase = useDatabaseWrite((error) =>
    setWriteError(`Not saved. ${describeStorageError(error)}`),
  );

  async function runWrite(operation: DatabaseOperation<unknown>): Promise<void> {
    if (await writeDatabase(operation)) onSuccess();
  }

  return { writeError, writeEntry: (operation) => void runWrite(operation) };
}
