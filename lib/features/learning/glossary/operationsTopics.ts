import { SAMPLE_INPUTS, SPECIFICATION_INPUTS } from '@/lib/features/operations/analyses/sampleInputs';
import { CAST_INPUTS } from '@/lib/features/operations/casts/castInputs';
import { CONVERTER_INPUTS } from '@/lib/features/operations/corrections/converters';
import {
  CORRECTION_COEFFICIENT_INPUTS,
  CORRECTION_INPUTS,
  EXTRA_COKE_INPUT,
} from '@/lib/features/operations/corrections/correctionInputs';
import {
  DAY_INPUTS,
  LADLE_WEIGHT_INPUT,
  MONTHLY_TARGET_INPUTS,
} from '@/lib/features/operations/days/dayInputs';
import { DELAY_INPUTS } from '@/lib/features/operations/delays/delayInputs';
import {
  ALERT_LEAD_INPUT,
  HEARTH_SETTING_INPUTS,
  READING_INPUTS,
} from '@/lib/features/operations/hearth/hearthInputs';
import { TAPHOLE_INPUTS } from '@/lib/features/operations/tapholes/tapholeInputs';
import { TUYERE_NUMBER_INPUT } from '@/lib/features/operations/tuyeres/tuyereInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const OPERATIONS_TOPICS: Record<string, InputDefinition[]> = {
  'Hearth and casts': [
    ...Object.values(READING_INPUTS),
    ...Object.values(HEARTH_SETTING_INPUTS),
    ...Object.values(CAST_INPUTS),
    ALERT_LEAD_INPUT,
  ],
  'Cast analyses': [...Object.values(SAMPLE_INPUTS), ...Object.values(SPECIFICATION_INPUTS)],
  Corrections: [
    ...Object.values(CORRECTION_INPUTS),
    EXTRA_COKE_INPUT,
    ...Object.values(CORRECTION_COEFFICIENT_INPUTS),
    ...Object.values(CONVERTER_INPUTS),
  ],
  'Days and delays': [
    ...Object.values(DAY_INPUTS),
    ...Object.values(MONTHLY_TARGET_INPUTS),
    ...Object.values(DELAY_INPUTS),
    LADLE_WEIGHT_INPUT,
  ],
  'Tuyeres and tapholes': [TUYERE_NUMBER_INPUT, ...Object.values(TAPHOLE_INPUTS)],
};
