import { floorToMinute, formatRelativeTime } from '@/lib/display/clockTime';
import { removeOverlaps, type Slowdown } from '@/lib/engine/operations/delays/summarizeDelays';
import {
  DELAY_CONFIRMATION_MS,
  findDelayDoubt,
  isDelayRunning,
  type DelayDoubt,
} from '@/lib/features/operations/delays/delays';
import type { Delay } from '@/lib/storage/tables/operations/delays';
import type { HearthLog } from './hearthLog';

/** A blast-off delay that has begun and not ended. */
export interface RunningStop {
  delay: Delay;
  /** Why production counts again until the user answers, or null while the stop is believed. */
  doubt: DelayDoubt | null;
  /** The time at which the stop becomes unconfirmed. One with an entered end never does. */
  timeoutMs: number | null;
}

function getTimeout({ confirmedAt }: Delay): number {
  return floorToMinute(confirmedAt) + DELAY_CONFIRMATION_MS;
}

/**
 * Returns the times at which the hearth balance makes nothing. A stop in doubt ends at its last confirmation,
 * because the blast may have come back straight after it.
 */
export function listStops({ delays, casts }: HearthLog, nowMs: number): Slowdown[] {
  const stops = delays
    .filter(({ kind }) => kind === 'off')
    .map((delay) => {
      const startMs = floorToMinute(delay.startedAt);
      const confirmedMs = floorToMinute(delay.confirmedAt);
      const doubtedEndMs = confirmedMs > nowMs ? startMs : confirmedMs;
      const believedEndMs = delay.endedAt ? floorToMinute(delay.endedAt) : getTimeout(delay);
      return {
        startMs,
        endMs: findDelayDoubt(delay, casts, nowMs) ? doubtedEndMs : believedEndMs,
        flowFraction: 0,
      };
    });
  return removeOverlaps(stops);
}

/** Returns the running stop. Of two that phones logged separately, it returns one that is in doubt. */
export function findRunningStop({ delays, casts }: HearthLog, nowMs: number): RunningStop | null {
  const stops = delays
    .filter((delay) => delay.kind === 'off' && isDelayRunning(delay, nowMs))
    .map((delay) => ({
      delay,
      doubt: findDelayDoubt(delay, casts, nowMs),
      timeoutMs: delay.endedAt ? null : getTimeout(delay),
    }));
  return stops.find(({ doubt }) => doubt) ?? stops.at(0) ?? null;
}

/** Returns what the hearth balance assumes about `stop`, and what to do about it. */
export function describeStop({ delay, doubt, timeoutMs }: RunningStop, nowMs: number): string {
  const since = formatRelativeTime(delay.startedAt, nowMs);
  if (doubt) {
    const cause = doubt === 'castOpened' ? 'a cast has opened since' : 'that is not confirmed';
    return `The blast was logged as off at ${since}, but ${cause}, so production counts again from ${formatRelativeTime(delay.confirmedAt, nowMs)}. Confirm the stop, or end it.`;
  }
  const until = formatRelativeTime(delay.endedAt ?? timeoutMs ?? nowMs, nowMs);
  const next = delay.endedAt
    ? `It counts again from ${until}`
    : `End the delay when the blast is back, or confirm it by ${until}`;
  return `The blast is off since ${since}, so no production is counted. ${next}.`;
}
