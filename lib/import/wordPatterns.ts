import { normalizeSearchText } from '@/lib/display/searchText';
import { getCellText, UNDECODED_CHARACTER, type Cell } from './cells';
import { listWords, type WordRole } from './vocabulary';

/** Kana and Chinese characters, which are written without spaces. */
export const CJK_CHARACTERS = '\\u3040-\\u30FF\\u3400-\\u9FFF';
export const CJK_PATTERN = new RegExp(`[${CJK_CHARACTERS}]`);
const CJK_RUN_PATTERN = new RegExp(`[${CJK_CHARACTERS}]+(?: +[${CJK_CHARACTERS}]+)*`, 'g');

/** The position that the words of a role must have in a cell. Other roles match anywhere. */
const POSITIONS: Partial<Record<WordRole, 'whole' | 'start'>> = {
  nameHeader: 'whole',
  typeHeader: 'whole',
  groupHeader: 'whole',
  availabilityHeader: 'whole',
  unavailable: 'whole',
  yes: 'whole',
  dayValue: 'whole',
  unitLabel: 'whole',
  valueLabel: 'whole',
  limitLabel: 'whole',
  sampleHeader: 'start',
  note: 'start',
};

/**
 * Returns `text` in lower case and without accents, with one space in place of each match of
 * `separatorPattern`. A run of CJK characters is one word, however it is spaced.
 */
export function joinWords(text: string, separatorPattern: RegExp): string {
  return (
    normalizeSearchText(text)
      // It is a letter that a legacy code page lost, so it does not split a word.
      .replaceAll(UNDECODED_CHARACTER, '')
      .replace(CJK_RUN_PATTERN, (run) => ` ${run.replaceAll(' ', '')} `)
      .replace(separatorPattern, ' ')
      .trim()
  );
}

/** Returns the words of `cell` in lower case, without digits, accents or punctuation. */
export function normalizeWords(cell: Cell | undefined): string {
  if (typeof cell !== 'string' || /^[\d\s.,:-]*$/.test(cell)) return '';
  return joinWords(getCellText(cell), /[^\p{L}\p{M}]+/gu);
}

/** Returns the source of a pattern for any of `words` of the vocabulary in the result of `normalizeWords`. */
export function buildWordSource(words: readonly string[]): string {
  const sources = [...words]
    .sort((first, second) => second.length - first.length)
    .map((word) => {
      const source = joinWords(word, /[^\p{L}\p{M}*]+/gu).replace(/ ?\* ?/g, (wildcard) =>
        CJK_PATTERN.test(word) ? '.*' : wildcard.replace('*', '\\S*'),
      );
      return CJK_PATTERN.test(word) ? source : `(?:^| )${source}${word.length > 2 ? 's?' : ''}(?= |$)`;
    });
  return `(?:${sources.join('|')})`;
}

function buildRoleSource(role: WordRole): string {
  const source = buildWordSource(listWords('words', role));
  // A charged slag has a name such as "LD slag", which does not match.
  if (role === 'product') return `^${buildRoleSource('productPrefix')}*${source}`;
  if (POSITIONS[role] === 'whole') return `^${source}$`;
  return POSITIONS[role] === 'start' ? `^${source}` : source;
}

/** A pattern is compiled on first use, because every module is evaluated at start-up. */
const PATTERNS_BY_ROLE = new Map<WordRole, RegExp>();

/** Returns the pattern that finds the words of `role` in the result of `normalizeWords`. */
export function getWordPattern(role: WordRole): RegExp {
  const pattern = PATTERNS_BY_ROLE.get(role) ?? new RegExp(buildRoleSource(role));
  PATTERNS_BY_ROLE.set(role, pattern);
  return pattern;
}

export function matchesWords(cell: Cell | undefined, role: WordRole): boolean {
  const words = normalizeWords(cell);
  return words !== '' && getWordPattern(role).test(words);
}

/** Returns normalized `words` without any match of `pattern`. */
export function removeWords(words: string, pattern: RegExp): string {
  return words.split(pattern).join(' ').replace(/ +/g, ' ').trim();
}

/** Returns whether `text` consists only of words of `role`. */
export function isWholly(text: string, role: WordRole): boolean {
  return matchesWords(text, role) && removeWords(normalizeWords(text), getWordPattern(role)) === '';
}
