import { divideOrNull, sumBy } from './arithmetic';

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

export function calculateMean(values: readonly number[]): number | null {
  return divideOrNull(
    sumBy(values, (value) => value),
    values.length,
  );
}

export interface WeightedValue {
  value: number;
  /** An unknown weight counts as the mean of the known ones. */
  weight: number | null;
}

export function calculateWeightedMean(items: readonly WeightedValue[]): number | null {
  let [weightedSum, weightSum, weightCount, unweightedSum] = [0, 0, 0, 0];
  for (const { value, weight } of items) {
    if (weight === null) unweightedSum += value;
    else {
      weightedSum += value * weight;
      weightSum += weight;
      weightCount += 1;
    }
  }
  if (weightSum === 0) return calculateMean(items.map(({ value }) => value));
  const meanWeight = weightSum / weightCount;
  return (weightedSum + meanWeight * unweightedSum) / (meanWeight * items.length);
}

const MIN_SPREAD_COUNT = 3;

/** Returns the sample standard deviation (n − 1) of at least three `values`. */
export function calculateStandardDeviation(values: readonly number[]): number | null {
  if (values.length < MIN_SPREAD_COUNT) return null;
  const mean = calculateMean(values) ?? 0;
  return Math.sqrt(sumBy(values, (value) => (value - mean) ** 2) / (values.length - 1));
}

/** A smaller sum of squared deviations is the rounding error of constant values. */
const MIN_SUM_OF_SQUARES = 1e-12;

/** Returns Pearson's correlation of `pairs`, or null when either value is constant. */
export function calculateCorrelation(pairs: readonly { x: number; y: number }[]): number | null {
  const meanX = sumBy(pairs, ({ x }) => x) / pairs.length;
  const meanY = sumBy(pairs, ({ y }) => y) / pairs.length;
  const [spreadX, spreadY] = [
    sumBy(pairs, ({ x }) => (x - meanX) ** 2),
    sumBy(pairs, ({ y }) => (y - meanY) ** 2),
  ];
  if (Math.min(spreadX, spreadY) < MIN_SUM_OF_SQUARES) return null;
  return sumBy(pairs, ({ x, y }) => (x - meanX) * (y - meanY)) / Math.sqrt(spreadX * spreadY);
}
