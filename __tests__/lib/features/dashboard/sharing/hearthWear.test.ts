import {
  createWallPoint,
  getTimeAgo,
  NOW_MS,
  seedPastHigh,
  seedWall,
  seedWearRound,
} from '@/__tests__/support/roundRecords';
import { createTestDevice } from '@/__tests__/support/testDevice';
import {
  createFile,
  createPhonePair,
  createSender,
  FURNACE_BURDEN,
  FURNACE_ID,
  handOver,
  mergeFile,
  readFileContent,
  readFurnace,
} from '@/__tests__/support/testPhone';
import { updateHistoryIndex } from '@/lib/features/operations/hearth-wear/wearRecords';
import { readWearStatus } from '@/lib/features/operations/hearth-wear/wearStatus';
import { deleteRecord, saveRecord } from '@/lib/storage/records';
import { WEAR_EVENTS_TABLE } from '@/lib/storage/tables/operations/wearRounds';
import { WEAR_POINTS_TABLE } from '@/lib/storage/tables/operations/wearSetup';

const { furnace } = FURNACE_BURDEN;
const readStatus = ({ connection }) => readWearStatus(connection, furnace, NOW_MS);

beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(NOW_MS));
afterAll(() => jest.restoreAllMocks());

describe('a routine file of a long campaign', () => {
  const HIGHS_BY_AGE_DAYS = { 1100: [300, 590], 1090: [300, 490] };
  let routineFile;
  let wholeFile;

  beforeAll(async () => {
    const sender = await createSender();
    await seedWall(sender.connection, furnace);
    for (let ageDays = 1200; ageDays >= 0; ageDays -= 1)
      await seedWearRound(sender.connection, furnace, 24 * ageDays, {
        A: HIGHS_BY_AGE_DAYS[ageDays] ?? [150 + (ageDays % 2), 240 + (ageDays % 2)],
      });
    await seedPastHigh(sender.connection, furnace, { A: [160, 260] });
    [routineFile, wholeFile] = [await createFile(sender, 'routine'), await createFile(sender)];
  });

  /** Returns a phone that has merged `files` and then excluded the worst reading. */
  async function receiveAndExclude(...files) {
    const phone = await createTestDevice();
    for (const file of files) await mergeFile(phone, file);
    const at = getTimeAgo(24 * 1100);
    await saveRecord(phone.connection, WEAR_EVENTS_TABLE, {
      id: 'exclusion',
      furnaceId: FURNACE_ID,
      kind: 'exclusion',
      at,
      until: at,
      sensors: 'all',
      pointKeys: ['A'],
      note: 'Loose wire',
    });
    return phone;
  }

  it('is not green without the second worst reading', async () => {
    const status = await readStatus(await receiveAndExclude(routineFile));

    expect(status).toMatchObject({
      statusLabel: { label: 'History missing' },
      findings: [{ text: expect.stringContaining('whole history') }],
    });
  });

  it('is not green on a third phone that gets the receiver’s whole history', async () => {
    const third = await createTestDevice();

    await handOver(await receiveAndExclude(routineFile), third);

    expect((await readStatus(third)).statusLabel.label).toBe('History missing');
  });

  it('is completed by the whole history', async () => {
    const phone = await receiveAndExclude(routineFile, wholeFile);

    expect((await readStatus(phone)).summary).toBe('550\u00A0mm of carbon at A');
  });

  it('does not make a complete history incomplete', async () => {
    const phone = await receiveAndExclude(wholeFile, routineFile);

    expect((await readStatus(phone)).summary).toBe('550\u00A0mm of carbon at A');
  });
});

describe('a point that one phone deleted', () => {
  async function deletePoint() {
    const point = createWallPoint(furnace, 'A');
    const [reader, deleter] = await createPhonePair((connection) => seedWall(connection, furnace, [point]));
    await deleteRecord(deleter.connection, WEAR_POINTS_TABLE, point.id);
    return { reader, deleter };
  }

  it.each([
    ['reader', 'deleter'],
    ['deleter', 'reader'],
  ])('is restored with its wear when the %s sends to the %s', async (senderName, receiverName) => {
    const phones = await deletePoint();
    await seedPastHigh(phones.reader.connection, furnace, { A: [300, 490] });

    await handOver(phones[senderName], phones[receiverName]);

    expect((await readStatus(phones[receiverName])).summary).toBe('550\u00A0mm of carbon at A');
  });

  it('is deleted on the other phone if nobody read it', async () => {
    const { reader, deleter } = await deletePoint();

    await handOver(deleter, reader);

    expect((await readFurnace(reader)).wear_points).toEqual([]);
  });
});

it('omits the history index from a file', async () => {
  const sender = await createSender();
  await seedWall(sender.connection, furnace);
  await updateHistoryIndex(sender.connection, furnace);

  const { batches } = await readFileContent(await createFile(sender));

  expect(JSON.stringify(batches)).not.toContain('historyIndex');
});
