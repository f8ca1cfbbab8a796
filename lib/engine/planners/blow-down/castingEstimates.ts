import { clampValue, roundToDecimals } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY, KG_PER_TONNE, MINUTES_PER_HOUR } from '@/lib/core/constants';
import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import { calculateMinIronFlow } from '@/lib/engine/furnace/setup/estimateCastingPractice';
import { HEARTH_AMBER_FRACTION } from '@/lib/engine/operations/hearth/liquidHeight';
import { calculateLevelFraction } from '@/lib/engine/planners/common/hearthLevel';
import type { PlanningBasis } from '@/lib/engine/planners/common/planningInputs';
import type { BlowDownValues } from './blowDownInputs';

/** Allows, in the default interval, for the extra coke ash and flux per tonne of iron in a light burden. */
const LIGHT_BURDEN_LIQUID_FACTOR = 1.15;
const MAX_OPEN_TAPHOLE_COUNT = 2;

/** Casts per day by inner volume in m³. Evidence level: practice. */
const CASTS_PER_DAY: InterpolationTable = [
  [500, 15],
  [1500, 12],
  [3000, 10],
];

/** Returns the rise of the hearth level per hour at rated output, as a fraction of taphole to tuyere. */
export function calculateRatedLevelRise({ profile, normalResult }: PlanningBasis): number {
  const ironTph = profile.ratedOutputTpd / HOURS_PER_DAY;
  return calculateLevelFraction(ironTph, (ironTph * normalResult.slagKgPerThm) / KG_PER_TONNE, profile);
}

/** Returns the space above the residual slag and below the amber level, as a fraction of taphole to tuyere. */
export function calculateLevelMargin({ profile }: PlanningBasis, residualSlagM: number): number {
  return Math.max(0, HEARTH_AMBER_FRACTION - residualSlagM / profile.tapholeToTuyereM);
}

/** Returns the iron flow in t/min: that of one taphole, or of two that overlap where one is too slow. */
export function estimateIronFlow({ profile }: PlanningBasis, tapholeFlowTPerMin: number): number {
  const requiredTPerMin = calculateMinIronFlow(profile.ratedOutputTpd);
  const maxTPerMin = tapholeFlowTPerMin * Math.min(MAX_OPEN_TAPHOLE_COUNT, profile.tapholeCount);
  return clampValue(roundToDecimals(requiredTPerMin, 1), tapholeFlowTPerMin, maxTPerMin);
}

/** Returns the usual hours between casts, shortened where the hearth would pass amber while closed. */
export function estimateCastInterval(
  basis: PlanningBasis,
  { ironFlowTPerMin, residualSlagM }: Pick<BlowDownValues, 'ironFlowTPerMin' | 'residualSlagM'>,
): number {
  const { innerVolumeM3, ratedOutputTpd } = basis.profile;
  const usualIntervalH = HOURS_PER_DAY / interpolateTable(CASTS_PER_DAY, innerVolumeM3);
  const ratedOpenFraction = ratedOutputTpd / (HOURS_PER_DAY * MINUTES_PER_HOUR * ironFlowTPerMin);
  // A lower output also shortens the casts, so the level peaks when the taphole is open half the time.
  const worstOutputFraction = Math.min(1, 0.5 / ratedOpenFraction);
  const closedFraction = 1 - worstOutputFraction * ratedOpenFraction;
  const levelRisePerH = LIGHT_BURDEN_LIQUID_FACTOR * worstOutputFraction * calculateRatedLevelRise(basis);
  return Math.min(
    usualIntervalH,
    calculateLevelMargin(basis, residualSlagM) / (levelRisePerH * closedFraction),
  );
}
