import { roundToDecimals } from '@/lib/core/arithmetic';

/** Displayed where a value does not exist. */
export const MISSING_VALUE_TEXT = '–';

/**
 * Groups the digits in an editable field. A comma there would become a decimal comma as soon as the
 * user deletes a digit; this narrow no-break space is ignored by `parseDecimalInput`.
 */
export const FIELD_GROUP_SEPARATOR = '\u202F';

const MAX_ENTERED_DECIMALS = 6;
const MIN_GROUPED_FIELD_VALUE = 10_000;

function groupThousands(numberText: string, separator: string): string {
  return numberText.replace(/\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, separator));
}

/** Returns `value` with `decimals` digits and thousands commas, such as "−1,250.5". */
export function formatNumber(value: number | null, decimals: number): string {
  if (value === null || !Number.isFinite(value)) return MISSING_VALUE_TEXT;
  const digits = Math.abs(value).toFixed(decimals);
  const roundedValue = Number(digits);
  const sign = value < 0 && roundedValue > 0 ? '−' : '';
  return sign + (roundedValue < 1000 ? digits : groupThousands(digits, ','));
}

/** Like `formatNumber`, with a plus sign before a positive value. */
export function formatSignedNumber(value: number, decimals: number): string {
  return (roundToDecimals(value, decimals) > 0 ? '+' : '') + formatNumber(value, decimals);
}

/** Returns `value` with the precision that it was entered with. */
export function formatEnteredNumber(value: number): string {
  return formatNumber(value, MAX_ENTERED_DECIMALS).replace(/\.?0+$/, '');
}

/** Joins `numberText` and `unit` with a no-break space. */
export function appendUnit(numberText: string, unit: string): string {
  return unit === '' || unit === '°' ? numberText + unit : `${numberText}\u00A0${unit}`;
}

/** Replaces the space between a number and "%" or "°C" in `text` with a no-break space. */
export function attachUnitSigns(text: string): string {
  return text.replace(/(\d) (?=%|°C)/g, '$1\u00A0');
}

export function formatQuantity(value: number, decimals: number, unit: string): string {
  return appendUnit(formatNumber(value, decimals), unit);
}

/** Returns "1 tuyere" or "30 tuyeres". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 0)} ${count === 1 ? singular : plural}`;
}

/** Returns `value` as the text of an editable field, with `decimals` digits when given. */
export function formatFieldText(value: number, decimals?: number): string {
  const text =
    decimals === undefined ? String(roundToDecimals(value, MAX_ENTERED_DECIMALS)) : value.toFixed(decimals);
  return Math.abs(value) >= MIN_GROUPED_FIELD_VALUE ? groupThousands(text, FIELD_GROUP_SEPARATOR) : text;
}
