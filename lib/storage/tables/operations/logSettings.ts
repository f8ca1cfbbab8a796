import { z } from 'zod';
import { createInputsSchema, createNumbersSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

/** The limits that a cast is judged by. A null one of a minor element is no limit. */
const specificationSchema = createNumbersSchema([
  'siMinPct',
  'siMaxPct',
  'temperatureMinC',
  'temperatureMaxC',
]).extend(createInputsSchema(['sMaxPct', 'pMaxPct', 'mnMinPct', 'mnMaxPct', 'tiMaxPct']).shape);
export type Specification = z.infer<typeof specificationSchema>;

const logSettingsSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  inputs: createInputsSchema([
    'siMinPct',
    'siMaxPct',
    'temperatureMinC',
    'temperatureMaxC',
    'redTemperatureC',
    'normalBlastNm3min',
  ]).prefault({}),
  /** The specifications that applied to the casts before each `until`, oldest first. */
  earlierSpecifications: z
    .array(z.object({ until: timestampSchema, limits: specificationSchema }))
    .nullable()
    .default(null),
});
export type LogSettings = z.infer<typeof logSettingsSchema>;

export const LOG_SETTINGS_TABLE: Table<LogSettings> = {
  name: 'log_settings',
  schema: logSettingsSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};
