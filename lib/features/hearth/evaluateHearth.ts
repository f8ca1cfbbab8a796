import { MS_PER_HOUR } from '@/lib/engine/constants';
import { calculateHearthLevel, type HearthLevel } from '@/lib/engine/hearth/calculateHearthLevel';
import {
  classifyLimitTimes,
  getEarliestLimitTimes,
  listCastClocks,
  type LimitTimes,
} from '@/lib/engine/hearth/castClocks';
import type { HearthEvents } from '@/lib/engine/hearth/hearthEvents';
import { getWorstStatus, type Status } from '@/lib/engine/status';
import { isCastOverdue } from '@/lib/features/casts/castOutflows';
import type { StatusLabel } from '@/lib/reports/report';
import type { Cast } from '@/lib/storage/tables/casts';
import { buildHearthEvents } from './buildHearthEvents';
import { BALANCE_WINDOW_MS, getLastDryTime, listEntryTimes, type HearthLog } from './hearthLog';
import type { HearthSettings } from './resolveHearthSettings';

/** A longer interval without an entry means that casts were probably not recorded. */
const STALE_AFTER_MS = 4 * MS_PER_HOUR;

const CLOSED_LABELS = { green: 'Normal', amber: 'Tap soon', red: 'Tap now' };
const CASTING_LABELS = { green: 'Casting', amber: 'Level high', red: 'Reduce blast' };

/** Why there is no level. */
export type UnknownReason = 'empty' | 'stale' | 'noDryCast' | 'futureEntry';

const UNKNOWN_LABELS: Record<UnknownReason, string> = {
  empty: 'No reading',
  stale: 'No recent cast',
  noDryCast: 'Level unknown',
  futureEntry: 'Check the clock',
};

/** A typed tapped mass that exceeds production, of which only `countedT` is subtracted. */
interface TappedExcess {
  liquid: 'iron' | 'slag';
  countedT: number;
}

interface HearthContext {
  nowMs: number;
  settings: HearthSettings;
  events: HearthEvents;
  lastDryMs: number | null;
  /** The time of the last entry about casting. A production rate is not one. */
  lastEntryMs: number | null;
  overdueCasts: Cast[];
}

export type HearthEvaluation = HearthContext & {
  /** Null without a recent entry. Never green without a level. */
  status: Status | null;
  statusLabel: StatusLabel;
  statusTimes: LimitTimes;
  tappedExcess: TappedExcess | null;
} & ({ level: HearthLevel; unknownReason: null } | { level: null; unknownReason: UnknownReason });

/** Returns the dry casts in the balance window from which the log runs to `nowMs` without a gap. */
function listUsableDryTimes(
  log: HearthLog,
  { events, nowMs }: HearthContext,
  entryTimesMs: number[],
): number[] {
  const timesMs = [...entryTimesMs, nowMs];
  const gapEndTimesMs = timesMs.filter(
    (timeMs, index) => index > 0 && timeMs - timesMs[index - 1] > STALE_AFTER_MS,
  );
  const windowStartMs = nowMs - BALANCE_WINDOW_MS;
  const startMs = Math.max(windowStartMs, ...gapEndTimesMs);
  // Typing the last cast end states that no cast is missing between that time and the entry.
  const { lastCastEnd } = log.state;
  const typedDryMs =
    lastCastEnd && Date.parse(lastCastEnd.enteredAt) >= startMs ? Date.parse(lastCastEnd.at) : null;
  return events.dryTimesMs.filter((timeMs) => timeMs >= (timeMs === typedDryMs ? windowStartMs : startMs));
}

function createUnknownEvaluation(context: HearthContext, unknownReason: UnknownReason): HearthEvaluation {
  const { events, settings, nowMs } = context;
  const isActive = unknownReason === 'noDryCast' || unknownReason === 'futureEntry';
  const statusTimes = getEarliestLimitTimes(isActive ? listCastClocks(events, settings.tapholeCount) : []);
  const status = isActive ? getWorstStatus(['amber', classifyLimitTimes(statusTimes, nowMs)]) : null;
  const statusLabel: StatusLabel = { tone: status ?? 'neutral', label: UNKNOWN_LABELS[unknownReason] };
  return { ...context, level: null, unknownReason, status, statusLabel, statusTimes, tappedExcess: null };
}

function findTappedExcess(events: HearthEvents, { history }: HearthLevel): TappedExcess | null {
  for (const liquid of ['iron', 'slag'] as const) {
    const total = events[liquid].tappedTotal;
    const countedT = history.filter((sample) => sample.atMs === total?.atMs).at(-1)?.[`${liquid}TappedT`];
    if (total && countedT !== undefined && Math.round(total.massT - countedT) > 0)
      return { liquid, countedT };
  }
  return null;
}

function getLevelLabel({ isCasting, status, limitingClock }: HearthLevel): string {
  if (limitingClock?.kind === 'noSlag') return 'No slag';
  return (isCasting ? CASTING_LABELS : CLOSED_LABELS)[status];
}

/** Returns the state of the hearth at `nowMs`, which is a whole minute, or the reason that it is unknown. */
export function evaluateHearth(log: HearthLog, settings: HearthSettings, nowMs: number): HearthEvaluation {
  const entryTimesMs = listEntryTimes(log);
  const context = {
    nowMs,
    settings,
    events: buildHearthEvents(log, settings),
    lastDryMs: getLastDryTime(log),
    lastEntryMs: listEntryTimes({ ...log, rates: [] }).at(-1) ?? null,
    overdueCasts: log.casts.filter((cast) => isCastOverdue(cast, settings, nowMs)),
  };
  if (context.lastEntryMs === null) return createUnknownEvaluation(context, 'empty');
  if (context.lastEntryMs > nowMs) return createUnknownEvaluation(context, 'futureEntry');
  const dryTimesMs = listUsableDryTimes(
    log,
    context,
    entryTimesMs.filter((timeMs) => timeMs <= nowMs),
  );
  if (dryTimesMs.length === 0)
    return createUnknownEvaluation(
      context,
      nowMs - context.lastEntryMs > STALE_AFTER_MS ? 'stale' : 'noDryCast',
    );

  const level = calculateHearthLevel(settings, { ...context.events, dryTimesMs }, nowMs);
  const tappedExcess = findTappedExcess(context.events, level);
  const needsConfirmation =
    level.status === 'green' && (tappedExcess !== null || context.overdueCasts.length > 0);
  const confirmationLabel = tappedExcess ? 'Check tonnes' : 'Still casting?';
  const status = needsConfirmation ? 'amber' : level.status;
  return {
    ...context,
    level,
    unknownReason: null,
    status,
    statusLabel: { tone: status, label: needsConfirmation ? confirmationLabel : getLevelLabel(level) },
    statusTimes: level.statusTimes,
    tappedExcess,
  };
}
