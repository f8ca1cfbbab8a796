import { buildRecord, getKeys } from '@/lib/core/records';
import type { Advice } from '@/lib/display/figures';
import { applyUndoably } from '@/lib/import/applyUndoably';
import type {
  BlendMaterial,
  BlendOutcome,
  BlendTarget,
  MaterialChange,
  MaterialTypeOption,
} from '@/lib/import/importTarget';
import { listMaterialKeywords, type MaterialName } from '@/lib/import/vocabulary';
import { findImplausibleInput } from '@/lib/inputs/plausibility';
import type { UpdateValue } from '@/lib/storage/recordSource';
import {
  plantMaterialSchema,
  type Plant,
  type PlantCase,
  type PlantMaterial,
  type PlantMaterialKey,
  type PlantMaterialType,
} from '@/lib/storage/tables/plants/plantCases';
import { checkFeedAnalysis } from './checkFeedAnalysis';
import { evaluatePlantCase } from './evaluatePlantCase';
import { PLANT_CATALOG, PLANT_MATERIAL_LABELS } from './plantCatalog';
import { COAL_INPUTS, FEED_INPUTS, FEED_MINOR_INPUTS, SHARE_INPUT } from './plantMaterialInputs';
import { getPlantMaterialDefaults, MAX_BLEND_SIZE, resolvePlantMaterial } from './plantMaterials';

const MATERIAL_NAMES: Record<PlantMaterialType, MaterialName> = {
  oreFines: 'oreFines',
  hematite: 'hematite',
  magnetite: 'magnetite',
  sinterFines: 'sinterFines',
  millScale: 'millScale',
  flueDust: 'flueDust',
  steelSlag: 'steelSlag',
  burntLime: 'burntLime',
  limestone: 'limestone',
  dolomite: 'dolomite',
  breeze: 'solidFuel',
  anthracite: 'solidFuel',
  bentonite: 'bentonite',
  hardCoal: 'hardCoal',
  semiHardCoal: 'semiHardCoal',
  semiSoftCoal: 'semiSoftCoal',
  lowVolatileCoal: 'lowVolatileCoal',
};

/** Lists the types from specific to general, so that "Limestone fines" is not ore fines. */
function listTypes(plant: Plant): MaterialTypeOption[] {
  const { blendTypes, additiveTypes } = PLANT_CATALOG[plant];
  const defineType = (type: PlantMaterialType): MaterialTypeOption => ({
    value: type,
    label: PLANT_MATERIAL_LABELS[type],
    keywords: listMaterialKeywords(MATERIAL_NAMES[type]),
  });
  const additives = additiveTypes.map((type) => ({
    ...defineType(type),
    isSingle: true,
    isFuel: MATERIAL_NAMES[type] === 'solidFuel',
    ignoredKeys: ['sharePct'],
  }));
  return [...additives, ...blendTypes.map(defineType).reverse()];
}

function createChangedMaterial(
  { blend, additives }: PlantCase,
  { id, name, type, values }: BlendMaterial,
): PlantMaterial {
  // A new material has a share of 0, so a file without shares leaves the total as it is.
  const material = [...blend, ...additives].find((stored) => stored.id === id) ?? {
    id: id ?? '',
    sharePct: 0,
  };
  return plantMaterialSchema.parse({ ...material, ...values, name, type });
}

/** A material that has been deleted since the file was read stays deleted. */
function applyChange(plantCase: PlantCase, change: MaterialChange): PlantCase {
  const changed = createChangedMaterial(plantCase, change);
  const [blend, additives] = [plantCase.blend, plantCase.additives].map((materials) =>
    materials.map((material) => (material.id === change.id ? changed : material)),
  );
  return {
    ...plantCase,
    blend: change.isNew && !blend.includes(changed) ? [...blend, changed] : blend,
    additives,
  };
}

function checkChange(plantCase: PlantCase, change: BlendMaterial): Advice[] {
  const { plant } = plantCase;
  if (plant === 'coke') return [];
  const material = createChangedMaterial(plantCase, change);
  const advice =
    checkFeedAnalysis(resolvePlantMaterial(plant, material)) ??
    findImplausibleInput(FEED_INPUTS, material, getPlantMaterialDefaults(plant, material.type));
  return advice ? [advice] : [];
}

function evaluateOutcome(plantCase: PlantCase): BlendOutcome {
  const outcome = evaluatePlantCase(plantCase);
  return outcome.isOk
    ? { figures: outcome.value.headlineFigures, advice: [] }
    : { figures: [], advice: [{ tone: 'amber', text: outcome.error }] };
}

/** Returns the import target for the blend and the additives of `plantCase`. */
export function createPlantTarget(plantCase: PlantCase, updateCase: UpdateValue<PlantCase>): BlendTarget {
  const { id, plant, blend, additives } = plantCase;
  const analysisInputs = plant === 'coke' ? COAL_INPUTS : { ...FEED_INPUTS, ...FEED_MINOR_INPUTS };
  const describeMaterial = (material: PlantMaterial, keys: readonly PlantMaterialKey[]): BlendMaterial => ({
    id: material.id,
    name: material.name,
    type: material.type,
    values: buildRecord(keys, (key) => material[key]),
  });
  const analysisKeys = getKeys<PlantMaterialKey>(analysisInputs);
  return {
    kind: 'blend',
    id,
    title: PLANT_CATALOG[plant].blendTitle,
    definitions: { ...analysisInputs, sharePct: SHARE_INPUT },
    weightKey: 'sharePct',
    types: listTypes(plant),
    defaultType: PLANT_CATALOG[plant].blendTypes[0],
    materials: [
      ...blend.map((material) => describeMaterial(material, [...analysisKeys, 'sharePct'])),
      ...additives.map((material) => describeMaterial(material, analysisKeys)),
    ],
    freeMaterialCount: Math.max(0, MAX_BLEND_SIZE - blend.length),
    applyChanges: (changes) =>
      applyUndoably(plantCase, updateCase, (current) => changes.reduce(applyChange, current)),
    checkChange: (change) => checkChange(plantCase, change),
    evaluateChanges: (changes) => evaluateOutcome(changes.reduce(applyChange, plantCase)),
  };
}
