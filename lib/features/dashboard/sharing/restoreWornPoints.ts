import {
  buildLiningRecord,
  selectCountedReadings,
} from '@/lib/features/operations/hearth-wear/countedReadings';
import { listPointReadings } from '@/lib/features/operations/hearth-wear/wearRecords';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { listReadableRecords, saveRecord } from '@/lib/storage/records';
import { WEAR_EVENTS_TABLE } from '@/lib/storage/tables/operations/wearRounds';
import { WEAR_POINTS_TABLE, type WearPoint } from '@/lib/storage/tables/operations/wearSetup';

/** Returns the deleted thermocouple points that this merge deleted, or for which it brought a reading or an event. */
async function listContestedPoints(connection: SqlConnection, furnaceId: string): Promise<WearPoint[]> {
  const selectMerged = (tableName: string): string =>
    `SELECT 1 FROM sync_records AS merged JOIN ${tableName} ON id = merged.record_id
     WHERE merged.furnace_id = ?1 AND merged.sequence = sync_state.sequence AND instr(data, point.deleted_data -> 'key')`;
  const rows = await connection.getAllAsync<{ id: string; data: string }>(
    `SELECT record_id AS id, deleted_data AS data FROM sync_records AS point, sync_state
     WHERE furnace_id = ?1 AND table_name = 'wear_points' AND deleted_data IS NOT NULL
       AND (point.sequence = sync_state.sequence
         OR EXISTS (${selectMerged('wear_readings')}) OR EXISTS (${selectMerged('wear_events')}))`,
    [furnaceId],
  );
  // A point that this phone never held is only a deletion, and has no data.
  return rows.flatMap(
    ({ id, data }) => WEAR_POINTS_TABLE.schema.safeParse({ ...JSON.parse(data), id, furnaceId }).data ?? [],
  );
}

/**
 * Undoes the deletion of each point that has wear on record, as an edit of this phone. One phone can delete a point
 * while another reads it, and its wear must not go with it.
 */
export async function restoreWornPoints(connection: SqlConnection, furnaceId: string): Promise<void> {
  const points = await listContestedPoints(connection, furnaceId);
  if (points.length === 0) return;
  const { records: events } = await listReadableRecords(
    connection,
    WEAR_EVENTS_TABLE,
    'WHERE furnace_id = ? ORDER BY at, id',
    [furnaceId],
  );
  for (const point of points) {
    const readings = await listPointReadings(connection, point, {
      startMs: 0,
      endMs: Date.parse(MAX_TIMESTAMP),
    });
    const hasWear =
      selectCountedReadings(readings, events, point.key).some(
        ({ coldC, hotC, waterC }) => Math.max(coldC ?? 0, hotC ?? 0) > waterC,
      ) || buildLiningRecord(events, point.key).measurements.length > 0;
    if (hasWear) await saveRecord(connection, WEAR_POINTS_TABLE, point);
  }
}
