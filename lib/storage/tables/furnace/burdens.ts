import { z } from 'zod';
import { SLAG_OXIDES } from '@/lib/engine/furnace/burden/slagOxides';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, inputValueSchema } from '@/lib/storage/fieldSchemas';
import {
  findRecord,
  FURNACE_FOREIGN_KEY,
  listRecords,
  saveRecord,
  saveRecords,
  type Table,
} from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';
import { FURNACES_TABLE, type Furnace } from './furnaces';
import { MATERIALS_TABLE, type Material } from './materials';

export const BURDEN_INPUT_KEYS = [
  'coalKgPerThm',
  'hotMetalSiPct',
  'hotMetalCPct',
  'hotMetalFePct',
  'feRecoveryPct',
  'otherSlagPct',
  'coalFe',
  'coalSio2',
  'coalAl2o3',
  'coalCao',
  'coalMgo',
  'coalC',
  'dustKgPerThm',
  'dustFe',
  'dustSio2',
  'dustAl2o3',
  'dustCao',
  'dustMgo',
  'dustC',
] as const;
export type BurdenInputKey = (typeof BURDEN_INPUT_KEYS)[number];

export const burdenSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  /** The display order of the materials. */
  materialIds: z.array(z.string()).default([]),
  inputs: createInputsSchema(BURDEN_INPUT_KEYS).prefault({}),
  /** Entered slag analysis in per cent, which replaces the calculated one. */
  overrides: createInputsSchema(SLAG_OXIDES).prefault({}),
  bands: createInputsSchema([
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
  ]).prefault({}),
  fluxTargets: createInputsSchema(['b2', 'mgoPct', 'al2o3CeilingPct']).prefault({}),
  scaleStepKg: inputValueSchema,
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
