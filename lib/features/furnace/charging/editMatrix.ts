import { clampValue } from '@/lib/core/arithmetic';
import { MAX_TURNS, type BelllessTop, type FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
import type { MatrixSettings, StoredRing, TopInputKey } from '@/lib/storage/tables/furnace/chargingMatrices';
import { BATCH_INPUTS, RING_INPUTS, TOP_INPUTS } from './chargingInputs';
import { getBatchName } from './describeCharging';
import { updateBatch } from './editSequence';
import { getDefaultSharePct, getTopDefaults, listEditableRings, type EditableRing } from './resolveCharging';

/** Consecutive updates with the same `editId`, such as the keys typed into one field, are one edit. */
export type UpdateMatrix = (
  getNextSettings: (current: MatrixSettings) => MatrixSettings,
  editId?: string,
) => void;

/** The inputs that apply to each type of top. */
export const TOP_INPUT_KEYS: Record<FurnaceTop['topType'], TopInputKey[]> = {
  bellless: ['stocklineDepthM', 'chuteLengthM', 'rotationRpm', 'chuteFriction', 'entrySpeedMps'],
  bell: ['stocklineDepthM', 'bellDiameterM'],
};

export interface RingBinding {
  name: string;
  angle: InputBinding;
  turns: number;
  changeTurns: (turnChange: number) => void;
  removeRing: () => void;
}

export function bindTopInputs(
  settings: MatrixSettings,
  top: FurnaceTop,
  updateMatrix: UpdateMatrix,
): Record<TopInputKey, InputBinding> {
  return bindInputs(TOP_INPUTS, settings.inputs, getTopDefaults(top.throatDiameterM), (patch) =>
    updateMatrix(
      (current) => ({ ...current, inputs: { ...current.inputs, ...patch } }),
      Object.keys(patch).join(),
    ),
  );
}

export function bindBatchInputs(
  { batches }: MatrixSettings,
  top: FurnaceTop,
  batchIndex: number,
  updateMatrix: UpdateMatrix,
): Record<keyof typeof BATCH_INPUTS, InputBinding> {
  const batch = batches[batchIndex];
  const name = getBatchName(top.batches, batchIndex).toLowerCase();
  const definitions = {
    sharePct: { ...BATCH_INPUTS.sharePct, label: `Share of ${name}` },
    armorM: { ...BATCH_INPUTS.armorM, label: `Armour for ${name}` },
  };
  const withoutShare = batches.map((other) => (other === batch ? { ...batch, sharePct: null } : other));
  return bindInputs(
    definitions,
    batch,
    { sharePct: getDefaultSharePct(withoutShare, batch.material), armorM: 0 },
    (patch) =>
      updateMatrix(
        (current) => updateBatch(current, batchIndex, () => patch),
        `${batchIndex}/${Object.keys(patch).join()}`,
      ),
  );
}

export function bindRings(
  settings: MatrixSettings,
  top: BelllessTop,
  batchIndex: number,
  updateMatrix: UpdateMatrix,
): RingBinding[] {
  const updateRings = (update: (rings: EditableRing[]) => StoredRing[], editId?: string): void =>
    updateMatrix(
      (current) =>
        updateBatch(current, batchIndex, (batch) => ({
          rings: update(listEditableRings(batch, top.throatDiameterM)).map(({ angleDeg, turns }) => ({
            angleDeg,
            turns,
          })),
        })),
      editId,
    );
  return listEditableRings(settings.batches[batchIndex], top.throatDiameterM).map(
    ({ angleDeg, defaultAngleDeg, turns }, ringIndex) => {
      const name = `${getBatchName(top.batches, batchIndex)} ring ${ringIndex + 1}`;
      const patchRing = (getPatch: (ring: StoredRing) => Partial<StoredRing>, editId: string): void =>
        updateRings(
          (rings) =>
            rings.map((ring, index) => (index === ringIndex ? { ...ring, ...getPatch(ring) } : ring)),
          editId,
        );
      return {
        name,
        turns,
        angle: {
          inputId: `${batchIndex}/${ringIndex}`,
          definition: { ...RING_INPUTS.angleDeg, label: `${name} angle` },
          value: angleDeg,
          defaultValue: defaultAngleDeg,
          onChange: (value) => patchRing(() => ({ angleDeg: value }), `${name} angle`),
        },
        changeTurns: (turnChange) =>
          patchRing(
            (ring) => ({ turns: clampValue(ring.turns + turnChange, 0, MAX_TURNS) }),
            `${name} turns`,
          ),
        // A default angle depends on the ring's position, so the remaining rings store their resolved angles.
        removeRing: () =>
          updateRings((rings) =>
            rings
              .filter((_, index) => index !== ringIndex)
              .map((ring) => ({ ...ring, angleDeg: ring.angleDeg ?? ring.defaultAngleDeg })),
          ),
      };
    },
  );
}

/** Returns every input of the matrix, for the "Uses defaults" flag. */
export function listMatrixInputGroups(
  ownerId: string,
  settings: MatrixSettings,
  top: FurnaceTop,
  updateMatrix: UpdateMatrix,
): InputGroup[] {
  const fields = bindTopInputs(settings, top, updateMatrix);
  const batchBindings = top.batches.flatMap((_, index) =>
    top.topType === 'bell'
      ? { ...bindBatchInputs(settings, top, index, updateMatrix).armorM, inputId: `${index}/armorM` }
      : bindRings(settings, top, index, updateMatrix).map((ring) => ring.angle),
  );
  return [
    {
      id: `${ownerId}/top`,
      title: 'Furnace top',
      bindings: TOP_INPUT_KEYS[top.topType].map((key) => fields[key]),
    },
    { id: `${ownerId}/rings`, title: top.topType === 'bell' ? 'Armour' : 'Rings', bindings: batchBindings },
  ];
}
