import { getKeys } from '@/lib/core/records';
import { MATERIAL_TYPES, type MaterialType } from '@/lib/engine/furnace/burden/materials';
import { createId } from '@/lib/storage/createId';
import { burdenSchema, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { materialSchema, type Material } from '@/lib/storage/tables/furnace/materials';
import { KIND_DEFAULTS } from './kindDefaults';
import { MATERIAL_TYPE_LABELS } from './materialInputs';
import { FULL_MATERIAL_INPUTS } from './minorInputs';

/** Returns an unsaved material with empty inputs, and a name that differs from those of `existingMaterials`. */
export function createMaterial(
  furnaceId: string,
  type: MaterialType,
  existingMaterials: readonly Material[] = [],
): Material {
  const existingNames = new Set(existingMaterials.map((material) => material.name));
  let name = MATERIAL_TYPE_LABELS[type];
  for (let suffix = 2; existingNames.has(name); suffix += 1) name = `${MATERIAL_TYPE_LABELS[type]} ${suffix}`;
  return materialSchema.parse({ id: createId(), furnaceId, name, type });
}

/** Returns the default burden for the kind of `furnace`. */
export function createStartingBurden(furnace: Furnace): FurnaceBurden {
  const { chargedTypes, stockedTypes } = KIND_DEFAULTS[furnace.kind];
  const materials = MATERIAL_TYPES.filter(
    (type) => chargedTypes.includes(type) || stockedTypes.includes(type),
  ).map((type) => ({
    ...createMaterial(furnace.id, type),
    isCharged: chargedTypes.includes(type),
  }));

  return { furnace, burden: burdenSchema.parse({ id: furnace.id, furnaceId: furnace.id }), materials };
}

/** Returns whether no weight, material analysis or slag analysis has been entered or confirmed. */
export function isDefaultBurden({ burden, materials }: FurnaceBurden): boolean {
  const materialValues = materials.flatMap((material) =>
    getKeys(FULL_MATERIAL_INPUTS).map((key) => material[key]),
  );
  return [...materialValues, ...Object.values(burden.overrides)].every((value) => value === null);
}
