/** Points as `[x, y]`, in ascending order of x. */
export type InterpolationTable = readonly (readonly [number, number])[];

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Interpolates `table` linearly at `x`, and holds the end values outside it. */
export function interpolateTable(table: InterpolationTable, x: number): number {
  if (x <= table[0][0]) return table[0][1];
  // Scenes call this per vertex. Without a JIT, an indexed loop is several times faster than `findIndex`.
  for (let index = 1; index < table.length; index += 1) {
    const upper = table[index];
    if (x <= upper[0]) {
      const lower = table[index - 1];
      return interpolateLinear(lower[1], upper[1], (x - lower[0]) / (upper[0] - lower[0]));
    }
  }
  return table[table.length - 1][1];
}
