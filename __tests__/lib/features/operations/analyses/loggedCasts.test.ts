import { createLogDevice, getLogTime } from '@/__tests__/support/logRecords';
import { readAnalysisEntry } from '@/lib/features/operations/analyses/analysisEntry';
import {
  evaluateThermalState,
  readThermalLog,
} from '@/lib/features/operations/analyses/evaluateThermalState';
import { readRecentCasts } from '@/lib/features/operations/analyses/loggedCasts';
import { saveSpecification } from '@/lib/features/operations/analyses/specification';
import { findNextCastNumber, incrementCastNumber } from '@/lib/features/operations/casts/castNumbers';
import { calculateLogFigure } from '@/lib/features/operations/trends/logFigures';

let log;

const readCasts = async (day = 12) => (await log.readDays(day)).days[0].casts;

beforeEach(async () => {
  log = await createLogDevice();
});

it('averages the samples of a cast, value by value', async () => {
  const { id: castId } = await log.addCast(12, '10:00');
  await log.addSample(12, '09:00', { temperatureC: 1490, siPct: 0.4 }, { castId });
  await log.addSample(12, '09:40', { temperatureC: 1500 }, { castId });

  expect((await readCasts())[0].values).toEqual({ temperatureC: 1495, siPct: 0.4 });
});

it('joins samples and ladles of one number without a cast record', async () => {
  await log.addSample(12, '09:00', { siPct: 0.4 }, { castNo: '7' });
  await log.addSample(12, '09:40', { siPct: 0.6 }, { castNo: '7' });
  await log.addLadle(12, '10:00', 210, { castNo: '7' });
  await log.addLadle(12, '10:30', 190, { castNo: '7' });

  expect(await readCasts()).toMatchObject([
    { castNo: '7', hasTimes: false, ironT: 400, values: { siPct: 0.5 } },
  ]);
});

it('separates casts of one number on consecutive days', async () => {
  await log.addSample(12, '09:00', { siPct: 0.4 }, { castNo: '1' });
  await log.addSample(13, '08:00', { siPct: 0.6 }, { castNo: '1' });

  expect(await readCasts()).toMatchObject([{ values: { siPct: 0.4 } }]);
});

it('joins a second sample to a cast without number or times', async () => {
  const first = await log.addSample(12, '09:00', { temperatureC: 1490 });
  await log.addSample(12, '09:00', { siPct: 0.5 }, { castId: first.id });

  expect(await readCasts()).toHaveLength(1);
});

it('moves samples with a cast whose date is corrected', async () => {
  const { id: castId } = await log.addCast(2, '10:00');
  await log.addSample(12, '09:00', { siPct: 0.4 }, { castId });

  expect([await readCasts(2), await readCasts(12)]).toMatchObject([[{ values: { siPct: 0.4 } }], []]);
});

it('preserves the samples of a deleted cast', async () => {
  await log.addSample(12, '09:00', { siPct: 0.4 }, { castId: 'deleted', castNo: '7' });

  expect(await readCasts()).toMatchObject([{ castNo: '7', values: { siPct: 0.4 } }]);
});

it('reads enough casts when each has many samples', async () => {
  for (let day = 1; day <= 10; day += 1)
    for (let minute = 10; minute < 18; minute += 1)
      await log.addSample(day, `10:${minute}`, { siPct: 0.5 }, { castNo: String(day) });

  expect((await readRecentCasts(log.connection, log.furnaceId, 6)).length).toBeGreaterThanOrEqual(6);
});

describe('the specification', () => {
  const readShare = async () => calculateLogFigure('inSpecification', await log.readDays(12));

  it('includes a value that is displayed as its limit', async () => {
    await log.addSample(12, '09:00', { siPct: 0.704 });

    expect(await readShare()).toBe(100);
  });

  it('does not count a cast that lacks a value that the others have', async () => {
    await log.addSample(12, '09:00', { siPct: 0.9, temperatureC: 1490 });
    await log.addSample(12, '11:00', { temperatureC: 1490 });

    expect(await readShare()).toBe(0);
  });

  it.each([
    [false, 100],
    [true, 0],
  ])(
    'with isCorrection %s, leaves a past cast %i %% in it after a change',
    async (isCorrection, expectedPct) => {
      await log.addSample(12, '09:00', { siPct: 0.65 });
      const clock = jest.spyOn(Date, 'now').mockReturnValue(getLogTime(20, '10:00'));
      await saveSpecification(log.connection, log.furnaceBurden, { siMaxPct: 0.6 }, isCorrection);
      clock.mockRestore();

      expect(await readShare()).toBe(expectedPct);
    },
  );

  it('reads the sulphur limit from the burden', async () => {
    log.furnaceBurden.burden.bands.sGreenMax = 0.03;
    await log.addSample(12, '09:00', { siPct: 0.5, sPct: 0.035 });

    expect(await readShare()).toBe(0);
  });

  it('accepts 1,400 °C on a charcoal furnace', async () => {
    log = await createLogDevice({ kind: 'charcoal' });
    await log.addSample(12, '09:00', { temperatureC: 1400 });

    expect(await readShare()).toBe(100);
  });

  it('marks a drift that has become the usual range', async () => {
    for (let index = 0; index < 30; index += 1)
      await log.addSample(12, `10:${10 + index}`, { siPct: 0.25, temperatureC: 1490 });
    const evaluation = evaluateThermalState(
      await readThermalLog(log.connection, log.furnaceBurden),
      getLogTime(12, '11:00'),
    );

    expect(evaluation.statusLabel).toEqual({ tone: 'amber', label: 'Off spec' });
  });
});

describe('cast numbers', () => {
  const findNext = () => findNextCastNumber(log.connection, log.furnaceId);

  it.each([
    ['1843', '1844'],
    ['A-0099', 'A-0100'],
    ['2/17B', '2/18B'],
    ['NONE', null],
  ])('increments %s to %s', (castNo, expected) => {
    expect(incrementCastNumber(castNo)).toBe(expected);
  });

  it('proposes none before one is entered', async () => {
    await log.addCast(12, '10:00');

    expect(await findNext()).toBeNull();
  });

  it('counts on from a sample without a cast record', async () => {
    await log.addCast(12, '10:00', { castNo: '41' });
    await log.addSample(12, '12:00', { siPct: 0.5 }, { castNo: '42' });

    expect(await findNext()).toBe('43');
  });

  it('skips the numbers in use after a late report on an older cast', async () => {
    await log.addCast(12, '10:00', { castNo: '41' });
    await log.addSample(12, '12:00', { siPct: 0.5 }, { castNo: '40' });

    expect(await findNext()).toBe('42');
  });
});

describe('a new analysis', () => {
  const readCastNo = async (time) =>
    (await readAnalysisEntry(log.connection, log.furnaceBurden, null, getLogTime(12, time))).newSample.castNo;

  it('defaults to the closed cast that awaits silicon, not to the open one', async () => {
    await log.addCast(12, '10:00', { castNo: '41' });
    await log.addCast(12, '11:50', { castNo: '42', closedAt: null });

    expect(await readCastNo('10:30')).toBe('41');
  });

  it('defaults to the next number once the last cast without times has silicon', async () => {
    await log.addSample(12, '10:00', { siPct: 0.5 }, { castNo: '41' });

    expect(await readCastNo('11:30')).toBe('42');
  });
});
