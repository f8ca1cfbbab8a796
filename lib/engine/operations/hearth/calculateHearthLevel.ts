import {
  IRON_DENSITY_T_PER_M3,
  KG_PER_TONNE,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  SLAG_DENSITY_T_PER_M3,
} from '@/lib/core/constants';
import { interpolateLinear } from '@/lib/core/interpolation';
import type { Status } from '@/lib/core/status';
import {
  classifyLimitTimes,
  getEarliestLimitTimes,
  listCastClocks,
  type CastClock,
  type LimitTimes,
} from './castClocks';
import {
  getProductionRate,
  listActiveOutflows,
  type HearthEvents,
  type HearthParameters,
} from './hearthEvents';
import { calculateLiquidHeight, HEARTH_AMBER_FRACTION, HEARTH_RED_FRACTION } from './liquidHeight';
import { simulateHearth, type HearthSample } from './simulateHearth';

export const PROJECTION_HOURS = 12;

export interface HearthLevel extends HearthSample {
  /** `topLevelM` in per cent of the tuyere height, rounded down so that 70 and 90 appear at the limits. */
  levelPct: number;
  /** The rate on blast. */
  productionTph: number;
  isCasting: boolean;
  isSlagRunning: boolean;
  isRising: boolean;
  /** The times at which the level reaches 70 % and 90 %. */
  levelTimes: LimitTimes;
  /** The time at which the level reaches 90 % if every taphole closes now and the furnace is on blast. */
  redIfClosedAtMs: number | null;
  /** The times at which `status` turns amber and red, by the level, the clocks and the drilling time. */
  statusTimes: LimitTimes;
  status: Status;
  /** The clock that makes `status` worse than the level alone does, if any. */
  limitingClock: CastClock | null;
  history: HearthSample[];
  projection: HearthSample[];
}

/** Returns the first time at which the top of the slag is at or above `levelM`. */
function findCrossingTime(samples: readonly HearthSample[], levelM: number): number | null {
  const index = samples.findIndex((sample) => sample.topLevelM >= levelM);
  if (index === -1) return null;
  if (index === 0) return samples[0].atMs;
  const [below, above] = [samples[index - 1], samples[index]];
  const fraction = (levelM - below.topLevelM) / (above.topLevelM - below.topLevelM);
  return interpolateLinear(below.atMs, above.atMs, fraction);
}

/** Returns the tonnes of hot metal that, with their slag, raise `topLevelM` to the red level. */
function calculateRemainingCapacity(hearth: HearthParameters, topLevelM: number): number {
  const riseMPerT =
    calculateLiquidHeight(1, IRON_DENSITY_T_PER_M3, hearth) +
    calculateLiquidHeight(hearth.slagKgPerThm / KG_PER_TONNE, SLAG_DENSITY_T_PER_M3, hearth);
  return Math.max(0, HEARTH_RED_FRACTION * hearth.tapholeToTuyereM - topLevelM) / riseMPerT;
}

/**
 * Returns the liquid levels at `nowMs`, their history from the first dry cast, and their projection.
 * `events.dryTimesMs` must hold a time at or before `nowMs`.
 *
 * iron level = max(0, iron made − iron tapped) ÷ 7.0 ÷ (area × porosity)
 * slag layer = residual slag + max(0, slag made − slag tapped) ÷ 2.6 ÷ (area × porosity)
 * Evidence level: derived, with no measured reference; porosity and residual slag are tuned.
 */
export function calculateHearthLevel(
  hearth: HearthParameters,
  events: HearthEvents,
  nowMs: number,
): HearthLevel {
  const endMs = nowMs + PROJECTION_HOURS * MS_PER_HOUR;
  const samples = simulateHearth(hearth, events, Math.min(...events.dryTimesMs), [nowMs, endMs]);
  const history = samples.filter((sample) => sample.atMs <= nowMs);
  const projection = samples.slice(history.length - 1);
  const [current, next] = projection;
  const productionTph = getProductionRate(events, nowMs);

  const levelTimes = {
    amberAtMs: findCrossingTime(projection, HEARTH_AMBER_FRACTION * hearth.tapholeToTuyereM),
    redAtMs: findCrossingTime(projection, HEARTH_RED_FRACTION * hearth.tapholeToTuyereM),
  };
  // A hearth that fills from amber to red faster than a taphole can be drilled turns amber earlier.
  const drillingTimes = {
    amberAtMs: levelTimes.redAtMs === null ? null : levelTimes.redAtMs - hearth.drillTimeMin * MS_PER_MINUTE,
    redAtMs: null,
  };
  const clocks = listCastClocks(events, hearth.tapholeCount);
  const statusTimes = getEarliestLimitTimes([levelTimes, drillingTimes, ...clocks]);
  const status = classifyLimitTimes(statusTimes, nowMs);
  const isLevelLimiting = classifyLimitTimes(levelTimes, nowMs) === status;
  const limitingClock = clocks.find(
    (clock) => !isLevelLimiting && classifyLimitTimes(clock, nowMs) === status,
  );
  const capacityT = calculateRemainingCapacity(hearth, current.topLevelM);

  return {
    ...current,
    levelPct: Math.floor((100 * current.topLevelM) / hearth.tapholeToTuyereM),
    productionTph,
    isCasting: listActiveOutflows(events.iron, nowMs).length > 0,
    isSlagRunning: listActiveOutflows(events.slag, nowMs).length > 0,
    isRising: next.topLevelM > current.topLevelM,
    levelTimes,
    redIfClosedAtMs:
      capacityT < productionTph * PROJECTION_HOURS ? nowMs + (capacityT / productionTph) * MS_PER_HOUR : null,
    statusTimes,
    status,
    limitingClock: limitingClock ?? null,
    history,
    projection,
  };
}

/**
 * Returns the highest whole production rate in t/h that keeps `level` below red until a taphole
 * opens, `drillTimeMin` after `ladlesAtMs`. It assumes that nothing is tapped before then.
 */
export function calculateMaxProductionRate(
  hearth: HearthParameters,
  level: HearthSample,
  ladlesAtMs: number,
): number {
  const closedHours = (ladlesAtMs - level.atMs + hearth.drillTimeMin * MS_PER_MINUTE) / MS_PER_HOUR;
  return Math.floor(calculateRemainingCapacity(hearth, level.topLevelM) / closedHours);
}
