import { COEFFICIENT_INPUTS, PERIOD_INPUTS } from '@/lib/features/furnace/periods/periodInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const PERIODS_GLOSSARY: Record<string, InputDefinition[]> = {
  'Period comparison': Object.values(PERIOD_INPUTS),
  'Coke coefficients': Object.values(COEFFICIENT_INPUTS),
};
