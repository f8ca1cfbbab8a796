import { getWorstStatus, type Status } from '@/lib/core/status';
import { convertProse } from '@/lib/display/convertProse';
import type { StatusLabel } from '@/lib/display/figures';
import { calculateTimeOnBlast } from '@/lib/engine/operations/delays/summarizeDelays';
import { calculateHearthLevel, type HearthLevel } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import {
  classifyLimitTimes,
  getEarliestLimitTimes,
  listCastClocks,
  type LimitTimes,
} from '@/lib/engine/operations/hearth/castClocks';
import type { HearthEvents } from '@/lib/engine/operations/hearth/hearthEvents';
import { hasSampleEnded } from '@/lib/features/furnace/setup/hasSampleEnded';
import { findRunningStop, listStops, type RunningStop } from './blastStops';
import { buildHearthEvents } from './buildHearthEvents';
import { checkHearthEntries, PASSED_CHECKS, type HearthChecks } from './hearthChecks';
import { findPauseEntry, getLastDryTime, listEntryTimes, type HearthLog } from './hearthLog';
import { listOpenCasts, type OpenCast } from './openCasts';
import type { HearthSettings } from './resolveHearthSettings';
import { listUsableDryTimes, STALE_AFTER_MS } from './usableDryTimes';

const CLOSED_LABELS = { green: 'Normal', amber: 'Tap soon', red: 'Tap now' };
const CASTING_LABELS = { green: 'Casting', amber: 'Level high', red: 'Reduce blast' };

/** Why there is no level. */
export type UnknownReason =
  'empty' | 'stale' | 'stopped' | 'unfollowed' | 'noDryCast' | 'futureEntry' | 'sampleEnded';

const UNKNOWN_LABELS: Record<UnknownReason, string> = {
  empty: 'No reading',
  stale: 'No recent cast',
  stopped: 'Stopped',
  unfollowed: 'Not followed',
  noDryCast: 'Level unknown',
  futureEntry: 'Check the clock',
  sampleEnded: 'Sample ended',
};

interface HearthContext {
  log: HearthLog;
  nowMs: number;
  settings: HearthSettings;
  events: HearthEvents;
  lastDryMs: number | null;
  /** The time of the last entry about casting. A production rate is not one. */
  lastEntryMs: number | null;
  /** The time of the last entry of any kind that is later than `nowMs`. */
  futureEntryMs: number | null;
  openCasts: OpenCast[];
  /** The open casts that are past their timeout. */
  overdueCasts: OpenCast[];
  stop: RunningStop | null;
}

export type HearthEvaluation = HearthContext & {
  /** The status, or null when the hearth is not being followed. It is never green without a level. */
  status: Status | null;
  statusLabel: StatusLabel;
  statusTimes: LimitTimes;
  checks: HearthChecks;
} & ({ level: HearthLevel; unknownReason: null } | { level: null; unknownReason: UnknownReason });

function getStopLabel(stop: RunningStop | null): string | null {
  return stop && (stop.doubt ? 'Still off blast?' : 'Blast off');
}

function createUnknownEvaluation(context: HearthContext, unknownReason: UnknownReason): HearthEvaluation {
  const { events, settings, nowMs } = context;
  const isActive = unknownReason === 'noDryCast' || unknownReason === 'futureEntry';
  const statusTimes = getEarliestLimitTimes(isActive ? listCastClocks(events, settings.tapholeCount) : []);
  // A hearth that was left without entries passed its red clock limit, so it stays amber until someone answers.
  const status =
    isActive || unknownReason === 'stale'
      ? getWorstStatus(['amber', classifyLimitTimes(statusTimes, nowMs)])
      : null;
  const stopLabel = unknownReason === 'futureEntry' ? null : getStopLabel(context.stop);
  const statusLabel: StatusLabel = {
    tone: status ?? 'neutral',
    label: stopLabel ?? UNKNOWN_LABELS[unknownReason],
  };
  return { ...context, level: null, unknownReason, status, statusLabel, statusTimes, checks: PASSED_CHECKS };
}

/** Returns whether every record of `log` about casting comes from an imported file. */
function isImportedOnly({ casts, entries }: HearthLog): boolean {
  return entries.length === 0 && casts.every(({ importId }) => Boolean(importId));
}

function explainMissingDryCast({ log, events, nowMs }: HearthContext, lastEntryMs: number): UnknownReason {
  if (calculateTimeOnBlast({ startMs: lastEntryMs, endMs: nowMs }, events.stops ?? []) <= STALE_AFTER_MS)
    return 'noDryCast';
  if (isImportedOnly(log)) return 'unfollowed';
  const pauseKind = findPauseEntry(log, lastEntryMs)?.kind;
  return pauseKind === 'stopped' || pauseKind === 'unfollowed' ? pauseKind : 'stale';
}

/** Returns whether `log` is that of a sample whose history has ended, and which has no later entry. */
function isSampleAbandoned({ sampleEndsAt }: HearthLog, lastEntryMs: number, nowMs: number): boolean {
  if (!sampleEndsAt) return false;
  return lastEntryMs < Date.parse(sampleEndsAt) && hasSampleEnded({ sampleEndsAt }, nowMs);
}

/** Returns the label of the entry that the user must confirm before the status can be green, or null. */
function findConfirmationLabel(checks: HearthChecks, { overdueCasts, stop }: HearthContext): string | null {
  if (stop) return getStopLabel(stop);
  if (checks.tappedExcess) return convertProse('Check tonnes');
  if (overdueCasts.length > 0) return 'Still casting?';
  if (checks.isRateTypical) return 'Enter production';
  if (checks.isLowRateExpired) return 'Check rate';
  return checks.isRemainderMissing ? 'Not dry' : null;
}

function getLevelLabel({ isCasting, status, limitingClock }: HearthLevel): string {
  if (limitingClock?.kind === 'noSlag') return 'No slag';
  return (isCasting ? CASTING_LABELS : CLOSED_LABELS)[status];
}

/** Returns the rate that applies while none is entered: the recent output, or else the typical rate. */
export function getDefaultProductionRate(log: HearthLog, settings: HearthSettings): number {
  return log.recentOutputTph ?? settings.defaultProductionTph;
}

/** Returns the state of the hearth at `nowMs`, which is a whole minute, or the reason that it is unknown. */
export function evaluateHearth(
  log: HearthLog,
  hearthSettings: HearthSettings,
  nowMs: number,
): HearthEvaluation {
  const settings = { ...hearthSettings, defaultProductionTph: getDefaultProductionRate(log, hearthSettings) };
  const stops = listStops(log, nowMs);
  const dryTimesMs = listUsableDryTimes(log, nowMs, stops);
  const openCasts = listOpenCasts(log, settings, dryTimesMs, stops);
  const events = buildHearthEvents(
    log,
    settings,
    stops,
    (cast) => openCasts.find((open) => open.cast === cast)?.timeoutMs,
  );
  const castingTimesMs = listEntryTimes({ ...log, rates: [] });
  const latestMs = Math.max(...castingTimesMs, ...events.rateChanges.map(({ atMs }) => atMs));
  const context = {
    log,
    nowMs,
    settings,
    events,
    lastDryMs: getLastDryTime(log),
    lastEntryMs: castingTimesMs.at(-1) ?? null,
    futureEntryMs: latestMs > nowMs ? latestMs : null,
    openCasts,
    overdueCasts: openCasts.filter(({ timeoutMs }) => timeoutMs <= nowMs),
    stop: findRunningStop(log, nowMs),
  };
  if (context.lastEntryMs === null) return createUnknownEvaluation(context, 'empty');
  if (isSampleAbandoned(log, context.lastEntryMs, nowMs))
    return createUnknownEvaluation(context, 'sampleEnded');
  if (context.futureEntryMs !== null) return createUnknownEvaluation(context, 'futureEntry');
  if (dryTimesMs.length === 0)
    return createUnknownEvaluation(context, explainMissingDryCast(context, context.lastEntryMs));

  const level = calculateHearthLevel(settings, { ...context.events, dryTimesMs }, nowMs);
  const checks = checkHearthEntries(log, settings, context.events, level);
  const confirmationLabel = level.status === 'green' ? findConfirmationLabel(checks, context) : null;
  const status = confirmationLabel ? 'amber' : level.status;
  return {
    ...context,
    level,
    unknownReason: null,
    status,
    statusLabel: { tone: status, label: confirmationLabel ?? getLevelLabel(level) },
    statusTimes: level.statusTimes,
    checks,
  };
}
