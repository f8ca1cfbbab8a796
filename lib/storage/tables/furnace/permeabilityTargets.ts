import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema } from '@/lib/storage/fieldSchemas';
import { findRecord, FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

/** Limits of the permeability index in mm. */
const zoneTargetSchema = createInputsSchema(['min', 'max']).prefault({});

const permeabilityTargetSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  centre: zoneTargetSchema,
  middle: zoneTargetSchema,
  wall: zoneTargetSchema,
});

export type PermeabilityTarget = z.infer<typeof permeabilityTargetSchema>;

export const PERMEABILITY_TARGETS_TABLE: Table<PermeabilityTarget> = {
  name: 'permeability_targets',
  schema: permeabilityTargetSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
};

/** Returns the stored targets of `furnaceId`, or empty targets when it has none. */
export async function readPermeabilityTarget(
  connection: SqlConnection,
  furnaceId: string,
): Promise<PermeabilityTarget> {
  const target = await findRecord(connection, PERMEABILITY_TARGETS_TABLE, furnaceId);
  return target ?? permeabilityTargetSchema.parse({ id: furnaceId, furnaceId });
}
