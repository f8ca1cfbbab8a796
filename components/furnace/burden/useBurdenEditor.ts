import { useCallback } from 'react';
import { useFurnaceSources } from '@/components/furnace/setup/TrialContext';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { isCokeType, type MinorKey } from '@/lib/engine/furnace/burden/materials';
import { BURDEN_INPUTS, listUsedBurdenKeys } from '@/lib/features/furnace/burden/burdenInputs';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { FULL_MATERIAL_INPUTS, MINOR_INPUTS } from '@/lib/features/furnace/burden/minorInputs';
import { resolveBurden, type BurdenValues } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import {
  getProximateDefaults,
  listReportedKeys,
  resolveMaterialDefaults,
} from '@/lib/features/furnace/burden/resolveMaterial';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
import type { UpdateValue } from '@/lib/storage/recordSource';
import type { Burden, BurdenInputKey, FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Material, MaterialInputKey } from '@/lib/storage/tables/furnace/materials';

type BurdenSection = 'inputs' | 'overrides' | 'bands' | 'fluxTargets';

export type MaterialFields = Record<keyof typeof FULL_MATERIAL_INPUTS, InputBinding>;

export interface BurdenEditor {
  furnaceBurden: FurnaceBurden;
  updateBurden: UpdateValue<FurnaceBurden>;
  patchSection: <Section extends BurdenSection>(section: Section, patch: Partial<Burden[Section]>) => void;
  patchMaterial: (materialId: string, patch: Partial<Material>) => void;
  /** `onPatch` replaces the plain update of the material. */
  bindMaterial: (material: Material, onPatch?: (patch: Partial<Material>) => void) => MaterialFields;
  fields: Record<BurdenInputKey, InputBinding>;
  /** Every input of the mass balance, for the "Uses defaults" flag. */
  inputGroups: InputGroup[];
  /** The same for the minor elements. */
  listMinorGroups: () => InputGroup[];
  values: BurdenValues;
}

/** Binds the inputs of `furnaceBurden`, which must come from `useFurnaceBurden`. */
export function useBurdenEditor(furnaceBurden: FurnaceBurden): BurdenEditor {
  const updateBurden = useRecordUpdate(useFurnaceSources(furnaceBurden.furnace.id).furnaceBurden);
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

  const getFieldDefaults = (material: Material): Record<keyof MaterialFields, number> => ({
    ...resolveMaterialDefaults(material, furnace),
    ...getProximateDefaults(material.type),
  });

  const bindMaterial: BurdenEditor['bindMaterial'] = (material, onPatch) =>
    bindInputs(
      FULL_MATERIAL_INPUTS,
      material,
      getFieldDefaults(material),
      onPatch ?? ((patch) => patchMaterial(material.id, patch)),
    );

  const { defaults, values } = resolveBurden(furnaceBurden);
  const fields = bindInputs(BURDEN_INPUTS, burden.inputs, defaults, (patch) => patchSection('inputs', patch));
  const usedKeys = listUsedBurdenKeys(burden.inputs, values);

  function listGroups<Key extends MaterialInputKey | MinorKey>(
    definitions: InputDefinitions<Key>,
    titleSuffix: string,
  ): InputGroup[] {
    return materials
      .filter((material) => material.isCharged)
      .map((material) => {
        const reportedKeys: string[] = isCokeType(material.type) ? listReportedKeys(material) : [];
        const bindings = bindInputs(definitions, material, getFieldDefaults(material), (patch) =>
          patchMaterial(material.id, patch),
        );
        return {
          id: material.id,
          title: material.name + titleSuffix,
          bindings: Object.values<InputBinding>(bindings).filter(
            ({ inputId }) => !reportedKeys.includes(inputId),
          ),
        };
      });
  }

  const groupId = `${furnace.id}/burden`;
  return {
    furnaceBurden,
    updateBurden,
    patchSection,
    patchMaterial,
    bindMaterial,
    fields,
    values,
    inputGroups: [
      ...listGroups(MATERIAL_INPUTS, ''),
      {
        id: groupId,
        title: 'Injection, dust and hot metal',
        bindings: usedKeys.main.map((key) => fields[key]),
      },
    ],
    listMinorGroups: () => [
      ...listGroups(MINOR_INPUTS, ', minor elements'),
      {
        id: groupId,
        title: 'Coal and dust, minor elements',
        bindings: usedKeys.minor.map((key) => fields[key]),
      },
    ],
  };
}
