import { RECORD_TABLES } from '@/lib/backup/recordTables';
import { BATCH_ROW_COUNT } from '@/lib/backup/snapshot';
import { INCLUDED_TABLE_NAMES, type IncludedTableName } from '@/lib/backup/snapshotTables';
import type { SqlConnection } from '@/lib/storage/database';
import { listReadableRecords } from '@/lib/storage/records';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';

export interface ContentSummary {
  furnaceNames: string[];
  rowCounts: Record<IncludedTableName, number>;
}

export async function summarizeContents(connection: SqlConnection): Promise<ContentSummary> {
  const countColumns = INCLUDED_TABLE_NAMES.map((name) => `(SELECT count(*) FROM ${name}) AS ${name}`);
  const [rowCounts] = await connection.getAllAsync<ContentSummary['rowCounts']>(
    `SELECT ${countColumns.join(', ')}`,
    [],
  );
  const { records: furnaces } = await listFurnaces(connection);
  return { furnaceNames: furnaces.map((furnace) => furnace.name), rowCounts };
}

/** Counts the rows of `tableName` that match none of its schemas. `settings` has one schema per row. */
async function countUnreadableRows(connection: SqlConnection, tableName: string): Promise<number> {
  const tables = RECORD_TABLES.filter((table) => table.name === tableName);
  const [{ rowCount, maxRowId }] = await connection.getAllAsync<{ rowCount: number; maxRowId: number }>(
    `SELECT count(*) AS rowCount, coalesce(max(rowid), 0) AS maxRowId FROM ${tableName}`,
    [],
  );
  const readableIds = new Set<string>();
  for (const table of tables) {
    for (let rowId = 0; rowId < maxRowId; rowId += BATCH_ROW_COUNT) {
      const rowIdRange = [rowId, rowId + BATCH_ROW_COUNT];
      const { records } = await listReadableRecords(
        connection,
        table,
        'WHERE rowid > ? AND rowid <= ?',
        rowIdRange,
      );
      for (const record of records) readableIds.add(record.id);
    }
  }
  return rowCount - readableIds.size;
}

export async function countUnreadableRecords(connection: SqlConnection): Promise<number> {
  let unreadableCount = 0;
  for (const tableName of new Set(RECORD_TABLES.map((table) => table.name)))
    unreadableCount += await countUnreadableRows(connection, tableName);
  return unreadableCount;
}
