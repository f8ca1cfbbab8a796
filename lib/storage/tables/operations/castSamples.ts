import { z } from 'zod';
import { buildRecord } from '@/lib/core/records';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';

export const METAL_KEYS = ['temperatureC', 'siPct', 'sPct', 'mnPct', 'pPct', 'cPct', 'tiPct'] as const;
export const SLAG_KEYS = [
  'slagCaoPct',
  'slagSio2Pct',
  'slagAl2o3Pct',
  'slagMgoPct',
  'slagFeoPct',
  'slagB2',
] as const;
export const SAMPLE_KEYS = [...METAL_KEYS, ...SLAG_KEYS] as const;
export type SampleKey = (typeof SAMPLE_KEYS)[number];

/** One report of the laboratory or of the dip thermocouple. It needs no logged cast. */
const castSampleSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  at: timestampSchema,
  /** The sample has only a date, and `at` is some time inside that production day. */
  isUntimed: z.boolean().nullish(),
  castId: z.string().nullable().default(null),
  /** The cast number, which links the sample to its cast while `castId` names none. */
  castNo: z.string().nullable().default(null),
  /** The measured values. One that was never entered is absent, and a removed one is null. */
  values: z.object(buildRecord(SAMPLE_KEYS, () => z.number().nullish())).prefault({}),
  importId: z.string().nullish(),
});
export type CastSample = z.infer<typeof castSampleSchema>;

export const CAST_SAMPLES_TABLE: Table<CastSample> = {
  name: 'cast_samples',
  schema: castSampleSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'at',
};
