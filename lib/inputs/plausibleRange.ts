import { formatEnteredQuantity, formatRange } from '@/lib/display/formatNumber';
import type { InputDefinition } from './inputDefinition';

/** The values of a measurement that need no confirmation. */
export interface PlausibleRange {
  min: number;
  max: number;
}

/** Returns a query for a measurement far outside its expected range. See `findImplausibility`. */
export function findRangeImplausibility(
  definition: InputDefinition,
  value: number | null,
  { min, max }: PlausibleRange,
): string | null {
  if (value === null || (value >= min && value <= max)) return null;
  const { decimals, unit } = definition;
  return `${formatEnteredQuantity(value, definition)} is outside the expected ${formatRange(min, max, decimals, unit)}.`;
}
