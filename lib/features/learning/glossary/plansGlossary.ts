import {
  BLOW_DOWN_SPECIFIC_INPUTS,
  GAS_READING_INPUTS,
} from '@/lib/features/planners/blow-down/blowDownInputs';
import { ACTUAL_BLAST_INPUT, BLOW_IN_SPECIFIC_INPUTS } from '@/lib/features/planners/blow-in/blowInInputs';
import { OVERRIDE_INPUTS } from '@/lib/features/planners/common/overrideInputs';
import { PLAN_INPUTS } from '@/lib/features/planners/common/planInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const PLANS_GLOSSARY: Record<string, InputDefinition[]> = {
  Planners: [...Object.values(PLAN_INPUTS), ...Object.values(OVERRIDE_INPUTS)],
  'Blow-in': [...Object.values(BLOW_IN_SPECIFIC_INPUTS), ACTUAL_BLAST_INPUT],
  'Blow-down': [...Object.values(BLOW_DOWN_SPECIFIC_INPUTS), ...Object.values(GAS_READING_INPUTS)],
};
