import { calculateMean } from '@/lib/core/statistics';
import { RECENT_DAY_COUNT } from '@/lib/engine/operations/days/outputRates';
import type { B2Difference } from '@/lib/features/furnace/flux/proposeFlux';
import { calculateArrivalTime, readBurdenChangeLog } from '@/lib/features/operations/analyses/burdenChanges';
import { summarizeBurden } from '@/lib/features/operations/days/summarizeBurden';
import { joinDays } from '@/lib/features/operations/shifts/productionDays';
import { readRecentPeriod } from '@/lib/features/operations/trends/logDays';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

/** The fewest days of slag analyses from which a difference is applied. */
const MIN_DIFFERENCE_DAY_COUNT = 3;

/**
 * Returns the mean of measured minus calculated B2 over the last 7 days, or null for fewer than three days with a slag
 * analysis. Each day is compared with the burden that was charged then, so that a correction is not applied twice.
 */
export async function readB2Difference(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  nowMs = Date.now(),
): Promise<B2Difference | null> {
  const period = await readRecentPeriod(connection, furnaceBurden, RECENT_DAY_COUNT, nowMs);
  const { changes, delays } = await readBurdenChangeLog(
    connection,
    furnaceBurden.furnace.id,
    joinDays(period.days).startMs,
  );
  const currentB2 = summarizeBurden(furnaceBurden)?.slagB2 ?? null;
  function getCalculatedB2(tappedMs: number): number | null {
    const nextChange = changes.find(
      ({ at, transitH }) => calculateArrivalTime(Date.parse(at), transitH, delays, nowMs) > tappedMs,
    );
    return nextChange ? nextChange.before.slagB2 : currentB2;
  }
  const differences = period.days.flatMap((day) => {
    const enteredB2 = day.record?.values.slagB2 ?? null;
    const analyses =
      enteredB2 === null
        ? day.casts.map(({ atMs, values }) => ({ atMs, b2: values.slagB2 }))
        : [{ atMs: (day.startMs + day.endMs) / 2, b2: enteredB2 }];
    const dayDifferences = analyses.flatMap(({ atMs, b2 }) => {
      const calculatedB2 = getCalculatedB2(atMs);
      return b2 === undefined || calculatedB2 === null ? [] : b2 - calculatedB2;
    });
    return calculateMean(dayDifferences) ?? [];
  });
  return differences.length < MIN_DIFFERENCE_DAY_COUNT
    ? null
    : { difference: calculateMean(differences) ?? 0, dayCount: differences.length };
}
