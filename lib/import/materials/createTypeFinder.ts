import type { Cell } from '@/lib/import/cells';
import type { MaterialTypeOption } from '@/lib/import/importTarget';
import { normalizeWords } from '@/lib/import/wordPatterns';

export type TypeFinder = (name: Cell | undefined) => MaterialTypeOption | undefined;

/** Returns a function that finds the type in a name. A phrase such as "manganese ore" beats one word. */
export function createTypeFinder(types: readonly MaterialTypeOption[] = []): TypeFinder {
  const typesByLabel = new Map(types.map((type) => [normalizeWords(type.label), type]));
  const keywords = types
    .flatMap((type) => type.keywords.map((keyword) => ({ type, words: normalizeWords(keyword) })))
    .sort((first, second) => Number(second.words.includes(' ')) - Number(first.words.includes(' ')))
    // Chinese has no word boundaries.
    .map(({ type, words }) => ({
      type,
      pattern: new RegExp(/^[a-z ]+$/.test(words) ? `\\b${words}s?\\b` : words),
    }));
  return (name) => {
    const words = normalizeWords(name);
    if (words === '') return undefined;
    return typesByLabel.get(words) ?? keywords.find(({ pattern }) => pattern.test(words))?.type;
  };
}
