import { z } from 'zod';
import { PARTITION_KEYS } from '@/lib/engine/furnace/burden/calculateMinorElements';
import { SLAG_OXIDES } from '@/lib/engine/furnace/burden/slagOxides';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, inputValueSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import {
  findRecord,
  FURNACE_FOREIGN_KEY,
  listRecords,
  saveRecord,
  saveRecords,
  type Table,
} from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';
import { BURDEN_INPUT_KEYS } from './burdenKeys';
import { FURNACES_TABLE, type Furnace } from './furnaces';
import { MATERIALS_TABLE, type Material } from './materials';

export type BurdenInputKey = (typeof BURDEN_INPUT_KEYS)[number];

export const SLAG_BAND_KEYS = [
  'b2Min',
  'b2Max',
  'b2Margin',
  'al2o3GreenMax',
  'al2o3AmberMax',
  'mgoMin',
  'mgoMax',
  'liquidusMaxC',
  'viscosityMinPaS',
  'viscosityMaxPaS',
  'fuelMinKgPerThm',
  'fuelMaxKgPerThm',
] as const;

/** The defaults of the ratio follow the slag's Al2O3, and those of the red B2 limits follow the green band. */
export const DEPENDENT_BAND_KEYS = ['mgoToAl2o3Min', 'mgoToAl2o3Max', 'b2AmberMin', 'b2AmberMax'] as const;

/** Hot metal in per cent, and loads in kg per tonne. */
export const MINOR_BAND_KEYS = [
  'pGreenMax',
  'pAmberMax',
  'sGreenMax',
  'sAmberMax',
  'mnGreenMin',
  'mnGreenMax',
  'mnAmberMax',
  'tiGreenMax',
  'tiAmberMax',
  'sLoadGreenMax',
  'sLoadAmberMax',
  'alkaliLoadGreenMax',
  'alkaliLoadAmberMax',
  'znLoadGreenMax',
  'znLoadAmberMax',
  'tio2LoadGreenMin',
  'tio2LoadGreenMax',
  'tio2LoadAmberMax',
] as const;

export const burdenSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /** The display order of the materials. */
  materialIds: z.array(z.string()).default([]),
  inputs: createInputsSchema(BURDEN_INPUT_KEYS).prefault({}),
  /** Entered slag analysis in per cent, which replaces the calculated one. */
  overrides: createInputsSchema(SLAG_OXIDES).prefault({}),
  bands: createInputsSchema([...SLAG_BAND_KEYS, ...DEPENDENT_BAND_KEYS, ...MINOR_BAND_KEYS]).prefault({}),
  fluxTargets: createInputsSchema(['b2', 'mgoPct', 'al2o3CeilingPct']).prefault({}),
  /** Whether the flux balance applies the log's difference between measured and calculated B2. */
  isFluxCorrected: z.boolean().default(false),
  scaleStepKg: inputValueSchema,
  /** The calibration form: a week's mean analyses in per cent. It affects results only through `calibration`. */
  weekAnalysis: createInputsSchema([...PARTITION_KEYS, 'slagAlkali'])
    .nullable()
    .default(null),
  /** A null factor is not calibrated. */
  calibration: z
    .object({ createdAt: timestampSchema, factors: createInputsSchema(PARTITION_KEYS) })
    .nullable()
    .default(null),
});

export type Burden = z.infer<typeof burdenSchema>;

export const BURDENS_TABLE: Table<Burden> = {
  name: 'burdens',
  schema: burdenSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  isDuplicated: true,
  isShared: true,
};

/** A furnace with its current burden: the starting point of every furnace calculation. */
export interface FurnaceBurden {
  furnace: Furnace;
  burden: Burden;
  materials: Material[];
}

export async function findFurnaceBurden(
  connection: SqlConnection,
  furnaceId: string,
): Promise<FurnaceBurden | null> {
  const furnace = await findRecord(connection, FURNACES_TABLE, furnaceId);
  const burden = await findRecord(connection, BURDENS_TABLE, furnaceId);
  if (!furnace || !burden) return null;
  const materials = await listRecords(connection, MATERIALS_TABLE, 'WHERE furnace_id = ?', [furnaceId]);
  materials.sort(
    (first, second) => burden.materialIds.indexOf(first.id) - burden.materialIds.indexOf(second.id),
  );
  return { furnace, burden, materials };
}

/** Stores `burden`, and makes `materials` the complete, ordered material list of its furnace. */
export async function saveBurden(
  connection: SqlConnection,
  { burden, materials }: Pick<FurnaceBurden, 'burden' | 'materials'>,
): Promise<void> {
  const materialIds = materials.map((material) => material.id);
  await saveRecord(connection, BURDENS_TABLE, { ...burden, materialIds });
  await connection.runAsync(
    'DELETE FROM materials WHERE furnace_id = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [burden.furnaceId, JSON.stringify(materialIds)],
  );
  await saveRecords(connection, MATERIALS_TABLE, materials);
}

export async function saveFurnaceBurden(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
): Promise<void> {
  await saveRecord(connection, FURNACES_TABLE, furnaceBurden.furnace);
  await saveBurden(connection, furnaceBurden);
}

export function selectFurnaceBurden(furnaceId: string): RecordSource<FurnaceBurden> {
  return {
    key: ['furnaceBurden', furnaceId],
    findValue: (connection) => findFurnaceBurden(connection, furnaceId),
    saveValue: saveFurnaceBurden,
  };
}
