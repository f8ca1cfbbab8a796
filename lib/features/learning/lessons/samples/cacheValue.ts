/** Returns a function that calls `calculateValue` on first use and reuses its value afterward. */
export function cacheValue<Value extends object>(calculateValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= calculateValue());
}
