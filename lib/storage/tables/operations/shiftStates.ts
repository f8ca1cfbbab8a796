import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { findRecord, FURNACE_FOREIGN_KEY, saveRecord, type Table } from '@/lib/storage/records';

/** The mass tapped between the dry cast that ended at `since` and `enteredAt`. */
const tappedEntrySchema = z
  .object({ massT: z.number(), since: timestampSchema.nullable(), enteredAt: timestampSchema })
  .nullable()
  .default(null);

/** What was typed on the hearth screen. A duplicated furnace does not inherit it. */
export const shiftStateSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /** The end of a dry cast that is not in the cast log. */
  lastCastEnd: z.object({ at: timestampSchema, enteredAt: timestampSchema }).nullable().default(null),
  ironTapped: tappedEntrySchema,
  slagTapped: tappedEntrySchema,
  ladlesExpectedAt: timestampSchema.nullable().default(null),
  isAlertEnabled: z.boolean().default(false),
});

export type ShiftState = z.infer<typeof shiftStateSchema>;

export const SHIFT_STATES_TABLE: Table<ShiftState> = {
  name: 'shift_states',
  schema: shiftStateSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
};

export async function readShiftState(connection: SqlConnection, furnaceId: string): Promise<ShiftState> {
  const state = await findRecord(connection, SHIFT_STATES_TABLE, furnaceId);
  return state ?? shiftStateSchema.parse({ id: furnaceId, furnaceId });
}

export async function updateShiftState(
  connection: SqlConnection,
  furnaceId: string,
  patch: Partial<ShiftState>,
): Promise<void> {
  const state = await readShiftState(connection, furnaceId);
  await saveRecord(connection, SHIFT_STATES_TABLE, { ...state, ...patch });
}
