import { getKeys } from '@/lib/core/records';
import type { Advice } from '@/lib/display/figures';
import { formatEnteredQuantity, formatQuantity } from '@/lib/display/formatNumber';
import type { InputDefinition, InputDefinitions, InputValues } from './inputDefinition';

const MIN_PLAUSIBLE_RATIO = 0.5;
const MAX_PLAUSIBLE_RATIO = 1.5;

/** Returns the limits of half and 1.5 times `expectedValue`. Evidence level: assumption. */
export function getPlausibleBand(expectedValue: number): { greenMin: number; greenMax: number } {
  return { greenMin: MIN_PLAUSIBLE_RATIO * expectedValue, greenMax: MAX_PLAUSIBLE_RATIO * expectedValue };
}

export function isPlausible(value: number, expectedValue: number): boolean {
  const { greenMin, greenMax } = getPlausibleBand(expectedValue);
  return value >= greenMin && value <= greenMax;
}

/** Returns the query for a `value` that is implausibly far from `defaultValue`, or null. Fields and import share it. */
export function findImplausibility(
  definition: InputDefinition,
  value: number | null,
  defaultValue: number | null,
): string | null {
  const { queryThreshold = Infinity, decimals, unit } = definition;
  if (
    value === null ||
    defaultValue === null ||
    defaultValue < queryThreshold ||
    isPlausible(value, defaultValue)
  )
    return null;
  return `${formatEnteredQuantity(value, { decimals, unit })} is far from the expected ${formatQuantity(defaultValue, decimals, unit)}.`;
}

/** Returns the query for the first implausible one of `values`, with its label, or null. */
export function findImplausibleInput<Key extends string>(
  definitions: InputDefinitions<Key>,
  values: InputValues<NoInfer<Key>>,
  defaults: Record<NoInfer<Key>, number>,
): Advice | null {
  for (const key of getKeys(definitions)) {
    const query = findImplausibility(definitions[key], values[key], defaults[key]);
    if (query)
      return { tone: 'amber', text: `${definitions[key].label}: ${query} Check the value and the type.` };
  }
  return null;
}
