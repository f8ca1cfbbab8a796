import { z } from 'zod';
import { CAUSES } from '@/lib/engine/furnace/periods/compareFuelRates';
import { createInputsSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';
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
  isDuplicated: true,
  isShared: true,
};

export function createPeriodComparison(furnaceId: string): PeriodComparison {
  return periodComparisonSchema.parse({ id: furnaceId, furnaceId });
}
