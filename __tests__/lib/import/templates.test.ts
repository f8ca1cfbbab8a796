import { readTable } from '@/__tests__/support/importFiles';
import { buildRecord } from '@/lib/core/records';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { BLOW_DOWN_INPUTS } from '@/lib/features/planners/blow-down/blowDownInputs';
import { BLOW_IN_INPUTS } from '@/lib/features/planners/blow-in/blowInInputs';
import { FACTOR_INPUTS } from '@/lib/features/plants/carbon/factorInputs';
import { getQuantityInputs, RATE_INPUTS } from '@/lib/features/plants/carbon/quantityInputs';
import { COAL_INPUTS, FEED_INPUTS, SHARE_INPUT } from '@/lib/features/plants/cases/plantMaterialInputs';
import { buildTemplate } from '@/lib/import/buildTemplate';
import { listFormFields } from '@/lib/import/forms/formFields';
import { parseFormFile } from '@/lib/import/forms/parseFormFile';
import { readForm } from '@/lib/import/forms/readForm';
import { buildBlendRows } from '@/lib/import/materials/buildBlendRows';
import { createBlendTarget } from '@/lib/import/materials/createBlendTarget';
import { writeSpreadsheet } from '@/lib/import/writeSpreadsheet';
import { bindInputs } from '@/lib/inputs/inputEntries';

/** Returns a value within the range of each definition, at a different fraction of each range. */
function createValues(definitions) {
  const keys = Object.keys(definitions);
  return buildRecord(keys, (key) => {
    const { min, max, isInteger } = definitions[key];
    const value = min + ((max - min) * (keys.indexOf(key) + 1)) / (keys.length + 1);
    return isInteger ? Math.round(value) : value;
  });
}

it.each([
  ['furnace', FURNACE_INPUTS],
  ['blow-in', BLOW_IN_INPUTS],
  ['blow-down', BLOW_DOWN_INPUTS],
  ['carbon factor', FACTOR_INPUTS],
  ['carbon rate', RATE_INPUTS],
  ['carbon total', getQuantityInputs('total', 1_000_000)],
])('reads every value back from the %s template', async (title, definitions) => {
  const values = createValues(definitions);
  const groups = [{ title, bindings: Object.values(bindInputs(definitions, values, values, jest.fn())) }];
  const template = await writeSpreadsheet([buildTemplate({ kind: 'form', title, groups })]);

  const tables = await parseFormFile(template, 'template.xlsx', groups);

  const { rows } = readForm(tables.value[0], listFormFields(groups));
  expect(rows.map(({ reading }) => reading.value)).toEqual(Object.values(values));
});

it.each([
  ['ore blend', FEED_INPUTS],
  ['coal blend', COAL_INPUTS],
])('reads every value back from the %s template', async (title, analysisDefinitions) => {
  const definitions = { ...analysisDefinitions, sharePct: SHARE_INPUT };
  const rows = [{ id: 'first', name: 'Stockpile 7', ...createValues(definitions) }];
  const target = createBlendTarget({
    title,
    definitions,
    rows,
    weightKey: 'sharePct',
    createRow: jest.fn(),
    onChange: jest.fn(),
  });

  const { materials } = await readTable(await writeSpreadsheet([buildTemplate(target)]), { schema: target });

  expect(buildBlendRows(materials, target).map((row) => row.change)).toEqual(target.materials);
});
