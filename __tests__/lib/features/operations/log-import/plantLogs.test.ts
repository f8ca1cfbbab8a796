import { readFixture } from '@/__tests__/support/importFiles';
import { createLogContext, formatLocalTime, readLogFile } from '@/__tests__/support/importLogs';
import { sumBy } from '@/lib/core/arithmetic';
import { LOG_FAILURES, parseLogFile } from '@/lib/features/operations/log-import/parseLogFile';
import { findProductionDay } from '@/lib/features/operations/shifts/productionDays';

function readSample(fileName, options) {
  return readLogFile(readFixture(`plant-files/${fileName}`), { fileName, ...options });
}

function groupByCast(entries) {
  const castNumbers = [...new Set(entries.map(({ castNo }) => castNo))];
  return castNumbers.map((castNo) => entries.filter((entry) => entry.castNo === castNo));
}

describe('log-ladle-weights.xlsx', () => {
  const context = createLogContext({ shiftStartMinute: 22 * 60, isDayNamedByEnd: true });
  const readLadles = () => readSample('log-ladle-weights.xlsx', { context });

  it('returns the weight of five casts', async () => {
    const casts = groupByCast((await readLadles()).casts);

    expect(casts.map((ladles) => [ladles[0].castNo, sumBy(ladles, ({ ironT }) => ironT)])).toEqual([
      ['F3-0412', 407],
      ['F3-0413', 414],
      ['F3-0414', 348],
      ['F3-0415', 415],
      ['F3-0416', 202],
    ]);
  });

  it('reads "3;35PM" as 15:35', async () => {
    expect(formatLocalTime((await readLadles()).casts[1].atMs)).toBe('2026-03-04 15:35');
  });

  it('dates the ladles before midnight on the evening before their date', async () => {
    const { casts } = await readLadles();

    expect(casts.slice(5, 8).map(({ atMs }) => formatLocalTime(atMs))).toEqual([
      '2026-03-04 22:30',
      '2026-03-04 23:50',
      '2026-03-05 00:45',
    ]);
  });

  it('has 961 t on production day 4 March', async () => {
    const ladles = (await readLadles()).casts.filter(
      ({ atMs }) => findProductionDay(context.calendar, atMs).day === '2026-03-04',
    );

    expect(sumBy(ladles, ({ ironT }) => ironT)).toBe(961);
  });

  it('has no cast times', async () => {
    expect((await readLadles()).casts.filter(({ times }) => times)).toEqual([]);
  });

  it('raises no question or finding for a furnace with the same production day', async () => {
    expect(await readLadles()).toMatchObject({ questions: [], findings: [], warnings: [] });
  });

  it('prompts a furnace with another production day for the evening', async () => {
    expect((await readSample('log-ladle-weights.xlsx')).questions).toMatchObject([
      { text: 'A row dated 5 Mar 2026 says 22:30. On which evening was that?' },
    ]);
  });

  it('warns such a furnace that its daily totals differ', async () => {
    const { warnings } = await readSample('log-ladle-weights.xlsx', { answerLabels: ['4 Mar 2026'] });

    expect(warnings).toEqual([
      expect.stringContaining('06:00, and the file’s at 22:00 on the evening before'),
    ]);
  });
});

describe('log-hot-metal-samples.xls', () => {
  const readSamples = () => readSample('log-hot-metal-samples.xls');
  const getMean = (samples, key) => {
    const values = samples.flatMap((sample) => sample.values[key] ?? []);
    return expect.closeTo(sumBy(values, (value) => value) / values.length);
  };

  it('returns six samples of three casts', async () => {
    const casts = groupByCast((await readSamples()).casts);

    expect([
      ['8140', 1, 2, 0.56, 1495],
      ['8141', 3, 3, 0.43, 1483],
      ['8142', 1, 1, 0.66, 1509],
    ]).toEqual(
      casts.map((samples) => [
        samples[0].castNo,
        samples[0].tapholeNo,
        samples.length,
        getMean(samples, 'siPct'),
        getMean(samples, 'temperatureC'),
      ]),
    );
  });

  it('reads the sample at midnight as timed', async () => {
    const { atMs, isUntimed } = (await readSamples()).casts[3];

    expect([formatLocalTime(atMs), isUntimed]).toEqual(['2026-02-04 00:00', false]);
  });

  it('raises no question or finding', async () => {
    expect(await readSamples()).toMatchObject({ questions: [], findings: [] });
  });
});

describe('log-shift-report-chinese.xls', () => {
  const readReport = () => readSample('log-shift-report-chinese.xls', { answerLabels: ['8 Apr 2026'] });

  it('returns the times of three casts across midnight', async () => {
    const { casts } = await readReport();

    expect(
      casts.map(({ castNo, times }) => [
        castNo,
        times.tapholeNo,
        ...[times.openedMs, times.slagStartedMs, times.closedMs].map((atMs) => formatLocalTime(atMs)),
      ]),
    ).toEqual([
      ['2071', 1, '2026-04-08 20:35', '2026-04-08 21:00', '2026-04-08 22:15'],
      ['2072', 2, '2026-04-08 22:50', '2026-04-08 23:20', '2026-04-09 00:35'],
      ['2073', 1, '2026-04-09 01:05', null, '2026-04-09 02:40'],
    ]);
  });

  it('prefers the weighed iron to the estimate', async () => {
    expect((await readReport()).casts.map(({ ironT }) => ironT)).toEqual([318.4, 361.2, 320]);
  });

  it('reports that one weight is an estimate', async () => {
    expect((await readReport()).notes).toContain('1 cast is not weighed, so the file’s estimate is used.');
  });

  it('reads the hot metal and the slag of a cast', async () => {
    expect((await readReport()).casts[0].values).toEqual({
      siPct: 0.41,
      sPct: 0.028,
      temperatureC: 1491,
      slagCaoPct: 39.2,
      slagSio2Pct: 33.5,
      slagB2: 1.17,
    });
  });

  it('has no finding about the hourly readings or the table below', async () => {
    expect((await readReport()).findings).toEqual([]);
  });
});

it('rejects log-works-day-chinese.xls, and points to the template', async () => {
  const { error } = await parseLogFile(
    readFixture('plant-files/log-works-day-chinese.xls'),
    'log-works-day-chinese.xls',
  );

  expect(LOG_FAILURES[error].message).toContain('template');
});

describe('log-daily-rows.xlsx', () => {
  const readDays = () => readSample('log-daily-rows.xlsx');

  it('returns every figure of 1 July', async () => {
    expect((await readDays()).days[0]).toEqual({
      day: '2026-07-01',
      values: {
        outputT: 3200,
        cokeKgPerThm: 355,
        nutCokeKgPerThm: 38,
        coalKgPerThm: 152,
        siPct: 0.51,
        temperatureC: 1486,
        blastTemperatureC: 1165,
        airNm3min: expect.closeTo(141_000 / 60),
        coUtilizationPct: 45.2,
        blastOffH: 0,
      },
    });
  });

  it('returns the output and the rates of the other days of production', async () => {
    const { days } = await readDays();

    expect(
      [days[1], days[3]].map(({ values }) => [
        values.outputT,
        values.cokeKgPerThm,
        values.nutCokeKgPerThm,
        values.coalKgPerThm,
      ]),
    ).toEqual([
      [2750, 372, 40, 138],
      [2400, 420, 30, 95],
    ]);
  });

  it('returns only the output and the stop of the stopped day', async () => {
    expect((await readDays()).days[2]).toEqual({ day: '2026-07-03', values: { outputT: 0, blastOffH: 24 } });
  });

  it('raises no question or finding', async () => {
    expect(await readDays()).toMatchObject({ questions: [], findings: [] });
  });
});
