import { clampValue, sumBy } from '@/lib/core/arithmetic';
import { interpolateLinear } from '@/lib/core/interpolation';
import { buildRecord } from '@/lib/core/records';
import type { ChargeMixes } from './chargeMixes';
import type { BurdenDistribution } from './simulateBurdenDistribution';

/** Zones of equal area, from the axis outward. */
export const RADIAL_ZONES = ['centre', 'middle', 'wall'] as const;
export type RadialZone = (typeof RADIAL_ZONES)[number];

export interface ZonePermeability {
  /** Means over the zone's area. */
  cokeThicknessM: number;
  oreThicknessM: number;
  /** Σ(thickness × size) ÷ Σ thickness. */
  indexMm: number;
  resistancePerM: number;
  gasSharePct: number;
}

export type Permeability = Record<RadialZone, ZonePermeability>;

/** Returns the inner and outer radius of `zone` as fractions of the throat radius. */
export function getZoneBounds(zone: RadialZone): [number, number] {
  const index = RADIAL_ZONES.indexOf(zone);
  return [Math.sqrt(index / RADIAL_ZONES.length), Math.sqrt((index + 1) / RADIAL_ZONES.length)];
}

/** Returns the mean by area over `zone` of `values`, which are cells of equal width from axis to wall. */
export function calculateZoneMean(values: readonly number[], zone: RadialZone): number {
  const [zoneStart, zoneEnd] = getZoneBounds(zone);
  let total = 0;
  for (let cell = Math.floor(zoneStart * values.length); cell < zoneEnd * values.length; cell += 1) {
    const start = clampValue(cell / values.length, zoneStart, zoneEnd);
    const end = clampValue((cell + 1) / values.length, zoneStart, zoneEnd);
    total += values[cell] * (end * end - start * start);
  }
  return total * RADIAL_ZONES.length;
}

/** Returns the permeability index in mm of the whole charge, or 0 for an empty one. */
export function calculateChargeIndex({ coke, ore }: ChargeMixes): number {
  const volumeM3 = coke.volumeM3 + ore.volumeM3;
  return volumeM3 > 0 ? interpolateLinear(coke.sizeMm, ore.sizeMm, ore.volumeM3 / volumeM3) : 0;
}

/**
 * Layers resist in series and zones in parallel, so a zone's gas share is proportional to 1/√resistance.
 * Resistance is Ergun's inertial term, 1.75 (1 − ε) ÷ (ε³ φ d). Evidence level: derived; ε and φ are
 * practice.
 */
export function calculatePermeability(
  distribution: BurdenDistribution,
  { coke, ore }: ChargeMixes,
): Permeability {
  const zones = buildRecord(RADIAL_ZONES, (zone) => {
    const cokeThicknessM = calculateZoneMean(distribution.cokeThicknessM, zone);
    const oreThicknessM = calculateZoneMean(distribution.oreThicknessM, zone);
    const oreFraction = oreThicknessM > 0 ? oreThicknessM / (oreThicknessM + cokeThicknessM) : 0;
    return {
      cokeThicknessM,
      oreThicknessM,
      indexMm: interpolateLinear(coke.sizeMm, ore.sizeMm, oreFraction),
      resistancePerM: interpolateLinear(coke.resistancePerM, ore.resistancePerM, oreFraction),
    };
  });
  const getConductance = (zone: RadialZone): number => 1 / Math.sqrt(zones[zone].resistancePerM);
  const totalConductance = sumBy(RADIAL_ZONES, getConductance);
  return buildRecord(RADIAL_ZONES, (zone) => ({
    ...zones[zone],
    gasSharePct: (100 * getConductance(zone)) / totalConductance,
  }));
}
