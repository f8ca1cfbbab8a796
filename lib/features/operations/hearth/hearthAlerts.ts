import { MS_PER_MINUTE } from '@/lib/core/constants';
import { floorToMinute, formatDuration } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { getEarliestLimitTimes } from '@/lib/engine/operations/hearth/castClocks';
import type { NotificationService } from '@/lib/services/deviceServices';
import type { SqlConnection } from '@/lib/storage/database';
import { listReadableRecords } from '@/lib/storage/records';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { SHIFT_STATES_TABLE } from '@/lib/storage/tables/operations/shiftStates';
import { evaluateHearth } from './evaluateHearth';
import { ALERT_LEAD_INPUT } from './hearthInputs';
import { listEntryTimes, readHearthLog, type HearthLog } from './hearthLog';
import type { OpenCast } from './openCasts';
import { resolveHearthSettings } from './resolveHearthSettings';

const LIMIT_ADVICE = {
  amber: 'Get ready to open a taphole.',
  red: 'Open a taphole, or reduce the blast in steps.',
};

export interface HearthAlert {
  id: string;
  limit: keyof typeof LIMIT_ADVICE;
  title: string;
  body: string;
  atMs: number;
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
 * Returns the future alerts of one furnace in order of time: a warning before each limit, one at the
 * red limit, and one per open cast. The amber limit alerts at its own time when no earlier warning is left.
 */
export function listHearthAlerts(furnaceBurden: FurnaceBurden, log: HearthLog, nowMs: number): HearthAlert[] {
  const { id, name } = furnaceBurden.furnace;
  const settings = resolveHearthSettings(furnaceBurden, log.settings);
  // After the clock is set back, the level is known again only from the time of the last entry.
  const evaluationTimesMs = new Set([nowMs, Math.max(nowMs, ...listEntryTimes(log))]);
  const evaluations = [...evaluationTimesMs].map((atMs) => evaluateHearth(log, settings, atMs));
  const statusTimes = getEarliestLimitTimes(evaluations.map((evaluation) => evaluation.statusTimes));
  const warningLeadMs = (log.settings.alertLeadMin ?? ALERT_LEAD_INPUT.defaultValue) * MS_PER_MINUTE;

  function createAlert(limit: HearthAlert['limit'], limitAtMs: number | null, leadMs: number): HearthAlert[] {
    if (limitAtMs === null || floorToMinute(limitAtMs) - leadMs <= nowMs) return [];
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
  const amberAlerts = createAlert('amber', statusTimes.amberAtMs, 0).filter((amber) =>
    alerts.every(({ atMs }) => atMs > amber.atMs),
  );
  const timeoutAlerts = evaluations[0].openCasts
    .map((openCast) => createTimeoutAlert(name, openCast))
    .filter(({ atMs }) => atMs > nowMs);
  return [...amberAlerts, ...alerts, ...timeoutAlerts].sort((first, second) => first.atMs - second.atMs);
}

async function readFurnaceAlerts(connection: SqlConnection, furnaceId: string): Promise<HearthAlert[]> {
  const furnaceBurden = await findFurnaceBurden(connection, furnaceId);
  const log = await readHearthLog(connection, furnaceId);
  return furnaceBurden ? listHearthAlerts(furnaceBurden, log, floorToMinute(Date.now())) : [];
}

/** Returns the alerts of every furnace that has them enabled. An unreadable furnace does not affect the others. */
export async function readEnabledAlerts(connection: SqlConnection): Promise<HearthAlert[]> {
  const { records } = await listReadableRecords(
    connection,
    SHIFT_STATES_TABLE,
    `WHERE data ->> 'isAlertEnabled'`,
  );
  const results = await Promise.allSettled(
    records.map(({ furnaceId }) => readFurnaceAlerts(connection, furnaceId)),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}

/** Makes `alerts` the only scheduled notifications. */
export async function replaceScheduledAlerts(
  notifications: NotificationService,
  alerts: readonly HearthAlert[],
): Promise<void> {
  await notifications.cancelAllNotifications();
  for (const { id, title, body, atMs } of alerts) {
    if (atMs > Date.now()) await notifications.scheduleNotification({ id, title, body, at: new Date(atMs) });
  }
}
