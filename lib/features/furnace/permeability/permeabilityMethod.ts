import type { MethodNote } from '@/lib/display/methodNote';
import type { FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';
import { CHARGING_METHOD_NOTES } from '@/lib/features/furnace/charging/chargingMethod';

const PERMEABILITY_NOTES: readonly MethodNote[] = [
  {
    title: 'Permeability index',
    evidence: 'derived',
    text: 'Centre, middle and wall are zones of equal area. The index is the mean particle size of a zone’s layers. Typical targets are multiples of the whole charge’s index, so they judge the distribution and move with the sizes; enter your own to fix them. More than 10 % outside a target is red.',
    formula: 'Index = Σ(layer thickness × size index) ÷ Σ thickness',
  },
  {
    title: 'Resistance and gas share',
    evidence: 'derived',
    text: 'The inertial term of Ergun’s equation, with typical voidage ε and sphericity φ. It responds to fine material much more than the index does. Gas is assumed not to cross between zones, and the shares have not been checked against a probe.',
    formula: 'R = 1.75 (1 − ε) ÷ (ε³ φ d)\nGas share ∝ zone area ÷ √R',
  },
];

export function listPermeabilityNotes(topType: FurnaceTop['topType']): MethodNote[] {
  return [...PERMEABILITY_NOTES, ...CHARGING_METHOD_NOTES[topType]];
}
