/** A derived value that the user can override. */
export interface Estimate {
  /** The value without its own override. It follows the overrides of what it is derived from. */
  calculated: number;
  value: number;
}

export function applyOverride(calculated: number, override: number | null): Estimate {
  return { calculated, value: override ?? calculated };
}
