import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const TUYERE_NUMBER_INPUT: InputDefinition = {
  label: 'Tuyere number',
  unit: '',
  min: 1,
  max: 99,
  decimals: 0,
  isInteger: true,
  defaultValue: 'The tuyere that you tapped',
  help: {
    meaning: 'Which tuyere the observation is of. The plan view numbers them clockwise from the top.',
    source: 'The number painted at the tuyere stock.',
    effect:
      'Its history, and which tuyeres count as neighbours. It cannot exceed the furnace’s tuyere count.',
  },
};
