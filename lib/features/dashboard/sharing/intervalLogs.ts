import { MS_PER_MINUTE } from '@/lib/core/constants';
import type { SqlConnection } from '@/lib/storage/database';
import type { Table } from '@/lib/storage/records';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { DELAYS_TABLE } from '@/lib/storage/tables/operations/delays';

/** A log whose records have a start and an end, and which two phones can each enter. Its fields are constant SQL. */
export interface IntervalLog {
  table: Table;
  startColumn: string;
  endColumn: string;
  /** The index that finds the records around a start. */
  indexName: string;
  /** Records that start further apart are not compared. */
  searchWindowH: number;
  /** The condition under which the records `own` and `other` must not overlap. */
  exclusionCondition: string;
  /** The condition under which the overlapping records `own` and `other` can be one event. */
  duplicateCondition: string;
}

export const INTERVAL_LOGS: readonly IntervalLog[] = [
  {
    table: CASTS_TABLE,
    startColumn: 'opened_at',
    endColumn: 'closed_at',
    indexName: 'casts_by_taphole',
    searchWindowH: 4,
    exclusionCondition: 'other.taphole_no = own.taphole_no',
    duplicateCondition: 'true',
  },
  {
    table: DELAYS_TABLE,
    startColumn: 'started_at',
    endColumn: 'ended_at',
    indexName: 'delays_by_started_at',
    searchWindowH: 72,
    exclusionCondition: 'true',
    duplicateCondition: `other.data ->> 'kind' = own.data ->> 'kind'`,
  },
];

/** Two people who watch one event start log it within this interval. Evidence level: assumption. */
const MAX_START_GAP_MIN = 30;

interface Interval {
  id: string;
  start: string;
  end: string | null;
}

/** Two records that must not overlap, and do. `first` has the smaller id. */
interface Overlap {
  first: Interval;
  second: Interval;
  canBeDuplicate: boolean;
}

/**
 * Returns whether two overlapping records are one event: their overlap is over half of each, or they started within
 * `MAX_START_GAP_MIN` and both are open or it is over half of one.
 */
export function isSameEvent({ first, second, canBeDuplicate }: Overlap): boolean {
  const startsMs = [first, second].map(({ start }) => Date.parse(start));
  const endsMs = [first, second].map(({ end }) => (end ? Date.parse(end) : Infinity));
  const overlapMs = Math.min(...endsMs) - Math.max(...startsMs);
  const isMostlyShared = endsMs.map((endMs, index) => 2 * overlapMs > endMs - startsMs[index]);
  const isStartedTogether = Math.abs(startsMs[0] - startsMs[1]) <= MAX_START_GAP_MIN * MS_PER_MINUTE;
  return (
    canBeDuplicate &&
    (isMostlyShared.every(Boolean) ||
      (isStartedTogether && (overlapMs === Infinity || isMostlyShared.includes(true))))
  );
}

/** Returns the overlaps of the records `ids` of `log` with records that another phone created. */
export async function listOverlaps(
  connection: SqlConnection,
  log: IntervalLog,
  furnaceId: string,
  ids: readonly string[],
): Promise<Overlap[]> {
  const { table, startColumn, endColumn, searchWindowH } = log;
  const selectInterval = (alias: string): string =>
    `json_object('id', ${alias}.id, 'start', ${alias}.${startColumn}, 'end', ${alias}.${endColumn})`;
  const selectCreator = (alias: string): string =>
    `(SELECT author ->> 0 FROM sync_records WHERE record_id = ${alias}.id AND table_name = '${table.name}' AND furnace_id = ?2)`;
  const shiftStart = (hours: number): string =>
    `strftime('%Y-%m-%dT%H:%M:%fZ', own.${startColumn}, '${hours} hours')`;
  const rows = await connection.getAllAsync<{ first: string; second: string; canBeDuplicate: number }>(
    `SELECT DISTINCT iif(own.id < other.id, ${selectInterval('own')}, ${selectInterval('other')}) AS first,
       iif(own.id < other.id, ${selectInterval('other')}, ${selectInterval('own')}) AS second,
       ${log.duplicateCondition} AS canBeDuplicate
     FROM json_each(?1) AS ids CROSS JOIN ${table.name} AS own ON own.id = ids.value
     CROSS JOIN ${table.name} AS other INDEXED BY ${log.indexName}
       ON other.furnace_id = ?2 AND ${log.exclusionCondition} AND other.id <> own.id
       AND other.${startColumn} BETWEEN ${shiftStart(-searchWindowH)} AND ${shiftStart(searchWindowH)}
     WHERE coalesce(other.${startColumn} < own.${endColumn}, true)
       AND coalesce(own.${startColumn} < other.${endColumn}, true)
       AND ${selectCreator('own')} <> ${selectCreator('other')}
     ORDER BY first, second`,
    [JSON.stringify(ids), furnaceId],
  );
  return rows.map(({ first, second, canBeDuplicate }) => ({
    first: JSON.parse(first),
    second: JSON.parse(second),
    canBeDuplicate: Boolean(canBeDuplicate),
  }));
}
