import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import { formatNumber } from '@/lib/display/formatNumber';
import { averageBlend } from '@/lib/engine/plants/cases/blend';
import { bindInputs, resolveInputs, type InputBinding } from '@/lib/inputs/inputEntries';
import {
  PLANT_MATERIAL_KEYS,
  type Plant,
  type PlantCase,
  type PlantMaterial,
  type PlantMaterialKey,
  type PlantMaterialType,
} from '@/lib/storage/tables/plants/plantCases';
import plantDefaults from './plantDefaults.json';
import { COAL_INPUTS, FEED_INPUTS, FEED_MINOR_INPUTS, SHARE_INPUT } from './plantMaterialInputs';

type MaterialValues = Record<PlantMaterialKey, number>;
export type ResolvedMaterial = MaterialValues & Pick<PlantMaterial, 'id' | 'name'>;

export const MAX_BLEND_SIZE = 30;

function getDefaultShares(plant: Plant): Partial<Record<PlantMaterialType, number>> {
  return plantDefaults.blendSharePct[plant];
}

export function listStartingBlendTypes(plant: Plant): PlantMaterialType[] {
  return getKeys(getDefaultShares(plant));
}

export function getPlantMaterialDefaults(plant: Plant, type: PlantMaterialType): MaterialValues {
  const values: Partial<MaterialValues> = {
    ...plantDefaults.materials[type],
    sharePct: getDefaultShares(plant)[type],
  };
  return buildRecord(PLANT_MATERIAL_KEYS, (key) => values[key] ?? 0);
}

export function resolvePlantMaterial(plant: Plant, material: PlantMaterial): ResolvedMaterial {
  const { id, name, type } = material;
  return { id, name, ...resolveInputs(material, getPlantMaterialDefaults(plant, type)) };
}

export function resolveBlend({ plant, blend }: Pick<PlantCase, 'plant' | 'blend'>): ResolvedMaterial[] {
  return blend.map((material) => resolvePlantMaterial(plant, material));
}

/** Returns the share-weighted mean of `key`, whatever the shares total. It is 0 for an empty blend. */
export function getBlendMean(plantCase: PlantCase, key: PlantMaterialKey): number {
  const blend = resolveBlend(plantCase).filter((material) => material.sharePct > 0);
  return blend.length === 0 ? 0 : averageBlend(blend, [key])[key];
}

export function resolveAdditive(plantCase: PlantCase, type: PlantMaterialType): ResolvedMaterial {
  const additive = plantCase.additives.find((material) => material.type === type);
  if (!additive) throw new Error(`Plant case ${plantCase.id} has no additive of type "${type}".`);
  return resolvePlantMaterial(plantCase.plant, additive);
}

/** Returns the bindings of the inputs that `material` has in `plantCase`. An additive has no share. */
export function bindPlantMaterial(
  plantCase: PlantCase,
  material: PlantMaterial,
  onPatch: (patch: Partial<PlantMaterial>) => void,
): InputBinding[] {
  const defaults = getPlantMaterialDefaults(plantCase.plant, material.type);
  const analysisBindings = Object.values<InputBinding>(
    plantCase.plant === 'coke'
      ? bindInputs(COAL_INPUTS, material, defaults, onPatch)
      : bindInputs(FEED_INPUTS, material, defaults, onPatch),
  );
  if (plantCase.additives.includes(material)) return analysisBindings;
  return [...analysisBindings, bindInputs({ sharePct: SHARE_INPUT }, material, defaults, onPatch).sharePct];
}

/** Returns the blend with its shares in the same proportions and totalling 100 %. The total must be positive. */
export function normalizeBlend(plantCase: PlantCase): PlantMaterial[] {
  const blend = resolveBlend(plantCase);
  const totalPct = sumBy(blend, (material) => material.sharePct);
  const shares = blend.map((material) => roundToDecimals((100 * material.sharePct) / totalPct, 2));
  const largestIndex = shares.indexOf(Math.max(...shares));
  shares[largestIndex] = roundToDecimals(shares[largestIndex] + 100 - sumBy(shares, (share) => share), 2);
  return plantCase.blend.map((material, index) => ({ ...material, sharePct: shares[index] }));
}

/** Returns the main constituents of `material`, such as "Fe 61.5 · SiO₂ 4.4 · Al₂O₃ 2.7". */
export function describePlantMaterial(plant: Plant, material: MaterialValues): string {
  if (plant === 'coke') {
    const { ash, volatileMatter, csr } = material;
    return `Ash\u00A0${formatNumber(ash, 1)} · VM\u00A0${formatNumber(volatileMatter, 1)} · CSR\u00A0${formatNumber(csr, 0)}`;
  }
  const keys: (keyof typeof FEED_INPUTS)[] = ['fe', 'sio2', 'al2o3', 'cao', 'mgo', 'c'];
  return keys
    .sort((first, second) => material[second] - material[first])
    .slice(0, 3)
    .map((key) => `${FEED_INPUTS[key].label}\u00A0${formatNumber(material[key], 1)}`)
    .join(' · ');
}

/** Returns the bindings of the minor elements of `material`. A coking coal has none. */
export function bindFeedMinors(
  { plant }: PlantCase,
  material: PlantMaterial,
  onPatch: (patch: Partial<PlantMaterial>) => void,
): InputBinding[] {
  if (plant === 'coke') return [];
  return Object.values(
    bindInputs(FEED_MINOR_INPUTS, material, getPlantMaterialDefaults(plant, material.type), onPatch),
  );
}
