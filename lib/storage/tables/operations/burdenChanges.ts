import { z } from 'zod';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, listReadableRecords, listRecords, type Table } from '@/lib/storage/records';

/** What the log keeps of a burden. Rates are dry, and the ore mix is in per cent of the wet ore. */
export const burdenSummarySchema = createInputsSchema([
  'hmPerChargeT',
  ...FUELS.map((fuel) => `${fuel}KgPerThm` as const),
  'cokeMoisturePct',
  'nutCokeMoisturePct',
  'sinterPct',
  'pelletPct',
  'lumpOrePct',
  'fluxKgPerThm',
  'slagKgPerThm',
  'slagB2',
]);
export type BurdenSummary = z.infer<typeof burdenSummarySchema>;

const burdenChangeSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /** The time at which the changed burden was first charged. */
  at: timestampSchema,
  before: burdenSummarySchema,
  after: burdenSummarySchema,
  /** The hours at normal blast from the stockline to the tuyeres. */
  transitH: z.number(),
  /** Whether the correction with the same id made the change. */
  isCorrection: z.boolean().optional(),
  /** The edits replace the typical burden with the plant's own, so `before` follows `after`. */
  isSetup: z.boolean().nullish(),
});
export type BurdenChange = z.infer<typeof burdenChangeSchema>;

export const BURDEN_CHANGES_TABLE: Table<BurdenChange> = {
  name: 'burden_changes',
  schema: burdenChangeSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'at',
};

/** Returns the first `limit` changes from `from` onward, oldest first. A negative `limit` returns all. */
export function listBurdenChanges(
  connection: SqlConnection,
  furnaceId: string,
  from: string,
  limit = -1,
): Promise<BurdenChange[]> {
  return listRecords(
    connection,
    BURDEN_CHANGES_TABLE,
    'WHERE furnace_id = ? AND at >= ? ORDER BY at, id LIMIT ?',
    [furnaceId, from, limit],
  );
}

/** Returns the last readable change from `from` to `to`, both included, or null. */
export async function findLastBurdenChange(
  connection: SqlConnection,
  furnaceId: string,
  from: string,
  to: string,
): Promise<BurdenChange | null> {
  const { records } = await listReadableRecords(
    connection,
    BURDEN_CHANGES_TABLE,
    'WHERE furnace_id = ? AND at BETWEEN ? AND ? ORDER BY at DESC, id DESC LIMIT 1',
    [furnaceId, from, to],
  );
  return records.at(0) ?? null;
}
