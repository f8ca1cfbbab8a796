import languages from './vocabulary.json';

/**
 * The words of plant files, by language:
 * - `headings`: other names of a quantity, by its English label or alias.
 * - `logHeadings`: the headings of a field of a log, by its key.
 * - `materials`: words that identify a kind of material.
 * - `words`: words with a role in a table, such as those of a total row.
 * - `units`: other spellings of a unit.
 * - `months`: the names of a month, by its number.
 *
 * In `materials` and `words`, an asterisk stands for any letters and a plural "s" is optional.
 */
type Section = keyof typeof languages.en;

export type MaterialName = keyof typeof languages.en.materials;
export type WordRole = keyof typeof languages.en.words;

const VOCABULARIES: Record<Section, Partial<Record<string, string[]>>>[] = Object.values(languages);

/** Returns the words for `name` in every language. */
export function listWords(section: Section, name: string): string[] {
  return VOCABULARIES.flatMap((vocabulary) =>
    Object.hasOwn(vocabulary[section], name) ? (vocabulary[section][name] ?? []) : [],
  );
}

/** Returns each name of `section` with its words in every language. */
export function listVocabulary(section: Section): [name: string, words: string[]][] {
  const names = new Set(VOCABULARIES.flatMap((vocabulary) => Object.keys(vocabulary[section])));
  return [...names].map((name) => [name, listWords(section, name)]);
}

export function listMaterialKeywords(...names: MaterialName[]): string[] {
  return names.flatMap((name) => listWords('materials', name));
}
