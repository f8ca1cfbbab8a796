import { readRecords, readTable } from '@/__tests__/support/importFiles';

const SINTER = { name: 'Sinter', fe: 55.8, sio2: 5.4 };
const LUMP = { name: 'Lump ore', fe: 62.5, sio2: 3.1 };

it.each([
  ['single spaces', 'Material Fe SiO2\nSinter 55.8 5.4\nLump ore 62.5 3.1'],
  ['decimal commas', 'Material Fe SiO2\nSinter 55,8 5,4\nLump ore 62,5 3,1'],
  ['headings of several words', 'Raw material Total Fe % SiO2 (%)\nSinter 55.8 5.4\nLump ore 62.5 3.1'],
  ['no heading above the names', 'Fe SiO2\nSinter 55.8 5.4\nLump ore 62.5 3.1'],
  ['a row of units', 'Material Fe SiO2\n% %\nSinter 55.8 5.4\nLump ore 62.5 3.1'],
  ['units after the values', 'Material Fe SiO2\nSinter 55.8 % 5.4 %\nLump ore 62.5% 3.1%'],
  ['serial numbers', 'No Material Fe SiO2\n1 Sinter 55.8 5.4\n2 Lump ore 62.5 3.1'],
  [
    'a greeting and a title',
    'Hello, here it is\nSinter and ore analysis\n\nMaterial Fe SiO2\nSinter 55.8 5.4\nLump ore 62.5 3.1\nRegards',
  ],
  ['materials in columns', 'Material Sinter Lump ore\nTotal Fe 55.8 62.5\nSiO2 5.4 3.1'],
])('reads a table with %s', async (_description, content) => {
  expect(await readRecords(content)).toMatchObject([SINTER, LUMP]);
});

it('reads a name that ends with a number', async () => {
  expect(await readRecords('Material Fe SiO2\nSinter 2 55.8 5.4')).toMatchObject([
    { ...SINTER, name: 'Sinter 2' },
  ]);
});

it('reads a weight with a thousands space', async () => {
  expect(await readRecords('Material Fe Charge kg\nSinter 55.8 46 000')).toMatchObject([
    { chargeKg: 46_000 },
  ]);
});

it('reads a blank cell from its position in padded columns', async () => {
  const content =
    'Material    Fe     CaO    SiO2\nSinter      55.8   10.2   5.4\nLump ore    62.5          3.1';

  expect((await readRecords(content))[1]).toMatchObject({ ...LUMP, cao: null });
});

it('rejects a row that lacks a value when nothing shows which', async () => {
  const { materials } = await readTable('Material Fe CaO SiO2\nSinter 55.8 10.2 5.4\nLump ore 62.5 3.1');

  expect(materials[1].findings).toEqual([
    { tone: 'red', text: expect.stringContaining('Type a dash for each blank') },
  ]);
});

it('does not join a Chinese name heading to the fields after it', async () => {
  expect(await readRecords('名称 TFe SiO2 CaO\n烧结矿 56.4 5.1 10.1')).toMatchObject([
    { fe: 56.4, sio2: 5.1, cao: 10.1 },
  ]);
});
