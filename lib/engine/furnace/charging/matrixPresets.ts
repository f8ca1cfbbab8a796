import { BATCH_MATERIALS, type BatchMaterial } from './batches';
import { solveChuteAngle, type ChargingRing, type ChuteGeometry } from './ringLandings';

export const MATRIX_PRESET_IDS = ['typical', 'strongCenter', 'openWall', 'noCenterCoke'] as const;
export type MatrixPresetId = (typeof MATRIX_PRESET_IDS)[number];

/** The landing radius of center coke as a fraction of the throat radius. */
export const CENTER_COKE_RADIUS_FRACTION = 0.27;

/** Landing radii as fractions of the throat radius, from the wall inward. */
const RING_RADIUS_FRACTIONS = [0.93, 0.88, 0.82, 0.75, 0.68, CENTER_COKE_RADIUS_FRACTION];

/** Turns at each of `RING_RADIUS_FRACTIONS`. */
const PRESET_TURNS: Record<MatrixPresetId, Record<BatchMaterial, number[]>> = {
  typical: { coke: [3, 3, 2, 2, 2, 4], ore: [3, 3, 3, 2] },
  strongCenter: { coke: [3, 2, 2, 2, 2, 6], ore: [4, 3, 3, 1] },
  openWall: { coke: [6, 4, 1, 0, 0, 5], ore: [0, 1, 3, 4, 3] },
  noCenterCoke: { coke: [3, 3, 2, 2, 2], ore: [3, 3, 3, 2] },
};

/** Returns the rings of a preset, with the angles solved for `geometry`. */
export function createPresetRings(presetId: MatrixPresetId, geometry: ChuteGeometry): ChargingRing[] {
  const anglesDeg = RING_RADIUS_FRACTIONS.map((fraction) => solveChuteAngle(geometry, fraction));
  return BATCH_MATERIALS.flatMap((material) =>
    PRESET_TURNS[presetId][material].map((turns, index) => ({ material, angleDeg: anglesDeg[index], turns })),
  ).filter((ring) => ring.turns > 0);
}
