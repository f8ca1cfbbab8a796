import { HOURS_PER_DAY, KG_PER_TONNE } from '@/lib/core/constants';
import { interpolateTable, invertTable } from '@/lib/core/interpolation';
import type { Overridable } from '@/lib/core/overridable';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { resolveOverride } from '@/lib/engine/planners/common/overrides';
import type { BlowDownInputs } from './blowDownInputs';
import { calculateDescentRate } from './lightCharge';
import { scheduleCasts, type BlowDownCast, type CastFailure } from './scheduleCasts';
import { MAX_DESCENT_HOURS } from './simulateDescent';

const LAST_CAST_COUNT = 3;

/** The blast from `hour` to one hour later. */
export interface BlastHour {
  hour: number;
  blastNm3min: Overridable;
}

/** The last hours on blast of a furnace that stays full. Blast off is hour 0. */
export interface Shutdown {
  /** The hours before blast off at which the new burden starts. */
  leadTimeH: Overridable;
  /** What the furnace takes in during `leadTimeH`. */
  chargedVolumeM3: number;
  hours: BlastHour[];
  casts: BlowDownCast[];
}

/**
 * Counts back from blast off until `volumeM3` of normal burden has been consumed. Descent and output
 * are proportional to blast. Fails when that takes longer than `MAX_DESCENT_HOURS`.
 * Evidence level: derived, and unvalidated.
 */
export function planShutdown(
  inputs: BlowDownInputs,
  volumeM3: number,
): Result<Shutdown, CastFailure | { code: 'blastTooLow' }> {
  const { basis, values, overrides } = inputs;
  const { ratedBlastNm3min, ratedOutputTpd } = basis.profile;
  const descentM3PerH = calculateDescentRate(inputs);
  const requiredRatedHours = volumeM3 / descentM3PerH;

  const hours: BlastHour[] = [];
  // Equivalent hours at rated blast against hours before blast off.
  const ratedHours: [number, number][] = [[0, 0]];
  for (let index = 0; index < MAX_DESCENT_HOURS; index += 1) {
    const hour = -1 - index;
    const calculatedNm3min =
      index === 0 ? (ratedBlastNm3min * values.lastHourBlastPct) / 100 : ratedBlastNm3min;
    const blastNm3min = resolveOverride(
      overrides,
      { quantity: 'blastNm3min', target: hour },
      calculatedNm3min,
    );
    hours.push({ hour, blastNm3min });
    ratedHours.push([index + 1, ratedHours[index][1] + blastNm3min.value / ratedBlastNm3min]);
  }
  if (ratedHours[MAX_DESCENT_HOURS][1] < requiredRatedHours) return createFailure({ code: 'blastTooLow' });

  const leadTimeH = resolveOverride(
    overrides,
    { quantity: 'leadTimeH', target: null },
    invertTable(ratedHours, requiredRatedHours),
  );
  const tabulateOutput = (ratedTph: number): [number, number][] =>
    ratedHours.map(([beforeH, ratedH]): [number, number] => [-beforeH, -ratedH * ratedTph]).reverse();
  const ironTph = ratedOutputTpd / HOURS_PER_DAY;
  const production = {
    ironT: tabulateOutput(ironTph),
    slagT: tabulateOutput((ironTph * basis.normalResult.slagKgPerThm) / KG_PER_TONNE),
  };
  const castPeriodH = LAST_CAST_COUNT * values.castIntervalH;
  const casts = scheduleCasts(inputs, production, -castPeriodH, 0);
  if (!casts.isOk) return casts;
  return createSuccess({
    leadTimeH,
    chargedVolumeM3: descentM3PerH * interpolateTable(ratedHours, leadTimeH.value),
    hours: hours.slice(0, Math.ceil(Math.max(leadTimeH.value, castPeriodH))).reverse(),
    casts: casts.value,
  });
}
