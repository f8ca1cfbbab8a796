import { HOURS_PER_DAY, KG_PER_TONNE, MINUTES_PER_HOUR, MM_PER_M } from '@/lib/core/constants';
import { createSuccess, type Result } from '@/lib/core/result';
import { calculateWetMass, type PlantFailure } from './blend';
import { calculateSinterCapacity } from './plantCapacity';
import { solveFeedMix, type FeedAnalysis, type FeedMix, type FeedMixInputs } from './solveFeedMix';

export interface SinterInputs extends FeedMixInputs {
  breeze: FeedAnalysis;
  breezeKgPerT: number;
  /** Internal return fines as per cent of the dry mix on the strand. */
  returnFinesPct: number;
  mixMoisturePct: number;
  flameFrontMmPerMin: number;
  /** The bulk density of the wet mix on the strand. */
  bulkDensityTPerM3: number;
  bedDepthMm: number;
  strandAreaM2: number;
  strandWidthM: number;
  operatingDays: number;
}

/** Masses in kg are per tonne of sinter. */
export interface SinterBalance extends FeedMix {
  returnFinesKg: number;
  wetMixKg: number;
  /** Sinter per unit of wet mix. */
  yieldFraction: number;
  productivityTPerM2H: number;
  sinteringTimeMin: number;
  strandSpeedMPerMin: number;
  outputTpd: number;
  outputTpy: number;
}

/**
 * Returns the mix, chemistry and output of a sinter machine. Return fines load the strand and leave
 * the chemistry unchanged. Productivity = 60 × flame front speed × bulk density × yield.
 * Evidence level: derived for the chemistry, and practice for the productivity.
 */
export function calculateSinterBalance(inputs: SinterInputs): Result<SinterBalance, PlantFailure> {
  const mix = solveFeedMix(inputs, [{ analysis: inputs.breeze, massKg: inputs.breezeKgPerT }]);
  if (!mix.isOk) return mix;

  const { strandAreaM2, operatingDays } = inputs;
  const dryMixKg = mix.value.totalKg / (1 - inputs.returnFinesPct / 100);
  const wetMixKg = calculateWetMass(dryMixKg, inputs.mixMoisturePct);
  const yieldFraction = KG_PER_TONNE / wetMixKg;
  const productivityTPerM2H =
    MINUTES_PER_HOUR * (inputs.flameFrontMmPerMin / MM_PER_M) * inputs.bulkDensityTPerM3 * yieldFraction;
  const sinteringTimeMin = inputs.bedDepthMm / inputs.flameFrontMmPerMin;
  return createSuccess({
    ...mix.value,
    returnFinesKg: dryMixKg - mix.value.totalKg,
    wetMixKg,
    yieldFraction,
    productivityTPerM2H,
    sinteringTimeMin,
    strandSpeedMPerMin: strandAreaM2 / inputs.strandWidthM / sinteringTimeMin,
    outputTpd: productivityTPerM2H * strandAreaM2 * HOURS_PER_DAY,
    outputTpy: calculateSinterCapacity(strandAreaM2, { productivityTPerM2H, operatingDays }),
  });
}
