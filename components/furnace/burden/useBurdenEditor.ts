import { useCallback } from 'react';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { BURDEN_INPUTS, listUsedBurdenKeys } from '@/lib/features/furnace/burden/burdenInputs';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { resolveBurden } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { getMaterialDefaults } from '@/lib/features/furnace/burden/resolveMaterial';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
import type { UpdateValue } from '@/lib/storage/recordSource';
import {
  selectFurnaceBurden,
  type Burden,
  type BurdenInputKey,
  type FurnaceBurden,
} from '@/lib/storage/tables/furnace/burdens';
import type { Material, MaterialInputKey } from '@/lib/storage/tables/furnace/materials';

type BurdenSection = 'inputs' | 'overrides' | 'bands' | 'fluxTargets';

export interface BurdenEditor {
  furnaceBurden: FurnaceBurden;
  updateBurden: UpdateValue<FurnaceBurden>;
  patchSection: <Section extends BurdenSection>(section: Section, patch: Partial<Burden[Section]>) => void;
  patchMaterial: (materialId: string, patch: Partial<Material>) => void;
  bindMaterial: (material: Material) => Record<MaterialInputKey, InputBinding>;
  fields: Record<BurdenInputKey, InputBinding>;
  /** Every input of the mass balance, for the "Uses defaults" flag. */
  inputGroups: InputGroup[];
}

/** Binds the inputs of `furnaceBurden`, which must come from `useFurnaceBurden`. */
export function useBurdenEditor(furnaceBurden: FurnaceBurden): BurdenEditor {
  const updateBurden = useRecordUpdate(selectFurnaceBurden(furnaceBurden.furnace.id));
  const { furnace, burden, materials } = furnaceBurden;

  const patchSection: BurdenEditor['patchSection'] = (section, patch) =>
    updateBurden((current) => ({
      ...current,
      burden: { ...current.burden, [section]: { ...current.burden[section], ...patch } },
    }));

  const patchMaterial = useCallback<BurdenEditor['patchMaterial']>(
    (materialId, patch) =>
      updateBurden((current) => ({
        ...current,
        materials: current.materials.map((material) =>
          material.id === materialId ? { ...material, ...patch } : material,
        ),
      })),
    [updateBurden],
  );

  const bindMaterial: BurdenEditor['bindMaterial'] = (material) =>
    bindInputs(MATERIAL_INPUTS, material, getMaterialDefaults(material.type, furnace), (patch) =>
      patchMaterial(material.id, patch),
    );

  const { defaults, values } = resolveBurden(furnaceBurden);
  const fields = bindInputs(BURDEN_INPUTS, burden.inputs, defaults, (patch) => patchSection('inputs', patch));
  const inputGroups = [
    ...materials
      .filter((material) => material.isCharged)
      .map((material) => ({
        id: material.id,
        title: material.name,
        bindings: Object.values(bindMaterial(material)),
      })),
    {
      id: `${furnace.id}/burden`,
      title: 'Coal, dust and hot metal',
      bindings: listUsedBurdenKeys(burden.inputs, values).main.map((key) => fields[key]),
    },
  ];
  return { furnaceBurden, updateBurden, patchSection, patchMaterial, bindMaterial, fields, inputGroups };
}
