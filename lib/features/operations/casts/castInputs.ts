import type { InputDefinitions } from '@/lib/inputs/inputDefinition';

export const CAST_INPUTS: InputDefinitions<'ironT' | 'slagT'> = {
  ironT: {
    label: 'Iron weight',
    queryThreshold: 1,
    unit: 't',
    min: 0,
    max: 4000,
    decimals: 0,
    defaultValue: 'Iron flow × cast duration',
    help: {
      meaning: 'The hot metal tapped in one cast.',
      source: 'The ladle or torpedo weighbridge. You can enter it hours later.',
      effect: 'It replaces the estimate in the hearth balance and in the shift handover.',
    },
  },
  slagT: {
    label: 'Slag weight',
    queryThreshold: 1,
    unit: 't',
    min: 0,
    max: 2000,
    decimals: 0,
    defaultValue: 'Slag flow × slag running time',
    help: {
      meaning: 'The slag tapped in one cast.',
      source: 'The granulation plant’s weigher, or the number of slag pots filled.',
      effect: 'It replaces the estimate in the hearth balance and in the shift handover.',
    },
  },
};
