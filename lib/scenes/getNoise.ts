/** Returns a repeatable pseudo-random number in [0, 1) for each pair of `index` and `channel`. */
export function getNoise(index: number, channel: number): number {
  const value = Math.sin(127.1 * index + 311.7 * channel + 1) * 43_758.5453;
  return value - Math.floor(value);
}
