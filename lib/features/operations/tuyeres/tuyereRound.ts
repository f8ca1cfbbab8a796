import { MS_PER_MINUTE } from '@/lib/core/constants';
import { findFutureTimeError, floorToMinute, formatRelativeTime, toIsoString } from '@/lib/display/clockTime';
import { formatCount } from '@/lib/display/formatNumber';
import type { TuyereObservation } from '@/lib/engine/operations/tuyeres/classifyTuyeres';
import { createId } from '@/lib/storage/createId';
import type { TuyereLog } from '@/lib/storage/tables/operations/tuyereLogs';
import type { TuyereState } from './evaluateTuyeres';

/** A round does not overwrite these: each has to be cleared on its own tuyere. */
const PERSISTENT_OBSERVATIONS: readonly (TuyereObservation | null)[] = ['leaking', 'flooded', 'plugged'];

export function listRoundTuyeres(tuyeres: readonly TuyereState[]): TuyereState[] {
  return tuyeres.filter(({ observation }) => !PERSISTENT_OBSERVATIONS.includes(observation));
}

/** Returns the unsaved logs of an "All bright" round. */
export function createBrightRound(furnaceId: string, tuyeres: readonly TuyereState[]): TuyereLog[] {
  const at = new Date().toISOString();
  return listRoundTuyeres(tuyeres).map(({ tuyereNo }) => ({
    id: createId(),
    furnaceId,
    tuyereNo,
    observation: 'bright',
    note: '',
    at,
  }));
}

/** A picked minute is stored as its last instant, so that the observation supersedes a round in that minute. */
export function createTuyereLog(
  fields: Omit<TuyereLog, 'id' | 'at'>,
  pickedMinuteMs: number | null,
): TuyereLog {
  const atMs =
    pickedMinuteMs === null ? Date.now() : Math.min(Date.now(), pickedMinuteMs + MS_PER_MINUTE - 1);
  return { ...fields, id: createId(), at: toIsoString(atMs) };
}

export function findTuyereNumberError(tuyereNo: number | null, tuyereCount: number): string | null {
  if (tuyereNo === null) return 'Enter the tuyere number.';
  return tuyereNo > tuyereCount
    ? `There is no tuyere ${tuyereNo}: this furnace has ${formatCount(tuyereCount, 'tuyere')}.`
    : null;
}

/**
 * Rejects a time before `latestLog`, because the plan view would not show the new observation.
 * A `latestLog` after `nowMs` is no obstacle: `addTuyereLogs` supersedes it.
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
