import { MS_PER_MINUTE } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { findFutureTimeError, floorToMinute, formatRelativeTime, toIsoString } from '@/lib/display/clockTime';
import { formatCount } from '@/lib/display/formatNumber';
import { createId } from '@/lib/storage/createId';
import type { TuyereLog, TuyereRound } from '@/lib/storage/tables/operations/tuyereRounds';
import type { TuyereState } from './evaluateTuyeres';

/** Returns the tuyeres that a bright round covers. A fault or a plug has to be cleared on its own tuyere. */
export function listRoundTuyeres(tuyeres: readonly TuyereState[]): TuyereState[] {
  return tuyeres.filter(({ observation }) => observation === null || observation === 'bright');
}

/** Returns an unsaved "All bright" round. */
export function createBrightRound(furnaceId: string, tuyeres: readonly TuyereState[]): TuyereRound {
  const keys = listRoundTuyeres(tuyeres).map(({ tuyereNo }) => String(tuyereNo));
  return {
    id: createId(),
    furnaceId,
    at: new Date().toISOString(),
    observations: buildRecord(keys, () => 'bright' as const),
    notes: {},
    supersededBy: {},
  };
}

/** A picked minute is stored as its last instant, so that the observation supersedes a round in that minute. */
export function createSingleRound(
  furnaceId: string,
  { tuyereNo, observation, note }: Omit<TuyereLog, 'roundId' | 'at'>,
  pickedMinuteMs: number | null,
): TuyereRound {
  const atMs =
    pickedMinuteMs === null ? Date.now() : Math.min(Date.now(), pickedMinuteMs + MS_PER_MINUTE - 1);
  return {
    id: createId(),
    furnaceId,
    at: toIsoString(atMs),
    observations: { [tuyereNo]: observation },
    notes: { [tuyereNo]: note },
    supersededBy: {},
  };
}

export function findTuyereNumberError(tuyereNo: number | null, tuyereCount: number): string | null {
  if (tuyereNo === null) return 'Enter the tuyere number.';
  return tuyereNo > tuyereCount
    ? `There is no tuyere ${tuyereNo}: this furnace has ${formatCount(tuyereCount, 'tuyere')}.`
    : null;
}

/**
 * Rejects a time before `latestLog`, because the plan view would not show the new observation.
 * A `latestLog` after `nowMs` is no obstacle: `addTuyereRound` supersedes it.
 */
export function findObservationTimeError(
  atMs: number,
  latestLog: TuyereLog | null,
  nowMs: number,
): string | null {
  if (!latestLog || floorToMinute(latestLog.at) <= atMs || floorToMinute(latestLog.at) > nowMs)
    return findFutureTimeError(atMs, nowMs);
  return `This tuyere has a later observation, at ${formatRelativeTime(latestLog.at, nowMs)}. Use a later time, or delete that one.`;
}
