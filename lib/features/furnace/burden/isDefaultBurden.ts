import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { MATERIAL_INPUT_KEYS } from '@/lib/storage/tables/furnace/materials';

/** Returns whether no weight, material analysis or slag analysis has been entered or confirmed. */
export function isDefaultBurden({ burden, materials }: FurnaceBurden): boolean {
  const materialValues = materials.flatMap((material) => MATERIAL_INPUT_KEYS.map((key) => material[key]));
  return [...materialValues, ...Object.values(burden.overrides)].every((value) => value === null);
}
