import { useCallback } from 'react';
import { useAutosave } from '@/components/forms/useAutosave';
import { bindPlantInputs } from '@/lib/features/plants/cases/bindPlantInputs';
import { PLANT_CATALOG } from '@/lib/features/plants/cases/plantCatalog';
import { bindPlantMaterial } from '@/lib/features/plants/cases/plantMaterials';
import type { InputGroup } from '@/lib/inputs/inputEntries';
import { savePlantCase, type PlantCase, type PlantMaterial } from '@/lib/storage/tables/plants/plantCases';

export interface PlantEditor {
  plantCase: PlantCase;
  patchInputs: (patch: Partial<PlantCase['inputs']>) => void;
  patchMaterial: (materialId: string, patch: Partial<PlantMaterial>) => void;
  replaceBlend: (blend: readonly PlantMaterial[]) => void;
  /** Every input of the balance, for the "Uses defaults" flag. */
  inputGroups: InputGroup[];
}

/** Autosaves edits to `storedCase`. */
export function usePlantEditor(storedCase: PlantCase): PlantEditor {
  const [plantCase, updateCase] = useAutosave(storedCase, savePlantCase);

  const patchInputs: PlantEditor['patchInputs'] = (patch) =>
    updateCase((current) => ({ ...current, inputs: { ...current.inputs, ...patch } }));

  const patchMaterial = useCallback<PlantEditor['patchMaterial']>(
    (materialId, patch) => {
      const applyPatch = (material: PlantMaterial): PlantMaterial =>
        material.id === materialId ? { ...material, ...patch } : material;
      updateCase((current) => ({
        ...current,
        blend: current.blend.map(applyPatch),
        additives: current.additives.map(applyPatch),
      }));
    },
    [updateCase],
  );

  const replaceBlend: PlantEditor['replaceBlend'] = (blend) =>
    updateCase((current) => ({ ...current, blend: [...blend] }));

  const inputGroups = [
    { title: PLANT_CATALOG[plantCase.plant].title, bindings: bindPlantInputs(plantCase, patchInputs) },
    ...[...plantCase.blend, ...plantCase.additives]
      .filter((material) => material.sharePct !== 0)
      .map((material) => ({
        title: material.name,
        bindings: bindPlantMaterial(plantCase, material, (patch) => patchMaterial(material.id, patch)),
      })),
  ];
  return { plantCase, patchInputs, patchMaterial, replaceBlend, inputGroups };
}
