import { BLAST_GLOSSARY } from '@/lib/features/blast/blastGlossary';
import { BAND_INPUTS } from '@/lib/features/burden/bandInputs';
import { BURDEN_INPUTS, SLAG_OVERRIDE_INPUTS } from '@/lib/features/burden/burdenInputs';
import { MATERIAL_INPUTS } from '@/lib/features/burden/materialInputs';
import { CARBON_GLOSSARY } from '@/lib/features/carbon/carbonGlossary';
import { CHARGING_GLOSSARY } from '@/lib/features/charging/chargingGlossary';
import { COST_GLOSSARY } from '@/lib/features/cost/costGlossary';
import { FLUX_TARGET_INPUTS } from '@/lib/features/flux/fluxInputs';
import { FURNACE_INPUTS } from '@/lib/features/furnace/furnaceInputs';
import { PERIODS_GLOSSARY } from '@/lib/features/periods/periodsGlossary';
import { PLANS_GLOSSARY } from '@/lib/features/plans/plansGlossary';
import { PLANTS_GLOSSARY } from '@/lib/features/plants/plantsGlossary';
import { PROJECTS_GLOSSARY } from '@/lib/features/projects/projectsGlossary';
import { SCALE_STEP_INPUT } from '@/lib/features/recipes/recipeInputs';
import { SHIFT_GLOSSARY } from '@/lib/features/shift/shiftGlossary';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

/** Every input of the app. A label is unique within its topic. */
export const INPUTS_BY_TOPIC: Record<string, InputDefinition[]> = {
  Furnace: Object.values(FURNACE_INPUTS),
  Materials: Object.values(MATERIAL_INPUTS),
  Burden: [...Object.values(BURDEN_INPUTS), SCALE_STEP_INPUT],
  Slag: [...Object.values(SLAG_OVERRIDE_INPUTS), ...Object.values(BAND_INPUTS)],
  Flux: Object.values(FLUX_TARGET_INPUTS),
  ...SHIFT_GLOSSARY,
  ...CHARGING_GLOSSARY,
  ...BLAST_GLOSSARY,
  ...COST_GLOSSARY,
  ...PERIODS_GLOSSARY,
  ...PLANS_GLOSSARY,
  ...PLANTS_GLOSSARY,
  ...CARBON_GLOSSARY,
  ...PROJECTS_GLOSSARY,
};
