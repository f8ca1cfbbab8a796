import type { Advice } from '@/lib/display/figures';
import { formatEnteredNumber } from '@/lib/display/formatNumber';
import { convertEnteredValue } from '@/lib/display/units';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import type { Reading } from './readColumn';

/** A value of the file beside the stored one. */
export interface PreviewValue {
  state: 'changed' | 'unchanged' | 'pending' | 'invalid';
  text: string;
  isDefault: boolean;
  /** The stored value's text, or null for a new material. */
  oldText: string | null;
}

/** Whether each row is selected, by row id, where the user has chosen. */
export type RowSelection = Partial<Record<string, boolean>>;

const MAX_LISTED_NAME_COUNT = 6;

/** `oldValue` is undefined where nothing is stored yet, and null for a stored empty input. */
export function buildPreviewValue(
  reading: Reading,
  oldValue: number | null | undefined,
  { decimals, unit }: InputDefinition,
): PreviewValue {
  const formatStored = (value: number | null): string =>
    value === null ? 'typical' : formatEnteredNumber(convertEnteredValue(value, decimals, unit));
  const oldText = oldValue === undefined ? null : formatStored(oldValue);
  if (reading.kind !== 'value')
    return {
      state: reading.kind,
      text: reading.kind === 'pending' ? '?' : 'not read',
      isDefault: false,
      oldText,
    };
  return {
    state: reading.value === oldValue ? 'unchanged' : 'changed',
    text: reading.isDerived ? 'from ash' : formatStored(reading.value),
    isDefault: reading.value === null,
    oldText,
  };
}

/** Returns what the user must know about how a cell was read. */
export function listReadingFindings(reading: Reading): Advice[] {
  if (reading.kind === 'invalid') return [{ tone: 'red', text: reading.message }];
  return reading.kind === 'value' && reading.note ? [{ tone: 'neutral', text: reading.note }] : [];
}

/** Returns the first few of `names` and the count of the others: "FeO, LOI and 3 more". */
export function formatNameList(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} and ${formatEnteredNumber(otherCount)} more` : listedNames;
}
