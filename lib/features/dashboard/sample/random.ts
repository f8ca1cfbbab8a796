import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns the next seeded value from `min` to `max`. */
export type Random = (min: number, max: number) => number;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first values of a small seed are close to each other.
  generator.jump();
  return (min, max) => min + (max - min) * uniformFloat64(generator);
}

/** Returns a bell-shaped deviation from 0 with `standardDeviation`, and at most three times that. */
export function drawNoise(random: Random, standardDeviation: number): number {
  return (random(-1, 1) + random(-1, 1) + random(-1, 1)) * standardDeviation;
}

/** Returns `count` values with a standard deviation of 1, of which each keeps `persistence` (0 to 1) of the one before. */
export function drawDrift(random: Random, count: number, persistence: number): number[] {
  let value = 0;
  return Array.from({ length: count }, () => {
    value = persistence * value + drawNoise(random, Math.sqrt(1 - persistence ** 2));
    return value;
  });
}
