import { z } from 'zod';
import { CAUSES } from '@/lib/engine/furnace/periods/compareFuelRates';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema } from '@/lib/storage/fieldSchemas';
import { findRecord, FURNACE_FOREIGN_KEY, saveRecord, type Table } from '@/lib/storage/records';
import { periodValuesSchema } from './operatingPeriods';

/** Typed values or a copy of a saved period, so that editing it leaves the saved one unchanged. */
const periodColumnSchema = z.object({ name: z.string(), values: periodValuesSchema.prefault({}) });

const periodComparisonSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  base: periodColumnSchema.prefault({ name: 'Before' }),
  compared: periodColumnSchema.prefault({ name: 'After' }),
  coefficients: createInputsSchema(CAUSES).prefault({}),
});

export type PeriodColumn = z.infer<typeof periodColumnSchema>;
export type PeriodComparison = z.infer<typeof periodComparisonSchema>;
export type PeriodSide = 'base' | 'compared';

export const PERIOD_COMPARISONS_TABLE: Table<PeriodComparison> = {
  name: 'period_comparisons',
  schema: periodComparisonSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
};

export function createPeriodComparison(furnaceId: string): PeriodComparison {
  return periodComparisonSchema.parse({ id: furnaceId, furnaceId });
}

/** Returns the stored comparison, or an empty one for a furnace that has none yet. */
export async function readPeriodComparison(
  connection: SqlConnection,
  furnaceId: string,
): Promise<PeriodComparison> {
  return (
    (await findRecord(connection, PERIOD_COMPARISONS_TABLE, furnaceId)) ?? createPeriodComparison(furnaceId)
  );
}

export function savePeriodComparison(connection: SqlConnection, comparison: PeriodComparison): Promise<void> {
  return saveRecord(connection, PERIOD_COMPARISONS_TABLE, comparison);
}
