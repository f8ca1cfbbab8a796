import type { Advice } from '@/lib/display/figures';
import { formatCount } from '@/lib/display/formatNumber';
import type { BlendMaterial, BlendTarget } from '@/lib/import/importTarget';
import { buildPreviewValue, listReadingFindings, type PreviewValue } from '@/lib/import/preview';
import type { Reading } from '@/lib/import/readColumn';
import type { InputDefinition, InputValues } from '@/lib/inputs/inputDefinition';
import { matchMaterials, normalizeName } from './matchMaterials';
import type { ImportedMaterial } from './readMaterials';

/** What the user set for a row of the file. A null `materialId` adds a new material. */
export interface RowEdit {
  name: string;
  type?: string;
  materialId: string | null;
}

export interface BlendRow {
  id: string;
  nameInFile: string;
  storedMaterial?: BlendMaterial;
  /** Rows with the same key fill the same material, so only one of them can be selected. */
  destinationKey: string;
  change: BlendMaterial;
  readings: Record<string, Reading>;
  findings: Advice[];
  isSelectable: boolean;
  isSuggested: boolean;
}

/** Returns the values that `readings` set. A blank clears an analysis value, but keeps the weight. */
function collectValues(readings: Record<string, Reading>, weightKey: string): InputValues<string> {
  const values: InputValues<string> = {};
  for (const [key, reading] of Object.entries(readings)) {
    if (reading.kind === 'value' && (reading.value !== null || key !== weightKey))
      values[key] = reading.value;
  }
  return values;
}

function buildRow(
  material: ImportedMaterial,
  match: BlendMaterial | undefined,
  edit: RowEdit | undefined,
  target: BlendTarget,
): BlendRow {
  const { readings } = material;
  const storedMaterial = edit ? target.materials.find(({ id }) => id === edit.materialId) : match;
  const detectedType = material.isTypeStated ? material.type : (storedMaterial?.type ?? material.type);
  const change = {
    id: storedMaterial?.id ?? null,
    name: edit?.name ?? storedMaterial?.name ?? material.name,
    type: edit?.type ?? detectedType ?? target.types?.at(-1)?.value,
    values: collectValues(readings, target.weightKey),
  };
  const rowFindings = [...material.findings, ...target.checkChange(change)];
  const findings = [...rowFindings, ...Object.values(readings).flatMap(listReadingFindings)];
  return {
    id: String(material.cellIndex),
    nameInFile: material.name,
    storedMaterial,
    destinationKey: change.id ?? `${change.type}:${normalizeName(change.name)}`,
    change,
    readings,
    findings,
    isSelectable: rowFindings.every((finding) => finding.tone !== 'red'),
    isSuggested: material.isSuggested && findings.every((finding) => finding.tone !== 'red'),
  };
}

/** Matches `materials` to those of `target` and checks the result. `edits` are keyed by row id. */
export function buildBlendRows(
  materials: readonly ImportedMaterial[],
  target: BlendTarget,
  edits: Partial<Record<string, RowEdit>> = {},
): BlendRow[] {
  const matches = matchMaterials(materials, target);
  const rows = materials.map((material, index) =>
    buildRow(material, matches[index], edits[material.cellIndex], target),
  );
  const suggestedRows = rows.filter((row) => row.isSuggested);
  const rowCounts = new Map<string, number>();
  for (const { destinationKey } of suggestedRows)
    rowCounts.set(destinationKey, (rowCounts.get(destinationKey) ?? 0) + 1);

  // The file does not say which of several rows for one material is current, so the user chooses.
  for (const row of suggestedRows) {
    const rowCount = rowCounts.get(row.destinationKey) ?? 0;
    if (rowCount === 1) continue;
    row.isSuggested = false;
    row.findings.push({
      tone: 'amber',
      text: `${formatCount(rowCount, 'row')} are for ${row.change.name}. Select one, or edit this one to add it as a new material.`,
    });
  }
  const newRows = rows.filter((row) => row.isSuggested && !row.storedMaterial);
  if (target.materials.length + newRows.length > target.maxMaterialCount) {
    for (const row of newRows) row.isSuggested = false;
  }
  return rows;
}

/** Returns the old and new values of `row` in the order of the target's fields. */
export function listRowValues(
  row: BlendRow,
  target: BlendTarget,
): (PreviewValue & { definition: InputDefinition })[] {
  return Object.entries(target.definitions).flatMap(([key, definition]) => {
    const reading = row.readings[key];
    if (!reading || (reading.kind === 'value' && !(key in row.change.values))) return [];
    return { ...buildPreviewValue(reading, row.storedMaterial?.values[key], definition), definition };
  });
}

export function isRowChanged({ change, storedMaterial }: BlendRow): boolean {
  if (change.name !== storedMaterial?.name || change.type !== storedMaterial.type) return true;
  return Object.entries(change.values).some(([key, value]) => value !== storedMaterial.values[key]);
}
