import { isDeepStrictEqual } from 'node:util';

const SCALE_FACTORS = [0.5, 0.9, 1.1, 2];

/**
 * Returns the keys of the numbers in `inputs` that do not affect the result of `calculate`. Each is scaled
 * down and up, because a limit acts in one direction only. A 0 is replaced by the scale factor.
 */
export function listIneffectiveKeys(inputs, calculate) {
  const baseline = calculate(inputs);
  const hasEffect = (key) =>
    SCALE_FACTORS.some(
      (factor) => !isDeepStrictEqual(calculate({ ...inputs, [key]: (inputs[key] || 1) * factor }), baseline),
    );
  return Object.keys(inputs).filter((key) => typeof inputs[key] === 'number' && !hasEffect(key));
}

/** Returns the sign of the change of `calculate` when `inputs[key]` rises by 2 %. */
export function getEffectSign(inputs, key, calculate) {
  return Math.sign(calculate({ ...inputs, [key]: 1.02 * inputs[key] }) - calculate(inputs));
}
