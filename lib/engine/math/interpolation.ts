/** Points as `[x, y]`, in ascending order of x. */
export type InterpolationTable = readonly (readonly [number, number])[];

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Interpolates `table` linearly at `x`, and holds the end values outside it. */
export function interpolateTable(table: InterpolationTable, x: number): number {
  const upperIndex = table.findIndex((point) => point[0] >= x);
  if (upperIndex === 0) return table[0][1];
  if (upperIndex === -1) return table[table.length - 1][1];
  const [lowerX, lowerY] = table[upperIndex - 1];
  const [upperX, upperY] = table[upperIndex];
  return interpolateLinear(lowerY, upperY, (x - lowerX) / (upperX - lowerX));
}
