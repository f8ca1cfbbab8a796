import type { SqlConnection, SqlValue } from './database';
import { listReadableRecords, type RecordList, type StoredRecord, type Table } from './records';

const LOG_PAGE_SIZE = 20;
/** Sorts after every stored time: the upper bound of an unbounded range. */
export const MAX_TIMESTAMP = '9999-12-31T23:59:59.999Z';

/** Selects the records of a log. An index must cover the `filter` columns, `timeColumn` and `id`. */
export interface LogSelection<Item extends StoredRecord> {
  table: Table<Item>;
  timeColumn: string;
  /** Constant SQL such as `furnace_id = ?`; values go in `parameters`. */
  filter: string;
  parameters: SqlValue[];
}

/** The sort key of the first record of a page. */
export interface LogCursor {
  time: string;
  id: string;
}

export interface LogPage<Item> extends RecordList<Item> {
  nextCursor: LogCursor | null;
}

/** Returns one page, newest first. Keyset paging keeps the cost independent of the page's position. */
export async function listLogPage<Item extends StoredRecord>(
  connection: SqlConnection,
  { table, timeColumn, filter, parameters }: LogSelection<Item>,
  cursor: LogCursor | null,
): Promise<LogPage<Item>> {
  const cursorFilter = cursor ? `AND (${timeColumn}, id) <= (?, ?)` : '';
  const clause = `WHERE ${filter} ${cursorFilter} ORDER BY ${timeColumn} DESC, id DESC`;
  const values = cursor ? [...parameters, cursor.time, cursor.id] : parameters;
  const page = await listReadableRecords(connection, table, `${clause} LIMIT ${LOG_PAGE_SIZE}`, values);
  const nextCursors = await connection.getAllAsync<LogCursor>(
    `SELECT ${timeColumn} AS time, id FROM ${table.name} ${clause} LIMIT 1 OFFSET ${LOG_PAGE_SIZE}`,
    values,
  );
  return { ...page, nextCursor: nextCursors.at(0) ?? null };
}
