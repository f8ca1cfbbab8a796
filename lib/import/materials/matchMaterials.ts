import { normalizeSearchText } from '@/lib/display/searchText';
import { UNDECODED_CHARACTER } from '@/lib/import/cells';
import type { Answers, Question } from '@/lib/import/columnMapping';
import type { BlendMaterial, BlendTarget, MaterialTypeOption } from '@/lib/import/importTarget';
import { matchesWords } from '@/lib/import/wordPatterns';
import { getReadNumber, isBlank } from './convertReadings';
import { createGenericNameTest, createTypeFinder } from './createTypeFinder';
import type { ImportedMaterial } from './interpretRow';

/** The id of the material that the user chose for a name in earlier files, by `getNameKey`. */
export type Destinations = Partial<Record<string, string | null>>;

export interface MaterialMatches {
  /** The stored materials by `getNameKey`. An absent name is that of a new material. */
  materialsByName: Map<string, BlendMaterial[]>;
  /** The names that the user's answer matched, or that wait for one. */
  askedNames: Set<string>;
  /** The names of which there are too many to ask about. */
  undecidedNames: Set<string>;
  questions: Question[];
}

/** The rows of a file that share a name. */
interface NamedRows {
  key: string;
  name: string;
  type?: string;
  isSuggested: boolean;
  isGeneric: boolean;
  hasWeight: boolean;
}

const NO_ROW = 'none';
const MAX_CHOICE_COUNT = 12;

/** Folds case, spacing, punctuation and plurals. */
export function normalizeName(name: string): string {
  return (
    normalizeSearchText(name)
      .replace(/(\w{3})s\b/g, '$1')
      .replace(/[\s_.,:()#-]/g, '') || name
  );
}

/** Two names that could not be decoded may look alike and still differ, so each is its own. */
export function getNameKey({ name, cellIndex }: ImportedMaterial): string {
  const isReadable = !name.includes(UNDECODED_CHARACTER) || /\p{L}{2}/u.test(name);
  return isReadable ? normalizeName(name) : `${UNDECODED_CHARACTER}${cellIndex}`;
}

export function isScreenings(name: string, type: MaterialTypeOption | undefined): boolean {
  return Boolean(type?.isScreened) && matchesWords(name, 'screenings');
}

function groupRows(rows: readonly ImportedMaterial[], { types, weightKey }: BlendTarget): NamedRows[] {
  const isGenericName = createGenericNameTest(types);
  const groups = new Map<string, NamedRows>();
  for (const row of rows) {
    const key = getNameKey(row);
    const { name, type, readings } = row;
    const group = groups.get(key) ?? {
      key,
      name,
      type,
      isSuggested: false,
      isGeneric: isGenericName(name),
      hasWeight: false,
    };
    const isUnused = getReadNumber(readings[weightKey]) === 0;
    group.isSuggested ||= row.isSuggested && !isUnused;
    group.hasWeight ||= !isBlank(readings[weightKey]) && !isUnused;
    groups.set(key, group);
  }
  return [...groups.values()];
}

function askForRow(material: BlendMaterial, groups: readonly NamedRows[]): Question {
  const text =
    groups.length === 1
      ? `Is “${groups[0].name}” in the file your “${material.name}”?`
      : `Which row in the file is your “${material.name}”?`;
  return {
    id: `material:${material.id}`,
    text,
    choices: [
      ...groups.map(({ key, name }) => ({ value: `row:${key}`, label: groups.length === 1 ? 'Yes' : name })),
      { value: NO_ROW, label: groups.length === 1 ? 'No' : 'None of them' },
    ],
  };
}

/**
 * Finds the stored material that each name in `rows` updates:
 * 1. The one that the user chose for that name before, or else the one with the same name.
 * 2. The only charged one of its type, if no other row could be it and either name is just the type.
 * 3. The one that the user answers, wherever a row could still replace a material or add to its weight.
 *
 * The materials of `takenIds` are already filled by other rows.
 */
export function matchMaterials(
  rows: readonly ImportedMaterial[],
  target: BlendTarget,
  answers: Answers,
  destinations: Destinations,
  takenIds: ReadonlySet<string | null | undefined>,
): MaterialMatches {
  const { materials, types = [], weightKey } = target;
  const findType = createTypeFinder(types);
  const isGenericName = createGenericNameTest(types);
  const matches: MaterialMatches = {
    materialsByName: new Map(),
    askedNames: new Set(),
    undecidedNames: new Set(),
    questions: [],
  };
  const freeMaterials = new Set(materials.filter(({ id }) => !takenIds.has(id)));
  const groups = groupRows(rows, target);

  function assignRows(group: NamedRows, assigned: BlendMaterial[]): void {
    matches.materialsByName.set(group.key, assigned);
    if (group.isSuggested) for (const material of assigned) freeMaterials.delete(material);
  }

  /** A material that was stored as coke and named "Nut coke" is nut coke. */
  function getType({ name, type }: BlendMaterial): string | undefined {
    const namedType = findType(name);
    return namedType && namedType.parentType === type ? namedType.value : type;
  }

  function listCandidates(type: MaterialTypeOption): BlendMaterial[] {
    const ofType = materials.filter(
      (material) => getType(material) === type.value && !isScreenings(material.name, type),
    );
    const charged = ofType.filter(({ values }) => values[weightKey] !== 0);
    return (charged.length > 0 ? charged : ofType.filter(({ name }) => isGenericName(name))).filter(
      (material) => freeMaterials.has(material),
    );
  }

  function askForRows(candidates: readonly BlendMaterial[], rivals: readonly NamedRows[]): void {
    for (const material of candidates) {
      const offered = rivals.filter(
        (group) =>
          !matches.materialsByName.has(group.key) &&
          (group.hasWeight || group.isGeneric || isGenericName(material.name)),
      );
      for (const { key } of offered)
        (offered.length > MAX_CHOICE_COUNT ? matches.undecidedNames : matches.askedNames).add(key);
      if (offered.length === 0 || offered.length > MAX_CHOICE_COUNT) continue;
      const question = askForRow(material, offered);
      matches.questions.push(question);
      const chosen = offered.find(({ key }) => answers[question.id] === `row:${key}`);
      if (chosen) assignRows(chosen, [material]);
    }
  }

  function matchType(type: MaterialTypeOption): void {
    const unmatched = groups.filter(
      (group) =>
        group.type === type.value &&
        !matches.materialsByName.has(group.key) &&
        !isScreenings(group.name, type),
    );
    if (type.isSingle) {
      for (const group of unmatched)
        assignRows(
          group,
          materials.filter((material) => material.type === type.value),
        );
      return;
    }
    const candidates = listCandidates(type);
    const rivals = unmatched.filter((group) => group.isSuggested);
    if (candidates.length === 1) {
      for (const group of unmatched) if (group.isGeneric && !group.isSuggested) assignRows(group, candidates);
    }
    const isObvious =
      candidates.length === 1 &&
      rivals.length === 1 &&
      (rivals[0].isGeneric || isGenericName(candidates[0].name));
    if (isObvious) assignRows(rivals[0], candidates);
    else askForRows(candidates, rivals);
  }

  const storedNames = materials.map(({ name }) => normalizeName(name));
  for (const group of groups) {
    const remembered = materials.filter(({ id }) => id === destinations[group.key]);
    const named =
      remembered.length > 0 ? remembered : materials.filter((_, index) => storedNames[index] === group.key);
    if (named.length > 0) assignRows(group, named);
  }
  types.forEach(matchType);
  return matches;
}
