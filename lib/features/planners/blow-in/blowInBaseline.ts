import { MS_PER_HOUR } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import type { Figure } from '@/lib/display/figures';
import { formatNumber } from '@/lib/display/formatNumber';
import { BLOW_IN_INPUT_KEYS, type BlowInValues } from '@/lib/engine/planners/blow-in/blowInInputs';
import type { BlowInResult } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import { forecastBlowIn, type BlowInForecast } from '@/lib/engine/planners/blow-in/forecastBlowIn';
import { findOverrideValue } from '@/lib/engine/planners/common/overrides';
import { resolveFurnaceBurden, type PlanBasis } from '@/lib/features/planners/common/planBasis';
import { formatClockTime } from '@/lib/features/planners/common/planTime';
import { describeActions } from '@/lib/features/planners/common/timelineEntry';
import type { Baseline, BlowInPlan } from '@/lib/storage/tables/planners/plans';
import { buildBlowInTimeline } from './blowInTimeline';

export type ActualBlast = readonly (number | null)[];

const SPARE_LOG_HOUR_COUNT = 3;

export const EDITED_SINCE_LIGHT_UP_TEXT =
  'The plan has been edited since light-up. The forecast still compares with the plan that was stored then.';

/** Returns the clock time of hour 0: the actual light-up once it is set, and before that the planned one. */
export function getLightUpTime(plan: BlowInPlan): string | null {
  return plan.baseline?.lightUpAt ?? plan.scheduledAt;
}

/** Returns the record of `plan` as it stands, which later edits of the plan or the furnace never change. */
export function createBaseline(
  plan: BlowInPlan,
  basis: PlanBasis,
  values: BlowInValues,
  result: BlowInResult,
  lightUpAt: string,
): Baseline {
  return {
    lightUpAt,
    furnaceBurden: resolveFurnaceBurden(basis.furnaceBurden),
    inputs: values,
    overrides: plan.overrides,
    timeline: buildBlowInTimeline({ purpose: plan.purpose, values }, result).map(
      ({ timeH: hour, actions }) => ({
        hour,
        action: describeActions(actions),
        blastNm3min: result.hours[hour].blastNm3min.value,
      }),
    ),
    predictions: {
      firstSlagH: result.firstSlagH,
      firstCastH: result.firstCastH,
      siPct: result.firstSiPct.value,
      hmTempC: result.firstTempC.value,
      dailyT: result.days.map((day) => day.outputT.value),
      cokeRateKgThm: result.days[0].cokeKgPerThm,
    },
  };
}

export function isEditedSinceLightUp(
  baseline: Baseline,
  { overrides }: BlowInPlan,
  values: BlowInValues,
): boolean {
  return (
    BLOW_IN_INPUT_KEYS.some((key) => baseline.inputs[key] !== values[key]) ||
    overrides.length !== baseline.overrides.length ||
    overrides.some((override) => findOverrideValue(baseline.overrides, override) !== override.value)
  );
}

export function forecastFromBaseline(baseline: Baseline, actualBlastNm3min: ActualBlast): BlowInForecast {
  const blastNm3min = baseline.timeline.map((entry) => entry.blastNm3min);
  return forecastBlowIn({ ...baseline.predictions, blastNm3min }, actualBlastNm3min);
}

/** Returns `result` with its first slag and its casts at the times that the logged blast forecasts. */
export function followActualBlast(plan: BlowInPlan, result: BlowInResult): BlowInResult {
  const actualBlastNm3min = listActualBlast(plan);
  if (actualBlastNm3min.length === 0) return result;
  const blastNm3min = result.hours.map((entry) => entry.blastNm3min.value);
  const { firstSlagH, firstCastH, forecastTime } = forecastBlowIn(
    { ...result, blastNm3min },
    actualBlastNm3min,
  );
  const casts = result.casts.map((cast) => ({
    ...cast,
    timeH: { ...cast.timeH, value: forecastTime(cast.timeH.value) },
  }));
  return { ...result, firstSlagH, firstCastH, casts };
}

/** Returns `plan` with `blastNm3min` logged for `hour`. Null removes the entry. */
export function logActualBlast(plan: BlowInPlan, hour: number, blastNm3min: number | null): BlowInPlan {
  return { ...plan, actualBlastByHour: { ...plan.actualBlastByHour, [hour]: blastNm3min } };
}

/** Returns the logged blast by hour since light-up, up to the last entry. Null is an hour without one. */
export function listActualBlast({ actualBlastByHour }: BlowInPlan): ActualBlast {
  const hours = Object.keys(actualBlastByHour)
    .filter((hour) => actualBlastByHour[hour] !== null)
    .map(Number);
  return Array.from({ length: Math.max(-1, ...hours) + 1 }, (_, hour) => actualBlastByHour[hour] ?? null);
}

export function clearLightUp(plan: BlowInPlan): BlowInPlan {
  return {
    ...plan,
    baseline: null,
    actualBlastByHour: buildRecord(getKeys(plan.actualBlastByHour), () => null),
  };
}

/** Returns the stored and the forecast time of the first slag, and then of the first cast. */
export function listForecastFigures(
  { lightUpAt, predictions }: Baseline,
  forecast: BlowInForecast,
): Figure[] {
  const describeTime = (label: string, timeH: number): Figure => ({
    label,
    value: formatNumber(timeH, 1),
    unit: 'h',
    note: formatClockTime(lightUpAt, timeH),
  });
  return [
    describeTime('First slag, plan', predictions.firstSlagH),
    describeTime('First slag, forecast', forecast.firstSlagH),
    describeTime('First cast, plan', predictions.firstCastH),
    describeTime('First cast, forecast', forecast.firstCastH),
  ];
}

export function listPinnedForecast(baseline: Baseline, actualBlastNm3min: ActualBlast): Figure[] {
  return listForecastFigures(baseline, forecastFromBaseline(baseline, actualBlastNm3min)).slice(-2);
}

/** Returns the hours to offer for entry: the elapsed ones within the plan, and a few after the last entry. */
export function countLogHours(baseline: Baseline, actualBlastNm3min: ActualBlast, nowMs: number): number {
  const elapsedHourCount = Math.ceil((nowMs - Date.parse(baseline.lightUpAt)) / MS_PER_HOUR);
  return Math.max(
    Math.min(elapsedHourCount, baseline.timeline.length),
    actualBlastNm3min.length + SPARE_LOG_HOUR_COUNT,
  );
}
