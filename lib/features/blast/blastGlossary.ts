import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { BLAST_BAND_INPUTS } from './blastBandInputs';
import { BLAST_INPUTS, ORE_INPUTS } from './blastInputs';
import { MEASUREMENT_INPUTS } from './calibrationInputs';

export const BLAST_GLOSSARY: Record<string, InputDefinition[]> = {
  'Blast and fuel': Object.values({
    ...BLAST_INPUTS,
    ...ORE_INPUTS,
    ...MEASUREMENT_INPUTS,
    ...BLAST_BAND_INPUTS,
  }),
};
