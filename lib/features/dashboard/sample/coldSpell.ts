import { MS_PER_HOUR } from '@/lib/core/constants';
import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import { resolveSampleTime, type SampleTimeline } from './sampleTimeline';

/** Rain wets the coke for one production day, so that each charge holds less dry fuel. */
export const WET_COKE = { ageDays: 4, moisturePct: 8 };

/** The depth of the cold spell, from 0 to 1, by hours from the start of the day of the wet coke. */
const DEPTH_BY_HOUR: InterpolationTable = [
  [5, 0],
  [10, 1],
  [16, 0.9],
  [23, 0],
  [28, -0.2],
  [34, 0],
];

/** Returns 1 at the coldest point of the spell and 0 outside it. The extra coke overshoots to below 0. */
export function getColdDepth(timeline: SampleTimeline, atMs: number): number {
  const startMs = resolveSampleTime(timeline, { ageDays: WET_COKE.ageDays, hour: 0 });
  return interpolateTable(DEPTH_BY_HOUR, (atMs - startMs) / MS_PER_HOUR);
}
