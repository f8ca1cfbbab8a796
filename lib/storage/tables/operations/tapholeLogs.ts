import { z } from 'zod';
import { SHORT_RUN_LENGTH } from '@/lib/engine/operations/tapholes/classifyTaphole';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import { FURNACE_FOREIGN_KEY, listRecords, saveRecord, type Table } from '@/lib/storage/records';
import { buildNotSupersededFilter, supersedeFutureRecords } from '@/lib/storage/supersededLogs';

const tapholeLogSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  tapholeNo: z.int(),
  lengthM: z.number(),
  drillTimeMin: z.number(),
  /** The furnace's target when the check was entered. */
  targetLengthM: z.number(),
  note: z.string(),
  at: timestampSchema,
  /** See `supersedeFutureRecords`. */
  supersededBy: z.string().optional(),
});

export type TapholeLog = z.infer<typeof tapholeLogSchema>;

export const TAPHOLE_LOGS_TABLE: Table<TapholeLog> = {
  name: 'taphole_logs',
  schema: tapholeLogSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'at',
};

export function selectTapholeLogs(furnaceId: string, tapholeNo: number): LogSelection<TapholeLog> {
  return {
    table: TAPHOLE_LOGS_TABLE,
    timeColumn: 'at',
    filter: 'furnace_id = ? AND taphole_no = ?',
    parameters: [furnaceId, tapholeNo],
  };
}

export async function addTapholeLog(connection: SqlConnection, log: TapholeLog): Promise<void> {
  await supersedeFutureRecords(connection, selectTapholeLogs(log.furnaceId, log.tapholeNo), log.id);
  await saveRecord(connection, TAPHOLE_LOGS_TABLE, log);
}

/** Returns, for each of `tapholeNumbers`, the latest `limit` checks before `until`, newest first. */
export function listLatestTapholeLogs(
  connection: SqlConnection,
  furnaceId: string,
  tapholeNumbers: readonly number[],
  until: string,
  limit = SHORT_RUN_LENGTH,
): Promise<TapholeLog[][]> {
  const clause = `AS log WHERE furnace_id = ? AND taphole_no = ? AND at < ?
    AND ${buildNotSupersededFilter(TAPHOLE_LOGS_TABLE.name)} ORDER BY at DESC, id DESC LIMIT ?`;
  return Promise.all(
    tapholeNumbers.map((tapholeNo) =>
      listRecords(connection, TAPHOLE_LOGS_TABLE, clause, [furnaceId, tapholeNo, until, limit]),
    ),
  );
}

/** Returns the highest logged taphole number, which can exceed a reduced taphole count. */
export async function findHighestTapholeNo(connection: SqlConnection, furnaceId: string): Promise<number> {
  const [row] = await connection.getAllAsync<{ tapholeNo: number | null }>(
    'SELECT max(taphole_no) AS tapholeNo FROM taphole_logs WHERE furnace_id = ?',
    [furnaceId],
  );
  return row.tapholeNo ?? 1;
}
