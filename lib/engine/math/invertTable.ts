import { interpolateTable, type InterpolationTable } from './interpolation';

/** Returns the smallest x at which the non-decreasing `table` reaches `y`, or its last x if it never does. */
export function invertTable(table: InterpolationTable, y: number): number {
  const upperIndex = table.findIndex((point) => point[1] >= y);
  const segment =
    upperIndex === -1 ? table.slice(-1) : table.slice(Math.max(0, upperIndex - 1), upperIndex + 1);
  return interpolateTable(
    segment.map((point) => [point[1], point[0]]),
    y,
  );
}
