import { roundToDecimals } from '@/lib/core/arithmetic';
import { convertEnteredValue, convertToDisplayUnit, getUnitLabel } from '@/lib/display/units';
import { listFormFields } from '@/lib/import/forms/formFields';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { describeRange, getInputRule } from '@/lib/inputs/validateInput';
import type { BlendTarget, FormTarget, ImportTarget } from './importTarget';
import type { SpreadsheetSheet } from './writeSpreadsheet';

function convertCell(value: number | null, { decimals, unit }: InputDefinition): number | null {
  return value === null ? null : convertEnteredValue(value, decimals, unit);
}

function buildBlendTemplate({ definitions, materials, types, hasDates }: BlendTarget): SpreadsheetSheet {
  const headers = Object.values(definitions).map(({ label, unit }) =>
    unit ? `${label} (${getUnitLabel(unit)})` : label,
  );
  const rows = materials.map(({ name, type, values, analyzedOn }) => [
    name,
    ...(types ? [types.find(({ value }) => value === type)?.label ?? null] : []),
    ...(hasDates ? [analyzedOn ?? null] : []),
    ...Object.keys(definitions).map((key) => convertCell(values[key] ?? null, definitions[key])),
  ]);
  return {
    name: 'Materials',
    rows: [['Material', ...(types ? ['Type'] : []), ...(hasDates ? ['Date'] : []), ...headers], ...rows],
  };
}

function buildFormTemplate({ groups }: FormTarget): SpreadsheetSheet {
  const rows = listFormFields(groups).map(({ groupTitle, definition, value, defaultValue }) => [
    groupTitle,
    definition.label,
    convertCell(value, definition),
    getUnitLabel(definition.unit),
    roundToDecimals(convertToDisplayUnit(defaultValue, definition.unit), getInputRule(definition).decimals),
    describeRange(getInputRule(definition)),
  ]);
  return { name: 'Inputs', rows: [['Group', 'Input', 'Value', 'Unit', 'Typical', 'Allowed'], ...rows] };
}

/** Returns a sheet of the stored values of `target`. An empty input is an empty cell. */
export function buildTemplate(target: ImportTarget): SpreadsheetSheet {
  return target.kind === 'blend' ? buildBlendTemplate(target) : buildFormTemplate(target);
}
