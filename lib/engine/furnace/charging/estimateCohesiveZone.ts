import { interpolateLinear } from '@/lib/core/interpolation';
import type { ChargeMixes } from './chargeMixes';
import { listOreFractions, type BurdenDistribution } from './simulateBurdenDistribution';

export type CohesiveShape = 'invertedV' | 'w' | 'flat' | 'v';

export interface CohesiveZone {
  shape: CohesiveShape;
  /** The logarithm of each radial cell's gas flow per unit of ore, relative to a uniform charge. */
  relativeHeights: number[];
}

/** The heat demand of a column of coke alone, as an equivalent ore fraction. */
const COKE_HEAT_DEMAND = 0.25;
/** The standard deviation of radial heat spread, as a fraction of the radius. */
const SPREAD_FRACTION = 0.15;
/** The smallest difference of relative height that counts as a peak. */
const MIN_PEAK_HEIGHT = 0.15;

function smoothRadially(values: number[]): number[] {
  const weights = values.map((_, distance) =>
    Math.exp(-0.5 * (distance / values.length / SPREAD_FRACTION) ** 2),
  );
  return values.map((_, cell) => {
    let total = 0;
    let totalWeight = 0;
    for (let otherCell = 0; otherCell < values.length; otherCell += 1) {
      const weight = weights[Math.abs(otherCell - cell)];
      total += weight * values[otherCell];
      totalWeight += weight;
    }
    return total / totalWeight;
  });
}

function classifyShape(heights: number[]): CohesiveShape {
  const lowestHeight = Math.min(...heights);
  const hasCenterPeak = heights[0] - lowestHeight > 2 * MIN_PEAK_HEIGHT;
  const hasWallPeak = heights[heights.length - 1] - lowestHeight > MIN_PEAK_HEIGHT;
  if (hasCenterPeak) return hasWallPeak ? 'w' : 'invertedV';
  return hasWallPeak ? 'v' : 'flat';
}

/**
 * Returns an indicative cohesive zone, which stands higher where there is more gas per unit of ore.
 * Evidence level: practice, and unvalidated.
 */
export function estimateCohesiveZone(
  distribution: BurdenDistribution,
  { coke, ore }: ChargeMixes,
): CohesiveZone {
  const getGasPerOre = (oreFraction: number): number =>
    1 /
    Math.sqrt(interpolateLinear(coke.resistancePerM, ore.resistancePerM, oreFraction)) /
    (oreFraction + COKE_HEAT_DEMAND);
  const uniformGasPerOre = getGasPerOre(ore.volumeM3 / (ore.volumeM3 + coke.volumeM3));
  const relativeHeights = smoothRadially(
    listOreFractions(distribution).map((oreFraction) =>
      Math.log(getGasPerOre(oreFraction) / uniformGasPerOre),
    ),
  );
  return { shape: classifyShape(relativeHeights), relativeHeights };
}
