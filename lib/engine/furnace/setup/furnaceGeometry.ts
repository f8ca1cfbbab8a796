import { clampValue, sumBy } from '@/lib/core/arithmetic';
import { calculateFrustumVolume } from '@/lib/core/geometry';
import { interpolateLinear, interpolateTable } from '@/lib/core/interpolation';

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

/** Returns the inner diameter in metres at `elevationM`. Below the taphole it is that of the hearth. */
export function calculateDiameterAt(geometry: FurnaceGeometry, elevationM: number): number {
  const diameters = getFurnaceSections(geometry).map(
    (section) => [section.bottomElevationM, section.bottomDiameterM] as const,
  );
  return interpolateTable(diameters, elevationM);
}

/**
 * Returns the elevation in metres below which the furnace holds `volumeM3`: the inverse of
 * `calculateVolumeBelow`. A negative volume lies in the sump, and an excess gives the stockline.
 */
export function solveElevation(geometry: FurnaceGeometry, volumeM3: number): number {
  let remainingM3 = volumeM3;
  for (const { bottomElevationM, heightM, bottomDiameterM, topDiameterM } of getFurnaceSections(geometry)) {
    const sectionVolumeM3 = calculateFrustumVolume(bottomDiameterM, topDiameterM, heightM);
    if (remainingM3 <= sectionVolumeM3) {
      const volumeFraction = remainingM3 / sectionVolumeM3;
      const diameterM = Math.cbrt(interpolateLinear(bottomDiameterM ** 3, topDiameterM ** 3, volumeFraction));
      return bottomElevationM + remainingM3 / calculateFrustumVolume(bottomDiameterM, diameterM, 1);
    }
    remainingM3 -= sectionVolumeM3;
  }
  return calculateInnerHeight(geometry);
}
