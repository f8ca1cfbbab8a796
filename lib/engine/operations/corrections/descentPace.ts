import { sumBy } from '@/lib/core/arithmetic';
import { calculateOverlap, isInTimeRange, type TimeRange } from '@/lib/core/timeRange';
import type { Slowdown } from '@/lib/engine/operations/delays/summarizeDelays';

/** An entered production rate, as a fraction of the reference rate, that holds from `atMs` until the next one. */
export interface RateStep {
  atMs: number;
  fraction: number;
}

/**
 * Returns the intervals in which the burden descends at another pace than the reference: rate × blast fraction.
 * A rate that was entered during a reduced blast already holds that reduction. A rate of 0 lasts until `nowMs`,
 * so that every arrival is the earliest possible. `steps` are in order of time, and `delays` must not overlap.
 * Evidence level: derived, and unvalidated.
 */
export function listPaceIntervals(
  steps: readonly RateStep[],
  delays: readonly Slowdown[],
  nowMs: number,
): Slowdown[] {
  const boundariesMs = [
    ...new Set([
      nowMs,
      ...steps.map(({ atMs }) => atMs),
      ...delays.flatMap(({ startMs, endMs }) => [startMs, endMs]),
    ]),
  ].sort((first, second) => first - second);

  let stepCount = 0;
  return boundariesMs.map((startMs, index) => {
    while (stepCount < steps.length && steps[stepCount].atMs <= startMs) stepCount += 1;
    const step = stepCount > 0 ? steps[stepCount - 1] : undefined;
    const delay = delays.find((interval) => isInTimeRange(startMs, interval));
    const rateFraction = !step || (step.fraction === 0 && startMs >= nowMs) ? 1 : step.fraction;
    const isInRate = delay && step && delay.flowFraction > 0 && step.atMs >= delay.startMs;
    return {
      startMs,
      endMs: boundariesMs.at(index + 1) ?? Infinity,
      flowFraction: rateFraction * (delay && !isInRate ? delay.flowFraction : 1),
    };
  });
}

/** Returns the milliseconds at the reference pace that the burden descends in `range`. It is the inverse of `addBlastTime`. */
export function calculateDescentTime(range: TimeRange, intervals: readonly Slowdown[]): number {
  const lostMs = sumBy(
    intervals,
    (interval) => calculateOverlap(interval, range) * (1 - interval.flowFraction),
  );
  return Math.max(0, range.endMs - range.startMs - lostMs);
}
