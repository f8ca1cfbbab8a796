/**
 * Options for `fc.assert` that make a property test repeatable and quick. A case without a result calls
 * `fc.pre(false)`: it does not count towards `numRuns`, and the test fails when too few cases remain.
 */
export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 100 };
