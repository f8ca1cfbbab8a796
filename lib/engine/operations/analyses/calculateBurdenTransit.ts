import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import {
  calculateDryMass,
  isCokeType,
  isFluxType,
  type ChargeMaterial,
} from '@/lib/engine/furnace/burden/materials';
import { BULK_PROPERTIES } from '@/lib/engine/furnace/charging/chargeMixes';

/** Dry masses in tonnes. */
export interface BurdenMasses {
  cokeT: number;
  oreT: number;
  fluxT: number;
}

/** Bulk densities, and how much the burden is compressed inside the furnace. */
type Packing = Record<
  'cokeDensityTPerM3' | 'oreDensityTPerM3' | 'fluxDensityTPerM3' | 'compressionPct',
  number
>;

/** Evidence level: practice. */
const TYPICAL_PACKING = { oreDensityTPerM3: 1.8, fluxDensityTPerM3: 1.5, compressionPct: 12 };

/**
 * Returns the volume in m³ that `masses` occupy inside the furnace.
 * Volume = Σ(mass ÷ bulk density) × the compression factor. Evidence level: practice.
 */
export function calculatePackedVolume(masses: BurdenMasses, packing: Packing): number {
  const bulkVolumeM3 =
    masses.cokeT / packing.cokeDensityTPerM3 +
    masses.oreT / packing.oreDensityTPerM3 +
    masses.fluxT / packing.fluxDensityTPerM3;
  return bulkVolumeM3 * (1 - packing.compressionPct / 100);
}

/** Returns the packed volume in m³ of one charge of `materials`. Each fuel has its own density, and all but flux that of ore. */
export function calculateChargeVolume(materials: readonly ChargeMaterial[]): number {
  return sumBy(materials, (material) => {
    const dryT = calculateDryMass(material) / KG_PER_TONNE;
    const cokeT = isCokeType(material.type) ? dryT : 0;
    const fluxT = isFluxType(material.type) ? dryT : 0;
    return calculatePackedVolume(
      { cokeT, fluxT, oreT: dryT - cokeT - fluxT },
      { ...TYPICAL_PACKING, cokeDensityTPerM3: BULK_PROPERTIES[material.type].densityTPerM3 },
    );
  });
}

export interface BurdenTransit {
  chargeCount: number;
  transitH: number;
}

/**
 * Returns the charges between the stockline and the tuyeres, and the hours that they take at `productionTph`:
 * charges = working volume ÷ packed charge volume; hours = charges × hot metal per charge ÷ production.
 * It holds for a full furnace that descends evenly. Evidence level: derived. It is unvalidated and probably
 * short, because burnt coke and melted ore free space.
 */
export function calculateBurdenTransit(
  charge: { materials: readonly ChargeMaterial[]; hotMetalT: number },
  workingVolumeM3: number,
  productionTph: number,
): BurdenTransit {
  const chargeCount = workingVolumeM3 / calculateChargeVolume(charge.materials);
  return { chargeCount, transitH: (chargeCount * charge.hotMetalT) / productionTph };
}
