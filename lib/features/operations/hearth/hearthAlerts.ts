import { MS_PER_MINUTE } from '@/lib/core/constants';
import { floorToMinute, formatDuration } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { getEarliestLimitTimes } from '@/lib/engine/operations/hearth/castClocks';
import type { Alert } from '@/lib/services/scheduleAlerts';
import type { SqlConnection } from '@/lib/storage/database';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { readPreferences } from '@/lib/storage/tables/system/preferences';
import { findRunningStop } from './blastStops';
import { evaluateHearth } from './evaluateHearth';
import { ALERT_LEAD_INPUT } from './hearthInputs';
import { listEntryTimes, readHearthLog, type HearthLog } from './hearthLog';
import type { OpenCast } from './openCasts';
import { resolveHearthSettings } from './resolveHearthSettings';

const LIMIT_ADVICE = {
  amber: 'Get ready to open a taphole.',
  red: 'Open a taphole, or reduce the blast in steps.',
};

export interface HearthAlert extends Alert {
  limit: keyof typeof LIMIT_ADVICE;
}

/** A close that was never logged postpones every level alert, so an open cast alerts at its timeout. */
function createTimeoutAlert(furnaceName: string, { cast, timeoutMs }: OpenCast): HearthAlert {
  return {
    id: `${cast.id}/timeout`,
    limit: 'amber',
    title: `Is taphole ${cast.tapholeNo} still casting?`,
    body: `${furnaceName}: opened at ${formatTime(cast.openedAt)}. Confirm it, or log its close: the hearth may be fuller than the estimate.`,
    atMs: timeoutMs,
  };
}

/**
 * Returns the alerts of one furnace in order of time, due ones included: a warning before each limit, one at the
 * red limit, and one per open cast. The amber limit alerts at its own time when no earlier warning is left.
 */
function listLevelAlerts(furnaceBurden: FurnaceBurden, log: HearthLog, nowMs: number): HearthAlert[] {
  const { id, name } = furnaceBurden.furnace;
  const settings = resolveHearthSettings(furnaceBurden, log.settings);
  // After the clock is set back, the level is known again only from the time of the last entry.
  const evaluationTimesMs = new Set([nowMs, Math.max(nowMs, ...listEntryTimes(log))]);
  const evaluations = [...evaluationTimesMs].map((atMs) => evaluateHearth(log, settings, atMs));
  const statusTimes = getEarliestLimitTimes(evaluations.map((evaluation) => evaluation.statusTimes));
  const warningLeadMs = (log.settings.alertLeadMin ?? ALERT_LEAD_INPUT.defaultValue) * MS_PER_MINUTE;

  function createAlert(limit: HearthAlert['limit'], limitAtMs: number | null, leadMs: number): HearthAlert[] {
    if (limitAtMs === null) return [];
    return [
      {
        id: `${id}/${limit}/${leadMs}`,
        limit,
        title:
          leadMs > 0 ? `Hearth ${limit} in about ${formatDuration(leadMs)}` : `Hearth at its ${limit} limit`,
        body: `${name}: ${limit} at ${formatTime(limitAtMs)}. ${LIMIT_ADVICE[limit]} This is an estimate, not a measurement.`,
        atMs: floorToMinute(limitAtMs) - leadMs,
      },
    ];
  }

  const alerts = [
    ...createAlert('amber', statusTimes.amberAtMs, warningLeadMs),
    ...createAlert('red', statusTimes.redAtMs, warningLeadMs),
    ...createAlert('red', statusTimes.redAtMs, 0),
  ];
  const amberAlerts = createAlert('amber', statusTimes.amberAtMs, 0).filter(
    (amber) => amber.atMs <= nowMs || alerts.every(({ atMs }) => atMs > amber.atMs || atMs <= nowMs),
  );
  const timeoutAlerts = evaluations[0].openCasts.map((openCast) => createTimeoutAlert(name, openCast));
  return [...amberAlerts, ...alerts, ...timeoutAlerts].sort((first, second) => first.atMs - second.atMs);
}

/** Returns all hearth alerts. An open stop prompts at its timeout, and later alerts count production again. */
export function listHearthAlerts(furnaceBurden: FurnaceBurden, log: HearthLog, nowMs: number): HearthAlert[] {
  const alerts = listLevelAlerts(furnaceBurden, log, nowMs);
  const stop = findRunningStop(log, nowMs);
  if (!stop || stop.timeoutMs === null || stop.doubt === 'castOpened') return alerts;
  const { delay, timeoutMs } = stop;
  const question: HearthAlert = {
    id: `${delay.id}/timeout`,
    limit: 'amber',
    title: 'Is the blast still off?',
    body: `${furnaceBurden.furnace.name}: off since ${formatTime(delay.startedAt)}. Confirm it, or end the delay. If the blast is back, the hearth may be full.`,
    atMs: timeoutMs,
  };
  const earlierAlerts = alerts.filter(({ atMs }) => atMs < timeoutMs);
  const laterAlerts = listLevelAlerts(furnaceBurden, log, Math.max(nowMs, timeoutMs))
    .filter(({ atMs }) => atMs >= timeoutMs)
    .map((alert) => ({ ...alert, id: `${alert.id}/afterStop` }));
  return [...earlierAlerts, question, ...laterAlerts];
}

async function readFurnaceAlerts(connection: SqlConnection, furnaceId: string): Promise<HearthAlert[]> {
  const furnaceBurden = await findFurnaceBurden(connection, furnaceId);
  if (!furnaceBurden || furnaceBurden.furnace.isSample) return [];
  return listHearthAlerts(
    furnaceBurden,
    await readHearthLog(connection, furnaceId),
    floorToMinute(Date.now()),
  );
}

/** Returns the alerts of every furnace that has them enabled, except a sample. An unreadable furnace does not affect the others. */
export async function readEnabledAlerts(connection: SqlConnection): Promise<HearthAlert[]> {
  const { alertFurnaceIds } = await readPreferences(connection);
  const results = await Promise.allSettled(
    alertFurnaceIds.map((furnaceId) => readFurnaceAlerts(connection, furnaceId)),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}
