import { roundToDecimals } from '@/lib/core/arithmetic';
import { MS_PER_DAY, THOUSAND } from '@/lib/core/constants';
import { calculateMedian } from '@/lib/core/statistics';
import {
  analyzeWearReading,
  validateThermocoupleReadings,
  type ReadingAnalysis,
  type WearPointModel,
  type WearReading,
} from './analyzeWearReading';
import { calculateColdFaceTemperature, calculatePairHeatFlux, IRON_FREEZING_C } from './conduction';
import { calculateDailyRise, listSensorFaults, type SensorFault } from './sensorChanges';
import {
  calculateCoolerResistance,
  findLastIndex,
  hasUsableHotSensor,
  type WearHistory,
} from './wearHistory';
import { WEAR_LEVELS, type WearLevel, type WearLimits } from './wearLimits';

export interface WearAlarm {
  kind: keyof WearLimits | 'molten' | 'newHigh' | 'lostAfterRise' | 'airGap';
  level: WearLevel;
  value: number;
  /** The alarm's limit, or null when it has none. */
  limit: number | null;
  /** The time of the reading that raised it. */
  atMs: number;
}

/** A faster rise means that the lining has not reached a steady state. */
export const TRANSIENT_RISE_C = 10;
const AIR_GAP_RATIO = 1.3;

/** Returns the alarm of the worst level whose limit `value` passes, as displayed. */
export function checkWearLimits(
  kind: keyof WearLimits,
  value: number | null,
  limits: WearLimits,
  atMs: number,
): WearAlarm[] {
  if (value === null) return [];
  const displayedValue = roundToDecimals(value, kind === 'fluxKwPerM2' ? 1 : 0);
  const alarms = WEAR_LEVELS.flatMap((level) => {
    const limit = limits[kind][level];
    if (limit === undefined) return [];
    return (kind === 'carbonMm' ? displayedValue < limit : displayedValue > limit)
      ? { kind, level, value, limit, atMs }
      : [];
  });
  return alarms.slice(-1);
}

export function listReadingFaults(
  point: WearPointModel,
  readings: readonly WearReading[],
  index: number,
): SensorFault[] {
  const { fault } = analyzeWearReading(point, readings[index]);
  const coldFaults = point.coldDepthM === null ? [] : listSensorFaults(readings, index, 'coldC');
  return [
    ...new Set([...(fault ? [fault] : []), ...listSensorFaults(readings, index, 'hotC'), ...coldFaults]),
  ];
}

/** Returns the cold-face temperature from the shallowest usable sensor, or null. */
export function findColdFaceTemperature(
  point: WearPointModel,
  { coldC, waterC }: WearReading,
  { isotherm, fault }: ReadingAnalysis,
): number | null {
  if (!isotherm) return null;
  const { lining, coldDepthM } = point;
  if (coldDepthM === null || coldC === null || coldC <= waterC)
    return calculateColdFaceTemperature(lining, isotherm.sensor, isotherm.fluxWPerM2);
  const coldSensor = { depthM: coldDepthM, temperatureC: coldC };
  // The pair's own flux is the one between its sensors, whatever the stave shows.
  const fluxWPerM2 =
    fault === 'fluxMismatch'
      ? calculatePairHeatFlux(lining, coldSensor, isotherm.sensor)
      : isotherm.fluxWPerM2;
  return calculateColdFaceTemperature(lining, coldSensor, fluxWPerM2);
}

function listReadingAlarms(
  point: WearPointModel,
  readings: readonly WearReading[],
  index: number,
  history: WearHistory,
  limits: WearLimits,
): WearAlarm[] {
  const reading = readings[index];
  const { atMs, hotC, coldC } = reading;
  const analysis = analyzeWearReading(point, reading);
  const { isotherm, fault, isMolten } = analysis;
  const riseC = calculateDailyRise(
    readings,
    index,
    hasUsableHotSensor(fault) || point.coldDepthM === null ? 'hotC' : 'coldC',
  );
  const alarms = [
    ...checkWearLimits('fluxKwPerM2', isotherm && isotherm.fluxWPerM2 / THOUSAND, limits, atMs),
    ...checkWearLimits('coldFaceC', findColdFaceTemperature(point, reading, analysis), limits, atMs),
    ...checkWearLimits('dailyRiseC', riseC, limits, atMs),
  ];
  if (isMolten)
    alarms.push({
      kind: 'molten',
      level: 'stop',
      value: Math.max(hotC ?? 0, coldC ?? 0),
      limit: IRON_FREEZING_C,
      atMs,
    });
  const { hottest, firstMs, baseline } = history;
  const isNewHigh = hottest && hottest.coversUntilMs === undefined && hottest.atMs !== firstMs;
  if (isNewHigh && hottest.atMs <= atMs && atMs - hottest.atMs < MS_PER_DAY)
    alarms.push({
      kind: 'newHigh',
      level: 'amber',
      value: hottest.hotC ?? 0,
      limit: null,
      atMs: hottest.atMs,
    });
  const resistance = calculateCoolerResistance(point, reading, analysis);
  const resistanceRatio =
    baseline && resistance !== null ? resistance / calculateMedian(baseline.resistances) : 0;
  if (resistanceRatio >= AIR_GAP_RATIO)
    alarms.push({ kind: 'airGap', level: 'amber', value: resistanceRatio, limit: null, atMs });
  return alarms;
}

/**
 * Returns the alarms of the last of `readings`. A suspect reading disproves nothing, so the alarms of the
 * readings before it stand too, and so do those of a stave flux or shell temperature that was not read again.
 * The limits have the evidence level practice.
 */
export function listStandingWearAlarms(
  point: WearPointModel,
  readings: readonly WearReading[],
  history: WearHistory,
  limits: WearLimits,
): WearAlarm[] {
  const alarms: WearAlarm[] = [];
  for (let index = readings.length - 1; index >= 0; index -= 1) {
    alarms.push(...listReadingAlarms(point, readings, index, history, limits));
    if (listReadingFaults(point, readings, index).length === 0) break;
  }
  for (const [kind, key] of [
    ['fluxKwPerM2', 'staveFluxKwPerM2'],
    ['shellC', 'shellC'],
  ] as const) {
    const index = findLastIndex(readings, (reading) => reading[key] !== null);
    if (index >= 0) alarms.push(...checkWearLimits(kind, readings[index][key], limits, readings[index].atMs));
  }
  return alarms;
}

/**
 * Returns the red alarm for a hot sensor that was rising when it last worked. `isSkipped` says that the
 * point is overdue although later rounds were made, which is how a dead sensor is entered.
 */
export function listLossAlarms(
  point: WearPointModel,
  readings: readonly WearReading[],
  isSkipped: boolean,
): WearAlarm[] {
  const index = findLastIndex(readings, (reading) =>
    hasUsableHotSensor(validateThermocoupleReadings(point, reading)),
  );
  if (index < 0 || (index === readings.length - 1 && !isSkipped)) return [];
  const { atMs } = readings[index];
  const rises = readings.flatMap((reading, endIndex) =>
    endIndex <= index && atMs - reading.atMs < 2 * MS_PER_DAY
      ? calculateDailyRise(readings, endIndex, 'hotC')
      : [],
  );
  const value = Math.max(...rises);
  return value > TRANSIENT_RISE_C ? [{ kind: 'lostAfterRise', level: 'red', value, limit: null, atMs }] : [];
}
