import { BATCH_ROW_COUNT, listBackupTables } from '@/lib/backup/snapshot';
import type { SqlConnection } from '@/lib/storage/database';
import { listReadableRecords, type Table } from '@/lib/storage/records';

export interface ContentSummary {
  furnaceNames: string[];
  /** The number of records, by table `label`. */
  recordCounts: Record<string, number>;
}

export async function summarizeContents(
  connection: SqlConnection,
  tables: readonly Table[],
): Promise<ContentSummary> {
  const recordCounts: Record<string, number> = {};
  for (const { name, label } of tables) {
    if (!label) continue;
    const [{ count }] = await connection.getAllAsync<{ count: number }>(
      `SELECT count(*) AS count FROM ${name}`,
      [],
    );
    recordCounts[label] = (recordCounts[label] ?? 0) + count;
  }
  const furnaces = await connection.getAllAsync<{ name: string | null }>(
    `SELECT data ->> 'name' AS name FROM furnaces ORDER BY created_at, id`,
    [],
  );
  return { furnaceNames: furnaces.flatMap(({ name }) => name ?? []), recordCounts };
}

export async function countUnreadableRecords(
  connection: SqlConnection,
  tables: readonly Table[],
): Promise<number> {
  let unreadableCount = 0;
  for (const table of listBackupTables(tables)) {
    const [{ maxRowId }] = await connection.getAllAsync<{ maxRowId: number }>(
      `SELECT coalesce(max(rowid), 0) AS maxRowId FROM ${table.name}`,
      [],
    );
    for (let rowId = 0; rowId < maxRowId; rowId += BATCH_ROW_COUNT) {
      const page = await listReadableRecords(connection, table, 'WHERE rowid > ? AND rowid <= ?', [
        rowId,
        rowId + BATCH_ROW_COUNT,
      ]);
      unreadableCount += page.unreadableCount;
    }
  }
  return unreadableCount;
}
