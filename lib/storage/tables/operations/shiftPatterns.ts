import { z } from 'zod';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

/** A change of the shift times. Shifts before the first change follow the furnace's shift settings. */
const shiftPatternSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  changedAt: timestampSchema,
  shiftStartMinute: z.int(),
  shiftLengthH: z.literal([8, 12]),
  isDayNamedByEnd: z.boolean().nullish(),
});

export type ShiftPattern = z.infer<typeof shiftPatternSchema>;

export const SHIFT_PATTERNS_TABLE: Table<ShiftPattern> = {
  name: 'shift_patterns',
  schema: shiftPatternSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};
