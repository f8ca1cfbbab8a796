import type { Point } from '@/lib/charts/drawing';
import { getKeys } from '@/lib/core/records';
import { getPolarPosition, type CameraPose } from '@/lib/scenes/cameraPose';
import {
  createVesselLayout,
  FACE_AZIMUTHS_DEG,
  getOuterRadius,
  getStackY,
  type FaceSide,
} from '@/lib/scenes/furnace/charging/vesselLayout';
import { createInteriorLayout, type InteriorModel } from '@/lib/scenes/furnace/interior/interiorLayout';
import type { ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';
import type { SceneLabel } from '@/lib/scenes/layOutLabels';
import type { InteriorEvaluation } from './evaluateInterior';
import { INTERIOR_ZONES } from './interiorZones';
import { SCENARIOS, type InteriorFocus } from './scenarios';

export function getInteriorPose({ profile, top }: InteriorModel, focus: InteriorFocus): CameraPose {
  const layout = createVesselLayout(profile, top);
  const { baseY, summitY, neckY, bellyRadiusM } = layout;
  const [bottomY, topY, widthInRadii] = {
    furnace: [baseY - 0.7 * bellyRadiusM, summitY + 0.35 * bellyRadiusM, 3.7],
    top: [getStackY(layout, 0.1), summitY + 1.3 * bellyRadiusM, 2.8],
    stack: [profile.hearthHeightM, neckY + 0.4 * bellyRadiusM, 2.8],
    hearth: [baseY - 1.3 * bellyRadiusM, layout.stackBottomY + 1.9 * bellyRadiusM, 3.8],
  }[focus];
  return {
    target: [0, (bottomY + topY) / 2, 0],
    azimuthDeg: focus === 'furnace' ? 9 : -6,
    elevationDeg: 12,
    widthM: widthInRadii * bellyRadiusM,
    heightM: topY - bottomY,
  };
}

function getAnchorProps({ x, y }: Point, side: FaceSide = 'right'): Pick<SceneLabel, 'anchor' | 'facingDeg'> {
  return { anchor: getPolarPosition(x, y, FACE_AZIMUTHS_DEG[side]), facingDeg: 0 };
}

/** Returns one label per zone. Its id is an `InteriorZoneId`. */
export function listZoneLabels(interior: InteriorEvaluation): SceneLabel[] {
  const layout = createInteriorLayout(interior.model);
  return getKeys(INTERIOR_ZONES).map((id) => {
    const { title, getDetail, getAnchor } = INTERIOR_ZONES[id];
    return { id, title, detail: getDetail(interior), ...getAnchorProps(getAnchor(layout)) };
  });
}

/** Pins stand clear of the furnace: under the floor in the hearth view, and otherwise beside the shell. */
export function listScenarioLabels(model: InteriorModel, scenarioId: ScenarioId): SceneLabel[] {
  const layout = createInteriorLayout(model);
  const { focus, listCallouts } = SCENARIOS[scenarioId];
  return listCallouts(layout).map(({ title, point, side }) => {
    const pinPoint =
      focus === 'hearth'
        ? { x: 1.5 * point.x, y: layout.baseY - 0.85 * layout.bellyRadiusM }
        : { x: Math.max(point.x, getOuterRadius(layout, point.y)) + 0.75 * layout.bellyRadiusM, y: point.y };
    return {
      id: title,
      title,
      ...getAnchorProps(point, side),
      pinPosition: getAnchorProps(pinPoint, side).anchor,
    };
  });
}
