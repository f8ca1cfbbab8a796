import type { SqlConnection } from './database';
import type { SyncedRecord } from './recordCells';
import { upsertRows, type Table } from './records';

/** The records of one shared table that belong to one furnace. */
export interface SyncScope {
  table: Table;
  furnaceId: string;
}

/** Returns the column that holds the furnace id in the shared `table`. */
export function getOwnerColumn(table: Table): string {
  return table.foreignKeys?.furnaceId ?? 'id';
}

/**
 * Returns a JSON array of the `SyncedRecord` of each of `ids` that exists and holds JSON. A row that was unlinked
 * when its furnace was removed has lost its versions, and reads as version 1.
 */
export async function readSyncedRecordsJson(
  connection: SqlConnection,
  { table, furnaceId }: SyncScope,
  ids: readonly string[],
): Promise<string> {
  const [{ json }] = await connection.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(
       'id', ids.value, 'version', coalesce(version, 1), 'versions', json(coalesce(versions, '{}')),
       'deletion', json(iif(replaced_by IS NULL, iif(deleted_data IS NULL, 'false', 'true'), json_quote(replaced_by))),
       'author', json(author), 'data', json(coalesce(deleted_data, record.data)))) AS json
     FROM json_each(?1) AS ids
     LEFT JOIN sync_records AS sync ON record_id = ids.value AND table_name = ?2 AND sync.furnace_id = ?3
     LEFT JOIN ${table.name} AS record ON record.id = ids.value AND coalesce(record.${getOwnerColumn(table)}, ?3) = ?3
     WHERE json_valid(coalesce(deleted_data, record.data))`,
    [JSON.stringify(ids), table.name, furnaceId],
  );
  return json;
}

/** Returns the parsed records of `readSyncedRecordsJson` by id. */
export async function readSyncedRecords(
  connection: SqlConnection,
  scope: SyncScope,
  ids: readonly string[],
): Promise<Map<string, SyncedRecord>> {
  const records: SyncedRecord[] = JSON.parse(await readSyncedRecordsJson(connection, scope, ids));
  return new Map(records.map((record) => [record.id, record]));
}

/** Stores `records` with their own versions, at the current sequence. Call it with the sync triggers suspended. */
export async function writeSyncedRecords(
  connection: SqlConnection,
  { table, furnaceId }: SyncScope,
  records: readonly SyncedRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const owner = getOwnerColumn(table);
  const deletedIds = records.filter(({ deletion }) => deletion).map(({ id }) => id);
  if (deletedIds.length > 0)
    await connection.runAsync(
      `DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?1)) AND coalesce(${owner}, ?2) = ?2`,
      [JSON.stringify(deletedIds), furnaceId],
    );
  const rows = records
    .filter(({ deletion }) => !deletion)
    .map(({ id, data }) => ({ [owner]: furnaceId, id, data: JSON.stringify(data) }));
  await upsertRows(connection, table, rows);
  const syncRows = records.map(({ id, version, versions, author, deletion, data }) => [
    id,
    version,
    versions,
    author,
    deletion ? data : null,
    typeof deletion === 'string' ? deletion : null,
  ]);
  await connection.runAsync(
    `REPLACE INTO sync_records
       (record_id, table_name, furnace_id, sequence, version, versions, author, deleted_data, replaced_by)
     SELECT value ->> 0, ?, ?, (SELECT sequence FROM sync_state), value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       value ->> 5 FROM json_each(?)`,
    [table.name, furnaceId, JSON.stringify(syncRows)],
  );
}

/** Returns the number of records that `furnaceId` has had on this phone, deleted ones included. */
export async function countSyncedRecords(connection: SqlConnection, furnaceId: string): Promise<number> {
  const [{ count }] = await connection.getAllAsync<{ count: number }>(
    'SELECT count(*) AS count FROM sync_records WHERE furnace_id = ?',
    [furnaceId],
  );
  return count;
}

/** Returns the name of the user who created each of the records `ids`. A record without a name is left out. */
export async function readAuthorNames(
  connection: SqlConnection,
  table: Table,
  ids: readonly string[],
): Promise<Record<string, string>> {
  const rows = await connection.getAllAsync<{ id: string; name: string }>(
    `SELECT record_id AS id, author ->> 1 AS name FROM sync_records
     WHERE record_id IN (SELECT value FROM json_each(?)) AND table_name = ? AND name IS NOT NULL`,
    [JSON.stringify(ids), table.name],
  );
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}
