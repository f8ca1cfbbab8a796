import { readRecords, readTable } from '@/__tests__/support/importFiles';

function createDeselectedRow(text) {
  return {
    isSuggested: false,
    findings: expect.arrayContaining([{ tone: 'amber', text: expect.stringContaining(text) }]),
  };
}

it.each([
  ['a title', 'Coke ash analysis\nMaterial;Fe2O3;CaO;MgO\nCoke;8;3;1'],
  ['the title of a certificate', 'Ash composition of coke\nFe2O3;8\nCaO;3\nMgO;1'],
  ['a material name', 'Material;Fe2O3;CaO;MgO\nCoke ash;8;3;1'],
])('reads an ash analysis that is identified by %s', async (_description, content) => {
  expect(await readRecords(content)).toMatchObject([
    { ashFe2o3: 8, ashCao: 3, ashMgo: 1, fe: null, cao: null },
  ]);
});

it('reads only the coke as ash under a title that mentions its ash analysis', async () => {
  const records = await readRecords('Sinter and coke ash analysis\nMaterial;CaO;MgO\nSinter;10;2\nCoke;3;1');

  expect(records).toMatchObject([{ cao: 10 }, { cao: null, ashCao: 3 }]);
});

it.each([
  ['a title', 'Analysis on wet basis'],
  ['a group heading', ';As received;As received;As received'],
])('converts a wet analysis that is identified by %s', async (_description, heading) => {
  const records = await readRecords(`${heading}\nMaterial;Fe;SiO2;Moisture\nLump ore;57;3.8;5`);

  expect(records).toMatchObject([{ fe: 60, sio2: 4, moisture: 5 }]);
});

it('deselects a wet analysis without a moisture', async () => {
  const { materials } = await readTable('Analysis on wet basis\nMaterial;Fe;SiO2\nLump ore;59;3');

  expect(materials).toMatchObject([createDeselectedRow('gives no moisture')]);
});

it.each(['Moisture on wet basis', 'Samples as received, analysis on dry basis', ';;;As received'])(
  'selects the analysis under "%s"',
  async (heading) => {
    const records = await readRecords(`${heading}\nMaterial;Fe;SiO2;Moisture\nLump ore;62;3;5`);

    expect(records).toMatchObject([{ fe: 62, moisture: 5 }]);
  },
);

it('names the basis of each choice when a table gives Fe both wet and dry', async () => {
  const { questions } = await readTable(
    ';As received;Dry basis;Dry basis\nMaterial;Fe;Fe;SiO2\nLump ore;59;62;3',
  );

  expect(questions[0].choices.map(({ label }) => label)).toEqual(['As received Fe: 59', 'Dry basis Fe: 62']);
});

it('converts weights from the unit that a title states', async () => {
  const [record] = await readRecords('All weights in lb\nMaterial;Fe;Weight\nSinter;55;100000');

  expect(record.chargeKg).toBeCloseTo(45359.237);
});

it.each([
  ['a temperature in C', 'Material;Fe;CaO;Temp\n;%;%;C'],
  ['a sum of two oxides', 'Material;Fe;CaO;SiO2\n;%;%;+Al2O3'],
  ['a tolerance', 'Material;Fe;CaO;MgO ±'],
])('omits the column of %s', async (_description, header) => {
  const records = await readRecords(`${header}\nSinter;55;10;8`);

  expect(records).toEqual([{ name: 'Sinter', type: 'sinter', fe: 55, cao: 10 }]);
});

it('ends a truncated material name with an ellipsis', async () => {
  const name = 'High-grade fluxed pellets from the northern stockyard, lot 14';

  const [record] = await readRecords(`Material;Fe;CaO\n${name};63;1`);

  expect(record.name).toBe('High-grade fluxed pellets from the northern stockyard, lot …');
});
