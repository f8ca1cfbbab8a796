/** Epoch milliseconds. It includes `startMs` and excludes `endMs`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function isInTimeRange(atMs: number, { startMs, endMs }: TimeRange): boolean {
  return atMs >= startMs && atMs < endMs;
}

/** Returns the milliseconds that two ranges have in common. */
export function calculateOverlap(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

export function extendTimeRange({ startMs, endMs }: TimeRange, marginMs: number): TimeRange {
  return { startMs: startMs - marginMs, endMs: endMs + marginMs };
}

/** Returns, for each of the consecutive `ranges`, those of `items` whose time is in it. */
export function groupByTimeRange<Item>(
  ranges: readonly TimeRange[],
  items: readonly Item[],
  getTime: (item: Item) => number,
): Item[][] {
  const groups = ranges.map((): Item[] => []);
  for (const item of items) {
    const atMs = getTime(item);
    const index = findRangeIndex(ranges, atMs);
    if (index < ranges.length && atMs >= ranges[index].startMs) groups[index].push(item);
  }
  return groups;
}

/** Returns, for each of the consecutive `ranges`, those of `items` that overlap it or end at its start. */
export function groupByOverlap<Item extends TimeRange>(
  ranges: readonly TimeRange[],
  items: readonly Item[],
): Item[][] {
  const groups = ranges.map((): Item[] => []);
  for (const item of items) {
    for (
      let index = findRangeIndex(ranges, item.startMs);
      index < ranges.length && ranges[index].startMs <= item.endMs;
      index += 1
    )
      groups[index].push(item);
  }
  return groups;
}

/** Returns the index of the first of the sorted `ranges` that ends after `atMs`, or their count. */
function findRangeIndex(ranges: readonly TimeRange[], atMs: number): number {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (ranges[middle].endMs <= atMs) low = middle + 1;
    else high = middle;
  }
  return low;
}
