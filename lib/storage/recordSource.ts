import type { DatabaseOperation, SqlConnection } from './database';
import { findRecord, readFurnaceRecord, saveRecord, type StoredRecord, type Table } from './records';

/** A pure function: it runs on every render until it is stored, so it creates no id and reads no clock. */
export type Update<Value> = (current: Value) => Value;
export type UpdateValue<Value> = (update: Update<Value>) => void;

/** How one editable value is read and stored. One `key` has one value shape. */
export interface RecordSource<Value> {
  key: readonly [name: string, id: string];
  /** Resolves to null when the record does not exist. */
  findValue: DatabaseOperation<Value | null>;
  saveValue: (connection: SqlConnection, value: Value, previousValue: Value) => Promise<void>;
}

/** Returns the source of the record `id`. Each save sets its `updatedAt`. */
export function selectDatedRecord<Item extends StoredRecord & { updatedAt: string }>(
  table: Table<Item>,
  id: string,
): RecordSource<Item> {
  return {
    key: [table.name, id],
    findValue: (connection) => findRecord(connection, table, id),
    saveValue: (connection, record) =>
      saveRecord(connection, table, { ...record, updatedAt: new Date().toISOString() }),
  };
}

/** Returns the source of the one record that `table` has per furnace. It is empty until its first save. */
export function selectFurnaceRecord<Item extends StoredRecord>(
  table: Table<Item>,
  furnaceId: string,
): RecordSource<Item> {
  return {
    key: [table.name, furnaceId],
    findValue: (connection) => readFurnaceRecord(connection, table, furnaceId),
    saveValue: (connection, record) => saveRecord(connection, table, record),
  };
}
