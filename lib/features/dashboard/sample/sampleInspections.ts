import { roundToDecimals } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { toIsoString } from '@/lib/display/clockTime';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import { getDefaultTargetLength } from '@/lib/features/operations/tapholes/evaluateTaphole';
import { createId } from '@/lib/storage/createId';
import type { Cast } from '@/lib/storage/tables/operations/casts';
import type { TapholeLog } from '@/lib/storage/tables/operations/tapholeLogs';
import type { TuyereRound } from '@/lib/storage/tables/operations/tuyereRounds';
import { drawNoise } from './random';
import type { SampleTimeline } from './sampleTimeline';

/** A bright round every 4 h for two days, of which the last was half an hour ago. */
const TUYERE_ROUND_AGES_H = Array.from({ length: 12 }, (_, index) => 0.5 + 4 * index);
/** The taphole is measured on one cast in this many. It is odd, so that the two tapholes take turns. */
const TAPHOLE_CHECK_INTERVAL = 5;

export function generateTuyereRounds({ furnaceBurden: { furnace }, nowMs }: SampleTimeline): TuyereRound[] {
  const keys = listUnitNumbers(resolveFurnaceProfile(furnace).tuyereCount).map(String);
  return TUYERE_ROUND_AGES_H.map((ageH) => ({
    id: createId(),
    furnaceId: furnace.id,
    at: toIsoString(nowMs - ageH * MS_PER_HOUR),
    observations: buildRecord(keys, () => 'bright' as const),
    notes: {},
    supersededBy: {},
  }));
}

/** Returns checks that are all in range, at the opening of some of `casts`. */
export function generateTapholeLogs(
  { furnaceBurden, random }: SampleTimeline,
  casts: readonly Cast[],
): TapholeLog[] {
  const targetLengthM = getDefaultTargetLength(furnaceBurden.furnace);
  return casts
    .filter((_, index) => (casts.length - 1 - index) % TAPHOLE_CHECK_INTERVAL === 0)
    .map(({ furnaceId, tapholeNo, openedAt }) => ({
      id: createId(),
      furnaceId,
      tapholeNo,
      at: openedAt,
      lengthM: roundToDecimals(targetLengthM * (1 + drawNoise(random, 0.028)), 2),
      drillTimeMin: Math.round(random(6, 13)),
      targetLengthM,
      note: '',
    }));
}
