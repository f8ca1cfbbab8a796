import { roundToDecimals } from '@/lib/core/arithmetic';
import { MINUTES_PER_HOUR } from '@/lib/core/constants';
import { interpolateLinear, interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { Overridable } from '@/lib/core/overridable';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import {
  drainHearth,
  EMPTY_HEARTH,
  type CastMasses,
  type Liquids,
} from '@/lib/engine/planners/common/drainHearth';
import { calculateLevelFraction } from '@/lib/engine/planners/common/hearthLevel';
import { resolveOverride } from '@/lib/engine/planners/common/overrides';
import type { BlowDownInputs } from './blowDownInputs';

const MIN_CAST_DURATION_H = 0.5;
const DRY_TIME_STEP_H = 0.05;
/** Every second cast is skipped while the level rises by less than this fraction of taphole to tuyere. */
const MIN_CAST_LEVEL_FRACTION = 0.1;

export interface BlowDownCast extends CastMasses {
  castNumber: number;
  openH: Overridable;
  closeH: number;
  ladleCount: number;
  /** The highest top of the slag during the cast, as a fraction of taphole to tuyere. */
  levelFraction: number;
}

export interface CastFailure {
  code: 'castOutOfOrder';
  castNumber: number;
  earliestH: number;
  blastOffH: number;
}

/** Cumulative tonnes against hours. */
export interface Production {
  ironT: InterpolationTable;
  slagT: InterpolationTable;
}

/** Returns whether the iron and slag that `cast` leaves both round to 0 t. */
export function isCastDry({ remainder }: BlowDownCast): boolean {
  return Math.round(Math.max(remainder.ironT, remainder.slagT)) === 0;
}

/** Returns `initial` plus what is made from `startH` to `endH`. */
function accumulateLiquids(initial: Liquids, production: Production, startH: number, endH: number): Liquids {
  const getTotalT = (key: keyof Liquids): number =>
    initial[key] + interpolateTable(production[key], endH) - interpolateTable(production[key], startH);
  return { ironT: getTotalT('ironT'), slagT: getTotalT('slagT') };
}

/** Returns the closing times without overrides: equal intervals of at most `castIntervalH`, up to `endH`. */
function listRegularCloseTimes(
  { basis, values }: BlowDownInputs,
  production: Production,
  startH: number,
  endH: number,
): number[] {
  const castCount = Math.max(1, Math.ceil(roundToDecimals((endH - startH) / values.castIntervalH, 6)));
  const intervalH = (endH - startH) / castCount;
  const closeTimesH: number[] = [];
  for (let index = castCount - 1; index >= 0; index -= 1) {
    const closeH = endH - index * intervalH;
    const { ironT, slagT } = accumulateLiquids(
      EMPTY_HEARTH,
      production,
      closeTimesH.at(-1) ?? startH,
      closeH,
    );
    const levelRise = calculateLevelFraction(ironT, slagT, basis.profile);
    if (index % 2 === 0 || levelRise >= MIN_CAST_LEVEL_FRACTION) closeTimesH.push(closeH);
  }
  return closeTimesH;
}

/**
 * Returns the cast after `previous`, opened in time to be dry at `dueCloseH`. With an entered opening
 * time, it runs until it is dry or until `endH`. It taps no more iron than `ironFlowTPerMin` allows.
 */
function planCast(
  { basis: { profile }, values, overrides }: BlowDownInputs,
  production: Production,
  previous: Pick<BlowDownCast, 'castNumber' | 'closeH' | 'remainder'>,
  dueCloseH: number,
  endH: number,
): BlowDownCast {
  const castNumber = previous.castNumber + 1;
  const flowTph = values.ironFlowTPerMin * MINUTES_PER_HOUR;
  const getLiquids = (timeH: number): Liquids =>
    accumulateLiquids(previous.remainder, production, previous.closeH, timeH);
  const getDurationH = (closeH: number): number =>
    Math.max(MIN_CAST_DURATION_H, getLiquids(closeH).ironT / flowTph);
  const getLevelFraction = ({ ironT, slagT }: Liquids): number =>
    values.residualSlagM / profile.tapholeToTuyereM + calculateLevelFraction(ironT, slagT, profile);

  function findDryTime(openH: number): number {
    for (let timeH = openH + MIN_CAST_DURATION_H; timeH < endH; timeH += DRY_TIME_STEP_H)
      if (timeH >= openH + getDurationH(timeH)) return timeH;
    return endH;
  }

  const openH = resolveOverride(
    overrides,
    { quantity: 'castOpenH', target: castNumber },
    Math.max(previous.closeH, dueCloseH - getDurationH(dueCloseH)),
  );
  // The last cast stays open until blast off.
  const closeH = openH.isOverridden && dueCloseH < endH ? findDryTime(openH.value) : dueCloseH;
  const masses = drainHearth(overrides, castNumber, getLiquids(closeH), flowTph * (closeH - openH.value));
  return {
    ...masses,
    castNumber,
    openH,
    closeH,
    ladleCount: Math.max(1, Math.ceil(masses.ironT / values.ladleCapacityT)),
    levelFraction: Math.max(getLevelFraction(getLiquids(openH.value)), getLevelFraction(masses.remainder)),
  };
}

/**
 * Returns the casts that drain `production` from a dry hearth at `startH` to blast off at `endH`.
 * The casts after an overridden one share the time that is left.
 * A cast removes at most iron flow × open time. Evidence level: practice.
 */
export function scheduleCasts(
  inputs: BlowDownInputs,
  production: Production,
  startH: number,
  endH: number,
): Result<BlowDownCast[], CastFailure> {
  const casts: BlowDownCast[] = [];
  let regularStartH = startH;
  for (const regularCloseH of listRegularCloseTimes(inputs, production, startH, endH)) {
    const previous = casts.at(-1) ?? { castNumber: 0, closeH: startH, remainder: EMPTY_HEARTH };
    const remainingFraction = regularCloseH < endH ? (endH - regularCloseH) / (endH - regularStartH) : 0;
    const dueCloseH = interpolateLinear(endH, previous.closeH, remainingFraction);
    const cast = planCast(inputs, production, previous, dueCloseH, endH);
    const { castNumber, openH } = cast;
    const isTooEarly = roundToDecimals(openH.value, 1) < roundToDecimals(previous.closeH, 1);
    if (openH.isOverridden && (isTooEarly || openH.value >= endH))
      return createFailure({
        code: 'castOutOfOrder',
        castNumber,
        earliestH: previous.closeH,
        blastOffH: endH,
      });
    casts.push(cast);
    if (cast.closeH === endH) break;
    regularStartH = regularCloseH;
  }
  return createSuccess(casts);
}
