import { toIsoString } from '@/lib/display/clockTime';
import type { Cast } from '@/lib/storage/tables/operations/casts';
import { listRateChanges } from './buildHearthEvents';
import type { HearthLog } from './hearthLog';
import type { HearthSettings } from './resolveHearthSettings';

/** Returns the settings with which the last record of `log` was made, or `current` when none has them. */
export function restoreHearthSettings(
  { casts, entries }: HearthLog,
  current: HearthSettings,
): HearthSettings {
  const records = [...casts.map(({ openedAt, hearth }) => ({ at: openedAt, hearth })), ...entries];
  const latest = records
    .filter(({ hearth }) => hearth)
    .sort((first, second) => first.at.localeCompare(second.at))
    .at(-1);
  return { ...current, ...latest?.hearth };
}

function truncateCast(cast: Cast, until: string): Cast {
  if (cast.closedAt && cast.closedAt <= until) return cast;
  const isStillRunning = [cast.closedAt, cast.confirmedAt].some((at) => at && at > until);
  return {
    ...cast,
    slagStartedAt: cast.slagStartedAt && cast.slagStartedAt <= until ? cast.slagStartedAt : null,
    confirmedAt: isStillRunning ? until : cast.confirmedAt,
    closedAt: null,
    isDry: false,
    ironT: null,
    slagT: null,
  };
}

/**
 * Returns what `log` says about the time before `untilMs`, including what was backdated into it later.
 * A cast that closes at `untilMs` is included; one that opens then is not.
 */
export function truncateHearthLog(log: HearthLog, untilMs: number, defaultTph: number): HearthLog {
  const until = toIsoString(untilMs);
  const limitTime = (at: string): string => (at < until ? at : until);
  const rateChanges = listRateChanges(log, defaultTph);
  return {
    ...log,
    delays: log.delays
      .filter(({ startedAt }) => startedAt < until)
      .map((delay) => ({ ...delay, confirmedAt: limitTime(delay.confirmedAt) })),
    entries: log.entries
      .filter((entry) => (entry.kind === 'dry' ? entry.at <= until : entry.at < until))
      .map((entry) => ({ ...entry, enteredAt: limitTime(entry.enteredAt) })),
    rates: log.rates
      .map((rate, index) => ({
        ...rate,
        at: toIsoString(rateChanges[index].atMs),
        enteredAt: limitTime(rate.enteredAt),
      }))
      .filter(({ at }) => at < until),
    casts: log.casts.filter(({ openedAt }) => openedAt < until).map((cast) => truncateCast(cast, until)),
  };
}
