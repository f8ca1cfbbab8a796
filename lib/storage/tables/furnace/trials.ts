import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, listReadableRecords, type Table } from '@/lib/storage/records';
import { batchSchema } from './chargingMatrices';
import { materialSchema } from './materials';

/** The changed inputs by key. Null empties an input. */
const inputPatchSchema = z.record(z.string(), z.number().nullable()).default({});

/** Only what differs from the furnace is stored, so a later edit of the furnace shows through and survives Keep. */
const trialSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  createdAt: timestampSchema,
  /** Whether the trial is set aside. The screens then display and edit the furnace itself. */
  isSetAside: z.boolean().default(false),
  burdenInputs: inputPatchSchema,
  fluxTargets: inputPatchSchema,
  patchesByMaterial: z
    .record(z.string(), z.record(z.string(), z.union([z.number(), z.string(), z.boolean()]).nullable()))
    .default({}),
  addedMaterials: z.array(materialSchema).default([]),
  removedMaterialIds: z.array(z.string()).default([]),
  blastInputs: inputPatchSchema,
  blastBands: inputPatchSchema,
  topInputs: inputPatchSchema,
  /** The trial's batches. Null retains the batches of the furnace. */
  batches: z.array(batchSchema).nullable().default(null),
});

export type Trial = z.infer<typeof trialSchema>;

export const TRIALS_TABLE: Table<Trial> = {
  name: 'trials',
  schema: trialSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
};

export function createTrial(furnaceId: string, createdAt: string): Trial {
  return trialSchema.parse({ id: furnaceId, furnaceId, createdAt });
}

/** Returns null for an unreadable trial too, because it must not lock the furnace's own screens. */
export async function findTrial(connection: SqlConnection, furnaceId: string): Promise<Trial | null> {
  const { records } = await listReadableRecords(connection, TRIALS_TABLE, 'WHERE id = ?', [furnaceId]);
  return records.at(0) ?? null;
}
