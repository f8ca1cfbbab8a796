import { roundToDecimals } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { calculateMedian } from '@/lib/core/statistics';

const MAX_RISE_POINTS = 0.8;
const BASELINE_FROM_MS = 72 * MS_PER_HOUR;
const BASELINE_UNTIL_MS = 6 * MS_PER_HOUR;
const MIN_BASELINE_COUNT = 2;
/** 1 kg of hydrogen is 11.1 Nm³. About 55 % of it leaves unused, in about 1,550 Nm³ of top gas per tonne. */
const POINTS_PER_KG_HYDROGEN = 0.4;

export interface HydrogenReading {
  atMs: number;
  h2Pct: number;
  /** The hydrogen that the injectants bring, or null when they are unknown. */
  injectedKgPerThm: number | null;
}

export interface HydrogenRise {
  h2Pct: number;
  baselinePct: number;
}

/**
 * Returns the rise when `reading` is more than 0.8 points above the median of those of `history` from 72 h to
 * 6 h before it, beyond what added injection explains. Null does not rule out a leak: a small one does not show.
 * Evidence level: derived.
 */
export function detectHydrogenRise(
  reading: HydrogenReading,
  history: readonly HydrogenReading[],
): HydrogenRise | null {
  const baseline = history.filter(
    ({ atMs }) => atMs >= reading.atMs - BASELINE_FROM_MS && atMs <= reading.atMs - BASELINE_UNTIL_MS,
  );
  if (baseline.length < MIN_BASELINE_COUNT) return null;
  const baselinePct = calculateMedian(baseline.map(({ h2Pct }) => h2Pct));
  const injections = baseline.flatMap(({ injectedKgPerThm }) => injectedKgPerThm ?? []);
  const addedKgPerThm =
    reading.injectedKgPerThm === null || injections.length === 0
      ? 0
      : Math.max(0, reading.injectedKgPerThm - calculateMedian(injections));
  const risePoints = reading.h2Pct - baselinePct - POINTS_PER_KG_HYDROGEN * addedKgPerThm;
  return roundToDecimals(risePoints, 2) > MAX_RISE_POINTS ? { h2Pct: reading.h2Pct, baselinePct } : null;
}
