import { RING_INPUTS, TOP_INPUTS } from '@/lib/features/furnace/charging/chargingInputs';
import { SIZE_INDEX_INPUT, TARGET_INPUTS } from '@/lib/features/furnace/permeability/permeabilityInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const CHARGING_GLOSSARY: Record<string, InputDefinition[]> = {
  'Charging matrix': [...Object.values(RING_INPUTS), ...Object.values(TOP_INPUTS)],
  Permeability: [SIZE_INDEX_INPUT, ...Object.values(TARGET_INPUTS).flatMap(({ min, max }) => [min, max])],
};
