import type { Result } from '@/lib/core/result';
import { calculateChargeProducts, type BurdenInputs } from '@/lib/engine/furnace/burden/calculateBurden';
import { isFluxType, type ChargeMaterial } from '@/lib/engine/furnace/burden/materials';
import type { SlagOxides } from '@/lib/engine/furnace/burden/slagOxides';
import { solveFluxBalance, type FluxFailure, type FluxMasses, type FluxTargets } from './solveFluxBalance';

/**
 * Returns the wet mass per charge of each of `availableFluxes` that brings the slag of `burden` to
 * `targets`. The result replaces every flux that `burden` already holds.
 */
export function solveBurdenFlux(
  burden: BurdenInputs,
  availableFluxes: readonly ChargeMaterial[],
  targets: FluxTargets,
): Result<FluxMasses, FluxFailure> {
  const getSlagOxidesKg = (materials: ChargeMaterial[]): SlagOxides =>
    calculateChargeProducts({ ...burden, materials }).slagOxidesKg;
  return solveFluxBalance({
    unfluxedSlagKg: getSlagOxidesKg(burden.materials.filter((material) => !isFluxType(material.type))),
    fluxes: availableFluxes.map((flux) => ({
      id: flux.id,
      oxidesPerKg: getSlagOxidesKg([{ ...flux, chargeKg: 1 }]),
    })),
    targets,
    otherSlagPct: burden.otherSlagPct,
  });
}
