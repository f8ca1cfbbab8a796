import { HOURS_PER_DAY, KG_PER_TONNE, MS_PER_MINUTE } from '@/lib/core/constants';
import { interpolateLinear } from '@/lib/core/interpolation';
import { calculateOverlap, isInTimeRange, type TimeRange } from '@/lib/core/timeRange';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import {
  getLostHours,
  summarizeDelays,
  type DelayInterval,
} from '@/lib/engine/operations/delays/summarizeDelays';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { createCast } from '@/lib/features/operations/casts/casts';
import type { Cast } from '@/lib/storage/tables/operations/casts';
import { drawDrift, drawNoise, type Random } from './random';
import { getBurdenAt, type SampleBurdens } from './sampleBurdens';
import type { SampleTimeline } from './sampleTimeline';

const FIRST_CAST_NO = 4201;
/** The last cast closed dry this long ago. */
const LAST_CLOSE_AGE_MS = 8 * MS_PER_MINUTE;
/** The usual and the shortest time from one close to the next. */
const USUAL_CYCLE_MS = 130 * MS_PER_MINUTE;
const MIN_CYCLE_MS = 90 * MS_PER_MINUTE;
/** The standard deviation of a day's production rate, as a fraction of the rated one. */
const RATE_SCATTER = 0.014;

/** Returns the tonnes per hour at normal blast on each day of `timeline`. */
export function generateProductionRates({ furnaceBurden, days, random }: SampleTimeline): number[] {
  const ratedTph = resolveFurnaceProfile(furnaceBurden.furnace).ratedOutputTpd / HOURS_PER_DAY;
  return drawDrift(random, days.length, 0.6).map((drift) => ratedTph * (1 + RATE_SCATTER * drift));
}

/**
 * Returns the times on blast that are each filled with whole casts. A cast closes as the blast comes off, and
 * shortly before each day ends, so that a day's casts hold what that day made.
 */
function listCastingRuns(
  { days, nowMs, random }: SampleTimeline,
  delays: readonly DelayInterval[],
): TimeRange[] {
  const lastCloseMs = nowMs - LAST_CLOSE_AGE_MS;
  const dayEnds = days
    .map(({ endMs }) => floorToMinute(endMs - random(1, 15) * MS_PER_MINUTE))
    .filter((endMs) => endMs <= lastCloseMs - MIN_CYCLE_MS)
    .map((endMs) => ({ startMs: endMs, endMs }));
  const breaks = [
    { startMs: days[0].startMs, endMs: days[0].startMs },
    ...dayEnds,
    ...delays.filter(({ isBlastOff }) => isBlastOff),
    { startMs: lastCloseMs, endMs: lastCloseMs },
  ].sort((first, second) => first.startMs - second.startMs);
  return breaks.slice(1).map(({ startMs }, index) => ({ startMs: breaks[index].endMs, endMs: startMs }));
}

/** Returns `run` cut into cycles of about the usual length. */
function splitIntoCycles({ startMs, endMs }: TimeRange, random: Random): TimeRange[] {
  const cycleCount = Math.max(1, Math.round((endMs - startMs) / USUAL_CYCLE_MS));
  const closesMs = Array.from({ length: cycleCount - 1 }, (_, index) =>
    floorToMinute(interpolateLinear(startMs, endMs, (index + 1 + random(-0.08, 0.08)) / cycleCount)),
  );
  const boundsMs = [startMs, ...closesMs, endMs];
  return boundsMs.slice(1).map((closeMs, index) => ({ startMs: boundsMs[index], endMs: closeMs }));
}

/** A cast of the sample, which is always closed and weighed. */
export type WeighedCast = Cast & { closedAt: string; ironT: number };

/** Returns dry casts on alternate tapholes, oldest first. Each holds the iron and slag made since the one before. */
export function generateCasts(
  timeline: SampleTimeline,
  burdens: SampleBurdens,
  delays: readonly DelayInterval[],
  ratesTph: readonly number[],
): WeighedCast[] {
  const { furnaceBurden, days, random } = timeline;
  const furnaceId = furnaceBurden.furnace.id;
  const { tapholeCount } = resolveFurnaceProfile(furnaceBurden.furnace);
  const cycles = listCastingRuns(timeline, delays).flatMap((run) => splitIntoCycles(run, random));
  return cycles.map((cycle, index) => {
    const overlappingDelays = delays.filter((delay) => calculateOverlap(delay, cycle) > 0);
    const hours = summarizeDelays(overlappingDelays, cycle);
    const rateTph = ratesTph[days.findIndex((day) => isInTimeRange(cycle.endMs, day))];
    const ironT = Math.round(rateTph * (hours.calendarH - getLostHours(hours)));
    const { slagKgPerThm } = getBurdenAt(burdens, cycle.endMs).evaluation.result;
    const openedMs = floorToMinute(cycle.startMs + random(14, 27) * MS_PER_MINUTE);
    return {
      ...createCast(furnaceId, 1 + (index % tapholeCount), openedMs),
      castNo: String(FIRST_CAST_NO + index),
      slagStartedAt: toIsoString(floorToMinute(openedMs + random(10, 25) * MS_PER_MINUTE)),
      closedAt: toIsoString(cycle.endMs),
      isDry: true,
      ironT,
      slagT: Math.round(((ironT * slagKgPerThm) / KG_PER_TONNE) * (1 + drawNoise(random, 0.02))),
    };
  });
}
