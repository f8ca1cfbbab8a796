import { readLogFile } from '@/__tests__/support/importLogs';
import { parseLogFile } from '@/lib/features/operations/log-import/parseLogFile';

const SAMPLE_HEADER = 'Time,Cast,Si,Temp';
const SAMPLE_ROW = '2026-02-13 10:00,812,0.5,1490';

it.each(['104417-L-12', '104417 L-12', '104417- L-12', '104417.0'])(
  'reads the cast number in "%s"',
  async (text) => {
    expect((await readLogFile(`${SAMPLE_HEADER}\n2026-02-13 10:00,${text},0.5,1490`)).casts[0].castNo).toBe(
      '104417',
    );
  },
);

it.each([
  ['an id that is not a cast', '2026-02-13 11:00,TRIAL,0.9,1490', 'not that of a numbered cast'],
  ['a future date', '2028-02-13 11:00,813,0.9,1490', 'in the future'],
  ['an unreadable date', '2026-02-30 11:00,813,0.9,1490', 'cannot be read'],
  ['a comma inside a number', '2026-02-13 11:00,813,0,9,1490', 'one cell for each heading'],
])('omits and reports a row with %s', async (_description, row, message) => {
  expect(await readLogFile(`${SAMPLE_HEADER}\n${SAMPLE_ROW}\n\n${row}`)).toMatchObject({
    casts: [{ castNo: '812' }],
    findings: [{ text: expect.stringContaining(message), firstRowNumber: 4 }],
  });
});

it('omits one value that is out of range, and keeps its row', async () => {
  expect(await readLogFile(`${SAMPLE_HEADER}\n2026-02-13 10:00,812,0.5,14900\n${SAMPLE_ROW}`)).toMatchObject({
    casts: [{ values: expect.not.objectContaining({ temperatureC: 14_900 }) }, {}],
    findings: [{ example: '14900', count: 1 }],
  });
});

it('reads a zero in a sample as not measured', async () => {
  expect((await readLogFile(`${SAMPLE_HEADER}\n2026-02-13 10:00,812,0.5,0`)).casts[0].values).toEqual({
    siPct: 0.5,
  });
});

it.each([
  ['a total under the date', 'Total,,,400'],
  ['a total beside the date', '2026-02-13,Day total,,400'],
  ['a total without a label', ',,,400'],
  ['a repeated header', 'Date,Time,Cast,Net'],
  ['a Chinese total', '合计,,,400'],
])('does not count %s as a ladle', async (_description, row) => {
  const { casts } = await readLogFile(
    `Date,Time,Cast,Net\n2026-02-13,10:00,1,200\n${row}\n2026-02-14,10:00,2,210`,
  );

  expect(casts.map(({ ironT }) => ironT)).toEqual([200, 210]);
});

it('subtracts the tare where there is no net weight', async () => {
  expect(
    (await readLogFile('Date,Cast,Gross (kg),Tare (kg)\n2026-02-13,1,452100,241000')).casts[0].ironT,
  ).toBe(211.1);
});

it('reads "3,200" as thousands where other numbers have a decimal point', async () => {
  expect(await readLogFile('Date;Production;Si\n2026-02-13;3,200;0.51')).toMatchObject({
    questions: [],
    days: [{ values: { outputT: 3200 } }],
  });
});

it('reads only the furnace that the user answers', async () => {
  const content = 'Date,Furnace,Production\n2026-02-13,BF 1,2000\n2026-02-13,BF 2,3000';

  expect((await readLogFile(content, { answerLabels: ['BF 2'] })).days).toMatchObject([
    { values: { outputT: 3000 } },
  ]);
});

it('does not read hourly readings as days', async () => {
  expect(
    await readLogFile('DATE_TIME,HB_TEMP,CO2\n2026-02-13 00:10,1180,21\n2026-02-13 00:20,1182,22'),
  ).toMatchObject({
    days: [],
    findings: [{ text: expect.stringContaining('Several rows have this date'), count: 2 }],
  });
});

it('preserves a coal rate of 0 on a day of production, and drops a silicon of 0', async () => {
  const { days } = await readLogFile('Date,Production,PCI rate,Si\n2026-02-13,2000,0,0');

  expect(days[0].values).toEqual({ outputT: 2000, coalKgPerThm: 0 });
});

it('does not read the zeros of today and later days as stops', async () => {
  const content = 'Date,Production\n2027-01-09,3000\n2027-01-10,0\n2027-01-11,0';

  expect(await readLogFile(content)).toMatchObject({ days: [{ day: '2027-01-09' }], findings: [] });
});

describe('the row limit', () => {
  const parseRows = (count) =>
    parseLogFile(Buffer.from(`${SAMPLE_HEADER}\n${`${SAMPLE_ROW}\n`.repeat(count)}`), 'log.csv');

  it('accepts 100,000 rows', async () => {
    expect((await parseRows(100_000)).value[0].rows).toHaveLength(100_000);
  });

  it('rejects 101,000 rows', async () => {
    expect((await parseRows(101_000)).error).toBe('rowLimit');
  });
});
