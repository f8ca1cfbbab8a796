import { z } from 'zod';
import { TUYERE_OBSERVATIONS } from '@/lib/engine/operations/tuyeres/classifyTuyeres';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import { FURNACE_FOREIGN_KEY, listRecords, saveRecords, type Table } from '@/lib/storage/records';
import { buildNotSupersededFilter, supersedeFutureRecords } from '@/lib/storage/supersededLogs';

const tuyereLogSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  tuyereNo: z.int(),
  observation: z.enum(TUYERE_OBSERVATIONS),
  note: z.string(),
  at: timestampSchema,
  /** See `supersedeFutureRecords`. */
  supersededBy: z.string().optional(),
});

export type TuyereLog = z.infer<typeof tuyereLogSchema>;

export const TUYERE_LOGS_TABLE: Table<TuyereLog> = {
  name: 'tuyere_logs',
  schema: tuyereLogSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
};

/** Selects the log of one tuyere, or of all when `tuyereNo` is null. */
export function selectTuyereLogs(furnaceId: string, tuyereNo: number | null): LogSelection<TuyereLog> {
  const log = { table: TUYERE_LOGS_TABLE, timeColumn: 'at' };
  return tuyereNo === null
    ? { ...log, filter: 'furnace_id = ?', parameters: [furnaceId] }
    : { ...log, filter: 'furnace_id = ? AND tuyere_no = ?', parameters: [furnaceId, tuyereNo] };
}

export async function addTuyereLogs(connection: SqlConnection, logs: readonly TuyereLog[]): Promise<void> {
  for (const { id, furnaceId, tuyereNo } of logs)
    await supersedeFutureRecords(connection, selectTuyereLogs(furnaceId, tuyereNo), id);
  await saveRecords(connection, TUYERE_LOGS_TABLE, logs);
}

/** Returns the latest record before `until` of each of `tuyereNumbers`, with one index seek per tuyere. */
export function listLatestTuyereLogs(
  connection: SqlConnection,
  furnaceId: string,
  tuyereNumbers: readonly number[],
  until: string,
): Promise<TuyereLog[]> {
  return listRecords(
    connection,
    TUYERE_LOGS_TABLE,
    `WHERE id IN (
       SELECT (SELECT log.id FROM tuyere_logs AS log
               WHERE log.furnace_id = ? AND log.tuyere_no = numbers.value AND log.at < ?
                 AND ${buildNotSupersededFilter(TUYERE_LOGS_TABLE.name)}
               ORDER BY log.at DESC, log.id DESC LIMIT 1)
       FROM json_each(?) AS numbers)`,
    [furnaceId, until, JSON.stringify(tuyereNumbers)],
  );
}
