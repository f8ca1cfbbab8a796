import type { Cell } from '@/lib/import/cells';
import type { MaterialTypeOption } from '@/lib/import/importTarget';
import { buildWordSource, getWordPattern, normalizeWords, removeWords } from '@/lib/import/wordPatterns';

export type TypeFinder = (name: Cell | undefined) => MaterialTypeOption | undefined;

/**
 * Returns a function that finds the type in a name. A keyword inside a longer one, such as "ore" in
 * "manganese ore", does not count. Of the others, the earliest of `types` applies.
 */
export function createTypeFinder(types: readonly MaterialTypeOption[] = []): TypeFinder {
  const typesByLabel = new Map(types.map((type) => [normalizeWords(type.label), type]));
  const patterns = types
    .filter(({ keywords }) => keywords.length > 0)
    .map((type) => ({ type, pattern: new RegExp(buildWordSource(type.keywords)) }));

  function findType(words: string): MaterialTypeOption | undefined {
    const matches = patterns.flatMap(({ type, pattern }) => {
      const keyword = pattern.exec(words)?.[0].trim();
      return keyword ? { type, keyword } : [];
    });
    return matches.find(({ keyword }) =>
      matches.every((other) => other.keyword === keyword || !other.keyword.includes(keyword)),
    )?.type;
  }

  // The names of a long table differ mostly in their digits.
  const typesByWords = new Map<string, MaterialTypeOption | undefined>(typesByLabel);
  return (name) => {
    const words = normalizeWords(name);
    if (!typesByWords.has(words)) typesByWords.set(words, findType(words));
    return typesByWords.get(words);
  };
}

/** Returns a test for a name that states only a type, such as "Iron ore pellets", and no source or number. */
export function createGenericNameTest(types: readonly MaterialTypeOption[] = []): (name: string) => boolean {
  const typePattern = new RegExp(
    buildWordSource(types.flatMap(({ label, keywords }) => [label, ...keywords])),
  );
  return (name) => {
    const words = normalizeWords(name);
    if (/\d/.test(name) || !typePattern.test(words)) return false;
    return removeWords(removeWords(words, typePattern), getWordPattern('nameFiller')) === '';
  };
}
