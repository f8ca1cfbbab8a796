import { BAND_INPUTS } from '@/lib/features/furnace/burden/bandInputs';
import { BURDEN_INPUTS, SLAG_OVERRIDE_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { FLUX_TARGET_INPUTS } from '@/lib/features/furnace/flux/fluxInputs';
import { SCALE_STEP_INPUT } from '@/lib/features/furnace/recipes/recipeInputs';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { BLAST_GLOSSARY } from './blastGlossary';
import { CARBON_GLOSSARY } from './carbonGlossary';
import { CHARGING_GLOSSARY } from './chargingGlossary';
import { COST_GLOSSARY } from './costGlossary';
import { PERIODS_GLOSSARY } from './periodsGlossary';
import { PLANS_GLOSSARY } from './plansGlossary';
import { PLANTS_GLOSSARY } from './plantsGlossary';
import { PROJECTS_GLOSSARY } from './projectsGlossary';
import { SHIFT_GLOSSARY } from './shiftGlossary';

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
