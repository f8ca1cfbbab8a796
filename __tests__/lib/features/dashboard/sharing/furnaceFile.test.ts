import { strToU8, zipSync } from 'fflate';
import { seedWall, seedWearRound } from '@/__tests__/support/roundRecords';
import { seedPremium } from '@/__tests__/support/seedPremium';
import { addNamedFurnace, createTestDevice, dumpTables } from '@/__tests__/support/testDevice';
import {
  addCast,
  createFile,
  createPhonePair,
  createSender,
  editFile,
  FURNACE_BURDEN,
  FURNACE_ID,
  handOver,
  mergeFile,
  patchRecord,
  readFileContent,
  readFurnace,
} from '@/__tests__/support/testPhone';
import { createFurnaceFile } from '@/lib/features/dashboard/sharing/createFurnaceFile';
import { decodeFurnaceFile, openFurnaceFile } from '@/lib/features/dashboard/sharing/furnaceFile';
import { readWearStatus } from '@/lib/features/operations/hearth-wear/wearStatus';
import { createBackupFile } from '@/lib/features/system/backup/createBackup';
import { ensureRecoveryCode } from '@/lib/features/system/backup/recoveryCodeStore';
import { FORMAT_VERSION } from '@/lib/storage/migrateDatabase';
import { deleteRecord, saveRecord } from '@/lib/storage/records';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { readCostSettings, saveCostSettings } from '@/lib/storage/tables/furnace/costSettings';
import { FURNACES_TABLE, listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { SHIFT_NOTES_TABLE } from '@/lib/storage/tables/operations/shiftNotes';
import { TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';

const ALL_TABLE_NAMES = ALL_TABLES.map(({ name }) => name);
const HOUR_MS = 3_600_000;
const formatHoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS).toISOString();
const readFileText = async (phone) => JSON.stringify(await readFileContent(await createFile(phone)));
const findBatch = ({ batches }, name) => batches.find(({ tableName }) => tableName === name);
const createRecord = (id, data) => ({
  id,
  version: Date.now() + HOUR_MS,
  versions: {},
  deletion: false,
  author: null,
  data,
});

describe('a sent file', () => {
  it('contains no other furnace, price, recovery code, purchase or preference', async () => {
    const phone = await createSender();
    await addNamedFurnace(phone.connection, 'Secret furnace');
    await seedPremium(phone.connection);
    await updatePreferences(phone.connection, { theme: 'dark' });
    const costSettings = await readCostSettings(phone.connection, FURNACE_ID);
    await saveCostSettings(phone.connection, {
      ...costSettings,
      coalPricePerT: 135.79,
      pricesByMaterial: { [FURNACE_BURDEN.materials[0].id]: 246.81 },
    });
    const recoveryCode = await ensureRecoveryCode(phone);

    const text = await readFileText(phone);

    const secrets = ['Secret furnace', '135.79', '246.81', recoveryCode, 'premium', 'dark'];
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });

  it('contains no deleted text', async () => {
    const phone = await createSender();
    await saveRecord(phone.connection, SHIFT_NOTES_TABLE, {
      id: 'note',
      furnaceId: FURNACE_ID,
      shiftStart: formatHoursAgo(1),
      text: 'Private remark',
    });
    await deleteRecord(phone.connection, SHIFT_NOTES_TABLE, 'note');

    expect(await readFileText(phone)).not.toContain('Private remark');
  });

  it('is refused for the sample furnace', async () => {
    const phone = await createSender();
    await patchRecord(phone, FURNACES_TABLE, FURNACE_ID, { isSample: true });

    await expect(createFile(phone)).rejects.toMatchObject({ code: 'sampleFurnace' });
  });

  it.each(['{"name":3}', 'not JSON'])('omits and counts a record whose data is %s', async (data) => {
    const phone = await createSender();
    await phone.connection.runAsync('UPDATE materials SET data = ? WHERE rowid = 1', [data]);

    const { bytes, unreadableCount } = await createFurnaceFile(phone, FURNACE_ID, 'whole');

    const { missingCount } = await mergeFile(await createTestDevice(), bytes);
    expect({ unreadableCount, missingCount }).toEqual({ unreadableCount: 1, missingCount: 0 });
  });
});

describe('a routine file', () => {
  const CAST_COUNT = 1500;
  let sender;
  let receiver;
  let result;

  beforeAll(async () => {
    sender = await createSender();
    await saveRecord(sender.connection, TUYERE_ROUNDS_TABLE, {
      id: 'plugged',
      furnaceId: FURNACE_ID,
      at: formatHoursAgo(9000),
      observations: { 16: 'plugged' },
    });
    await addCast(sender.connection, formatHoursAgo(8000), null, { id: 'open', tapholeNo: 2 });
    for (let index = CAST_COUNT; index > 0; index -= 1) {
      await addCast(sender.connection, formatHoursAgo(3 * index), formatHoursAgo(3 * index - 2), {
        id: `cast-${index}`,
      });
      if (index < 50)
        await saveRecord(sender.connection, TUYERE_ROUNDS_TABLE, {
          id: `round-${index}`,
          furnaceId: FURNACE_ID,
          at: formatHoursAgo(index),
          observations: { 1: 'bright' },
        });
    }
    await patchRecord(sender, CASTS_TABLE, 'cast-1400', { ironT: 412 });
    receiver = await createTestDevice();
    result = await handOver(sender, receiver, 'routine');
  });

  it.each([
    ['a recent cast', 'casts', 'cast-1'],
    ['an old cast that is still open', 'casts', 'open'],
    ['an old cast that was just corrected', 'casts', 'cast-1400'],
    ['the old round in which a tuyere was plugged', 'tuyere_rounds', 'plugged'],
  ])('contains %s', async (_description, tableName, id) => {
    expect((await readFurnace(receiver))[tableName]).toContainEqual(expect.objectContaining({ id }));
  });

  it('reports how many records it lacks', async () => {
    // The 1,000 latest changes are 49 rounds and 951 casts.
    expect(result.missingCount).toBe(CAST_COUNT - 951);
  });
});

it('returns the carbon of the worst reading on the receiver of a routine file', async () => {
  const [sender, receiver] = [await createSender(), await createTestDevice()];
  const { furnace } = FURNACE_BURDEN;
  await seedWall(sender.connection, furnace);
  for (let ageDays = 1200; ageDays > 0; ageDays -= 1)
    await seedWearRound(
      sender.connection,
      furnace,
      0,
      { A: ageDays === 1100 ? [300, 490] : [150, 240] },
      { at: formatHoursAgo(24 * ageDays) },
    );

  const { missingCount } = await handOver(sender, receiver, 'routine');

  const { summary } = await readWearStatus(receiver.connection, furnace, Date.now());
  expect([summary, missingCount]).toEqual(['550\u00A0mm of carbon at A, or much less', 199]);
});

describe('a received file', () => {
  const editFurnace = (patch) => (bytes) =>
    editFile(bytes, (content) => Object.assign(findBatch(content, 'furnaces').records[0].data, patch));
  const appendBatch = (tableName, record) => (bytes) =>
    editFile(bytes, ({ batches }) => batches.push({ tableName, records: [record] }));

  it.each([
    ['an empty file', 'notFurnaceFile', () => new Uint8Array()],
    ['a text file', 'notFurnaceFile', () => strToU8('Material,Fe\n'.repeat(20))],
    ['another ZIP file', 'notFurnaceFile', () => zipSync({ 'report.txt': strToU8('Report') })],
    ['a backup', 'backupFile', (_bytes, phone) => createBackupFile(phone)],
    ['a truncated file', 'damaged', (bytes) => bytes.slice(0, -200)],
    [
      'a newer format',
      'newerFormat',
      (bytes) => editFile(bytes, (content) => (content.header = { formatVersion: FORMAT_VERSION + 1 })),
    ],
    ['an unshared table', 'damaged', appendBatch('prices', createRecord(FURNACE_ID, {}))],
    ['a Premium entitlement', 'damaged', appendBatch('entitlements', createRecord('a', { premium: true }))],
    ['an unknown table', 'damaged', appendBatch('casts; DROP TABLE casts', createRecord('a', {}))],
    [
      'a record that does not match its schema',
      'damaged',
      appendBatch('casts', createRecord('a', { openedAt: 3 })),
    ],
    ['a second burden', 'damaged', appendBatch('burdens', createRecord('a', {}))],
    [
      'a record that names its own furnace',
      'damaged',
      appendBatch('burdens', createRecord(FURNACE_ID, { furnaceId: 'other' })),
    ],
    [
      'the deletion of the furnace',
      'damaged',
      appendBatch('furnaces', { ...createRecord(FURNACE_ID, {}), deletion: true }),
    ],
    [
      'a cast that is combined with itself',
      'damaged',
      appendBatch('casts', { ...createRecord('a', {}), deletion: 'a' }),
    ],
    [
      'a second furnace',
      'damaged',
      (bytes) =>
        editFile(bytes, (content) =>
          findBatch(content, 'furnaces').records.push({
            ...findBatch(content, 'furnaces').records[0],
            id: 'other',
          }),
        ),
    ],
    ['no furnace', 'damaged', (bytes) => editFile(bytes, ({ batches }) => batches.shift())],
    ['a sample furnace', 'damaged', editFurnace({ isSample: true })],
    ['a billion tuyeres', 'damaged', editFurnace({ tuyereCount: 1e9 })],
    ['an unknown time zone', 'damaged', editFurnace({ timeZone: 'Mars/Olympus' })],
    [
      'content that inflates a thousandfold',
      'damaged',
      appendBatch(
        'shift_notes',
        createRecord('a', { shiftStart: formatHoursAgo(1), text: 'a'.repeat(30_000_000) }),
      ),
    ],
  ])('changes nothing for %s', async (_description, expectedCode, createInput) => {
    const [sender, receiver] = await createPhonePair();
    await addCast(sender.connection, formatHoursAgo(3), formatHoursAgo(1));
    const input = await createInput(await createFile(sender), sender);
    const oldTables = await dumpTables(receiver, ALL_TABLE_NAMES);

    await expect(mergeFile(receiver, input)).rejects.toMatchObject({ code: expectedCode });

    expect(await dumpTables(receiver, ALL_TABLE_NAMES)).toEqual(oldTables);
  });

  it('is refused or unchanged in content when any one byte differs', async () => {
    const bytes = await createFile(await createSender());
    const { content } = await decodeFurnaceFile(bytes);
    const outcomes = new Set();

    for (const index of bytes.keys()) {
      const damagedBytes = bytes.with(index, bytes[index] ^ 0x10);
      outcomes.add(
        await decodeFurnaceFile(damagedBytes).then(
          (file) => Buffer.from(file.content).equals(content),
          ({ code }) => code,
        ),
      );
    }

    expect(outcomes).toEqual(new Set([true, 'damaged', 'notFurnaceFile']));
  });

  it('is refused unread when it is over 50 MB', async () => {
    const file = { name: 'video.mp4', sizeBytes: 50_000_001, readBytes: jest.fn() };

    await expect(openFurnaceFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it.each([
    [
      'overwrites its cast',
      ({ castId }) => [
        'casts',
        createRecord(castId, {
          tapholeNo: 1,
          openedAt: formatHoursAgo(1),
          slagStartedAt: null,
          confirmedAt: null,
          closedAt: null,
          isDry: true,
        }),
      ],
    ],
    ['deletes its cast', ({ castId }) => ['casts', { ...createRecord(castId, {}), deletion: true }]],
    [
      'claims the id of its day record',
      ({ furnaceId }) => ['day_records', createRecord(`${furnaceId}/2027-03-10`, { day: '2027-03-10' })],
    ],
    [
      'links an analysis to its cast',
      ({ castId }) => ['cast_samples', createRecord('sample', { at: formatHoursAgo(1), castId })],
    ],
  ])('protects another furnace from a record that %s', async (_description, createBatch) => {
    const [sender, receiver] = await createPhonePair();
    await addNamedFurnace(receiver.connection, 'BF 3');
    const furnaceId = (await listFurnaces(receiver.connection)).records.find(
      ({ name }) => name === 'BF 3',
    ).id;
    const cast = await addCast(receiver.connection, formatHoursAgo(3), null, { furnaceId });
    const file = await appendBatch(...createBatch({ furnaceId, castId: cast.id }))(await createFile(sender));
    const oldTables = await dumpTables(receiver);

    await mergeFile(receiver, file);

    expect(await dumpTables(receiver)).toEqual(oldTables);
  });
});
