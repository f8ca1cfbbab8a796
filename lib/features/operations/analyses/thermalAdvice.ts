import { buildRecord } from '@/lib/core/records';
import { formatAge } from '@/lib/display/clockTime';
import type { Advice, Figure } from '@/lib/display/figures';
import { describeValue, formatQuantity, formatValue } from '@/lib/display/formatNumber';
import type { MethodNote } from '@/lib/display/methodNote';
import { getUnitLabel } from '@/lib/display/units';
import {
  FORECAST_CAST_COUNT,
  forecastNextCast,
  type ValueForecast,
} from '@/lib/engine/operations/analyses/forecastNextCast';
import {
  ANALYSIS_VALIDITY_MS,
  MIN_USUAL_CAST_COUNT,
  THERMAL_KEYS,
  type ThermalKey,
  type ThermalState,
  type ValueRange,
} from '@/lib/engine/operations/analyses/thermalState';
import { formatSampleValues } from './castQuality';
import type { ThermalEvaluation } from './evaluateThermalState';
import { formatCastName } from './loggedCasts';
import { SAMPLE_INPUTS } from './sampleInputs';
import { formatLimits } from './specification';

const COLD_ACTION = 'Look for a water leak first, then follow the plan for a cooling furnace.';
const HOT_ACTION = 'Check what is already descending before you take fuel off.';
/** The fewest tested ranges from which a hit rate says something. */
const MIN_TESTED_COUNT = 10;

function describeRule({ state, rule, usualRanges }: ThermalState): string {
  const side = state === 'cold' ? 'below' : 'above';
  const range = THERMAL_KEYS.some((key) => usualRanges[key].isFromHistory)
    ? 'the usual range'
    : 'the specification';
  if (rule === 'both') return `The last cast is ${side} ${range} in both silicon and temperature.`;
  if (rule === 'twoCasts') return `The last two casts are each ${side} ${range}.`;
  if (rule === 'incomplete')
    return 'The cast before the last was cold, and the last is not fully analysed yet.';
  const median = formatQuantity(usualRanges.siPct.median, 2, '%');
  return `Silicon is ${state === 'cold' ? 'under half' : 'over twice'} its usual ${median}.`;
}

function describeState(thermal: ThermalState, { redTemperatureC, nowMs }: ThermalEvaluation): Advice | null {
  const { state, latest } = thermal;
  const age = formatAge(latest.atMs, nowMs);
  const ageNote =
    nowMs - latest.atMs > ANALYSIS_VALIDITY_MS
      ? ` That was ${age}, and the furnace may be unable to cast.`
      : '';
  switch (state) {
    case 'chilled':
      return {
        tone: 'red',
        text: `The hot metal is below ${formatQuantity(redTemperatureC, 0, '°C')}: the hearth may be chilling.${ageNote} ${COLD_ACTION}`,
      };
    case 'cold':
      return { tone: 'amber', text: `${describeRule(thermal)}${ageNote} ${COLD_ACTION}` };
    case 'hot':
      return { tone: 'amber', text: `${describeRule(thermal)} ${HOT_ACTION}` };
    case 'stale':
      return {
        tone: 'neutral',
        text: `The last analysis is ${latest.atMs > nowMs ? age : `from ${age}`}, so it does not tell the state now.`,
      };
    case 'normal':
      return null;
  }
}

/** Returns what the state means and what to do, followed by the last cast's values outside the specification. */
export function listThermalAdvice(evaluation: ThermalEvaluation): Advice[] {
  const { thermal, samples, offSpecificationKeys, limits, nowMs } = evaluation;
  if (!thermal) return [];
  const { cast } = samples[samples.length - 1];
  const stateAdvice = describeState(thermal, evaluation);
  const offValues = offSpecificationKeys.map(
    (key) => `${formatSampleValues(cast.values, [key])} (${formatLimits(key, limits)})`,
  );
  const advice: Advice[] = stateAdvice ? [stateAdvice] : [];
  if (offValues.length > 0 && thermal.state !== 'stale')
    advice.push({
      tone: 'amber',
      text: `${formatCastName(cast, nowMs)} is outside the specification: ${offValues.join(', ')}. Tell the steel shop.`,
    });
  return advice;
}

export function listThermalFigures({ thermal, statusLabel }: ThermalEvaluation): Figure[] {
  return [
    { label: 'Last Si', ...describeValue(thermal && thermal.latest.siPct, 2, '%'), status: statusLabel },
    { label: 'Hot metal', ...describeValue(thermal && thermal.latest.temperatureC, 0, '°C') },
  ];
}

/** Returns one line for a list row, such as "1,468 °C · Si 0.31 % · 35 min ago". */
export function summarizeThermalState({ samples, nowMs }: ThermalEvaluation): string | null {
  const last = samples.at(-1);
  return last
    ? `${formatSampleValues(last.cast.values, ['siPct', 'temperatureC'])} · ${formatAge(last.atMs, nowMs)}`
    : null;
}

export type ExpectedRanges = Partial<
  Record<ThermalKey, ValueRange & Pick<ValueForecast, 'heldCount' | 'testedCount'>>
>;

/** Returns the ranges to expect of the next cast. There are none after a gap, since the errors are those of consecutive casts. */
export function getExpectedRanges({ samples, nowMs }: ThermalEvaluation): ExpectedRanges {
  if (nowMs - (samples.at(-1)?.atMs ?? -Infinity) > ANALYSIS_VALIDITY_MS) return {};
  const forecasts = forecastNextCast(samples.slice(-FORECAST_CAST_COUNT));
  return buildRecord(THERMAL_KEYS, (key) => {
    const forecast = forecasts[key];
    if (!forecast || forecast.halfWidth === null) return undefined;
    const { center, halfWidth, heldCount, testedCount } = forecast;
    return { min: Math.max(0, center - halfWidth), max: center + halfWidth, heldCount, testedCount };
  });
}

/** Returns a text such as "0.26–0.50 %", and how often such a range has held. */
export function listExpectedFigures(ranges: ExpectedRanges): Figure[] {
  return THERMAL_KEYS.flatMap((key) => {
    const range = ranges[key];
    if (!range) return [];
    const { decimals, unit } = SAMPLE_INPUTS[key];
    return {
      label: key === 'siPct' ? 'Next Si, likely' : 'Next temperature, likely',
      value: `${formatValue(range.min, decimals, unit)}–${formatValue(range.max, decimals, unit)}`,
      unit: getUnitLabel(unit),
      note:
        range.testedCount < MIN_TESTED_COUNT
          ? 'Too new to say how often it holds'
          : `Held ${range.heldCount} of ${range.testedCount} times`,
    };
  });
}

/** Says what the grey band is, and what the expected range can and cannot tell. */
export function describeThermalBasis(
  { thermal, samples, nowMs }: ThermalEvaluation,
  ranges: ExpectedRanges,
): string {
  const keys = THERMAL_KEYS.filter((key) => samples.some((sample) => sample[key] !== null));
  const specificationKeys = keys.filter((key) => !thermal?.usualRanges[key].isFromHistory);
  const scope =
    specificationKeys.length === keys.length
      ? 'Grey'
      : `Grey is your own usual range, but for ${specificationKeys[0] === 'siPct' ? 'silicon' : 'temperature'} it`;
  const band =
    specificationKeys.length === 0
      ? 'Grey is your own usual range.'
      : `${scope} is the specification, until ${MIN_USUAL_CAST_COUNT} earlier casts are analysed.`;
  const hasRange = THERMAL_KEYS.some((key) => ranges[key]);
  if (!hasRange && nowMs - (thermal?.latest.atMs ?? nowMs) > ANALYSIS_VALIDITY_MS) return band;
  return `${band} ${hasRange ? 'The expected range gives no early warning of a chill.' : 'A range for the next cast needs about 36 analysed casts.'}`;
}

export const THERMAL_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Cold, normal or hot',
    evidence: 'derived',
    text: 'Each cast counts once, as the mean of its samples. The usual range is the 10th to 90th percentile of the 100 casts before it, or the specification with fewer than 24. Cold: the last cast is below it in both silicon and temperature, or the last two are each below it in either, or silicon is under half its median. Hot is the mirror, with twice the median. On three furnaces, the cast after a cold one was low 40 to 54 % of the time, against 9 to 14 % otherwise.',
  },
  {
    title: 'Red, and the age of an analysis',
    evidence: 'practice',
    text: 'A cast below the red limit, typically 1,430 °C, is red whatever the history. After 4 hours without an analysis, normal and hot turn grey. Cold and red stay, because a chilled furnace may be unable to cast.',
  },
  {
    title: 'The next cast',
    evidence: 'derived',
    text: 'The centre follows from the last cast and the medians of the last 24. The range is the 80th percentile of the last 100 errors between casts at most 4 hours apart. On 982 casts of one furnace it held 80 % of the time, and was only a little better than repeating the last cast. It foresaw none of 623 sudden falls in silicon.',
    formula:
      'Si = median + 0.6 × (last Si − median)\nT = median + 0.5 × (last T − median) + 20 × (last Si − median Si)',
  },
  {
    title: 'Burden changes',
    evidence: 'derived',
    text: 'A change is marked when the charges that fill the working volume have descended, later for every delay. The time is not validated and is probably short: 5 to 8 hours is usually quoted. A change of injection acts at once.',
  },
];
