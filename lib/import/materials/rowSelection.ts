import { sumBy } from '@/lib/core/arithmetic';
import { formatCount } from '@/lib/display/formatNumber';
import type { BlendMaterial, BlendTarget, MaterialChange } from '@/lib/import/importTarget';
import type { RowSelection } from '@/lib/import/preview';
import type { BlendRow } from './buildBlendRows';

const WHOLE_BLEND_TOLERANCE_PCT = 0.5;

/** Returns the selected rows, at most one for each material. */
export function listSelectedRows(rows: readonly BlendRow[], selection: RowSelection = {}): BlendRow[] {
  const selectedRows = rows.filter((row) => row.isSelectable && (selection[row.id] ?? row.isSuggested));
  return [...new Map(selectedRows.map((row) => [row.destinationKey, row])).values()];
}

/** Returns `selection` with `row` set to `isSelected`, and every other row for its material cleared. */
export function selectRow(
  rows: readonly BlendRow[],
  selection: RowSelection,
  row: BlendRow,
  isSelected: boolean,
): RowSelection {
  const competingRows = rows.filter(({ destinationKey }) => destinationKey === row.destinationKey);
  return {
    ...selection,
    ...Object.fromEntries(competingRows.map(({ id }) => [id, false])),
    [row.id]: isSelected,
  };
}

/** Returns a selection of the row with the latest date for each material that has several dated rows. */
export function selectLatestRows(rows: readonly BlendRow[]): RowSelection {
  const datedRows = rows.filter((row) => row.isSelectable && row.change.analyzedOn);
  const rowsByDestination = new Map<string, BlendRow[]>();
  for (const row of datedRows) {
    const competingRows = rowsByDestination.get(row.destinationKey) ?? [];
    competingRows.push(row);
    rowsByDestination.set(row.destinationKey, competingRows);
  }
  const selection: RowSelection = {};
  for (const competingRows of rowsByDestination.values()) {
    const latestDay = competingRows
      .map((row) => row.change.analyzedOn)
      .sort()
      .at(-1);
    const latestRows = competingRows.filter((row) => row.change.analyzedOn === latestDay);
    if (competingRows.length === 1 || latestRows.length > 1) continue;
    for (const row of competingRows) selection[row.id] = row === latestRows[0];
  }
  return selection;
}

/** Returns the materials in use that no row of the file is for. A file without weights leaves none out. */
export function listOmittedMaterials(rows: readonly BlendRow[], target: BlendTarget): BlendMaterial[] {
  const { materials, weightKey } = target;
  if (!rows.some(({ change }) => change.values[weightKey])) return [];
  const listedIds = new Set(rows.map(({ change }) => change.id));
  return materials.filter(
    ({ id, values }) => !listedIds.has(id) && weightKey in values && values[weightKey] !== 0,
  );
}

/** Returns whether `changes` are the shares of a whole blend, which leave no room for another material. */
export function isWholeBlend(
  changes: readonly BlendMaterial[],
  { definitions, weightKey }: BlendTarget,
): boolean {
  const totalPct = sumBy(changes, ({ values }) => values[weightKey] ?? 0);
  return definitions[weightKey].unit === '%' && Math.abs(totalPct - 100) <= WHOLE_BLEND_TOLERANCE_PCT;
}

/** Returns the message for `changes` that add more materials than `target` holds, or null. */
export function checkMaterialCount(
  changes: readonly BlendMaterial[],
  { freeMaterialCount }: BlendTarget,
): string | null {
  const excessCount = changes.filter(({ id }) => id === null).length - freeMaterialCount;
  return excessCount > 0
    ? `There is room for ${formatCount(freeMaterialCount, 'more material')}. Deselect ${formatCount(excessCount, 'new one')}.`
    : null;
}

/** Gives a new material `newId`, because an update of a stored record must not create an id itself. */
export function identifyChange(change: BlendMaterial, newId: string): MaterialChange {
  return { ...change, id: change.id ?? newId, isNew: change.id === null };
}
