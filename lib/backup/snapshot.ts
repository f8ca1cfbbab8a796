import type { SqlConnection } from '@/lib/storage/database';
import { FORMAT_VERSION } from '@/lib/storage/migrateDatabase';
import type { Table } from '@/lib/storage/records';
import { getOwnerColumn } from '@/lib/storage/syncedRecords';
import { suspendSyncTriggers } from '@/lib/storage/syncState';

export const BATCH_ROW_COUNT = 250;
const SYNC_TABLE_NAME = 'sync_records';

export interface RowBatch {
  tableName: string;
  /**
   * A JSON array with one object per row, keyed by column name. SQLite writes and parses it natively.
   * A shared row also has `sync`, the rest of its `sync_records` row, so that its id is written only once.
   */
  rowsJson: string;
}

/** The rows of the included tables exactly as they are stored, so that an unreadable record survives too. */
export interface Snapshot {
  formatVersion: number;
  batches: RowBatch[];
}

/** A snapshot that holds one batch in memory at a time. */
export interface SnapshotReader {
  formatVersion: number;
  /** Resolves to null after the last batch. */
  readBatch: () => Promise<RowBatch | null>;
}

/** Returns the columns of `tableName` except the generated ones. Throws when the table does not exist. */
async function listStoredColumns(connection: SqlConnection, tableName: string): Promise<string[]> {
  const columns = await connection.getAllAsync<{ name: string }>('SELECT name FROM pragma_table_info(?)', [
    tableName,
  ]);
  if (columns.length === 0) throw new Error(`Table "${tableName}" does not exist.`);
  return columns.map((column) => column.name);
}

function listJsonMembers(columns: readonly string[]): string[] {
  return columns.map((column) => `'${column}', ${column}`);
}

async function readBatches(connection: SqlConnection, table: Table): Promise<RowBatch[]> {
  const tableName = table.name;
  const columns = await listStoredColumns(connection, tableName);
  const members = listJsonMembers(columns);
  if (table.isShared)
    members.push(`'sync', json((
      SELECT json_array(json(author), json(versions), version, sequence) FROM sync_records
      WHERE record_id = page.id AND table_name = '${tableName}' AND furnace_id = page.${getOwnerColumn(table)}))`);
  const batches: RowBatch[] = [];
  let lastRowId = 0;
  while (true) {
    const [page] = await connection.getAllAsync<{ rowsJson: string; maxRowId: number | null }>(
      `SELECT json_group_array(json_object(${members.join(', ')})) AS rowsJson, max(row_id) AS maxRowId
       FROM (SELECT rowid AS row_id, ${columns.join(', ')} FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?) AS page`,
      [lastRowId, BATCH_ROW_COUNT],
    );
    if (page.maxRowId === null) return batches;
    batches.push({ tableName, rowsJson: page.rowsJson });
    lastRowId = page.maxRowId;
  }
}

/** Returns the `sync_records` rows of deleted records, which have no row of their own to travel with. */
async function readDeletionBatches(connection: SqlConnection): Promise<RowBatch[]> {
  const members = listJsonMembers(await listStoredColumns(connection, SYNC_TABLE_NAME));
  return connection.getAllAsync<RowBatch>(
    `SELECT '${SYNC_TABLE_NAME}' AS tableName, json_group_array(json_object(${members.join(', ')})) AS rowsJson
     FROM (SELECT *, row_number() OVER (ORDER BY furnace_id, table_name, sequence, record_id) AS position
           FROM sync_records WHERE deleted_data IS NOT NULL)
     GROUP BY position / ${BATCH_ROW_COUNT}`,
    [],
  );
}

export function listBackupTables(tables: readonly Table[]): Table[] {
  return tables.filter((table) => !table.isDeviceOnly);
}

export async function readSnapshot(connection: SqlConnection, tables: readonly Table[]): Promise<Snapshot> {
  const batches: RowBatch[] = [];
  for (const table of listBackupTables(tables)) batches.push(...(await readBatches(connection, table)));
  batches.push(...(await readDeletionBatches(connection)));
  return { formatVersion: FORMAT_VERSION, batches };
}

async function insertRows(connection: SqlConnection, { tableName, rowsJson }: RowBatch): Promise<void> {
  const columns = await listStoredColumns(connection, tableName);
  const values = columns.map((column) => `value ->> '${column}'`).join(', ');
  await connection.runAsync(
    `INSERT INTO ${tableName} (${columns.join(', ')}) SELECT ${values} FROM json_each(?)`,
    [rowsJson],
  );
}

async function insertSyncRows(connection: SqlConnection, { tableName, rowsJson }: RowBatch): Promise<void> {
  await connection.runAsync(
    `INSERT INTO sync_records (record_id, table_name, furnace_id, author, versions, version, sequence)
     SELECT value ->> 'id', ?, coalesce(value ->> 'furnace_id', value ->> 'id'), value ->> '$.sync[0]',
       value ->> '$.sync[1]', value ->> '$.sync[2]', value ->> '$.sync[3]'
     FROM json_each(?) WHERE value ->> 'sync' IS NOT NULL`,
    [tableName, rowsJson],
  );
}

interface InsertOptions {
  isTableIncluded?: (tableName: string) => boolean;
  afterBatch?: (tableName: string) => Promise<void>;
}

/** Inserts `snapshot` into empty tables of its own format version. Call it in a transaction. */
export async function insertSnapshot(
  connection: SqlConnection,
  { formatVersion, readBatch }: SnapshotReader,
  { isTableIncluded = () => true, afterBatch }: InsertOptions = {},
): Promise<void> {
  // Format 1 has no sync tables.
  const hasSyncTables = formatVersion > 1;
  async function insertBatches(): Promise<void> {
    for (let batch = await readBatch(); batch; batch = await readBatch()) {
      if (!isTableIncluded(batch.tableName)) continue;
      await insertRows(connection, batch);
      if (hasSyncTables) await insertSyncRows(connection, batch);
      await afterBatch?.(batch.tableName);
    }
  }
  if (!hasSyncTables) return insertBatches();
  await suspendSyncTriggers(connection, insertBatches);
  await connection.runAsync(
    'UPDATE sync_state SET sequence = max(sequence, (SELECT coalesce(max(sequence), 0) FROM sync_records))',
    [],
  );
}

/** Replaces the backed-up ones of `tables` with `snapshot`, which has the current format. Call it in a transaction. */
export async function replaceTables(
  connection: SqlConnection,
  tables: readonly Table[],
  snapshot: SnapshotReader,
): Promise<void> {
  const tableNames = [...listBackupTables(tables).map(({ name }) => name), SYNC_TABLE_NAME];
  await suspendSyncTriggers(connection, async () => {
    for (const name of [...tableNames].reverse()) await connection.runAsync(`DELETE FROM ${name}`, []);
  });
  await insertSnapshot(connection, snapshot, { isTableIncluded: (name) => tableNames.includes(name) });
}
