import { formatLocalTime, readLogFile } from '@/__tests__/support/importLogs';

const listDayValues = ({ days }) => days.map(({ values }) => values);
const listWeights = ({ casts }) => casts.map(({ ironT }) => ironT);

describe('a log of days', () => {
  it.each([
    ['shifts with a last day of one shift', '2026-03-13,1500\n2026-03-13,1480\n2026-03-14,1510'],
    ['shifts with the date on the first only', '2026-03-13,1500\n,1480\n,1520\n2026-03-14,1510\n,1490'],
  ])('returns no day for %s', async (_description, rows) => {
    expect((await readLogFile(`Date,Production\n${rows}`)).days).toEqual([]);
  });

  it('returns the last day above an unlabeled total', async () => {
    const reading = await readLogFile('Date,Production\n2026-03-13,4500\n2026-03-14,4400\n,8900');

    expect(listDayValues(reading)).toEqual([{ outputT: 4500 }, { outputT: 4400 }]);
  });

  it('returns no day for rows that the user says are months', async () => {
    const reading = await readLogFile('Month,Production\n2026-01-01,13500\n2026-02-01,12800', {
      answerLabels: ['A week or a month'],
    });

    expect(reading.days).toEqual([]);
  });

  it.each([
    ['the day beside the month to date', 'Date,Production (t),\n,On date,To date\n2026-03-13,4500,58000'],
    ['tonnes per day', 'Date,Production (t/d)\n2026-03-13,4500'],
    ['a date with its weekday', 'Date,Production\nFri 13/03/2026,4500'],
    ['columns that only a cast has', 'Date,Production,Mn,P\n2026-03-13,4500,0.3,0.1'],
  ])('reads the output of a sheet with %s', async (_description, content) => {
    expect(listDayValues(await readLogFile(content))).toEqual([{ outputT: 4500 }]);
  });

  it.each([
    ['Coke', '1580', ['Coke charged (t)'], { cokeT: 1580 }],
    ['Oxygen', '4.5', ['Oxygen enrichment (%)'], { oxygenEnrichmentPct: 4.5 }],
    ['Downtime', '15', ['min'], { blastOffH: 0.25 }],
    ['Downtime', '1:30', [], { blastOffH: 1.5 }],
    ['Wind', '"240,000"', ['Nm³/h'], { airNm3min: 4000 }],
  ])('reads "%s" of %s after the answers %j', async (heading, text, answerLabels, expected) => {
    const reading = await readLogFile(`Date,Production,${heading}\n2026-03-13,4500,${text}`, {
      answerLabels,
    });

    expect(listDayValues(reading)).toEqual([{ outputT: 4500, ...expected }]);
  });
});

describe('a log of casts', () => {
  const HEADER = 'Date,Cast,Open,Close,Net';
  const createRow = (weightT) => `2026-03-13,101,08:10,09:50,${weightT}`;

  it('reads "HM (t)" as the iron, and "Slag" by its cells', async () => {
    const { casts } = await readLogFile(
      'Date,Cast,Open,Slag,Close,HM (t),Slag (t)\n2026-03-13,1,08:10,08:40,09:50,410,120',
    );

    expect(casts).toMatchObject([
      { ironT: 410, slagT: 120, times: { slagStartedMs: Date.parse('2026-03-13T08:40+05:30') } },
    ]);
  });

  it('converts "Temp (F)"', async () => {
    expect(
      (await readLogFile('Time,Temp (F)\n2026-03-13 08:10,2705')).casts[0].values.temperatureC,
    ).toBeCloseTo(1485);
  });

  it('sums two equal ladles beside a different one', async () => {
    expect(listWeights(await readLogFile([HEADER, ...[90, 90, 85].map(createRow)].join('\n')))).toEqual([
      265,
    ]);
  });

  it.each([
    ['The whole cast', 200],
    ['One ladle', 400],
  ])('reads a weight on every row as the answer "%s" says', async (label, expected) => {
    const reading = await readLogFile([HEADER, ...[200, 200].map(createRow)].join('\n'), {
      answerLabels: [label],
    });

    expect(listWeights(reading)).toEqual([expected]);
  });

  it('sums the ladles of a cast whose times stand on the first only', async () => {
    expect(listWeights(await readLogFile(`${HEADER}\n${createRow(90)}\n2026-03-13,101,,,88`))).toEqual([178]);
  });

  it('returns a separate weight for every cast of a day on which one has no times', async () => {
    const { casts } = await readLogFile(`${HEADER}\n${createRow(400)}\n2026-03-13,102,,,410`);

    expect(casts.filter(({ times }) => !times).map(({ ironT }) => ironT)).toEqual([410, 400]);
  });

  it('assigns a ladle without a cast number to the cast above it', async () => {
    const { casts } = await readLogFile('Date,Cast,Time,Net\n2026-03-13,101,08:10,90\n,,08:40,88');

    expect(casts.map(({ castNo }) => castNo)).toEqual(['101', '101']);
  });

  it('dates a morning after a night of casts on its own day', async () => {
    const { casts } = await readLogFile(
      'Date,Time,Si\n2026-03-13,18:10,0.5\n,01:10,0.5\n2026-03-14,07:10,0.5',
    );

    expect(casts.map(({ atMs }) => formatLocalTime(atMs))).toEqual([
      '2026-03-13 18:10',
      '2026-03-14 01:10',
      '2026-03-14 07:10',
    ]);
  });

  it('returns no cast for rows that the user says are delays', async () => {
    const reading = await readLogFile('Date,Start,End,Duration\n2026-03-13,08:10,09:50,100', {
      answerLabels: ['Delays or something else'],
    });

    expect(reading.casts).toEqual([]);
  });

  it('finds the furnaces under any heading', async () => {
    const content = 'Time,Unit,Si\n2026-03-13 08:10,BF1,0.5\n2026-03-13 08:15,BF2,0.9';

    expect((await readLogFile(content, { answerLabels: ['BF2'] })).casts).toMatchObject([
      { values: { siPct: 0.9 } },
    ]);
  });

  it('does not read the sulphur of a slag as that of the hot metal', async () => {
    const { casts } = await readLogFile('Time,CaO,SiO2,S\n2026-03-13 08:10,36,34,0.9');

    expect(casts[0].values).toEqual({ slagCaoPct: 36, slagSio2Pct: 34 });
  });

  it('does not read an analysis of sinter as slag', async () => {
    expect((await readLogFile('Time,Fe,CaO,SiO2\n2026-03-13 08:10,56,10.5,5.4')).casts).toEqual([]);
  });
});
