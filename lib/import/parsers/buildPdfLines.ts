import { convertToSuperscript } from '@/lib/import/cells';
import { isNumberCell, isTextCell } from '@/lib/import/parseNumberCell';
import { CJK_PATTERN } from '@/lib/import/wordPatterns';
import type { PdfGlyph } from './readPdfGlyphs';
import { splitTightCells } from './splitTightCells';

export interface PdfText {
  text: string;
  left: number;
  right: number;
}

export interface PdfCell extends PdfText {
  words: PdfText[];
}

export interface PdfLine {
  cells: PdfCell[];
  y: number;
  size: number;
  /** Whether it is a row of values, and not a title, header or note. */
  isData: boolean;
}

interface Word extends PdfText {
  /** The width of the space glyph that follows it, or 0. */
  spaceWidth: number;
}

// Distances as fractions of the font size.
const BASELINE_TOLERANCE = 0.45;
const SUPERSCRIPT_RISE = 0.2;
const MAX_LETTER_GAP = 0.15;
const MAX_SPACE_WIDTH = 0.62;
const MAX_NAME_SPACING = 3.2;
const IMPLIED_SPACE_WIDTH = 0.25;
const CENTERED_WRAP_DISTANCE = 0.8;
const LINE_WRAP_DISTANCE = 1.4;

/** A header can hold a few numbers, such as sieve sizes. */
const MIN_NUMBER_SHARE = 0.2;

function groupByBaseline(glyphs: readonly PdfGlyph[]): PdfGlyph[][] {
  const groups: PdfGlyph[][] = [];
  let largest: PdfGlyph | null = null;
  for (const glyph of [...glyphs].sort((first, second) => first.y - second.y)) {
    if (!largest || glyph.y - largest.y > BASELINE_TOLERANCE * Math.max(largest.size, glyph.size)) {
      groups.push([]);
      largest = glyph;
    }
    if (glyph.size > largest.size) largest = glyph;
    groups[groups.length - 1].push(glyph);
  }
  return groups.map((group) => group.sort((first, second) => first.left - second.left));
}

function joinGlyphs(glyphs: readonly PdfGlyph[], size: number): Word[] {
  const words: Word[] = [];
  let previous: PdfGlyph | null = null;
  let firstOfWord = glyphs[0];
  for (const glyph of glyphs) {
    const { text, left, right } = glyph;
    const word = words.at(-1);
    if (text.trim() === '') {
      if (word && Math.abs(left - word.right) < MAX_LETTER_GAP * size) word.spaceWidth = right - left;
      continue;
    }
    // Some writers simulate bold type by printing each glyph twice.
    if (previous?.text === text && left - previous.left < (right - left) / 3) continue;
    if (word && word.spaceWidth === 0 && left - word.right < MAX_LETTER_GAP * size) {
      word.text += firstOfWord.y - glyph.y > SUPERSCRIPT_RISE * size ? convertToSuperscript(text) : text;
      word.right = right;
    } else {
      words.push({ text, left, right, spaceWidth: 0 });
      firstOfWord = glyph;
    }
    previous = glyph;
  }
  return words;
}

/** Two numbers or dashes are separate cells however close they are, unless the second is a group of thousands. */
function areSeparateNumbers(first: string, second: string): boolean {
  const isGrouped = /^\d{1,3}$/.test(first) && /^\d{3}([.,]\d+)?$/.test(second);
  return !isGrouped && !isTextCell(first) && !isTextCell(second);
}

/** A short Chinese or Japanese name is spaced out to the width of a longer one. */
function isSpacedName(first: PdfText, second: PdfText, size: number): boolean {
  const isOneCharacter = ({ text }: PdfText): boolean => text.length === 1 && CJK_PATTERN.test(text);
  return (
    isOneCharacter(first) && isOneCharacter(second) && second.left - first.right < MAX_NAME_SPACING * size
  );
}

function joinWords(words: readonly Word[], size: number, hasSpaceGlyphs: boolean): PdfCell[] {
  const cells: PdfCell[] = [];
  words.forEach(({ text, left, right }, index) => {
    const cell = cells.at(-1);
    const previous = words[index - 1];
    const spaceWidth = hasSpaceGlyphs
      ? Math.min(previous?.spaceWidth ?? 0, MAX_SPACE_WIDTH * size)
      : IMPLIED_SPACE_WIDTH * size;
    const isAdjacent =
      cell &&
      left - cell.right < spaceWidth + MAX_LETTER_GAP * size &&
      !areSeparateNumbers(previous.text, text);
    const isSpaced = cell && isSpacedName(previous, words[index], size);
    if (cell && (isAdjacent || isSpaced)) {
      cell.text += isSpaced ? text : ` ${text}`;
      cell.right = right;
      cell.words.push(words[index]);
    } else {
      cells.push({ text, left, right, words: [words[index]] });
    }
  });
  return cells;
}

/** Lines belong to one row if they interleave, or if `lower` continues `upper` in lower case. */
function isWrapped(upper: PdfLine, lower: PdfLine): boolean {
  const maxDistance = /^[a-z(]/.test(lower.cells[0].text) ? LINE_WRAP_DISTANCE : CENTERED_WRAP_DISTANCE;
  return lower.y - upper.y < maxDistance * lower.size;
}

/** Moves the lines of a wrapped name into the row of values that they belong to. */
function joinWrappedLines(lines: readonly PdfLine[]): PdfLine[] {
  const joinedLines: PdfLine[] = [];
  lines.forEach((line, index) => {
    const [above, below] = [lines[index - 1], lines[index + 1]];
    const isFragment = line.cells.length === 1;
    if (isFragment && below?.isData && isWrapped(line, below)) below.cells.unshift(...line.cells);
    else if (isFragment && above?.isData && isWrapped(above, line)) above.cells.push(...line.cells);
    else joinedLines.push(line);
  });
  return joinedLines;
}

/** Groups the glyphs of one page into lines of cells, from the top. Subscripts join their line. */
export function buildPdfLines(glyphs: readonly PdfGlyph[]): PdfLine[] {
  const hasSpaceGlyphs = glyphs.some((glyph) => glyph.text === ' ');
  const lines = groupByBaseline(glyphs).map((group) => {
    const { y, size } = group.reduce((largest, glyph) => (glyph.size > largest.size ? glyph : largest));
    const cells = joinWords(joinGlyphs(group, size), size, hasSpaceGlyphs);
    const numberCount = cells.filter((cell) => isNumberCell(cell.text)).length;
    const wordCount = cells.filter((cell) => /\p{L}/u.test(cell.text)).length;
    return {
      cells,
      y,
      size,
      isData: cells.length > 1 && numberCount > 0 && numberCount >= MIN_NUMBER_SHARE * wordCount,
    };
  });
  return joinWrappedLines(splitTightCells(lines.filter((line) => line.cells.length > 0)));
}
