import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema } from '@/lib/storage/fieldSchemas';
import { findRecord, FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

export const shiftSettingsSchema = createInputsSchema([
  'slagKgPerThm',
  'residualSlagM',
  'ironFlowTPerMin',
  'slagFlowTPerMin',
  'drillTimeMin',
  'maxCastMin',
  'alertLeadMin',
  'targetLengthM',
]).extend({
  id: z.string(),
  furnaceId: z.string(),
  /** The local time at which the first shift of the production day starts, in minutes after midnight. */
  shiftStartMinute: z.int().default(360),
  shiftLengthH: z.literal([8, 12]).default(8),
  /** A production day takes the date on which it ends, not the one on which it starts. */
  isDayNamedByEnd: z.boolean().nullish(),
});

export type ShiftSettings = z.infer<typeof shiftSettingsSchema>;

export const SHIFT_SETTINGS_TABLE: Table<ShiftSettings> = {
  name: 'shift_settings',
  schema: shiftSettingsSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};

export async function readShiftSettings(
  connection: SqlConnection,
  furnaceId: string,
): Promise<ShiftSettings> {
  const settings = await findRecord(connection, SHIFT_SETTINGS_TABLE, furnaceId);
  return settings ?? shiftSettingsSchema.parse({ id: furnaceId, furnaceId });
}
