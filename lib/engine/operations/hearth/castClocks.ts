import { MS_PER_MINUTE } from '@/lib/core/constants';
import type { Status } from '@/lib/core/status';
import { addBlastTime } from '@/lib/engine/operations/delays/summarizeDelays';
import type { HearthEvents, LiquidEvents } from './hearthEvents';

/** The times at which a status turns amber and red. Null means not within the projection. */
export interface LimitTimes {
  amberAtMs: number | null;
  redAtMs: number | null;
}

/** Measures the time with every taphole closed, or the time without slag. */
export interface CastClock extends LimitTimes {
  kind: 'closed' | 'noSlag';
  /** The clock's start, which is in the future while the liquid is running. */
  startMs: number;
}

// Evidence level: practice.
const SINGLE_TAPHOLE_LIMITS = [{ kind: 'closed', amberMin: 60, redMin: 90 }] as const;
const MULTIPLE_TAPHOLE_LIMITS = [
  { kind: 'closed', amberMin: 30, redMin: 60 },
  { kind: 'noSlag', amberMin: 60, redMin: 90 },
] as const;

/** Returns the times at which a liquid stopped. A tapped total counts as one only when no outflow explains it. */
function listStopTimes({ outflows, tappedTotal }: LiquidEvents, dryTimesMs: readonly number[]): number[] {
  const lastDryMs = Math.max(...dryTimesMs);
  const stopTimesMs = [...dryTimesMs, ...outflows.map((outflow) => outflow.endMs)];
  const hasLaterOutflow = outflows.some((outflow) => outflow.endMs > lastDryMs);
  return tappedTotal && tappedTotal.massT > 0 && !hasLaterOutflow
    ? [...stopTimesMs, tappedTotal.atMs]
    : stopTimesMs;
}

/** Returns the clocks that apply to `tapholeCount` tapholes and have an event to start from. */
export function listCastClocks(events: HearthEvents, tapholeCount: number): CastClock[] {
  const limits = tapholeCount === 1 ? SINGLE_TAPHOLE_LIMITS : MULTIPLE_TAPHOLE_LIMITS;
  return limits.flatMap(({ kind, amberMin, redMin }) => {
    const timesMs = listStopTimes(kind === 'closed' ? events.iron : events.slag, events.dryTimesMs);
    if (timesMs.length === 0) return [];
    const startMs = Math.max(...timesMs);
    return {
      kind,
      startMs,
      amberAtMs: addBlastTime(startMs, amberMin * MS_PER_MINUTE, events.stops ?? []),
      redAtMs: addBlastTime(startMs, redMin * MS_PER_MINUTE, events.stops ?? []),
    };
  });
}

export function classifyLimitTimes({ amberAtMs, redAtMs }: LimitTimes, nowMs: number): Status {
  if (redAtMs !== null && redAtMs <= nowMs) return 'red';
  return amberAtMs !== null && amberAtMs <= nowMs ? 'amber' : 'green';
}

export function getEarliestLimitTimes(limits: readonly LimitTimes[]): LimitTimes {
  function getEarliestTime(key: keyof LimitTimes): number | null {
    const timesMs = limits.flatMap((limit) => limit[key] ?? []);
    return timesMs.length > 0 ? Math.min(...timesMs) : null;
  }
  return { amberAtMs: getEarliestTime('amberAtMs'), redAtMs: getEarliestTime('redAtMs') };
}
