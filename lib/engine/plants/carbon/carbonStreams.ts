import { buildRecord } from '@/lib/core/records';
import {
  GAS_KEYS,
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
  /** The stream's mass, which is negative for an output. */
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

const GAS_FACTOR_KEYS = buildRecord(
  GAS_KEYS,
  (gas) => ({ heatingValue: `${gas}MjPerNm3`, emission: `${gas}Tco2PerTj` }) as const,
);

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

function getCarbonFraction(plant: CarbonPlant, key: MaterialKey, factors: CarbonFactors): number {
  if (key === 'otherCarbon') return 1;
  const factorKey = getCarbonFactorKey(plant, key);
  return factorKey ? factors[factorKey] / 100 : 0;
}

/** Returns the solid and liquid streams of a plant that carry carbon. */
export function listPlantStreams(
  plant: CarbonPlant,
  quantities: PlantQuantities,
  factors: CarbonFactors,
): PlantStream[] {
  const streams: PlantStream[] = [];
  function addStream(key: MaterialKey, massT: number): void {
    if (massT === 0) return;
    const carbonFraction = getCarbonFraction(plant, key, factors);
    const biomassFraction = key === 'charcoal' ? factors.charcoalBiomassPct / 100 : 0;
    if (carbonFraction > 0) streams.push({ plant, key, massT, carbonFraction, biomassFraction });
  }
  for (const key of MATERIAL_INPUT_KEYS) addStream(key, quantities[key]);
  for (const key of MATERIAL_OUTPUT_KEYS) addStream(key, -quantities[key]);
  return streams;
}

/**
 * Returns the fossil CO2 of `stream` in tonnes, negative for an output.
 * CO2 = mass × carbon content × fossil share × the CO2 factor. Evidence level: derived.
 */
export function calculateStreamCo2(stream: CarbonStream, co2PerCarbon: number): number {
  return co2PerCarbon * stream.massT * stream.carbonFraction * (1 - stream.biomassFraction);
}

/** Returns the energy in TJ of `volumeKnm3` thousand Nm³ of `gas`. */
export function calculateGasEnergy(gas: GasKey, volumeKnm3: number, factors: CarbonFactors): number {
  return (volumeKnm3 * factors[GAS_FACTOR_KEYS[gas].heatingValue]) / GJ_PER_TJ;
}

/** Returns the CO2 in tonnes from burning `volumeKnm3` thousand Nm³ of `gas`. */
export function calculateGasCo2(gas: GasKey, volumeKnm3: number, factors: CarbonFactors): number {
  return calculateGasEnergy(gas, volumeKnm3, factors) * factors[GAS_FACTOR_KEYS[gas].emission];
}
