/**
 * The single declaration of a numeric input. Its field, validation rule, default, glossary entry,
 * import mapping and report row all read it.
 */
export interface InputDefinition {
  label: string;
  /** Empty for a dimensionless value. */
  unit: string;
  min: number;
  max: number;
  /** Precision of displayed defaults and results. A typed value keeps its own precision. */
  decimals: number;
  isInteger?: boolean;
  /** A value far from a default of at least this size is queried as a slipped digit. */
  queryThreshold?: number;
  /** A constant default, or the user-facing description of a default that the feature derives. */
  defaultValue: number | string;
  /** Header names that an imported file may use, in addition to `label`. */
  aliases?: readonly string[];
  help: {
    meaning: string;
    /** Where a plant gets the value. */
    source: string;
    effect: string;
  };
}

export type InputDefinitions<Key extends string> = Record<Key, InputDefinition>;

/** Stored values. Null is an empty field, which differs from 0. */
export type InputValues<Key extends string> = Record<Key, number | null>;
