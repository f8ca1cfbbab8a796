import { z } from 'zod';
import { COAL_ANALYSIS_KEYS } from '@/lib/engine/plants/cases/calculateCokeBalance';
import { FEED_ANALYSIS_KEYS } from '@/lib/engine/plants/cases/solveFeedMix';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { listReadableRecords, saveRecord, type RecordList, type Table } from '@/lib/storage/records';

export const PLANTS = ['sinter', 'coke', 'pellet'] as const;
export type Plant = (typeof PLANTS)[number];

const PLANT_MATERIAL_TYPES = [
  'oreFines',
  'hematite',
  'magnetite',
  'sinterFines',
  'millScale',
  'flueDust',
  'steelSlag',
  'burntLime',
  'limestone',
  'dolomite',
  'breeze',
  'bentonite',
  'anthracite',
  'hardCoal',
  'semiHardCoal',
  'semiSoftCoal',
  'lowVolatileCoal',
] as const;
export type PlantMaterialType = (typeof PLANT_MATERIAL_TYPES)[number];

export const PLANT_MATERIAL_KEYS = [
  'sharePct',
  ...FEED_ANALYSIS_KEYS,
  ...COAL_ANALYSIS_KEYS,
  'moisture',
] as const;
export type PlantMaterialKey = (typeof PLANT_MATERIAL_KEYS)[number];

export const plantMaterialSchema = createInputsSchema(PLANT_MATERIAL_KEYS).extend({
  id: z.string(),
  name: z.string(),
  type: z.enum(PLANT_MATERIAL_TYPES),
});

export type PlantMaterial = z.infer<typeof plantMaterialSchema>;

/** The inputs of all three plants. A case leaves those of the other plants null. */
const plantInputsSchema = createInputsSchema([
  'targetB2',
  'targetMgoPct',
  'productFeoPct',
  'operatingDays',
  'electricityKwhPerT',
  'breezeKgPerT',
  'returnFinesPct',
  'mixMoisturePct',
  'flameFrontMmPerMin',
  'bulkDensityTPerM3',
  'bedDepthMm',
  'strandAreaM2',
  'strandWidthM',
  'ignitionGjPerT',
  'bentoniteKgPerT',
  'solidFuelKgPerT',
  'heatGjPerT',
  'ballMoisturePct',
  'grateAreaM2',
  'grateFactorTPerM2D',
  'ovenCount',
  'dryChargeT',
  'cycleH',
  'furnaceCokePct',
  'gasNm3PerT',
  'gasHeatingValueMjPerNm3',
  'tarPct',
  'benzolPct',
  'underfiringGjPerT',
  'ashSio2Pct',
  'ashAl2o3Pct',
  'ashCaoPct',
  'ashMgoPct',
  'ashFe2o3Pct',
  'maxAshPct',
  'maxSulfurPct',
  'minCsr',
  'maxCri',
]);

const bandSchema = createInputsSchema(['greenMin', 'greenMax']);

export type StoredBand = z.infer<typeof bandSchema>;

export const plantCaseSchema = z.object({
  id: z.string(),
  plant: z.enum(PLANTS),
  name: z.string(),
  updatedAt: timestampSchema,
  inputs: plantInputsSchema.prefault({}),
  /** The user's own limits, by the band id of a check. */
  bands: z.record(z.string(), bandSchema).default({}),
  blend: z.array(plantMaterialSchema),
  /** Fluxes, binder and solid fuel. Their masses are solved or set per tonne, so they have no share. */
  additives: z.array(plantMaterialSchema),
});

export type PlantCase = z.infer<typeof plantCaseSchema>;

export const PLANT_CASES_TABLE: Table<PlantCase> = {
  name: 'plant_cases',
  schema: plantCaseSchema,
  label: 'Plant and carbon cases',
};

/** Returns the cases of `plant`, last edited first. A `limit` of −1 returns all. */
export function listPlantCases(
  connection: SqlConnection,
  plant: Plant,
  limit = -1,
): Promise<RecordList<PlantCase>> {
  const clause = 'WHERE plant = ? ORDER BY updated_at DESC, id LIMIT ?';
  return listReadableRecords(connection, PLANT_CASES_TABLE, clause, [plant, limit]);
}

export function savePlantCase(connection: SqlConnection, plantCase: PlantCase): Promise<void> {
  return saveRecord(connection, PLANT_CASES_TABLE, { ...plantCase, updatedAt: new Date().toISOString() });
}
