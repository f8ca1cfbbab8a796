import type { Update, UpdateValue } from '@/lib/storage/recordSource';

type Fields = Record<string, unknown>;

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isRecordList(value: unknown): value is Fields[] {
  return Array.isArray(value) && value.every(isObject);
}

function revertValue(current: unknown, before: unknown, after: unknown): unknown {
  if (before === after) return current;
  if (isRecordList(current) && isRecordList(before) && isRecordList(after)) {
    return current.flatMap((record) => {
      const [oldRecord, newRecord] = [before, after].map((list) => list.find(({ id }) => id === record.id));
      if (!newRecord) return record;
      return oldRecord ? revertValue(record, oldRecord, newRecord) : [];
    });
  }
  if (!isObject(current) || !isObject(before) || !isObject(after)) return before;
  const entries = Object.keys(current).map((key) => [
    key,
    revertValue(current[key], before[key], after[key]),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/**
 * Returns `current` with each field that differs between `before` and `after` back at its value in
 * `before`, and without the list records that `after` added. Every other field keeps its current value.
 */
function revertChanges<Value>(current: Value, before: Value, after: Value): Value {
  return revertValue(current, before, after) as Value;
}

/** Applies `update` to a stored value whose last known state is `snapshot`, and returns the function that undoes it. */
export function applyUndoably<Value>(
  snapshot: Value,
  updateValue: UpdateValue<Value>,
  update: Update<Value>,
): () => void {
  const updated = update(snapshot);
  updateValue(update);
  return () => updateValue((current) => revertChanges(current, snapshot, updated));
}
