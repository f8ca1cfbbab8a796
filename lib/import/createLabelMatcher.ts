import { normalizeSearchText } from '@/lib/display/searchText';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { getCellText, type Cell } from './cells';
import { isKnownUnit, normalizeUnit } from './units';

export type FieldNames = Record<string, Pick<InputDefinition, 'label' | 'unit' | 'aliases'>>;

export interface LabelMatch {
  /** The keys of the fields that the label names. */
  keys: readonly string[];
  unit: string | null;
}

export type LabelMatcher = (cell: Cell) => LabelMatch;

const NO_MATCH: LabelMatch = { keys: [], unit: null };
const MAX_LABEL_LENGTH = 100;
/** Words that do not change which quantity a label names. */
const FILLER_PATTERN =
  /\b(content|avg|average|mean|actual|result|value|in|on dry basis|dry basis|db)\b|含量/g;
const DRY_PATTERN = /\bdry\b/g;

/** Folds case, subscripts, spacing and punctuation, and the zero that is often typed for the O in "SiO2". */
export function normalizeLabel(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^\p{L}\p{N}%°+±]/gu, '')
    .replaceAll('0', 'o');
}

function indexNames(
  fields: FieldNames,
  listNames: (field: FieldNames[string]) => readonly string[],
): Map<string, string[]> {
  const keysByName = new Map<string, string[]>();
  for (const [key, field] of Object.entries(fields)) {
    for (const name of new Set(listNames(field).map(normalizeLabel)))
      keysByName.set(name, [...(keysByName.get(name) ?? []), key]);
  }
  return keysByName;
}

/**
 * Returns a function that finds the fields that a header or row label names, and the unit that it
 * states. The whole label must match, so "FeO", "Fe (met)" and "CaO/SiO₂" name neither Fe nor CaO.
 */
export function createLabelMatcher(fields: FieldNames): LabelMatcher {
  const keysByLabel = indexNames(fields, (field) => [field.label]);
  const keysByAlias = indexNames(fields, (field) => field.aliases ?? []);
  const fieldUnits = new Set(
    Object.values(fields)
      .map((field) => normalizeUnit(field.unit))
      .filter(Boolean),
  );
  const matches = new Map<string, LabelMatch>();

  function getKeys(name: string): string[] | undefined {
    const normalizedName = normalizeLabel(name);
    return keysByLabel.get(normalizedName) ?? keysByAlias.get(normalizedName);
  }

  function findKeys(name: string): string[] {
    const coreName = name.replace(FILLER_PATTERN, '');
    // In "Silica (SiO2)" and "Iron as Fe2O3", the formula decides.
    const [, word, formula] = /^(.+?)(?:\(| as )(.+)$/.exec(coreName) ?? [];
    // An analysis is entered on a dry basis, but a weight is not.
    const getDryKeys = (): string[] =>
      (getKeys(coreName.replace(DRY_PATTERN, '')) ?? []).filter((key) => fields[key].unit === '%');
    return (
      getKeys(name) ??
      getKeys(coreName) ??
      (formula && getKeys(word) ? getKeys(formula) : undefined) ??
      getDryKeys()
    );
  }

  /** Lists each way to end `label` with a unit, longest unit first. */
  function splitUnits(label: string): { name: string; unit: string }[] {
    return [...label.matchAll(/[ ,/([-]+|(?=%)/g)]
      .map((separator) => ({
        name: label.slice(0, separator.index),
        unit: label
          .slice(separator.index + separator[0].length)
          .replace(/[()[\]:*]/g, '')
          .trim(),
      }))
      .map((split) => (/^%[ ,]*(dry|db|dry basis)$/i.test(split.unit) ? { ...split, unit: '%' } : split))
      .filter(({ unit }) => isKnownUnit(unit) || fieldUnits.has(normalizeUnit(unit)));
  }

  function matchLabel(text: string): LabelMatch {
    const label = getCellText(text)
      .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
      .replaceAll('_', ' ')
      .replace(/^\(?(?:wt\.? ?)?%\)? ?(?:of )?(.+)$/i, '$1 %');
    const splits = splitUnits(label);
    for (const { name, unit } of [{ name: text, unit: null }, { name: label, unit: null }, ...splits]) {
      const keys = findKeys(name.toLowerCase());
      if (keys.length > 0) return { keys, unit };
    }
    return { keys: [], unit: splits.at(0)?.unit ?? null };
  }

  return (cell) => {
    if (typeof cell === 'number' || cell.length > MAX_LABEL_LENGTH || /^[\d\s.,-]*$/.test(cell))
      return NO_MATCH;
    const match = matches.get(cell) ?? matchLabel(cell);
    matches.set(cell, match);
    return match;
  };
}
