import { FIELD_GROUP_SEPARATOR } from '@/lib/display/formatNumber';
import { normalizeDigits } from './normalizeDigits';

/** Text such as "46,000", in which `separator` may mark decimals or thousands. */
export interface AmbiguousDecimal {
  kind: 'ambiguous';
  separator: ',' | '.';
  decimalValue: number;
  groupedValue: number;
}

export type ParsedDecimal =
  { kind: 'empty' } | { kind: 'invalid' } | { kind: 'number'; value: number } | AmbiguousDecimal;

const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the signed integer part and the fraction digits. */
const NUMBER_PATTERNS = [
  /^([+-]?\d*)(?:[.,](\d*))?$/, // 1234.5 and 1234,5
  /^([+-]?[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234,567.8
  /^([+-]?[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/, // 12,34,567.8 (Indian grouping)
  /^([+-]?[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234.567,8
  /^([+-]?[1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 1 234 567,8 and 1'234.5
];

/** Parses `text` with a decimal point or comma. It never guesses between decimals and thousands. */
export function parseDecimalInput(text: string): ParsedDecimal {
  const normalizedText = normalizeDigits(text)
    .replaceAll(FIELD_GROUP_SEPARATOR, '')
    .normalize('NFKC')
    .replace('−', '-')
    .trim();
  if (normalizedText === '') return { kind: 'empty' };
  if (!/\d/.test(normalizedText)) return { kind: 'invalid' };
  // The Arabic decimal separator never groups thousands.
  if (AMBIGUOUS_PATTERN.test(normalizedText) && !text.includes('٫')) {
    return {
      kind: 'ambiguous',
      separator: normalizedText.includes(',') ? ',' : '.',
      decimalValue: Number(normalizedText.replace(',', '.')),
      groupedValue: Number(normalizedText.replace(/[.,]/, '')),
    };
  }
  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(normalizedText);
    if (!match) continue;
    const [, integerPart, fractionDigits = ''] = match;
    const value = Number(`${integerPart.replace(/[^\d-]/g, '')}.${fractionDigits}`);
    return Number.isFinite(value) ? { kind: 'number', value } : { kind: 'invalid' };
  }
  return { kind: 'invalid' };
}
