import type { SqlConnection, SqlValue } from './database';
import { UnreadableRecordError, type Table } from './records';

/**
 * Returns `columns` of the rows that `filter` selects, in no order. They cross from SQLite as one text and skip the
 * schema, which is several times faster over years of records. Check the numbers with `assertNumbers`.
 * `columns` and `filter` are constant SQL; values go in `parameters`.
 */
export async function listColumnTuples<Row extends unknown[]>(
  connection: SqlConnection,
  table: Table,
  columns: string,
  filter: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const [{ json }] = await connection.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_array(${columns})) AS json FROM ${table.name} WHERE ${filter}`,
    parameters,
  );
  return JSON.parse(json);
}

/** Throws `UnreadableRecordError` unless each of `values` is a finite number or null. */
export function assertNumbers(table: Table, values: readonly unknown[]): void {
  for (const value of values)
    if (value !== null && !Number.isFinite(value)) throw new UnreadableRecordError(table.name, 1);
}
