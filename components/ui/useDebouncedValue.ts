import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns `value` once it has not changed for `delayMs`, and its previous value until then.
 * A deeply equal `value` keeps the previous identity.
 */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const applyValue = (): void => setDebouncedValue((previous) => replaceEqualDeep(previous, value));
    const timeoutId = setTimeout(applyValue, delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return debouncedValue;
}
