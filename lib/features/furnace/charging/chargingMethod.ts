import type { MethodNote } from '@/lib/display/methodNote';
import type { FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';

const LAYERS_NOTE: MethodNote = {
  title: 'Layers',
  evidence: 'derived',
  text: 'Batch volumes are the charge weights over typical bulk densities. Fluxes and nut coke go with the ore. Each ring lays its share of the batch by turns, most readily near where it lands and in hollows, and the stock descends evenly. The order of the batches counts, but the order of the rings in a batch does not. Ore/coke is by weight as charged, with the flux in the ore batch; a blow-in plan counts dry ore alone. Coke push, rebound and size segregation are left out, and the model has not been checked against a radar scan: trust differences between matrices more than levels.',
};

const CHUTE_NOTE: MethodNote = {
  title: 'Landing radius',
  evidence: 'derived',
  text: 'The burden slides down the rotating chute against friction, then falls freely to the stockline. The model has not been checked against a measured trajectory, so compare it with your own filling measurements.',
  formula:
    'v² = v₀² + 2gL(cos θ − μ sin θ) + ω²L² sin θ (sin θ + μ cos θ)\nr = √((L sin θ + v t sin θ)² + (ωL t sin θ)²)',
};

const BELL_NOTE: MethodNote = {
  title: 'Landing radius',
  evidence: 'derived',
  text: 'The burden slides from rest over the last quarter of a 53° bell, then falls freely to the stockline or the movable armour. The model has not been checked against a measured trajectory.',
};

export const CHARGING_METHOD_NOTES: Record<FurnaceTop['topType'], readonly MethodNote[]> = {
  bellless: [CHUTE_NOTE, LAYERS_NOTE],
  bell: [BELL_NOTE, LAYERS_NOTE],
};
