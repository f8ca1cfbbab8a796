import type { SqlConnection } from '@/lib/storage/database';
import type { Table } from '@/lib/storage/records';
import { suspendSyncTriggers } from '@/lib/storage/syncState';

/** Logs younger than this stay, since the shift tools and the trends read them. */
export const MIN_ARCHIVE_AGE_DAYS = 90;

/** Returns the name and the SQL condition of each log table. `:before` is the only parameter. */
function listArchiveFilters(tables: readonly Table[]): { name: string; filter: string }[] {
  return tables.flatMap(({ name, timeColumn, keptRecordFilter = 'false' }) =>
    timeColumn ? { name, filter: `${timeColumn} < :before AND NOT (${keptRecordFilter})` } : [],
  );
}

export async function countArchivableRecords(
  connection: SqlConnection,
  tables: readonly Table[],
  before: string,
): Promise<number> {
  const counts = listArchiveFilters(tables).map(
    ({ name, filter }) => `(SELECT count(*) FROM ${name} WHERE ${filter})`,
  );
  const [{ count }] = await connection.getAllAsync<{ count: number }>(
    `SELECT ${counts.join(' + ')} AS count`,
    [before],
  );
  return count;
}

/** Removes the log records before `before` from this phone. No other phone learns of it. Call it in a transaction. */
export function archiveLogs(
  connection: SqlConnection,
  tables: readonly Table[],
  before: string,
): Promise<void> {
  return suspendSyncTriggers(connection, async () => {
    for (const { name, filter } of listArchiveFilters(tables)) {
      await connection.runAsync(
        `DELETE FROM sync_cells WHERE (furnace_id, table_name, record_id) IN (SELECT furnace_id, '${name}', id FROM ${name} WHERE ${filter})`,
        [before],
      );
      await connection.runAsync(`DELETE FROM ${name} WHERE ${filter}`, [before]);
    }
  });
}
