import { MS_PER_MINUTE } from '@/lib/core/constants';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

/** The sample's hearth reaches its red limit a little later than this without another cast. */
const SAMPLE_VALIDITY_MS = 45 * MS_PER_MINUTE;

/**
 * Returns whether the generated history of a sample furnace is no longer current at `nowMs`, also after the clock
 * was set back. Nothing is overdue on such a furnace.
 */
export function hasSampleEnded({ sampleEndsAt }: Pick<Furnace, 'sampleEndsAt'>, nowMs: number): boolean {
  if (!sampleEndsAt) return false;
  return Math.abs(nowMs - Date.parse(sampleEndsAt)) > SAMPLE_VALIDITY_MS;
}
