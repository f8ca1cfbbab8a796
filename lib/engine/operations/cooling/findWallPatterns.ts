import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { calculateMedian } from '@/lib/core/statistics';
import { QUADRANTS, UPPER_ZONES, type CoolingZone, type Quadrant } from './coolingZones';
import { MAX_READING_AGE_MS } from './readingAge';

/** The usable loads of one circuit above the tuyeres, oldest first. */
export interface WallSeries {
  zone: CoolingZone;
  quadrant: Quadrant | null;
  areaM2: number;
  /** The load samples. For a rise too small to measure, `loadKw` is an upper bound. */
  samples: readonly { atMs: number; loadKw: number; isUpperEnd: boolean }[];
}

export type WallPattern = { ratio: number } & (
  | { kind: 'hotQuadrant' | 'coldQuadrant' | 'spike'; zone: CoolingZone; quadrant: Quadrant | null }
  | { kind: 'workingWall' | 'inactiveWall' }
);

const HIGH_RATIO = 1.5;
const LOW_RATIO = 0.6;
const LASTING_DAY_INDEXES = [0, 1, 2];
const BASELINE_DAY_COUNT = 30;
const MIN_BASELINE_DAY_COUNT = 7;
/** The days of readings that the patterns need. */
export const PATTERN_DAY_COUNT = LASTING_DAY_INDEXES.length + BASELINE_DAY_COUNT;
/** Daily scatter reaches 1.6 times the median, so a spike must exceed it clearly and then return inside it. */
const SPIKE = { peakRatio: 2, fadedRatio: 1.3, maxDurationMs: 12 * MS_PER_HOUR };

interface DailySeries extends WallSeries {
  /** The mean load by the number of days before the last reading. */
  dailyLoadsKw: (number | undefined)[];
  /** The median of the daily loads before the last three days. */
  baselineKw: number | null;
}

/** Returns each of four fluxes divided by the median of the other three. */
export function assessQuadrantAsymmetry(fluxes: readonly number[]): number[] {
  return fluxes.map((flux, index) => flux / calculateMedian(fluxes.filter((_, other) => other !== index)));
}

function summarizeDays(series: WallSeries, lastMs: number): DailySeries {
  const sums: number[] = [];
  const counts: number[] = [];
  for (const { atMs, loadKw } of series.samples) {
    const dayIndex = Math.round((lastMs - atMs) / MS_PER_DAY);
    if (dayIndex >= PATTERN_DAY_COUNT) continue;
    sums[dayIndex] = (sums[dayIndex] ?? 0) + loadKw;
    counts[dayIndex] = (counts[dayIndex] ?? 0) + 1;
  }
  const dailyLoadsKw = sums.map((sum, dayIndex) => sum / counts[dayIndex]);
  // `filter` skips the holes that days without a reading leave.
  const earlierLoadsKw = dailyLoadsKw.filter((_, dayIndex) => dayIndex >= LASTING_DAY_INDEXES.length);
  const baselineKw = earlierLoadsKw.length >= MIN_BASELINE_DAY_COUNT ? calculateMedian(earlierLoadsKw) : null;
  return { ...series, dailyLoadsKw, baselineKw };
}

/** Returns Σ load ÷ Σ divisor over the `group` members that have both, or null if none has. */
function divideSums(
  group: readonly DailySeries[],
  getLoad: (series: DailySeries) => number | undefined,
  getDivisor: (series: DailySeries) => number | null,
): number | null {
  const members = group.filter((series) => getLoad(series) !== undefined && getDivisor(series) !== null);
  if (members.length === 0) return null;
  return (
    sumBy(members, (series) => getLoad(series) ?? 0) / sumBy(members, (series) => getDivisor(series) ?? 0)
  );
}

function findQuadrantPatterns(
  zone: CoolingZone,
  allSeries: readonly DailySeries[],
  lastMs: number,
): WallPattern[] {
  const groups = QUADRANTS.map((quadrant) =>
    allSeries.filter((series) => series.zone === zone && series.quadrant === quadrant),
  );
  function listRatios(getLoad: (series: DailySeries) => number | undefined): number[] {
    const fluxes = groups.flatMap((group) => divideSums(group, getLoad, ({ areaM2 }) => areaM2) ?? []);
    return fluxes.length === QUADRANTS.length
      ? assessQuadrantAsymmetry(fluxes).map((ratio) => roundToDecimals(ratio, 2))
      : [];
  }
  const latestRatios = listRatios(
    ({ samples }) => samples.filter(({ atMs }) => lastMs - atMs <= MAX_READING_AGE_MS).at(-1)?.loadKw,
  );
  const dailyRatios = LASTING_DAY_INDEXES.map((dayIndex) =>
    listRatios(({ dailyLoadsKw }) => dailyLoadsKw[dayIndex]),
  );
  return latestRatios.flatMap((ratio, index): WallPattern[] => {
    const pattern = { zone, quadrant: QUADRANTS[index], ratio };
    const isMeasured = groups[index].some(({ samples }) => samples.at(-1)?.isUpperEnd === false);
    if (ratio > HIGH_RATIO && isMeasured) return [{ kind: 'hotQuadrant', ...pattern }];
    const isLasting = dailyRatios.every((ratios) => ratios[index] < LOW_RATIO);
    return ratio < LOW_RATIO && isLasting ? [{ kind: 'coldQuadrant', ...pattern }] : [];
  });
}

function findWholeWallPatterns(allSeries: readonly DailySeries[]): WallPattern[] {
  const groups = [...QUADRANTS, null]
    .map((quadrant) => allSeries.filter((series) => series.quadrant === quadrant))
    .filter((group) => group.length > 0);
  const getRatio = (group: readonly DailySeries[], dayIndex: number): number | null =>
    divideSums(
      group,
      ({ dailyLoadsKw }) => dailyLoadsKw[dayIndex],
      ({ baselineKw }) => baselineKw,
    );
  const ratios = groups.flatMap((group) => LASTING_DAY_INDEXES.map((dayIndex) => getRatio(group, dayIndex)));
  const ratio = getRatio(allSeries, 0);
  if (ratio === null) return [];
  if (ratios.every((value) => value !== null && value > HIGH_RATIO)) return [{ kind: 'workingWall', ratio }];
  return ratios.every((value) => value !== null && value < LOW_RATIO)
    ? [{ kind: 'inactiveWall', ratio }]
    : [];
}

/** Returns the highest spike of the last day that has faded again, if there is one. */
function findSpikes(allSeries: readonly DailySeries[], lastMs: number): WallPattern[] {
  const spikes = allSeries.flatMap(({ zone, quadrant, samples, baselineKw }): WallPattern[] => {
    if (baselineKw === null) return [];
    const daySamples = samples.filter(({ atMs }) => lastMs - atMs <= MS_PER_DAY);
    const hasFaded = (peakMs: number): boolean =>
      daySamples.some(
        ({ atMs, loadKw }) =>
          atMs > peakMs && atMs - peakMs <= SPIKE.maxDurationMs && loadKw < SPIKE.fadedRatio * baselineKw,
      );
    return daySamples
      .filter(
        ({ atMs, loadKw, isUpperEnd }) =>
          !isUpperEnd && loadKw > SPIKE.peakRatio * baselineKw && hasFaded(atMs),
      )
      .map(({ loadKw }) => ({ kind: 'spike', zone, quadrant, ratio: loadKw / baselineKw }));
  });
  return spikes.sort((first, second) => second.ratio - first.ratio).slice(0, 1);
}

/** Returns what the heat loads above the tuyeres suggest, as of the last reading. Evidence level: practice. */
export function findWallPatterns(wallSeries: readonly WallSeries[]): WallPattern[] {
  const lastMs = Math.max(...wallSeries.flatMap(({ samples }) => samples.at(-1)?.atMs ?? []));
  const allSeries = wallSeries.map((series) => summarizeDays(series, lastMs));
  return [
    ...UPPER_ZONES.flatMap((zone) => findQuadrantPatterns(zone, allSeries, lastMs)),
    ...findWholeWallPatterns(allSeries),
    ...findSpikes(allSeries, lastMs),
  ];
}
