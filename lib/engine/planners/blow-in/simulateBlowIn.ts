import { clampValue } from '@/lib/core/arithmetic';
import { interpolateTable, invertTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { Overridable } from '@/lib/core/overridable';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { HEARTH_AMBER_FRACTION } from '@/lib/engine/operations/hearth/liquidHeight';
import { calculateCarbonRate } from '@/lib/engine/planners/common/blastCarbon';
import { drainHearth, EMPTY_HEARTH, type CastMasses } from '@/lib/engine/planners/common/drainHearth';
import { calculateLevelFraction } from '@/lib/engine/planners/common/hearthLevel';
import { resolveOverride } from '@/lib/engine/planners/common/overrides';
import type { BlowInInputs } from './blowInInputs';
import { planBlowInHour, type BlowInHour } from './planBlowInHour';
import type { ProductionCurve } from './productionCurve';

export const MAX_BLOW_IN_HOURS = 240;
export const MIN_FIRST_CAST_H = 2;
const MIN_CAST_INTERVAL_H = 0.25;

export interface SimulatedCast extends CastMasses {
  castNumber: number;
  timeH: Overridable;
  /** The top of the slag at the opening, as a fraction of taphole to tuyere. */
  levelFraction: number;
  /** Burnt since light-up. */
  carbonT: number;
}

export interface BlowInSimulation {
  hours: BlowInHour[];
  casts: SimulatedCast[];
  firstSlagH: number;
  firstOreH: number;
}

export type SimulationFailure =
  | { code: 'blastTooLow' }
  | { code: 'tooManyOpenTuyeres'; hour: number }
  | { code: 'castOutOfOrder'; castNumber: number };

/** Returns the burnt carbon that brings the hearth to amber after `previous`, or makes the first cast's iron. */
function calculateDueCarbon(
  { basis: { profile }, values }: BlowInInputs,
  curve: ProductionCurve,
  previous: SimulatedCast | undefined,
): number {
  if (!previous)
    return Math.min(
      invertTable(curve.ironT, values.firstCastIronTPerM3 * profile.innerVolumeM3),
      invertTable(curve.levelFraction, HEARTH_AMBER_FRACTION),
    );
  const { ironT, slagT } = previous.remainder;
  const tappedLevelFraction =
    interpolateTable(curve.levelFraction, previous.carbonT) - calculateLevelFraction(ironT, slagT, profile);
  return invertTable(curve.levelFraction, tappedLevelFraction + HEARTH_AMBER_FRACTION);
}

/**
 * Returns the time at which the cast after `previous` is due: when `dueCarbonT` is burnt, or after
 * `castIntervalH` if that is sooner. The first cast is due at Infinity until that carbon is burnt.
 */
function findDueTime(
  castIntervalH: number,
  carbonByTime: InterpolationTable,
  dueCarbonT: number,
  previous: SimulatedCast | undefined,
): number {
  const burntCarbonT = carbonByTime[carbonByTime.length - 1][1];
  const dueH = dueCarbonT <= burntCarbonT ? invertTable(carbonByTime, dueCarbonT) : Infinity;
  if (!previous) return Math.max(MIN_FIRST_CAST_H, dueH);
  return clampValue(dueH, previous.timeH.value + MIN_CAST_INTERVAL_H, previous.timeH.value + castIntervalH);
}

/**
 * Steps hour by hour until ore has reached the tuyeres and `castCount` casts are made.
 * Evidence level: derived, and calibrated on the first casts of six furnaces of 2,800 to 6,000 m³; allow ±5
 * h.
 */
export function simulateBlowIn(
  inputs: BlowInInputs,
  curve: ProductionCurve,
): Result<BlowInSimulation, SimulationFailure> {
  const { basis, values, overrides } = inputs;
  const hours: BlowInHour[] = [];
  const casts: SimulatedCast[] = [];
  const carbonByTime: [number, number][] = [[0, 0]];
  const dueCarbonsT = [calculateDueCarbon(inputs, curve, undefined)];
  const planCastTime = (index: number): Overridable =>
    resolveOverride(
      overrides,
      { quantity: 'castTimeH', target: index + 1 },
      findDueTime(values.castIntervalH, carbonByTime, dueCarbonsT[index], casts[index - 1]),
    );

  function appendCast(timeH: Overridable): void {
    const carbonT = interpolateTable(carbonByTime, timeH.value);
    const previousCarbonT = casts.at(-1)?.carbonT ?? 0;
    const getIncrease = (table: InterpolationTable): number =>
      interpolateTable(table, carbonT) - interpolateTable(table, previousCarbonT);
    const remainder = casts.at(-1)?.remainder ?? EMPTY_HEARTH;
    const ironT = remainder.ironT + getIncrease(curve.ironT);
    const slagT = remainder.slagT + getIncrease(curve.slagT);
    const castNumber = casts.length + 1;
    casts.push({
      ...drainHearth(overrides, castNumber, { ironT, slagT }),
      castNumber,
      timeH,
      levelFraction: calculateLevelFraction(ironT, slagT, basis.profile),
      carbonT,
    });
    dueCarbonsT.push(calculateDueCarbon(inputs, curve, casts.at(-1)));
  }

  let burntCarbonT = 0;
  let recentCount = 0;
  while (hours.length < MAX_BLOW_IN_HOURS) {
    const current = planBlowInHour(inputs, hours.at(-1), { totalCount: casts.length, recentCount });
    if (current.openTuyereCount.value > basis.profile.tuyereCount)
      return createFailure({ code: 'tooManyOpenTuyeres', hour: current.hour });
    hours.push(current);
    burntCarbonT += calculateCarbonRate(current.blastNm3min.value, values);
    carbonByTime.push([hours.length, burntCarbonT]);

    for (recentCount = 0; casts.length < values.castCount; recentCount += 1) {
      const timeH = planCastTime(casts.length);
      if (timeH.value >= hours.length) break;
      if (timeH.value <= (casts.at(-1)?.timeH.value ?? 0))
        return createFailure({ code: 'castOutOfOrder', castNumber: casts.length + 1 });
      appendCast(timeH);
    }

    if (casts.length < values.castCount || burntCarbonT < curve.firstOreCarbonT) continue;
    // An overridden first cast can be made before its calculated time is known.
    const firstCastTimeH = planCastTime(0);
    if (firstCastTimeH.calculatedValue === Infinity) continue;
    return createSuccess({
      hours,
      casts: [{ ...casts[0], timeH: firstCastTimeH }, ...casts.slice(1)],
      firstSlagH: invertTable(carbonByTime, curve.firstSlagCarbonT),
      firstOreH: invertTable(carbonByTime, curve.firstOreCarbonT),
    });
  }
  return createFailure({ code: 'blastTooLow' });
}
