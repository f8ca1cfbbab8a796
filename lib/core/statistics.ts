/** Returns the `percentile` (0 to 100) of the non-empty `values`, interpolated linearly between ranks. */
export function calculatePercentile(values: readonly number[], percentile: number): number {
  const sorted = new Float64Array(values).sort();
  const rank = (percentile / 100) * (sorted.length - 1);
  const lower = sorted[Math.floor(rank)];
  return lower + (sorted[Math.ceil(rank)] - lower) * (rank % 1);
}

export function calculateMedian(values: readonly number[]): number {
  return calculatePercentile(values, 50);
}
