export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds `value` exactly as `formatNumber` displays it. */
export function roundToDecimals(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/** Returns the multiple of `step` that is nearest to `value`. */
export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Returns the quotient, or null for a `divisor` of 0. */
export function divideOrNull(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : dividend / divisor;
}
