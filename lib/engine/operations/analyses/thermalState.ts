import { roundToDecimals } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { calculatePercentile } from '@/lib/core/statistics';

/** The means of one cast's samples. */
export interface ThermalSample {
  atMs: number;
  siPct: number | null;
  temperatureC: number | null;
}

export const THERMAL_KEYS = ['siPct', 'temperatureC'] as const;
export type ThermalKey = (typeof THERMAL_KEYS)[number];

export interface ValueRange {
  min: number;
  max: number;
}

export interface UsualRange extends ValueRange {
  median: number;
  /** Whether the range is from the casts. With too few, it is the specification. */
  isFromHistory: boolean;
}

export interface ThermalLimits extends Record<ThermalKey, ValueRange> {
  redTemperatureC: number;
}

export interface ThermalState {
  /** `stale` is a normal or hot state without a recent analysis. */
  state: 'chilled' | 'cold' | 'normal' | 'hot' | 'stale';
  /** The rule that gives a cold or hot state. `incomplete` keeps a cold state until the last cast has the value that was low. */
  rule: 'both' | 'twoCasts' | 'silicon' | 'incomplete' | null;
  /** The latest of each value, from the last cast or from one shortly before it. */
  latest: ThermalSample;
  /** The ranges that the last cast is judged by. */
  usualRanges: Record<ThermalKey, UsualRange>;
}

const THERMAL_DECIMALS: Record<ThermalKey, number> = { siPct: 2, temperatureC: 0 };
export const USUAL_CAST_COUNT = 100;
export const MIN_USUAL_CAST_COUNT = 24;
/** An analysis describes the hearth for this long. */
export const ANALYSIS_VALIDITY_MS = 4 * MS_PER_HOUR;

/** Returns the 10th to 90th percentile and the median of the last 100 of `values`, or null for fewer than 24. */
export function calculateUsualRange(values: readonly number[]): (ValueRange & { median: number }) | null {
  if (values.length < MIN_USUAL_CAST_COUNT) return null;
  const [min, median, max] = [10, 50, 90].map((percentile) =>
    calculatePercentile(values.slice(-USUAL_CAST_COUNT), percentile),
  );
  return { min, median, max };
}

function getUsualRanges(
  earlier: readonly ThermalSample[],
  limits: ThermalLimits,
): Record<ThermalKey, UsualRange> {
  return buildRecord(THERMAL_KEYS, (key) => {
    const range = calculateUsualRange(earlier.flatMap((sample) => sample[key] ?? []));
    const { min, max } = limits[key];
    return range
      ? { ...range, isFromHistory: true }
      : { min, max, median: (min + max) / 2, isFromHistory: false };
  });
}

/** Returns −1 below `range`, 1 above it and otherwise 0, comparing the numbers as they are displayed. */
export function compareWithRange(value: number | null, key: ThermalKey, { min, max }: ValueRange): number {
  if (value === null) return 0;
  const [shown, shownMin, shownMax] = [value, min, max].map((number) =>
    roundToDecimals(number, THERMAL_DECIMALS[key]),
  );
  return Number(shown > shownMax) - Number(shown < shownMin);
}

/**
 * Classifies the last of `samples`, which are oldest first and each have a value.
 * Cold: it is below the usual range in both values, or the last two are each below it in either, or its
 * silicon is under half the median. Hot mirrors that, with twice the median. Chilled: below `redTemperatureC`.
 * It holds for casts at most 4 h old. Evidence level: derived, and practice for the red limit.
 */
export function classifyThermalState(
  samples: readonly ThermalSample[],
  limits: ThermalLimits,
  nowMs: number,
): ThermalState | null {
  const last = samples.at(-1);
  if (!last) return null;
  // The temperature is known before the laboratory reports, and must not clear a state that silicon gave.
  const recent = samples.slice(-2).filter(({ atMs }) => last.atMs - atMs <= ANALYSIS_VALIDITY_MS);
  const latest = { atMs: last.atMs, ...buildRecord(THERMAL_KEYS, (key) => last[key] ?? recent[0][key]) };
  const usualRanges = getUsualRanges(samples.slice(0, -1), limits);
  const positions = THERMAL_KEYS.map((key) => compareWithRange(last[key], key, usualRanges[key]));
  const previous = samples.at(-2);
  const previousRanges = getUsualRanges(samples.slice(0, -2), limits);
  const previousPositions = THERMAL_KEYS.map((key) =>
    compareWithRange(previous?.[key] ?? null, key, previousRanges[key]),
  );

  function findRule(side: -1 | 1): ThermalState['rule'] {
    if (positions.every((position) => position === side)) return 'both';
    if (positions.includes(side) && previousPositions.includes(side)) return 'twoCasts';
    const limitPct = usualRanges.siPct.median * 2 ** side;
    return latest.siPct !== null && Math.sign(latest.siPct - limitPct) === side ? 'silicon' : null;
  }

  const basis = { latest, usualRanges };
  if (latest.temperatureC !== null && Math.round(latest.temperatureC) < limits.redTemperatureC)
    return { ...basis, state: 'chilled', rule: null };
  // A cast that lacks a value does not clear a cold state that the same value gave.
  const awaitsLowValue =
    recent.length === 2 &&
    THERMAL_KEYS.some((key, index) => last[key] === null && previousPositions[index] < 0);
  const earlier = awaitsLowValue ? classifyThermalState(samples.slice(0, -1), limits, nowMs) : null;
  const coldRule = findRule(-1) ?? (earlier?.state === 'cold' ? 'incomplete' : null);
  if (coldRule) return { ...basis, state: 'cold', rule: coldRule };
  if (nowMs - last.atMs > ANALYSIS_VALIDITY_MS || last.atMs > nowMs)
    return { ...basis, state: 'stale', rule: null };
  const hotRule = findRule(1);
  return { ...basis, state: hotRule ? 'hot' : 'normal', rule: hotRule };
}
