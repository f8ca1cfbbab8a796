import { EXCHANGE_RATE_INPUT, PRICE_INPUTS } from '@/lib/features/projects/pricing/pricingInputs';
import {
  REPAIR_CAPACITY_INPUT,
  REPAIR_ESTIMATE_INPUT,
  REPAIR_INPUTS,
} from '@/lib/features/projects/repairs/repairInputs';
import { TASK_INPUTS } from '@/lib/features/projects/schedule/taskInputs';
import {
  BURDEN_MIX_INPUTS,
  CAPACITY_INPUT,
  FLOW_INPUTS,
  RATE_INPUTS,
} from '@/lib/features/projects/studies/capacityInputs';
import { DESIGN_INPUTS } from '@/lib/features/projects/studies/designInputs';
import { FACILITY_SIZE_INPUTS, FACILITY_VALUE_INPUTS } from '@/lib/features/projects/studies/facilityInputs';
import { BUDGET_INPUTS, SITE_INPUTS, TOTAL_INPUTS } from '@/lib/features/projects/studies/studyInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const PROJECTS_GLOSSARY: Record<string, InputDefinition[]> = {
  'Project capacity': [
    CAPACITY_INPUT,
    ...Object.values({ ...BURDEN_MIX_INPUTS, ...RATE_INPUTS, ...FLOW_INPUTS }),
  ],
  'Project facilities': Object.values({
    ...DESIGN_INPUTS,
    ...FACILITY_SIZE_INPUTS,
    ...FACILITY_VALUE_INPUTS,
  }),
  'Project totals': [
    ...Object.values({ ...BUDGET_INPUTS, ...PRICE_INPUTS, ...SITE_INPUTS, ...TOTAL_INPUTS }),
    EXCHANGE_RATE_INPUT,
  ],
  'Schedules and repairs': [
    ...Object.values({ ...TASK_INPUTS, ...REPAIR_INPUTS }),
    REPAIR_CAPACITY_INPUT,
    REPAIR_ESTIMATE_INPUT,
  ],
};
