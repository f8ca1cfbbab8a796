import { convertToStoredUnit, getUnitLabel } from '@/lib/display/units';
import burdenDefaults from '@/lib/features/furnace/burden/burdenDefaults.json';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const SCALE_STEP_INPUT = {
  label: 'Scale step',
  unit: 'kg',
  min: 1,
  max: 500,
  decimals: 0,

  defaultValue: 'Ten kilograms, or twenty pounds',
  help: {
    meaning: 'The smallest change of weight that the stockhouse scales can be set to.',
    source: 'The weigh hopper controller.',
    effect:
      'The weights in a stockhouse instruction are rounded to it, and the slag is recalculated from them.',
  },
} satisfies InputDefinition;

const SCALE_STEP_LB = 20;

/** Returns the default scale step in kg. It is a round number in the user's unit. */
export function getDefaultScaleStep(): number {
  return getUnitLabel('kg') === 'kg' ? burdenDefaults.scaleStepKg : convertToStoredUnit(SCALE_STEP_LB, 'kg');
}
