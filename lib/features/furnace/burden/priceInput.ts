import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const PRICE_INPUT: InputDefinition = {
  label: 'Price',
  unit: '/t',
  min: 0,
  max: 1_000_000_000,
  decimals: 0,
  defaultValue: 'None: no typical price holds for your plant',
  help: {
    meaning:
      'The cost of one tonne as it is weighed into the furnace, moisture included. Injected fuels are per dry tonne.',
    source:
      'The cost office. Include freight and screening losses, and use the works cost of your own sinter and coke.',
    effect: 'The cost per tonne of hot metal and the cheapest charge.',
  },
};
