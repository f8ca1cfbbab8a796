import { sumBy } from '@/lib/core/arithmetic';
import type { Cell, CellRow, SourceTable } from './cells';
import { parseDateCell, parseTimeCell } from './parseDateCell';
import { isNumberCell, isTextCell } from './parseNumberCell';
import { isKnownUnit } from './units';

/** Text in a line, with the indexes of its first character and of the one after its last. */
interface Span {
  text: string;
  start: number;
  end: number;
}

export interface SpacedVocabulary {
  /** Whether `text` is the whole heading of a column of values. */
  isField: (text: string) => boolean;
  /** Whether `text` is the whole of any other heading, such as "Material" or "Lump ore". */
  isHeading: (text: string) => boolean;
}

const MAX_HEADING_WORD_COUNT = 4;
/** Fewer spaces than this between two cells do not show that a line is padded into columns. */
const PADDING_PATTERN = /\S {3,}\S/;

function listWordSpans(line: string): Span[] {
  return [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

function joinSpans(spans: readonly Span[]): Span {
  return {
    text: spans.map(({ text }) => text).join(' '),
    start: spans[0].start,
    end: spans[spans.length - 1].end,
  };
}

/** Joins each span to the previous one where `shouldJoin` says so and one space separates them. */
function mergeSpans(spans: readonly Span[], shouldJoin: (first: string, second: string) => boolean): Span[] {
  const merged: Span[] = [];
  for (const span of spans) {
    const previous = merged.at(-1);
    if (previous && span.start - previous.end === 1 && shouldJoin(previous.text, span.text))
      merged[merged.length - 1] = joinSpans([previous, span]);
    else merged.push(span);
  }
  return merged;
}

function isWord(text: string): boolean {
  return isTextCell(text) && !parseDateCell(text) && !(text.includes(':') && parseTimeCell(text));
}

/** Returns the headings of a line, each as long as the vocabulary knows, or null if it knows too few. */
function splitHeadings(words: readonly Span[], { isField, isHeading }: SpacedVocabulary): Span[] | null {
  const isKnown = (text: string): boolean => isField(text) || isHeading(text);
  const headings: Span[] = [];
  for (let index = 0; index < words.length;) {
    let length = Math.min(MAX_HEADING_WORD_COUNT, words.length - index);
    while (length > 1 && !isKnown(joinSpans(words.slice(index, index + length)).text)) length -= 1;
    headings.push(joinSpans(words.slice(index, index + length)));
    index += length;
  }
  const isPadded = headings.some(
    (heading, index) => heading.start - (headings[index - 1]?.end ?? Infinity) > 1,
  );
  const merged = mergeSpans(headings, (first, second) =>
    isKnown(second) ? false : isKnownUnit(second) || (isPadded && !isKnown(first)),
  );
  const knownCount = merged.filter(({ text }) => isKnown(text)).length;
  return knownCount >= 2 && knownCount > merged.length / 2 ? merged : null;
}

/** A name is a run of words, a number keeps its unit, and a time its AM or PM. */
function splitValues(words: readonly Span[]): Span[] {
  return mergeSpans(
    words,
    (first, second) =>
      (isWord(first) && isWord(second)) ||
      (isNumberCell(first) && isKnownUnit(second)) ||
      (/^[ap]m$/i.test(second) && first.includes(':')),
  );
}

/**
 * A row with too many cells holds a date with its time, "46 000", or a name such as "Sinter 2".
 * If it could be either of the last two, it stays too long.
 */
function shortenRow(cells: readonly Span[], cellCount: number): readonly Span[] {
  const dated = mergeSpans(
    cells,
    (first, second) => second.includes(':') && parseDateCell(`${first} ${second}`) !== null,
  );
  if (dated.length < cells.length) return dated;
  const grouped = mergeSpans(
    cells,
    (first, second) => /^\d{1,3}$/.test(first) && /^\d{3}([.,]\d+)?$/.test(second),
  );
  const nameIndex = cells.findIndex(({ text }) => isWord(text));
  const hasNumberedName = nameIndex >= 0 && /^\d{1,2}$/.test(cells[nameIndex + 1]?.text ?? '');
  const hasLeadingZero = cells.some(({ text }) => /^0\d\d$/.test(text));
  if (grouped.length === cellCount && (!hasNumberedName || hasLeadingZero)) return grouped;
  if (grouped.length < cells.length || !hasNumberedName) return cells;
  return [
    ...cells.slice(0, nameIndex),
    joinSpans(cells.slice(nameIndex, nameIndex + 2)),
    ...cells.slice(nameIndex + 2),
  ];
}

/** Puts each cell under the one heading that it overlaps, or returns null if a cell has none to itself. */
function alignCells(cells: readonly Span[], headings: readonly Span[]): string[] | null {
  const row = headings.map(() => '');
  for (const cell of cells) {
    const indexes = headings.flatMap(({ start, end }, index) =>
      start < cell.end && cell.start < end ? index : [],
    );
    if (indexes.length !== 1 || row[indexes[0]] !== '') return null;
    row[indexes[0]] = cell.text;
  }
  return row;
}

function hasOneCell(row: CellRow): row is [string] {
  return row.length === 1 && typeof row[0] === 'string';
}

/**
 * Splits the lines of a table whose columns are separated by spaces, as when it is copied from a PDF
 * or a message. A table with another separator is returned as it is.
 */
export function splitSpacedRows(source: SourceTable, vocabulary: SpacedVocabulary): SourceTable {
  const filledCount = sumBy(source.rows, (row) => Math.min(row.length, 1));
  if (source.rows.filter(hasOneCell).length < filledCount) return source;
  let headings: Span[] = [];

  function splitLine(line: string): Cell[] {
    const words = listWordSpans(line);
    if (!words.some(({ text }) => isNumberCell(text))) {
      if (headings.length > 0 && words.every(({ text }) => isKnownUnit(text)))
        return words.length === headings.length - 1 ? ['', ...words.map(({ text }) => text)] : [line];
      const nextHeadings = splitHeadings(words, vocabulary);
      if (!nextHeadings) return [line];
      // The column of names often has no heading.
      const nameHeading = { text: '', start: 0, end: nextHeadings[0].start };
      headings = vocabulary.isField(nextHeadings[0].text) ? [nameHeading, ...nextHeadings] : nextHeadings;
      return headings.map(({ text }) => text);
    }
    const cells = splitValues(words);
    const isShort = cells.length < headings.length;
    const alignedRow = isShort && PADDING_PATTERN.test(line) ? alignCells(cells, headings) : null;
    const isLong = headings.length > 0 && cells.length > headings.length;
    return alignedRow ?? (isLong ? shortenRow(cells, headings.length) : cells).map(({ text }) => text);
  }

  const rows = source.rows.map((row) => (hasOneCell(row) ? splitLine(row[0]) : row));
  return { ...source, rows, isCounted: true, isSpaced: true };
}
