import { roundToDecimals } from '@/lib/core/arithmetic';
import { formatEnteredQuantity } from '@/lib/display/formatNumber';
import type { Reading } from '@/lib/import/readColumn';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import { validateInputValue } from '@/lib/inputs/validateInput';
import { FE_PER_FEO, SOURCE_FORMS } from './sourceForms';

/** The readings of a row by field key. A field that the table has no column for is absent. */
export type RowReadings = Record<string, Reading>;

const MAJOR_DECIMALS = 2;
const MINOR_DECIMALS = 4;
const MAX_MINOR_PCT = 0.5;

export function isBlank(reading: Reading | undefined): boolean {
  return reading === undefined || (reading.kind === 'value' && reading.value === null);
}

/** Returns the number that `reading` holds, or null. */
export function getReadNumber(reading: Reading | undefined): number | null {
  return reading?.kind === 'value' ? reading.value : null;
}

/** Returns a calculated per cent as a reading, at about the precision of an analysis. */
export function createCalculatedReading(value: number, note?: string): Reading {
  return {
    kind: 'value',
    value: roundToDecimals(value, value < MAX_MINOR_PCT ? MINOR_DECIMALS : MAJOR_DECIMALS),
    note,
  };
}

/**
 * Returns `readings` with only the fields of `definitions`. A blank field is calculated from another
 * form of its constituent, which is never added to a given one.
 */
export function convertSourceForms(
  readings: RowReadings,
  definitions: InputDefinitions<string>,
  materialType: string | undefined,
): RowReadings {
  const converted = { ...readings };
  for (const [formKey, form] of Object.entries(SOURCE_FORMS)) {
    const source = readings[formKey];
    if (isBlank(source) || (form.materialType && form.materialType !== materialType)) continue;
    const keys = Object.keys(form.factors);
    // Total alkali does not replace either oxide if the other one is given.
    if (keys.some((key) => !(key in definitions) || !isBlank(converted[key]))) continue;
    const feo = formKey === 'fe2o3' && !isBlank(readings.feo) ? readings.feo : undefined;
    const unread = [source, feo].find((reading) => reading && reading.kind !== 'value');
    for (const key of keys) {
      const value =
        form.factors[key] * Math.max(0, getReadNumber(source) ?? 0) + FE_PER_FEO * (getReadNumber(feo) ?? 0);
      const note = `${definitions[key].label} is calculated from ${form.label}${feo ? ' and FeO' : ''}.`;
      converted[key] = unread ?? createCalculatedReading(value, note);
    }
  }
  return Object.fromEntries(
    Object.entries(converted).flatMap(([key, reading]): [string, Reading][] => {
      if (!(key in definitions)) return [];
      const value = getReadNumber(reading);
      if (value === null || validateInputValue(definitions[key], value).isOk) return [[key, reading]];
      const message = `${definitions[key].label} would be ${formatEnteredQuantity(value, definitions[key])}, which is out of range.`;
      return [[key, { kind: 'invalid', message }]];
    }),
  );
}
