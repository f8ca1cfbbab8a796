import { roundToDecimals } from '@/lib/core/arithmetic';
import { listFormFields } from '@/lib/import/forms/formFields';
import { describeRange } from '@/lib/inputs/validateInput';
import type { BlendTarget, FormTarget, ImportTarget } from './importTarget';
import type { SpreadsheetSheet } from './writeSpreadsheet';

function buildBlendTemplate({ definitions, materials, types }: BlendTarget): SpreadsheetSheet {
  const headers = Object.values(definitions).map(({ label, unit }) => (unit ? `${label} (${unit})` : label));
  const rows = materials.map(({ name, type, values }) => [
    name,
    ...(types ? [types.find(({ value }) => value === type)?.label ?? null] : []),
    ...Object.keys(definitions).map((key) => values[key]),
  ]);
  return { name: 'Materials', rows: [['Material', ...(types ? ['Type'] : []), ...headers], ...rows] };
}

function buildFormTemplate({ groups }: FormTarget): SpreadsheetSheet {
  const rows = listFormFields(groups).map(({ groupTitle, definition, value, defaultValue }) => [
    groupTitle,
    definition.label,
    value,
    definition.unit,
    roundToDecimals(defaultValue, definition.decimals),
    describeRange(definition),
  ]);
  return { name: 'Inputs', rows: [['Group', 'Input', 'Value', 'Unit', 'Typical', 'Allowed'], ...rows] };
}

/** Returns a sheet of the stored values of `target`. An empty input is an empty cell. */
export function buildTemplate(target: ImportTarget): SpreadsheetSheet {
  return target.kind === 'blend' ? buildBlendTemplate(target) : buildFormTemplate(target);
}
