import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { COST_INPUTS, PRICE_INPUT, SHARE_INPUTS } from '@/lib/features/furnace/burden-cost/costInputs';

export const COST_GLOSSARY: Record<string, InputDefinition[]> = {
  'Least-cost burden': [PRICE_INPUT, ...Object.values(SHARE_INPUTS), ...Object.values(COST_INPUTS)],
};
