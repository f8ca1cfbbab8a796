import { formatCount } from '@/lib/display/formatNumber';
import type { BlendMaterial, BlendTarget } from '@/lib/import/importTarget';
import type { RowSelection } from '@/lib/import/preview';
import type { BlendRow } from './buildBlendRows';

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

/** Returns the message for `changes` that add more materials than `target` holds, or null. */
export function checkMaterialCount(changes: readonly BlendMaterial[], target: BlendTarget): string | null {
  const freeCount = Math.max(0, target.maxMaterialCount - target.materials.length);
  const excessCount = changes.filter(({ id }) => id === null).length - freeCount;
  return excessCount > 0
    ? `The limit is ${target.maxMaterialCount} materials. Deselect ${formatCount(excessCount, 'new one')}.`
    : null;
}
