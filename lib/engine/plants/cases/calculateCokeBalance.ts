import { clampValue, sumBy } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY, KG_PER_TONNE, MJ_PER_GJ } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { averageBlend, calculateWetMass, checkBlendTotal, type BlendShare, type PlantFailure } from './blend';
import { calculateCokeCapacity } from './plantCapacity';

export const COAL_ANALYSIS_KEYS = ['ash', 'volatileMatter', 'sulfur', 'csr'] as const;

/** Dry mass per cent, and the measured CSR of coke made from this coal alone. */
export type CoalAnalysis = Record<(typeof COAL_ANALYSIS_KEYS)[number], number>;

const COKE_VOLATILE_MATTER_PCT = 1;
/** Yield gained from volatiles that crack on the hot coke. */
const CRACKING_YIELD_FRACTION = 0.01;
const SULFUR_RETAINED_FRACTION = 0.65;
const CSR_UNCERTAINTY = 6;
const CSR_LOSS_PER_CRI = 1.45;
const GAS_DENSITY_KG_PER_NM3 = 0.45;

/** Gas, tar, benzol and underfiring are per unit of dry coal. */
export interface CokeInputs {
  blend: readonly (CoalAnalysis & BlendShare & { moisture: number })[];
  gasNm3PerT: number;
  gasHeatingValueMjPerNm3: number;
  tarPct: number;
  benzolPct: number;
  underfiringGjPerT: number;
  ovenCount: number;
  dryChargeT: number;
  cycleH: number;
  furnaceCokePct: number;
}

export interface Estimate {
  value: number;
  min: number;
  max: number;
}

export interface CokeBalance {
  blendAnalysis: CoalAnalysis;
  /** Dry coke of all sizes per unit of dry coal. */
  yieldFraction: number;
  ashPct: number;
  sulfurPct: number;
  carbonPct: number;
  csr: Estimate;
  cri: Estimate;
  /** Gas left per tonne of dry coal when the ovens burn their own gas. Negative for a deficit. */
  surplusGasNm3PerT: number;
  pushesPerDay: number;
  dryCoalTpd: number;
  wetCoalTpd: number;
  breezeTpd: number;
  gasTpd: number;
  tarTpd: number;
  benzolTpd: number;
  /** Furnace-size coke. */
  outputTpd: number;
  outputTpy: number;
}

/**
 * Returns dry coke per unit of dry coal, from the coal's dry-basis `volatileMatterPct`.
 * Yield = (100 − volatile matter) ÷ 99 + 0.01, for coking coals. Evidence level: practice.
 */
export function calculateCokeYield(volatileMatterPct: number): number {
  return (100 - volatileMatterPct) / (100 - COKE_VOLATILE_MATTER_PCT) + CRACKING_YIELD_FRACTION;
}

/** Returns `meanCsr` ± 6, and the CRI range that CSR = 100 − 1.45 × CRI gives for it. */
function estimateStrength(meanCsr: number): Pick<CokeBalance, 'csr' | 'cri'> {
  const min = clampValue(meanCsr - CSR_UNCERTAINTY, 0, 100);
  const max = clampValue(meanCsr + CSR_UNCERTAINTY, 0, 100);
  const convertToCri = (csr: number): number => (100 - csr) / CSR_LOSS_PER_CRI;
  return {
    csr: { value: meanCsr, min, max },
    cri: { value: convertToCri(meanCsr), min: convertToCri(max), max: convertToCri(min) },
  };
}

/**
 * Returns the yield, quality, by-products and output of a by-product coke battery.
 * CSR is the blend's mean, within ±6, and equals 100 − 1.45 × CRI. Evidence level: practice.
 */
export function calculateCokeBalance(inputs: CokeInputs): Result<CokeBalance, PlantFailure> {
  const blendFailure = checkBlendTotal(inputs.blend);
  if (blendFailure) return createFailure(blendFailure);

  const blendAnalysis = averageBlend(inputs.blend, COAL_ANALYSIS_KEYS);
  const yieldFraction = calculateCokeYield(blendAnalysis.volatileMatter);
  const gasFraction = (inputs.gasNm3PerT * GAS_DENSITY_KG_PER_NM3) / KG_PER_TONNE;
  if (yieldFraction + gasFraction + (inputs.tarPct + inputs.benzolPct) / 100 > 1) {
    return createFailure({ code: 'byProductsExceedVolatiles' });
  }

  const ashPct = blendAnalysis.ash / yieldFraction;
  const sulfurPct = (SULFUR_RETAINED_FRACTION * blendAnalysis.sulfur) / yieldFraction;
  const pushesPerDay = (inputs.ovenCount * HOURS_PER_DAY) / inputs.cycleH;
  const dryCoalTpd = pushesPerDay * inputs.dryChargeT;
  const outputTpd = (dryCoalTpd * yieldFraction * inputs.furnaceCokePct) / 100;
  return createSuccess({
    blendAnalysis,
    yieldFraction,
    ashPct,
    sulfurPct,
    carbonPct: 100 - ashPct - sulfurPct - COKE_VOLATILE_MATTER_PCT,
    ...estimateStrength(blendAnalysis.csr),
    surplusGasNm3PerT:
      inputs.gasNm3PerT - (inputs.underfiringGjPerT * MJ_PER_GJ) / inputs.gasHeatingValueMjPerNm3,
    pushesPerDay,
    dryCoalTpd,
    wetCoalTpd: sumBy(inputs.blend, (coal) =>
      calculateWetMass((dryCoalTpd * coal.sharePct) / 100, coal.moisture),
    ),
    breezeTpd: dryCoalTpd * yieldFraction - outputTpd,
    gasTpd: dryCoalTpd * gasFraction,
    tarTpd: (dryCoalTpd * inputs.tarPct) / 100,
    benzolTpd: (dryCoalTpd * inputs.benzolPct) / 100,
    outputTpd,
    outputTpy: calculateCokeCapacity(inputs.ovenCount, { ...inputs, yieldFraction }),
  });
}
