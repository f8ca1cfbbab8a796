import { z } from 'zod';
import { CAUSES } from '@/lib/engine/furnace/periods/compareFuelRates';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, listReadableRecords, type RecordList, type Table } from '@/lib/storage/records';

export const periodValuesSchema = createInputsSchema(['cokeKgPerThm', ...CAUSES, 'coUtilizationPct']);
export type PeriodValues = z.infer<typeof periodValuesSchema>;
export type PeriodKey = keyof PeriodValues;

const operatingPeriodSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  name: z.string(),
  createdAt: timestampSchema,
  values: periodValuesSchema,
});

export type OperatingPeriod = z.infer<typeof operatingPeriodSchema>;

export const OPERATING_PERIODS_TABLE: Table<OperatingPeriod> = {
  name: 'operating_periods',
  schema: operatingPeriodSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Operating periods',
  isDuplicated: true,
  isShared: true,
};

/** Returns the saved periods of `furnaceId`, newest first. */
export function listOperatingPeriods(
  connection: SqlConnection,
  furnaceId: string,
): Promise<RecordList<OperatingPeriod>> {
  return listReadableRecords(
    connection,
    OPERATING_PERIODS_TABLE,
    'WHERE furnace_id = ? ORDER BY created_at DESC',
    [furnaceId],
  );
}
