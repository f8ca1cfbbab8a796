import { clampValue } from '@/lib/core/arithmetic';
import { interpolateLinear, interpolateTable } from '@/lib/core/interpolation';
import type { CohesiveZone } from '@/lib/engine/furnace/charging/estimateCohesiveZone';
import type { FurnaceTop, RingLanding } from '@/lib/engine/furnace/charging/ringLandings';
import type { BurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import {
  createCellCurve,
  createVesselLayout,
  getStackY,
  type RadialCurve,
  type VesselLayout,
} from '@/lib/scenes/furnace/charging/vesselLayout';

/** The plain data that the interior scene draws. */
export interface InteriorModel {
  profile: FurnaceProfile;
  top: FurnaceTop;
  landings: RingLanding[];
  distribution: BurdenDistribution;
  cohesiveZone: CohesiveZone;
  /** The iron level above the taphole. */
  ironLevelM: number;
  slagLayerM: number;
  racewayDepthM: number;
}

export interface InteriorLayout extends VesselLayout {
  distribution: BurdenDistribution;
  getSurfaceY: RadialCurve;
  /** The top and the bottom of the cohesive zone. */
  getSofteningY: RadialCurve;
  getMeltingY: RadialCurve;
  deadmanApexY: number;
  tuyereY: number;
  slagY: number;
  ironY: number;
  racewayDepthM: number;
}

/** The thickness of the cohesive zone as a fraction of the stack height. */
const COHESIVE_THICKNESS = { axis: 0.26, wall: 0.13 };
/** Limits the raceway, as a fraction of the hearth radius, so that a deadman remains. */
const MAX_RACEWAY_FRACTION = 0.55;

export function createInteriorLayout(model: InteriorModel): InteriorLayout {
  const { profile, distribution } = model;
  const vessel = createVesselLayout(profile, model.top);
  const tuyereY = profile.tapholeToTuyereM;
  const lowestMeltingY = profile.hearthHeightM + 0.5 * profile.boshHeightM;
  const meltingYByRelativeHeight = [
    [-0.7, lowestMeltingY],
    [0, vessel.stackBottomY - 0.6 * profile.bellyHeightM],
    [0.7, getStackY(vessel, 0.22)],
    [2, getStackY(vessel, 0.4)],
  ] as const;
  const getMeltingY = createCellCurve(
    model.cohesiveZone.relativeHeights.map((height) => interpolateTable(meltingYByRelativeHeight, height)),
  );
  return {
    ...vessel,
    distribution,
    getSurfaceY: createCellCurve(distribution.surfaceM, vessel.stockY),
    getSofteningY: (fraction) =>
      getMeltingY(fraction) +
      profile.stackHeightM * interpolateLinear(COHESIVE_THICKNESS.axis, COHESIVE_THICKNESS.wall, fraction),
    getMeltingY,
    deadmanApexY: Math.min(tuyereY + vessel.hearthRadiusM, interpolateLinear(tuyereY, getMeltingY(0), 0.7)),
    tuyereY,
    slagY: clampValue(model.ironLevelM + model.slagLayerM, 0, lowestMeltingY),
    ironY: clampValue(model.ironLevelM, 0, lowestMeltingY),
    racewayDepthM: Math.min(model.racewayDepthM, MAX_RACEWAY_FRACTION * vessel.hearthRadiusM),
  };
}
