import {
  CIRCUIT_INPUTS,
  COOLING_READING_INPUTS,
  HEARTH_WALL_INPUT,
  ROUND_OUTPUT_INPUT,
} from '@/lib/features/operations/cooling/coolingInputs';
import {
  LOOP_INPUTS,
  LOOP_READING_INPUTS,
  TANK_INPUTS,
} from '@/lib/features/operations/cooling/waterSupplyInputs';
import {
  HEARTH_WEAR_INPUTS,
  LINING_INPUTS,
  MEASURED_CARBON_INPUT,
  POINT_INPUTS,
  WEAR_READING_INPUTS,
} from '@/lib/features/operations/hearth-wear/wearInputs';
import { WEAR_LIMIT_INPUTS } from '@/lib/features/operations/hearth-wear/wearLimitInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const COOLING_AND_WEAR_TOPICS: Record<string, InputDefinition[]> = {
  Cooling: [
    ...Object.values({ ...COOLING_READING_INPUTS, ...CIRCUIT_INPUTS }),
    ROUND_OUTPUT_INPUT,
    HEARTH_WALL_INPUT,
  ],
  'Leaks and emergency water': Object.values({ ...LOOP_INPUTS, ...LOOP_READING_INPUTS, ...TANK_INPUTS }),
  'Hearth wear': [
    ...Object.values({
      ...WEAR_READING_INPUTS,
      ...LINING_INPUTS,
      ...HEARTH_WEAR_INPUTS,
      ...POINT_INPUTS,
      ...WEAR_LIMIT_INPUTS,
    }),
    MEASURED_CARBON_INPUT,
  ],
};
