import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, MS_PER_HOUR } from '@/lib/core/constants';
import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import { calculateOverlap, type TimeRange } from '@/lib/core/timeRange';
import { unwrapResult } from '@/lib/features/learning/lessons/samples/sampleResults';
import { recordCorrection } from '@/lib/features/operations/corrections/saveCorrection';
import type { SqlConnection } from '@/lib/storage/database';
import type { SampleTimeline } from './sampleTimeline';
/** The spell starts this long ago, so that the 20 casts of the thermal chart show all of it. */
const START_AGE_H = 44;
/** Rain wets the coke at the start of the spell, so that each charge holds less dry fuel. */
const RAIN = { durationH: 12, extraMoisturePct: 5 };

/** The hours into the spell at which the crew reduces the blast and charges extra coke. */
export const RESPONSE_HOUR = 11.5;

/** The depth of the spell, from 0 to 1, by hours from its start. */
const DEPTH_BY_HOUR: InterpolationTable = [
  [4, 0],
  [9, 1],
  [17, 0.9],
  [24, 0],
  [29, -0.2],
  [35, 0],
];

export function getColdSpellTime({ nowMs }: SampleTimeline, hour: number): number {
  return nowMs - (START_AGE_H - hour) * MS_PER_HOUR;
}

/** Returns 1 at the coldest point of the spell and 0 outside it. The extra coke overshoots to below 0. */
export function getColdDepth(timeline: SampleTimeline, atMs: number): number {
  return interpolateTable(DEPTH_BY_HOUR, (atMs - getColdSpellTime(timeline, 0)) / MS_PER_HOUR);
}

/** Returns the points by which the rain raises the mean coke moisture of `day`. */
export function calculateExtraMoisture(timeline: SampleTimeline, day: TimeRange): number {
  const rain = { startMs: getColdSpellTime(timeline, 0), endMs: getColdSpellTime(timeline, RAIN.durationH) };
  return (RAIN.extraMoisturePct * calculateOverlap(rain, day)) / (day.endMs - day.startMs);
}

/** Stores the extra coke that the corrections tool gives for the stored analyses, and returns its wet tonnes. */
export async function saveColdSpellCorrection(
  connection: SqlConnection,
  timeline: SampleTimeline,
): Promise<number> {
  const { weights, chargeCount } = unwrapResult(
    await recordCorrection(
      connection,
      timeline.furnaceBurden.furnace.id,
      { kind: 'coldFurnace' },
      getColdSpellTime(timeline, RESPONSE_HOUR),
    ),
  );
  return ((chargeCount ?? 0) * sumBy(weights, ({ oldKg, newKg }) => newKg - oldKg)) / KG_PER_TONNE;
}
