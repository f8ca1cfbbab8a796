import { sumBy } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import { classifyValue } from '@/lib/core/status';
import {
  calculatePermeability,
  RADIAL_ZONES,
  type Permeability,
  type RadialZone,
} from './calculatePermeability';
import type { ChargeMixes } from './chargeMixes';
import type { BelllessTop, ChargingRing } from './ringLandings';
import { simulateBurdenDistribution, type BurdenDistribution } from './simulateBurdenDistribution';

export const INDEX_DECIMALS = 1;
/** Added to each missed target, so that a miss by rounding alone has a positive deviation. */
const MISS_PENALTY_MM = 0.05;
/** A batch costs as much as this many rings, and the set-up as much as this many iterations. */
const WORK_OVERHEAD = 3;

/** Limits of the permeability index in mm. */
export type ZoneTargets = Record<RadialZone, { min: number; max: number }>;

export interface MatrixProblem {
  top: BelllessTop;
  mixes: ChargeMixes;
  targets: ZoneTargets;
}

export interface MatrixAssessment {
  rings: readonly ChargingRing[];
  permeability: Permeability;
  /** The distance of each zone's index from its target. It is 0 when the displayed index is in range. */
  deviationsMm: Record<RadialZone, number>;
  totalDeviationMm: number;
  /** A measure of the simulation's run time, in which one iteration of one ring is one unit. */
  workUnits: number;
}

/** Compares `distribution`, which `rings` form, with the targets of `problem`. */
export function assessDistribution(
  { mixes, targets }: MatrixProblem,
  rings: readonly ChargingRing[],
  distribution: BurdenDistribution,
): MatrixAssessment {
  const permeability = calculatePermeability(distribution, mixes);
  const deviationsMm = buildRecord(RADIAL_ZONES, (zone) => {
    const { indexMm } = permeability[zone];
    const { min, max } = targets[zone];
    const { position } = classifyValue(indexMm, INDEX_DECIMALS, { greenMin: min, greenMax: max });
    return position === 'within' ? 0 : MISS_PENALTY_MM + Math.max(0, min - indexMm, indexMm - max);
  });
  return {
    rings,
    permeability,
    deviationsMm,
    totalDeviationMm: sumBy(RADIAL_ZONES, (zone) => deviationsMm[zone]),
    workUnits:
      (distribution.ringLayers.length + WORK_OVERHEAD * distribution.batchLayers.length) *
      (distribution.iterationCount + WORK_OVERHEAD),
  };
}

/**
 * Simulates `rings` in place of the rings of `problem.top`. Returns null when they give no layers.
 * With `original`, the layers of `problem` itself, the result is a faster preview.
 */
export function assessMatrix(
  problem: MatrixProblem,
  rings: readonly ChargingRing[],
  original?: BurdenDistribution,
): MatrixAssessment | null {
  const distribution = simulateBurdenDistribution(
    { ...problem.top, rings },
    problem.mixes,
    undefined,
    original,
  );
  return distribution.isOk ? assessDistribution(problem, rings, distribution.value) : null;
}
