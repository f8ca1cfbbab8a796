import { clampValue, sumBy } from '@/lib/engine/math/arithmetic';
import { calculateFrustumVolume } from '@/lib/engine/math/geometry';
import { interpolateLinear } from '@/lib/engine/math/interpolation';

/** Inner dimensions. Elevations are measured upward from the taphole. */
export interface FurnaceGeometry {
  hearthDiameterM: number;
  bellyDiameterM: number;
  throatDiameterM: number;
  hearthHeightM: number;
  boshHeightM: number;
  bellyHeightM: number;
  stackHeightM: number;
  throatHeightM: number;
}

export interface FurnaceSection {
  name: 'hearth' | 'bosh' | 'belly' | 'stack' | 'throat';
  bottomElevationM: number;
  heightM: number;
  bottomDiameterM: number;
  topDiameterM: number;
}

/** Returns the five sections from the taphole up to the stockline. */
export function getFurnaceSections(geometry: FurnaceGeometry): FurnaceSection[] {
  const { hearthDiameterM, bellyDiameterM, throatDiameterM } = geometry;
  const dimensions = [
    ['hearth', geometry.hearthHeightM, hearthDiameterM, hearthDiameterM],
    ['bosh', geometry.boshHeightM, hearthDiameterM, bellyDiameterM],
    ['belly', geometry.bellyHeightM, bellyDiameterM, bellyDiameterM],
    ['stack', geometry.stackHeightM, bellyDiameterM, throatDiameterM],
    ['throat', geometry.throatHeightM, throatDiameterM, throatDiameterM],
  ] as const;
  const sections: FurnaceSection[] = [];
  let bottomElevationM = 0;
  for (const [name, heightM, bottomDiameterM, topDiameterM] of dimensions) {
    sections.push({ name, bottomElevationM, heightM, bottomDiameterM, topDiameterM });
    bottomElevationM += heightM;
  }
  return sections;
}

/** Returns the height in metres from the taphole to the stockline. */
export function calculateInnerHeight(geometry: FurnaceGeometry): number {
  return sumBy(getFurnaceSections(geometry), (section) => section.heightM);
}

/** Returns the volume in m³ between the taphole and `elevationM`. */
export function calculateVolumeBelow(geometry: FurnaceGeometry, elevationM: number): number {
  return sumBy(getFurnaceSections(geometry), (section) => {
    const heightM = clampValue(elevationM - section.bottomElevationM, 0, section.heightM);
    if (heightM === 0) return 0;
    const fraction = heightM / section.heightM;
    const topDiameterM = interpolateLinear(section.bottomDiameterM, section.topDiameterM, fraction);
    return calculateFrustumVolume(section.bottomDiameterM, topDiameterM, heightM);
  });
}

/**
 * Returns the stack height in metres at which the furnace holds `innerVolumeM3`.
 * It is negative when the other sections already exceed that volume.
 */
export function solveStackHeight(
  geometry: Omit<FurnaceGeometry, 'stackHeightM'>,
  innerVolumeM3: number,
): number {
  const otherVolumeM3 = calculateVolumeBelow({ ...geometry, stackHeightM: 0 }, Infinity);
  const stackVolumePerM = calculateFrustumVolume(geometry.bellyDiameterM, geometry.throatDiameterM, 1);
  return (innerVolumeM3 - otherVolumeM3) / stackVolumePerM;
}
