import { BLAST_BAND_INPUTS } from '@/lib/features/furnace/heat-balance/blastBandInputs';
import { BLAST_INPUTS, ORE_INPUTS } from '@/lib/features/furnace/heat-balance/blastInputs';
import { MEASUREMENT_INPUTS } from '@/lib/features/furnace/heat-balance/calibrationInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const BLAST_GLOSSARY: Record<string, InputDefinition[]> = {
  'Blast and fuel': Object.values({
    ...BLAST_INPUTS,
    ...ORE_INPUTS,
    ...MEASUREMENT_INPUTS,
    ...BLAST_BAND_INPUTS,
  }),
};
