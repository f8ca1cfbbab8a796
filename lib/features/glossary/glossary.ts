import { BAND_INPUTS } from '@/lib/features/burden/bandInputs';
import { BURDEN_INPUTS, SLAG_OVERRIDE_INPUTS } from '@/lib/features/burden/burdenInputs';
import { MATERIAL_INPUTS } from '@/lib/features/burden/materialInputs';
import { FLUX_TARGET_INPUTS } from '@/lib/features/flux/fluxInputs';
import { FURNACE_INPUTS } from '@/lib/features/furnace/furnaceInputs';
import { SCALE_STEP_INPUT } from '@/lib/features/recipes/stockhouseInstruction';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { matchesQuery, normalizeSearchText } from '@/lib/inputs/searchText';

export interface GlossaryEntry {
  id: string;
  topic: string;
  definition: InputDefinition;
  searchText: string;
}

const DEFINITIONS_BY_TOPIC: Record<string, InputDefinition[]> = {
  Furnace: Object.values(FURNACE_INPUTS),
  Materials: Object.values(MATERIAL_INPUTS),
  Burden: [...Object.values(BURDEN_INPUTS), SCALE_STEP_INPUT],
  Slag: [...Object.values(SLAG_OVERRIDE_INPUTS), ...Object.values(BAND_INPUTS)],
  Flux: Object.values(FLUX_TARGET_INPUTS),
};

function createEntry(topic: string, definition: InputDefinition): GlossaryEntry {
  const { label, aliases = [], help } = definition;
  return {
    id: `${topic}/${label}`,
    topic,
    definition,
    searchText: normalizeSearchText([label, topic, ...aliases, help.meaning].join(' ')),
  };
}

const ENTRIES = Object.entries(DEFINITIONS_BY_TOPIC).flatMap(([topic, definitions]) =>
  definitions.map((definition) => createEntry(topic, definition)),
);

export function searchGlossary(query: string): GlossaryEntry[] {
  return ENTRIES.filter((entry) => matchesQuery(entry.searchText, query));
}
