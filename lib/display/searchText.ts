/** Folds case, accents and subscripts, so that "al2o3" equals "Al₂O₃". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Returns whether `normalizedText` contains every word of `query`. */
export function matchesQuery(normalizedText: string, query: string): boolean {
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
