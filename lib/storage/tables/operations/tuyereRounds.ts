import { z } from 'zod';
import { buildRecord, getKeys } from '@/lib/core/records';
import { TUYERE_OBSERVATIONS, type TuyereObservation } from '@/lib/engine/operations/tuyeres/classifyTuyeres';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import {
  deleteRecord,
  findRecord,
  FURNACE_FOREIGN_KEY,
  listRecords,
  saveRecord,
  saveRecords,
  type Table,
} from '@/lib/storage/records';

/** The observations made at one time: a whole round, or a single tuyere. Each record is keyed by tuyere number. */
const tuyereRoundSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  at: timestampSchema,
  /** The observations by tuyere. Null is a deleted observation. */
  observations: z.record(z.string(), z.enum(TUYERE_OBSERVATIONS).nullable()),
  notes: z.record(z.string(), z.string()).default({}),
  /** The id of the round that replaced the observation after the clock was set back. See `supersedeFutureRecords`. */
  supersededBy: z.record(z.string(), z.string()).default({}),
});

export type TuyereRound = z.infer<typeof tuyereRoundSchema>;

/** One observation of a round. */
export interface TuyereLog {
  roundId: string;
  tuyereNo: number;
  observation: TuyereObservation;
  note: string;
  at: string;
}

export const TUYERE_ROUNDS_TABLE: Table<TuyereRound> = {
  name: 'tuyere_rounds',
  schema: tuyereRoundSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'at',
  // A round that holds the last observation of a tuyere.
  keptRecordFilter: `id IN (SELECT id FROM (
    SELECT log.id, max(log.at) FROM tuyere_rounds AS log, json_each(log.data, '$.observations') AS entry
    WHERE entry.value IS NOT NULL GROUP BY log.furnace_id, entry.key))`,
};

/** Returns SQL for the entry of tuyere `numberSql` in the `group` of the round `alias`. */
function selectEntry(alias: string, group: 'observations' | 'supersededBy', numberSql: string): string {
  return `${alias}.data ->> ('$.${group}."' || CAST(${numberSql} AS INTEGER) || '"')`;
}

/** Returns an SQL condition that holds when the round `log` has a current observation of tuyere `numberSql`. */
function buildObservedFilter(numberSql: string): string {
  return `${selectEntry('log', 'observations', numberSql)} IS NOT NULL AND NOT EXISTS (
    SELECT 1 FROM tuyere_rounds AS newer WHERE newer.id = ${selectEntry('log', 'supersededBy', numberSql)}
      AND ${selectEntry('newer', 'observations', numberSql)} IS NOT NULL)`;
}

export function listRoundLogs({ id: roundId, at, observations, notes }: TuyereRound): TuyereLog[] {
  return Object.entries(observations).flatMap(([key, observation]) =>
    observation ? { roundId, tuyereNo: Number(key), observation, note: notes[key] ?? '', at } : [],
  );
}

/** Selects the rounds that observed one tuyere, or all rounds when `tuyereNo` is null. */
export function selectTuyereRounds(furnaceId: string, tuyereNo: number | null): LogSelection<TuyereRound> {
  const log = { table: TUYERE_ROUNDS_TABLE, timeColumn: 'at' };
  return tuyereNo === null
    ? { ...log, filter: 'furnace_id = ?', parameters: [furnaceId] }
    : {
        ...log,
        filter: `furnace_id = ? AND ${selectEntry('tuyere_rounds', 'observations', '?')} IS NOT NULL`,
        parameters: [furnaceId, tuyereNo],
      };
}

/** Stores `round`, which supersedes the observations of its tuyeres that are dated after the clock. */
export async function addTuyereRound(connection: SqlConnection, round: TuyereRound): Promise<void> {
  const parameters = [round.furnaceId, new Date().toISOString()];
  const futureRounds = await listRecords(
    connection,
    TUYERE_ROUNDS_TABLE,
    'WHERE furnace_id = ? AND at > ?',
    parameters,
  );
  const supersededRounds = futureRounds.map((future) => {
    const keys = getKeys(round.observations).filter((key) => future.observations[key]);
    return { ...future, supersededBy: { ...buildRecord(keys, () => round.id), ...future.supersededBy } };
  });
  await saveRecords(connection, TUYERE_ROUNDS_TABLE, [...supersededRounds, round]);
}

/** Deletes the observations of `tuyereNumbers`, and the round with its last one. */
export async function deleteObservations(
  connection: SqlConnection,
  roundId: string,
  tuyereNumbers: readonly number[],
): Promise<void> {
  const round = await findRecord(connection, TUYERE_ROUNDS_TABLE, roundId);
  if (!round) return;
  const keys = tuyereNumbers.map(String);
  const edited = {
    ...round,
    observations: { ...round.observations, ...buildRecord(keys, () => null) },
    notes: { ...round.notes, ...buildRecord(keys, () => '') },
  };
  if (listRoundLogs(edited).length > 0) await saveRecord(connection, TUYERE_ROUNDS_TABLE, edited);
  else await deleteRecord(connection, TUYERE_ROUNDS_TABLE, roundId);
}

/** Returns the latest observation before `until` of each of `tuyereNumbers` that has one. */
export async function listLatestTuyereLogs(
  connection: SqlConnection,
  furnaceId: string,
  tuyereNumbers: readonly number[],
  until: string,
): Promise<TuyereLog[]> {
  const latest = await connection.getAllAsync<{ tuyereNo: number; roundId: string | null }>(
    `SELECT numbers.value AS tuyereNo, (
       SELECT log.id FROM tuyere_rounds AS log
       WHERE log.furnace_id = ? AND log.at < ? AND ${buildObservedFilter('numbers.value')}
       ORDER BY log.at DESC, log.id DESC LIMIT 1) AS roundId
     FROM json_each(?) AS numbers`,
    [furnaceId, until, JSON.stringify(tuyereNumbers)],
  );
  const roundIds = JSON.stringify(latest.map(({ roundId }) => roundId));
  const rounds = await listRecords(
    connection,
    TUYERE_ROUNDS_TABLE,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [roundIds],
  );
  const roundIdsByTuyere = new Map(latest.map(({ tuyereNo, roundId }) => [tuyereNo, roundId]));
  return rounds.flatMap(listRoundLogs).filter((log) => roundIdsByTuyere.get(log.tuyereNo) === log.roundId);
}
