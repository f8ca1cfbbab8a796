import { formatEnteredQuantity, formatFieldText } from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import type { AmbiguousDecimal } from '@/lib/inputs/parseDecimalInput';
import {
  describeRange,
  getInputRule,
  isInRange,
  parseTypedText,
  validateInputValue,
} from '@/lib/inputs/validateInput';
import { getCellText, UNDECODED_CHARACTER, UNDECODED_TEXT_ADVICE, type Cell } from './cells';
import type { Answers, Question, SourceColumn } from './columnMapping';
import { parseNumberCell } from './parseNumberCell';
import { findSourceConversion, scaleValue, type SourceConversion } from './units';

/**
 * `value` is in the field's unit and range. Null empties the field, which then follows the ash analysis
 * if it `isDerived`, and is otherwise typical. `pending` waits for an answer.
 */
export type Reading =
  | { kind: 'value'; value: number | null; note?: string; isDerived?: boolean }
  | { kind: 'pending' }
  | { kind: 'invalid'; message: string };

/** A larger "less than" value is a specification, and not a detection limit. */
const MAX_DETECTION_LIMIT_PCT = 0.5;

/** Identifies the question about numbers such as "12,500" in a column. Its answer is "grouped" or "decimal". */
export function getNumberQuestionId(columnId: string, separator: string): string {
  return `number:${columnId}:${separator}`;
}

/** Returns the only reading of `number` that `definition` allows, or null when the user must choose. */
function resolveByRange(
  number: AmbiguousDecimal,
  definition: InputDefinition,
  { factor, offset }: SourceConversion,
): number | null {
  const { decimalValue, groupedValue, separator } = number;
  const range = {
    decimals: definition.decimals,
    unitLabel: '' as const,
    min: definition.min / factor + offset,
    max: definition.max / factor + offset,
  };
  const validCount = [decimalValue, groupedValue].filter((value) => isInRange(range, value)).length;
  if (validCount === 0) return decimalValue;
  const typedReading = parseTypedText(range, decimalValue.toFixed(3).replace('.', separator));
  return validCount === 1 && typedReading.isOk ? typedReading.value : null;
}

function checkValue(value: number, cell: Cell, definition: InputDefinition): Reading {
  if (validateInputValue(definition, value).isOk) return { kind: 'value', value };
  const quantity = formatEnteredQuantity(value, definition);
  const rule = `${definition.isInteger ? 'a whole number from ' : ''}${describeRange(getInputRule(definition))}`;
  return {
    kind: 'invalid',
    message: `${definition.label} “${getCellText(cell)}” reads as ${quantity}. It must be ${rule}.`,
  };
}

/** Reads each cell of `column` as a value of `definition`, converting its unit and checking its range. */
export function readColumn(
  column: SourceColumn,
  definition: InputDefinition,
  answers: Answers,
): { readings: Reading[]; questions: Question[] } {
  const { label } = definition;
  const unitLabel = getUnitLabel(definition.unit);
  const columnConversion = findSourceConversion(column.unit, definition.unit);
  const questions = new Map<string, Question>();

  function resolveAmbiguity(
    number: AmbiguousDecimal,
    cell: Cell,
    conversion: SourceConversion,
  ): number | null {
    const id = getNumberQuestionId(column.id, number.separator);
    const rangeReading = resolveByRange(number, definition, conversion);
    if (rangeReading === null && !questions.has(id)) {
      questions.set(id, {
        id,
        text: `“${getCellText(cell)}” in ${column.label} can be read two ways. Which is it?`,
        choices: [
          { value: 'grouped', label: formatFieldText(number.groupedValue) },
          { value: 'decimal', label: formatFieldText(number.decimalValue) },
        ],
      });
    }
    if (answers[id] === undefined) return rangeReading;
    return answers[id] === 'grouped' ? number.groupedValue : number.decimalValue;
  }

  function readCell(cell: Cell): Reading {
    const rejectCell = (reason: string): Reading => ({
      kind: 'invalid',
      message: `${label} “${getCellText(cell).slice(0, 40)}” ${reason}.`,
    });
    const parsed = parseNumberCell(cell);
    if (parsed.kind === 'blank') return { kind: 'value', value: null };
    if (parsed.kind === 'text')
      return rejectCell(
        String(cell).includes(UNDECODED_CHARACTER) ? UNDECODED_TEXT_ADVICE : 'is not a single number',
      );
    const unit = parsed.unit ?? column.unit;
    const conversion = unit === column.unit ? columnConversion : findSourceConversion(unit, definition.unit);
    if (conversion === null)
      return rejectCell(`is in ${unit}, which does not convert to ${unitLabel || 'a plain number'}`);
    const number =
      typeof parsed.value === 'number' ? parsed.value : resolveAmbiguity(parsed.value, cell, conversion);
    if (number === null) return { kind: 'pending' };
    const value = scaleValue(number - conversion.offset, conversion.factor);
    if (!parsed.isUpperLimit) return checkValue(value, cell, definition);
    if (definition.unit !== '%' || value > MAX_DETECTION_LIMIT_PCT)
      return rejectCell('is a limit, not a result');
    const reading = checkValue(value / 2, cell, definition);
    return reading.kind === 'value'
      ? { ...reading, note: `${label} “${getCellText(cell)}” is taken as half that limit.` }
      : reading;
  }

  const readings = column.cells.map(readCell);
  return { readings, questions: [...questions.values()] };
}
