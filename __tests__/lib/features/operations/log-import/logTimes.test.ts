import fc from 'fast-check';
import { createLogContext, formatLocalTime, readLogFile } from '@/__tests__/support/importLogs';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { MS_PER_HOUR } from '@/lib/core/constants';

async function readTimes(content, options) {
  const { casts } = await readLogFile(content, options);
  return casts.map(({ atMs }) => formatLocalTime(atMs, options?.context?.calendar.timeZone));
}

function createSamples(header, ...labels) {
  return [`${header};Si`, ...labels.map((label) => `${label};0.5`)].join('\n');
}

it.each([
  '2026-02-13 14:50:23',
  '2026/2/13 14:50:23.000',
  '13/02/2026 14:50',
  '02/13/2026 2:50 PM',
  '13.02.2026 14:50',
  '13-Feb-26 14:50',
  'Feb 13, 2026 14:50',
  '13 февраля 2026 г. 14:50',
  '13 de fevereiro de 2026 14:50',
  '2026年2月13日 14:50',
  '۲۰۲۶-۰۲-۱۳ ۱۴:۵۰',
  '2026-02-13T09:20:00.000Z',
  '2026-02-13T17:20+08:00',
  '46066.61806',
])('reads "%s" as 14:50 on 13 February', async (text) => {
  expect(await readTimes(createSamples('Sample time', text))).toEqual(['2026-02-13 14:50']);
});

it.each([
  ['14:20PM', '13 14:20'],
  ['08;00PM', '13 20:00'],
  ['12:05 AM', '13 00:05'],
  ['24:00', '14 00:00'],
  ['1430', '13 14:30'],
  ['14.30', '13 14:30'],
])('reads the time "%s"', async (text, expected) => {
  expect(await readTimes(`Date\tTime\tSi\n2026-02-13\t${text}\t0.5`)).toEqual([`2026-02-${expected}`]);
});

describe('the order of day and month', () => {
  it('follows a later date that shows it', async () => {
    expect((await readTimes(createSamples('Time', '03/02/2026 10:00', '13/02/2026 10:00')))[0]).toBe(
      '2026-02-03 10:00',
    );
  });

  it('is asked where no date shows it', async () => {
    const { questions } = await readLogFile(createSamples('Time', '03-02-26 00:10'));

    expect(questions[0].choices.map(({ label }) => label)).toEqual([
      '3 Feb 2026',
      '2 Mar 2026',
      '26 Feb 2003',
    ]);
  });

  it('follows the answer', async () => {
    expect(
      await readTimes(createSamples('Time', '03/02/2026 10:00'), { answerLabels: ['2 Mar 2026'] }),
    ).toEqual(['2026-03-02 10:00']);
  });

  it('is the one that puts no date in the future', async () => {
    expect(await readTimes(createSamples('Time', '05/01/2027 10:00'))).toEqual(['2027-01-05 10:00']);
  });

  it('is restored where a spreadsheet swapped it', async () => {
    const content = createSamples('Time', '2026-12-02 10:00', '13/02/2026 10:00');

    expect(await readTimes(content, { answerLabels: ['12 Feb 2026'] })).toEqual([
      '2026-02-12 10:00',
      '2026-02-13 10:00',
    ]);
  });
});

describe('the time zone', () => {
  const CONFLICT = createSamples('time (IST)', '2026-02-03T18:40:00.000Z');

  it.each([
    ['4 Feb 00:10', '2026-02-04 00:10'],
    ['3 Feb 18:40', '2026-02-03 18:40'],
  ])('follows the answer %s where the heading and the values disagree', async (label, expected) => {
    expect(await readTimes(CONFLICT, { answerLabels: [label] })).toEqual([expected]);
  });

  it('is UTC under a heading that says so', async () => {
    expect(await readTimes(createSamples('Time (UTC)', '2026-02-03 18:40'))).toEqual(['2026-02-04 00:10']);
  });

  it('follows the furnace across a change to summer time', async () => {
    const context = createLogContext({ timeZone: 'Europe/Berlin' });

    const { casts } = await readLogFile(createSamples('Time', '2026-03-29 01:30', '2026-03-29 03:30'), {
      context,
    });

    expect(casts[1].atMs - casts[0].atMs).toBe(MS_PER_HOUR);
  });
});

describe('the production day', () => {
  it('runs into the next morning where the rows show that', async () => {
    const content = createSamples('Date;Time', '2026-02-13;07:00', ';23:00', ';03:00', '2026-02-14;08:00');

    expect(await readTimes(content)).toEqual([
      '2026-02-13 07:00',
      '2026-02-13 23:00',
      '2026-02-14 03:00',
      '2026-02-14 08:00',
    ]);
  });

  it('is the calendar day in a log that runs from the latest row', async () => {
    const content = createSamples('Date;Time', '2026-02-14;02:00', '2026-02-13;23:00', '2026-02-13;03:00');

    expect(await readTimes(content)).toEqual(['2026-02-14 02:00', '2026-02-13 23:00', '2026-02-13 03:00']);
  });

  it.each([
    ['crosses midnight', ['2026-02-13;22:30', '2026-02-13;01:00']],
    ['has only its evening', ['2026-02-13;22:30']],
  ])('is asked for a night shift that %s', async (_description, labels) => {
    const times = await readTimes(createSamples('Date;Time', ...labels), { answerLabels: ['12 Feb 2026'] });

    expect(times[0]).toBe('2026-02-12 22:30');
  });

  it('is recovered for any hour at which it starts', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(23),
        fc.array(fc.integer({ min: 20, max: 55 }), { minLength: 120, maxLength: 150 }),
        async (startHour, gapsMin) => {
          const offsetMs = (startHour >= 12 ? startHour - 24 : startHour) * MS_PER_HOUR;
          let wallMs = Date.UTC(2026, 1, 13, 12);
          const times = gapsMin.map((gapMin) => new Date((wallMs += gapMin * 60_000)).toISOString());
          const labels = times.map(
            (time) =>
              `${new Date(Date.parse(time) - offsetMs).toISOString().slice(0, 10)};${time.slice(11, 16)}`,
          );
          const content = createSamples('Date;Time', ...labels);
          const answerLabels = (await readLogFile(content)).questions.map(({ choices }) => choices[0].label);

          expect(await readTimes(content, { answerLabels })).toEqual(
            times.map((time) => time.slice(0, 16).replace('T', ' ')),
          );
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 48 },
    );
  });
});

describe('a cast', () => {
  const readCasts = (...rows) =>
    readLogFile(['Date;Cast;Taphole;Opened;Closed;Iron (t);Dry', ...rows].join('\n'));

  it('is dry only where the file says so', async () => {
    const { casts } = await readCasts(
      '2026-02-13;1;1;08:00;09:30;400;yes',
      '2026-02-13;2;2;10:00;11:30;410;',
    );

    expect(casts.map(({ times }) => times.isDry)).toEqual([true, false]);
  });

  it.each([
    ['no closing time', '2026-02-13;2;2;10:00;;410', 'no closing time'],
    ['a duration over 12 hours', '2026-02-13;2;2;10:00;09:45;410', 'within 12 hours'],
    ['a taphole that the furnace lacks', '2026-02-13;2;4;10:00;11:00;410', 'from 1 to 3'],
    ['an overlap on its taphole', '2026-02-13;2;1;09:00;11:00;410', 'overlaps another'],
  ])('with %s keeps its weight and no times', async (_description, row, message) => {
    const { casts, findings } = await readCasts('2026-02-13;1;1;08:00;09:30;400', row);

    expect([casts[1], findings]).toMatchObject([
      { times: null, ironT: 410 },
      [{ text: expect.stringContaining(message), firstRowNumber: 3 }],
    ]);
  });

  it('sums the rows that repeat its times', async () => {
    const { casts } = await readCasts('2026-02-13;1;1;08:00;09:30;210', '2026-02-13;1;1;08:00;09:30;190');

    expect(casts.map(({ ironT }) => ironT)).toEqual([400]);
  });

  it('reads an opening and a close with their own dates', async () => {
    const { casts } = await readLogFile('Cast;Start;End\n1;2026-02-13 23:10;2026-02-14 00:40');

    expect(casts[0].times.closedMs - casts[0].times.openedMs).toBe(1.5 * MS_PER_HOUR);
  });
});
