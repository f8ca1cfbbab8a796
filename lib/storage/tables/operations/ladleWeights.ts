import { z } from 'zod';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

/**
 * Weighed hot metal: one ladle, or a whole cast whose opening and closing times are unknown. It counts in the
 * day's output and weights its cast's analysis, and never enters the hearth balance.
 */
const ladleWeightSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  at: timestampSchema,
  /** The weight has only a date, and `at` is some time inside that production day. */
  isUntimed: z.boolean().nullish(),
  castNo: z.string().nullable().default(null),
  ironT: z.number(),
  importId: z.string().nullish(),
});
export type LadleWeight = z.infer<typeof ladleWeightSchema>;

export const LADLE_WEIGHTS_TABLE: Table<LadleWeight> = {
  name: 'ladle_weights',
  schema: ladleWeightSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'at',
};
