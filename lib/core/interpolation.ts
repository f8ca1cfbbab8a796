/** Points as `[x, y]`, in ascending order of x. */
export type InterpolationTable = readonly (readonly [number, number])[];

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/**
 * Returns the other coordinate at the first point where column `keyIndex` of `table` reaches `key`.
 * That column must not decrease. Outside the table, the end values hold.
 */
function interpolateByColumn(table: InterpolationTable, keyIndex: 0 | 1, key: number): number {
  let upperIndex = 0;
  let endIndex = table.length;
  while (upperIndex < endIndex) {
    const middleIndex = (upperIndex + endIndex) >>> 1;
    if (table[middleIndex][keyIndex] >= key) endIndex = middleIndex;
    else upperIndex = middleIndex + 1;
  }

  const valueIndex = 1 - keyIndex;
  if (upperIndex === 0) return table[0][valueIndex];
  const lower = table[upperIndex - 1];
  if (upperIndex === table.length) return lower[valueIndex];
  const upper = table[upperIndex];
  const fraction = (key - lower[keyIndex]) / (upper[keyIndex] - lower[keyIndex]);
  return interpolateLinear(lower[valueIndex], upper[valueIndex], fraction);
}

/** Interpolates `table` linearly at `x`, and holds the end values outside it. */
export function interpolateTable(table: InterpolationTable, x: number): number {
  return interpolateByColumn(table, 0, x);
}

/** Returns the smallest x at which the non-decreasing `table` reaches `y`, or its last x if it never does. */
export function invertTable(table: InterpolationTable, y: number): number {
  return interpolateByColumn(table, 1, y);
}
