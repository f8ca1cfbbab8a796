import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import {
  addDaysToDay,
  findProductionDay,
  listProductionDays,
  type ProductionDay,
} from '@/lib/features/operations/shifts/productionDays';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { shiftSettingsSchema } from '@/lib/storage/tables/operations/shiftSettings';
import { createRandom, type Random } from './random';

/** The complete production days before the running one. */
export const SAMPLE_DAY_COUNT = 60;

/** What every part of the sample's history is generated from. */
export interface SampleTimeline {
  furnaceBurden: FurnaceBurden;
  /** A whole minute. No record is later. */
  nowMs: number;
  /** The production days, oldest first. The last one is running. */
  days: ProductionDay[];
  random: Random;
}

export function createSampleTimeline(
  furnaceBurden: FurnaceBurden,
  nowMs: number,
  seed: number,
): SampleTimeline {
  const { id, timeZone } = furnaceBurden.furnace;
  const calendar = { timeZone, initialTimes: shiftSettingsSchema.parse({ id, furnaceId: id }), changes: [] };
  const lastDay = findProductionDay(calendar, nowMs).day;
  return {
    furnaceBurden,
    nowMs,
    days: listProductionDays(calendar, { firstDay: addDaysToDay(lastDay, -SAMPLE_DAY_COUNT), lastDay }),
    random: createRandom(seed),
  };
}

/** A time in the history: `hour` hours into the production day that is `ageDays` before the running one. */
export interface SampleTime {
  ageDays: number;
  hour: number;
}

export function resolveSampleTime({ days }: SampleTimeline, { ageDays, hour }: SampleTime): number {
  return floorToMinute(days[SAMPLE_DAY_COUNT - ageDays].startMs + hour * MS_PER_HOUR);
}

/** Returns one time a day, oldest first, of which the last is `lastAgeH` hours ago. */
export function listDailyTimes({ nowMs }: SampleTimeline, lastAgeH: number): string[] {
  return Array.from({ length: SAMPLE_DAY_COUNT }, (_, index) =>
    toIsoString(nowMs - lastAgeH * MS_PER_HOUR - (SAMPLE_DAY_COUNT - 1 - index) * MS_PER_DAY),
  );
}
