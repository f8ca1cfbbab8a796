/** Bulk densities in t/m³, and the packing of the burden inside the furnace. Evidence level: practice. */
const COKE_DENSITY = 0.5;
const ORE_DENSITY = 1.8;
const FLUX_DENSITY = 1.5;
const PACKING_FRACTION = 0.88;

/** The dry tonnes of one charge, and the hot metal that it makes. */
interface ChargeMasses {
  cokeT: number;
  oreT: number;
  fluxT: number;
  hotMetalT: number;
}

/**
 * Returns the charges between the stockline and the tuyeres, and the hours that they take at `productionTph`.
 * It is unvalidated and probably short, because burnt coke and melted ore free space.
 */
export function calculateBurdenTransit(
  { cokeT, oreT, fluxT, hotMetalT }: ChargeMasses,
  workingVolumeM3: number,
  productionTph: number,
): { chargeCount: number; transitH: number } {
  const chargeM3 = PACKING_FRACTION * (cokeT / COKE_DENSITY + oreT / ORE_DENSITY + fluxT / FLUX_DENSITY);
  const chargeCount = workingVolumeM3 / chargeM3;
  return { chargeCount, transitH: (chargeCount * hotMetalT) / productionTph };
}
