import type { BatchMaterial } from '@/lib/engine/charging/batches';
import { interpolateLinear } from '@/lib/engine/math/interpolation';
import { formatQuantity } from '@/lib/inputs/formatNumber';
import { getPolarPosition, type CameraPose } from '@/lib/scenes/cameraPose';
import { listActiveLandings } from '@/lib/scenes/chargingSequence';
import { createCellCurve, createVesselLayout, getTopViewBottomY } from '@/lib/scenes/vesselLayout';
import type { SceneLabel } from '@/lib/scenes/layOutLabels';
import type { ChargingEvaluation } from './evaluateCharging';

/** The labels are spread between these azimuths, on the far side of the stock. */
const LABEL_AZIMUTHS_DEG = { first: 262, last: 108 };

export function getChargingPose({ profile, top }: ChargingEvaluation): CameraPose {
  const layout = createVesselLayout(profile, top);
  const bottomY = getTopViewBottomY(layout) - 0.3 * layout.throatRadiusM;
  const topY = layout.neckY + 0.45 * layout.throatRadiusM;
  return {
    target: [0, (bottomY + topY) / 2, 0],
    azimuthDeg: 0,
    elevationDeg: 22,
    widthM: 3 * layout.throatRadiusM,
    heightM: topY - bottomY,
  };
}

/** Returns the angle of each ring of `material`, anchored on its circle. A label's id is its ring number. */
export function listRingLabels(
  { profile, top, landings, distribution }: ChargingEvaluation,
  material: BatchMaterial,
): SceneLabel[] {
  if (!distribution.isOk) return [];
  const { stockY, throatRadiusM } = createVesselLayout(profile, top);
  const getSurfaceY = createCellCurve(distribution.value.surfaceM, stockY);
  const batchLandings = listActiveLandings(landings).filter((landing) => landing.material === material);
  return batchLandings.map(({ ringNumber, angleDeg, radiusM }, index) => {
    const { first, last } = LABEL_AZIMUTHS_DEG;
    const azimuthDeg = interpolateLinear(first, last, index / Math.max(1, batchLandings.length - 1));
    return {
      id: String(ringNumber),
      title: angleDeg === null ? formatQuantity(radiusM, 2, 'm') : formatQuantity(angleDeg, 1, '°'),
      anchor: getPolarPosition(radiusM, getSurfaceY(radiusM / throatRadiusM), azimuthDeg),
      facingDeg: 0,
    };
  });
}
