/** `Object.keys` with the key type preserved. */
export function getKeys<Key extends string>(record: Partial<Record<Key, unknown>>): Key[] {
  return Object.keys(record) as Key[];
}

/** Returns a record that maps each of `keys` to `getValue(key)`. */
export function buildRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> {
  const record = {} as Record<Key, Value>;
  for (const key of keys) record[key] = getValue(key);
  return record;
}
