/** `values` holds at least one number. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middle = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middle)] + sortedValues[Math.ceil(middle)]) / 2;
}
