import { BURDEN_SCHEMA, readRecords, readTable } from '@/__tests__/support/importFiles';
import { parseMaterialFile } from '@/lib/import/materials/parseMaterialFile';

const SINTER = { name: 'Sinter', fe: 55.1, sio2: 5.6 };
const PELLET = { name: 'Pellet', fe: 64, sio2: 4 };

it('joins a second header row that holds size classes', async () => {
  const content = 'Material;Analysis;;Size;Qty\n;Fe;SiO2;+40mm;MT\nSinter;55.1;5.6;8;31.5';

  expect(await readRecords(content)).toMatchObject([{ ...SINTER, chargeKg: 31_500 }]);
});

it.each([
  ['names', 'Material;Fe;SiO2;;Material;Fe;SiO2\nSinter;55.1;5.6;;Pellet;64;4'],
  ['titles', 'Sinter;;;Pellet;;\nDate;Fe;SiO2;Date;Fe;SiO2\n03-Mar;55.1;5.6;03-Mar;64;4'],
])('reads tables side by side that are told apart by their %s', async (_description, content) => {
  expect(await readRecords(content)).toMatchObject([SINTER, PELLET]);
});

it('reads a blank result as empty beside its norm', async () => {
  const content = 'Material;Fe;Fe;SiO2;SiO2\n;Norm;Actual;Norm;Actual\nSinter;56;;5;5.6';

  expect(await readRecords(content)).toMatchObject([{ fe: null, sio2: 5.6 }]);
});

it('deselects the specification row of a material', async () => {
  const content = 'Material;;Fe;SiO2\nSinter;Spec;56;5\nSinter;Actual;55.1;5.6';

  expect(await readRecords(content)).toMatchObject([SINTER]);
});

it.each(['Ore burden', 'Tot.', 'Summe', 'MTD', 'Norm'])(
  'does not take the row "%s" as a material',
  async (label) => {
    const content = `Material;Fe;SiO2\nSinter;55.1;5.6\nPellet;64;4\n${label};57;5.3`;

    expect(await readRecords(content)).toMatchObject([SINTER, PELLET]);
  },
);

it.each(['-do-', '""""'])('assigns a row marked %s the name above it', async (mark) => {
  const content = `Material;Fe;SiO2\nSinter;55;5\n${mark};55.1;5.6`;

  expect((await readRecords(content))[1]).toMatchObject(SINTER);
});

it('selects the wet weight beside a dry one', async () => {
  const content = 'Material;Fe;Wet wt (kg);Dry wt (kg)\nLump ore;63;8000;7680';

  expect(await readRecords(content)).toMatchObject([{ chargeKg: 8000 }]);
});

it('does not join a footnote mark to a number in an HTML table', async () => {
  const content =
    '<table><tr><td>Material</td><td>Fe</td><td>SiO2</td></tr><tr><td>Sinter</td><td>55.1</td><td>5.6<sup>1</sup></td></tr></table>';

  expect(await readRecords(content)).toMatchObject([SINTER]);
});

describe('a Windows-1252 file', () => {
  const content = new Uint8Array(Buffer.from('Material;Fe;MgO\nAgglom\xE9r\xE9;56,2;\x96', 'latin1'));

  it('names the encoding as the cause of an unreadable value', async () => {
    const { materials } = await readTable(content);

    expect(materials[0].readings.mgo.message).toContain('CSV UTF-8');
  });

  it('names the encoding as the cause of a damaged name', async () => {
    expect((await readTable(content)).warnings).toEqual([expect.stringContaining('CSV UTF-8')]);
  });
});

it('rejects a table with more columns than the row limit', async () => {
  const content = `Material${';Sinter'.repeat(5000)}\nFe${';55'.repeat(5000)}`;

  expect((await parseMaterialFile(Buffer.from(content), 'wide.csv', BURDEN_SCHEMA)).error).toBe('rowLimit');
});

it('applies a group that is written on its first row only to the rows below', async () => {
  const records = await readRecords('Category,Source,Fe,SiO2\nOre,Redhill,62,3.5\n,Bluehill,61,4.5');

  expect(records.map(({ type }) => type)).toEqual(['ore', 'ore']);
});

it('reads a column headed "t/charge" as the weight', async () => {
  expect(await readRecords('Material,Fe,t/charge\nSinter,56,46')).toMatchObject([{ chargeKg: 46_000 }]);
});
