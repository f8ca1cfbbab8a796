import type { BlendMaterial, BlendTarget } from '@/lib/import/importTarget';
import { normalizeSearchText } from '@/lib/inputs/searchText';
import type { MaterialRow } from './listMaterialRows';

/** Folds case, spacing and punctuation. */
export function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/[\s_.,:()#-]/g, '') || name;
}

/**
 * Returns the stored material that each of `rows` updates, or undefined for a new one. Equal names
 * match first. Materials of one type then match if either is named only by that type, as "CLO" and
 * "Lump ore" are; "Pellet A" never replaces "Pellet B".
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
      : candidates.find((material) => typeLabels.has(normalizeName(material.name)));
    if (!match) return;
    unmatchedMaterials.delete(match);
    typeMatchesByName.set(name, match);
  });
  return matches.map((match, index) => match ?? typeMatchesByName.get(rowNames[index]));
}
