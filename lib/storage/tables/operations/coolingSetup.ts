import { z } from 'zod';
import { COOLER_TYPES } from '@/lib/engine/operations/cooling/coolingLimits';
import { COOLING_ZONES, QUADRANTS } from '@/lib/engine/operations/cooling/coolingZones';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, inputValueSchema } from '@/lib/storage/fieldSchemas';
import {
  FURNACE_FOREIGN_KEY,
  listRecords,
  readFurnaceRecord,
  saveRecord,
  type Table,
} from '@/lib/storage/records';
import type { Update } from '@/lib/storage/recordSource';
import { roundItemSchema } from './roundRecords';

const waterLoopSchema = z.object({
  id: z.string(),
  name: z.string(),
  volumeM3: z.number(),
  tankAreaM2: z.number(),
  normalLossKgPerH: inputValueSchema,
});

export type StoredWaterLoop = z.infer<typeof waterLoopSchema>;

const coolingSettingsSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  inputs: createInputsSchema(['hearthWallM', 'tankVolumeM3', 'emergencyFlowM3h', 'tankHeightM']).prefault({}),
  /** A round asks for one inlet temperature instead of one per circuit. */
  hasCommonInlet: z.boolean().default(true),
  /** The user has checked the areas and limits against the plant's. Nothing is green before. */
  isConfirmed: z.boolean().default(false),
  loops: z.array(waterLoopSchema).default([]),
});

export type CoolingSettings = z.infer<typeof coolingSettingsSchema>;

export const COOLING_SETTINGS_TABLE: Table<CoolingSettings> = {
  name: 'cooling_settings',
  schema: coolingSettingsSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};

export const circuitInputsSchema = createInputsSchema([
  'areaM2',
  'tuyereCount',
  'pipeCount',
  'boreMm',
  'thermometerErrorC',
  'fluxAmberKwPerM2',
  'fluxRedKwPerM2',
  'bodyAmberC',
  'bodyRedC',
  'riseAmberC',
  'riseRedC',
  'outletAmberC',
  'minVelocityMPerS',
  'designFluxKwPerM2',
  'designTuyereKw',
  'allowedRiseC',
]);

const coolingCircuitSchema = roundItemSchema.extend({
  zone: z.enum(COOLING_ZONES),
  /** The circuit's quadrant, or null for the whole ring. */
  quadrant: z.enum(QUADRANTS).nullable(),
  cooler: z.enum(COOLER_TYPES),
  isOpenCircuit: z.boolean(),
  hasBodySensor: z.boolean().default(false),
  /** The circuit is shut off on purpose, and rounds leave it out. */
  isIsolated: z.boolean().default(false),
  inputs: circuitInputsSchema.prefault({}),
});

export type CoolingCircuit = z.infer<typeof coolingCircuitSchema>;

export const COOLING_CIRCUITS_TABLE: Table<CoolingCircuit> = {
  name: 'cooling_circuits',
  schema: coolingCircuitSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Cooling circuits',
  isDuplicated: true,
  isShared: true,
};

export function listCoolingCircuits(connection: SqlConnection, furnaceId: string): Promise<CoolingCircuit[]> {
  return listRecords(connection, COOLING_CIRCUITS_TABLE, 'WHERE furnace_id = ?', [furnaceId]);
}

export async function updateCoolingSettings(
  connection: SqlConnection,
  furnaceId: string,
  update: Update<CoolingSettings>,
): Promise<void> {
  await saveRecord(
    connection,
    COOLING_SETTINGS_TABLE,
    update(await readFurnaceRecord(connection, COOLING_SETTINGS_TABLE, furnaceId)),
  );
}
