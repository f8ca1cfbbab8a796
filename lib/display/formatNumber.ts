import { roundToDecimals } from '@/lib/core/arithmetic';
import { getDisplaySettings } from './displaySettings';
import {
  convertEnteredValue,
  convertToDisplayUnit,
  getDifferenceUnit,
  getDisplayDecimals,
  getUnitLabel,
  MAX_ENTERED_DECIMALS,
  type UnitLabel,
} from './units';
import type { Unit } from './unitTable';

/** Displayed where a value does not exist. */
export const MISSING_VALUE_TEXT = '–';

/**
 * Groups the digits in an editable field. A comma there would become a decimal comma as soon as the
 * user deletes a digit; this narrow no-break space is ignored by `parseDecimalInput`.
 */
export const FIELD_GROUP_SEPARATOR = '\u202F';

const MIN_GROUPED_FIELD_VALUE = 10_000;

function groupThousands(numberText: string, separator: string): string {
  return numberText.replace(/\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, separator));
}

/** Returns `value` with `decimals` digits, such as "−1,250.5", or "−1 250,5" in a decimal-comma region. */
export function formatNumber(value: number | null, decimals: number): string {
  if (value === null || !Number.isFinite(value)) return MISSING_VALUE_TEXT;
  const digits = Math.abs(value).toFixed(decimals);
  const roundedValue = Number(digits);
  const sign = value < 0 && roundedValue > 0 ? '−' : '';
  const { decimalMark } = getDisplaySettings();
  const text = digits.replace('.', decimalMark);
  return sign + (roundedValue < 1000 ? text : groupThousands(text, decimalMark === '.' ? ',' : '\u00A0'));
}

/** Formats `value` as `formatNumber` does, with a plus sign before a positive value. */
export function formatSignedNumber(value: number, decimals: number): string {
  return (roundToDecimals(value, decimals) > 0 ? '+' : '') + formatNumber(value, decimals);
}

/** Returns `value` with the precision that it was entered with. */
export function formatEnteredNumber(value: number): string {
  return formatNumber(value, MAX_ENTERED_DECIMALS).replace(/[.,]?0+$/, '');
}

/** Joins `numberText` and `unit` with a no-break space. */
export function appendUnit(numberText: string, unit: UnitLabel): string {
  return unit === '' || unit === '°' ? numberText + unit : `${numberText}\u00A0${unit}`;
}

/** Replaces the space between a number and "%" or "°C" in `text` with a no-break space. */
export function attachUnitSigns(text: string): string {
  return text.replace(/(\d) (?=%|°[CF])/g, '$1\u00A0');
}

/** Returns `value`, which is in the stored `unit`, as a number in the user's unit. Its heading must name that unit. */
export function formatValue(value: number | null, decimals: number, unit: Unit): string {
  return formatNumber(
    value === null ? null : convertToDisplayUnit(value, unit),
    getDisplayDecimals(decimals, unit),
  );
}

/** Formats a difference as `formatValue` does, with a plus sign before a positive one. */
export function formatSignedValue(value: number, decimals: number, unit: Unit): string {
  return formatSignedNumber(
    convertToDisplayUnit(value, getDifferenceUnit(unit)),
    getDisplayDecimals(decimals, unit),
  );
}

/** Returns `value`, which is in the stored `unit`, in the user's unit, such as "1,250 t". */
export function formatQuantity(value: number | null, decimals: number, unit: Unit): string {
  return appendUnit(formatValue(value, decimals, unit), getUnitLabel(unit));
}

export function formatSignedQuantity(value: number, decimals: number, unit: Unit): string {
  return appendUnit(formatSignedValue(value, decimals, unit), getUnitLabel(getDifferenceUnit(unit)));
}

/** Formats an entered value and its unit, with the digits that were typed. */
export function formatEnteredQuantity(
  value: number,
  { decimals, unit }: { decimals: number; unit: Unit },
): string {
  return appendUnit(formatEnteredNumber(convertEnteredValue(value, decimals, unit)), getUnitLabel(unit));
}

export function formatRange(min: number, max: number, decimals: number, unit: Unit): string {
  return `${formatValue(min, decimals, unit)}–${formatQuantity(max, decimals, unit)}`;
}

/** Returns the `value` and `unit` of a `Figure`. */
export function describeValue(
  value: number | null,
  decimals: number,
  unit: Unit,
): { value: string; unit: UnitLabel } {
  return { value: formatValue(value, decimals, unit), unit: getUnitLabel(unit) };
}

/** Returns the heading of a column or an axis, such as "Iron, t". */
export function formatHeading(label: string, unit: Unit): string {
  return unit === '' ? label : `${label}, ${getUnitLabel(unit)}`;
}

/** Returns "1 tuyere" or "30 tuyeres". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 0)} ${count === 1 ? singular : plural}`;
}

/** Returns `value` as the text of an editable field, with `decimals` digits when given. */
export function formatFieldText(value: number, decimals?: number): string {
  const digits =
    decimals === undefined ? String(roundToDecimals(value, MAX_ENTERED_DECIMALS)) : value.toFixed(decimals);
  const text = digits.replace('.', getDisplaySettings().decimalMark);
  return Math.abs(value) >= MIN_GROUPED_FIELD_VALUE ? groupThousands(text, FIELD_GROUP_SEPARATOR) : text;
}
