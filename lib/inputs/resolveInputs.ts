import { buildRecord, getKeys } from '@/lib/core/records';
import type { InputValues } from './inputDefinition';

/** Returns `values` with each null replaced by its entry in `defaults`. */
export function resolveInputs<Key extends string>(
  values: InputValues<NoInfer<Key>>,
  defaults: Record<Key, number>,
): Record<Key, number> {
  return buildRecord(getKeys(defaults), (key) => values[key] ?? defaults[key]);
}
