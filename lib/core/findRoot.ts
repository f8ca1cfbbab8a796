/** Narrows the interval to about 1e-12 of its width. */
const BISECTION_COUNT = 40;

/** Returns the x from `min` to `max` at which the increasing `getResidual` is 0, or null if there is none. */
export function findRoot(
  getResidual: (x: number) => number,
  min: number,
  max: number,
  bisectionCount = BISECTION_COUNT,
): number | null {
  if (getResidual(min) > 0 || getResidual(max) < 0) return null;
  let lower = min;
  let upper = max;
  for (let iteration = 0; iteration < bisectionCount; iteration += 1) {
    const middle = (lower + upper) / 2;
    if (getResidual(middle) < 0) lower = middle;
    else upper = middle;
  }
  return (lower + upper) / 2;
}
