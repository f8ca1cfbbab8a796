import { createSuccess, type Result } from '@/lib/core/result';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveBurden } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { getMaterialDefaults } from '@/lib/features/furnace/burden/resolveMaterial';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { saveRecord } from '@/lib/storage/records';
import { saveBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { RECIPES_TABLE, type Recipe } from '@/lib/storage/tables/furnace/recipes';

/** Returns an unsaved recipe of `furnaceBurden`. A failure holds the reason that the burden has no result. */
export function createRecipe(furnaceBurden: FurnaceBurden, name: string): Result<Recipe, string> {
  const evaluation = evaluateBurden(furnaceBurden);
  if (!evaluation.isOk) return evaluation;
  const { furnace, burden, materials } = furnaceBurden;
  return createSuccess({
    id: createId(),
    furnaceId: furnace.id,
    name,
    createdAt: new Date().toISOString(),
    entered: { inputs: burden.inputs, overrides: burden.overrides, materials },
    resolved: {
      inputs: resolveBurden(furnaceBurden).values,
      materials: [...evaluation.value.inputs.materials],
    },
    result: evaluation.value.result,
  });
}

/** Restores the weight and analysis of `material`, and keeps its current size, limits and stock. */
function restoreMaterial(material: Material, recipe: Recipe, current: FurnaceBurden): Material {
  const { sizeIndex, minSharePct, maxSharePct, isInStock } =
    current.materials.find(({ id }) => id === material.id) ?? material;
  const restored = { ...material, sizeIndex, minSharePct, maxSharePct, isInStock };
  if (!material.isCharged || material.chargeKg !== null) return restored;
  // A default weight follows the furnace volume, which may have changed since the recipe was saved.
  const savedKg = recipe.resolved.materials.find(({ id }) => id === material.id)?.chargeKg ?? null;
  return savedKg === getMaterialDefaults(material.type, current.furnace).chargeKg
    ? restored
    : { ...restored, chargeKg: savedKg };
}

/** Returns `current` with the charge of `recipe`. Materials added since stay listed, out of the charge. */
export function applyRecipe(current: FurnaceBurden, recipe: Recipe): FurnaceBurden {
  const { inputs, overrides, materials } = recipe.entered;
  const recipeMaterialIds = new Set(materials.map((material) => material.id));
  const laterMaterials = current.materials.filter((material) => !recipeMaterialIds.has(material.id));
  return {
    furnace: current.furnace,
    burden: { ...current.burden, inputs, overrides },
    materials: [
      ...materials.map((material) => restoreMaterial(material, recipe, current)),
      ...laterMaterials.map((material) => ({ ...material, isCharged: false })),
    ],
  };
}

/** Stores `nextBurden` as the current one, together with `previousRecipe`, the burden that it replaces. */
export async function replaceBurden(
  connection: SqlConnection,
  previousRecipe: Recipe,
  nextBurden: FurnaceBurden,
): Promise<void> {
  await saveRecord(connection, RECIPES_TABLE, previousRecipe);
  await saveBurden(connection, nextBurden);
}
