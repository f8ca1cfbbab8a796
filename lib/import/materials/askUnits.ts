import { getUnitLabel } from '@/lib/display/units';
import { getCellText } from '@/lib/import/cells';
import type { Answers, Question, SourceColumn } from '@/lib/import/columnMapping';
import { parseNumberCell } from '@/lib/import/parseNumberCell';
import { readColumn } from '@/lib/import/readColumn';
import { scaleValue } from '@/lib/import/units';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export interface Field {
  key: string;
  definition: InputDefinition;
  column: SourceColumn;
}

/** A question whose answer is the unit of `fields`. */
export interface UnitQuestion extends Question {
  fields: readonly Field[];
}

const UNIT_NAMES: Partial<Record<string, string>> = {
  t: 'Tonnes',
  kg: 'Kilograms',
  NT: 'Net tons',
  lb: 'Pounds',
};
/** A table without one of these can be all below 1 %, as the minor elements are. */
const MAJOR_KEYS = [
  'fe',
  'fe2o3',
  'totalFe2o3',
  'sio2',
  'cao',
  'c',
  'ash',
  'volatileMatter',
  'moisture',
  'sharePct',
];

/** Asks about weights without a unit that are small enough to be in the larger of the user's units of mass. */
export function askWeightUnit(fields: readonly Field[], weightKey: string, answers: Answers): UnitQuestion[] {
  const field = fields.find(
    ({ key, definition, column }) => key === weightKey && definition.unit === 'kg' && column.unit === null,
  );
  if (!field) return [];
  const cells = field.column.cells.filter((cell) => {
    const parsed = parseNumberCell(cell);
    return parsed.kind === 'number' && parsed.unit === null && parsed.value !== 0;
  });
  const units = [getUnitLabel('t'), getUnitLabel('kg')];
  const [largeReadings, smallReadings] = units.map(
    (unit) => readColumn({ ...field.column, cells, unit }, field.definition, answers).readings,
  );
  const canBeLargeUnit = smallReadings.every(
    ({ kind }, index) => kind === 'invalid' || (kind === 'value' && largeReadings[index].kind === 'value'),
  );
  if (cells.length === 0 || !canBeLargeUnit) return [];
  return [
    {
      id: `unit:${field.column.id}`,
      text: `${field.column.label} has no unit. What is “${getCellText(cells[0])}” in?`,
      choices: units.map((unit) => ({ value: unit, label: UNIT_NAMES[unit] ?? unit })),
      fields: [field],
    },
  ];
}

/** Asks about an analysis in which no value exceeds 1, as when a per cent format has been lost. */
export function askPercentScale(fields: readonly Field[]): UnitQuestion[] {
  const percentFields = fields.filter(
    ({ definition, column }) => definition.unit === '%' && (column.unit ?? '%').includes('%'),
  );
  if (!percentFields.some(({ key }) => MAJOR_KEYS.includes(key))) return [];
  let largestValue = 0;
  for (const cell of percentFields.flatMap((field) => field.column.cells)) {
    const parsed = parseNumberCell(cell);
    if (parsed.kind !== 'number') continue;
    if (parsed.unit !== null || typeof parsed.value !== 'number' || parsed.value > 1) return [];
    largestValue = Math.max(largestValue, parsed.value);
  }
  if (largestValue === 0) return [];
  const choices = [
    { value: 'fraction', label: `${scaleValue(largestValue, 100)} %` },
    { value: '%', label: `${largestValue} %` },
  ];
  return [
    {
      id: 'unit:percent',
      text: `No value in the analysis is above 1. What does ${largestValue} mean?`,
      choices,
      fields: percentFields,
    },
  ];
}
