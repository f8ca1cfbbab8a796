/** Receives the finished share, 0 to 1. It can yield to the UI, and rejects to cancel. */
export type FractionListener = (fraction: number) => Promise<void> | undefined;

/** Calls `mapBatch` on each `batchSize` of `items` in turn, and reports progress before each. */
export async function mapInBatches<Item, Value>(
  items: readonly Item[],
  batchSize: number,
  mapBatch: (batch: Item[], startIndex: number) => Value | Promise<Value>,
  onFraction?: FractionListener,
): Promise<Value[]> {
  const values: Value[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    await onFraction?.(startIndex / items.length);
    values.push(await mapBatch(items.slice(startIndex, startIndex + batchSize), startIndex));
  }
  return values;
}
