import type { Advice } from '@/lib/display/figures';
import { BULK_PROPERTIES, calculateBatches } from '@/lib/engine/furnace/charging/batches';
import { listRingLandings } from '@/lib/engine/furnace/charging/ringLandings';
import type { FillingLayer } from '@/lib/engine/planners/common/fillingLayers';
import { listWallWarnings } from '@/lib/features/furnace/charging/describeCharging';
import {
  CHARGING_FAILURE_MESSAGES,
  evaluateCharging,
  findChargingFailure,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { resolveBatches, resolveFurnaceTop } from '@/lib/features/furnace/charging/resolveCharging';
import { listChargeMaterials } from '@/lib/features/planners/common/describeFilling';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import type { MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';

/** Returns the findings of `matrix`. They depend on its rings only, not on the filling. */
export function listMatrixAdvice(matrix: MatrixSettings, basis: PlanBasis): Advice[] {
  const { furnaceBurden, profile } = basis;
  const top = resolveFurnaceTop(matrix, furnaceBurden.furnace.topType, profile.throatDiameterM);
  const failure = findChargingFailure(top, resolveBatches(furnaceBurden));
  if (!failure) return listWallWarnings({ top, landings: listRingLandings(top) });
  const { title, text } = CHARGING_FAILURE_MESSAGES[failure];
  return [{ tone: 'red', text: `${title}. ${text}` }];
}

/** Distributes one charge of `layer` with `matrix`. */
export function evaluateLayerCharging(
  matrix: MatrixSettings,
  layer: FillingLayer,
  basis: PlanBasis,
): ChargingEvaluation {
  const { furnace, materials } = basis.furnaceBurden;
  const batches = calculateBatches(
    listChargeMaterials(layer, basis).map(({ id, type, chargeKg }) => ({
      type,
      chargeKg,
      sizeIndex: materials.find((material) => material.id === id)?.sizeIndex ?? BULK_PROPERTIES[type].sizeMm,
    })),
  );
  return evaluateCharging(matrix, furnace.topType, basis.profile, batches);
}
