import { encodeContent, getReadValue } from '@/__tests__/support/importFiles';
import { TABLE_FORMATS, writeTableFile } from '@/dev/files/writeTableFile';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { getFurnaceDefaults } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { buildTemplate } from '@/lib/import/buildTemplate';
import { listFormFields } from '@/lib/import/forms/formFields';
import { parseFormFile } from '@/lib/import/forms/parseFormFile';
import { listSelectedValues, readForm } from '@/lib/import/forms/readForm';
import { writeSpreadsheet } from '@/lib/import/writeSpreadsheet';
import { bindInputs } from '@/lib/inputs/inputEntries';

function createGroup(title, values = {}) {
  const furnace = createFurnace(values);
  return {
    title,
    bindings: Object.values(bindInputs(FURNACE_INPUTS, furnace, getFurnaceDefaults(furnace), jest.fn())),
  };
}

async function readFile(content, { groups = [createGroup('Furnace')], answers = {}, mapping = {} } = {}) {
  const result = await parseFormFile(encodeContent(content), 'furnace.csv', groups);
  if (!result.isOk) throw new Error(result.error);
  return readForm(result.value[0], listFormFields(groups), { mapping, answers });
}

async function readValues(content, options) {
  const { rows } = await readFile(content, options);
  return Object.fromEntries(
    rows.map(({ field, reading }) => [field.definition.label, getReadValue(reading)]),
  );
}

const EXPECTED_VALUES = { 'Inner volume': 2200, 'Hearth diameter': 10.5 };

it.each(TABLE_FORMATS)('reads label and value rows from %s', async (format) => {
  const rows = [['Furnace data'], ['Inner volume', 2200, 'm3'], ['Hearth diameter', 10.5, 'm']];

  expect(await readValues(writeTableFile(rows, format))).toEqual(EXPECTED_VALUES);
});

it.each([
  ['aliases and units in the labels', 'USEFUL VOLUME (m³);2200\nHearth dia., mm;10500'],
  [
    'serial numbers and a unit column first',
    'No;Item;Unit;Data\n1;Inner volume;cu.m;2200\n2;Hearth diameter;mm;10,500',
  ],
  ['typed lines', 'Inner volume: 2,200 m3\nHearth diameter = 10,5 m'],
  ['labels in a header row', 'Furnace,Inner volume,Hearth diameter\nBF 2,2200,10.5'],
  ['two pairs on one row', 'Inner volume;2200;Hearth diameter;10.5'],
])('reads %s', async (_description, content) => {
  expect(await readValues(content)).toEqual(EXPECTED_VALUES);
});

it.each([
  ['Rated blast;240000;Nm3/h', 4000],
  ['Rated output;200;tph', 4800],
  ['Hearth porosity;30%', 0.3],
  ['Tuyeres;30;Nos.', 30],
  ['Item;Rate (t/h)\nRated output;200', 4800],
  ['Tuyeres;30.5', 'invalid'],
  ['Hearth diameter;10500', 'invalid'],
  ['Input,Value\nHearth diameter,10,5', 'invalid'],
  ['Hearth diameter;11;yd', undefined],
])('reads %j as %s', async (content, expected) => {
  expect(Object.values(await readValues(content))[0]).toBe(expected);
});

describe('several values beside each label', () => {
  const CONTENT = 'Parameter;BF 1;BF 2\nInner volume;1050;2200\nHearth diameter;7.2;10.5';

  it('become a question', async () => {
    const { questions } = await readFile(CONTENT);

    expect(questions[0].choices.map((choice) => choice.label)).toEqual(['BF 1: 1050', 'BF 2: 2200']);
  });

  it('are read from the chosen set', async () => {
    expect(await readValues(CONTENT, { answers: { values: '1' } })).toEqual(EXPECTED_VALUES);
  });
});

it('fills an input from a label that the user maps', async () => {
  const mapping = { 'gestell#1': 'Furnace/Hearth diameter/m' };

  expect(await readValues('Inner volume;2200\nGestell;10,5', { mapping })).toEqual(EXPECTED_VALUES);
});

it('does not clear an input for a blank value unless its row is selected', async () => {
  const { rows } = await readFile('Inner volume;2200\nHearth diameter;');

  expect(listSelectedValues(rows).map(({ value }) => value)).toEqual([2200]);
});

describe('a label in two groups', () => {
  const groups = [
    createGroup('Before', { innerVolumeM3: 1050, hearthDiameterM: 7.125 }),
    createGroup('After', { tuyereCount: 30 }),
  ];

  it('belongs to the group that the heading above it names', async () => {
    const { rows } = await readFile('After\nTuyeres;32', { groups });

    expect(rows.map(({ field }) => field.groupTitle)).toEqual(['After']);
  });

  it('remains unmapped without a heading', async () => {
    expect((await readFile('Tuyeres;32', { groups })).rows).toEqual([]);
  });

  it('imports back unchanged from the template', async () => {
    const template = await writeSpreadsheet([buildTemplate({ kind: 'form', title: 'Furnace', groups })]);

    const { rows } = await readFile(template, { groups });

    expect(rows.map(({ reading }) => reading.value)).toEqual(
      listFormFields(groups).map(({ value }) => value),
    );
  });
});

it.each([
  ['C', { 'Blast temperature': 720 }],
  ['oC', { 'Blast temperature': 720 }],
  ['F', {}],
  ['K', {}],
])('reads a temperature with the unit "%s" as %j', async (unit, expected) => {
  const definition = { label: 'Blast temperature', unit: '°C', min: 0, max: 1400, decimals: 0 };
  const groups = [{ title: 'Blast', bindings: [{ definition, value: null }] }];

  expect(await readValues(`Blast temperature;720;${unit}`, { groups })).toEqual(expected);
});
