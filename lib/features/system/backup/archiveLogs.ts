import { sumBy } from '@/lib/core/arithmetic';
import type { SqlConnection } from '@/lib/storage/database';
import type { Table } from '@/lib/storage/records';
import { suspendSyncTriggers } from '@/lib/storage/syncState';
import { readPreferences, updatePreferences } from '@/lib/storage/tables/system/preferences';

/** Logs younger than this stay, since the shift tools and the trends read them. */
export const MIN_ARCHIVE_AGE_DAYS = 90;

/** Returns the SQL condition for the records of the log `table` that archiving removes. `:before` is its parameter. */
export function buildArchiveFilter({ timeColumn, keptRecordFilter = 'false' }: Table): string {
  return `${timeColumn} < :before AND NOT (${keptRecordFilter})`;
}

async function countByFurnace(
  connection: SqlConnection,
  tables: readonly Table[],
  before: string,
): Promise<{ furnaceId: string; count: number }[]> {
  const selections = tables
    .filter(({ timeColumn }) => timeColumn)
    .map((table) => `SELECT furnace_id FROM ${table.name} WHERE ${buildArchiveFilter(table)}`);
  return connection.getAllAsync(
    `SELECT furnace_id AS furnaceId, count(*) AS count FROM (${selections.join(' UNION ALL ')}) GROUP BY furnace_id`,
    [before],
  );
}

export async function countArchivableRecords(
  connection: SqlConnection,
  tables: readonly Table[],
  before: string,
): Promise<number> {
  return sumBy(await countByFurnace(connection, tables, before), ({ count }) => count);
}

/** Removes the records `ids` and their versions, and leaves no deletion. Call it with the sync triggers suspended. */
export async function purgeRecords(
  connection: SqlConnection,
  table: Table,
  ids: readonly string[],
): Promise<void> {
  const idsJson = JSON.stringify(ids);
  await connection.runAsync(
    'DELETE FROM sync_records WHERE record_id IN (SELECT value FROM json_each(?)) AND table_name = ?',
    [idsJson, table.name],
  );
  await connection.runAsync(`DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?))`, [
    idsJson,
  ]);
}

/** Notes in the preferences what is archived, so that a received file does not bring it back. */
async function recordArchive(
  connection: SqlConnection,
  tables: readonly Table[],
  before: string,
): Promise<void> {
  const archives = { ...(await readPreferences(connection)).archives };
  for (const { furnaceId, count } of await countByFurnace(connection, tables, before)) {
    const previous = archives[furnaceId] ?? { before, recordCount: 0 };
    archives[furnaceId] = {
      before: previous.before > before ? previous.before : before,
      recordCount: previous.recordCount + count,
    };
  }
  await updatePreferences(connection, { archives });
}

/** Removes the log records before `before` from this phone. No other phone learns of it. Call it in a transaction. */
export async function archiveLogs(
  connection: SqlConnection,
  tables: readonly Table[],
  before: string,
): Promise<void> {
  await recordArchive(connection, tables, before);
  await suspendSyncTriggers(connection, async () => {
    for (const table of tables.filter(({ timeColumn }) => timeColumn)) {
      const rows = await connection.getAllAsync<{ id: string }>(
        `SELECT id FROM ${table.name} WHERE ${buildArchiveFilter(table)}`,
        [before],
      );
      await purgeRecords(
        connection,
        table,
        rows.map(({ id }) => id),
      );
    }
  });
}
