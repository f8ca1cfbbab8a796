import type { MethodNote } from '@/lib/display/methodNote';

export const INTERIOR_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'What is to scale',
    evidence: 'derived',
    text: 'The inner profile, tuyere level and spacing, layer volumes, raceway depth and liquid levels come from your furnace. Lining thickness, top equipment, taphole positions, lump size, the deadman and the speed of movement are illustrative.',
  },
  {
    title: 'Cohesive zone',
    evidence: 'practice',
    text: 'It is drawn higher where the layers pass more gas per unit of ore. The shape is indicative: it has not been checked against probe measurements, and its height is not a prediction.',
  },
  {
    title: 'Temperatures',
    evidence: 'practice',
    text: 'Top gas and flame temperatures come from the heat balance, and the hot metal temperature is its input. The ranges of the other zones are usual values.',
  },
];
