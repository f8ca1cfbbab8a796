import { sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import {
  GAS_KEYS,
  type CarbonFactors,
  type CarbonPlant,
  type PlantQuantities,
  type QuantityKey,
} from './carbonSite';
import { calculateGasCo2, calculateStreamCo2, listPlantStreams } from './carbonStreams';

/** Tonnes of CO2 per tonne of product. `contributions` sum to `totalTco2PerT`. */
export interface Footprint<Key extends string> {
  contributions: { key: Key; tco2PerT: number }[];
  directTco2PerT: number;
  electricityTco2PerT: number;
  totalTco2PerT: number;
  /** Slag and other credits. They are not deducted from `totalTco2PerT`. */
  creditTco2PerT: number;
}

export type PlantFootprint = Footprint<QuantityKey>;

export type CarbonFailure =
  | { code: 'zeroOutput'; plant: CarbonPlant }
  | { code: 'carbonOutExceedsIn'; plant: CarbonPlant; carbonInTPerT: number; carbonOutTPerT: number }
  | { code: 'topGasExportExceedsMade' | 'topGasUseExceedsExport' };

/**
 * Returns the carbon balance of one plant. Exported coke oven gas leaves the balance of the ovens.
 * The furnace keeps all the carbon of its top gas, wherever that burns.
 * CO2 = (carbon in − carbon out) × the CO2 factor. Evidence level: derived.
 */
export function calculatePlantFootprint(
  plant: CarbonPlant,
  quantities: PlantQuantities,
  factors: CarbonFactors,
  co2PerCarbon: number,
): Result<PlantFootprint, CarbonFailure> {
  const outputT = quantities.product;
  if (outputT <= 0) return createFailure({ code: 'zeroOutput', plant });

  const streams = listPlantStreams(plant, quantities, factors);
  const gases = GAS_KEYS.map((key) => ({ key, tco2: calculateGasCo2(key, quantities[key], factors) }));
  const ownGas = plant === 'coke' ? 'cokeOvenGas' : 'furnaceGas';
  const exportedGasTco2 = calculateGasCo2(ownGas, quantities.gasExported, factors);

  const sumCarbonT = (sign: 1 | -1): number =>
    sumBy(streams, (stream) => Math.max(0, sign * stream.massT) * stream.carbonFraction);
  const carbonInTPerT = (sumCarbonT(1) + sumBy(gases, (gas) => gas.tco2) / co2PerCarbon) / outputT;
  const carbonOutTPerT = (sumCarbonT(-1) + exportedGasTco2 / co2PerCarbon) / outputT;
  if (carbonOutTPerT > carbonInTPerT) {
    return createFailure({ code: 'carbonOutExceedsIn', plant, carbonInTPerT, carbonOutTPerT });
  }

  const directEntries: { key: QuantityKey; tco2: number }[] = [
    ...streams.map((stream) => ({ key: stream.key, tco2: calculateStreamCo2(stream, co2PerCarbon) })),
    ...gases,
    { key: 'gasExported', tco2: plant === 'coke' ? -exportedGasTco2 : 0 },
  ];
  // Certified biomass can leave less fossil carbon than the products hold. The rest of theirs is biomass.
  const balanceTco2 = sumBy(directEntries, (entry) => entry.tco2);
  const electricityTco2 = quantities.electricity * factors.gridTco2PerMwh * (1 - factors.ownPowerPct / 100);
  const entries: typeof directEntries = [
    ...directEntries,
    { key: 'charcoal', tco2: Math.max(0, -balanceTco2) },
    { key: 'electricity', tco2: electricityTco2 },
  ];
  const directTco2 = Math.max(0, balanceTco2);
  return createSuccess({
    contributions: entries
      .filter(({ tco2 }) => tco2 !== 0)
      .map(({ key, tco2 }) => ({ key, tco2PerT: tco2 / outputT })),
    directTco2PerT: directTco2 / outputT,
    electricityTco2PerT: electricityTco2 / outputT,
    totalTco2PerT: (directTco2 + electricityTco2) / outputT,
    creditTco2PerT: (quantities.slagSold * factors.slagCreditTco2PerT + quantities.otherCredit) / outputT,
  });
}
