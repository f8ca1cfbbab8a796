import { openRecord, previewImport } from '@/__tests__/support/importBlends';
import { buildRecord } from '@/lib/core/records';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { BLOW_DOWN_INPUTS } from '@/lib/features/planners/blow-down/blowDownInputs';
import { BLOW_IN_INPUTS } from '@/lib/features/planners/blow-in/blowInInputs';
import { FACTOR_INPUTS } from '@/lib/features/plants/carbon/factorInputs';
import { getQuantityInputs, RATE_INPUTS } from '@/lib/features/plants/carbon/quantityInputs';
import { createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import { createPlantTarget } from '@/lib/features/plants/cases/createPlantTarget';
import { COAL_INPUTS, FEED_INPUTS, SHARE_INPUT } from '@/lib/features/plants/cases/plantMaterialInputs';
import { buildTemplate } from '@/lib/import/buildTemplate';
import { listFormFields } from '@/lib/import/forms/formFields';
import { parseFormFile } from '@/lib/import/forms/parseFormFile';
import { readForm } from '@/lib/import/forms/readForm';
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
  ['sinter', FEED_INPUTS],
  ['coke', COAL_INPUTS],
])('reads every value back from the template of a %s blend', async (plant, analysisDefinitions) => {
  const values = createValues({ ...analysisDefinitions, sharePct: SHARE_INPUT });
  const plantCase = createPlantCase(plant, 'Mix');
  const blend = [{ ...plantCase.blend[0], name: 'Stockpile 7', ...values }];
  const { target } = openRecord({ ...plantCase, blend }, createPlantTarget);

  const { rows } = await previewImport(await writeSpreadsheet([buildTemplate(target)]), target);

  expect(rows.map((row) => row.change)).toEqual([target.materials[0]]);
});
