/** A calculated value that the user can override. */
export interface DerivedValue {
  /** The value without its own override. It follows the overrides of what it is derived from. */
  calculated: number;
  value: number;
}

/** Null keeps the calculated value. */
export type Overrides<Key extends string> = Record<Key, number | null>;

export function applyOverride(calculated: number, override: number | null): DerivedValue {
  return { calculated, value: override ?? calculated };
}
