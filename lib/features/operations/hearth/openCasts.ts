import { MS_PER_MINUTE } from '@/lib/core/constants';
import { floorToMinute } from '@/lib/display/clockTime';
import type { Slowdown } from '@/lib/engine/operations/delays/summarizeDelays';
import { calculateHearthLevel, type HearthLevel } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import type { Cast } from '@/lib/storage/tables/operations/casts';
import { buildHearthEvents } from './buildHearthEvents';
import { CONFIRMATION_VALIDITY_MS, getLastConfirmationTime, getLatestCastEnd } from './castOutflows';
import type { HearthLog } from './hearthLog';
import type { HearthSettings } from './resolveHearthSettings';

/** The shortest timeout. Without it, a cast on a full hearth would time out at each entry. */
const MIN_TIMEOUT_MS = 15 * MS_PER_MINUTE;

export interface OpenCast {
  cast: Cast;
  /** The time from which the cast drains nothing and rules out a green status, until the user confirms it. */
  timeoutMs: number;
}

/** Returns when the projection of `level` first holds no iron and no slag, or Infinity. */
function findEmptyTime({ projection }: HearthLevel): number {
  const sample = projection.find(
    ({ ironStoredT, slagStoredT }) => Math.round(ironStoredT + slagStoredT) === 0,
  );
  return sample?.atMs ?? Infinity;
}

/**
 * The log cannot tell a running cast from one whose close was not logged. The timeout is the earliest of
 * the latest end, the time at which the cast should have emptied the hearth, and the time at which the
 * status would be red had every open cast closed at its last confirmation.
 */
function calculateCastTimeout(
  cast: Cast,
  log: HearthLog,
  settings: HearthSettings,
  dryTimesMs: readonly number[],
  stops: readonly Slowdown[],
): number {
  const latestEndMs = getLatestCastEnd(cast, settings);
  if (dryTimesMs.length === 0) return latestEndMs;

  const confirmedMs = getLastConfirmationTime(cast);
  const startMs = Math.max(confirmedMs, Math.min(...dryTimesMs));
  const lastDryMs = Math.max(...dryTimesMs.filter((timeMs) => timeMs <= startMs));
  function projectLevel(getOpenEndMs: (openCast: Cast) => number): HearthLevel {
    const events = buildHearthEvents(log, settings, stops, getOpenEndMs);
    const laterDryTimesMs = dryTimesMs.filter((timeMs) => timeMs >= lastDryMs);
    return calculateHearthLevel(settings, { ...events, dryTimesMs: laterDryTimesMs }, startMs);
  }

  const emptyMs = findEmptyTime(projectLevel((openCast) => getLatestCastEnd(openCast, settings)));
  const redIfClosedMs = projectLevel(getLastConfirmationTime).statusTimes.redAtMs ?? Infinity;
  return floorToMinute(
    Math.min(
      latestEndMs,
      Math.max(emptyMs, confirmedMs + CONFIRMATION_VALIDITY_MS),
      Math.max(redIfClosedMs, confirmedMs + MIN_TIMEOUT_MS),
    ),
  );
}

/** `dryTimesMs` are the dry casts that the balance can start from. It is empty when the level is unknown. */
export function listOpenCasts(
  log: HearthLog,
  settings: HearthSettings,
  dryTimesMs: readonly number[],
  stops: readonly Slowdown[],
): OpenCast[] {
  return log.casts
    .filter((cast) => cast.closedAt === null)
    .map((cast) => ({ cast, timeoutMs: calculateCastTimeout(cast, log, settings, dryTimesMs, stops) }));
}
