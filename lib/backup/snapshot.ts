import type { SqlConnection } from '@/lib/storage/database';
import { FORMAT_VERSION } from '@/lib/storage/migrateDatabase';
import { INCLUDED_TABLE_NAMES } from './snapshotTables';

export const BATCH_ROW_COUNT = 250;

export interface RowBatch {
  tableName: string;
  /** A JSON array with one object per row, keyed by column name. SQLite writes and parses it natively. */
  rowsJson: string;
}

/** The rows of the included tables exactly as they are stored, so that an unreadable record survives too. */
export interface Snapshot {
  formatVersion: number;
  batches: RowBatch[];
}

/** Returns the columns of `tableName` except the generated ones. Throws when the table does not exist. */
async function listStoredColumns(connection: SqlConnection, tableName: string): Promise<string[]> {
  const columns = await connection.getAllAsync<{ name: string }>('SELECT name FROM pragma_table_info(?)', [
    tableName,
  ]);
  if (columns.length === 0) throw new Error(`Table "${tableName}" does not exist.`);
  return columns.map((column) => column.name);
}

async function readBatches(connection: SqlConnection, tableName: string): Promise<RowBatch[]> {
  const columns = await listStoredColumns(connection, tableName);
  const jsonMembers = columns.map((column) => `'${column}', ${column}`).join(', ');
  const batches: RowBatch[] = [];
  let lastRowId = 0;
  while (true) {
    const [page] = await connection.getAllAsync<{ rowsJson: string; maxRowId: number | null }>(
      `SELECT json_group_array(json_object(${jsonMembers})) AS rowsJson, max(row_id) AS maxRowId
       FROM (SELECT rowid AS row_id, ${columns.join(', ')} FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
      [lastRowId, BATCH_ROW_COUNT],
    );
    if (page.maxRowId === null) return batches;
    batches.push({ tableName, rowsJson: page.rowsJson });
    lastRowId = page.maxRowId;
  }
}

export async function readSnapshot(connection: SqlConnection): Promise<Snapshot> {
  const batches: RowBatch[] = [];
  for (const tableName of INCLUDED_TABLE_NAMES) batches.push(...(await readBatches(connection, tableName)));
  return { formatVersion: FORMAT_VERSION, batches };
}

export async function insertBatches(connection: SqlConnection, batches: readonly RowBatch[]): Promise<void> {
  for (const { tableName, rowsJson } of batches) {
    const columns = await listStoredColumns(connection, tableName);
    const values = columns.map((column) => `value ->> '${column}'`).join(', ');
    await connection.runAsync(
      `INSERT INTO ${tableName} (${columns.join(', ')}) SELECT ${values} FROM json_each(?)`,
      [rowsJson],
    );
  }
}

/** Replaces the included tables with `snapshot`, which has the current format. Call it in a transaction. */
export async function replaceTables(connection: SqlConnection, snapshot: Snapshot): Promise<void> {
  for (const tableName of [...INCLUDED_TABLE_NAMES].reverse())
    await connection.runAsync(`DELETE FROM ${tableName}`, []);
  await insertBatches(connection, snapshot.batches);
}
