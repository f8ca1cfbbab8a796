import { useState } from 'react';
import { captureRecord } from '@/lib/storage/captureRecord';
import type { DatabaseOperation } from '@/lib/storage/database';
import { describeStorageError } from '@/lib/storage/describeStorageError';
import { deleteRecord, type StoredRecord, type Table } from '@/lib/storage/records';
import { useUndoableWrite, type Undo } from './useUndoableWrite';

interface EntryWrite {
  /** The message for the last failed write, or null. */
  writeError: string | null;
  writeEntry: (operation: DatabaseOperation<unknown>, undo?: Undo) => void;
}

/** Writes from an `EntrySheet`, which stays open with its input when the write fails. */
export function useEntryWrite(onSuccess: () => void): EntryWrite {
  const [writeError, setWriteError] = useState<string | null>(null);
  const writeWithUndo = useUndoableWrite((error) =>
    setWriteError(`Not saved. ${describeStorageError(error)}`),
  );

  async function runWrite(operation: DatabaseOperation<unknown>, undo?: Undo): Promise<void> {
    if (await writeWithUndo(operation, undo)) onSuccess();
  }

  return { writeError, writeEntry: (operation, undo) => void runWrite(operation, undo) };
}

interface RecordWrite {
  writeError: string | null;
  /** Runs `operation`, which stores the record. */
  saveEntry: (operation: DatabaseOperation<unknown>) => void;
  deleteEntry: () => void;
}

/** Returns the write function of the one record `id`, with Undo. `noun` names it in the toast, as in "Delay deleted". */
export function useRecordWrite<Item extends StoredRecord>(
  table: Table<Item>,
  id: string,
  noun: string,
  onSuccess: () => void,
): RecordWrite {
  const { writeError, writeEntry } = useEntryWrite(onSuccess);
  const capture = captureRecord(table, id);
  return {
    writeError,
    saveEntry: (operation) => writeEntry(operation, { text: `${noun} saved`, capture }),
    deleteEntry: () =>
      writeEntry((connection) => deleteRecord(connection, table, id), { text: `${noun} deleted`, capture }),
  };
}
