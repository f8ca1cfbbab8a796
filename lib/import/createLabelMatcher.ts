import { normalizeSearchText } from '@/lib/display/searchText';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import type { Cell } from './cells';
import { splitHeadingUnit } from './splitHeadingUnit';
import { isKnownUnit, normalizeUnit } from './units';
import { listWords, type WordRole } from './vocabulary';
import { CJK_CHARACTERS, getWordPattern, joinWords, removeWords } from './wordPatterns';

type FieldName = Pick<InputDefinition, 'label' | 'unit' | 'aliases'>;
export type FieldNames = Record<string, FieldName>;

export interface LabelMatch {
  /** The keys of the fields that the label names. */
  keys: readonly string[];
  unit: string | null;
}

export type LabelMatcher = (cell: Cell) => LabelMatch;
/** Returns the keys of the fields with exactly this name. */
type KeyLookup = (name: string) => string[];

const NO_MATCH: LabelMatch = { keys: [], unit: null };
const MAX_LABEL_LENGTH = 100;
/** The Cyrillic letters that are typed in a formula for the Latin letters that they look like. */
const LOOKALIKES = { cyrillic: 'авекмнорстх', latin: 'abekmhopctx' };
/** "Silica (SiO2)" and "Iron as Fe2O3". It captures the word and the formula. */
const EXPLAINED_NAME_PATTERN = /^(.+?)(?:[(（]| as )(.+)$/i;
/** "ω(SiO2)" is the mass fraction of SiO₂. It captures the formula. */
const MASS_FRACTION_PATTERN = /^[wω] ?[(（](.+)$/i;
const CJK_TEXT_PATTERN = new RegExp(`[${CJK_CHARACTERS}]+`, 'g');

/** Folds case, subscripts, spacing and punctuation, and the zero that is often typed for the O in "SiO2". */
export function normalizeLabel(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^\p{L}\p{N}%°+±]/gu, '')
    .replaceAll('0', 'o');
}

function foldName(name: string): string {
  return normalizeLabel(name).replace(
    /[а-я]/g,
    (letter) => LOOKALIKES.latin[LOOKALIKES.cyrillic.indexOf(letter)] ?? letter,
  );
}

function listAliases({ label, aliases = [] }: FieldName): string[] {
  return [...aliases, ...[label, ...aliases].flatMap((name) => listWords('headings', name))];
}

/** A field's own label beats another field's alias. */
function createKeyLookup(fields: FieldNames): KeyLookup {
  const indexNames = (listNames: (field: FieldName) => string[]): Map<string, string[]> => {
    const keysByName = new Map<string, string[]>();
    for (const [key, field] of Object.entries(fields)) {
      for (const name of new Set(listNames(field).map(foldName)))
        keysByName.set(name, [...(keysByName.get(name) ?? []), key]);
    }
    return keysByName;
  };
  const keysByName = new Map([...indexNames(listAliases), ...indexNames((field) => [field.label])]);
  return (name) => keysByName.get(foldName(name)) ?? [];
}

function removeRoles(name: string, roles: readonly WordRole[]): string {
  const words = joinWords(name, /[^\p{L}\p{M}\p{N}%°+±]+/gu);
  return roles.reduce((remaining, role) => removeWords(remaining, getWordPattern(role)), words);
}

/** Tries each way in which `name` can name a field, and returns the keys of the first that does. */
function findKeys(name: string, fields: FieldNames, lookUpKeys: KeyLookup): string[] {
  // Words such as "content" and "average" do not change which quantity a name names.
  const lookUpCore = (text: string): string[] => lookUpKeys(removeRoles(text, ['filler']));
  const attempts = [
    () => lookUpKeys(name),
    () => lookUpCore(name),
    () => lookUpCore(MASS_FRACTION_PATTERN.exec(name)?.[1] ?? ''),
    // The formula decides, provided that the word names a field too.
    () => {
      const [, word = '', formula = ''] = EXPLAINED_NAME_PATTERN.exec(name) ?? [];
      return lookUpCore(word).length > 0 ? lookUpCore(formula) : [];
    },
    // Both halves of a heading such as "水分 Moisture" must agree.
    () => {
      const cjkKeys = lookUpCore(name.match(CJK_TEXT_PATTERN)?.join('') ?? '');
      return cjkKeys.filter((key) => lookUpCore(name.replace(CJK_TEXT_PATTERN, '')).includes(key));
    },
    // The basis of an analysis is converted, but a dry weight is not the weight.
    () =>
      lookUpKeys(removeRoles(name, ['wetBasis', 'ignitedBasis', 'filler', 'dryBasis'])).filter(
        (key) => fields[key].unit === '%',
      ),
  ];
  for (const attempt of attempts) {
    const keys = attempt();
    if (keys.length > 0) return keys;
  }
  return [];
}

/**
 * Returns a function that finds the fields that a header or row label names, and the unit that it
 * states. The whole label must match, so "FeO", "Fe (met)" and "CaO/SiO₂" name neither Fe nor CaO.
 */
export function createLabelMatcher(fields: FieldNames): LabelMatcher {
  const lookUpKeys = createKeyLookup(fields);
  const fieldUnits = new Set(Object.values(fields).map((field) => normalizeUnit(field.unit)));
  const isUnit = (text: string): boolean =>
    text !== '' && (isKnownUnit(text) || fieldUnits.has(normalizeUnit(text)));

  function matchLabel(label: string): LabelMatch {
    const splits = splitHeadingUnit(label, isUnit);
    for (const { name, unit } of [{ name: label, unit: null }, ...splits]) {
      const keys = findKeys(name, fields, lookUpKeys);
      if (keys.length > 0) return { keys, unit };
    }
    return { keys: [], unit: splits.at(0)?.unit ?? null };
  }

  // Detection asks about the same cell many times.
  const matchesByLabel = new Map<string, LabelMatch>();
  return (cell) => {
    if (typeof cell === 'number' || cell.length > MAX_LABEL_LENGTH || /^[\d\s.,:/-]*$/.test(cell))
      return NO_MATCH;
    const match = matchesByLabel.get(cell) ?? matchLabel(cell);
    matchesByLabel.set(cell, match);
    return match;
  };
}
