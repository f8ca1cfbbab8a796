import { formatQuantity } from '@/lib/display/formatNumber';
import { getPolarPosition, type CameraPose } from '@/lib/scenes/cameraPose';
import { getMarkerSurface, listActiveLandings } from '@/lib/scenes/furnace/charging/chargingSequence';
import {
  createCellCurve,
  createVesselLayout,
  getTopViewBottomY,
} from '@/lib/scenes/furnace/charging/vesselLayout';
import type { SceneLabel } from '@/lib/scenes/layOutLabels';
import type { ChargingEvaluation } from './evaluateCharging';

/** Labels alternate between the two sides. Each higher row points further round the far side of the stock. */
const ANCHOR_AZIMUTH_DEG = { first: 92, step: 26 };

export function getChargingPose({ profile, top }: ChargingEvaluation): CameraPose {
  const layout = createVesselLayout(profile, top);
  const bottomY = getTopViewBottomY(layout) - 0.24 * layout.throatRadiusM;
  const topY = layout.neckY + 0.5 * layout.throatRadiusM;
  return {
    target: [0, (bottomY + topY) / 2, 0],
    azimuthDeg: 0,
    elevationDeg: 25,
    widthM: 3.7 * layout.throatRadiusM,
    heightM: topY - bottomY,
  };
}

/**
 * Returns the angle of each ring in the batch of the active ring `ringIndex`, anchored on its circle.
 * A label's id is its ring number.
 */
export function listRingLabels(
  { profile, top, landings, distribution }: ChargingEvaluation,
  ringIndex: number,
): SceneLabel[] {
  if (!distribution.isOk) return [];
  const { stockY, throatRadiusM } = createVesselLayout(profile, top);
  const getSurfaceY = createCellCurve(getMarkerSurface(distribution.value, ringIndex), stockY);
  const activeLandings = listActiveLandings(landings);
  const batchLandings = activeLandings.filter(
    ({ batchIndex }) => batchIndex === activeLandings[ringIndex].batchIndex,
  );
  return batchLandings.map(({ ringNumber, angleDeg, radiusM }, index) => {
    const direction = index % 2 === 0 ? -1 : 1;
    const rowIndex = Math.floor(index / 2);
    const azimuthDeg = direction * (ANCHOR_AZIMUTH_DEG.first + rowIndex * ANCHOR_AZIMUTH_DEG.step);
    return {
      id: String(ringNumber),
      title: angleDeg === null ? formatQuantity(radiusM, 2, 'm') : formatQuantity(angleDeg, 1, '°'),
      anchor: getPolarPosition(radiusM, getSurfaceY(radiusM / throatRadiusM), azimuthDeg),
      pinPosition: [direction * 1.52 * throatRadiusM, stockY + (0.05 + 0.36 * rowIndex) * throatRadiusM, 0],
      facingDeg: 0,
    };
  });
}
