import { clampValue } from '@/lib/core/arithmetic';
import { interpolateLinear, interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { calculateInnerHeight, getFurnaceSections } from '@/lib/engine/furnace/setup/furnaceGeometry';

/** The cutaway removes the sector between these azimuths, which leaves two flat section faces. */
export const FACE_AZIMUTHS_DEG = { left: -68, right: 68 };
export type FaceSide = keyof typeof FACE_AZIMUTHS_DEG;

/** An elevation in metres as a function of the radius fraction: 0 on the axis, 1 at the wall. */
export type RadialCurve = (fraction: number) => number;

/** The dimensions that the furnace scenes draw. Each `…Y` is an elevation in metres above the taphole. */
export interface VesselLayout {
  profile: FurnaceProfile;
  top: FurnaceTop;
  hearthRadiusM: number;
  bellyRadiusM: number;
  throatRadiusM: number;
  /** The underside of the hearth bottom. */
  baseY: number;
  stackBottomY: number;
  stockY: number;
  /** The level from which the stockline depth is measured. */
  zeroLevelY: number;
  /** The top of the cone that closes the furnace. */
  neckY: number;
  /** The top of the bleeders. */
  summitY: number;
  /** Radius by elevation. */
  innerWall: InterpolationTable;
  outerWall: InterpolationTable;
}

const NECK_RADIUS_FRACTION = 0.3;
/** Lining and shell thickness as fractions of the belly radius. They are illustrative. */
const WALL_FRACTIONS = { hearth: 0.2, stack: 0.12, throat: 0.085, cone: 0.06 };

export function createVesselLayout(profile: FurnaceProfile, top: FurnaceTop): VesselLayout {
  const hearthRadiusM = profile.hearthDiameterM / 2;
  const bellyRadiusM = profile.bellyDiameterM / 2;
  const throatRadiusM = profile.throatDiameterM / 2;
  const [, bosh, belly, stack, throat] = getFurnaceSections(profile);
  const stockY = calculateInnerHeight(profile);
  const zeroLevelY = stockY + top.stocklineDepthM;
  const headroomM =
    top.topType === 'bell' ? 0.95 * top.bellDiameterM : top.chuteLengthM + 0.08 * throatRadiusM;
  const neckY = zeroLevelY + headroomM;
  const baseY = -profile.sumpDepthM - 0.28 * hearthRadiusM;
  const wall = [
    [baseY, hearthRadiusM, WALL_FRACTIONS.hearth],
    [bosh.bottomElevationM, hearthRadiusM, WALL_FRACTIONS.hearth * 0.8],
    [belly.bottomElevationM, bellyRadiusM, WALL_FRACTIONS.stack],
    [stack.bottomElevationM, bellyRadiusM, WALL_FRACTIONS.stack],
    [throat.bottomElevationM, throatRadiusM, WALL_FRACTIONS.throat],
    [zeroLevelY + 0.25 * headroomM, throatRadiusM, WALL_FRACTIONS.throat],
    [neckY, NECK_RADIUS_FRACTION * throatRadiusM, WALL_FRACTIONS.cone],
  ];
  return {
    profile,
    top,
    hearthRadiusM,
    bellyRadiusM,
    throatRadiusM,
    baseY,
    stackBottomY: stack.bottomElevationM,
    stockY,
    zeroLevelY,
    neckY,
    summitY: neckY + 1.55 * throatRadiusM,
    innerWall: wall.map(([y, radiusM]) => [y, radiusM]),
    outerWall: wall.map(([y, radiusM, thicknessFraction]) => [y, radiusM + thicknessFraction * bellyRadiusM]),
  };
}

export function getInnerRadius(layout: VesselLayout, y: number): number {
  return interpolateTable(layout.innerWall, y);
}

export function getOuterRadius(layout: VesselLayout, y: number): number {
  return interpolateTable(layout.outerWall, y);
}

/** Returns the elevation at `fraction` of the stack's height. */
export function getStackY(layout: VesselLayout, fraction: number): number {
  return layout.stackBottomY + fraction * layout.profile.stackHeightM;
}

/** Returns the elevation at which the charging scene cuts off the stack. */
export function getTopViewBottomY(layout: VesselLayout): number {
  return layout.stockY - 0.95 * layout.throatRadiusM;
}

/** Returns the curve through `offset` plus `cellValues`, which are cells of equal width from axis to wall. */
export function createCellCurve(cellValues: readonly number[], offset = 0): RadialCurve {
  return (fraction) => {
    const position = clampValue(fraction * cellValues.length - 0.5, 0, cellValues.length - 1);
    const cell = Math.floor(position);
    return offset + interpolateLinear(cellValues[cell], cellValues[Math.ceil(position)], position - cell);
  };
}
