import {
  BLOW_DOWN_SPECIFIC_INPUTS,
  GAS_READING_INPUTS,
} from '@/lib/features/planners/blow-down/blowDownInputs';
import { ACTUAL_BLAST_INPUT, BLOW_IN_SPECIFIC_INPUTS } from '@/lib/features/planners/blow-in/blowInInputs';
import { OVERRIDE_INPUTS } from '@/lib/features/planners/common/overrideInputs';
import { PLAN_INPUTS } from '@/lib/features/planners/common/planInputs';
import { CBAM_INPUTS, LEGAL_INPUTS, LOCATION_INPUTS } from '@/lib/features/plants/carbon/cbamInputs';
import { FACTOR_INPUTS } from '@/lib/features/plants/carbon/factorInputs';
import { MEASURE_INPUTS } from '@/lib/features/plants/carbon/measureInputs';
import { RATE_INPUTS as CARBON_RATE_INPUTS } from '@/lib/features/plants/carbon/quantityInputs';
import { COKE_INPUTS } from '@/lib/features/plants/cases/cokeInputs';
import { PELLET_INPUTS } from '@/lib/features/plants/cases/pelletInputs';
import {
  COAL_INPUTS,
  FEED_INPUTS,
  FEED_MINOR_INPUTS,
  SHARE_INPUT,
} from '@/lib/features/plants/cases/plantMaterialInputs';
import { SINTER_INPUTS } from '@/lib/features/plants/cases/sinterInputs';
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
import { COOLING_AND_WEAR_TOPICS } from './coolingAndWearTopics';
import { FURNACE_TOPICS } from './furnaceTopics';
import { OPERATIONS_TOPICS } from './operationsTopics';

/** Every input of the app. A label is unique within its topic. */
export const INPUTS_BY_TOPIC: Record<string, InputDefinition[]> = {
  ...FURNACE_TOPICS,
  ...OPERATIONS_TOPICS,
  ...COOLING_AND_WEAR_TOPICS,
  Planners: [...Object.values(PLAN_INPUTS), ...Object.values(OVERRIDE_INPUTS)],
  'Blow-in': [...Object.values(BLOW_IN_SPECIFIC_INPUTS), ACTUAL_BLAST_INPUT],
  'Blow-down': [...Object.values(BLOW_DOWN_SPECIFIC_INPUTS), ...Object.values(GAS_READING_INPUTS)],
  'Plant blends': [SHARE_INPUT, ...Object.values({ ...FEED_INPUTS, ...FEED_MINOR_INPUTS, ...COAL_INPUTS })],
  'Sinter plant': Object.values(SINTER_INPUTS),
  'Coke ovens': Object.values(COKE_INPUTS),
  'Pellet plant': Object.values(PELLET_INPUTS),
  'Carbon footprint': Object.values(CARBON_RATE_INPUTS),
  'Emission factors': Object.values(FACTOR_INPUTS),
  'Reduction measures': Object.values(MEASURE_INPUTS),
  CBAM: Object.values({ ...CBAM_INPUTS, ...LOCATION_INPUTS, ...LEGAL_INPUTS }),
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
