import { z } from 'zod';
import { PROXIMATE_KEYS } from '@/lib/engine/furnace/burden/fuelAnalysis';
import { ANALYSIS_KEYS, MATERIAL_TYPES, MINOR_KEYS } from '@/lib/engine/furnace/burden/materials';
import { createInputsSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

/** The inputs of a material that the mass balance reads. */
export const MATERIAL_INPUT_KEYS = [...ANALYSIS_KEYS, 'moisture', 'chargeKg'] as const;
export type MaterialInputKey = (typeof MATERIAL_INPUT_KEYS)[number];

export const materialSchema = createInputsSchema([
  ...MATERIAL_INPUT_KEYS,
  ...MINOR_KEYS,
  ...PROXIMATE_KEYS,
  'sizeIndex',
  'feo',
  'boundWater',

  'minSharePct',
  'maxSharePct',
]).extend({
  id: z.string(),
  furnaceId: z.string(),
  name: z.string(),
  type: z.enum(MATERIAL_TYPES),
  /** The calendar date of the analysis, such as "2027-01-09". */
  analyzedOn: z.iso.date().nullable().default(null),
  /** A material that is not charged waits in the stock list. */
  isCharged: z.boolean().default(true),
  /** Whether the flux balance may use this flux. */
  isInStock: z.boolean().default(true),
});

export type Material = z.infer<typeof materialSchema>;

export const MATERIALS_TABLE: Table<Material> = {
  name: 'materials',
  schema: materialSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};
