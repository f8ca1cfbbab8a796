import type { Result } from '@/lib/core/result';

/** Returns the value of a calculation on fixed sample inputs, for which a failure is a programming error. */
export function unwrapResult<Value>(result: Result<Value, unknown>): Value {
  if (!result.isOk) throw new Error(`A sample calculation failed: ${JSON.stringify(result.error)}`);
  return result.value;
}

/** Returns a function that calls `calculateValue` on first use and reuses its value afterward. */
export function cacheValue<Value extends object>(calculateValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= calculateValue());
}
