import { z } from 'zod';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import { createInputsSchema, inputValueSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';
import { burdenSummarySchema } from './burdenChanges';

const dayValuesSchema = createInputsSchema([
  'outputT',
  'chargeCount',
  'blastOffH',
  'slagKgPerThm',
  'cokeT',
  'nutCokeT',
  'coalT',
  'naturalGasKnm3',
  'cokeOvenGasKnm3',
  'hydrogenKnm3',
  'oilT',
  'tarT',
  ...FUELS.map((fuel) => `${fuel}KgPerThm` as const),
  'cokeMoisturePct',
  'nutCokeMoisturePct',
  'sinterPct',
  'pelletPct',
  'lumpOrePct',
  'fluxKgPerThm',
  'airNm3min',
  'oxygenNm3h',
  'oxygenEnrichmentPct',
  'blastTemperatureC',
  'blastHumidityGPerNm3',
  'blastPressureKpa',
  'topPressureKpa',
  'topGasTemperatureC',
  'topGasCoPct',
  'topGasCo2Pct',
  'topGasH2Pct',
  'coUtilizationPct',
  'temperatureC',
  'siPct',
  'sPct',
  'slagB2',
]);
export type DayValues = z.infer<typeof dayValuesSchema>;
export type DayValueKey = keyof DayValues;

const dayRecordSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /** The production day, as "2027-01-12". */
  day: z.iso.date(),
  /** What was entered. Null follows the casts, the delays and `burden`. */
  values: dayValuesSchema.prefault({}),
  /** The burden of that day, so that a later burden leaves the day unchanged. */
  burden: burdenSummarySchema.nullable().default(null),
  /** Whether `burden` fills empty values. Its moistures apply in any case. */
  isBurdenUsed: z.boolean().default(false),
  /** The entered normal blast of that day, from which an empty wind rate follows. */
  normalBlastNm3min: inputValueSchema,
  note: z.string().default(''),
  importId: z.string().nullish(),
});
export type DayRecord = z.infer<typeof dayRecordSchema>;

export const DAY_RECORDS_TABLE: Table<DayRecord> = {
  name: 'day_records',
  schema: dayRecordSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Log entries',
  isShared: true,
  timeColumn: 'day',
};

/** Returns an empty record. Its id is the same on every phone, so that two records of one day merge. */
export function createDayRecord(furnaceId: string, day: string): DayRecord {
  return dayRecordSchema.parse({ id: `${furnaceId}/${day}`, furnaceId, day });
}
