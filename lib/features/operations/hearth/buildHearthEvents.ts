import { MS_PER_MINUTE } from '@/lib/core/constants';
import { floorToMinute } from '@/lib/display/clockTime';
import type { Slowdown } from '@/lib/engine/operations/delays/summarizeDelays';
import type { HearthEvents, RateChange, TappedTotal } from '@/lib/engine/operations/hearth/hearthEvents';
import type { Cast } from '@/lib/storage/tables/operations/casts';
import type { HearthEntry } from '@/lib/storage/tables/operations/hearthEntries';
import { getCastOutflows } from './castOutflows';
import { getTappedEntry, listDryEntries, listDryTimes, type HearthLog } from './hearthLog';
import type { HearthSettings } from './resolveHearthSettings';

/** Values typed within this interval of each other are parts of one reading. */
export const READING_INTERVAL_MS = 5 * MS_PER_MINUTE;

/**
 * Returns one change per rate of `log`. A rate applies from its own time. The exception is a rate that is
 * part of a typed reading: it applies from that reading's dry cast, unless it is a reduction, which would
 * lower the level.
 */
export function listRateChanges(log: HearthLog, defaultTph: number): RateChange[] {
  const changes = log.rates.map((rate) => ({
    atMs: floorToMinute(rate.at),
    productionTph: rate.productionTph ?? defaultTph,
  }));
  for (const dryEntry of listDryEntries(log)) {
    for (const [index, { at, enteredAt }] of log.rates.entries()) {
      if (at <= dryEntry.at) continue;
      const entryDelayMs = Date.parse(enteredAt) - Date.parse(dryEntry.enteredAt);
      // The first rate of the first reading replaces the default, and so is not a reduction.
      const initialTph = Math.abs(entryDelayMs) <= READING_INTERVAL_MS ? 0 : defaultTph;
      const previousTph = index > 0 ? changes[index - 1].productionTph : initialTph;
      const isPartOfReading = at === enteredAt && entryDelayMs <= READING_INTERVAL_MS;
      if (!isPartOfReading || changes[index].productionTph < previousTph) break;
      changes[index].atMs = floorToMinute(dryEntry.at);
    }
  }
  return changes;
}

function toTappedTotal(entry: HearthEntry | null): TappedTotal | null {
  return entry && { atMs: floorToMinute(entry.at), massT: entry.massT ?? 0 };
}

/** Merges the typed entries and the cast log into one balance. An open cast runs until `getOpenEndMs`. */
export function buildHearthEvents(
  log: HearthLog,
  settings: HearthSettings,
  stops: readonly Slowdown[],
  getOpenEndMs: (cast: Cast) => number | undefined,
): HearthEvents {
  const outflows = log.casts.map((cast) => getCastOutflows(cast, settings, getOpenEndMs(cast)));
  return {
    dryTimesMs: listDryTimes(log),
    // Before the first entered rate, the higher of it and the typical rate is the safe one.
    initialProductionTph: Math.max(settings.defaultProductionTph, log.rates.at(0)?.productionTph ?? 0),
    rateChanges: listRateChanges(log, settings.defaultProductionTph),
    stops,
    iron: {
      outflows: outflows.map(({ iron }) => iron),
      tappedTotal: toTappedTotal(getTappedEntry(log, 'iron')),
    },
    slag: {
      outflows: outflows.flatMap(({ slag }) => slag ?? []),
      tappedTotal: toTappedTotal(getTappedEntry(log, 'slag')),
    },
  };
}
