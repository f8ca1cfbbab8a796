import { z } from 'zod';
import { createInputsSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

const correctionSettingsSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  inputs: createInputsSchema([
    'targetSiPct',
    'targetTemperatureC',
    'cokeStepKgPerThm',
    'siStepPct',
    'temperatureStepC',
    'injectionCutKgPerThm',
    'cokeCutKgPerThm',
    'coalReplacementRatio',
    'cokeAllowancePct',
  ]).prefault({}),
  /** How the charge makes up for lost injection. */
  replacementMethod: z.enum(['moreCoke', 'lessOre']).default('moreCoke'),
});

export type CorrectionSettings = z.infer<typeof correctionSettingsSchema>;
export type CoefficientKey = keyof CorrectionSettings['inputs'];

export const CORRECTION_SETTINGS_TABLE: Table<CorrectionSettings> = {
  name: 'correction_settings',
  schema: correctionSettingsSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};
