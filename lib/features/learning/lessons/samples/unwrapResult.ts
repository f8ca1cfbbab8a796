import type { Result } from '@/lib/core/result';

/** Returns the value of a calculation on fixed sample inputs, for which a failure is a programming error. */
export function unwrapResult<Value>(result: Result<Value, unknown>): Value {
  if (!result.isOk) throw new Error(`A sample calculation failed: ${JSON.stringify(result.error)}`);
  return result.value;
}
