import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import {
  BULK_PROPERTIES,
  calculateChargeMixes,
  type BatchMaterial,
  type ChargeMixes,
} from '@/lib/engine/furnace/charging/chargeMixes';
import { createPresetRings } from '@/lib/engine/furnace/charging/matrixPresets';
import type { ChargingBatch, ChargingRing, FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type {
  MatrixSettings,
  StoredBatch,
  StoredRing,
  TopInputKey,
} from '@/lib/storage/tables/furnace/chargingMatrices';
import chargingDefaults from './chargingDefaults.json';

export function getTopDefaults(throatDiameterM: number): Record<TopInputKey, number> {
  const { top, chuteLengthPerThroatDiameter, bellGap } = chargingDefaults;
  const bellGapM = bellGap.baseM + bellGap.perThroatDiameter * throatDiameterM;
  return {
    ...top,
    chuteLengthM: roundToDecimals(chuteLengthPerThroatDiameter * throatDiameterM, 2),
    bellDiameterM: roundToDecimals(throatDiameterM - 2 * bellGapM, 2),
  };
}

/**
 * Returns the typical rings of `material`. Their angles are solved for the default chute and stockline,
 * so that a change of either moves the rings as it would in the furnace.
 */
function listDefaultRings(
  material: BatchMaterial,
  throatDiameterM: number,
): Omit<ChargingRing, 'batchIndex'>[] {
  return createPresetRings('typical', material, { ...getTopDefaults(throatDiameterM), throatDiameterM });
}

export interface EditableRing extends StoredRing {
  /** The angle of the default ring at the same position. */
  defaultAngleDeg: number;
}

/** Returns the rings of `batch` as the editor shows them: the stored ones, or the default rings with empty angles. */
export function listEditableRings({ material, rings }: StoredBatch, throatDiameterM: number): EditableRing[] {
  const defaultRings = listDefaultRings(material, throatDiameterM);
  return (rings ?? defaultRings.map(({ turns }) => ({ angleDeg: null, turns }))).map((ring, index) => ({
    ...ring,
    defaultAngleDeg: defaultRings[Math.min(index, defaultRings.length - 1)].angleDeg,
  }));
}

/** Returns the share of a batch of `material` that has none entered: an equal part of what the others leave. */
export function getDefaultSharePct(batches: readonly StoredBatch[], material: BatchMaterial): number {
  const shares = batches.filter((batch) => batch.material === material).map((batch) => batch.sharePct);
  const emptyCount = shares.filter((sharePct) => sharePct === null).length;
  return Math.max(0, 100 - sumBy(shares, (sharePct) => sharePct ?? 0)) / Math.max(1, emptyCount);
}

function resolveSequence(batches: readonly StoredBatch[]): ChargingBatch[] {
  const sharesPct = batches.map(
    ({ material, sharePct }) => sharePct ?? getDefaultSharePct(batches, material),
  );
  return batches.map(({ material, isCenterCoke, armorM }, index) => {
    const totalPct = sumBy([...batches.keys()], (other) =>
      batches[other].material === material ? sharesPct[other] : 0,
    );
    return {
      material,
      isCenterCoke,
      armorM: armorM ?? 0,
      share: totalPct > 0 ? sharesPct[index] / totalPct : 0,
    };
  });
}

/** Applies the defaults to `settings`. */
export function resolveFurnaceTop(
  settings: MatrixSettings,
  topType: FurnaceTop['topType'],
  throatDiameterM: number,
): FurnaceTop {
  const values = {
    ...resolveInputs(settings.inputs, getTopDefaults(throatDiameterM)),
    throatDiameterM,
    batches: resolveSequence(settings.batches),
  };
  if (topType === 'bell') return { ...values, topType };
  const rings = settings.batches.flatMap((batch, batchIndex) =>
    listEditableRings(batch, throatDiameterM).map(({ angleDeg, defaultAngleDeg, turns }) => ({
      batchIndex,
      angleDeg: angleDeg ?? defaultAngleDeg,
      turns,
    })),
  );
  return { ...values, topType, rings };
}

/** Returns the coke and ore mixes of the furnace's current burden. */
export function resolveChargeMixes({
  furnace,
  materials,
}: Pick<FurnaceBurden, 'furnace' | 'materials'>): ChargeMixes {
  return calculateChargeMixes(
    materials.map((material) => ({
      type: material.type,
      chargeKg: resolveMaterial(material, furnace).chargeKg,
      sizeIndex: material.sizeIndex ?? BULK_PROPERTIES[material.type].sizeMm,
    })),
  );
}
