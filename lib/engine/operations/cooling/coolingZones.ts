import { calculateCircleArea } from '@/lib/core/geometry';
import { interpolateLinear } from '@/lib/core/interpolation';
import type { FurnaceGeometry } from '@/lib/engine/furnace/setup/furnaceGeometry';

/** The wall zones, from the tuyeres upward. */
export const UPPER_ZONES = ['bosh', 'belly', 'lowerStack', 'middleStack', 'upperStack'] as const;
export const HEARTH_ZONES = ['bottom', 'hearthWall'] as const;
export const COOLING_ZONES = [...HEARTH_ZONES, 'tuyeres', ...UPPER_ZONES] as const;
export type CoolingZone = (typeof COOLING_ZONES)[number];
/** A zone with a cooled area. */
export type WallZone = Exclude<CoolingZone, 'tuyeres'>;

/** Clockwise from above. */
export const QUADRANTS = ['north', 'east', 'south', 'west'] as const;
export type Quadrant = (typeof QUADRANTS)[number];

/** Returns the area in m² of each zone. The stack is cut into three equal heights. */
export function calculateZoneAreas(
  profile: FurnaceGeometry & { sumpDepthM: number },
  hearthWallThicknessM: number,
): Record<WallZone, number> {
  const { hearthDiameterM, bellyDiameterM, throatDiameterM } = profile;
  const calculateSideArea = (bottomM: number, topM: number, heightM: number): number =>
    ((Math.PI * (bottomM + topM)) / 2) * Math.hypot(heightM, (bottomM - topM) / 2);
  const getStackDiameter = (thirds: number): number =>
    interpolateLinear(bellyDiameterM, throatDiameterM, thirds / 3);
  const calculateStackArea = (index: number): number =>
    calculateSideArea(getStackDiameter(index), getStackDiameter(index + 1), profile.stackHeightM / 3);
  const cooledDiameterM = hearthDiameterM + 2 * hearthWallThicknessM;
  return {
    bottom: calculateCircleArea(cooledDiameterM),
    hearthWall: Math.PI * cooledDiameterM * (profile.hearthHeightM + profile.sumpDepthM),
    bosh: calculateSideArea(hearthDiameterM, bellyDiameterM, profile.boshHeightM),
    belly: calculateSideArea(bellyDiameterM, bellyDiameterM, profile.bellyHeightM),
    lowerStack: calculateStackArea(0),
    middleStack: calculateStackArea(1),
    upperStack: calculateStackArea(2),
  };
}
