import { selectUnits } from '@/__tests__/support/displayUnits';
import { readLogFile } from '@/__tests__/support/importLogs';
import { buildLogTemplate } from '@/lib/features/operations/log-import/buildLogTemplate';
import { createHeadingMatcher } from '@/lib/features/operations/log-import/createHeadingMatcher';
import { LOG_FIELDS, LOG_INPUTS } from '@/lib/features/operations/log-import/logFields';
import { parseLogFile } from '@/lib/features/operations/log-import/parseLogFile';
import { canMapColumn, listAssumedUnits } from '@/lib/import/columnMapping';
import { listVocabulary } from '@/lib/import/vocabulary';
import { writeSpreadsheet } from '@/lib/import/writeSpreadsheet';

function findKey(kind, heading) {
  const match = createHeadingMatcher(kind)(heading.split(' > '));
  const keys = match.keys.filter((key) => canMapColumn(match, key, LOG_FIELDS[kind]));
  return keys.length === 1 ? keys[0] : null;
}

it.each([
  ['SAMPLETAKEN', 'time'],
  ['time (IST)', 'time'],
  ['化验时间', 'time'],
  ['cast_no_ladle_spec', 'castNo'],
  ['CAST ID', 'castNo'],
  ['铁口编号', 'tapholeNo'],
  ['chem_pct_si', 'siPct'],
  ['chem_pct_s', 'sPct'],
  ['HM_C', 'cPct'],
  ['HM_TEMP', 'temperatureC'],
  ['Hot metal > Temp > oC', 'temperatureC'],
  ['Температура, °С', 'temperatureC'],
  ['Si, %', 'siPct'],
  ['Silício (%)', 'siPct'],
  ['slag_pct_cao', 'slagCaoPct'],
  ['渣铁情况 > 铁水 > S', 'sPct'],
  ['slag_pct_s', null],
  ['Slag > Temp', null],
  ['Si > Target', null],
  ['Target > Si', null],
  ['created_at', null],
  ['chem_pct_fe', null],
  ['SAMPLENO', null],
  ['TORPEDO No', null],
  ['Actual', null],
])('matches the heading "%s" of casts to %s', (heading, key) => {
  expect(findKey('casts', heading)).toBe(key);
});

it.each([
  ['PRODUCTION PRODUCT _Total Hot Metal Production_MT', 'outputT'],
  ['PRODUCTION PRODUCT _Hot Metal to SMS_MT', null],
  ['OUTPUT _Hot Metal to Steel Shop_MT', null],
  ['FUEL_PCI Coal_MT', 'coalT'],
  ['PRODUCTION PARAMETERS_PCI Coal  Rate_Kg/Thm', 'coalKgPerThm'],
  ['HM QUALITY_Hot Metal Temp._Deg. oC', 'temperatureC'],
  ['Furnace Parameters_Eta CO._ŋ CO', 'coUtilizationPct'],
  ['Slag Quality_Slag B1_%', 'slagB2'],
  ['DELAY_Duration_Minutes', 'blastOffH'],
  ['Casting Details_Total Casting Duration_Min', null],
  ['Hot Blast VolumeNm3/Hr.', 'airNm3min'],
  ['Coke (kg/t)', 'cokeKgPerThm'],
  ['Coke (t)', 'cokeT'],
  ['Coke', null],
  ['COKE_ASH%', null],
  ['COKE_%S', null],
  ['PELLET_%Fe(T)', null],
  ['ORE_%SiO2', null],
  ['SINTER_Basicity', null],
  ['SINTER_Production_MT', null],
  ['Production > Plan', null],
  ['Production > To date', null],
  ['风量 > m³/min', 'airNm3min'],
  ['Выплавка, т', 'outputT'],
])('matches the heading "%s" of days to %s', (heading, key) => {
  expect(findKey('days', heading)).toBe(key);
});

it('has a field for each log heading of the vocabulary', () => {
  const keys = listVocabulary('logHeadings').map(([key]) => key);

  expect(keys.filter((key) => !(key in LOG_FIELDS.casts || key in LOG_FIELDS.days))).toEqual([]);
});

it('prefers the plainer of two headings for one field', async () => {
  const { casts } = await readLogFile('time,slag_basicity,slag_t_basicity\n2026-02-03 10:00,1.08,1.31');

  expect(casts[0].values).toEqual({ slagB2: 1.08 });
});

it('reads a group heading that stands only above its first column', async () => {
  const { casts } = await readLogFile(
    ',,Hot metal,,Slag,\nDate,Cast,Si,S,CaO,S\n2026-02-03,12,0.5,0.03,38,0.9',
  );

  expect(casts[0].values).toEqual({ siPct: 0.5, sPct: 0.03, slagCaoPct: 38 });
});

it('reads a column in another language once the user matches it', async () => {
  const { days } = await readLogFile('Tarih;Üretim\n2026-02-03;3100', { mapping: { 'uretim#1': 'outputT' } });

  expect(days).toEqual([{ day: '2026-02-03', values: { outputT: 3100 } }]);
});

it('reads a log that is separated by spaces', async () => {
  const { casts } = await readLogFile('Date Time Cast no Si Temp\n14.02.2026 10:30 812 0,52 1490');

  expect(casts).toMatchObject([{ castNo: '812', values: { siPct: 0.52, temperatureC: 1490 } }]);
});

describe.each(['si', 'us'])('the template in %s units', (system) => {
  beforeEach(() => selectUnits(system));

  it.each(['Samples', 'Casts', 'Ladles', 'Days'])('matches every column of the sheet %s', async (name) => {
    const sheets = buildLogTemplate().map((sheet) =>
      sheet.name === name
        ? { name, rows: [...sheet.rows, ['2026-02-03', ...sheet.rows[0].slice(1).map(() => 1)]] }
        : sheet,
    );

    const { columns } = await readLogFile(await writeSpreadsheet(sheets));

    expect(columns.filter(({ key }) => key === null).map(({ label }) => label)).toEqual([]);
  });
});

describe('a column without a unit', () => {
  it('is read in the unit of the user', async () => {
    selectUnits('us');

    expect((await readLogFile('Date,Production\n2026-02-03,2000')).days[0].values.outputT).toBeCloseTo(
      1814.37,
    );
  });

  it('is named once with that unit', async () => {
    selectUnits('us');
    const { columns } = await readLogFile('Date,Production,Si\n2026-02-03,2000,0.5\n2026-02-04,2100,0.4');

    expect(listAssumedUnits(columns, LOG_INPUTS.days)).toEqual(['“Production” is read in NT.']);
  });

  it.each([
    ['热风压力', 0.4, 'MPa', 'blastPressureKpa', 400],
    ['Blast volume', 240_000, 'Nm³/h', 'airNm3min', 4000],
    ['Downtime', 90, 'min', 'blastOffH', 1.5],
    ['Eta CO %', 0.452, 'Fractions of 1', 'coUtilizationPct', 45.2],
  ])('is asked about when "%s" holds %s', async (heading, value, answerLabel, key, expected) => {
    const { days } = await readLogFile(`Date,${heading}\n2026-02-03,${value}`, {
      answerLabels: [answerLabel],
    });

    expect(days[0].values[key]).toBeCloseTo(expected);
  });
});

it('finds no log in a table of materials', async () => {
  expect((await parseLogFile(Buffer.from('Material,Fe,SiO2\nSinter,55,5'), 'report.csv')).error).toBe(
    'noTable',
  );
});
