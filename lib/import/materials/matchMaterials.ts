import { normalizeSearchText } from '@/lib/display/searchText';
import type { BlendMaterial, BlendTarget } from '@/lib/import/importTarget';
import type { MaterialRow } from './listMaterialRows';

/** Folds case, spacing and punctuation. */
export function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/[\s_.,:()#-]/g, '') || name;
}

function isUntouched({ values }: BlendMaterial): boolean {
  return Object.values(values).every((value) => value === null || value === 0);
}

/**
 * Returns the stored material that each of `rows` updates, or undefined for a new one. Equal names
 * match first. A row named only by its type, such as "CLO", then matches the only material of that
 * type. Any other row can fill only an untouched starting material, so "Nut coke" never replaces an
 * entered coke analysis.
 */
export function matchMaterials(
  rows: readonly MaterialRow[],
  { materials, types = [] }: BlendTarget,
): (BlendMaterial | undefined)[] {
  const storedNames = materials.map((material) => normalizeName(material.name));
  const rowNames = rows.map((row) => normalizeName(row.name));
  const typeLabels = new Set(types.map((type) => normalizeName(type.label)));
  const typeKeywords = new Set(types.flatMap((type) => type.keywords.map(normalizeName)));
  const unmatchedMaterials = new Set(materials);

  const matches = rowNames.map((name) => {
    const namesakes = materials.filter((_, index) => storedNames[index] === name);
    const match = namesakes.find((material) => unmatchedMaterials.has(material)) ?? namesakes.at(-1);
    if (match) unmatchedMaterials.delete(match);
    return match;
  });

  const typeMatchesByName = new Map<string, BlendMaterial>();
  rows.forEach(({ type, isSuggested }, index) => {
    const name = rowNames[index];
    if (matches[index] || !type || !isSuggested || typeMatchesByName.has(name)) return;
    const candidates = [...unmatchedMaterials].filter((material) => material.type === type);
    const isOnlyCandidate = candidates.length === 1 && (typeLabels.has(name) || typeKeywords.has(name));
    const match = isOnlyCandidate
      ? candidates[0]
      : candidates.find((material) => typeLabels.has(normalizeName(material.name)) && isUntouched(material));
    if (!match) return;
    unmatchedMaterials.delete(match);
    typeMatchesByName.set(name, match);
  });
  return matches.map((match, index) => match ?? typeMatchesByName.get(rowNames[index]));
}
