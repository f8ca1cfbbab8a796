import { BURDEN_SCHEMA, readRecords, readTable, readWithAnswer } from '@/__tests__/support/importFiles';
import { listMappingWarnings } from '@/lib/import/columnMapping';

async function readNames(content) {
  return (await readRecords(content)).map((record) => record.name);
}

async function readHeaderKey(header) {
  const { columns } = await readTable(`Material;${header};Al2O3\nSinter;600;2.9`);
  return columns[0].key;
}

describe('a header', () => {
  it.each([
    ['T.Fe', 'fe'],
    ['% Fe (T)', 'fe'],
    ['Fe, wt%', 'fe'],
    ['fe_pct', 'fe'],
    ['Total iron (Fe)', 'fe'],
    ['Fe (% dry)', 'fe'],
    ['TFe/%', 'fe'],
    ['ω(TFe)/%', 'fe'],
    ['Teor de Fe (%)', 'fe'],
    ['Массовая доля SiO2, %', 'sio2'],
    ['水分 Moisture', 'moisture'],
    ['Humedad', 'moisture'],
    ['Масса, т', 'chargeKg'],
    ['FeO', 'feo'],
    ['Fe₂O₃', 'fe2o3'],
    ['Iron as Fe2O3', 'fe2o3'],
    ['Si O₂ [%]', 'sio2'],
    ['Si02', 'sio2'],
    ['Silica as SiO2', 'sio2'],
    ['Moisture content', 'moisture'],
    ['水分（％）', 'moisture'],
    ['Charge weight in kg', 'chargeKg'],
  ])('"%s" maps to %s', async (header, key) => {
    expect(await readHeaderKey(header)).toBe(key);
  });

  it.each([
    'Fe2+',
    'Fe (met)',
    'Fe min',
    'CaO/SiO2',
    '°C',
    'Temp (C)',
    'Weight %',
    'Dry weight',
    'Charge (kg/tHM)',
    'Inherent moisture',
  ])('"%s" stays unmapped', async (header) => {
    expect(await readHeaderKey(header)).toBeNull();
  });

  it('with a unit that does not convert is explained', async () => {
    const { columns } = await readTable('Material;Fe;Charge (kg/tHM)\nSinter;55;1150');

    expect(listMappingWarnings(columns, BURDEN_SCHEMA.definitions)).toEqual([
      '“Charge (kg/tHM)” is left out, because kg/tHM does not convert to kg.',
    ]);
  });

  it('under "Ash analysis" is an oxide of the ash', async () => {
    const records = await readRecords(';Proximate;Ash analysis\nMaterial;FC;SiO2\nCoke;86.3;55');

    expect(records).toEqual([{ name: 'Coke', type: 'coke', c: 86.3, ashSio2: 55, sio2: null }]);
  });

  it('that occurs twice is read from the column that the user chooses', async () => {
    expect(await readWithAnswer('Material;Fe;SiO2;SiO2\nSinter;55;5.4;5.9', 'SiO2: 5.9')).toMatchObject([
      { sio2: 5.9 },
    ]);
  });

  it('preserves its unit when the user maps it', async () => {
    const records = await readRecords('Material;Fe;Skip load (t)\nSinter;55;23', {
      mapping: { 'skiploadt#1': 'chargeKg' },
    });

    expect(records).toMatchObject([{ chargeKg: 23000 }]);
  });
});

describe('iron oxides', () => {
  it('give Fe = 0.6994 Fe₂O₃ + 0.7773 FeO', async () => {
    expect(await readRecords('Material;Fe2O3;FeO\nSinter;70;9')).toMatchObject([{ fe: 55.95 }]);
  });

  it('do not add FeO to total Fe₂O₃', async () => {
    expect(await readRecords('Material;Fe2O3 (T);FeO\nSinter;80;9')).toMatchObject([{ fe: 55.95 }]);
  });

  it('fill Fe only in the rows that lack it', async () => {
    expect(await readRecords('Material;Fe;Fe2O3\nSinter;55.8;70\nDolomite;;1')).toMatchObject([
      { fe: 55.8 },
      { fe: 0.7 },
    ]);
  });

  it('give no Fe from a column that the user leaves out', async () => {
    const [record] = await readRecords('Material;Fe2O3;SiO2\nSinter;70;5', { mapping: { 'fe2o3#1': null } });

    expect(record).not.toHaveProperty('fe');
  });

  it('give no Fe from FeO alone, even when the mapping says so', async () => {
    const [record] = await readRecords('Material;FeO;SiO2\nSinter;9;5', { mapping: { 'feo#1': 'fe' } });

    expect(record).not.toHaveProperty('fe');
  });
});

it('reads H2O beside a moisture column as bound water', async () => {
  expect(await readRecords('Material;H2O;Moisture\nLump ore;3.6;4.1')).toMatchObject([{ moisture: 4.1 }]);
});

it.each([
  ['CLO', 'ore'],
  ['ROM', 'ore'],
  ['Iron ore pellets', 'pellet'],
  ['Limestone lump', 'limestone'],
  ['Nut coke', 'nutCoke'],
  ['HBI briquettes', 'hbi'],
  ['Carvão vegetal', 'charcoal'],
  ['Chatarra', 'scrap'],
  ['小塊コークス', 'nutCoke'],
  ['Caliza', 'limestone'],
  ['Mn ore', 'other'],
  ['Chrome', undefined],
  ['烧结矿', 'sinter'],
  ['球团矿', 'pellet'],
  ['块矿', 'ore'],
  ['焦炭', 'coke'],
  ['石灰石', 'limestone'],
  ['白云石', 'dolomite'],
])('assigns "%s" the type %s', async (name, type) => {
  expect(await readRecords(`名称;水分\n${name};2.5`)).toEqual([{ name, type, moisture: 2.5 }]);
});

describe('rows that are not materials', () => {
  const TABLE = 'Material;Fe;SiO2;CaO\nSinter;55.8;5.4;10.2\nLD slag;18;15;45\n';

  it.each([
    ['a total', 'Total;73.8;20.4;55.2'],
    ['an average over different materials', 'Weighted average;54;5.8;11'],
    ['an all-zero placeholder', 'Pellet 2;0;0;0'],
    ['a note', 'Note: coke sampled at 6;;;'],
    ['a slag row', 'BF slag;0.4;34;36'],
    ['a slag table', '\nSlag analysis\nCast;SiO2;CaO;MgO\n101;34;36;8'],
    ['a hot metal table', 'Cast;Si;Mn;S\n101;0.5;0.3;0.04'],
  ])('omits %s', async (_description, rows) => {
    expect(await readNames(TABLE + rows)).toEqual(['Sinter', 'LD slag']);
  });

  it('omits a slag table under materials in columns', async () => {
    const records = await readRecords(';Sinter\nFe;55.8\nSiO2;5.4\nSlag\nSiO2;34\nCaO;36');

    expect(records).toEqual([{ name: 'Sinter', type: 'sinter', fe: 55.8, sio2: 5.4 }]);
  });

  it('offers a name that merely contains a statistic, deselected', async () => {
    const { materials } = await readTable(`${TABLE}Mesabi Range;61;5;0.5`);

    expect(materials.at(-1)).toMatchObject({ name: 'Mesabi Range', isSuggested: false });
  });

  it('continues past subheadings and a repeated header', async () => {
    expect(await readNames(`${TABLE}Fluxes\nMaterial;Fe;SiO2;CaO\nDolomite;0.3;1.9;30`)).toEqual([
      'Sinter',
      'LD slag',
      'Dolomite',
    ]);
  });
});

describe('samples with an average below', () => {
  it('give the average, named from the title', async () => {
    const records = await readRecords(
      'Sinter analysis\nDate;Fe;SiO2\n01.02.2026;55;5\n02.02.2026;57;6\nAverage;56;5.5\nStd dev;1;0.5',
    );

    expect(records).toEqual([{ name: 'Sinter', type: 'sinter', fe: 56, sio2: 5.5 }]);
  });

  it('give one average for each material', async () => {
    const records = await readRecords(
      'Sample;Fe;SiO2\nSinter 1;55;5\nSinter 2;57;6\nAvg;56;5.5\nPellet 1;63;3\nPellet 2;65;4\nAvg;64;3.5',
    );

    expect(records).toMatchObject([
      { name: 'Sinter', fe: 56 },
      { name: 'Pellet', fe: 64 },
    ]);
  });

  it('give the average that is marked in the shift column', async () => {
    const records = await readRecords(
      'Material;Shift;Fe;SiO2\nSinter;A;55;5\nSinter;B;57;6\nSinter;Average;56;5.5',
    );

    expect(records).toMatchObject([{ name: 'Sinter', fe: 56 }]);
  });
});

it('reads the results of a certificate, and not its specification', async () => {
  const records = await readRecords(
    'Certificate: iron ore pellets\nParameter;Specification;Result;Unit\nFe;63;63.91;%\nMgO;900;450;ppm',
  );

  expect(records).toEqual([{ name: 'Pellet', type: 'pellet', fe: 63.91, mgo: 0.045 }]);
});

it('reads a blank field above the first value of materials in columns', async () => {
  expect(await readRecords(';Dolomite\nFe;-\nCaO;30\nMgO;20')).toEqual([
    { name: 'Dolomite', type: 'dolomite', fe: null, cao: 30, mgo: 20 },
  ]);
});

it('finds the names of materials in columns above a row of other text', async () => {
  expect(await readNames('Material;Sinter;Pellet\nSource;Own;Bought\nFe;55;64\nSiO2;5;3')).toEqual([
    'Sinter',
    'Pellet',
  ]);
});

it.each([
  ['rows', 'Material,Charge kg,Fe\nSinter,46,000,55.8\nPellet,900,63.9'],
  ['columns', 'Material,Sinter,Pellet\nFe,55.8,63.9\nCharge kg,46,000,900'],
])('rejects values that an unquoted comma shifts, with materials in %s', async (_layout, content) => {
  const { materials } = await readTable(content);

  expect(materials[0].findings).toEqual([
    { tone: 'red', text: expect.stringContaining('4 cells under 3 headings') },
  ]);
});
