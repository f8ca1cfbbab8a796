import burdenDefaults from '@/lib/features/furnace/burden/burdenDefaults.json';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const SCALE_STEP_INPUT = {
  label: 'Scale step',
  unit: 'kg',
  min: 1,
  max: 500,
  decimals: 0,
  isInteger: true,
  defaultValue: burdenDefaults.scaleStepKg,
  help: {
    meaning: 'The smallest change of weight that the stockhouse scales can be set to.',
    source: 'The weigh hopper controller.',
    effect:
      'The weights in a stockhouse instruction are rounded to it, and the slag is recalculated from them.',
  },
} satisfies InputDefinition;
