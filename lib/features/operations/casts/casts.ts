import { isSameDay } from 'date-fns';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import { getKeys } from '@/lib/core/records';
import {
  findFutureTimeError,
  findNearestOccurrence,
  floorToMinute,
  formatDuration,
  formatRelativeTime,
  toIsoString,
} from '@/lib/display/clockTime';
import type { StatusLabel } from '@/lib/display/figures';
import type { HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import { readHearthSettings } from '@/lib/features/operations/hearth/hearthEntries';
import { isPlausible } from '@/lib/inputs/plausibility';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { findRecord, saveRecord } from '@/lib/storage/records';
import { CASTS_TABLE, findOverlappingCast, type Cast } from '@/lib/storage/tables/operations/casts';
import { readShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';

export const MAX_CAST_HOURS = 12;

export interface CastError {
  field: 'openedAt' | 'slagStartedAt' | 'closedAt';
  message: string;
}

export function createCast(furnaceId: string, tapholeNo: number, openedMs: number): Cast {
  return {
    id: createId(),
    furnaceId,
    castNo: null,
    tapholeNo,
    openedAt: toIsoString(openedMs),
    slagStartedAt: null,
    confirmedAt: null,
    closedAt: null,
    isDry: false,
    ironT: null,
    slagT: null,
    hearth: null,
  };
}

/** Returns the first time of `cast` that is in the future or out of order, or null. */
function findCastTimeError(cast: Cast, nowMs: number): CastError | null {
  const { openedAt, slagStartedAt, closedAt } = cast;
  for (const field of ['openedAt', 'slagStartedAt', 'closedAt'] as const) {
    const message = cast[field] && findFutureTimeError(cast[field], nowMs);
    if (message) return { field, message };
  }
  const opening = `the taphole was opened at ${formatRelativeTime(openedAt, nowMs)}`;
  if (closedAt && closedAt < openedAt)
    return { field: 'closedAt', message: `The close is before ${opening}.` };
  if (closedAt === openedAt)
    return { field: 'closedAt', message: `A cast cannot close in the minute in which ${opening}.` };
  if (closedAt && Date.parse(closedAt) - Date.parse(openedAt) > MAX_CAST_HOURS * MS_PER_HOUR)
    return {
      field: 'closedAt',
      message: `A cast cannot last over ${MAX_CAST_HOURS} hours. Check the day on which ${opening}.`,
    };
  if (slagStartedAt && slagStartedAt < openedAt)
    return { field: 'slagStartedAt', message: `Slag cannot start before ${opening}.` };
  if (slagStartedAt && closedAt && slagStartedAt > closedAt)
    return {
      field: 'slagStartedAt',
      message: `Slag cannot start after the close at ${formatRelativeTime(closedAt, nowMs)}.`,
    };
  return null;
}

/** Returns why `cast` cannot be stored, or null. Casts may overlap only on different tapholes. */
export async function findCastError(
  connection: SqlConnection,
  cast: Cast,
  nowMs: number,
): Promise<CastError | null> {
  const timeError = findCastTimeError(cast, nowMs);
  if (timeError) return timeError;
  const other = await findOverlappingCast(connection, cast);
  if (!other) return null;
  const opening = formatRelativeTime(other.openedAt, nowMs);
  return {
    field: 'openedAt',
    message: `This overlaps the cast opened on taphole ${cast.tapholeNo} at ${opening}.`,
  };
}

/** Stores `cast`, without an ending or weights while it is open. Throws when `findCastError` rejects it. */
export async function saveCast(connection: SqlConnection, cast: Cast): Promise<void> {
  const error = await findCastError(connection, cast, floorToMinute(Date.now()));
  if (error) throw new Error(`Cast ${cast.id} has an invalid ${error.field}: ${error.message}`);
  const hearth =
    cast.hearth ??
    (await readHearthSettings(connection, await readShiftSettings(connection, cast.furnaceId)));
  const ending = cast.closedAt ? {} : { isDry: false, ironT: null, slagT: null };
  await saveRecord(connection, CASTS_TABLE, { ...cast, ...ending, hearth });
}

export function getCastLabel({ id, closedAt, isDry }: Cast, { overdueCasts }: HearthEvaluation): StatusLabel {
  if (overdueCasts.some(({ cast }) => cast.id === id)) return { tone: 'amber', label: 'Still open?' };
  if (closedAt === null) return { tone: 'info', label: 'Open' };
  return isDry ? { tone: 'neutral', label: 'Dry' } : { tone: 'amber', label: 'Not dry' };
}

export function formatCastDuration({ openedAt, closedAt }: Cast, nowMs: number): string {
  return formatDuration((closedAt ? Date.parse(closedAt) : nowMs) - Date.parse(openedAt));
}

/** Returns which tapholes are open, or when the last one closed. */
export function summarizeCasts(casts: readonly Cast[], nowMs: number): string {
  const openNumbers = casts.filter((cast) => cast.closedAt === null).map((cast) => cast.tapholeNo);
  if (openNumbers.length > 0)
    return `${openNumbers.length === 1 ? 'Taphole' : 'Tapholes'} ${openNumbers.join(', ')} open`;
  const lastClosedAt = casts
    .flatMap((cast) => cast.closedAt ?? [])
    .sort()
    .at(-1);
  return lastClosedAt
    ? `Last closed at ${formatRelativeTime(lastClosedAt, nowMs)}`
    : 'One tap for opening, slag and closing';
}

/** Applies `patch` to the stored cast `castId`, unless it was deleted. */
export async function patchCast(
  connection: SqlConnection,
  castId: string,
  patch: Partial<Cast>,
): Promise<void> {
  const cast = await findRecord(connection, CASTS_TABLE, castId);
  if (cast) await saveCast(connection, { ...cast, ...patch });
}

/** Returns whether the stored cast still has the times and weights of `cast`. */
export async function isCastUnchanged(connection: SqlConnection, cast: Cast): Promise<boolean> {
  const stored = await findRecord(connection, CASTS_TABLE, cast.id);
  return getKeys(cast).every((key) => key === 'hearth' || stored?.[key] === cast[key]);
}

/** A usual cast as a fraction of the longest usual one. Evidence level: practice. */
const USUAL_DURATION_FRACTION = 0.75;

/** Returns the query for a closed cast whose duration is implausible for `maxCastMin`, or null. */
export function findDurationQuery(cast: Cast, maxCastMin: number): string | null {
  const usualMs = USUAL_DURATION_FRACTION * maxCastMin * MS_PER_MINUTE;
  const durationMs = cast.closedAt ? Date.parse(cast.closedAt) - Date.parse(cast.openedAt) : usualMs;
  return isPlausible(durationMs, usualMs)
    ? null
    : `${formatDuration(durationMs)} is far from a usual cast of about ${formatDuration(usualMs)}.`;
}

/**
 * Returns the changes that open `cast` at `pickedAt`. A time of today that is still to come resolves to its
 * occurrence nearest to `nowMs`, so 22:50 picked at 00:40 is yesterday. The later times follow the opening's date.
 */
export function moveCastOpening(cast: Cast, pickedAt: Date, nowMs: number): Partial<Cast> {
  const pickedMs = floorToMinute(pickedAt);
  const isLaterToday = pickedMs > nowMs && isSameDay(pickedMs, nowMs) && isSameDay(pickedMs, cast.openedAt);
  const openedMs = isLaterToday ? findNearestOccurrence(pickedAt, nowMs) : pickedMs;
  const changes: Partial<Cast> = { openedAt: toIsoString(openedMs) };
  for (const field of ['slagStartedAt', 'closedAt'] as const) {
    const at = cast[field];
    if (at === null) continue;
    const movedMs = findNearestOccurrence(new Date(at), openedMs);
    if (!isSameDay(movedMs, at)) changes[field] = toIsoString(movedMs);
  }
  return changes;
}
