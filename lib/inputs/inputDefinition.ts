import type { Unit } from '@/lib/display/unitTable';

/**
 * The single declaration of a numeric input. Its field, validation rule, default, glossary entry,
 * import mapping and report row all read it.
 */
export interface InputDefinition {
  label: string;
  /** The stored unit, which names the quantity. `min`, `max` and `decimals` are in it. Empty for a plain number. */
  unit: Unit;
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
    /** The instrument or document from which a plant reads the value. */
    source: string;
    effect: string;
  };
}

export type InputDefinitions<Key extends string> = Record<Key, InputDefinition>;

/** Stored values. Null is an empty field, which differs from 0. */
export type InputValues<Key extends string> = Record<Key, number | null>;

export type InputRange = Pick<InputDefinition, 'unit' | 'min' | 'max' | 'decimals'>;
