import { applyImport, openRecord, openSampleBurden, previewImport } from '@/__tests__/support/importBlends';
import { readFixture } from '@/__tests__/support/importFiles';
import { createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import { createPlantTarget } from '@/lib/features/plants/cases/createPlantTarget';
import { selectLatestRows } from '@/lib/import/materials/rowSelection';

function previewFile(fileName) {
  return previewImport(readFixture(`plant-files/${fileName}`), openSampleBurden().target, {
    fileName,
  });
}

/** Returns the name in the file, the type, and Fe, SiO₂, Al₂O₃, CaO and MgO. */
function summarizeRow({ nameInFile, change: { type, values } }) {
  return [nameInFile, type, values.fe, values.sio2, values.al2o3, values.cao, values.mgo];
}

const SINTER = ['sinter', 55.8, 5.4, 2.8, 10.2, 2.1];
const PELLET = ['pellet', 63.9, 3.6, 2.3, 1.1, 0.4];
const COKE = ['coke', 0.6, 6.9, 3.4, 0.4, 0.1];
const LIMESTONE = ['limestone', 0.3, 1.9, 0.5, 52.1, 1.8];

const SELECTED_ROWS = {
  'transposed-with-other-blocks.xlsx': [
    ['Sinter', 'sinter', 56.2, 5.3, 2.1, 10.4, 1.9],
    ['Pellet', 'pellet', 64.7, 3.6, 0.9, 1.1, 0.4],
    ['Lump ore', 'ore', 62.9, 3.2, 2.4, 0.1, 0.1],
  ],
  'feo-repeated-below.xlsx': [
    ['Sinter', 'sinter', 55.29, 5.4, 2.2, 10.7, 2],
    ['Pellet', 'pellet', 64.33, 4.2, 1.3, 1, 0.6],
  ],
  'injected-coal-rows.csv': [
    ['Sinter', 'sinter', 55.1, 5.7, 2.5, 10.8, 2],
    ['Coke', 'coke', 0.6, 6.4, 3.3, 0.4, 0.2],
  ],
  'tight-columns.pdf': [
    ['Sinter', 'sinter', 56.31, 5.18, 2.073, 10.52, 1.94],
    ['Pellet', 'pellet', 64.82, 4.33, 0.862, 1.07, 0.48],
    ['Hematite', 'ore', 63.17, 3.76, 1.948, 0.09, 0.06],
    ['Limestone', 'limestone', 0.21, 1.42, 0.365, 53.84, 0.97],
  ],
  'spaced-names.pdf': [
    ['烧结矿', 'sinter', 56.4, 5.1, 1.9, 10.1, 1.7],
    ['球团', 'pellet', 63.9, 5.8, 1.1, 0.6, 0.5],
    ['块矿', 'ore', 62.2, 3.4, 1.7, 0.1, 0.1],
    ['硅石', 'quartzite', 0.5, 96.8, 1.2, 0.2, 0.1],
  ],
  'rows-without-analysis.pdf': [
    ['Sinter', 'sinter', 55.7, 5.4, 2.3, 10.6, 2.1],
    ['Pellet', 'pellet', 64.3, 4, 1.5, 0.9, 0.3],
  ],
  'zero-analysis-rows.xlsx': [
    ['Sinter', 'sinter', 54.6, 5.9, 2.7, 11.1, 2.2],
    ['Coke north', 'coke', 0.5, 6.6, 3.4, 0.3, 0.1],
  ],
  'availability-column.xlsx': [
    ['Sinter line 1', 'sinter', 55.3, 5.5, 2.6, 10.7, 2.1],
    ['Pellet', 'pellet', 64.1, 4.1, 2, 0.8, 0.4],
  ],
  'group-column.xlsx': [
    ['Redhill', 'ore', 62.6, 4.3, 2.5, 0.1, 0.1],
    ['Strand 2', 'sinter', 55.4, 5.6, 2.4, 10.9, 2],
    ['Harbour 65', 'pellet', 65.1, 2.8, 0.6, 1.8, 0.4],
    ['Battery 4', 'coke', 0.6, 6.1, 3.6, 0.3, 0.1],
  ],
  'material-in-heading.xlsx': [],
  'chinese-carbon-heading.xlsx': [
    ['烧结矿', 'sinter', 56.6, 5.2, 1.8, 10.3, 1.9],
    ['焦炭', 'coke', 0.5, 6.3, 4.2, 0.5, 0.1],
  ],
  'persian-digits.csv': [
    ['Sinter', 'sinter', 54.8, 6.1, 1.6, 10.2, 2.6],
    ['Pellet', 'pellet', 65.7, 2.4, 0.6, 0.9, 1.3],
  ],
  'russian-headings.csv': [
    ['Агломерат', ...SINTER],
    ['Окатыши', ...PELLET],
    ['Кокс', ...COKE],
    ['Известняк', ...LIMESTONE],
  ],
  'portuguese-headings.csv': [
    ['Sínter', ...SINTER],
    ['Pelota', ...PELLET],
    ['Coque', ...COKE],
    ['Calcário', ...LIMESTONE],
  ],
  'japanese-headings.csv': [
    ['焼結鉱', ...SINTER],
    ['ペレット', ...PELLET],
    ['コークス', ...COKE],
  ],
  'cyrillic-formulas.csv': [
    ['Агломерат', ...SINTER],
    ['Кокс', ...COKE],
  ],
  'russian-windows-1251.csv': [],
};

describe.each(Object.entries(SELECTED_ROWS))('%s', (fileName, expectedRows) => {
  it('selects its stated rows', async () => {
    expect((await previewFile(fileName)).selectedRows.map(summarizeRow)).toEqual(expectedRows);
  });

  it('raises no question', async () => {
    expect((await previewFile(fileName)).questions).toEqual([]);
  });

  it('adds no material to the sample furnace', async () => {
    expect((await previewFile(fileName)).selectedRows.filter((row) => !row.storedMaterial)).toEqual([]);
  });
});

it.each(['russian-headings.csv', 'portuguese-headings.csv', 'japanese-headings.csv'])(
  'reads the moisture and weight in %s',
  async (fileName) => {
    const { rows } = await previewFile(fileName);

    expect(rows[2].change.values).toMatchObject({ moisture: 4.5, chargeKg: 16_000 });
  },
);

it.each([
  ['chinese-carbon-heading.xlsx', 83.1],
  ['cyrillic-formulas.csv', 86],
  ['injected-coal-rows.csv', 86.9],
  ['zero-analysis-rows.xlsx', 85.8],
])('reads the carbon of the coke in %s', async (fileName, expected) => {
  expect((await previewFile(fileName)).selectedRows[1].change.values.c).toBe(expected);
});

it('offers both coal rows as the analysis of the injected coal', async () => {
  const { rows } = await previewFile('injected-coal-rows.csv');

  expect(rows.slice(2).map((row) => [row.storedMaterial.name, row.change.values.c])).toEqual([
    ['Injected coal', 78.4],
    ['Injected coal', 77.2],
  ]);
});

it('offers a row without an analysis as its moisture alone', async () => {
  const { rows } = await previewFile('rows-without-analysis.pdf');

  expect(rows[1].change).toMatchObject({ name: 'Lump ore', values: { moisture: 4.2 } });
  expect(Object.keys(rows[1].change.values)).toEqual(['moisture']);
});

it('selects the rows of 12 May as the latest of material-in-heading.xlsx', async () => {
  const { rows } = await previewFile('material-in-heading.xlsx');

  const selection = selectLatestRows(rows);

  expect(rows.filter((row) => selection[row.id]).map(summarizeRow)).toEqual([
    ['SINTER', 'sinter', 54.9, 5.8, 2.5, 11.2, 2.2],
    ['PELLET', 'pellet', 64.2, 4.1, 1.8, 0.7, 0.3],
  ]);
});

describe('a file in a legacy code page', () => {
  it('returns each row separately', async () => {
    const { rows } = await previewFile('russian-windows-1251.csv');

    expect(new Set(rows.map((row) => row.destinationKey)).size).toBe(5);
  });

  it('has one message that says how to save it', async () => {
    expect((await previewFile('russian-windows-1251.csv')).warnings).toEqual([
      expect.stringContaining('CSV UTF-8'),
    ]);
  });
});

describe('sinter-blend-with-fluxes.xlsx', () => {
  const importBlend = () =>
    applyImport(
      readFixture('plant-files/sinter-blend-with-fluxes.xlsx'),
      openRecord(createPlantCase('sinter', 'Mix'), createPlantTarget),
    );

  it('fills the ore fines and the mill scale of the blend', async () => {
    const { blend } = await importBlend();

    expect(blend.map(({ type, fe }) => [type, fe])).toEqual([
      ['oreFines', 61.3],
      ['millScale', 71.2],
      ['flueDust', null],
      ['steelSlag', null],
      ['burntLime', null],
    ]);
  });

  it('fills the additives', async () => {
    expect((await importBlend()).additives).toMatchObject([
      { type: 'limestone', cao: 51.2, sharePct: null },
      { type: 'dolomite', mgo: 20.4 },
      { type: 'breeze', c: 82.7 },
    ]);
  });
});
