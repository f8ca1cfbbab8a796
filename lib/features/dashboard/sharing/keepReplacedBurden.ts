import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createRecipe } from '@/lib/features/furnace/recipes/recipes';
import type { SqlConnection } from '@/lib/storage/database';
import { ignoreUnreadableRecord, saveRecord } from '@/lib/storage/records';
import { readSyncedRecords } from '@/lib/storage/syncedRecords';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { RECIPES_TABLE, type Recipe } from '@/lib/storage/tables/furnace/recipes';

export const REPLACED_BURDEN_NAME = 'Before handover';
const HASH_LENGTH = 32;

/** Equal charges of one furnace get one id, so that the phones that each replaced it hold one recipe. */
function deriveRecipeId({ furnaceId, resolved, entered }: Recipe): string {
  const materials = resolved.materials
    .map((material) => JSON.stringify({ ...material, name: undefined }))
    .sort();
  const content = JSON.stringify([{ ...resolved, materials }, entered.overrides]);
  return `${furnaceId}/${bytesToHex(sha256(utf8ToBytes(content))).slice(0, HASH_LENGTH)}`;
}

/** Returns the current burden as an unsaved recipe, or null when it is missing, unreadable or gives no result. */
export async function findBurdenRecipe(connection: SqlConnection, furnaceId: string): Promise<Recipe | null> {
  const furnaceBurden = await findFurnaceBurden(connection, furnaceId).catch(ignoreUnreadableRecord);
  const outcome = furnaceBurden && createRecipe(furnaceBurden, REPLACED_BURDEN_NAME);
  if (!outcome?.isOk) return null;
  const recipe = RECIPES_TABLE.schema.parse(outcome.value);
  return { ...recipe, id: deriveRecipeId(recipe) };
}

/** Stores `previous` if the merge replaced that burden, and returns whether it did. */
export async function keepReplacedBurden(connection: SqlConnection, previous: Recipe): Promise<boolean> {
  const { id, furnaceId } = previous;
  if ((await findBurdenRecipe(connection, furnaceId))?.id === id) return false;
  const stored = (await readSyncedRecords(connection, { table: RECIPES_TABLE, furnaceId }, [id])).get(id);
  if (!stored || stored.deletion) await saveRecord(connection, RECIPES_TABLE, previous);
  return true;
}
