import { MS_PER_DAY } from '@/lib/core/constants';
import { calculateMedian } from '@/lib/core/statistics';
import { isFutureTime } from '@/lib/engine/operations/cooling/readingAge';
import {
  analyzeWearReading,
  validateThermocoupleReadings,
  type ReadingAnalysis,
  type ReadingFault,
  type WearPointModel,
  type WearReading,
} from './analyzeWearReading';

/** The few readings of a point's campaign that decide its condition. */
export interface WearHistory {
  /** The reading with the least low bound. */
  thinnest: WearReading | null;
  /** The reading with the least estimate. */
  mostWorn: WearReading | null;
  /** The first reading at the hot sensor's highest temperature. */
  hottest: WearReading | null;
  /** The time of the first usable reading or past high. */
  firstMs: number | null;
  /** The start and end of the last run of usable readings that has no long gap. */
  run: { startMs: number; endMs: number } | null;
  /** The latest time up to which a past high was declared. */
  coveredUntilMs: number | null;
  /** The cooler resistances of the first month, and after it only their median. */
  baseline: { startMs: number; resistances: number[] } | null;
  /** The readings that the current alarms and faults follow from, oldest first. No past high is among them. */
  recent: WearReading[];
}

export const EMPTY_WEAR_HISTORY: WearHistory = {
  thinnest: null,
  mostWorn: null,
  hottest: null,
  firstMs: null,
  run: null,
  coveredUntilMs: null,
  baseline: null,
  recent: [],
};

/** The wall can wear unseen in a longer gap between readings, which then needs a past high of its own. */
const MAX_HISTORY_GAP_MS = 7 * MS_PER_DAY;
/** How long a jump keeps a sensor suspect, and how long an unchanged one takes to become so. */
export const FAULT_WINDOW_MS = 3 * MS_PER_DAY;
const BASELINE_DURATION_MS = 30 * MS_PER_DAY;

/** Returns whether the hot sensor, on which the result rests, worked. */
export function hasUsableHotSensor(fault: ReadingFault | null): boolean {
  return fault !== 'hotMissing' && fault !== 'hotBelowWater' && fault !== 'reversed';
}

/** Returns (cold sensor − water) ÷ flux in m²·K/W for a valid pair, and otherwise null. An air gap raises it. */
export function calculateCoolerResistance(
  point: WearPointModel,
  reading: WearReading,
  { isotherm, fault }: ReadingAnalysis,
): number | null {
  const isValidPair = point.coldDepthM !== null && fault === null;
  return isValidPair && isotherm && reading.coldC !== null
    ? (reading.coldC - reading.waterC) / isotherm.fluxWPerM2
    : null;
}

/** Returns the index of the last reading that is at least `FAULT_WINDOW_MS` before `readings[endIndex]`, or 0. */
export function findWindowStart(readings: readonly WearReading[], endIndex: number): number {
  let index = endIndex;
  while (index > 0 && readings[endIndex].atMs - readings[index].atMs < FAULT_WINDOW_MS) index -= 1;
  return index;
}

export function findLastIndex<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  let index = items.length - 1;
  while (index >= 0 && !isMatch(items[index])) index -= 1;
  return index;
}

/**
 * Keeps the days before the last reading, before the last faultless one and before the last with a usable
 * hot sensor, and the last stave flux and shell temperature: their alarms stand until they are read again.
 */
function selectRecentReadings(
  point: WearPointModel,
  readings: readonly WearReading[],
  nowMs: number,
): WearReading[] {
  const windowEnds = [
    readings.length - 1,
    findLastIndex(readings, ({ atMs }) => !isFutureTime(atMs, nowMs)),
    findLastIndex(readings, (reading) => analyzeWearReading(point, reading).fault === null),
    findLastIndex(readings, (reading) => hasUsableHotSensor(validateThermocoupleReadings(point, reading))),
  ].filter((index) => index >= 0);
  const indexes = new Set([
    findLastIndex(readings, ({ staveFluxKwPerM2 }) => staveFluxKwPerM2 !== null),
    findLastIndex(readings, ({ shellC }) => shellC !== null),
  ]);
  for (const endIndex of windowEnds)
    for (let index = findWindowStart(readings, endIndex); index <= endIndex; index += 1) indexes.add(index);
  return readings.filter((_, index) => indexes.has(index));
}

function extendBaseline(
  baseline: WearHistory['baseline'],
  atMs: number,
  resistance: number | null,
): WearHistory['baseline'] {
  if (resistance === null) return baseline;
  if (!baseline) return { startMs: atMs, resistances: [resistance] };
  const { startMs, resistances } = baseline;
  if (atMs - startMs <= BASELINE_DURATION_MS) return { startMs, resistances: [...resistances, resistance] };
  return resistances.length > 1 ? { startMs, resistances: [calculateMedian(resistances)] } : baseline;
}

/** Returns `history` with `readings` added. They are oldest first, and later than every reading in `history`. */
export function extendWearHistory(
  point: WearPointModel,
  history: WearHistory,
  readings: readonly WearReading[],
  nowMs: number,
): WearHistory {
  let { thinnest, mostWorn, hottest, firstMs, run, coveredUntilMs, baseline } = history;
  let minLowBoundM = (thinnest && analyzeWearReading(point, thinnest).isotherm?.lowBoundM) ?? Infinity;
  let minEstimateM = (mostWorn && analyzeWearReading(point, mostWorn).isotherm?.estimateM) ?? Infinity;
  for (const reading of readings) {
    const analysis = analyzeWearReading(point, reading);
    const { isotherm, fault } = analysis;
    const { atMs, hotC, coversUntilMs } = reading;
    if (!isotherm) continue;
    if (isotherm.lowBoundM < minLowBoundM) [thinnest, minLowBoundM] = [reading, isotherm.lowBoundM];
    if (isotherm.estimateM < minEstimateM) [mostWorn, minEstimateM] = [reading, isotherm.estimateM];
    if (!hasUsableHotSensor(fault)) continue;
    if ((hotC ?? 0) > (hottest?.hotC ?? 0)) hottest = reading;
    firstMs ??= atMs;
    if (coversUntilMs === undefined) {
      run = { startMs: run && atMs - run.endMs <= MAX_HISTORY_GAP_MS ? run.startMs : atMs, endMs: atMs };
      baseline = extendBaseline(baseline, atMs, calculateCoolerResistance(point, reading, analysis));
    } else if (fault !== 'coldMissing' && fault !== 'coldBelowWater') {
      coveredUntilMs = Math.max(coveredUntilMs ?? -Infinity, coversUntilMs);
    }
  }
  const logReadings = [
    ...history.recent,
    ...readings.filter(({ coversUntilMs }) => coversUntilMs === undefined),
  ];
  return {
    thinnest,
    mostWorn,
    hottest,
    firstMs,
    run,
    coveredUntilMs,
    baseline,
    recent: selectRecentReadings(point, logReadings, nowMs),
  };
}

/** Returns whether readings or past highs cover the whole time since the lining was new at `liningStartMs`. */
export function isHistoryComplete(
  { run, coveredUntilMs, firstMs }: WearHistory,
  liningStartMs: number | null,
): boolean {
  if (!run) return coveredUntilMs !== null;
  // Readings from before the stated start contradict it.
  const isStartValid = liningStartMs !== null && (firstMs ?? Infinity) >= liningStartMs - MAX_HISTORY_GAP_MS;
  const knownUntilMs = Math.max(coveredUntilMs ?? -Infinity, isStartValid ? liningStartMs : -Infinity);
  return run.startMs - knownUntilMs <= MAX_HISTORY_GAP_MS;
}
