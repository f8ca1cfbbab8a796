import { divideOrNull, sumBy } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/lib/core/constants';
import { calculateMedian } from '@/lib/core/statistics';

/** The days that a recent figure looks back over, and the fewest of them that must be recorded. */
export const RECENT_DAY_COUNT = 7;
const MIN_RECENT_DAY_COUNT = 3;
/** A day below this fraction of the median rate had a stop that is not logged. */
const MIN_RATE_FRACTION = 0.5;
const AIR_OXYGEN_FRACTION = 0.21;
const OXYGEN_PURITY = 0.995;

interface DayOutput {
  outputT: number;
  onBlastH: number;
}

/** Returns hot metal ÷ calendar days ÷ volume, in t/(m³·d). */
export function calculateProductivity(outputT: number, calendarH: number, volumeM3: number): number | null {
  return divideOrNull(outputT * HOURS_PER_DAY, calendarH * volumeM3);
}

/**
 * Returns tonnes per hour on blast over the recorded `days`, or null for fewer than three. A day with an
 * unlogged stop is left out, because too low a rate would hide a filling hearth.
 * Evidence level: practice.
 */
export function calculateRecentRate(days: readonly DayOutput[]): number | null {
  const producingDays = days.filter(({ outputT, onBlastH }) => outputT > 0 && onBlastH > 0);
  if (producingDays.length < MIN_RECENT_DAY_COUNT) return null;
  const minTph =
    MIN_RATE_FRACTION * calculateMedian(producingDays.map(({ outputT, onBlastH }) => outputT / onBlastH));
  const usedDays = producingDays.filter(({ outputT, onBlastH }) => outputT / onBlastH >= minTph);
  if (usedDays.length < MIN_RECENT_DAY_COUNT) return null;
  return sumBy(usedDays, ({ outputT }) => outputT) / sumBy(usedDays, ({ onBlastH }) => onBlastH);
}

/** Returns the oxygen in the enriched blast above the 21 % of air, in points. */
export function calculateEnrichment(airNm3min: number, oxygenNm3h: number): number | null {
  const oxygenNm3min = oxygenNm3h / MINUTES_PER_HOUR;
  return divideOrNull(100 * (OXYGEN_PURITY - AIR_OXYGEN_FRACTION) * oxygenNm3min, airNm3min + oxygenNm3min);
}

/** Returns the Nm³ of oxygen, from air and enrichment, that `onBlastH` hours of blast bring. */
export function calculateOxygenBlown(airNm3min: number, enrichmentPct: number, onBlastH: number): number {
  const enrichment = enrichmentPct / 100;
  const addedPerAir = enrichment / (OXYGEN_PURITY - AIR_OXYGEN_FRACTION - enrichment);
  return airNm3min * MINUTES_PER_HOUR * onBlastH * (AIR_OXYGEN_FRACTION + OXYGEN_PURITY * addedPerAir);
}

/** Returns `oxygenNm3` × the tonnes per Nm³ of oxygen of `recentDays`, or null for fewer than three of them. */
export function estimateOutputFromBlast(
  oxygenNm3: number,
  recentDays: readonly { outputT: number; oxygenNm3: number }[],
): number | null {
  const days = recentDays.filter((day) => day.outputT > 0 && day.oxygenNm3 > 0);
  if (days.length < MIN_RECENT_DAY_COUNT) return null;
  return (oxygenNm3 * sumBy(days, (day) => day.outputT)) / sumBy(days, (day) => day.oxygenNm3);
}
