import { normalizeSearchText } from '@/lib/display/searchText';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import type { Cell } from './cells';
import { splitHeadingUnit } from './splitHeadingUnit';
import { findSourceConversion, isKnownUnit, normalizeUnit } from './units';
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

/** Normalizes `name`, and folds the Cyrillic letters of `LOOKALIKES` to Latin. */
function foldName(name: string): string {
  return normalizeLabel(name).replace(
    /[а-я]/g,
    (letter) => LOOKALIKES.latin[LOOKALIKES.cyrillic.indexOf(letter)] ?? letter,
  );
}

/** Returns the aliases of a field, and the vocabulary's names for it in every language. */
function listAliases({ label, aliases = [] }: FieldName): string[] {
  return [...aliases, ...[label, ...aliases].flatMap((name) => listWords('headings', name))];
}

/** Returns a lookup by label and alias, in which a field's own label beats another field's alias. */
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

/** Returns `name` without the vocabulary's words of `roles`. */
function removeRoles(name: string, roles: readonly WordRole[]): string {
  const words = joinWords(name, /[^\p{L}\p{M}\p{N}%°+±]+/gu);
  return roles.reduce((remaining, role) => removeWords(remaining, getWordPattern(role)), words);
}

/** Looks up `name` without words such as "content" and "average", which do not change the quantity. */
function findKeysWithoutFiller(name: string, lookUpKeys: KeyLookup): string[] {
  return lookUpKeys(removeRoles(name.replace(MASS_FRACTION_PATTERN, '$1'), ['filler']));
}

/** Looks up the formula of "Silica (SiO2)", provided that the word names a field too. */
function findExplainedKeys(name: string, lookUpKeys: KeyLookup): string[] {
  const [, word = '', formula = ''] = EXPLAINED_NAME_PATTERN.exec(name) ?? [];
  return findKeysWithoutFiller(word, lookUpKeys).length > 0 ? findKeysWithoutFiller(formula, lookUpKeys) : [];
}

/** Returns the keys on which both halves of a name such as "水分 Moisture" agree. */
function findBilingualKeys(name: string, lookUpKeys: KeyLookup): string[] {
  const cjkKeys = findKeysWithoutFiller(name.match(CJK_TEXT_PATTERN)?.join('') ?? '', lookUpKeys);
  return cjkKeys.filter((key) =>
    findKeysWithoutFiller(name.replace(CJK_TEXT_PATTERN, ''), lookUpKeys).includes(key),
  );
}

/** Looks up "Ash, as received" without its basis. Only percentages match, because a dry weight is not the weight. */
function findKeysWithoutBasis(name: string, lookUpKeys: KeyLookup, fields: FieldNames): string[] {
  const keys = lookUpKeys(removeRoles(name, ['wetBasis', 'ignitedBasis', 'filler', 'dryBasis']));
  return keys.filter((key) => fields[key].unit === '%');
}

/** Returns the keys of the fields with exactly `name`, or else those of the first looser rule that finds any. */
function findKeys(name: string, fields: FieldNames, lookUpKeys: KeyLookup): string[] {
  let keys = lookUpKeys(name);
  for (const findLoosely of [
    findKeysWithoutFiller,
    findExplainedKeys,
    findBilingualKeys,
    findKeysWithoutBasis,
  ]) {
    if (keys.length === 0) keys = findLoosely(name, lookUpKeys, fields);
  }
  return keys;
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

  function hasFittingUnit({ keys, unit }: LabelMatch): boolean {
    return (
      unit !== null &&
      keys.some((key) => fields[key].unit !== '' && findSourceConversion(unit, fields[key].unit))
    );
  }

  /** A name with a fitting unit beats the whole label, so "HM (t)" is not "HMT", and "Fe (T)" is still "FeT". */
  function matchLabel(label: string): LabelMatch {
    const splits = splitHeadingUnit(label, isUnit);
    const matches = [{ name: label, unit: null }, ...splits]
      .map(({ name, unit }) => ({ keys: findKeys(name, fields, lookUpKeys), unit }))
      .filter(({ keys }) => keys.length > 0);
    return matches.find(hasFittingUnit) ?? matches.at(0) ?? { keys: [], unit: splits.at(0)?.unit ?? null };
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
