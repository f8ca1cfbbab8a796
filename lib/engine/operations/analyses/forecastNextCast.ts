import { buildRecord } from '@/lib/core/records';
import { calculateMedian, calculatePercentile } from '@/lib/core/statistics';
import { ANALYSIS_VALIDITY_MS, THERMAL_KEYS, type ThermalKey, type ThermalSample } from './thermalState';

const MEDIAN_CAST_COUNT = 24;
const MIN_MEDIAN_CAST_COUNT = 12;
const ERROR_COUNT = 100;
const MIN_ERROR_COUNT = 24;
const RANGE_PERCENTILE = 80;
/** The share of the last cast's deviation from the median that the next cast keeps. */
const PERSISTENCE: Record<ThermalKey, number> = { siPct: 0.6, temperatureC: 0.5 };
const TEMPERATURE_C_PER_SI_PCT = 20;
/** Absorbs the floating-point error of an error that equals the half-width. */
const TOLERANCE = 1e-9;

/** The casts that `forecastNextCast` can use: the tested ranges, the errors behind them, and their medians. */
export const FORECAST_CAST_COUNT = 2 * ERROR_COUNT + MEDIAN_CAST_COUNT;

export interface ValueForecast {
  center: number;
  /** The half-width of the range, or null until 24 forecasts have been checked against their casts. */
  halfWidth: number | null;
  /** Of the last `testedCount` casts that had a range, `heldCount` fell inside it. */
  heldCount: number;
  testedCount: number;
}

export type CastForecast = Record<ThermalKey, ValueForecast | null>;

/** Returns, for each sample, the expected values of the cast after it. */
function listCenters(samples: readonly ThermalSample[]): Record<ThermalKey, number | null>[] {
  const seen: Record<ThermalKey, number[]> = { siPct: [], temperatureC: [] };
  return samples.map((sample) => {
    const [si, temperature] = THERMAL_KEYS.map((key) => {
      const value = sample[key];
      if (value === null || seen[key].push(value) < MIN_MEDIAN_CAST_COUNT) return null;
      const median = calculateMedian(seen[key].slice(-MEDIAN_CAST_COUNT));
      return { center: median + PERSISTENCE[key] * (value - median), deviation: value - median };
    });
    return {
      siPct: si && si.center,
      temperatureC: temperature && temperature.center + TEMPERATURE_C_PER_SI_PCT * (si?.deviation ?? 0),
    };
  });
}

/** Returns the half-width that the first `count` of `errors` give. */
function calculateHalfWidth(errors: readonly number[], count: number): number | null {
  return count < MIN_ERROR_COUNT
    ? null
    : calculatePercentile(errors.slice(Math.max(0, count - ERROR_COUNT), count), RANGE_PERCENTILE);
}

/**
 * Returns the expected range of the cast after `samples`, which are oldest first. With the medians of the last 24:
 *
 * Si = mSi + 0.6 × (last Si − mSi)
 * T = mT + 0.5 × (last T − mT) + 20 × (last Si − mSi)
 * range = ± the 80th percentile of the last 100 absolute errors between casts at most 4 h apart
 *
 * It holds from 12 casts, and does not foresee a sudden fall. Evidence level: derived.
 */
export function forecastNextCast(samples: readonly ThermalSample[]): CastForecast {
  const centers = listCenters(samples);
  return buildRecord(THERMAL_KEYS, (key) => {
    const center = centers.at(-1)?.[key] ?? null;
    if (center === null) return null;
    const errors: number[] = [];
    for (let index = 1; index < samples.length; index += 1) {
      const [expected, measured] = [centers[index - 1][key], samples[index][key]];
      const isConsecutive = samples[index].atMs - samples[index - 1].atMs <= ANALYSIS_VALIDITY_MS;
      if (isConsecutive && expected !== null && measured !== null) errors.push(Math.abs(measured - expected));
    }
    const firstIndex = Math.max(MIN_ERROR_COUNT, errors.length - ERROR_COUNT);
    const testedErrors = errors.slice(firstIndex);
    const heldErrors = testedErrors.filter(
      (error, offset) => error <= (calculateHalfWidth(errors, firstIndex + offset) ?? 0) + TOLERANCE,
    );
    return {
      center,
      halfWidth: calculateHalfWidth(errors, errors.length),
      heldCount: heldErrors.length,
      testedCount: testedErrors.length,
    };
  });
}
