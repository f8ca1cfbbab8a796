import { BATCH_MATERIALS, type BatchMaterial } from '@/lib/engine/furnace/charging/chargeMixes';
import { createPresetRings, type MatrixPresetId } from '@/lib/engine/furnace/charging/matrixPresets';
import {
  MAX_BATCH_COUNT,
  MAX_RINGS_PER_BATCH,
  solveChuteAngle,
  type BelllessTop,
  type ChargingRing,
  type FurnaceTop,
} from '@/lib/engine/furnace/charging/ringLandings';
import {
  batchSchema,
  type MatrixSettings,
  type StoredBatch,
} from '@/lib/storage/tables/furnace/chargingMatrices';
import { listEditableRings } from './resolveCharging';

const NEW_RING = { turns: 2, angleStepDeg: 2.5, firstRadiusFraction: 0.88 };

/** The batches that can be added, each with its share and the landing radii of its rings ÷ the throat radius. */
export const NEW_BATCHES = {
  centerCoke: {
    title: 'Centre coke',
    subtitle: 'A small coke batch that opens the centre',
    material: 'coke',
    sharePct: 15,
    radiusFractions: [0.17],
  },
  coke: {
    title: 'Coke',
    subtitle: 'Another coke batch, with its own rings',
    material: 'coke',
    sharePct: 25,
    radiusFractions: [0.82, 0.75, 0.68],
  },
  ore: {
    title: 'Ore',
    subtitle: 'Another ore batch, such as one for the wall',
    material: 'ore',
    sharePct: 25,
    radiusFractions: [0.93, 0.88],
  },
} as const;

export type NewBatchId = keyof typeof NEW_BATCHES;

export function updateBatch(
  settings: MatrixSettings,
  batchIndex: number,
  getPatch: (batch: StoredBatch) => Partial<StoredBatch>,
): MatrixSettings {
  return {
    ...settings,
    batches: settings.batches.map((batch, index) =>
      index === batchIndex ? { ...batch, ...getPatch(batch) } : batch,
    ),
  };
}

/** Returns the index after the last batch of `material`, at which a new one is added. */
export function getNewBatchIndex({ batches }: MatrixSettings, material: BatchMaterial): number {
  return batches.map((batch) => batch.material).lastIndexOf(material) + 1;
}

export function addBatch(settings: MatrixSettings, top: FurnaceTop, newBatchId: NewBatchId): MatrixSettings {
  if (settings.batches.length >= MAX_BATCH_COUNT) return settings;
  const { material, sharePct, radiusFractions } = NEW_BATCHES[newBatchId];
  const rings =
    top.topType === 'bell'
      ? null
      : radiusFractions.map((fraction) => ({
          angleDeg: solveChuteAngle(top, fraction),
          turns: NEW_RING.turns,
        }));
  const batches = [...settings.batches];
  batches.splice(getNewBatchIndex(settings, material), 0, {
    material,
    isCenterCoke: newBatchId === 'centerCoke',
    sharePct,
    armorM: null,
    rings,
  });
  return { ...settings, batches };
}

/** Returns whether the material of batch `batchIndex` has another batch, so that this one has a share and can be removed. */
export function isMaterialSplit({ batches }: MatrixSettings, batchIndex: number): boolean {
  return batches.filter(({ material }) => material === batches[batchIndex]?.material).length > 1;
}

/** The last batch of a material stays, and takes all of it. */
export function removeBatch(settings: MatrixSettings, batchIndex: number): MatrixSettings {
  if (!isMaterialSplit(settings, batchIndex)) return settings;
  const remaining = { ...settings, batches: settings.batches.filter((_, index) => index !== batchIndex) };
  return {
    ...remaining,
    batches: remaining.batches.map((batch, index) =>
      isMaterialSplit(remaining, index) ? batch : { ...batch, sharePct: null },
    ),
  };
}

export function moveBatch(settings: MatrixSettings, fromIndex: number, toIndex: number): MatrixSettings {
  const batches = [...settings.batches];
  batches.splice(toIndex, 0, ...batches.splice(fromIndex, 1));
  return { ...settings, batches };
}

/** Returns `settings` with one more ring in batch `batchIndex`, inside its last one. */
export function addRing(settings: MatrixSettings, top: BelllessTop, batchIndex: number): MatrixSettings {
  return updateBatch(settings, batchIndex, (batch) => {
    const rings = listEditableRings(batch, top.throatDiameterM);
    const lastRing = rings.at(-1);
    const angleDeg = lastRing
      ? Math.max(0, (lastRing.angleDeg ?? lastRing.defaultAngleDeg) - NEW_RING.angleStepDeg)
      : solveChuteAngle(top, NEW_RING.firstRadiusFraction);
    return { rings: [...rings, { angleDeg, turns: NEW_RING.turns }].slice(0, MAX_RINGS_PER_BATCH) };
  });
}

/** Replaces the sequence by the coke batch and the ore batch of a preset. */
export function applyPreset(
  settings: MatrixSettings,
  top: BelllessTop,
  presetId: MatrixPresetId,
): MatrixSettings {
  return {
    ...settings,
    batches: BATCH_MATERIALS.map((material) =>
      batchSchema.parse({ material, rings: createPresetRings(presetId, material, top) }),
    ),
  };
}

/** Gives each batch its own ones of `rings`. */
export function replaceRings(settings: MatrixSettings, rings: readonly ChargingRing[]): MatrixSettings {
  return {
    ...settings,
    batches: settings.batches.map((batch, index) => ({
      ...batch,
      rings: rings
        .filter((ring) => ring.batchIndex === index)
        .map(({ angleDeg, turns }) => ({ angleDeg, turns })),
    })),
  };
}
