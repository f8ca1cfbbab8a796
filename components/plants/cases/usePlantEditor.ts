import { useCallback } from 'react';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { bindPlantInputs } from '@/lib/features/plants/cases/bindPlantInputs';
import { getStoredBand } from '@/lib/features/plants/cases/plantBands';
import { PLANT_CATALOG } from '@/lib/features/plants/cases/plantCatalog';
import { bindFeedMinors, bindPlantMaterial } from '@/lib/features/plants/cases/plantMaterials';
import type { InputGroup } from '@/lib/inputs/inputEntries';
import { selectDatedRecord } from '@/lib/storage/recordSource';
import {
  PLANT_CASES_TABLE,
  type PlantCase,
  type PlantMaterial,
  type StoredBand,
} from '@/lib/storage/tables/plants/plantCases';

export interface PlantEditor {
  plantCase: PlantCase;
  patchInputs: (patch: Partial<PlantCase['inputs']>) => void;
  patchMaterial: (materialId: string, patch: Partial<PlantMaterial>) => void;
  patchBand: (checkId: string, patch: Partial<StoredBand>) => void;
  replaceBlend: (blend: readonly PlantMaterial[]) => void;
  /** Every input of the balance, for the "Uses defaults" flag. */
  inputGroups: InputGroup[];
}

/** Binds the inputs of `plantCase`. */
export function usePlantEditor(plantCase: PlantCase): PlantEditor {
  const updateCase = useRecordUpdate(selectDatedRecord(PLANT_CASES_TABLE, plantCase.id));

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

  const patchBand: PlantEditor['patchBand'] = (checkId, patch) =>
    updateCase((current) => ({
      ...current,
      bands: { ...current.bands, [checkId]: { ...getStoredBand(current, checkId), ...patch } },
    }));

  const replaceBlend: PlantEditor['replaceBlend'] = (blend) =>
    updateCase((current) => ({ ...current, blend: [...blend] }));

  const inputGroups = [
    {
      id: plantCase.id,
      title: PLANT_CATALOG[plantCase.plant].title,
      bindings: bindPlantInputs(plantCase, patchInputs),
    },
    ...[...plantCase.blend, ...plantCase.additives]
      .filter((material) => material.sharePct !== 0)
      .map((material) => ({
        id: `${plantCase.id}/${material.id}`,
        title: material.name,
        bindings: [bindPlantMaterial, bindFeedMinors].flatMap((bindPart) =>
          bindPart(plantCase, material, (patch) => patchMaterial(material.id, patch)),
        ),
      })),
  ];
  return { plantCase, patchInputs, patchMaterial, patchBand, replaceBlend, inputGroups };
}
