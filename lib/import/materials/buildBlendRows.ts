import type { Advice } from '@/lib/display/figures';
import { formatCount } from '@/lib/display/formatNumber';
import type { Answers, Question } from '@/lib/import/columnMapping';
import type { BlendMaterial, BlendTarget, MaterialTypeOption } from '@/lib/import/importTarget';
import { buildPreviewValue, listReadingFindings, type PreviewValue } from '@/lib/import/preview';
import type { InputDefinition, InputValues } from '@/lib/inputs/inputDefinition';
import type { RowReadings } from './convertReadings';
import type { ImportedMaterial } from './interpretRow';
import { getNameKey, isScreenings, matchMaterials, normalizeName, type Destinations } from './matchMaterials';

/** What the user set for a row of the file. A null `materialId` adds a new material. */
export interface RowEdit {
  name: string;
  type?: string;
  materialId: string | null;
}

export interface RowChoices {
  /** The user's edits, by row id. */
  edits?: Partial<Record<string, RowEdit>>;
  answers?: Answers;
  destinations?: Destinations;
}

export interface BlendRow {
  id: string;
  nameInFile: string;
  nameKey: string;
  storedMaterial?: BlendMaterial;
  /** Rows with the same key fill the same material, so only one of them can be selected. */
  destinationKey: string;
  /** Whether the user chose its destination, which is then remembered. */
  isChosen: boolean;
  change: BlendMaterial;
  readings: RowReadings;
  findings: Advice[];
  isSelectable: boolean;
  isSuggested: boolean;
}

function findTypeOption({ types }: BlendTarget, type: string | undefined): MaterialTypeOption | undefined {
  return types?.find(({ value }) => value === type);
}

function isAnalysisKey(key: string, { definitions, weightKey }: BlendTarget): boolean {
  return key !== weightKey && definitions[key].unit === '%';
}

/** Returns the values that `readings` set. A blank clears a value of the analysis, and keeps anything else. */
function collectValues(readings: RowReadings, target: BlendTarget): InputValues<string> {
  const values: InputValues<string> = {};
  for (const [key, reading] of Object.entries(readings)) {
    if (reading.kind === 'value' && (reading.value !== null || isAnalysisKey(key, target)))
      values[key] = reading.value;
  }
  return values;
}

/** Returns why the new material of `change` should not be added unless the user says so, or null. */
function findReasonNotToAdd(
  material: ImportedMaterial,
  change: BlendMaterial,
  target: BlendTarget,
): string | null {
  const weight = change.values[target.weightKey];
  if (weight === 0 && Object.keys(change.values).length === 1)
    return 'It is not in use, and has nothing to import.';
  if (!weight) return null;
  if (isScreenings(material.name, findTypeOption(target, change.type)))
    return 'Fines are usually screened out, so this starts deselected. Select it if it is charged.';
  const isAddedOnTop = target.definitions[target.weightKey].unit !== '%' && target.materials.length > 0;
  return isAddedOnTop && material.type === undefined
    ? 'Its name does not say what it is. Edit it to choose its type or one of your materials.'
    : null;
}

function buildRow(
  material: ImportedMaterial,
  storedMaterial: BlendMaterial | undefined,
  edit: RowEdit | undefined,
  target: BlendTarget,
): BlendRow {
  const isTypeFixed =
    findTypeOption(target, storedMaterial?.type)?.isSingle || findTypeOption(target, material.type)?.isSingle;
  const detectedType =
    material.isTypeStated && !isTypeFixed ? material.type : (storedMaterial?.type ?? material.type);
  const type = edit?.type ?? detectedType ?? target.defaultType;
  const ignoredKeys = findTypeOption(target, type)?.ignoredKeys ?? [];
  const readings = Object.fromEntries(
    Object.entries(material.readings).filter(([key]) => !ignoredKeys.includes(key)),
  );
  const values = collectValues(readings, target);
  const hasAnalysis = Object.keys(values).some((key) => isAnalysisKey(key, target) && key !== 'moisture');
  const change: BlendMaterial = {
    id: storedMaterial?.id ?? null,
    name: edit?.name ?? storedMaterial?.name ?? material.name,
    type,
    values,
    // The date of a weight, a price or a moisture alone is not that of the analysis.
    analyzedOn: hasAnalysis ? material.analyzedOn : undefined,
  };
  const doubts = target.checkChange(change);
  const reason = storedMaterial || edit ? null : findReasonNotToAdd(material, change, target);
  if (reason) doubts.push({ tone: 'amber', text: reason });
  if (change.analyzedOn && storedMaterial?.analyzedOn && change.analyzedOn < storedMaterial.analyzedOn)
    doubts.push({ tone: 'amber', text: 'Your analysis is newer than this one.' });
  const rowFindings = [...material.findings, ...doubts];
  const findings = [...rowFindings, ...Object.values(readings).flatMap(listReadingFindings)];
  const nameKey = getNameKey(material);
  return {
    id: String(material.cellIndex),
    nameInFile: material.name,
    nameKey,
    storedMaterial,
    destinationKey: change.id ?? `${type}:${edit ? normalizeName(edit.name) : nameKey}`,
    isChosen: edit !== undefined,
    change,
    readings,
    findings,
    isSelectable: rowFindings.every(({ tone }) => tone !== 'red'),
    isSuggested:
      material.isSuggested &&
      doubts.every(({ tone }) => tone !== 'amber') &&
      findings.every(({ tone }) => tone !== 'red'),
  };
}

/** The file does not say which of several rows for one material is current, so the user chooses. */
function deselectCompetingRows(rows: readonly BlendRow[], materials: readonly ImportedMaterial[]): void {
  const offeredRows = rows.filter((row, index) => materials[index].isSuggested && row.isSelectable);
  const rowCounts = new Map<string, number>();
  for (const { destinationKey } of offeredRows)
    rowCounts.set(destinationKey, (rowCounts.get(destinationKey) ?? 0) + 1);
  for (const row of offeredRows) {
    const rowCount = rowCounts.get(row.destinationKey) ?? 0;
    if (rowCount === 1) continue;
    row.isSuggested = false;
    row.findings.push({
      tone: 'neutral',
      text: `${formatCount(rowCount, 'row')} are for ${row.change.name}. Select one.`,
    });
  }
}

/** Matches `materials` to those of `target` and checks the result. */
export function buildBlendRows(
  materials: readonly ImportedMaterial[],
  target: BlendTarget,
  { edits = {}, answers = {}, destinations = {} }: RowChoices = {},
): { rows: BlendRow[]; questions: Question[] } {
  const editedIds = new Set(Object.values(edits).map((edit) => edit?.materialId));
  const matches = matchMaterials(
    materials.filter(({ cellIndex }) => !edits[cellIndex]),
    target,
    answers,
    destinations,
    editedIds,
  );
  const useCounts = new Map<string, number>();
  const rows = materials.map((material) => {
    const edit = edits[material.cellIndex];
    if (edit)
      return buildRow(
        material,
        target.materials.find(({ id }) => id === edit.materialId),
        edit,
        target,
      );
    // Rows that share a name fill the stored materials of that name in turn.
    const nameKey = getNameKey(material);
    const namesakes = matches.materialsByName.get(nameKey) ?? [];
    const useCount = useCounts.get(nameKey) ?? 0;
    useCounts.set(nameKey, useCount + 1);
    const row = buildRow(material, namesakes.at(useCount) ?? namesakes.at(-1), undefined, target);
    if (!matches.undecidedNames.has(nameKey)) return { ...row, isChosen: matches.askedNames.has(nameKey) };
    const text = 'Many rows are of this type. Edit the one that is your material, or select those to add.';
    return { ...row, isSuggested: false, findings: [...row.findings, { tone: 'neutral' as const, text }] };
  });
  deselectCompetingRows(rows, materials);
  const newRows = rows.filter((row) => row.isSuggested && !row.storedMaterial);
  if (newRows.length > target.freeMaterialCount) for (const row of newRows) row.isSuggested = false;
  return { rows, questions: matches.questions };
}

/** Returns the old and new values of `row` in the order of the target's fields. An empty one that stays empty is left out. */
export function listRowValues(
  row: BlendRow,
  target: BlendTarget,
): (PreviewValue & { definition: InputDefinition })[] {
  return Object.entries(target.definitions).flatMap(([key, definition]) => {
    const reading = row.readings[key];
    const oldValue = row.storedMaterial?.values[key];
    if (!reading || (reading.kind === 'value' && (row.change.values[key] ?? oldValue ?? null) === null))
      return [];
    if (reading.kind === 'value' && !(key in row.change.values)) return [];
    return { ...buildPreviewValue(reading, oldValue, definition), definition };
  });
}

export function isRowChanged({ change, storedMaterial }: BlendRow): boolean {
  if (change.name !== storedMaterial?.name || change.type !== storedMaterial.type) return true;
  if (
    change.analyzedOn &&
    storedMaterial.analyzedOn !== undefined &&
    change.analyzedOn !== storedMaterial.analyzedOn
  )
    return true;
  return Object.entries(change.values).some(([key, value]) => value !== storedMaterial.values[key]);
}
