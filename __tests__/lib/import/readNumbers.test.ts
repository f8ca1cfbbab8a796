import { readRecords, readTable, readWithAnswer } from '@/__tests__/support/importFiles';

async function readCell(header, text) {
  const [{ name, type, al2o3, ...values }] = await readRecords(
    `Material\t${header}\tAl2O3\nSinter\t${text}\t2.9`,
  );
  return Object.values(values)[0];
}

it.each([
  ['5,41', 5.41],
  ['0,045', 0.045],
  ['5,410', 5.41],
  ['5.41 %', 5.41],
  ['5.41*', 5.41],
  ['5.41²', 5.41],
  ['5.41 ± 0.05', 5.41],
  ["'5.41", 5.41],
  ['4.5E-02', 0.045],
  ['450 ppm', 0.045],
  ['５．４１', 5.41],
  ['<0.01', 0.005],
  ['nil', 0],
  ['-', null],
  ['—', null],
  ['n.a.', null],
])('reads the percentage "%s" as %s', async (text, expected) => {
  expect(await readCell('SiO2', text)).toBe(expected);
});

it.each([
  '5-6',
  '5 6',
  '5.4.1',
  '5.4 max',
  '>5',
  '<5',
  '-0.4',
  '541',
  '5O',
  '1/2',
  '#N/A',
  'NaN',
  '01.02.2026',
])('rejects the percentage "%s"', async (text) => {
  expect(await readCell('SiO2', text)).toBe('invalid');
});

it.each([
  ['Charge kg', '12 500', 12500],
  ['Charge kg', '12,500.0', 12500],
  ['Charge kg', '1,12,500', 112500],
  ['Charge kg', '12.5 t', 12500],
  ['Charge (t)', '12,500', 12500],
  ['Charge', '12500', 12500],
  ['Charge kg', '12,500', 12500],
  ['Charge kg', '12.500', 'pending'],
  ['Charge kg', '600.000', 'pending'],
  ['Charge', '46', 'pending'],
  ['Charge (MT)', '46', 46000],
  ['Charge (Mt)', '46', 'invalid'],
])('reads the weight under "%s" of "%s" as %s', async (header, text, expected) => {
  expect(await readCell(header, text)).toBe(expected);
});

describe('an ambiguous number', () => {
  const CONTENT = 'Material;Charge kg\nPellet;12,500\nSinter;46,000';

  it('is asked about once for its column', async () => {
    expect((await readTable(CONTENT)).questions).toMatchObject([
      { text: '“12,500” in Charge kg can be read two ways. Which is it?' },
    ]);
  });

  it.each([
    ['12 500', [12500, 46000]],
    ['12.5', [12.5, 46]],
  ])('is read in each row as the answer %s says', async (label, expected) => {
    expect((await readWithAnswer(CONTENT, label)).map((record) => record.chargeKg)).toEqual(expected);
  });
});

it('converts weights without a unit that the user says are tonnes', async () => {
  expect(await readWithAnswer('Material;Charge\nSinter;46\nDolomite;0.6', 'Tonnes')).toMatchObject([
    { chargeKg: 46000 },
    { chargeKg: 600 },
  ]);
});

it('converts an analysis that the user says is in fractions', async () => {
  expect(await readWithAnswer('Material;Fe;SiO2\nSinter;0.5582;0.0541', '55.82 %')).toMatchObject([
    { fe: 55.82, sio2: 5.41 },
  ]);
});

it('names the value and the range when a value is outside it', async () => {
  const { materials } = await readTable('Material;Moisture\nCoke;55');

  expect(materials[0].readings.moisture.message).toMatch(
    /Moisture “55” reads as 55\s%\. It must be 0 to 50\s%\./,
  );
});
