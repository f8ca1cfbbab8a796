import { getUnitLabel } from '@/lib/display/units';
import type { SpreadsheetSheet } from '@/lib/import/writeSpreadsheet';
import { SAMPLE_KEYS } from '@/lib/storage/tables/operations/castSamples';
import { LOG_FIELDS, LOG_INPUTS, type LogKind } from './logFields';

function buildSheet(name: string, kind: LogKind, keys: readonly string[]): SpreadsheetSheet {
  const headings = keys.map((key) => {
    const { label, unit } = LOG_FIELDS[kind][key];
    return unit ? `${label} (${getUnitLabel(unit)})` : label;
  });
  return { name, rows: [headings] };
}

/** Returns an empty sheet for each kind of row, with its headings in the user's units. */
export function buildLogTemplate(): SpreadsheetSheet[] {
  const timeKeys = ['tapholeNo', 'openedAt', 'slagStartedAt', 'closedAt', 'isDry'];
  const firstDayKeys = ['date', 'outputT'];
  return [
    buildSheet('Samples', 'casts', ['date', 'time', 'castNo', ...SAMPLE_KEYS]),
    buildSheet('Casts', 'casts', ['date', 'castNo', ...timeKeys, 'ironT', 'slagT', ...SAMPLE_KEYS]),
    buildSheet('Ladles', 'casts', ['date', 'time', 'castNo', 'ironT']),
    buildSheet('Days', 'days', [...new Set([...firstDayKeys, ...Object.keys(LOG_INPUTS.days)])]),
  ];
}
