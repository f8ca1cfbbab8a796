import type { MethodNote } from '@/lib/display/methodNote';

export const PROFILE_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Typical dimensions',
    evidence: 'derived',
    text: 'Fits to twelve furnaces of 250 to 5,600 m³ inner volume. Diameters hold within 4 %; heights are rough. The stack height is whatever makes the profile hold the inner volume, so enter the dimensions from your drawing where you have them.',
    formula: 'Hearth diameter = 0.394 × V^0.425\nWorking volume = 0.85 × V',
  },
  {
    title: 'Output, blast and porosity',
    evidence: 'practice',
    text: 'Usual values for a furnace of this size. Hearth porosity is tuned to give sensible casting times and is not measured.',
  },
];
