import type { BatchMaterial } from './chargeMixes';
import {
  calculateLandingFraction,
  MAX_ANGLE_DEG,
  solveChuteAngle,
  type ChargingRing,
  type ChuteGeometry,
} from './ringLandings';

export const MATRIX_PRESET_IDS = ['typical', 'strongCenter', 'openWall', 'noCenterCoke'] as const;
export type MatrixPresetId = (typeof MATRIX_PRESET_IDS)[number];

/** The landing radius of center coke as a fraction of the throat radius. */
export const CENTER_COKE_RADIUS_FRACTION = 0.27;

/** The same for the outermost ring. */
export const WALL_RING_RADIUS_FRACTION = 0.93;
/** Landing radii as fractions of the throat radius, from the wall inward. */
const RING_RADIUS_FRACTIONS = [
  WALL_RING_RADIUS_FRACTION,
  0.88,
  0.82,
  0.75,
  0.68,
  CENTER_COKE_RADIUS_FRACTION,
];

/** Turns at each of `RING_RADIUS_FRACTIONS`. */
const PRESET_TURNS: Record<MatrixPresetId, Record<BatchMaterial, number[]>> = {
  typical: { coke: [3, 3, 2, 2, 2, 4], ore: [3, 3, 3, 2] },
  strongCenter: { coke: [3, 2, 2, 2, 2, 6], ore: [4, 3, 3, 1] },
  openWall: { coke: [6, 4, 1, 0, 0, 5], ore: [0, 1, 3, 4, 3] },
  noCenterCoke: { coke: [3, 3, 2, 2, 2], ore: [3, 3, 3, 2] },
};

/** Returns whether the chute of `geometry` can throw as far as the outermost ring of the presets. */
export function canReachPresets(geometry: ChuteGeometry): boolean {
  return calculateLandingFraction(geometry, MAX_ANGLE_DEG) >= WALL_RING_RADIUS_FRACTION;
}

/** Returns the rings of the `material` batch of a preset, with the angles solved for `geometry`. */
export function createPresetRings(
  presetId: MatrixPresetId,
  material: BatchMaterial,
  geometry: ChuteGeometry,
): Omit<ChargingRing, 'batchIndex'>[] {
  return PRESET_TURNS[presetId][material].flatMap((turns, index) =>
    turns > 0 ? { angleDeg: solveChuteAngle(geometry, RING_RADIUS_FRACTIONS[index]), turns } : [],
  );
}
