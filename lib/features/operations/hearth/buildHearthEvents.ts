import { MS_PER_MINUTE } from '@/lib/core/constants';
import { floorToMinute } from '@/lib/display/clockTime';
import type { HearthEvents, RateChange, TappedTotal } from '@/lib/engine/operations/hearth/hearthEvents';
import type { Cast } from '@/lib/storage/tables/operations/casts';
import type { ShiftState } from '@/lib/storage/tables/operations/shiftStates';
import { getCastOutflows } from './castOutflows';
import { getTappedEntry, listDryTimes, type HearthLog } from './hearthLog';
import type { HearthSettings } from './resolveHearthSettings';

/** Values typed within this interval of each other are parts of one reading. */
const READING_INTERVAL_MS = 5 * MS_PER_MINUTE;

/**
 * A rate applies from its own time. The exception is a rate that is part of a typed reading: it
 * applies from the last cast end, unless it is a reduction, which would lower the level.
 */
function listRateChanges({ rates, state: { lastCastEnd } }: HearthLog, defaultTph: number): RateChange[] {
  const changes = rates.map((rate) => ({
    atMs: floorToMinute(rate.at),
    productionTph: rate.productionTph ?? defaultTph,
  }));
  if (!lastCastEnd) return changes;

  for (const [index, { at, enteredAt }] of rates.entries()) {
    if (at <= lastCastEnd.at) continue;
    const entryDelayMs = Date.parse(enteredAt) - Date.parse(lastCastEnd.enteredAt);
    // The first rate of the first reading replaces the default, and so is not a reduction.
    const initialTph = Math.abs(entryDelayMs) <= READING_INTERVAL_MS ? 0 : defaultTph;
    const previousTph = index > 0 ? changes[index - 1].productionTph : initialTph;
    const isPartOfReading = at === enteredAt && entryDelayMs <= READING_INTERVAL_MS;
    if (!isPartOfReading || changes[index].productionTph < previousTph) break;
    changes[index].atMs = floorToMinute(lastCastEnd.at);
  }
  return changes;
}

function toTappedTotal(entry: ShiftState['ironTapped']): TappedTotal | null {
  return entry && { atMs: floorToMinute(entry.enteredAt), massT: entry.massT };
}

/** Merges the typed reading and the cast log into one balance. An open cast runs until `getOpenEndMs`. */
export function buildHearthEvents(
  log: HearthLog,
  settings: HearthSettings,
  getOpenEndMs: (cast: Cast) => number | undefined,
): HearthEvents {
  const outflows = log.casts.map((cast) => getCastOutflows(cast, settings, getOpenEndMs(cast)));
  return {
    dryTimesMs: listDryTimes(log),
    initialProductionTph: settings.defaultProductionTph,
    rateChanges: listRateChanges(log, settings.defaultProductionTph),
    iron: {
      outflows: outflows.map(({ iron }) => iron),
      tappedTotal: toTappedTotal(getTappedEntry(log, 'ironTapped')),
    },
    slag: {
      outflows: outflows.flatMap(({ slag }) => slag ?? []),
      tappedTotal: toTappedTotal(getTappedEntry(log, 'slagTapped')),
    },
  };
}
