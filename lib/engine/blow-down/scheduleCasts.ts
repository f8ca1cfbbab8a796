import { HOURS_PER_DAY, KG_PER_TONNE, MINUTES_PER_HOUR } from '@/lib/engine/constants';
import { HEARTH_AMBER_FRACTION } from '@/lib/engine/hearth/liquidHeight';
import { roundToDecimals } from '@/lib/engine/math/arithmetic';
import { interpolateTable, type InterpolationTable } from '@/lib/engine/math/interpolation';
import { calculateLevelFraction } from '@/lib/engine/planning/hearthLevel';
import type { PlanningBasis } from '@/lib/engine/planning/planningInputs';
import type { BlowDownInputs, BlowDownValues } from './blowDownInputs';

const MIN_CAST_DURATION_H = 0.5;
/** Allows, in the default interval, for the extra coke ash and flux per tonne of iron in a light burden. */
const LIGHT_BURDEN_LIQUID_FACTOR = 1.15;
/** Every second cast is skipped while the level rises by less than this fraction of taphole to tuyere. */
const MIN_CAST_LEVEL_FRACTION = 0.1;

/** Indexed by inner volume in m³. Evidence level: practice. */
const CASTS_PER_DAY: InterpolationTable = [
  [500, 15],
  [1500, 12],
  [3000, 10],
];

export interface BlowDownCast {
  openH: number;
  closeH: number;
  ironT: number;
  slagT: number;
  ladleCount: number;
  /** The top of the slag at the opening, as a fraction of taphole to tuyere. */
  levelFraction: number;
}

/** Cumulative tonnes against hours. */
export interface Production {
  ironT: InterpolationTable;
  slagT: InterpolationTable;
}

/** Returns the rise of the hearth level per hour at rated output, as a fraction of taphole to tuyere. */
export function calculateRatedLevelRise({ profile, normalResult }: PlanningBasis): number {
  const ironTph = profile.ratedOutputTpd / HOURS_PER_DAY;
  return calculateLevelFraction(ironTph, (ironTph * normalResult.slagKgPerThm) / KG_PER_TONNE, profile);
}

/** Returns the space above the residual slag and below the amber level, as a fraction of taphole to tuyere. */
export function calculateLevelMargin({ profile }: PlanningBasis, residualSlagM: number): number {
  return Math.max(0, HEARTH_AMBER_FRACTION - residualSlagM / profile.tapholeToTuyereM);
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

/**
 * Returns the casts that drain `production` from a dry hearth at `startH`. They close at equal
 * intervals of at most `castIntervalH`, and the last one at blast off, `endH`.
 */
export function scheduleCasts(
  { basis, values }: BlowDownInputs,
  production: Production,
  startH: number,
  endH: number,
): BlowDownCast[] {
  const { profile } = basis;
  const casts: BlowDownCast[] = [];
  const castCount = Math.max(1, Math.ceil(roundToDecimals((endH - startH) / values.castIntervalH, 6)));
  const intervalH = (endH - startH) / castCount;
  for (let index = castCount - 1; index >= 0; index -= 1) {
    const dryH = casts.at(-1)?.closeH ?? startH;
    const getMadeT = (table: InterpolationTable, timeH: number): number =>
      interpolateTable(table, timeH) - interpolateTable(table, dryH);
    const getLevelRise = (timeH: number): number =>
      calculateLevelFraction(getMadeT(production.ironT, timeH), getMadeT(production.slagT, timeH), profile);

    const closeH = endH - index * intervalH;
    if (index % 2 === 1 && getLevelRise(closeH) < MIN_CAST_LEVEL_FRACTION) continue;
    const ironT = getMadeT(production.ironT, closeH);
    const durationH = Math.max(MIN_CAST_DURATION_H, ironT / values.ironFlowTPerMin / MINUTES_PER_HOUR);
    const openH = Math.max(dryH, closeH - durationH);
    casts.push({
      openH,
      closeH,
      ironT,
      slagT: getMadeT(production.slagT, closeH),
      ladleCount: Math.max(1, Math.ceil(ironT / values.ladleCapacityT)),
      levelFraction: values.residualSlagM / profile.tapholeToTuyereM + getLevelRise(openH),
    });
  }
  return casts;
}
