import { applyImport, openBurden, previewImport, TODAY } from '@/__tests__/support/importBlends';
import { readFixture, REFERENCE_MATERIALS } from '@/__tests__/support/importFiles';
import { createMaterial, createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { buildTemplate } from '@/lib/import/buildTemplate';
import { checkMaterialCount, listSelectedRows, selectRow } from '@/lib/import/materials/rowSelection';
import { writeSpreadsheet } from '@/lib/import/writeSpreadsheet';

const STARTING_BURDEN = createStartingBurden(createFurnace({ name: 'BF 2', innerVolumeM3: 2200 }));

function createStoredMaterial(type, fields) {
  return { ...createMaterial(STARTING_BURDEN.furnace.id, type), ...fields };
}

function openMaterials(materials) {
  return openBurden({ ...STARTING_BURDEN, materials });
}

function createTarget(materials) {
  return openMaterials(materials).target;
}

async function previewRows(content, materials = STARTING_BURDEN.materials) {
  return (await previewImport(content, createTarget(materials))).rows;
}

/** Returns the materials after the suggested rows of `content` are applied to `materials`. */
async function importMaterials(content, materials) {
  return (await applyImport(content, openMaterials(materials))).materials;
}

it('adds the materials of a file to an empty burden', async () => {
  expect(await importMaterials(readFixture('clean.csv'), [])).toMatchObject(REFERENCE_MATERIALS);
});

describe('a stored sinter', () => {
  const sinter = createStoredMaterial('sinter', { fe: 54, cao: 11, mgo: 2, chargeKg: 41000 });

  it('preserves its weight and every field that the file has no column for', async () => {
    expect(await importMaterials('Material;Fe\nSINTER;55.8', [sinter])).toEqual([
      { ...sinter, fe: 55.8, analyzedOn: TODAY },
    ]);
  });

  it('returns to the default for a blank analysis cell, and keeps its weight for a blank weight', async () => {
    expect(await importMaterials('Material;Fe;CaO;Charge kg\nSinter;55.8;;', [sinter])).toMatchObject([
      { cao: null, chargeKg: 41000 },
    ]);
  });

  it('is switched out of the charge by a weight of 0', async () => {
    expect(await importMaterials('Material;Charge kg\nSinter;0', [sinter])).toEqual([
      { ...sinter, isCharged: false },
    ]);
  });

  it('is not changed by a row with an unreadable value', async () => {
    expect(await importMaterials('Material;Fe;CaO\nSinter;558;10', [sinter])).toEqual([sinter]);
  });
});

it('adds a material without a weight switched out of the charge', async () => {
  expect(await importMaterials('Material;Fe\nSinter;55.8', [])).toMatchObject([
    { isCharged: false, chargeKg: null },
  ]);
});

it('cannot select an analysis that adds up to more than 100 %', async () => {
  expect(await previewRows('Material;Fe;SiO2\nSinter;55;54')).toMatchObject([{ isSelectable: false }]);
});

it.each([
  ['Material;Fe;SiO2\nSinter;0.56;5.4', /far from the expected 5\d/],
  ['Material;Fe;Weight kg\nSinter;56;5', /Check that this is the weight of one charge/],
])('warns about %j', async (content, message) => {
  expect(await previewRows(content)).toMatchObject([
    { findings: [{ tone: 'amber', text: expect.stringMatching(message) }] },
  ]);
});

describe('two rows for one material', () => {
  const CONTENT = 'Material;Fe\nSinter;55\nSinter;56';

  it('are both left for the user to select', async () => {
    expect(listSelectedRows(await previewRows(CONTENT))).toEqual([]);
  });

  it('cannot be selected together', async () => {
    const rows = await previewRows(CONTENT);

    const selection = selectRow(rows, selectRow(rows, {}, rows[1], true), rows[0], true);

    expect(listSelectedRows(rows, selection)).toEqual([rows[0]]);
  });
});

it('reports the room left when the selection would exceed 100 materials', () => {
  const changes = Array(95).fill({ id: null, name: 'Ore', values: {} });

  expect(checkMaterialCount(changes, createTarget(STARTING_BURDEN.materials))).toBe(
    'There is room for 93 more materials. Deselect 2 new ones.',
  );
});

describe('the template', () => {
  const editedMaterials = [
    createStoredMaterial('sinter', { name: 'Total', fe: 55.123456, chargeKg: 46.125 }),
    createStoredMaterial('ore', { name: '=A1', fe: 61, chargeKg: 900, isCharged: false }),
    createStoredMaterial('coke', { name: 'Coke', c: 86 }),
    createStoredMaterial('other', { name: 'Coke', c: 80 }),
  ];
  const writeTemplate = (materials) => writeSpreadsheet([buildTemplate(createTarget(materials))]);

  it.each([
    ['the starting burden', STARTING_BURDEN.materials],
    ['an edited burden', editedMaterials],
  ])('of %s imports back unchanged', async (_description, materials) => {
    expect(await importMaterials(await writeTemplate(materials), materials)).toEqual(materials);
  });

  it('transfers every material to another burden', async () => {
    const materials = await importMaterials(await writeTemplate(editedMaterials), []);

    expect(materials).toMatchObject(editedMaterials.map(({ name, type, fe, c }) => ({ name, type, fe, c })));
  });
});
