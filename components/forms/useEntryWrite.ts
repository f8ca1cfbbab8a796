import { useState } from 'react';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import type { DatabaseOperation } from '@/lib/storage/database';

interface EntryWrite {
  hasWriteFailed: boolean;
  writeEntry: (operation: DatabaseOperation<unknown>) => void;
}

/** Writes from an `EntrySheet`, which stays open with its input when the write fails. */
export function useEntryWrite(onSuccess: () => void): EntryWrite {
  const writeDatabase = useDatabaseWrite();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  async function runWrite(operation: DatabaseOperation<unknown>): Promise<void> {
    if (await writeDatabase(operation)) onSuccess();
    else setHasWriteFailed(true);
  }

  return { hasWriteFailed, writeEntry: (operation) => void runWrite(operation) };
}
