import { clampValue } from '@/lib/core/arithmetic';

export interface SpreadsheetSheet {
  /** The sheet's name: at most 31 characters, and none of `\ / ? * [ ] :`. */
  name: string;
  rows: readonly (readonly (string | number | null)[])[];
}

export const SPREADSHEET_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const MIN_COLUMN_CHARACTERS = 10;
const MAX_COLUMN_CHARACTERS = 48;

function calculateColumnWidths(rows: SpreadsheetSheet['rows']): number[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      widths[index] = Math.max(widths[index] ?? 0, String(cell ?? '').length + 2);
    });
  }
  return widths.map((width) => clampValue(width, MIN_COLUMN_CHARACTERS, MAX_COLUMN_CHARACTERS));
}

/** Returns an xlsx file. Every string is a text cell, so text that starts with "=" is not a formula. */
export async function writeSpreadsheet(sheets: readonly SpreadsheetSheet[]): Promise<Uint8Array> {
  const { utils, write } = await import('@e965/xlsx');
  const workbook = utils.book_new();
  for (const { name, rows } of sheets) {
    const worksheet = utils.aoa_to_sheet(rows.map((row) => [...row]));
    worksheet['!cols'] = calculateColumnWidths(rows).map((width) => ({ wch: width }));
    utils.book_append_sheet(workbook, worksheet, name);
  }
  return new Uint8Array(
    write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }),
  );
}
