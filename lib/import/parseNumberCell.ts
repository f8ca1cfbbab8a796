import { normalizeDigits } from '@/lib/inputs/normalizeDigits';
import { parseDecimalInput, type AmbiguousDecimal } from '@/lib/inputs/parseDecimalInput';
import { getCellText, type Cell } from './cells';
import { scaleValue } from './units';

export interface NumberCell {
  kind: 'number';
  value: number | AmbiguousDecimal;
  /** The unit that follows the number in the cell. */
  unit: string | null;
  /** Whether the cell says "less than" `value`. */
  isUpperLimit: boolean;
}

export type ParsedCell = NumberCell | { kind: 'blank' } | { kind: 'text' };

const MAX_NUMBER_LENGTH = 48;
/** Matches digits with a decimal point or comma that cannot be a thousands separator. */
const PLAIN_NUMBER_PATTERN = /^\d{1,15}([.,]\d\d?)?$/;
/** "ND" is blank, because it means "not determined" as often as "not detected". */
const BLANK_PATTERN =
  /^([-‐‑‒–—―−_/\\.*?]*|x|n[./ ]?[adr]\.?|null|none|not (analy[sz]ed|applicable|available|determined|reported|tested))$/i;
const ZERO_PATTERN = /^(nil|tr\.?|traces?|bdl|not detected|< ?(lod|loq|dl))$/i;
const FOOTNOTE_PATTERN = /([\d%]) ?[*†‡⁰¹²³⁴-⁹]+\)?$/;
/** A currency before an amount. It captures both, so that the currency can follow as its unit. */
const CURRENCY_PATTERN = /^((?:US|R)?\$|[€₹]|Rs\.?) ?([\d.,]+)$/;
/** How spreadsheets force a value to text: '5.41 and ="5.41". */
const FORCED_TEXT_PATTERN = /^'(.*?)'?$|^=?"(.*)"$/;
/** Captures the comparison sign, the digits, the exponent and the unit. A tolerance is skipped. */
const NUMBER_PATTERN =
  /^(<=?|≤|~|≈)? ?([+\-−]?[\d.,][\d.,'’ ]*)(?:e([+-]?\d{1,2}))? ?(?:(?:±|\+\/-) ?[\d.,]+)? ?([\p{L}%°$€₹₽][^ ]*(?: ?%)?)?$/iu;

function createNumberCell(value: number): NumberCell {
  return { kind: 'number', value, unit: null, isUpperLimit: false };
}

/** Parses a cell as laboratories write it. A range, a date and any other text are `text`. */
export function parseNumberCell(cell: Cell): ParsedCell {
  if (cell === '') return { kind: 'blank' };
  if (typeof cell === 'number') return Number.isFinite(cell) ? createNumberCell(cell) : { kind: 'text' };
  if (PLAIN_NUMBER_PATTERN.test(cell)) return createNumberCell(Number(cell.replace(',', '.')));
  // Two lines of digits are two values, not one with a thousands space.
  if (/\d *[\r\n\t]\s*\d/.test(cell)) return { kind: 'text' };

  const text = normalizeDigits(getCellText(cell)).replace(FORCED_TEXT_PATTERN, '$1$2');
  // "Na" is the heading of sodium.
  if (text !== 'Na' && BLANK_PATTERN.test(text)) return { kind: 'blank' };
  if (ZERO_PATTERN.test(text)) return createNumberCell(0);
  if (text.length > MAX_NUMBER_LENGTH) return { kind: 'text' };
  const match = NUMBER_PATTERN.exec(
    text
      .replace(CURRENCY_PATTERN, '$2 $1')
      .replace(FOOTNOTE_PATTERN, '$1')
      .replace(/[！-～]/g, (wide) => wide.normalize('NFKC')),
  );
  if (!match) return { kind: 'text' };

  const [, sign = '', digits, exponent, unit = null] = match;
  const parsed = parseDecimalInput(digits);
  if (parsed.kind === 'empty' || parsed.kind === 'invalid') return { kind: 'text' };
  const decimalValue = parsed.kind === 'number' ? parsed.value : parsed.decimalValue;
  const isAmbiguous =
    parsed.kind === 'ambiguous' && exponent === undefined && unit !== '%' && !cell.includes('٫');
  return {
    kind: 'number',
    value: isAmbiguous ? parsed : scaleValue(decimalValue, 10 ** Number(exponent ?? 0)),
    unit,
    isUpperLimit: /[<≤]/.test(sign),
  };
}

export function isNumberCell(cell: Cell): boolean {
  return parseNumberCell(cell).kind === 'number';
}

/** Returns whether `cell` holds something other than a number, a dash or another mark for "blank". */
export function isTextCell(cell: Cell): boolean {
  return parseNumberCell(cell).kind === 'text';
}
