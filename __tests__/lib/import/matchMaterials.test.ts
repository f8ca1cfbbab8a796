import {
  applyImport,
  applyRows,
  openBurden,
  openRecord,
  openSampleBurden,
  previewImport,
} from '@/__tests__/support/importBlends';
import { createMaterial, createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import { createPlantTarget } from '@/lib/features/plants/cases/createPlantTarget';
import { identifyChange, isWholeBlend, listOmittedMaterials } from '@/lib/import/materials/rowSelection';

const NEW_BURDEN = createStartingBurden(createFurnace({ name: 'BF 2', innerVolumeM3: 2200 }));

function openMaterials(...materials) {
  return openBurden({
    ...NEW_BURDEN,
    materials: materials.map(([type, name, fields]) => ({
      ...createMaterial(NEW_BURDEN.furnace.id, type),
      name,
      ...fields,
    })),
  });
}

async function listDestinations(content, store, choices) {
  const { rows } = await previewImport(content, store.target, choices);
  return rows.map((row) => row.storedMaterial?.name ?? null);
}

function createWeightSheet(...rows) {
  return ['Material;Weight kg', ...rows].join('\n');
}

it('updates the only charged material of each type from a charge sheet', async () => {
  const content = createWeightSheet(
    'Sinter;46000',
    'Iron ore pellets;12500',
    'Iron ore lump;8000',
    'BF coke;16000',
  );

  expect(await listDestinations(content, openSampleBurden())).toEqual([
    'Sinter',
    'Pellet',
    'Lump ore',
    'Coke',
  ]);
});

it('fills a new furnace with the main materials, and not with the fines or nut coke before them', async () => {
  const content = 'Material;SiO2\nSinter return fines;6\nSinter SP-1;5\nNut coke;7\nBF coke;6';

  expect(await listDestinations(content, openBurden(NEW_BURDEN))).toEqual([null, 'Sinter', null, 'Coke']);
});

it.each([
  ['CLO', 'ore', 'Lump ore', 'Lump ore'],
  ['Pellets', 'pellet', 'Pellet', 'Pellet'],
  ['Pellets A', 'pellet', 'Pellet A', 'Pellet A'],
  ['Pellet', 'pellet', 'Pellet A', 'Pellet A'],
  ['Окатыши железорудные', 'pellet', 'Pellet A', 'Pellet A'],
  ['Pellet B', 'pellet', 'Pellet A', null],
  ['Nut coke', 'coke', 'Coke', null],
  ['BF coke', 'coke', 'Nut coke', null],
  ['Sinter fines', 'sinter', 'Sinter', null],
  ['Sinter', 'sinter', 'Sinter fines', null],
  ['Coke breeze', 'coke', 'Coke', null],
])('matches "%s" and the stored %s "%s" to %s', async (nameInFile, type, name, expected) => {
  expect(await listDestinations(`Material;SiO2\n${nameInFile};4`, openMaterials([type, name]))).toEqual([
    expected,
  ]);
});

it('prefers the charged material of a type to one in stock', async () => {
  const store = openMaterials(['pellet', 'Pellet A', { isCharged: false }], ['pellet', 'Pellet B']);

  expect(await listDestinations(createWeightSheet('Pellets;9000'), store)).toEqual(['Pellet B']);
});

describe('two rows of one type', () => {
  const CONTENT = 'Material;Fe\nSinter SP1;55\nSinter SP2;56';

  it('raise a question that offers both', async () => {
    const { questions } = await previewImport(CONTENT, openSampleBurden().target);

    expect(questions.map(({ choices }) => choices.map(({ label }) => label))).toEqual([
      ['Sinter SP1', 'Sinter SP2', 'None of them'],
    ]);
  });

  it('update the material from the row that the user answers', async () => {
    const store = openSampleBurden();
    const [{ id, choices }] = (await previewImport(CONTENT, store.target)).questions;

    expect(await listDestinations(CONTENT, store, { answers: { [id]: choices[1].value } })).toEqual([
      null,
      'Sinter',
    ]);
  });

  it('raise no question once one of the names is remembered', async () => {
    const { target } = openSampleBurden();

    const { questions } = await previewImport(CONTENT, target, {
      destinations: { sintersp2: target.materials[0].id },
    });

    expect(questions).toEqual([]);
  });
});

it('prompts before another brand with a weight is added to the charged one', async () => {
  const { questions } = await previewImport(
    createWeightSheet('Pellet B;9000'),
    openMaterials(['pellet', 'Pellet A']).target,
  );

  expect(questions).toMatchObject([{ text: 'Is “Pellet B” in the file your “Pellet A”?' }]);
});

it('selects none of more rows of a type than a question can offer', async () => {
  const content = createWeightSheet(...Array.from({ length: 13 }, (_, index) => `Sinter lot ${index};46000`));

  expect(await previewImport(content, openSampleBurden().target)).toMatchObject({
    questions: [],
    selectedRows: [],
  });
});

it('ignores a remembered material that has been deleted', async () => {
  const choices = { destinations: { pellet: 'deleted' } };

  expect(await listDestinations('Material;Fe\nPellet;64', openSampleBurden(), choices)).toEqual(['Pellet']);
});

it.each(['Carajás;8000', 'Sinter return fines;9000'])(
  'deselects "%s", which would add to the charge',
  async (row) => {
    expect((await previewImport(createWeightSheet(row), openSampleBurden().target)).selectedRows).toEqual([]);
  },
);

describe('a row of zeros in a charge sheet', () => {
  const HEADER = 'Material;Fe;SiO2;CaO;Weight kg\nSinter;55;5;10;58000\n';

  it('removes its material from the charge and preserves its analysis', async () => {
    const store = openSampleBurden();
    const pellet = store.record.materials[1];

    const { materials } = await applyImport(`${HEADER}Pellet;0;0;0;0`, store);

    expect(materials[1]).toEqual({ ...pellet, isCharged: false });
  });

  it('changes no material of another name', async () => {
    const { selectedRows } = await previewImport(`${HEADER}Pellet 2;0;0;0;0`, openSampleBurden().target);

    expect(selectedRows.map((row) => row.nameInFile)).toEqual(['Sinter']);
  });
});

it('lists the charged materials that a charge sheet omits', async () => {
  const { target } = openSampleBurden();
  const { rows } = await previewImport(
    createWeightSheet('Sinter;58000', 'Lump;8000', 'Coke;16000', 'Dolomite;600'),
    target,
  );

  expect(listOmittedMaterials(rows, target).map(({ name }) => name)).toEqual(['Pellet', 'Quartzite']);
});

it('recognizes the shares of a whole blend', async () => {
  const { target } = openRecord(createPlantCase('sinter', 'Mix'), createPlantTarget);
  const { rows } = await previewImport('Material;Share %\nOre fines;96\nMill scale;4', target);

  expect(
    isWholeBlend(
      rows.map((row) => row.change),
      target,
    ),
  ).toBe(true);
});

it('warns that the coke rate moves when a coke is added on top', async () => {
  const { target } = openSampleBurden();
  const { rows } = await previewImport(createWeightSheet('Coke;16000', 'Coke south;16000'), target);

  const { advice } = target.evaluateChanges(rows.map((row) => identifyChange(row.change, 'new')));

  expect(advice).toEqual([
    { tone: 'amber', text: expect.stringMatching(/coke rate goes from 381 to 7\d\d/) },
  ]);
});

describe('a burden that was edited after the file was read', () => {
  async function importAfterEdit() {
    const store = openSampleBurden();
    const { selectedRows } = await previewImport(
      'Material;Fe\nSinter;57\nPellet;65\nOlivine;5',
      store.target,
    );
    const [sinter, , ...others] = store.record.materials;
    const edited = { ...store.record, materials: [{ ...sinter, chargeKg: 50_000 }, ...others] };
    store.record = edited;
    return { store, edited, undo: applyRows(store, selectedRows) };
  }

  it('preserves the edit beside the imported value', async () => {
    expect((await importAfterEdit()).store.record.materials[0]).toMatchObject({ fe: 57, chargeKg: 50_000 });
  });

  it('does not regain a deleted material', async () => {
    expect((await importAfterEdit()).store.record.materials.map(({ name }) => name)).not.toContain('Pellet');
  });

  it('preserves the edit on Undo', async () => {
    const { store, edited, undo } = await importAfterEdit();

    undo();

    expect(store.record).toEqual(edited);
  });
});

describe('a list without headings', () => {
  const CONTENT = 'Sinter 47000\nIron ore pellets 12000';

  it('selects nothing until the user says what its numbers are', async () => {
    expect((await previewImport(CONTENT, openSampleBurden().target)).selectedRows).toEqual([]);
  });

  it('updates the weights once the user says so', async () => {
    const { target } = openSampleBurden();
    const [question] = (await previewImport(CONTENT, target)).questions;

    const { selectedRows } = await previewImport(CONTENT, target, { answers: { [question.id]: 'chargeKg' } });

    expect(selectedRows.map(({ change }) => [change.name, change.values])).toEqual([
      ['Sinter', { chargeKg: 47_000 }],
      ['Pellet', { chargeKg: 12_000 }],
    ]);
  });
});

it.each(['Sinter base mix', 'Green pellets', 'Coke oven coal'])(
  'does not match "%s" to a charged material',
  async (name) => {
    const { rows } = await previewImport(`Material;SiO2\n${name};5`, openSampleBurden().target);

    expect(rows[0].storedMaterial).toBeUndefined();
  },
);
