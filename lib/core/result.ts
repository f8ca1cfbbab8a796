/** The outcome of an operation that can fail for a reason that the user can correct. */
export type Result<Value, Failure> = { isOk: true; value: Value } | { isOk: false; error: Failure };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { isOk: true, value };
}

export function createFailure<const Failure>(error: Failure): Result<never, Failure> {
  return { isOk: false, error };
}
