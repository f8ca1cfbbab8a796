import { NO_DEFAULT_TEXT } from '@/lib/features/furnace/heat-balance/calibrationInputs';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';

const BLAST_FLOW = { unit: 'Nm³/min', min: 10, max: 15_000, decimals: 0 } as const;

export const DELAY_INPUTS: InputDefinitions<'flowNm3min' | 'normalFlowNm3min'> = {
  flowNm3min: {
    ...BLAST_FLOW,
    label: 'Reduced blast',
    defaultValue: NO_DEFAULT_TEXT,
    help: {
      meaning: 'The mean blast volume while the blast was reduced.',
      source: 'The cold blast meter.',
      effect: 'The lower it is, the more hours the delay counts as lost.',
    },
  },
  normalFlowNm3min: {
    ...BLAST_FLOW,
    label: 'Normal blast',
    queryThreshold: 1,
    defaultValue: 'The rated blast of the furnace',
    help: {
      meaning: 'The blast volume at which the furnace runs without a delay.',
      source: 'The cold blast meter on a good day.',
      effect: 'A reduced blast is measured against it. Once entered, it also fills in a day’s wind rate.',
    },
  },
};
