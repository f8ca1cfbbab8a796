import { HOURS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { isRecordData, listGroups, type RecordData, type SyncedRecord } from '@/lib/storage/recordCells';
import type { Table } from '@/lib/storage/records';
import { writeSyncedRecords } from '@/lib/storage/syncedRecords';
import { suspendSyncTriggers } from '@/lib/storage/syncState';
import { WEAR_ROUNDS_TABLE } from '@/lib/storage/tables/operations/wearRounds';
import { WEAR_POINTS_TABLE, WEAR_SETTINGS_TABLE } from '@/lib/storage/tables/operations/wearSetup';
import { createRandomSource, generateData, pickItem } from './generateData';

const MS_PER_DAY = HOURS_PER_DAY * MS_PER_HOUR;
const DAYS_PER_BATCH = 30;
const AUTHORS: SyncedRecord['author'][] = [
  ['5d1c0a7be2f3489a', 'A shift'],
  ['c47e91b03a6d52f8', 'B shift'],
  ['08f6b3d9174ce2a5', 'C shift'],
];

/** A busy plant's records per day, and the keys of each round. Any other log gets one record a shift. */
const LOG_SHAPES: Record<string, { perDay: number; keyCount?: number } | undefined> = {
  casts: { perDay: 12 },
  cast_samples: { perDay: 12 },
  ladle_weights: { perDay: 12 },
  taphole_logs: { perDay: 12 },
  tuyere_rounds: { perDay: 12, keyCount: 28 },
  cooling_rounds: { perDay: 3, keyCount: 24 },
  wear_readings: { perDay: 1, keyCount: 60 },
  day_records: { perDay: 1 },
  burden_changes: { perDay: 1 },
  corrections: { perDay: 1 },
  hearth_entries: { perDay: 1 },
  watch_items: { perDay: 1 },
  delays: { perDay: 2 },
  incidents: { perDay: 0.1 },
};
/** The fields that are entered after their record is created, and so have versions of their own. */
const LATER_FIELDS = ['slagStartedAt', 'closedAt', 'endedAt', 'ironT', 'slagT'];
const END_FIELDS = ['closedAt', 'endedAt'];

const BRIGHT_SHARE = 0.9;

/** Most tuyeres are bright, and only a fault gets a note. */
function makePlausibleRound({ at, observations, notes }: RecordData, getRandom: () => number): RecordData {
  const faults = Object.entries(observations as RecordData).filter(() => getRandom() > BRIGHT_SHARE);
  return {
    at,
    observations: {
      ...buildRecord(Object.keys(observations as RecordData), () => 'bright'),
      ...Object.fromEntries(faults),
    },
    notes: buildRecord(
      faults.map(([key]) => key),
      (key) => (notes as RecordData)[key],
    ),
    supersededBy: {},
  };
}

/** A snapshot of the settings repeats from one record to the next, and every record is closed. */
function makePlausible(table: Table, data: RecordData, template: RecordData, endMs: number): RecordData {
  const entries = Object.entries(data).map(([field, value]) => {
    if (END_FIELDS.includes(field)) return [field, new Date(endMs).toISOString()];
    if (field === 'coversUntil') return [field, null];
    const isSnapshot = isRecordData(template[field]) && !listGroups(table.name).includes(field);
    return [field, isSnapshot ? template[field] : value];
  });
  return Object.fromEntries(entries);
}

/** Adds a wall with a thermocouple pair per key, so that a routine file has worst readings to find. */
async function seedWearPoints(
  connection: SqlConnection,
  furnaceId: string,
  keys: readonly string[],
): Promise<void> {
  const wall = {
    layers: [{ material: 'microporeCarbon', thicknessMm: 1200, conductivityWPerMK: null }],
    datumOffsetMm: 0,
  };
  const createRecord = (id: string, data: RecordData): SyncedRecord => ({
    id,
    version: 1,
    versions: {},
    deletion: false,
    author: null,
    data,
  });
  const points = keys.map((key, index) => {
    const inputs = {
      angleDeg: 6 * index,
      levelM: -1.5,
      offsetM: null,
      coldDepthMm: 100,
      hotDepthMm: 250,
      carbonMm: null,
    };
    return createRecord(`${furnaceId}/${key}`, { key, name: `TC ${index + 1}`, part: 'wall', inputs });
  });
  await writeSyncedRecords(connection, { table: WEAR_SETTINGS_TABLE, furnaceId }, [
    createRecord(furnaceId, { wall, historyIndex: null }),
  ]);
  await writeSyncedRecords(connection, { table: WEAR_POINTS_TABLE, furnaceId }, points);
}

/** Fills every log of `tables` with `dayCount` days of records up to now, as three shifts would. */
export async function seedHistory(
  connection: SqlConnection,
  tables: readonly Table[],
  furnaceId: string,
  dayCount: number,
): Promise<void> {
  const getRandom = createRandomSource(dayCount);
  const startMs = Math.floor(Date.now() / MS_PER_HOUR - 2) * MS_PER_HOUR - dayCount * MS_PER_DAY;
  const logs = tables.filter(
    ({ name, isShared, timeColumn }) => isShared && (timeColumn || LOG_SHAPES[name]),
  );
  await suspendSyncTriggers(connection, async () => {
    for (const table of logs) {
      const { perDay, keyCount = 4 } = LOG_SHAPES[table.name] ?? { perDay: 3 };
      const isTuyereLog = table.name === 'tuyere_rounds';
      const recordKeys = Array.from({ length: keyCount }, (_, index) =>
        isTuyereLog ? String(index + 1) : `${furnaceId.slice(0, 4)}${(7919 * index).toString(16)}`,
      );
      if (table === WEAR_ROUNDS_TABLE) await seedWearPoints(connection, furnaceId, recordKeys);
      for (let firstDay = 0; firstDay < dayCount; firstDay += DAYS_PER_BATCH) {
        const template = generateData(table, { getRandom, atMs: startMs, recordKeys, fillShare: 1 });
        const recordCount = Math.floor(perDay * Math.min(DAYS_PER_BATCH, dayCount - firstDay));
        const records = Array.from({ length: recordCount }, (_, index): SyncedRecord => {
          const atMs = startMs + (firstDay + index / perDay) * MS_PER_DAY;
          const generateVersion = (): number => Math.floor(atMs + MS_PER_HOUR * getRandom());
          const generated = generateData(table, { getRandom, atMs, recordKeys, fillShare: 0.7 });
          const data = isTuyereLog
            ? makePlausibleRound(generated, getRandom)
            : makePlausible(table, generated, template, atMs + MS_PER_HOUR);
          const versions = LATER_FIELDS.filter((field) => data[field]).map((field) => [
            field,
            generateVersion(),
          ]);
          const author = pickItem(AUTHORS, getRandom);
          return {
            id: createId(),
            version: generateVersion(),
            versions: Object.fromEntries(versions),
            deletion: false,
            author,
            data,
          };
        });
        await writeSyncedRecords(connection, { table, furnaceId }, records);
      }
    }
  });
  await connection.runAsync('UPDATE sync_records SET sequence = version / 60000 WHERE furnace_id = ?', [
    furnaceId,
  ]);
  await connection.runAsync('UPDATE sync_state SET sequence = (SELECT max(sequence) FROM sync_records)', []);
}
