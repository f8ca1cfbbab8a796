import { z } from 'zod';
import { MS_PER_DAY } from '@/lib/core/constants';
import type { SqlConnection } from '@/lib/storage/database';
import { createNumbersSchema, inputValueSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import { FURNACE_FOREIGN_KEY, listRecords, type Table } from '@/lib/storage/records';
import { updateCoolingSettings } from './coolingSetup';
import { ROUND_ORDER, roundSchema } from './roundRecords';

/** The stored order of a circuit's values. Append only. */
export const COOLING_CHANNELS = ['flowM3h', 'inletC', 'outletC', 'bodyC', 'riseC', 'loadKw'] as const;

const coolingRoundSchema = roundSchema.extend({ outputTpd: inputValueSchema });

export type CoolingRound = z.infer<typeof coolingRoundSchema>;

export const COOLING_ROUNDS_TABLE: Table<CoolingRound> = {
  name: 'cooling_rounds',
  schema: coolingRoundSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'at',
  // A round that holds the last reading of a circuit, whose alarms stand.
  keptRecordFilter: `id IN (SELECT id FROM (
    SELECT log.id, max(log.at) FROM cooling_rounds AS log, json_each(log.data, '$.readings') AS entry
    WHERE entry.value IS NOT NULL GROUP BY log.furnace_id, entry.key))`,
};

/**
 * Returns the rounds before `until`, oldest first: those from `dayCount` days before the last one that is not
 * after `now`, and the last round of each of `keys` that was not read in those days.
 */
export async function listRecentCoolingRounds(
  connection: SqlConnection,
  furnaceId: string,
  keys: readonly string[],
  { dayCount, now, until }: { dayCount: number; now: string; until: string },
): Promise<CoolingRound[]> {
  const [{ lastAt }] = await connection.getAllAsync<{ lastAt: string | null }>(
    'SELECT max(at) AS lastAt FROM cooling_rounds WHERE furnace_id = ? AND at <= ?',
    [furnaceId, now],
  );
  const from = new Date(Date.parse(lastAt ?? now) - dayCount * MS_PER_DAY).toISOString();
  const rounds = await listRecords(
    connection,
    COOLING_ROUNDS_TABLE,
    `WHERE furnace_id = ? AND at >= ? AND at < ? ORDER BY ${ROUND_ORDER}`,
    [furnaceId, from, until],
  );
  const unreadKeys = keys.filter((key) => !rounds.some(({ readings }) => readings[key]));
  const earlierRounds = await listRecords(
    connection,
    COOLING_ROUNDS_TABLE,
    `WHERE id IN (SELECT (
       SELECT log.id FROM cooling_rounds AS log
       WHERE log.furnace_id = ? AND log.at < ? AND log.data GLOB '*"' || keys.value || '":[[]*'
       ORDER BY log.at DESC LIMIT 1) FROM json_each(?) AS keys) ORDER BY ${ROUND_ORDER}`,
    [furnaceId, from, JSON.stringify(unreadKeys)],
  );
  return [...earlierRounds, ...rounds];
}

const loopReadingSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  loopId: z.string(),
  at: timestampSchema,
  values: createNumbersSchema(['levelMm', 'supplyC', 'returnC', 'makeUpTotalM3']).extend({
    drainedM3: inputValueSchema,
  }),
  isRestart: z.boolean(),
  isBlastOff: z.boolean(),
  hasLeakSigns: z.boolean(),
  note: z.string(),
});

export type StoredLoopReading = z.infer<typeof loopReadingSchema>;

export const LOOP_READINGS_TABLE: Table<StoredLoopReading> = {
  name: 'loop_readings',
  schema: loopReadingSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'at',
};

/** Enough for 4 t to accumulate at the smallest loss that hourly or daily readings detect. */
const RECENT_LOOP_READING_COUNT = 120;

export function selectLoopReadings(furnaceId: string, loopId: string): LogSelection<StoredLoopReading> {
  return {
    table: LOOP_READINGS_TABLE,
    timeColumn: 'at',
    filter: `furnace_id = ? AND data ->> 'loopId' = ?`,
    parameters: [furnaceId, loopId],
  };
}

/** Returns the last readings of a loop before `until`, oldest first. */
export async function listRecentLoopReadings(
  connection: SqlConnection,
  furnaceId: string,
  loopId: string,
  until: string,
): Promise<StoredLoopReading[]> {
  const { filter, parameters } = selectLoopReadings(furnaceId, loopId);
  const clause = `WHERE ${filter} AND at < ? ORDER BY at DESC, id DESC LIMIT ${RECENT_LOOP_READING_COUNT}`;
  return (await listRecords(connection, LOOP_READINGS_TABLE, clause, [...parameters, until])).reverse();
}

export async function deleteWaterLoop(
  connection: SqlConnection,
  furnaceId: string,
  loopId: string,
): Promise<void> {
  const { filter, parameters } = selectLoopReadings(furnaceId, loopId);
  await connection.runAsync(`DELETE FROM loop_readings WHERE ${filter}`, parameters);
  await updateCoolingSettings(connection, furnaceId, (settings) => ({
    ...settings,
    loops: settings.loops.filter(({ id }) => id !== loopId),
  }));
}
