import { getUnitLabel } from '@/lib/display/units';
import { getCellText } from './cells';
import {
  canMapColumn,
  type FieldDefinitions,
  type Question,
  type ReadingChoices,
  type SourceColumn,
} from './columnMapping';
import { isNumberCell } from './parseNumberCell';

/**
 * Asks about each column of numbers whose heading fits several fields, as "Coke" fits tonnes and kg/t.
 * Returns `sourceColumns`, in which such a column has only the answered key, or none.
 */
export function askForFields<Column extends SourceColumn>(
  sourceColumns: readonly Column[],
  definitions: FieldDefinitions,
  { mapping, answers }: ReadingChoices,
): { columns: Column[]; questions: Question[] } {
  const questions: Question[] = [];
  const columns = sourceColumns.map((column) => {
    const keys = column.keys.filter((key) => canMapColumn(column, key, definitions));
    const example = column.cells.find(isNumberCell);
    if (keys.length < 2 || example === undefined || column.id in mapping) return column;
    const id = `field:${column.id}`;
    const choices = keys.map((key) => {
      const { label, unit } = definitions[key];
      return { value: key, label: unit ? `${label} (${getUnitLabel(unit)})` : label };
    });
    questions.push({
      id,
      text: `What is the column “${column.label}”, with values such as ${getCellText(example)}?`,
      choices: [...choices, { value: 'none', label: 'Something else' }],
    });
    return { ...column, keys: keys.filter((key) => key === answers[id]) };
  });
  return { columns, questions };
}
