/** A calculated value that the user can replace. Every later calculation reads `value`. */
export interface Overridable {
  value: number;
  /** The value without its own override. It follows the overrides of what it is derived from. */
  calculatedValue: number;
  isOverridden: boolean;
}

/** The entered values by key. A null entry selects the calculated value. */
export type Overrides<Key extends string> = Record<Key, number | null>;

export function applyOverride(calculatedValue: number, override: number | null): Overridable {
  return { value: override ?? calculatedValue, calculatedValue, isOverridden: override !== null };
}
