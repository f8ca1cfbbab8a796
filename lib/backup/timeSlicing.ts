import {
  unstable_LowPriority as LowPriority,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

/** Leaves room in a 16 ms frame for the item that crosses the limit. */
const TIME_SLICE_MS = 4;

/** Maps `items` in order, and yields to the event loop after each `TIME_SLICE_MS` of work. */
export async function mapInTimeSlices<Item, Value>(
  items: Iterable<Item>,
  mapItem: (item: Item, index: number) => Value,
): Promise<Value[]> {
  const values: Value[] = [];
  let sliceStartTime = performance.now();
  for (const item of items) {
    values.push(mapItem(item, values.length));
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    // A timer would wait for the next display frame on a phone. React's scheduler does not.
    await new Promise<void>((resolve) => scheduleCallback(LowPriority, () => resolve()));
    sliceStartTime = performance.now();
  }
  return values;
}

/** Yields consecutive views of `bytes`, each of at most `chunkBytes`. */
export function* splitChunks(bytes: Uint8Array, chunkBytes: number): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += chunkBytes)
    yield bytes.subarray(offset, offset + chunkBytes);
}
