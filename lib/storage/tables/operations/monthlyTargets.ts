import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, listRecords, type Table } from '@/lib/storage/records';

const targetValuesSchema = createInputsSchema([
  'outputT',
  'fuelKgPerThm',
  'cokeKgPerThm',
  'coalKgPerThm',
  'siPct',
  'inSpecificationPct',
  'availabilityPct',
]);
export type TargetValues = z.infer<typeof targetValuesSchema>;
export type TargetKey = keyof TargetValues;

const monthlyTargetSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /** The month, as "2027-01". */
  month: z.string(),
  /** `outputT` is that of the whole month. */
  values: targetValuesSchema.prefault({}),
});
export type MonthlyTarget = z.infer<typeof monthlyTargetSchema>;

export const MONTHLY_TARGETS_TABLE: Table<MonthlyTarget> = {
  name: 'monthly_targets',
  schema: monthlyTargetSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isShared: true,
};

/** Returns empty targets. Their id is the same on every phone, so that two records of one month merge. */
export function createMonthlyTarget(furnaceId: string, month: string): MonthlyTarget {
  return monthlyTargetSchema.parse({ id: `${furnaceId}/${month}`, furnaceId, month });
}

export function listMonthlyTargets(
  connection: SqlConnection,
  furnaceId: string,
  firstMonth: string,
  lastMonth: string,
): Promise<MonthlyTarget[]> {
  return listRecords(
    connection,
    MONTHLY_TARGETS_TABLE,
    'WHERE furnace_id = ? AND month BETWEEN ? AND ? ORDER BY month',
    [furnaceId, firstMonth, lastMonth],
  );
}
