import { z } from 'zod';
import { createInputsSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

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
  isDuplicated: true,
  isShared: true,
};
