import { roundToDecimals } from '@/lib/core/arithmetic';
import { BULK_PROPERTIES, calculateBatches, type Batches } from '@/lib/engine/furnace/charging/batches';
import { createPresetRings } from '@/lib/engine/furnace/charging/matrixPresets';
import type { ChargingRing, ChuteGeometry, FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { MatrixSettings, StoredRing, TopInputKey } from '@/lib/storage/tables/furnace/chargingMatrices';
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

/** Returns the rings as the editor shows them: the stored ones, or the default rings with empty angles. */
export function listEditableRings({ rings }: MatrixSettings, geometry: ChuteGeometry): StoredRing[] {
  return rings ?? createPresetRings('typical', geometry).map((ring) => ({ ...ring, angleDeg: null }));
}

/** Returns, for each of `rings`, the angle of the default ring at the same position in its batch. */
export function listDefaultAngles(rings: readonly StoredRing[], geometry: ChuteGeometry): number[] {
  const defaultRings = createPresetRings('typical', geometry);
  return rings.map(({ material }, index) => {
    const batchIndex = rings.slice(0, index).filter((ring) => ring.material === material).length;
    const batchRings = defaultRings.filter((ring) => ring.material === material);
    return batchRings[Math.min(batchIndex, batchRings.length - 1)].angleDeg;
  });
}

function resolveRings(settings: MatrixSettings, geometry: ChuteGeometry): ChargingRing[] {
  const rings = listEditableRings(settings, geometry);
  const defaultAnglesDeg = listDefaultAngles(rings, geometry);
  return rings.map((ring, index) => ({ ...ring, angleDeg: ring.angleDeg ?? defaultAnglesDeg[index] }));
}

/** Applies the defaults to `settings`. */
export function resolveFurnaceTop(
  settings: MatrixSettings,
  topType: FurnaceTop['topType'],
  throatDiameterM: number,
): FurnaceTop {
  const values = { ...resolveInputs(settings.inputs, getTopDefaults(throatDiameterM)), throatDiameterM };
  return topType === 'bell'
    ? { ...values, topType }
    : { ...values, topType, rings: resolveRings(settings, values) };
}

/** Returns the coke and ore batches of the furnace's current burden. */
export function resolveBatches({
  furnace,
  materials,
}: Pick<FurnaceBurden, 'furnace' | 'materials'>): Batches {
  return calculateBatches(
    materials.map((material) => ({
      type: material.type,
      chargeKg: resolveMaterial(material, furnace).chargeKg,
      sizeIndex: material.sizeIndex ?? BULK_PROPERTIES[material.type].sizeMm,
    })),
  );
}
