import { CAST_INPUTS } from '@/lib/features/operations/casts/castInputs';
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
  'Tuyeres and tapholes': [TUYERE_NUMBER_INPUT, ...Object.values(TAPHOLE_INPUTS)],
};
