import { createRecipe } from '@/lib/features/furnace/recipes/recipes';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, saveRecord } from '@/lib/storage/records';
import { BLAST_SETTINGS_TABLE } from '@/lib/storage/tables/furnace/blastSettings';
import { saveBurden } from '@/lib/storage/tables/furnace/burdens';
import { CHARGING_MATRICES_TABLE } from '@/lib/storage/tables/furnace/chargingMatrices';
import { RECIPES_TABLE } from '@/lib/storage/tables/furnace/recipes';
import { TRIALS_TABLE } from '@/lib/storage/tables/furnace/trials';
import { findTrialReview } from './reviewTrial';

const PREVIOUS_RECIPE_NAME = 'Before the trial';

/**
 * Applies the trial of `furnaceId` to the furnace, and deletes it. A changed burden is first saved as the recipe
 * `recipeId`, if it has a result, and loses its entered slag analysis.
 */
export async function keepTrial(
  connection: SqlConnection,
  furnaceId: string,
  recipeId: string,
): Promise<void> {
  const review = await findTrialReview(connection, furnaceId);
  if (!review) return;
  const { current, proposed, isBurdenChanged } = review;
  const { burden, materials } = proposed.furnaceBurden;
  const recipe = createRecipe(current.furnaceBurden, PREVIOUS_RECIPE_NAME);
  if (isBurdenChanged && recipe.isOk)
    await saveRecord(connection, RECIPES_TABLE, { ...recipe.value, id: recipeId });
  const { overrides } = isBurdenChanged ? burden : current.furnaceBurden.burden;
  await saveBurden(connection, { burden: { ...burden, overrides }, materials });
  // An unchanged record is not written, because its first save would count as an edit when the furnace is shared.
  const isChanged = (key: 'blastSettings' | 'matrix'): boolean =>
    JSON.stringify(current[key]) !== JSON.stringify(proposed[key]);
  if (isChanged('blastSettings')) await saveRecord(connection, BLAST_SETTINGS_TABLE, proposed.blastSettings);
  if (isChanged('matrix')) await saveRecord(connection, CHARGING_MATRICES_TABLE, proposed.matrix);
  await deleteRecord(connection, TRIALS_TABLE, furnaceId);
}
