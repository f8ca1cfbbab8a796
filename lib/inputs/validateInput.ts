import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { appendUnit, formatEnteredNumber } from '@/lib/display/formatNumber';
import type { InputDefinition } from './inputDefinition';
import { parseDecimalInput, type AmbiguousDecimal } from './parseDecimalInput';

/** Returns the allowed range, such as "0 to 100 %". */
export function describeRange({ min, max, unit }: InputDefinition): string {
  return `${formatEnteredNumber(min)} to ${appendUnit(formatEnteredNumber(max), unit)}`;
}

function describeRule(definition: InputDefinition): string {
  return `Enter a ${definition.isInteger ? 'whole ' : ''}number from ${describeRange(definition)}.`;
}

/** Checks `value` against the range of `definition`. A failure holds the message for the user. */
export function validateInputValue(definition: InputDefinition, value: number): Result<number, string> {
  const { min, max, isInteger } = definition;
  const isValid = value >= min && value <= max && (!isInteger || Number.isInteger(value));
  return isValid ? createSuccess(value) : createFailure(describeRule(definition));
}

/**
 * A point in a fractional quantity is a decimal point, and a comma in a whole-number quantity that
 * reaches the thousands is a thousands separator, as the app itself writes them. Otherwise the only
 * reading inside the range applies, and two such readings are an error.
 */
function resolveAmbiguity(definition: InputDefinition, parsed: AmbiguousDecimal): Result<number, string> {
  const decimalReading = validateInputValue(definition, parsed.decimalValue);
  const groupedReading = validateInputValue(definition, parsed.groupedValue);
  const isLargeWholeQuantity = definition.decimals === 0 && definition.max >= 1000;
  if (parsed.separator === '.' && !isLargeWholeQuantity) return decimalReading;
  if (parsed.separator === ',' && isLargeWholeQuantity) return groupedReading;
  if (!decimalReading.isOk) return groupedReading;
  if (!groupedReading.isOk && !isLargeWholeQuantity) return decimalReading;
  // Any count of decimals other than three is unambiguous.
  const decimalText = String(parsed.decimalValue).replace(/\.\d{3}$/, '$&0');
  return createFailure(`This can be read two ways. Type ${parsed.groupedValue} or ${decimalText}.`);
}

/** Parses and checks typed `text`. Empty text is null. A failure holds the message for the user. */
export function validateInputText(definition: InputDefinition, text: string): Result<number | null, string> {
  const parsed = parseDecimalInput(text);
  switch (parsed.kind) {
    case 'empty':
      return createSuccess(null);
    case 'invalid':
      return createFailure(describeRule(definition));
    case 'ambiguous':
      return resolveAmbiguity(definition, parsed);
    case 'number':
      return validateInputValue(definition, parsed.value);
  }
}
