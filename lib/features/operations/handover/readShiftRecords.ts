import { toIsoString } from '@/lib/display/clockTime';
import { getDeviceTimeZone } from '@/lib/display/timeZone';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { readThermalLog, type ThermalLog } from '@/lib/features/operations/analyses/evaluateThermalState';
import {
  readFindingSections,
  type FindingSection,
} from '@/lib/features/operations/daily-report/findingSections';
import { readHearthLog, type HearthLog } from '@/lib/features/operations/hearth/hearthLog';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import type { Shift } from '@/lib/features/operations/shifts/shifts';
import type { SqlConnection } from '@/lib/storage/database';
import { listRecords, type StoredRecord, type Table } from '@/lib/storage/records';
import { readAuthorNames } from '@/lib/storage/syncedRecords';
import { readSyncState } from '@/lib/storage/syncState';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { HEARTH_READINGS_TABLE, type HearthReading } from '@/lib/storage/tables/operations/hearthReadings';
import { listOverlappingIncidents, type Incident } from '@/lib/storage/tables/operations/incidents';
import { SHIFT_NOTES_TABLE, type ShiftNote } from '@/lib/storage/tables/operations/shiftNotes';
import {
  listLatestTapholeLogs,
  TAPHOLE_LOGS_TABLE,
  type TapholeLog,
} from '@/lib/storage/tables/operations/tapholeLogs';
import {
  listLatestTuyereLogs,
  listRoundLogs,
  TUYERE_ROUNDS_TABLE,
  type TuyereLog,
} from '@/lib/storage/tables/operations/tuyereRounds';
import { listWatchItems, type WatchItem } from '@/lib/storage/tables/operations/watchItems';
import { readPreferences } from '@/lib/storage/tables/system/preferences';

/** Lists are oldest first, except `latestTapholeLogs`. */
export interface ShiftRecords {
  hearthLog: HearthLog;
  readings: HearthReading[];
  /** The latest observation of each tuyere at the end of the shift. */
  latestTuyereLogs: TuyereLog[];
  /** The shift's observations that are not "bright", or that have a note. */
  tuyereFindings: TuyereLog[];
  /** The latest checks of each taphole at the end of the shift, newest first. */
  latestTapholeLogs: TapholeLog[][];
  tapholeLogs: TapholeLog[];
  incidents: Incident[];
  /** The casts up to the end of the shift. */
  thermalLog: ThermalLog;
  watchItems: WatchItem[];
  findings: FindingSection[];
  /** This installation's note, which may be unsaved, followed by those of other phones. */
  notes: ShiftNote[];
  /** The names of those who wrote `notes`, by note id. */
  noteAuthors: Record<string, string | undefined>;
}

export async function readShiftRecords(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  shift: Shift,
): Promise<ShiftRecords> {
  const { furnace } = furnaceBurden;
  const { tuyereCount, tapholeCount } = resolveFurnaceProfile(furnace);
  const start = toIsoString(shift.startMs);
  const end = toIsoString(shift.endMs);
  const listInShift = <Item extends StoredRecord>(table: Table<Item>, timeColumn: string): Promise<Item[]> =>
    listRecords(
      connection,
      table,
      `WHERE furnace_id = ? AND ${timeColumn} >= ? AND ${timeColumn} < ?  ORDER BY ${timeColumn}`,
      [furnace.id, start, end],
    );
  const notes = await listInShift(SHIFT_NOTES_TABLE, 'shift_start');
  const ownId = `${furnace.id}/${start}/${(await readSyncState(connection)).installationId}`;
  // A note of format 1 has no installation id.
  const ownNote = notes.find(({ id }) => id === ownId || id === `${furnace.id}/${start}`) ?? {
    id: ownId,
    furnaceId: furnace.id,
    shiftStart: start,
    text: '',
  };
  return {
    hearthLog: await readHearthLog(connection, furnace.id, shift.startMs, end),
    readings: await listInShift(HEARTH_READINGS_TABLE, 'created_at'),
    latestTuyereLogs: await listLatestTuyereLogs(connection, furnace.id, listUnitNumbers(tuyereCount), end),
    tuyereFindings: (await listInShift(TUYERE_ROUNDS_TABLE, 'at'))
      .flatMap(listRoundLogs)
      .filter(({ observation, note }) => observation !== 'bright' || note !== ''),
    latestTapholeLogs: await listLatestTapholeLogs(
      connection,
      furnace.id,
      listUnitNumbers(tapholeCount),
      end,
    ),
    tapholeLogs: await listInShift(TAPHOLE_LOGS_TABLE, 'at'),
    incidents: await listOverlappingIncidents(connection, furnace.id, start, end),
    thermalLog: await readThermalLog(connection, furnaceBurden, { untilMs: shift.endMs }),
    watchItems: await listWatchItems(connection, furnace.id, start, end),
    findings: await readFindingSections(connection, furnaceBurden, shift, Date.now(), getDeviceTimeZone()),
    noteAuthors: {
      ...(await readAuthorNames(
        connection,
        SHIFT_NOTES_TABLE,
        notes.map(({ id }) => id),
      )),
      [ownNote.id]: (await readPreferences(connection)).userName || undefined,
    },
    notes: [ownNote, ...notes.filter((note) => note !== ownNote && note.text !== '')],
  };
}
