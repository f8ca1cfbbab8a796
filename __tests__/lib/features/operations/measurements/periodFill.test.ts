import { addExampleDay, changeCharge, createLogDevice, getLogTime } from '@/__tests__/support/logRecords';
import { recordBurdenChange } from '@/lib/features/operations/analyses/burdenChanges';
import { summarizeBurden } from '@/lib/features/operations/days/summarizeBurden';
import {
  buildPeriodFill,
  CALIBRATION_TARGET,
  METAL_CALIBRATION_TARGET,
  readFillSource,
} from '@/lib/features/operations/measurements/periodFill';

const NOW_MS = getLogTime(20, '12:00');
let log;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  log = await createLogDevice();
});
afterEach(() => jest.useRealTimers());

async function readFill(target = CALIBRATION_TARGET) {
  const source = await readFillSource(log.connection, log.furnaceBurden, {
    firstDay: '2027-01-10',
    lastDay: '2027-01-14',
  });
  return buildPeriodFill(target, source, log.furnaceBurden);
}

const readAdvice = async (target) => (await readFill(target)).advice.map(({ text }) => text).join(' ');

it('returns null for a range without records', async () => {
  expect(await readFill()).toBeNull();
});

describe('with the example day', () => {
  beforeEach(() => addExampleDay(log));

  it('includes nut coke in the coke rate', async () => {
    expect((await readFill()).values.cokeKgPerThm).toBe(402.5);
  });

  it('returns the output per 24 hours on blast', async () => {
    expect((await readFill()).values.outputTpd).toBe(Math.round((4600 * 24) / 22.5));
  });

  it('returns no wind rate that was only filled in', async () => {
    expect((await readFill()).values.airNm3min).toBeNull();
  });

  it('reports the days without an output', async () => {
    expect(await readAdvice()).toMatch(/no output recorded: 4 of 5 days/);
  });

  it('reports the hours lost to delays', async () => {
    expect(await readAdvice()).toMatch(/lost 2.4\sh/);
  });

  it('reports a burden change since the period began', async () => {
    await recordBurdenChange(
      log.connection,
      log.furnaceBurden,
      changeCharge(log.furnaceBurden, 'coke', 400),
      getLogTime(16, '08:00'),
    );

    expect(await readAdvice()).toMatch(/burden has changed since this period began: \+10\skg\/t coke/);
  });
});

it('averages an injectant over the days without it too', async () => {
  await log.addDay(11, { outputT: 3000, cokeKgPerThm: 380, coalKgPerThm: 150 });
  await log.addDay(12, { outputT: 1000, cokeKgPerThm: 340, coalKgPerThm: 150, naturalGasKgPerThm: 40 });

  expect((await readFill()).values).toMatchObject({
    cokeKgPerThm: 370,
    naturalGasKgPerThm: 10,
    oilKgPerThm: 0,
  });
});

it('excludes the coke of a day whose injection is missing', async () => {
  await log.addDay(11, { outputT: 4000, cokeKgPerThm: 380, coalKgPerThm: 150 });
  await log.addDay(12, { outputT: 4000, cokeKgPerThm: 500 });

  expect((await readFill()).values).toMatchObject({ cokeKgPerThm: 380, coalKgPerThm: 150 });
});

it('rejects a mean outside the range of its input', async () => {
  await log.addDay(11, { outputT: 4000, cokeKgPerThm: 38, coalKgPerThm: 150 });

  expect((await readFill()).values.cokeKgPerThm).toBeNull();
  expect(await readAdvice()).toMatch(/outside the range of its field: Coke rate/);
});

it('returns hot metal means without any output', async () => {
  await log.addSample(11, '10:00', { pPct: 0.1 });
  await log.addSample(12, '10:00', { pPct: 0.12, sPct: 0.03 });

  expect((await readFill(METAL_CALIBRATION_TARGET)).values).toEqual({ p: 0.11, s: 0.03, mn: null, ti: null });
});

it('reports a silicon that differs from the assumed one', async () => {
  await log.addSample(11, '10:00', { siPct: 0.9, sPct: 0.03 });

  expect(await readAdvice(METAL_CALIBRATION_TARGET)).toMatch(/Si averaged 0.90/);
});

it('reports a fuel rate that the burden filled in', async () => {
  await log.addDay(
    11,
    { outputT: 4000, coalKgPerThm: 150 },
    { burden: summarizeBurden(log.furnaceBurden), isBurdenUsed: true },
  );

  expect(await readAdvice()).toMatch(/not measured: Coke rate\./);
});
