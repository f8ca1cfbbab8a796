import type { InputDefinition } from '@/lib/inputs/inputDefinition';

type InputRange = Pick<InputDefinition, 'unit' | 'min' | 'max' | 'decimals' | 'isInteger' | 'aliases'>;

/** Returns a function that declares inputs whose value a plant gets from `source`. */
export function createInputFactory(
  source: string,
): (
  label: string,
  range: InputRange,
  defaultValue: InputDefinition['defaultValue'],
  meaning: string,
  effect: string,
) => InputDefinition {
  return (label, range, defaultValue, meaning, effect) => ({
    ...range,
    label,
    defaultValue,
    help: { meaning, source, effect },
  });
}
