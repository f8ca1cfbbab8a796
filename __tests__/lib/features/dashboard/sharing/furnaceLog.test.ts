import { addExampleDay, createLogWriter, getLogTime } from '@/__tests__/support/logRecords';
import { createTestDevice } from '@/__tests__/support/testDevice';
import {
  createFile,
  createPhonePair,
  createSender,
  crossFiles,
  FURNACE_BURDEN,
  FURNACE_ID,
  handOver,
  readFurnace,
} from '@/__tests__/support/testPhone';
import { decodeFurnaceFile } from '@/lib/features/dashboard/sharing/furnaceFile';
import { listStateAdvice } from '@/lib/features/dashboard/sharing/previewAdvice';
import { previewFurnaceFile } from '@/lib/features/dashboard/sharing/receiveFurnace';
import { describeTakeover } from '@/lib/features/dashboard/sharing/takeover';
import { readRecentCasts } from '@/lib/features/operations/analyses/loggedCasts';
import { readDailyReport } from '@/lib/features/operations/daily-report/dailyReport';
import { renderProductionText } from '@/lib/features/operations/daily-report/renderProductionText';
import { saveDelay } from '@/lib/features/operations/delays/delays';
import { WATCH_ITEMS_TABLE } from '@/lib/storage/tables/operations/watchItems';

const getTimestamp = (time) => new Date(getLogTime(30, time)).toISOString();
const getLog = ({ connection }) => createLogWriter(connection, FURNACE_BURDEN);

async function previewHandover(sender, receiver) {
  return previewFurnaceFile(receiver, await decodeFurnaceFile(await createFile(sender)));
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(getLogTime(30, '14:00')));
afterEach(() => jest.restoreAllMocks());

describe('the same delay on two phones', () => {
  async function logTwice(secondTime, secondFields) {
    const phones = await createPhonePair();
    await getLog(phones[0]).addDelay(30, '13:00', 0, 'tuyere', { endedAt: null });
    await getLog(phones[1]).addDelay(30, secondTime, 0.5, 'tuyere', secondFields);
    return phones;
  }

  it('ends on both phones when one of them ended it', async () => {
    const phones = await logTwice('13:05');

    await crossFiles(...phones);

    for (const phone of phones)
      expect((await readFurnace(phone)).delays).toMatchObject([{ endedAt: getTimestamp('13:35') }]);
  });

  it('accepts an end when it is running on both', async () => {
    const [first, second] = await logTwice('13:05', { endedAt: null });
    await handOver(second, first);
    const [delay] = (await readFurnace(first)).delays;

    await saveDelay(first.connection, { ...delay, endedAt: getTimestamp('13:50') });

    expect((await readFurnace(first)).delays).toMatchObject([{ endedAt: getTimestamp('13:50') }]);
  });

  it('reports a stop that overlaps a reduced blast', async () => {
    const preview = await previewHandover(...(await logTwice('13:05', { kind: 'reduced' })));

    expect(listStateAdvice(preview, Date.now())).toMatchObject([{ title: 'Delay times disagree' }]);
  });
});

describe('a cast that two phones numbered differently', () => {
  async function logTwice() {
    const [first, second] = await createPhonePair();
    await getLog(first).addCast(30, '12:00', { castNo: '1839' });
    await getLog(first).addLadle(30, '11:30', 210, { castNo: '1839' });
    await getLog(first).addSample(30, '11:30', { siPct: 0.4 }, { castNo: '1839' });
    await getLog(second).addCast(30, '12:02', { castNo: '839' });
    await getLog(second).addLadle(30, '12:10', 190, { castNo: '839' });
    return [first, second];
  }

  it('contains the ladles and samples of both numbers', async () => {
    const phones = await logTwice();

    await crossFiles(...phones);

    for (const { connection } of phones)
      expect(await readRecentCasts(connection, FURNACE_ID, 5)).toMatchObject([
        { ironT: 400, values: { siPct: 0.4 } },
      ]);
  });

  it('does not renumber the ladle of a later cast', async () => {
    const [first, second] = await logTwice();
    await getLog(first).addLadle(30, '13:50', 150, { castNo: '1839' });

    await handOver(first, second);

    expect((await readFurnace(second)).ladle_weights).toContainEqual(
      expect.objectContaining({ ironT: 150, castNo: '1839' }),
    );
  });
});

it('returns the sender’s month to date on a new phone, from a routine file', async () => {
  const [sender, receiver] = [await createSender(), await createTestDevice()];
  const log = getLog(sender);
  await addExampleDay(log);
  await log.addTargets({ outputT: 150_000 });
  // These are more than the latest changes that every file holds.
  for (let day = 1; day < 30; day += 1)
    for (let hour = 0; hour < 24; hour += 1) {
      const time = `${String(hour).padStart(2, '0')}:30`;
      await log.addLadle(day, time, 190 + day);
      await log.addSample(day, time, { siPct: 0.3 + day / 100 });
    }
  const readText = async ({ connection }) =>
    renderProductionText(await readDailyReport(connection, FURNACE_BURDEN, '2027-01-28'));

  await handOver(sender, receiver, 'routine');

  expect(await readText(receiver)).toBe(await readText(sender));
});

it('lists the running delay, the thermal state and the watch list in the takeover', async () => {
  const [sender, receiver] = await createPhonePair();
  const log = getLog(sender);
  await log.addDelay(30, '13:30', 0, 'tuyere', { endedAt: null });
  await log.addSample(30, '13:00', { temperatureC: 1410 });
  await log.addRecord(WATCH_ITEMS_TABLE, { text: 'Tuyere 14 is dull', createdAt: getTimestamp('09:00') });

  const { takeover } = await previewHandover(sender, receiver);

  expect(describeTakeover(takeover, Date.now())).toMatchObject([
    { title: 'Blast off', status: { label: 'Running' } },
    { title: 'Hearth' },
    { title: 'Thermal state', status: { tone: 'red' } },
    { title: 'Watch list', subtitle: 'Tuyere 14 is dull' },
  ]);
});

it('displays a changed cause in the words of the delay log', async () => {
  const [sender, receiver] = await createPhonePair();
  await getLog(sender).addDelay(30, '13:00', 0.5, 'tuyere', { id: 'delay' });
  await handOver(sender, receiver);
  await getLog(sender).addDelay(30, '13:00', 0.5, 'ladles', { id: 'delay' });

  const { groups } = await previewHandover(sender, receiver);

  expect(groups[0].records[0].fields).toEqual([
    { label: 'Cause', oldText: 'Tuyere or blowpipe', newText: 'Ladles or steel shop' },
  ]);
});
