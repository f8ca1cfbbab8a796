import type { SqlConnection } from '@/lib/storage/database';
import { INTERVAL_LOGS, listOverlaps } from './intervalLogs';
import { MergeJournal } from './MergeJournal';

/** Times that were valid on each phone, and contradict each other once merged. */
export interface TimeConflict {
  tableName: string;
  kind: 'inverted' | 'overlap';
  start: string;
}

/** Returns the conflicts among the casts and delays that the merge of `journal` touched, newest first. */
export async function listTimeConflicts(
  connection: SqlConnection,
  furnaceId: string,
  journal: MergeJournal,
): Promise<TimeConflict[]> {
  const conflicts: TimeConflict[] = [];
  for (const log of INTERVAL_LOGS) {
    const { table, startColumn, endColumn } = log;
    const ids = journal.listTouchedIds(table);
    const inversions = await connection.getAllAsync<{ start: string }>(
      `SELECT ${startColumn} AS start FROM ${table.name}
       WHERE id IN (SELECT value FROM json_each(?)) AND ${endColumn} < ${startColumn}`,
      [JSON.stringify(ids)],
    );
    for (const { start } of inversions) conflicts.push({ tableName: table.name, kind: 'inverted', start });
    for (const { first, second } of await listOverlaps(connection, log, furnaceId, ids))
      conflicts.push({
        tableName: table.name,
        kind: 'overlap',
        start: [first.start, second.start].sort()[0],
      });
  }
  return conflicts.sort((first, second) => Date.parse(second.start) - Date.parse(first.start));
}
