import type { SqlConnection } from '@/lib/storage/database';
import { FORMAT_VERSION } from '@/lib/storage/migrateDatabase';
import type { Table } from '@/lib/storage/records';
import { suspendSyncTriggers } from '@/lib/storage/syncState';
import { CELLS_TABLE_NAME, insertCellBatch, listCellBatches } from './cellBatches';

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

export function listBackupTables(tables: readonly Table[]): Table[] {
  return tables.filter((table) => !table.isDeviceOnly);
}

export async function readSnapshot(connection: SqlConnection, tables: readonly Table[]): Promise<Snapshot> {
  const batches: RowBatch[] = [];
  for (const { name } of listBackupTables(tables)) batches.push(...(await readBatches(connection, name)));
  for (const rowsJson of await listCellBatches(connection))
    batches.push({ tableName: CELLS_TABLE_NAME, rowsJson });
  return { formatVersion: FORMAT_VERSION, batches };
}

async function insertBatch(connection: SqlConnection, { tableName, rowsJson }: RowBatch): Promise<void> {
  if (tableName === CELLS_TABLE_NAME) return insertCellBatch(connection, rowsJson);
  const columns = await listStoredColumns(connection, tableName);
  const values = columns.map((column) => `value ->> '${column}'`).join(', ');
  await connection.runAsync(
    `INSERT INTO ${tableName} (${columns.join(', ')}) SELECT ${values} FROM json_each(?)`,
    [rowsJson],
  );
}

/** Inserts `snapshot` into empty tables of its own format version. Call it in a transaction. */
export async function insertSnapshot(
  connection: SqlConnection,
  { formatVersion, batches }: Snapshot,
): Promise<void> {
  async function insertBatches(): Promise<void> {
    for (const batch of batches) await insertBatch(connection, batch);
  }
  // Format 1 has no sync triggers.
  await (formatVersion === 1 ? insertBatches() : suspendSyncTriggers(connection, insertBatches));
}

/** Replaces the backed-up ones of `tables` with `snapshot`, which has the current format. Call it in a transaction. */
export async function replaceTables(
  connection: SqlConnection,
  tables: readonly Table[],
  snapshot: Snapshot,
): Promise<void> {
  await suspendSyncTriggers(connection, async () => {
    for (const { name } of listBackupTables(tables).reverse())
      await connection.runAsync(`DELETE FROM ${name}`, []);
  });
  await insertSnapshot(connection, snapshot);
}
