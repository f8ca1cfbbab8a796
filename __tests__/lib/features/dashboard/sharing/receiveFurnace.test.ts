import { selectUnits } from '@/__tests__/support/displayUnits';
import { getTimeMs, getTimestamp } from '@/__tests__/support/shiftRecords';
import { addNamedFurnace, createTestDevice, dumpTables } from '@/__tests__/support/testDevice';
import {
  addCast,
  createFile,
  createPhonePair,
  createSender,
  FURNACE_BURDEN,
  FURNACE_ID,
  patchRecord,
  SHARED_TABLES,
} from '@/__tests__/support/testPhone';
import { createRandomSource, generateData } from '@/dev/records/generateData';
import { listFieldChanges } from '@/lib/features/dashboard/sharing/describeRecord';
import { decodeFurnaceFile } from '@/lib/features/dashboard/sharing/furnaceFile';
import { summarizeGroups } from '@/lib/features/dashboard/sharing/groupChanges';
import { listStateAdvice } from '@/lib/features/dashboard/sharing/previewAdvice';
import { acceptFurnaceFile, previewFurnaceFile } from '@/lib/features/dashboard/sharing/receiveFurnace';
import { deleteRecord, readFurnaceRecord, saveRecord } from '@/lib/storage/records';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import { MATERIALS_TABLE } from '@/lib/storage/tables/furnace/materials';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { SHIFT_SETTINGS_TABLE } from '@/lib/storage/tables/operations/shiftSettings';

const seedCast = (connection) =>
  addCast(connection, getTimestamp('10:00'), getTimestamp('12:00'), {
    id: 'cast',
    castNo: '1839',
    ironT: 400,
  });

async function previewHandover(sender, receiver) {
  return previewFurnaceFile(receiver, await decodeFurnaceFile(await createFile(sender)));
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(getTimeMs('14:00')));
afterEach(() => jest.restoreAllMocks());

it('stores nothing', async () => {
  const receiver = await createTestDevice();
  const oldTables = await dumpTables(receiver);

  await previewHandover(await createSender(), receiver);

  expect(await dumpTables(receiver)).toEqual(oldTables);
});

it('reports nothing new for a repeated file', async () => {
  const { groups } = await previewHandover(...(await createPhonePair(seedCast)));

  expect(summarizeGroups(groups)).toBe('Nothing new');
});

it('counts what is added, changed and deleted', async () => {
  const [sender, receiver] = await createPhonePair(seedCast);
  await deleteRecord(sender.connection, CASTS_TABLE, 'cast');
  await addCast(sender.connection, getTimestamp('06:00'), getTimestamp('08:00'));
  await addCast(sender.connection, getTimestamp('12:30'), null);
  await patchRecord(sender, MATERIALS_TABLE, FURNACE_BURDEN.materials[0].id, { chargeKg: 32_000 });

  const { groups } = await previewHandover(sender, receiver);

  expect([summarizeGroups(groups), ...groups.map(({ title }) => title)]).toEqual([
    '2 new entries, 1 change, 1 deletion',
    '2 casts',
    'Burden',
    '1 cast deleted',
  ]);
});

it.each([
  ['si', '400\u00A0t', '412\u00A0t'],
  ['us', '441\u00A0NT', '454\u00A0NT'],
])('displays the old and the new value in %s units', async (system, oldText, newText) => {
  selectUnits(system);
  const [sender, receiver] = await createPhonePair(seedCast);
  await patchRecord(sender, CASTS_TABLE, 'cast', { ironT: 412 });

  const { groups } = await previewHandover(sender, receiver);

  selectUnits('si');
  expect(groups[0].records).toMatchObject([
    { title: 'Cast 1839', fields: [{ label: 'Iron weight', oldText, newText }] },
  ]);
});

it('displays the first settings of a furnace as a change of its defaults', async () => {
  const [sender, receiver] = await createPhonePair();
  const settings = await readFurnaceRecord(sender.connection, SHIFT_SETTINGS_TABLE, FURNACE_ID);
  await saveRecord(sender.connection, SHIFT_SETTINGS_TABLE, { ...settings, shiftStartMinute: 420 });

  const { groups } = await previewHandover(sender, receiver);

  expect(groups[0].subtitle).toBe('Shift start: 06:00\u00A0→\u00A007:00');
});

it.each([
  ['a', 'b'],
  ['b', 'a'],
])('displays a cast that both phones logged, as %s and %s, as one change', async (senderId, receiverId) => {
  const [sender, receiver] = await createPhonePair();
  await addCast(receiver.connection, getTimestamp('10:00'), null, { id: receiverId, castNo: '1839' });
  await addCast(sender.connection, getTimestamp('10:00'), getTimestamp('12:00'), { id: senderId });

  const { groups } = await previewHandover(sender, receiver);

  expect(groups).toMatchObject([
    {
      title: 'Cast 1839 is on both phones',
      records: [{ fields: [{ label: 'Closed', oldText: 'empty', newText: '10 Mar 12:00' }] }],
    },
  ]);
});

it('warns of a merged cast that closes before it opens', async () => {
  const [sender, receiver] = await createPhonePair(seedCast);
  await patchRecord(sender, CASTS_TABLE, 'cast', { openedAt: getTimestamp('11:30') });
  await patchRecord(receiver, CASTS_TABLE, 'cast', { closedAt: getTimestamp('11:00') });

  const preview = await previewHandover(sender, receiver);

  expect(listStateAdvice(preview, Date.now())).toMatchObject([
    { text: expect.stringContaining('11:30 closes before it opens') },
  ]);
});

it.each([
  ['13:00', 'The clocks disagree'],
  ['17:00', 'This file was made 3\u00A0h ago'],
])('warns at %s of a file that was made at 14:00', async (time, title) => {
  const preview = await previewHandover(...(await createPhonePair()));

  expect(listStateAdvice(preview, getTimeMs(time))).toMatchObject([{ title }]);
});

it.each([
  [false, ['BF 2', 'bf-2 (own)']],
  [true, ['BF 2']],
])('resolves a furnace of the same name (replace: %s)', async (shouldReplaceNamesake, expectedNames) => {
  const receiver = await createTestDevice();
  await addNamedFurnace(receiver.connection, 'bf-2');
  const file = await decodeFurnaceFile(await createFile(await createSender()));

  await receiver.database.write((connection) =>
    acceptFurnaceFile(connection, receiver.tables, file, { shouldReplaceNamesake }),
  );

  expect((await listFurnaces(receiver.connection)).records.map(({ name }) => name).sort()).toEqual(
    expectedNames,
  );
});

describe.each(SHARED_TABLES.map((table) => [table.name, table]))('the values of %s', (_name, table) => {
  function listChanges() {
    const options = {
      getRandom: createRandomSource(7),
      atMs: Date.now(),
      recordKeys: ['1', '2'],
      fillShare: 1,
    };
    return listFieldChanges(table, generateData(table, options), generateData(table, options), new Map());
  }

  it('each have a label and two texts', () => {
    const texts = listChanges().flatMap(Object.values);

    expect(texts.filter((text) => /^$|undefined|NaN|\[object|\d{4}-\d\d-\d\dT/.test(text))).toEqual([]);
  });

  it('show no metric unit in US units', () => {
    selectUnits('us');

    const texts = listChanges().flatMap(Object.values);

    selectUnits('si');
    expect(texts.filter((text) => /°C|Nm³|\d\u00A0(kg|t|m|mm|kPa)\b/.test(text))).toEqual([]);
  });
});
