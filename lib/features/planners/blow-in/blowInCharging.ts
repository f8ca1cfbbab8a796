import type { Advice } from '@/lib/display/figures';
import { calculateDryMass, isFluxType } from '@/lib/engine/furnace/burden/materials';
import { BULK_PROPERTIES, calculateChargeMixes } from '@/lib/engine/furnace/charging/chargeMixes';
import type { FillingLayer } from '@/lib/engine/planners/common/fillingLayers';
import { listStreamWarnings } from '@/lib/features/furnace/charging/chargingWarnings';
import {
  CHARGING_FAILURE_MESSAGES,
  evaluateCharging,
  findChargingFailure,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { resolveChargeMixes, resolveFurnaceTop } from '@/lib/features/furnace/charging/resolveCharging';
import { listChargeMaterials } from '@/lib/features/planners/common/describeFilling';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import type { MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';

/** Returns the findings of `matrix`. They depend on its rings only, not on the filling. */
export function listMatrixAdvice(matrix: MatrixSettings, basis: PlanBasis): Advice[] {
  const { furnaceBurden, profile } = basis;
  const top = resolveFurnaceTop(matrix, furnaceBurden.furnace.topType, profile.throatDiameterM);
  const failure = findChargingFailure(top, resolveChargeMixes(furnaceBurden));
  if (!failure) return listStreamWarnings(top);
  const { title, text } = CHARGING_FAILURE_MESSAGES[failure];
  return [{ tone: 'red', text: `${title}. ${text}` }];
}

/** Distributes one charge of `layer` with `matrix`. Ore/coke is dry and without flux, as in the plan. */
export function evaluateLayerCharging(
  matrix: MatrixSettings,
  layer: FillingLayer,
  basis: PlanBasis,
): ChargingEvaluation {
  const { furnace, materials } = basis.furnaceBurden;
  const mixes = calculateChargeMixes(
    listChargeMaterials(layer, basis).map(({ id, type, chargeKg, moisture }) => ({
      type,
      chargeKg,
      ratioKg: isFluxType(type) ? 0 : calculateDryMass({ chargeKg, moisture }),
      sizeIndex: materials.find((material) => material.id === id)?.sizeIndex ?? BULK_PROPERTIES[type].sizeMm,
    })),
  );
  return evaluateCharging(matrix, furnace.topType, basis.profile, mixes);
}
