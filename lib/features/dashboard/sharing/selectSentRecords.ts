import { MS_PER_DAY } from '@/lib/core/constants';
import { toIsoString } from '@/lib/display/clockTime';
import type { SqlConnection, SqlValue } from '@/lib/storage/database';
import type { Table } from '@/lib/storage/records';
import { getOwnerColumn } from '@/lib/storage/syncedRecords';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE } from '@/lib/storage/tables/operations/castSamples';
import { COOLING_ROUNDS_TABLE, LOOP_READINGS_TABLE } from '@/lib/storage/tables/operations/coolingRounds';
import { DAY_RECORDS_TABLE } from '@/lib/storage/tables/operations/dayRecords';
import { DELAYS_TABLE } from '@/lib/storage/tables/operations/delays';
import { LADLE_WEIGHTS_TABLE } from '@/lib/storage/tables/operations/ladleWeights';
import { WEAR_ROUNDS_TABLE } from '@/lib/storage/tables/operations/wearRounds';
import { findStateRecordIds } from './findStateRecordIds';

/** A routine file holds the setup and what the next shift needs of the logs. */
export type FileExtent = 'routine' | 'whole';

export const ROUTINE_DAY_COUNT = 7;
/** A month's report looks a week further back, and cooling compares with 30 days, so these logs go back further. */
const LONG_DAY_COUNT = 40;
const LONG_LOGS: readonly Table[] = [
  CASTS_TABLE,
  CAST_SAMPLES_TABLE,
  LADLE_WEIGHTS_TABLE,
  DELAYS_TABLE,
  DAY_RECORDS_TABLE,
  COOLING_ROUNDS_TABLE,
  LOOP_READINGS_TABLE,
];
/** The most recently changed records that a routine file holds whatever their age. */
const RECENT_CHANGE_COUNT = 1000;
/** The newest records of each log, so that a log that has been idle still shows its last state. */
const LATEST_RECORD_COUNT = 30;
/** A record is open while one of these columns is null. */
const END_COLUMNS = ['closed_at', 'ended_at'];

async function listIds(connection: SqlConnection, sql: string, parameters: SqlValue[]): Promise<string[]> {
  return (await connection.getAllAsync<{ id: string }>(sql, parameters)).map(({ id }) => id);
}

/** Returns the ids of the recent, newest and open records of the log `table`, those of today's state, and `changedIds`. */
async function listRoutineIds(
  connection: SqlConnection,
  table: Table,
  furnace: Furnace,
  changedIds: readonly string[],
): Promise<string[]> {
  const { name, timeColumn = 'at', keptRecordFilter = 'false' } = table;
  const dayCount = LONG_LOGS.includes(table) ? LONG_DAY_COUNT : ROUTINE_DAY_COUNT;
  const stateIds = await findStateRecordIds(connection, table, furnace);
  const columns = await listIds(connection, 'SELECT name AS id FROM pragma_table_xinfo(?)', [name]);
  const selectOwn = `SELECT rowid FROM ${name} WHERE furnace_id = :furnaceId`;
  const selections = [
    `${selectOwn} AND ${timeColumn} >= :before`,
    `SELECT * FROM (${selectOwn} ORDER BY ${timeColumn} DESC LIMIT ${LATEST_RECORD_COUNT})`,
    `${selectOwn} AND (${stateIds ? 'false' : keptRecordFilter})`,
    ...END_COLUMNS.filter((column) => columns.includes(column)).map(
      (column) => `${selectOwn} AND ${column} IS NULL`,
    ),
    `SELECT rowid FROM ${name} WHERE id IN (SELECT value FROM json_each(:ids))`,
  ];
  return listIds(
    connection,
    `SELECT id FROM ${name} WHERE rowid IN (${selections.join(' UNION ')}) ORDER BY rowid`,
    [
      furnace.id,
      toIsoString(Date.now() - dayCount * MS_PER_DAY),
      JSON.stringify([...changedIds, ...(stateIds ?? [])]),
    ],
  );
}

/** Wear readings have no `timeColumn`, because they are never archived. */
function isLog(table: Table): boolean {
  return table.timeColumn !== undefined || table === WEAR_ROUNDS_TABLE;
}

/** Returns the ids of the records to send by table, in the order of `tables`. Deleted records are included. */
export async function selectSentRecords(
  connection: SqlConnection,
  tables: readonly Table[],
  furnace: Furnace,
  extent: FileExtent,
): Promise<Map<Table, string[]>> {
  const changes = await connection.getAllAsync<{ id: string; tableName: string }>(
    `SELECT record_id AS id, table_name AS tableName FROM sync_records WHERE furnace_id = ? AND deleted_data IS NULL
     ORDER BY sequence DESC, version DESC LIMIT ${RECENT_CHANGE_COUNT}`,
    [furnace.id],
  );
  const idsByTable = new Map<Table, string[]>();
  for (const table of tables.filter(({ isShared }) => isShared)) {
    const changedIds = changes.filter(({ tableName }) => tableName === table.name).map(({ id }) => id);
    // A log whose state cannot be evaluated is sent whole.
    const routineIds =
      extent === 'routine' && isLog(table)
        ? await listRoutineIds(connection, table, furnace, changedIds).catch(() => null)
        : null;
    const selectAll = `SELECT id FROM ${table.name} WHERE ${getOwnerColumn(table)} = ? ORDER BY rowid`;
    const ids = routineIds ?? (await listIds(connection, selectAll, [furnace.id]));
    const deletedIds = await listIds(
      connection,
      `SELECT record_id AS id FROM sync_records WHERE furnace_id = ? AND table_name = ? AND deleted_data IS NOT NULL
       ORDER BY sequence DESC LIMIT ?`,
      [furnace.id, table.name, routineIds ? RECENT_CHANGE_COUNT : -1],
    );
    idsByTable.set(table, [...ids, ...deletedIds]);
  }
  return idsByTable;
}
