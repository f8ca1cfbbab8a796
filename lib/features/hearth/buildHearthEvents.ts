import { MS_PER_MINUTE } from '@/lib/engine/constants';
import type { HearthEvents, RateChange, TappedTotal } from '@/lib/engine/hearth/hearthEvents';
import { getCastOutflows } from '@/lib/features/casts/castOutflows';
import { floorToMinute } from '@/lib/inputs/clockTime';
import type { ShiftState } from '@/lib/storage/tables/shiftStates';
import { getTappedEntry, listDryTimes, type HearthLog } from './hearthLog';
import type { HearthSettings } from './resolveHearthSettings';

/** Values typed within this interval of each other are parts of one reading. */
const READING_INTERVAL_MS = 5 * MS_PER_MINUTE;

/**
 * A rate applies from its own time. The exception is a rate typed together with the last cast end:
 * it applies from that cast, unless it is lower than an earlier entered rate, which would lower the level.
 */
function listRateChanges({ rates, state: { lastCastEnd } }: HearthLog, defaultTph: number): RateChange[] {
  const changes = rates.map((rate) => ({
    atMs: floorToMinute(rate.at),
    productionTph: rate.productionTph ?? defaultTph,
  }));
  const index = lastCastEnd ? rates.findIndex((rate) => rate.at > lastCastEnd.at) : -1;
  if (!lastCastEnd || index === -1) return changes;

  const { at, enteredAt } = rates[index];
  const entryIntervalMs = Math.abs(Date.parse(enteredAt) - Date.parse(lastCastEnd.enteredAt));
  const isReduction = index > 0 && changes[index].productionTph < changes[index - 1].productionTph;
  if (at === enteredAt && entryIntervalMs <= READING_INTERVAL_MS && !isReduction)
    changes[index].atMs = floorToMinute(lastCastEnd.at);
  return changes;
}

function toTappedTotal(entry: ShiftState['ironTapped']): TappedTotal | null {
  return entry && { atMs: floorToMinute(entry.enteredAt), massT: entry.massT };
}

/** Merges the typed reading and the cast log into the events of one balance. */
export function buildHearthEvents(log: HearthLog, settings: HearthSettings): HearthEvents {
  const outflows = log.casts.map((cast) => getCastOutflows(cast, settings));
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
