import { useMemo } from 'react';
import { useBurdenEditor } from '@/components/furnace/burden/useBurdenEditor';
import { getWeightGroup } from '@/components/furnace/charging/getWeightGroup';
import { useMatrixUpdate, type ChargingRecords } from '@/components/furnace/charging/useChargingRecords';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { RADIAL_ZONES } from '@/lib/engine/furnace/charging/calculatePermeability';
import { BULK_PROPERTIES } from '@/lib/engine/furnace/charging/chargeMixes';
import { listMatrixInputGroups, type UpdateMatrix } from '@/lib/features/furnace/charging/editMatrix';
import {
  evaluateFurnaceCharging,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { getTargetDefaults } from '@/lib/features/furnace/permeability/evaluatePermeability';
import { SIZE_INDEX_INPUT, TARGET_INPUTS } from '@/lib/features/furnace/permeability/permeabilityInputs';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import type { MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';
import {
  PERMEABILITY_TARGETS_TABLE,
  type PermeabilityTarget,
} from '@/lib/storage/tables/furnace/permeabilityTargets';

interface PermeabilityEditor {
  charging: ChargingEvaluation;
  target: PermeabilityTarget;
  settings: MatrixSettings;
  updateMatrix: UpdateMatrix;
  targetFields: InputBinding[];
  /** One per charged material, labelled with its name. */
  sizeFields: InputBinding[];
  /** Every input other than the ring angles, which a report lists in its ring table. */
  inputGroups: InputGroup[];
  ringGroup: InputGroup;
}

/** Binds the targets, the material sizes and the matrix of `records`. */
export function usePermeabilityEditor(records: ChargingRecords): PermeabilityEditor {
  const burdenEditor = useBurdenEditor(records.furnaceBurden);
  const { furnaceBurden, patchMaterial } = burdenEditor;
  const settings = records.matrix;
  const updateMatrix = useMatrixUpdate(settings.furnaceId);
  const { target } = records;
  const updateTarget = useRecordUpdate(selectFurnaceRecord(PERMEABILITY_TARGETS_TABLE, target.furnaceId));
  const charging = useMemo(() => evaluateFurnaceCharging(furnaceBurden, settings), [furnaceBurden, settings]);

  const targetDefaults = getTargetDefaults(charging);
  const targetFields = RADIAL_ZONES.flatMap((zone) =>
    Object.values(
      bindInputs(TARGET_INPUTS[zone], target[zone], targetDefaults[zone], (patch) =>
        updateTarget((current) => ({ ...current, [zone]: { ...current[zone], ...patch } })),
      ),
    ).map((binding) => ({ ...binding, inputId: `${zone}/${binding.inputId}` })),
  );
  const sizeFields = furnaceBurden.materials
    .filter((material) => material.isCharged)
    .map((material): InputBinding => ({
      inputId: material.id,
      definition: { ...SIZE_INDEX_INPUT, label: material.name },
      value: material.sizeIndex,
      defaultValue: BULK_PROPERTIES[material.type].sizeMm,
      onChange: (sizeIndex) => patchMaterial(material.id, { sizeIndex }),
    }));
  const [topGroup, ringGroup] = listMatrixInputGroups(settings.id, settings, charging.top, updateMatrix);
  const inputGroups = [
    { id: `${target.id}/permeability`, title: 'Targets', bindings: targetFields },
    { id: `${target.id}/sizes`, title: 'Size index', bindings: sizeFields },
    getWeightGroup(burdenEditor),
    topGroup,
  ];
  return { charging, target, settings, updateMatrix, targetFields, sizeFields, inputGroups, ringGroup };
}
