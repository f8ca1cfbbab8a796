import { COST_INPUTS, PRICE_INPUT, SHARE_INPUTS } from '@/lib/features/furnace/burden-cost/costInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const COST_GLOSSARY: Record<string, InputDefinition[]> = {
  'Least-cost burden': [PRICE_INPUT, ...Object.values(SHARE_INPUTS), ...Object.values(COST_INPUTS)],
};
