import Papa from 'papaparse';
import { sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess } from '@/lib/core/result';
import { isEmptyRow } from '@/lib/import/cells';
import type { ParseResult } from '@/lib/import/findFileTables';
import { IMPORT_LIMITS } from '@/lib/import/importFailure';
import { isNumberCell } from '@/lib/import/parseNumberCell';

/** The comma is last, because it also occurs inside numbers and titles. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 10_000;
/** The start of a typed line such as "Inner volume: 2,200", whose comma belongs to the number. */
const LABELED_VALUE_PATTERN = /\D[:=]\s*\d+$/;

/**
 * Returns the first delimiter that isolates at least half as many numbers as the best one.
 * papaparse's own guess compares row lengths, which title rows and decimal commas defeat.
 */
function selectDelimiter(sample: string): string {
  const delimiters = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  const numberCounts = delimiters.map((delimiter) =>
    sumBy(Papa.parse<string[]>(sample, { delimiter }).data, (row) => row.filter(isNumberCell).length),
  );
  return delimiters.find((_, index) => numberCounts[index] >= Math.max(...numberCounts) / 2) ?? '\t';
}

/** Splits csv or tab-separated `text`. Every cell stays text. */
export function parseDelimitedText(text: string, name: string): ParseResult {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(normalizedText.slice(0, SAMPLE_LENGTH));
  const rows: string[][] = [];
  let hasUnclosedQuote = false;
  Papa.parse<string[]>(normalizedText, {
    delimiter,
    newline: '\n',
    step({ data: row, errors }, parser) {
      hasUnclosedQuote ||= errors.length > 0 && row.some((cell) => cell.trim().includes('\n'));
      const isOneCell = delimiter === ',' && row.length <= 3 && LABELED_VALUE_PATTERN.test(row[0]);
      if (!isEmptyRow(row)) rows.push(isOneCell ? [row.join(delimiter)] : row);
      if (rows.length > IMPORT_LIMITS.rowCount) parser.abort();
    },
  });
  return hasUnclosedQuote ? createFailure('unclosedQuote') : createSuccess([{ name, rows, isCounted: true }]);
}
