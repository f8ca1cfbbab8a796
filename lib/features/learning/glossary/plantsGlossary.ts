import { COKE_INPUTS } from '@/lib/features/plants/cases/cokeInputs';
import { PELLET_INPUTS } from '@/lib/features/plants/cases/pelletInputs';
import { COAL_INPUTS, FEED_INPUTS, SHARE_INPUT } from '@/lib/features/plants/cases/plantMaterialInputs';
import { SINTER_INPUTS } from '@/lib/features/plants/cases/sinterInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const PLANTS_GLOSSARY: Record<string, InputDefinition[]> = {
  'Plant blends': [SHARE_INPUT, ...Object.values({ ...FEED_INPUTS, ...COAL_INPUTS })],
  'Sinter plant': Object.values(SINTER_INPUTS),
  'Coke ovens': Object.values(COKE_INPUTS),
  'Pellet plant': Object.values(PELLET_INPUTS),
};
