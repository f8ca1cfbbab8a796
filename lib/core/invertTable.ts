import { interpolateByColumn, type InterpolationTable } from './interpolation';

/** Returns the smallest x at which the non-decreasing `table` reaches `y`, or its last x if it never does. */
export function invertTable(table: InterpolationTable, y: number): number {
  return interpolateByColumn(table, 1, y);
}
