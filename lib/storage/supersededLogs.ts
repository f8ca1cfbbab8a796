import type { SqlConnection } from './database';
import type { LogSelection } from './listLogPage';
import type { StoredRecord } from './records';

/**
 * Sets `supersededBy` to `newRecordId` on the records of `selection` that are dated after the clock.
 * They were entered before the clock was set back, so they are older than the new record although they
 * sort after it. Their times stay, because it may be the current clock that is wrong.
 */
export async function supersedeFutureRecords(
  connection: SqlConnection,
  { table, timeColumn, filter, parameters }: LogSelection<StoredRecord>,
  newRecordId: string,
): Promise<void> {
  await connection.runAsync(
    `UPDATE ${table.name} AS log SET data = json_set(data, '$.supersededBy', ?)
     WHERE ${filter} AND ${timeColumn} > ? AND ${buildNotSupersededFilter(table.name)}`,
    [newRecordId, ...parameters, new Date().toISOString()],
  );
}

/** Returns an SQL condition on the alias `log`. Deleting the superseding record makes it true again. */
export function buildNotSupersededFilter(tableName: string): string {
  return `NOT EXISTS (SELECT 1 FROM ${tableName} AS newer WHERE newer.id = log.data ->> 'supersededBy')`;
}
