import { createSuccess, type Result } from '@/lib/core/result';
import { calculateWetMass, type PlantFailure } from './blend';
import { calculatePelletCapacity, type GrateDuty } from './plantCapacity';
import { solveFeedMix, type FeedAnalysis, type FeedMix, type FeedMixInputs } from './solveFeedMix';

/** Heat of combustion of carbon to CO2. */
const CARBON_HEAT_GJ_PER_KG = 0.0328;

export interface PelletInputs extends FeedMixInputs, GrateDuty {
  bentonite: FeedAnalysis;
  bentoniteKgPerT: number;
  solidFuel: FeedAnalysis;
  solidFuelKgPerT: number;
  /** The heat of the solid fuel and the burners together. */
  heatGjPerT: number;
  ballMoisturePct: number;
  grateAreaM2: number;
}

/** Masses in kg and heats in GJ are per tonne of fired pellets. */
export interface PelletBalance extends FeedMix {
  greenBallsKg: number;
  solidCarbonKg: number;
  burnerHeatGj: number;
  outputTpd: number;
  outputTpy: number;
}

/**
 * Returns the mix, chemistry, fuel and output of a pellet plant. Burners supply the heat that solid fuel does not.
 * The chemistry is that of `solveFeedMix`. Evidence level: derived; the heat demand and grate factor are
 * inputs.
 */
export function calculatePelletBalance(inputs: PelletInputs): Result<PelletBalance, PlantFailure> {
  const mix = solveFeedMix(inputs, [
    { analysis: inputs.bentonite, massKg: inputs.bentoniteKgPerT },
    { analysis: inputs.solidFuel, massKg: inputs.solidFuelKgPerT },
  ]);
  if (!mix.isOk) return mix;

  const { blendKg, blendAnalysis, totalKg } = mix.value;
  const solidCarbonKg = (inputs.solidFuelKgPerT * inputs.solidFuel.c + blendKg * blendAnalysis.c) / 100;
  return createSuccess({
    ...mix.value,
    greenBallsKg: calculateWetMass(totalKg, inputs.ballMoisturePct),
    solidCarbonKg,
    burnerHeatGj: Math.max(0, inputs.heatGjPerT - solidCarbonKg * CARBON_HEAT_GJ_PER_KG),
    outputTpd: inputs.grateAreaM2 * inputs.grateFactorTPerM2D,
    outputTpy: calculatePelletCapacity(inputs.grateAreaM2, inputs),
  });
}
