import { z } from 'zod';
import { getKeys } from '@/lib/core/records';
import { QUANTITY_LABELS, UNIT_SYSTEMS } from '@/lib/display/unitTable';
import type { SqlConnection } from '@/lib/storage/database';
import { findRecord, saveRecord, type Table } from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';

const PREFERENCES_ID = 'preferences';

/** The groups of the Furnace tab. */
export const TOOL_GROUPS = ['shift', 'records', 'process', 'plans'] as const;

export type ToolGroup = (typeof TOOL_GROUPS)[number];

const preferencesSchema = z.object({
  id: z.literal(PREFERENCES_ID),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  selectedFurnaceId: z.string().nullable().default(null),
  toolGroup: z.enum(TOOL_GROUPS).default('shift'),
  units: z
    .object({
      systems: z.partialRecord(z.enum(getKeys(QUANTITY_LABELS)), z.enum(UNIT_SYSTEMS)).default({}),
      scfTemperatureF: z.literal([60, 70]).default(60),
    })
    .prefault({}),
  isTourMuted: z.boolean().default(false),
  /** The furnaces whose hearth alerts sound on this phone. */
  alertFurnaceIds: z.array(z.string()).default([]),
  /** Marks the records that this phone creates, and the files that it sends. A sync trigger reads it. */
  userName: z.string().default(''),
  /** The archived logs by furnace id: the cutoff time, and the number of records removed. */
  archives: z.record(z.string(), z.object({ before: z.string(), recordCount: z.int() })).default({}),
  /** The hearth wear rounds that another phone has and this one lacks, by furnace id. */
  missingWearRoundKeys: z.record(z.string(), z.array(z.string())).default({}),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const PREFERENCES_TABLE: Table<Preferences> = { name: 'settings', schema: preferencesSchema };

export async function readPreferences(connection: SqlConnection): Promise<Preferences> {
  const preferences = await findRecord(connection, PREFERENCES_TABLE, PREFERENCES_ID);
  return preferences ?? preferencesSchema.parse({ id: PREFERENCES_ID });
}

export async function updatePreferences(
  connection: SqlConnection,
  patch: Partial<Preferences>,
): Promise<void> {
  await saveRecord(connection, PREFERENCES_TABLE, { ...(await readPreferences(connection)), ...patch });
}

export const PREFERENCES_SOURCE: RecordSource<Preferences> = {
  key: [PREFERENCES_TABLE.name, PREFERENCES_ID],
  findValue: readPreferences,
  saveValue: (connection, preferences) => saveRecord(connection, PREFERENCES_TABLE, preferences),
};
