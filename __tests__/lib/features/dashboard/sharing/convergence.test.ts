import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { createTestDevice, runFileRestore } from '@/__tests__/support/testDevice';
import {
  createFile,
  FURNACE_BURDEN,
  FURNACE_ID,
  handOver,
  mergeFile,
  readFileContent,
  readFurnace,
  SHARED_TABLES,
} from '@/__tests__/support/testPhone';
import { createRandomSource, generateData, pickItem } from '@/dev/records/generateData';
import { isOnePerFurnace } from '@/dev/records/isOnePerFurnace';
import { decodeFurnaceFile } from '@/lib/features/dashboard/sharing/furnaceFile';
import { previewFurnaceFile } from '@/lib/features/dashboard/sharing/receiveFurnace';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createBackupFile } from '@/lib/features/system/backup/createBackup';
import { findRecoveryCode } from '@/lib/features/system/backup/recoveryCodeStore';
import { deleteRecord, findRecord, saveRecord } from '@/lib/storage/records';
import { readSyncState } from '@/lib/storage/syncState';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { BURDENS_TABLE } from '@/lib/storage/tables/furnace/burdens';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { MATERIALS_TABLE } from '@/lib/storage/tables/furnace/materials';
import { RECIPES_TABLE } from '@/lib/storage/tables/furnace/recipes';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { PREFERENCES_TABLE } from '@/lib/storage/tables/system/preferences';

const START_MS = Date.UTC(2027, 2, 10, 6);
const CLOCK_ERRORS_MS = [0, 3_600_000, -86_400_000, 365 * 86_400_000];
const STEP_COUNT = 70;
const SETUP_TABLES = [PREFERENCES_TABLE, FURNACES_TABLE, BURDENS_TABLE, MATERIALS_TABLE, RECIPES_TABLE];
const RECORD_TABLES = SHARED_TABLES.filter((table) => table !== FURNACES_TABLE);
/** Each run plays the casts and the next few tables, so that every table is played. */
const RUN_TABLE_COUNT = 4;
const RUN_COUNT = Math.ceil(RECORD_TABLES.length / RUN_TABLE_COUNT);

/** Each action gets the world, one phone that holds the furnace, and one record of one table. */
const ACTIONS = {
  /** Creates the record, or changes about a third of its fields. Phones draw from the same few ids. */
  async save({ getRandom }, { connection }, table, id) {
    const recordKeys = ['1', '2', 'a.b', 'say "3"'].filter(() => getRandom() < 0.6);
    const data = generateData(table, {
      getRandom,
      atMs: START_MS - 3 * 86_400_000 * getRandom() ** 8,
      recordKeys,
      fillShare: 0.6,
      variantIndex: id.charCodeAt(id.length - 1),
    });
    // Casts on one taphole that last two hours are often the same cast.
    if (table === CASTS_TABLE)
      Object.assign(data, {
        tapholeNo: 1,
        closedAt: new Date(Date.parse(data.openedAt) + 7_200_000).toISOString(),
      });
    const stored = await findRecord(connection, table, id);
    const patch = Object.fromEntries(Object.entries(data).filter(() => getRandom() < 0.35));
    const edited = table.schema.safeParse({ ...stored, ...patch }).data;
    await saveRecord(connection, table, (stored && edited) ?? { ...data, id, furnaceId: FURNACE_ID });
  },
  async delete(_world, phone, table, id) {
    const record = id === FURNACE_ID ? null : await findRecord(phone.connection, table, id);
    if (!record) return;
    await deleteRecord(phone.connection, table, id);
    phone.undoDeletion = () => saveRecord(phone.connection, table, record);
  },
  undo: (_world, phone) => phone.undoDeletion?.(),
  async send({ files, getRandom }, phone) {
    files.push(await createFile(phone, pickItem(['routine', 'whole'], getRandom)));
  },
  receive: ({ files, getRandom }, phone) => mergeFile(phone, pickItem(files, getRandom)),
  async decline({ files, getRandom }, phone) {
    await previewFurnaceFile(phone, await decodeFurnaceFile(pickItem(files, getRandom)));
  },
  async backUp(_world, phone) {
    phone.backup = await createBackupFile(phone);
  },
  async restore(_world, phone) {
    if (phone.backup) await runFileRestore(phone, phone.backup, await findRecoveryCode(phone));
  },
  async removeAndReceive(world, phone) {
    await deleteRecord(phone.connection, FURNACES_TABLE, FURNACE_ID);
    await ACTIONS.receive(world, phone);
  },
};
const ACTION_WEIGHTS = {
  save: 20,
  delete: 6,
  undo: 2,
  send: 6,
  receive: 8,
  decline: 2,
  backUp: 2,
  restore: 1,
  removeAndReceive: 1,
};
const WEIGHTED_ACTIONS = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(ACTIONS[name]),
);

/** Plays a random history on four phones. A run keeps to a few tables, so that its edits collide. */
async function playHistory(devices, seed, runIndex) {
  const getRandom = createRandomSource(seed);
  const offset = RUN_TABLE_COUNT * runIndex;
  const tables = [CASTS_TABLE, ...RECORD_TABLES.slice(offset, offset + RUN_TABLE_COUNT)];
  // Every third run has right clocks, so that versions tie.
  const clockErrorsMs = CLOCK_ERRORS_MS.map((errorMs) => (runIndex % 3 === 0 ? 0 : errorMs));
  // Skipping the tables that stay empty makes the run faster.
  const phoneTables = ALL_TABLES.filter((table) => [...SETUP_TABLES, ...tables].includes(table));
  const phones = devices.map((device) => ({ ...device, tables: phoneTables }));
  for (const { connection } of phones)
    await connection.execAsync('DELETE FROM furnaces; DELETE FROM incidents');
  await addFurnace(phones[0].connection, FURNACE_BURDEN);
  const world = { getRandom, files: [await createFile(phones[0])] };
  for (const phone of phones) await mergeFile(phone, world.files[0]);
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const phoneIndex = Math.floor(phones.length * getRandom());
    // sql.js reads the same clock. Two steps share each millisecond.
    Date.now.mockReturnValue(START_MS + Math.floor(step / 2) + clockErrorsMs[phoneIndex]);
    const phone = phones[phoneIndex];
    const table = pickItem(tables, getRandom);
    const id = (await isOnePerFurnace(phone.connection, table))
      ? FURNACE_ID
      : `${table.name}-${Math.floor(4 * getRandom())}`;
    await pickItem(WEIGHTED_ACTIONS, getRandom)(world, phone, table, id);
  }
  return { ...world, phones };
}

async function listChangeCounts(phones) {
  return Promise.all(phones.map(async ({ connection }) => (await readSyncState(connection)).changeCount));
}

/** Passes the furnace round the phones until a whole round changes none. Returns the number of rounds. */
async function passRound(phones, maxRoundCount) {
  for (let roundCount = 1; roundCount <= maxRoundCount; roundCount += 1) {
    const countsBefore = await listChangeCounts(phones);
    for (const [index, phone] of phones.entries()) await handOver(phone, phones[(index + 1) % phones.length]);
    if (String(await listChangeCounts(phones)) === String(countsBefore)) return roundCount;
  }
  return Infinity;
}

afterEach(() => jest.restoreAllMocks());

it('converges over four phones with wrong clocks, deletions, restores and stale files', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS);
  const devices = await Promise.all(CLOCK_ERRORS_MS.map(() => createTestDevice()));
  const mergedTableNames = new Set();
  let runIndex = 0;
  let deletionRunCount = 0;
  let combinationRunCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.noShrink(fc.noBias(fc.integer())), async (seed) => {
      const { phones, files, getRandom } = await playHistory(devices, seed, runIndex++);
      // Each phone gets every file, in its own order.
      for (const phone of phones)
        for (const file of [...files].sort(() => getRandom() - 0.5)) await mergeFile(phone, file);

      expect(await passRound(phones, 5)).toBeLessThanOrEqual(5);

      const expected = await readFurnace(phones[0]);
      for (const phone of phones) {
        await mergeFile(phone, pickItem(files, getRandom));
        expect(await readFurnace(phone)).toEqual(expected);
      }
      const { batches } = await readFileContent(await createFile(phones[0]));
      const deletions = batches.flatMap(({ records }) => records).filter(({ deletion }) => deletion);
      expect(deletions.flatMap(({ data }) => Object.keys(data))).toEqual([]);
      batches.forEach(({ tableName }) => mergedTableNames.add(tableName));
      deletionRunCount += Number(deletions.some(({ deletion }) => deletion === true));
      combinationRunCount += Number(deletions.some(({ deletion }) => deletion !== true));
    }),
    { ...PROPERTY_OPTIONS, numRuns: RUN_COUNT },
  );

  expect([...mergedTableNames].sort()).toEqual(SHARED_TABLES.map(({ name }) => name).sort());
  expect(deletionRunCount).toBeGreaterThan(RUN_COUNT / 4);
  expect(combinationRunCount).toBeGreaterThan(RUN_COUNT / 8);
});
