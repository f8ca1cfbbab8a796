import { createId } from '@/lib/storage/createId';
import {
  plantCaseSchema,
  plantMaterialSchema,
  type Plant,
  type PlantCase,
  type PlantMaterial,
  type PlantMaterialType,
} from '@/lib/storage/tables/plants/plantCases';
import { PLANT_CATALOG, PLANT_MATERIAL_LABELS } from './plantCatalog';
import { listStartingBlendTypes } from './plantMaterials';

function createMaterial(type: PlantMaterialType): PlantMaterial {
  return plantMaterialSchema.parse({ id: createId(), name: PLANT_MATERIAL_LABELS[type], type });
}

/** Returns `baseName` followed by the first number from `firstNumber` that no name in `existingItems` has. */
export function createNumberedName(
  baseName: string,
  existingItems: readonly { name: string }[],
  firstNumber = 1,
): string {
  const existingNames = new Set(existingItems.map((item) => item.name));
  let number = firstNumber;
  while (existingNames.has(`${baseName} ${number}`)) number += 1;
  return `${baseName} ${number}`;
}

/** Returns a material for `blend` with a share of 0, so that adding it leaves the total unchanged. */
export function createBlendMaterial(type: PlantMaterialType, blend: readonly PlantMaterial[]): PlantMaterial {
  const material = { ...createMaterial(type), sharePct: 0 };
  const isNameTaken = blend.some(({ name }) => name === material.name);
  return isNameTaken ? { ...material, name: createNumberedName(material.name, blend, 2) } : material;
}

/** Returns an unsaved case with the default blend and empty inputs. */
export function createPlantCase(plant: Plant, name: string): PlantCase {
  return plantCaseSchema.parse({
    id: createId(),
    plant,
    name,
    updatedAt: new Date().toISOString(),
    blend: listStartingBlendTypes(plant).map(createMaterial),
    additives: PLANT_CATALOG[plant].additiveTypes.map(createMaterial),
  });
}
