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
/** The most consecutive empty lines that are retained, so that rows keep their numbers. */
const MAX_EMPTY_ROW_COUNT = 10;
/** A sheet with formatted empty columns is saved with thousands of delimiters after each row. */
const MAX_PADDED_CELL_COUNT = 100;
/** The start of a typed line such as "Inner volume: 2,200", whose comma belongs to the number. */
const LABELED_VALUE_PATTERN = /\D[:=]\s*\d+$/;

/**
 * Returns the first delimiter that isolates at least half as many numbers as the best one, or null if
 * spaces isolate more. papaparse's own guess compares row lengths, which titles and decimal commas defeat.
 */
function selectDelimiter(sample: string): string | null {
  // A comma that occurs only between digits is part of each number.
  const delimiters = DELIMITERS.filter((delimiter) =>
    delimiter === ',' ? /\D,|,\D/.test(sample) : sample.includes(delimiter),
  );
  const numberCounts = delimiters.map((delimiter) =>
    sumBy(Papa.parse<string[]>(sample, { delimiter }).data, (row) => row.filter(isNumberCell).length),
  );
  const maxNumberCount = Math.max(0, ...numberCounts);
  const spacedNumberCount = sumBy(
    sample.split('\n').filter((line) => !/[\t;|"]|\D,\d/.test(line)),
    (line) => line.split(' ').filter((word) => /^\d+([.,]\d+)*$/.test(word)).length,
  );
  if (spacedNumberCount > maxNumberCount && spacedNumberCount > 2) return null;
  return delimiters.find((_, index) => numberCounts[index] >= maxNumberCount / 2) ?? null;
}

/**
 * Splits csv or tab-separated `text`. Every cell stays text.
 * Text without a delimiter has one cell a line, which `splitSpacedRows` can split.
 */
export function parseDelimitedText(text: string, name: string, limits = IMPORT_LIMITS): ParseResult {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(normalizedText.slice(0, SAMPLE_LENGTH));
  const rows: string[][] = [];
  let [filledRowCount, emptyRowCount, hasUnclosedQuote] = [0, 0, false];
  Papa.parse<string[]>(normalizedText, {
    delimiter: delimiter ?? '\t',
    newline: '\n',
    step({ data: row, errors }, parser) {
      hasUnclosedQuote ||= errors.length > 0 && row.some((cell) => cell.trim().includes('\n'));
      if (isEmptyRow(row)) {
        emptyRowCount += 1;
        if (emptyRowCount <= MAX_EMPTY_ROW_COUNT) rows.push([]);
        return;
      }
      while (row.length > MAX_PADDED_CELL_COUNT && row.at(-1) === '') row.pop();
      const isOneCell = delimiter === ',' && row.length <= 3 && LABELED_VALUE_PATTERN.test(row[0]);
      rows.push(isOneCell ? [row.join(delimiter)] : row);
      filledRowCount += 1;
      emptyRowCount = 0;
      if (filledRowCount > limits.rowCount) parser.abort();
    },
  });
  while (rows.at(-1)?.length === 0) rows.pop();
  return hasUnclosedQuote ? createFailure('unclosedQuote') : createSuccess([{ name, rows, isCounted: true }]);
}
