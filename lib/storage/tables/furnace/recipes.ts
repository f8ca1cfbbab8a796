import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { createNumbersSchema, timestampSchema } from '@/lib/storage/fieldSchemas';
import { FURNACE_FOREIGN_KEY, listReadableRecords, type RecordList, type Table } from '@/lib/storage/records';
import { burdenSchema } from './burdens';
import { materialSchema } from './materials';

// The required keys of a recipe are frozen at those of format 1. A later input is optional here.
const resolvedMaterialSchema = materialSchema
  .pick({ id: true, name: true, type: true })
  .extend(createNumbersSchema(['fe', 'sio2', 'al2o3', 'cao', 'mgo', 'c', 'moisture', 'chargeKg']).shape);

const resolvedInputsSchema = createNumbersSchema([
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
]).catchall(z.number());

const resultSchema = createNumbersSchema([
  'hmPerChargeT',
  'slagPerChargeKg',
  'slagKgPerThm',
  'oreKgPerThm',
  'fluxKgPerThm',
  'cokeKgPerThm',
  'fuelKgPerThm',
  'b2',
  'b4',
]).extend({ slagPct: createNumbersSchema(['cao', 'sio2', 'al2o3', 'mgo']) });

const recipeSchema = z.object({
  id: z.string(),
  furnaceId: z.string(),
  name: z.string(),
  createdAt: timestampSchema,
  /** The burden as it was entered, with its empty inputs. */
  entered: burdenSchema
    .pick({ inputs: true, overrides: true })
    .extend({ materials: z.array(materialSchema) }),
  /** The numbers that `result` was calculated from. */
  resolved: z.object({
    inputs: resolvedInputsSchema,
    materials: z.array(resolvedMaterialSchema),
  }),
  result: resultSchema,
});

export type Recipe = z.infer<typeof recipeSchema>;

export const RECIPES_TABLE: Table<Recipe> = {
  name: 'recipes',
  schema: recipeSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Recipes',
  isShared: true,
};

/** Returns the recipes of `furnaceId`, newest first. */
export function listRecipes(connection: SqlConnection, furnaceId: string): Promise<RecordList<Recipe>> {
  return listReadableRecords(connection, RECIPES_TABLE, 'WHERE furnace_id = ? ORDER BY created_at DESC', [
    furnaceId,
  ]);
}

export async function countRecipes(connection: SqlConnection, furnaceId: string): Promise<number> {
  const [row] = await connection.getAllAsync<{ count: number }>(
    'SELECT count(*) AS count FROM recipes WHERE furnace_id = ?',
    [furnaceId],
  );
  return row.count;
}
