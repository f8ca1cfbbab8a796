import { roundToDecimals } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { getDisplaySettings, type UnitChoices } from '@/lib/display/displaySettings';
import { appendUnit, formatEnteredNumber, formatFieldText } from '@/lib/display/formatNumber';
import {
  convertToDisplayUnit,
  convertToStoredUnit,
  getDisplayDecimals,
  getDisplayUnit,
  getUnitLabel,
  MAX_ENTERED_DECIMALS,
  type UnitLabel,
} from '@/lib/display/units';
import type { InputDefinition } from './inputDefinition';
import { parseDecimalInput, type AmbiguousDecimal } from './parseDecimalInput';

/** The rule of an input in the unit in which it is typed. */
export interface InputRule extends Pick<InputDefinition, 'min' | 'max' | 'decimals' | 'isInteger'> {
  unitLabel: UnitLabel;
}

/** Returns the rule of `definition` in the user's unit, with its limits rounded inward. */
export function getInputRule(
  { min, max, decimals, isInteger, unit }: InputDefinition,
  choices?: UnitChoices,
): InputRule {
  const { factor } = getDisplayUnit(unit, choices);
  const unitLabel = getUnitLabel(unit, choices);
  if (factor === 1) return { min, max, decimals, isInteger, unitLabel };
  const displayDecimals = getDisplayDecimals(decimals, unit, choices);
  const scale = 10 ** displayDecimals;
  const scaleLimit = (limit: number): number =>
    roundToDecimals(scale * convertToDisplayUnit(limit, unit, choices), MAX_ENTERED_DECIMALS);
  return {
    min: Math.ceil(scaleLimit(min)) / scale,
    max: Math.floor(scaleLimit(max)) / scale,
    decimals: displayDecimals,
    unitLabel,
  };
}

/** Returns the allowed range, such as "0 to 100 %". */
export function describeRange({ min, max, unitLabel }: InputRule): string {
  return `${formatEnteredNumber(min)} to ${appendUnit(formatEnteredNumber(max), unitLabel)}`;
}

function describeRule(rule: InputRule): string {
  return `Enter a ${rule.isInteger ? 'whole ' : ''}number from ${describeRange(rule)}.`;
}

export function isInRange(
  { min, max, isInteger }: Pick<InputRule, 'min' | 'max' | 'isInteger'>,
  value: number,
): boolean {
  return value >= min && value <= max && (!isInteger || Number.isInteger(value));
}

/** Checks the stored `value` against the range of `definition`. A failure holds the message for the user. */
export function validateInputValue(definition: InputDefinition, value: number): Result<number, string> {
  return isInRange(definition, value)
    ? createSuccess(value)
    : createFailure(describeRule(getInputRule(definition)));
}

function checkTypedValue(rule: InputRule, value: number): Result<number, string> {
  return isInRange(rule, value) ? createSuccess(value) : createFailure(describeRule(rule));
}

/**
 * A point, or the region's decimal mark, in a fractional quantity marks decimals, and a comma in a
 * whole-number quantity that reaches the thousands is a thousands separator. Otherwise the only reading
 * inside the range applies, and two such readings are an error.
 */
function resolveAmbiguity(rule: InputRule, parsed: AmbiguousDecimal): Result<number, string> {
  const decimalReading = checkTypedValue(rule, parsed.decimalValue);
  const groupedReading = checkTypedValue(rule, parsed.groupedValue);
  const isLargeWholeQuantity = rule.decimals === 0 && rule.max >= 1000;
  if (parsed.separator === '.' && !isLargeWholeQuantity) return decimalReading;
  if (parsed.separator === ',' && isLargeWholeQuantity) return groupedReading;
  if (!decimalReading.isOk) return groupedReading;
  if (!isLargeWholeQuantity && (!groupedReading.isOk || getDisplaySettings().decimalMark === ','))
    return decimalReading;
  // Any count of decimals other than three is unambiguous.
  const decimalText = formatFieldText(parsed.decimalValue).replace(/[.,]\d{3}$/, '$&0');
  return createFailure(`This can be read two ways. Type ${parsed.groupedValue} or ${decimalText}.`);
}

/** Parses and checks `text`, and returns the number as typed. Empty text is null. A failure holds the message for the user. */
export function parseTypedText(rule: InputRule, text: string): Result<number | null, string> {
  const parsed = parseDecimalInput(text);
  switch (parsed.kind) {
    case 'empty':
      return createSuccess(null);
    case 'invalid':
      return createFailure(describeRule(rule));
    case 'ambiguous':
      return resolveAmbiguity(rule, parsed);
    case 'number':
      return checkTypedValue(rule, parsed.value);
  }
}

/** Parses text that is typed in the display unit, and returns the value in the stored unit. */
export function validateInputText(
  definition: InputDefinition,
  text: string,
  choices?: UnitChoices,
): Result<number | null, string> {
  const result = parseTypedText(getInputRule(definition, choices), text);
  return result.isOk && result.value !== null
    ? createSuccess(convertToStoredUnit(result.value, definition.unit, choices))
    : result;
}
