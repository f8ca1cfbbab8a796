/** Returns 1 to `count`: the numbers of a furnace's tuyeres or tapholes. */
export function listUnitNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}
