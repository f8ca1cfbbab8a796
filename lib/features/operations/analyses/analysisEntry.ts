import { MS_PER_MINUTE } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import { findNextCastNumber } from '@/lib/features/operations/casts/castNumbers';
import { DAY_MARGIN_MS } from '@/lib/features/operations/days/resolveDays';
import { captureRecord, combineCaptures, type UndoCapture } from '@/lib/storage/captureRecord';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, findRecord, listRecords, saveRecord } from '@/lib/storage/records';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE, type CastSample } from '@/lib/storage/tables/operations/castSamples';
import { readLoggedCasts, type LoggedCast } from './loggedCasts';
import { createSample, suggestSampleCast } from './samples';
import { readSpecification, type SpecificationHistory } from './specification';

/** What the analysis sheet opens with. */
export interface AnalysisEntry {
  /** The stored samples of the opened cast, oldest first. */
  samples: CastSample[];
  newSample: CastSample;
  /** The recent casts that a new sample can belong to, oldest first. It is empty when a cast was opened. */
  recentCasts: LoggedCast[];
  /** The number of a cast that is not logged yet. */
  nextCastNo: string | null;
  specification: SpecificationHistory;
}

const RECENT_CAST_COUNT = 3;

/** Reads the samples of `cast`. Without a cast, it prepares a sample for the one that most likely awaits it. */
export async function readAnalysisEntry(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  cast: LoggedCast | null,
  nowMs: number,
): Promise<AnalysisEntry> {
  const furnaceId = furnaceBurden.furnace.id;
  const casts = cast
    ? []
    : await readLoggedCasts(connection, furnaceId, {
        startMs: nowMs - DAY_MARGIN_MS,
        endMs: nowMs + MS_PER_MINUTE,
      });
  const nextCastNo = await findNextCastNumber(connection, furnaceId);
  const suggestedCast = suggestSampleCast(casts, nowMs);
  return {
    samples: await listRecords(
      connection,
      CAST_SAMPLES_TABLE,
      'WHERE id IN (SELECT value FROM json_each(?)) ORDER BY at, rowid',
      [JSON.stringify(cast?.sampleIds ?? [])],
    ),
    newSample: createSample(furnaceId, createId(), cast ?? suggestedCast ?? { castNo: nextCastNo }, nowMs),
    recentCasts: casts.filter(
      (other, index) => other === suggestedCast || index >= casts.length - RECENT_CAST_COUNT,
    ),
    nextCastNo,
    specification: await readSpecification(connection, furnaceBurden),
  };
}

/** Returns the capture that takes back the saving or deletion of `sample`, and the number that it gave its cast. */
export function captureSample({ id, castId, values }: CastSample): UndoCapture {
  const captureValues: UndoCapture = async (connection) => {
    const stored = await findRecord(connection, CAST_SAMPLES_TABLE, id);
    // A shared record removes a value by setting it to null.
    const restored = stored && {
      ...stored,
      values: { ...buildRecord(getKeys(values), () => null), ...stored.values },
    };
    return (undoConnection) =>
      restored
        ? saveRecord(undoConnection, CAST_SAMPLES_TABLE, restored)
        : deleteRecord(undoConnection, CAST_SAMPLES_TABLE, id);
  };
  return combineCaptures([captureValues, ...(castId ? [captureRecord(CASTS_TABLE, castId)] : [])]);
}
