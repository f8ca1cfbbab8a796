/** Options for `fc.assert` that make a property test repeatable and quick. */
export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 100 };
