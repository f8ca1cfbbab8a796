import type { MethodNote } from '@/lib/display/methodNote';
import type { FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';

const LAYERS_NOTE: MethodNote = {
  title: 'Layers',
  evidence: 'derived',
  text: 'Batch volumes are the charge weights over typical bulk densities; fluxes go with the ore. Each ring raises a ridge, at the material’s inner and outer slopes, that holds its share of the batch by turns. Charges repeat until the surface is steady. Coke push, rebound from the wall and size segregation are left out.',
};

const CHUTE_NOTE: MethodNote = {
  title: 'Landing radius',
  evidence: 'derived',
  text: 'The burden slides down the rotating chute against friction, then falls freely to the mean stock surface. The model has not been checked against a measured trajectory, so compare it with your own filling measurements.',
  formula:
    'v² = v₀² + 2gL(cos θ − μ sin θ) + ω²L² sin θ (sin θ + μ cos θ)\nr = √((L sin θ + v t sin θ)² + (ωL t sin θ)²)',
};

const BELL_NOTE: MethodNote = {
  title: 'Landing radius',
  evidence: 'derived',
  text: 'The burden slides from rest over the last quarter of a 53° bell, then falls freely to the mean stock surface or the movable armour. The model has not been checked against a measured trajectory.',
};

export const CHARGING_METHOD_NOTES: Record<FurnaceTop['topType'], readonly MethodNote[]> = {
  bellless: [CHUTE_NOTE, LAYERS_NOTE],
  bell: [BELL_NOTE, LAYERS_NOTE],
};
