import { roundToDecimals } from '@/lib/core/arithmetic';
import { MM_PER_M, THOUSAND } from '@/lib/core/constants';
import type { Status } from '@/lib/core/status';
import {
  classifyReadingAge,
  listClockViews,
  MAX_READING_AGE_MS,
  type ReadingAge,
} from '@/lib/engine/operations/cooling/readingAge';
import { analyzeWearReading, type WearPointModel, type WearReading } from './analyzeWearReading';
import { calculateSkullThickness } from './conduction';
import {
  checkWearLimits,
  findColdFaceTemperature,
  listLossAlarms,
  listReadingFaults,
  listStandingWearAlarms,
  TRANSIENT_RISE_C,
  type WearAlarm,
} from './listWearAlarms';
import { calculateDailyRise, type SensorFault } from './sensorChanges';
import { isHistoryComplete, type WearHistory } from './wearHistory';
import { WEAR_LEVELS, type WearLevel, type WearLimits } from './wearLimits';

/** What is known about a point's lining apart from its thermocouples, since its last repair. */
export interface LiningRecord {
  /** The time at which the lining was new or last repaired, if known. */
  startMs: number | null;
  /** Sound carbon found by drilling or left by a repair. */
  measurements: readonly { atMs: number; carbonM: number }[];
}

export interface RemainingCarbon {
  /** The least of the as-built carbon, every measurement and every low bound, rounded down to 10 mm. */
  carbonMm: number;
  source: 'built' | 'measurement' | 'reading';
  /** The least of the as-built lining, every measurement and every estimate. */
  wornFaceM: number;
}

export interface WearCondition {
  /** The status, or null where the evidence does not support green and nothing is amber or red. */
  status: Status | null;
  level: WearLevel | null;
  /** The worst alarm of each kind, worst first. */
  alarms: WearAlarm[];
  /** The remaining carbon. It is null without a usable reading or a measurement. */
  remaining: RemainingCarbon | null;
  latest: { reading: WearReading; fluxKwPerM2: number | null; coldFaceC: number | null } | null;
  /** The skull thickness, or null when the readings do not determine it. */
  skullM: number | null;
  faults: SensorFault[];
  isChanging: boolean;
  isHistoryComplete: boolean;
  age: ReadingAge;
}

interface WearContext {
  limits: WearLimits;
  record: LiningRecord;
  /** The time of the furnace's last round, for any point. */
  lastRoundMs: number;
  /** Readings exist that `history` was built without. */
  hasMissingReadings?: boolean;
  nowMs: number;
}

const CARBON_STEP_MM = 10;

/** Rounds `depthM` down to 10 mm. The first rounding removes the binary residue of a value such as 0.57. */
export function floorToCarbonStep(depthM: number): number {
  return Math.floor(roundToDecimals(depthM * MM_PER_M, 6) / CARBON_STEP_MM) * CARBON_STEP_MM;
}

function calculateRemainingCarbon(
  point: WearPointModel,
  { thinnest, mostWorn }: WearHistory,
  { measurements }: LiningRecord,
): RemainingCarbon | null {
  if (!thinnest && measurements.length === 0) return null;
  const measuredM = Math.min(...measurements.map(({ carbonM }) => carbonM));
  const lowBoundM = (thinnest && analyzeWearReading(point, thinnest).isotherm?.lowBoundM) ?? Infinity;
  const estimateM = (mostWorn && analyzeWearReading(point, mostWorn).isotherm?.estimateM) ?? Infinity;
  const carbonM = Math.min(point.builtCarbonM, measuredM, lowBoundM);
  const boundSource = carbonM === measuredM ? 'measurement' : 'built';
  return {
    carbonMm: floorToCarbonStep(carbonM),
    source: carbonM === lowBoundM ? 'reading' : boundSource,
    wornFaceM: Math.min(point.builtLiningM, measuredM, estimateM),
  };
}

function selectWorstAlarms(alarms: readonly WearAlarm[]): WearAlarm[] {
  const sortedAlarms = [...alarms].sort(
    (first, second) => WEAR_LEVELS.indexOf(second.level) - WEAR_LEVELS.indexOf(first.level),
  );
  return sortedAlarms.filter((alarm) => sortedAlarms.find(({ kind }) => kind === alarm.kind) === alarm);
}

/** Returns the condition of one point. It is green only on a current, faultless reading with a complete history. */
export function classifyHearthWear(
  point: WearPointModel,
  history: WearHistory,
  { limits, record, lastRoundMs, hasMissingReadings, nowMs }: WearContext,
): WearCondition {
  const views = listClockViews(history.recent, nowMs);
  const [readings] = views;
  const lastIndex = readings.length - 1;
  const reading = readings.at(-1);
  const age = classifyReadingAge(history.recent, nowMs);
  const remaining = calculateRemainingCarbon(point, history, record);
  const isSkipped =
    reading !== undefined && age === 'overdue' && lastRoundMs - reading.atMs > MAX_READING_AGE_MS / 2;
  // A thickness that was measured after the loss is the evidence that the sensor can no longer give.
  const lossAlarms = views
    .flatMap((view) => listLossAlarms(point, view, isSkipped))
    .filter((alarm) => !record.measurements.some(({ atMs }) => atMs > alarm.atMs));
  const alarms = selectWorstAlarms([
    ...checkWearLimits('carbonMm', remaining?.carbonMm ?? null, limits, history.thinnest?.atMs ?? nowMs),
    ...lossAlarms,
    ...views.flatMap((view) => listStandingWearAlarms(point, view, history, limits)),
  ]);
  const level = alarms.at(0)?.level ?? null;
  const analysis = reading && analyzeWearReading(point, reading);
  const isotherm = analysis?.isotherm;
  const faults = reading ? listReadingFaults(point, readings, lastIndex) : [];
  const isChanging =
    reading !== undefined && calculateDailyRise(readings, lastIndex, 'hotC') > TRANSIENT_RISE_C;
  const isComplete = !hasMissingReadings && isHistoryComplete(history, record.startMs);
  const isSteady = age === 'current' && faults.length === 0 && !isChanging;

  const hasSkullResult =
    isotherm &&
    remaining &&
    isSteady &&
    isComplete &&
    !reading?.isNearStop &&
    remaining.wornFaceM > point.hotDepthM;
  const alarmStatus = level === 'stop' ? 'red' : level;
  return {
    status: alarmStatus ?? (isSteady && isComplete ? 'green' : null),
    level,
    alarms,
    remaining,
    latest:
      reading && analysis
        ? {
            reading,
            fluxKwPerM2: isotherm ? isotherm.fluxWPerM2 / THOUSAND : null,
            coldFaceC: findColdFaceTemperature(point, reading, analysis),
          }
        : null,
    skullM: hasSkullResult
      ? calculateSkullThickness(point.lining, isotherm.sensor, isotherm.fluxWPerM2, remaining.wornFaceM)
      : null,
    faults,
    isChanging,
    isHistoryComplete: isComplete,
    age,
  };
}
