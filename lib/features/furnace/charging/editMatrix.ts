import type { BatchMaterial } from '@/lib/engine/furnace/charging/batches';
import {
  solveChuteAngle,
  type BelllessTop,
  type ChargingRing,
  type FurnaceTop,
} from '@/lib/engine/furnace/charging/ringLandings';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
import type { MatrixSettings, StoredRing, TopInputKey } from '@/lib/storage/tables/furnace/chargingMatrices';
import { RING_INPUTS, TOP_INPUTS } from './chargingInputs';
import { getRingName } from './describeCharging';
import { getTopDefaults, listDefaultAngles, listEditableRings } from './resolveCharging';

export type UpdateMatrix = (getNextSettings: (current: MatrixSettings) => MatrixSettings) => void;

/** The inputs that apply to each type of top. */
export const TOP_INPUT_KEYS: Record<FurnaceTop['topType'], TopInputKey[]> = {
  bellless: ['stocklineDepthM', 'chuteLengthM', 'rotationRpm', 'chuteFriction', 'entrySpeedMps'],
  bell: ['stocklineDepthM', 'bellDiameterM', 'cokeArmorM', 'oreArmorM'],
};

const NEW_RING = { turns: 2, angleStepDeg: 2.5, firstRadiusFraction: 0.88 };

export interface RingBinding {
  material: BatchMaterial;
  name: string;
  angle: InputBinding;
  turns: number;
  setTurns: (turns: number) => void;
  removeRing: () => void;
}

export function bindTopInputs(
  settings: MatrixSettings,
  top: FurnaceTop,
  updateMatrix: UpdateMatrix,
): Record<TopInputKey, InputBinding> {
  return bindInputs(TOP_INPUTS, settings.inputs, getTopDefaults(top.throatDiameterM), (patch) =>
    updateMatrix((current) => ({ ...current, inputs: { ...current.inputs, ...patch } })),
  );
}

export function bindRings(
  settings: MatrixSettings,
  top: BelllessTop,
  updateMatrix: UpdateMatrix,
): RingBinding[] {
  const rings = listEditableRings(settings, top);
  const defaultAnglesDeg = listDefaultAngles(rings, top);
  return rings.map(({ material, angleDeg, turns }, ringIndex) => {
    const patchRing = (patch: Partial<StoredRing>): void =>
      updateMatrix((current) => ({
        ...current,
        rings: listEditableRings(current, top).map((ring, index) =>
          index === ringIndex ? { ...ring, ...patch } : ring,
        ),
      }));
    const name = getRingName(rings, ringIndex);
    return {
      material,
      name,
      turns,
      angle: {
        inputId: String(ringIndex),
        definition: { ...RING_INPUTS.angleDeg, label: `${name} angle` },
        value: angleDeg,
        defaultValue: defaultAnglesDeg[ringIndex],
        onChange: (value) => patchRing({ angleDeg: value }),
      },
      setTurns: (value) => patchRing({ turns: value }),
      // A default angle depends on the ring's position, so the remaining rings store their resolved angles.
      removeRing: () =>
        updateMatrix((current) => ({
          ...current,
          rings: top.rings.filter((_, index) => index !== ringIndex),
        })),
    };
  });
}

/** Returns `settings` with one more ring of `material`, inside the last ring of that batch. */
export function addRing(settings: MatrixSettings, top: BelllessTop, material: BatchMaterial): MatrixSettings {
  const lastRing = top.rings.filter((ring) => ring.material === material).at(-1);
  const angleDeg = lastRing
    ? Math.max(0, lastRing.angleDeg - NEW_RING.angleStepDeg)
    : solveChuteAngle(top, NEW_RING.firstRadiusFraction);
  const ring: ChargingRing = { material, angleDeg, turns: NEW_RING.turns };
  return { ...settings, rings: [...listEditableRings(settings, top), ring] };
}

/** Returns every input of the matrix, for the "Uses defaults" flag. */
export function listMatrixInputGroups(
  ownerId: string,
  settings: MatrixSettings,
  top: FurnaceTop,
  updateMatrix: UpdateMatrix,
): InputGroup[] {
  const fields = bindTopInputs(settings, top, updateMatrix);
  const rings = top.topType === 'bellless' ? bindRings(settings, top, updateMatrix) : [];
  return [
    {
      id: `${ownerId}/top`,
      title: 'Furnace top',
      bindings: TOP_INPUT_KEYS[top.topType].map((key) => fields[key]),
    },
    { id: `${ownerId}/rings`, title: 'Rings', bindings: rings.map((ring) => ring.angle) },
  ];
}
