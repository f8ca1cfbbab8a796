import type { Answers, SourceColumn } from './columnMapping';
import { getNumberQuestionId } from './readColumn';

/** Returns the decimal mark that the numbers in `columns` show, or null if they show both or neither. */
export function findDecimalMark(columns: readonly SourceColumn[]): '.' | ',' | null {
  const [hasPoint, hasComma] = [/^(\d+\.\d\d?|0\.\d+)$/, /^(\d+,\d\d?|0,\d+)$/].map((pattern) =>
    columns.some(({ cells }) => cells.some((cell) => typeof cell === 'string' && pattern.test(cell))),
  );
  if (hasPoint === hasComma) return null;
  return hasPoint ? '.' : ',';
}

/**
 * Returns the answer that "46.000" in one of `amountColumns` is thousands, where the other numbers of
 * `allColumns` have a decimal comma, and the reverse. "46,000" among decimal commas is still asked about.
 */
export function inferNumberAnswers(
  amountColumns: readonly SourceColumn[],
  allColumns: readonly SourceColumn[],
): Answers {
  const decimalMark = findDecimalMark(allColumns);
  if (decimalMark === null) return {};
  return Object.fromEntries(
    amountColumns.map(({ id }) => [getNumberQuestionId(id, decimalMark === '.' ? ',' : '.'), 'grouped']),
  );
}
