import { z } from 'zod';
import { buildRecord } from '@/lib/core/records';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, createNumbersSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { findRecord, FURNACE_FOREIGN_KEY, type Table } from '@/lib/storage/records';
import { INJECTANT_RATE_KEYS } from './burdenKeys';

/** The blast inputs that a calibration period has its own values for. */
export const OPERATING_KEYS = [
  'outputTpd',
  'blastTemperatureC',
  'blastHumidityGPerNm3',
  'oxygenEnrichmentPct',
  'hotMetalTemperatureC',
] as const;

export const MODEL_PARAMETER_KEYS = [
  'shaftEfficiencyPct',
  'lowerHeatLossMjPerThm',
  'upperHeatLossMjPerThm',
] as const;

const blastInputsSchema = createInputsSchema([
  ...OPERATING_KEYS,
  ...MODEL_PARAMETER_KEYS,
  'blastPressureKpa',
  'tuyereDiameterMm',
  'openTuyereCount',
  'oxygenPurityPct',
  'coalHPct',
  'coalNPct',
  'coalOPct',
  'coalAshPct',
  'coalMoisturePct',
  'cokeHPct',
  'cokeNPct',
  'reserveZoneC',
]);

/** The burden inputs that a calibration period has its own values for. */
export const PERIOD_BURDEN_KEYS = [
  'coalKgPerThm',
  'hotMetalSiPct',
  ...Object.values(INJECTANT_RATE_KEYS),
] as const;

export const PERIOD_CONDITION_KEYS = [...OPERATING_KEYS, ...PERIOD_BURDEN_KEYS] as const;
export type PeriodConditionKey = (typeof PERIOD_CONDITION_KEYS)[number];

const CALIBRATION_KEYS = [
  ...PERIOD_CONDITION_KEYS,
  'cokeKgPerThm',
  'coUtilizationPct',
  'airNm3min',
  'topGasTemperatureC',
] as const;
export type CalibrationKey = (typeof CALIBRATION_KEYS)[number];

export const measuredPeriodSchema = createInputsSchema(CALIBRATION_KEYS);

/** A historical record, whose required keys are frozen at those of format 1. A later input is optional here. */
const baselineSchema = z.object({
  createdAt: timestampSchema,
  parameters: createNumbersSchema(['shaftEfficiencyPct', 'lowerHeatLossMjPerThm', 'upperHeatLossMjPerThm']),
  operation: createNumbersSchema([
    'outputTpd',
    'blastTemperatureC',
    'blastHumidityGPerNm3',
    'oxygenEnrichmentPct',
    'hotMetalTemperatureC',
    'coalKgPerThm',
    'hotMetalSiPct',
    'cokeKgPerThm',
    'coUtilizationPct',
    'airNm3min',
    'topGasTemperatureC',
    'fuelKgPerThm',
    'slagKgPerThm',
    'fluxKgPerThm',
    'flameTemperatureC',
  ]).extend({
    ...buildRecord(Object.values(INJECTANT_RATE_KEYS), () => z.number().optional()),
    flameMethod: z.enum(['formula', 'raceway']).optional(),
    racewayTemperatureC: z.number().nullish(),
  }),
});

const blastSettingsSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  inputs: blastInputsSchema.prefault({}),
  bands: createInputsSchema([
    'flameMinC',
    'flameMaxC',
    'racewayMinC',
    'racewayMaxC',
    'flameMarginC',
    'coldTopGasMarginC',
    'hotTopGasMarginC',
    'topGasMinC',
    'topGasMaxC',
    'velocityMinMPerS',
    'velocityMaxMPerS',
    'utilizationMinPct',
    'boshGasIndexMaxMPerMin',
  ]).prefault({}),
  /** The calibration form. It affects results only through `baseline`. */
  measuredPeriod: measuredPeriodSchema.prefault({}),
  baseline: baselineSchema.nullable().default(null),
});

export type BlastSettings = z.infer<typeof blastSettingsSchema>;
export type BlastInputKey = keyof BlastSettings['inputs'];
export type BlastBandKey = keyof BlastSettings['bands'];
export type Baseline = z.infer<typeof baselineSchema>;

export const BLAST_SETTINGS_TABLE: Table<BlastSettings> = {
  name: 'blast_settings',
  schema: blastSettingsSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};

export function createBlastSettings(furnaceId: string): BlastSettings {
  return blastSettingsSchema.parse({ id: furnaceId, furnaceId });
}

/** Returns the stored settings, or empty ones for a furnace that has none yet. */
export async function readBlastSettings(
  connection: SqlConnection,
  furnaceId: string,
): Promise<BlastSettings> {
  return (await findRecord(connection, BLAST_SETTINGS_TABLE, furnaceId)) ?? createBlastSettings(furnaceId);
}
