import { MS_PER_HOUR } from '@/lib/core/constants';
import { floorToMinute } from '@/lib/display/clockTime';
import type { HearthLevel } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import type { HearthEvents } from '@/lib/engine/operations/hearth/hearthEvents';
import { getLastDryTime, type HearthLog } from './hearthLog';
import type { HearthSettings } from './resolveHearthSettings';

/** A rate below this fraction of rated output is temporary, and is valid for `LOW_RATE_VALIDITY_MS`. */
const LOW_RATE_FRACTION = 0.5;
const LOW_RATE_VALIDITY_MS = 4 * MS_PER_HOUR;

/** A typed tapped mass that exceeds production, of which only `countedT` is subtracted. */
interface TappedExcess {
  liquid: 'iron' | 'slag';
  countedT: number;
}

/** Entries that may make the calculated level too low. Each one rules out a green status. */
export interface HearthChecks {
  tappedExcess: TappedExcess | null;
  /** The last cast was closed as not dry, yet the balance was empty at its close. */
  isRemainderMissing: boolean;
  isLowRateExpired: boolean;
  /** Some of the time since the last dry cast has neither an entered production rate nor a recent output. */
  isRateTypical: boolean;
}

export const PASSED_CHECKS: HearthChecks = {
  tappedExcess: null,
  isRemainderMissing: false,
  isLowRateExpired: false,
  isRateTypical: false,
};

function findTappedExcess(events: HearthEvents, { history }: HearthLevel): TappedExcess | null {
  for (const liquid of ['iron', 'slag'] as const) {
    const total = events[liquid].tappedTotal;
    const countedT = history.filter((sample) => sample.atMs === total?.atMs).at(-1)?.[`${liquid}TappedT`];
    if (total && countedT !== undefined && Math.round(total.massT - countedT) > 0)
      return { liquid, countedT };
  }
  return null;
}

function isRemainderMissing(log: HearthLog, { isCasting, history }: HearthLevel): boolean {
  const lastCloseMs = Math.max(
    ...log.casts.flatMap(({ closedAt }) => (closedAt ? floorToMinute(closedAt) : [])),
  );
  if (isCasting || lastCloseMs <= (getLastDryTime(log) ?? -Infinity)) return false;
  const sample = history.find(({ atMs }) => atMs === lastCloseMs);
  return sample !== undefined && Math.round(sample.ironStoredT + sample.slagStoredT) === 0;
}

function isLowRateExpired({ rates }: HearthLog, settings: HearthSettings, level: HearthLevel): boolean {
  const rate = rates.at(-1);
  return (
    rate !== undefined &&
    level.productionTph < LOW_RATE_FRACTION * settings.defaultProductionTph &&
    level.atMs - floorToMinute(rate.enteredAt) > LOW_RATE_VALIDITY_MS
  );
}

function isRateTypical(log: HearthLog, { rateChanges, initialProductionTph }: HearthEvents): boolean {
  if (log.recentOutputTph !== null) return false;
  const lastDryMs = getLastDryTime(log) ?? -Infinity;
  const earlierCount = rateChanges.filter(({ atMs }) => atMs <= lastDryMs).length;
  if (earlierCount === 0 && log.rates.at(0)?.productionTph !== initialProductionTph) return true;
  return log.rates.slice(Math.max(0, earlierCount - 1)).some(({ productionTph }) => productionTph === null);
}

export function checkHearthEntries(
  log: HearthLog,
  settings: HearthSettings,
  events: HearthEvents,
  level: HearthLevel,
): HearthChecks {
  return {
    tappedExcess: findTappedExcess(events, level),
    isRemainderMissing: isRemainderMissing(log, level),
    isLowRateExpired: isLowRateExpired(log, settings, level),
    isRateTypical: isRateTypical(log, events),
  };
}
