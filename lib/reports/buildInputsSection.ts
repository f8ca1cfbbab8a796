import { appendUnit, formatEnteredNumber, formatValue } from '@/lib/display/formatNumber';
import { convertEnteredValue, getUnitLabel } from '@/lib/display/units';
import type { InputEntry } from '@/lib/inputs/inputEntries';
import type { ReportSection } from './report';

/** Returns the entered value with its own precision, or the default with that of the definition. */
export function formatInputEntry({ definition, value, defaultValue }: InputEntry): string {
  const { decimals, unit } = definition;
  return value === null
    ? formatValue(defaultValue, decimals, unit)
    : formatEnteredNumber(convertEnteredValue(value, decimals, unit));
}

/** Formats `entry` as `formatInputEntry` does, with its unit. */
export function formatInputQuantity(entry: InputEntry): string {
  return appendUnit(formatInputEntry(entry), getUnitLabel(entry.definition.unit));
}

/** Returns a table of `entries` that says which were entered and which are defaults. */
export function buildInputsSection(title: string, entries: readonly InputEntry[]): ReportSection {
  return {
    kind: 'table',
    title,
    columns: [
      { label: 'Input', weight: 3 },
      { label: 'Value', isNumeric: true },
      { label: 'Unit' },
      { label: 'Source' },
    ],
    rows: entries.map((entry) => [
      entry.definition.label,
      formatInputEntry(entry),
      getUnitLabel(entry.definition.unit),
      entry.value === null ? 'Typical value' : 'Entered',
    ]),
  };
}
