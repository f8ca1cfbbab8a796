import { FACTOR_INPUTS } from '@/lib/features/plants/carbon/factorInputs';
import { MEASURE_INPUTS } from '@/lib/features/plants/carbon/measureInputs';
import { RATE_INPUTS } from '@/lib/features/plants/carbon/quantityInputs';
import { CBAM_INPUTS, LEGAL_INPUTS, LOCATION_INPUTS } from '@/lib/features/plants/cbam/cbamInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const CARBON_GLOSSARY: Record<string, InputDefinition[]> = {
  'Carbon footprint': Object.values(RATE_INPUTS),
  'Emission factors': Object.values(FACTOR_INPUTS),
  'Reduction measures': Object.values(MEASURE_INPUTS),
  CBAM: Object.values({ ...CBAM_INPUTS, ...LOCATION_INPUTS, ...LEGAL_INPUTS }),
};
