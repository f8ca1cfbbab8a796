import fc from 'fast-check';

const STEP_COUNT = 1000;

function createValueArbitrary({ min, max, isInteger }) {
  const interiorValue = isInteger
    ? fc.integer({ min, max })
    : fc.nat(STEP_COUNT).map((step) => min + ((max - min) * step) / STEP_COUNT);
  return fc.oneof(fc.constant(min), fc.constant(max), interiorValue);
}

/** Returns stored values for `definitions`: mostly empty, otherwise at a limit or anywhere in the range. */
export function createInputsArbitrary(definitions) {
  const entries = Object.entries(definitions).map(([key, definition]) => [
    key,
    fc.oneof(
      { weight: 4, arbitrary: fc.constant(null) },
      { weight: 1, arbitrary: createValueArbitrary(definition) },
    ),
  ]);
  return fc.record(Object.fromEntries(entries));
}

/** Returns the path of every NaN or infinite number inside `value`. */
export function listNonFinitePaths(value, path = '') {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [path];
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => listNonFinitePaths(child, `${path}.${key}`));
}
