import type { z } from 'zod';
import type { SqlConnection, SqlValue } from './database';
import { keepUnknownFields } from './unknownFields';

export interface StoredRecord {
  id: string;
}

/** The one declaration of a table. Backup, duplication, deletion and sharing all read it. */
export interface Table<Item extends StoredRecord = StoredRecord> {
  name: string;
  schema: z.ZodType<Item>;
  /** Column name by field name, for the fields that are stored as foreign keys instead of JSON. */
  foreignKeys?: Record<string, string>;
  /** The user's name for the records, under which a restore and a furnace deletion count them. */
  label?: string;
  /** The records belong to this installation, and no backup holds them. */
  isDeviceOnly?: boolean;
  /** A duplicate of a furnace inherits the records. */
  isDuplicated?: boolean;
  /** The records are sent with their furnace. The migration gives such a table its sync triggers. */
  isShared?: boolean;
  /** The indexed time of a log record. Archiving and the routine furnace file select by it. */
  timeColumn?: string;
  /** An SQL condition for the old records that archiving keeps, because today's state follows from them. */
  keptRecordFilter?: string;
}

export const FURNACE_FOREIGN_KEY = { furnaceId: 'furnace_id' };

export interface RecordList<Item> {
  records: Item[];
  unreadableCount: number;
}

type Row = { id: string; data: string } & Record<string, SqlValue>;

export class UnreadableRecordError extends Error {
  constructor(tableName: string, count: number) {
    super(`Table ${tableName} has ${count} record(s) that do not match its schema.`);
  }
}

/** A `catch` handler that gives null for an `UnreadableRecordError`, and rethrows any other `error`. */
export function ignoreUnreadableRecord(error: unknown): null {
  if (error instanceof UnreadableRecordError) return null;
  throw error;
}

/** Returns the stored columns of `table` other than `id`. */
function listValueColumns(table: Table<StoredRecord>): string[] {
  return ['data', ...Object.values(table.foreignKeys ?? {})];
}

function parseRow<Item extends StoredRecord>(table: Table<Item>, row: Row): Item | null {
  const links = Object.entries(table.foreignKeys ?? {}).map(([field, column]) => [field, row[column]]);
  try {
    return table.schema.parse({ ...JSON.parse(row.data), ...Object.fromEntries(links), id: row.id });
  } catch {
    return null;
  }
}

/** Validates `record` and returns its values by column name. `storedData` is the JSON that it replaces. */
function serializeRecord<Item extends StoredRecord>(
  table: Table<Item>,
  record: Item,
  storedData?: string,
): Record<string, SqlValue> {
  const columns: Record<string, SqlValue> = {};
  const data: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(table.schema.parse(record))) {
    const column = table.foreignKeys?.[field];
    if (column) columns[column] = value;
    else if (field !== 'id') data[field] = value;
  }
  const json = JSON.stringify(data);
  const row = { ...columns, id: record.id, data: json };
  if (storedData === undefined || storedData === json) return row;
  const storedRecord = parseRow(table, { ...row, data: storedData });
  if (!storedRecord) return row;
  return {
    ...row,
    data: JSON.stringify(keepUnknownFields(table.name, data, JSON.parse(storedData), storedRecord)),
  };
}

/**
 * Returns the readable records that `clause` selects and counts the others, which stay untouched.
 * `clause` is constant SQL such as `WHERE furnace_id = ? ORDER BY at`; values go in `parameters`.
 */
export async function listReadableRecords<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  clause = '',
  parameters: SqlValue[] = [],
): Promise<RecordList<Item>> {
  const columns = ['id', ...listValueColumns(table)].join(', ');
  const rows = await connection.getAllAsync<Row>(
    `SELECT ${columns} FROM ${table.name} ${clause}`,
    parameters,
  );
  const records = rows.map((row) => parseRow(table, row)).filter((record) => record !== null);
  return { records, unreadableCount: rows.length - records.length };
}

/**
 * Returns the matching records. Throws `UnreadableRecordError` on an unreadable record.
 * Calculations use it, because a result from an incomplete list would be wrong.
 */
export async function listRecords<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  clause = '',
  parameters: SqlValue[] = [],
): Promise<Item[]> {
  const { records, unreadableCount } = await listReadableRecords(connection, table, clause, parameters);
  if (unreadableCount > 0) throw new UnreadableRecordError(table.name, unreadableCount);
  return records;
}

export async function findRecord<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  id: string,
): Promise<Item | null> {
  const records = await listRecords(connection, table, 'WHERE id = ?', [id]);
  return records.at(0) ?? null;
}

/** Inserts or updates `rows`, which hold values by column name, in one statement. */
export async function upsertRows(
  connection: SqlConnection,
  table: Table,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = listValueColumns(table);
  const selections = columns.map((column) => `value ->> '${column}'`).join(', ');
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  const changeTests = columns.map((column) => `${column} IS NOT excluded.${column}`).join(' OR ');
  // SQLite needs a WHERE clause between SELECT and ON CONFLICT.
  await connection.runAsync(
    `INSERT INTO ${table.name} (id, ${columns.join(', ')})
     SELECT value ->> 'id', ${selections} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments} WHERE ${changeTests}`,
    [JSON.stringify(rows)],
  );
}

/** Returns the last stored JSON of the shared `records` by id, also of a deleted one. */
async function readStoredData(
  connection: SqlConnection,
  table: Table,
  records: readonly StoredRecord[],
): Promise<Map<string, string>> {
  const rows = await connection.getAllAsync<{ id: string; data: string }>(
    `SELECT record_id AS id, deleted_data AS data FROM sync_records
     WHERE record_id IN (SELECT value FROM json_each(?1)) AND table_name = ?2 AND deleted_data IS NOT NULL
     UNION ALL SELECT id, data FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?1))`,
    [JSON.stringify(records.map(({ id }) => id)), table.name],
  );
  return new Map(rows.map(({ id, data }) => [id, data]));
}

/** Returns the empty record if `record` is the one record that `table` has per furnace. */
function findEmptyRecord<Item extends StoredRecord>(table: Table<Item>, record: Item): Item | undefined {
  if (!('furnaceId' in record) || record.furnaceId !== record.id) return undefined;
  return table.schema.safeParse({ id: record.id, furnaceId: record.id }).data;
}

/**
 * Inserts each of `records`, or replaces the fields of the record with its id. A shared record keeps the
 * fields that a later release sent. The one record per furnace is first stored empty, so that its untouched
 * defaults do not count as edits in a merge.
 */
export async function saveRecords<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  records: readonly NoInfer<Item>[],
): Promise<void> {
  if (records.length === 0) return;
  const storedData = table.isShared ? await readStoredData(connection, table, records) : null;
  const emptyRecords = records.flatMap((record) =>
    storedData?.has(record.id) === false ? (findEmptyRecord(table, record) ?? []) : [],
  );
  const rows = [...emptyRecords, ...records].map((record) =>
    serializeRecord(table, record, storedData?.get(record.id)),
  );
  await upsertRows(connection, table, rows);
}

export function saveRecord<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  record: NoInfer<Item>,
): Promise<void> {
  return saveRecords(connection, table, [record]);
}

export async function deleteRecord<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  id: string,
): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}

/** Applies `update` to the stored record `id`. A deleted record stays deleted. */
export async function updateRecord<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  id: string,
  update: (current: Item) => NoInfer<Item>,
): Promise<void> {
  const record = await findRecord(connection, table, id);
  if (record) await saveRecord(connection, table, update(record));
}

/** Stores the difference between two lists of records. Records in neither list are untouched. */
export async function saveRecordChanges<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  records: readonly NoInfer<Item>[],
  previousRecords: readonly NoInfer<Item>[],
): Promise<void> {
  const ids = new Set(records.map(({ id }) => id));
  for (const { id } of previousRecords) if (!ids.has(id)) await deleteRecord(connection, table, id);
  const unchangedRecords = new Set(previousRecords);
  await saveRecords(
    connection,
    table,
    records.filter((record) => !unchangedRecords.has(record)),
  );
}

/** Returns the one record that `table` has for `furnaceId`, or an empty one before its first save. */
export async function readFurnaceRecord<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  furnaceId: string,
): Promise<Item> {
  return (await findRecord(connection, table, furnaceId)) ?? table.schema.parse({ id: furnaceId, furnaceId });
}
