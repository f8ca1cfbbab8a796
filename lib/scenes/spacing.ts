/** Returns `count` values from `first` to `last`, or their mean when `count` is 1. */
export function distributeEvenly(count: number, first: number, last: number): number[] {
  if (count === 1) return [(first + last) / 2];
  return Array.from({ length: count }, (_, index) => first + ((last - first) * index) / (count - 1));
}

/** Returns `count` horizontal unit vectors at equal angles. */
export function listDirections(count: number): (readonly [x: number, z: number])[] {
  return distributeEvenly(count + 1, 0, 2 * Math.PI)
    .slice(1)
    .map((angle) => [Math.cos(angle), Math.sin(angle)]);
}
