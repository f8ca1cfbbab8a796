import { z } from 'zod';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

/** The state of the running shift. A duplicated furnace does not inherit it. */
export const shiftStateSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),

  ladlesExpectedAt: timestampSchema.nullable().default(null),
});

export type ShiftState = z.infer<typeof shiftStateSchema>;

export const SHIFT_STATES_TABLE: Table<ShiftState> = {
  name: 'shift_states',
  schema: shiftStateSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isShared: true,
};
