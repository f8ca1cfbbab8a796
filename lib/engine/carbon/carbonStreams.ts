import {
  MATERIAL_INPUT_KEYS,
  MATERIAL_OUTPUT_KEYS,
  type CarbonFactors,
  type CarbonPlant,
  type FactorKey,
  type GasKey,
  type MaterialKey,
  type PlantQuantities,
} from './carbonSite';

const GJ_PER_TJ = 1000;

export interface CarbonStream {
  /** Negative for an output. */
  massT: number;
  carbonFraction: number;
  /** The part of the carbon that is certified biomass. */
  biomassFraction: number;
}

export interface PlantStream extends CarbonStream {
  plant: CarbonPlant;
  key: MaterialKey;
}

const PRODUCT_FACTOR_KEYS = {
  bf: 'hotMetalCarbonPct',
  coke: 'cokeCarbonPct',
  sinter: null,
  pellet: null,
} as const;

/** Returns the factor that holds the carbon content of `key`. Sinter, pellets and `otherCarbon` have none. */
export function getCarbonFactorKey(plant: CarbonPlant, key: MaterialKey): FactorKey | null {
  switch (key) {
    case 'product':
      return PRODUCT_FACTOR_KEYS[plant];
    case 'otherCarbon':
      return null;
    case 'recycledDust':
      return 'dustCarbonPct';
    default:
      return `${key}CarbonPct`;
  }
}

/** Returns the solid and liquid streams of a plant that carry carbon. */
export function listPlantStreams(
  plant: CarbonPlant,
  quantities: PlantQuantities,
  factors: CarbonFactors,
): PlantStream[] {
  function getCarbonFraction(key: MaterialKey): number {
    if (key === 'otherCarbon') return 1;
    const factorKey = getCarbonFactorKey(plant, key);
    return factorKey ? factors[factorKey] / 100 : 0;
  }
  const listStreams = (keys: readonly MaterialKey[], sign: 1 | -1): PlantStream[] =>
    keys
      .filter((key) => quantities[key] > 0 && getCarbonFraction(key) > 0)
      .map((key) => ({
        plant,
        key,
        massT: sign * quantities[key],
        carbonFraction: getCarbonFraction(key),
        biomassFraction: key === 'charcoal' ? factors.charcoalBiomassPct / 100 : 0,
      }));
  return [...listStreams(MATERIAL_INPUT_KEYS, 1), ...listStreams(MATERIAL_OUTPUT_KEYS, -1)];
}

/** Returns the fossil CO2 of `stream` in tonnes, negative for an output. */
export function calculateStreamCo2(stream: CarbonStream, co2PerCarbon: number): number {
  return co2PerCarbon * stream.massT * stream.carbonFraction * (1 - stream.biomassFraction);
}

/** Returns the energy in TJ of `volumeKnm3` thousand Nm³ of `gas`. */
export function calculateGasEnergy(gas: GasKey, volumeKnm3: number, factors: CarbonFactors): number {
  return (volumeKnm3 * factors[`${gas}MjPerNm3`]) / GJ_PER_TJ;
}

/** Returns the CO2 in tonnes from burning `volumeKnm3` thousand Nm³ of `gas`. */
export function calculateGasCo2(gas: GasKey, volumeKnm3: number, factors: CarbonFactors): number {
  return calculateGasEnergy(gas, volumeKnm3, factors) * factors[`${gas}Tco2PerTj`];
}
