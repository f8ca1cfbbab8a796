import { BAND_INPUTS } from '@/lib/features/furnace/burden/bandInputs';
import { BURDEN_INPUTS, SLAG_OVERRIDE_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import { CHARGE_MIX_INPUTS } from '@/lib/features/furnace/burden/chargeMixInputs';
import { GAS_VOLUME_INPUT } from '@/lib/features/furnace/burden/injectantInputs';
import { MINOR_BAND_INPUTS } from '@/lib/features/furnace/burden/minorBandInputs';
import { FULL_MATERIAL_INPUTS } from '@/lib/features/furnace/burden/minorInputs';
import { WEEK_ANALYSIS_INPUTS } from '@/lib/features/furnace/burden/weekAnalysisInputs';
import { ORE_INPUTS } from '@/lib/features/furnace/burden/oreInputs';
import { PRICE_INPUT } from '@/lib/features/furnace/burden/priceInput';
import { COST_INPUTS, SHARE_INPUTS } from '@/lib/features/furnace/burden-cost/costInputs';
import { BATCH_INPUTS, RING_INPUTS, TOP_INPUTS } from '@/lib/features/furnace/charging/chargingInputs';
import { FLUX_TARGET_INPUTS } from '@/lib/features/furnace/flux/fluxInputs';
import { BLAST_BAND_INPUTS, BOSH_GAS_LIMIT_INPUT } from '@/lib/features/furnace/heat-balance/blastBandInputs';
import { BLAST_INPUTS } from '@/lib/features/furnace/heat-balance/blastInputs';
import { MEASUREMENT_INPUTS } from '@/lib/features/furnace/heat-balance/calibrationInputs';
import { COEFFICIENT_INPUTS, PERIOD_INPUTS } from '@/lib/features/furnace/periods/periodInputs';
import { SIZE_INDEX_INPUT, TARGET_INPUTS } from '@/lib/features/furnace/permeability/permeabilityInputs';
import { SCALE_STEP_INPUT } from '@/lib/features/furnace/recipes/recipeInputs';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const FURNACE_TOPICS: Record<string, InputDefinition[]> = {
  Furnace: Object.values(FURNACE_INPUTS),
  Materials: Object.values(FULL_MATERIAL_INPUTS),
  Burden: [
    ...Object.values(BURDEN_INPUTS),
    ...Object.values(CHARGE_MIX_INPUTS),
    GAS_VOLUME_INPUT,
    SCALE_STEP_INPUT,
  ],
  Slag: [...Object.values(SLAG_OVERRIDE_INPUTS), ...Object.values(BAND_INPUTS)],
  'Hot metal and loads': [...Object.values(MINOR_BAND_INPUTS), ...Object.values(WEEK_ANALYSIS_INPUTS)],
  Flux: Object.values(FLUX_TARGET_INPUTS),
  'Charging matrix': [
    ...Object.values(RING_INPUTS),
    ...Object.values(BATCH_INPUTS),
    ...Object.values(TOP_INPUTS),
  ],
  Permeability: [SIZE_INDEX_INPUT, ...Object.values(TARGET_INPUTS).flatMap(({ min, max }) => [min, max])],
  'Blast and fuel': Object.values({
    ...BLAST_INPUTS,
    ...ORE_INPUTS,
    ...MEASUREMENT_INPUTS,
    ...BLAST_BAND_INPUTS,
    boshGasLimit: BOSH_GAS_LIMIT_INPUT,
  }),
  'Least-cost burden': [PRICE_INPUT, ...Object.values(SHARE_INPUTS), ...Object.values(COST_INPUTS)],
  'Period comparison': Object.values(PERIOD_INPUTS),
  'Coke coefficients': Object.values(COEFFICIENT_INPUTS),
};
