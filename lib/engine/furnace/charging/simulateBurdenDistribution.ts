import { sumBy } from '@/lib/core/arithmetic';
import { calculateCircleArea, convertToRadians } from '@/lib/core/geometry';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { Batch, Batches, BatchMaterial } from './batches';
import { listRingLandings, type FurnaceTop, type RingLanding } from './ringLandings';

const CELL_COUNT = 60;
const STREAM_DEVIATION_M = 0.3;
/** The mean absolute deviation of the stream, which rounds the crest of a ridge. */
const CREST_WIDTH_M = STREAM_DEVIATION_M * Math.sqrt(2 / Math.PI);
/** The surface is steady when a charge moves it by less than this fraction of the charge thickness. */
const SURFACE_TOLERANCE = 0.0005;
const VOLUME_TOLERANCE = 1e-4;
const MAX_CHARGE_COUNT = 80;
const MAX_NEWTON_STEP_COUNT = 40;

/** The steady layers of one charge. Each array has one value per radial cell, from the center outward. */
export interface BurdenDistribution {
  throatRadiusM: number;
  /** Cell centers. */
  radiiM: number[];
  cokeThicknessM: number[];
  oreThicknessM: number[];
  /** The top of the ore layer, relative to its mean height. */
  surfaceM: number[];
  /** The surface after each ring that has turns, charged on `surfaceM`, in charging order. */
  ringSurfacesM: number[][];
  /** The descent of the stock per charge. */
  chargeThicknessM: number;
  /** The number of charges simulated to reach the steady surface. */
  chargeCount: number;
}

export type DistributionFailure = 'noCoke' | 'noOre' | 'noCokeTurns' | 'noOreTurns';

interface Ridge {
  volumeM3: number;
  /** The depth of the ridge's surface below its apex, per cell. */
  dropsM: number[];
  /** The apex height in the previous charge, from which Newton's method starts. */
  apexM: number;
}

function createRidges(landings: RingLanding[], batch: Batch, radiiM: number[]): Ridge[] {
  const turnCount = sumBy(landings, (landing) => landing.turns);
  const innerSlope = Math.tan(convertToRadians(batch.innerSlopeDeg));
  const outerSlope = Math.tan(convertToRadians(batch.outerSlopeDeg));
  return landings.map((landing) => ({
    volumeM3: (batch.volumeM3 * landing.turns) / turnCount,
    // A hyperbola whose asymptotes are the two slopes.
    dropsM: radiiM.map((radiusM) => {
      const offsetM = radiusM - landing.radiusM;
      const distanceM = Math.sqrt(offsetM * offsetM + CREST_WIDTH_M * CREST_WIDTH_M);
      return ((outerSlope + innerSlope) * distanceM + (outerSlope - innerSlope) * offsetM) / 2;
    }),
    apexM: 0,
  }));
}

/** Returns the apex height at which `ridge` holds its volume above `surfaceM`. The volume is convex in it. */
function solveApexHeight(ridge: Ridge, surfaceM: number[], areasM2: number[]): number {
  const { dropsM, volumeM3 } = ridge;
  let { apexM } = ridge;
  for (let stepIndex = 0; stepIndex < MAX_NEWTON_STEP_COUNT; stepIndex += 1) {
    let excessM3 = -volumeM3;
    let coveredAreaM2 = 0;
    for (let cell = 0; cell < CELL_COUNT; cell += 1) {
      const thicknessM = apexM - dropsM[cell] - surfaceM[cell];
      if (thicknessM <= 0) continue;
      excessM3 += thicknessM * areasM2[cell];
      coveredAreaM2 += areasM2[cell];
    }
    if (coveredAreaM2 === 0) {
      apexM = Math.min(...surfaceM.map((heightM, cell) => heightM + dropsM[cell])) + CREST_WIDTH_M;
      continue;
    }
    apexM -= excessM3 / coveredAreaM2;
    if (Math.abs(excessM3) < VOLUME_TOLERANCE * volumeM3) break;
  }
  return apexM;
}

/** Returns the surface after each of `ridges` is charged on `baseM`, and updates the apex of each. */
function depositRidges(ridges: Ridge[], baseM: number[], areasM2: number[]): number[][] {
  const surfacesM: number[][] = [];
  for (const ridge of ridges) {
    const surfaceM = (surfacesM.at(-1) ?? baseM).slice();
    ridge.apexM = solveApexHeight(ridge, surfaceM, areasM2);
    const { apexM, dropsM } = ridge;
    for (let cell = 0; cell < CELL_COUNT; cell += 1) {
      const heightM = apexM - dropsM[cell];
      if (heightM > surfaceM[cell]) surfaceM[cell] = heightM;
    }
    surfacesM.push(surfaceM);
  }
  return surfacesM;
}

export function findDistributionFailure(
  landings: readonly RingLanding[],
  batches: Batches,
): DistributionFailure | null {
  const hasTurns = (material: BatchMaterial): boolean =>
    landings.some((landing) => landing.material === material && landing.turns > 0);
  if (batches.coke.volumeM3 === 0) return 'noCoke';
  if (batches.ore.volumeM3 === 0) return 'noOre';
  if (!hasTurns('coke')) return 'noCokeTurns';
  return hasTurns('ore') ? null : 'noOreTurns';
}

/**
 * Charges coke and ore on a uniformly descending surface until it repeats. Each ring raises a ridge
 * that holds its share of the batch by turns. The model omits coke push and size segregation.
 */
export function simulateBurdenDistribution(
  top: FurnaceTop,
  batches: Batches,
): Result<BurdenDistribution, DistributionFailure> {
  const landings = listRingLandings(top).filter((landing) => landing.turns > 0);
  const cokeLandings = landings.filter((landing) => landing.material === 'coke');
  const oreLandings = landings.filter((landing) => landing.material === 'ore');
  const failure = findDistributionFailure(landings, batches);
  if (failure) return createFailure(failure);

  const throatRadiusM = top.throatDiameterM / 2;
  const cellWidthM = throatRadiusM / CELL_COUNT;
  const radiiM = Array.from({ length: CELL_COUNT }, (_, cell) => (cell + 0.5) * cellWidthM);
  const areasM2 = radiiM.map((radiusM) => 2 * Math.PI * radiusM * cellWidthM);
  const ridges = [
    ...createRidges(cokeLandings, batches.coke, radiiM),
    ...createRidges(oreLandings, batches.ore, radiiM),
  ];
  const chargeThicknessM =
    (batches.coke.volumeM3 + batches.ore.volumeM3) / calculateCircleArea(top.throatDiameterM);

  let baseM = radiiM.map(() => 0);
  for (let chargeCount = 1; ; chargeCount += 1) {
    const ringSurfacesM = depositRidges(ridges, baseM, areasM2);
    const cokeTopM = ringSurfacesM[cokeLandings.length - 1];
    const oreTopM = ringSurfacesM[ridges.length - 1];
    const surfaceM = oreTopM.map((heightM) => heightM - chargeThicknessM);
    const isSteady = surfaceM.every(
      (heightM, cell) => Math.abs(heightM - baseM[cell]) < SURFACE_TOLERANCE * chargeThicknessM,
    );
    if (isSteady || chargeCount === MAX_CHARGE_COUNT) {
      const cokeThicknessM = cokeTopM.map((heightM, cell) => heightM - baseM[cell]);
      const oreThicknessM = oreTopM.map((heightM, cell) => heightM - cokeTopM[cell]);
      return createSuccess({
        throatRadiusM,
        radiiM,
        cokeThicknessM,
        oreThicknessM,
        surfaceM,
        ringSurfacesM,
        chargeThicknessM,
        chargeCount,
      });
    }
    baseM = surfaceM;
  }
}

/** Returns ore ÷ (ore + coke) by thickness, per cell. A cell that receives nothing counts as 0. */
export function listOreFractions({ cokeThicknessM, oreThicknessM }: BurdenDistribution): number[] {
  return oreThicknessM.map((oreM, cell) => (oreM > 0 ? oreM / (oreM + cokeThicknessM[cell]) : 0));
}
