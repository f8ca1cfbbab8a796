import type { DatabaseOperation } from './database';
import { deleteRecord, findRecord, saveRecord, type StoredRecord, type Table } from './records';

/** Runs before a write, and returns the operation that takes that write back. */
export type UndoCapture = DatabaseOperation<DatabaseOperation<void>>;

/** Returns the capture that puts record `id` back as it is now, or deletes it if it does not exist yet. */
export function captureRecord<Item extends StoredRecord>(table: Table<Item>, id: string): UndoCapture {
  return async (connection) => {
    const record = await findRecord(connection, table, id);
    return (undoConnection) =>
      record ? saveRecord(undoConnection, table, record) : deleteRecord(undoConnection, table, id);
  };
}

export function combineCaptures(captures: readonly UndoCapture[]): UndoCapture {
  return async (connection) => {
    const undoOperations = await Promise.all(captures.map((capture) => capture(connection)));
    return async (undoConnection) => {
      for (const undo of undoOperations) await undo(undoConnection);
    };
  };
}
