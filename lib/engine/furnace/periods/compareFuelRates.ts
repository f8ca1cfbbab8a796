import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, SIO2_PER_SI } from '@/lib/core/constants';
import { getKeys } from '@/lib/core/records';

/**
 * The rise in each cause that its coefficient refers to. Gas utilization and hot metal temperature
 * are no causes: the first follows from those listed, and silicon already stands for the second.
 */
export const CAUSE_STEPS = {
  coalKgPerThm: 10,
  naturalGasKgPerThm: 10,
  cokeOvenGasKgPerThm: 10,
  hydrogenKgPerThm: 10,
  oilKgPerThm: 10,
  tarKgPerThm: 10,
  blastTemperatureC: 100,
  blastHumidityGPerNm3: 10,
  oxygenEnrichmentPct: 1,
  hotMetalSiPct: 0.1,
  slagKgPerThm: 10,
  cokeAshPct: 1,
  topPressureKpa: 10,
  rawFluxKgPerThm: 10,
  metallicIronKgPerThm: 10,
};

export type Cause = keyof typeof CAUSE_STEPS;
export const CAUSES = getKeys(CAUSE_STEPS);

/** kg of coke per tonne of hot metal for one step of each cause. */
export type CokeCoefficients = Record<Cause, number>;

/** A null value was not measured. */
export type PeriodData = Record<Cause, number | null> & { cokeKgPerThm: number };

export interface CauseEffect {
  cause: Cause;
  /** The change that the coefficient applies to, in the unit of the cause. */
  change: number;
  cokeKgPerThm: number;
}

export interface FuelRateComparison {
  cokeChangeKgPerThm: number;
  /** The effects of the causes that both periods have, by descending magnitude. */
  effects: CauseEffect[];
  explainedKgPerThm: number;
  unexplainedKgPerThm: number;
  /** The part of the slag change that is counted under coke ash and silicon. */
  attributedSlagKgPerThm: number;
}

/**
 * Splits the change in coke rate from `base` to `compared` into the effect of each cause and a remainder.
 * Effect = change × coefficient, for small changes. Evidence level: published, second-hand (Geerdes et al.);
 * the ash, flux and metal coefficients are practice.
 */
export function compareFuelRates(
  base: PeriodData,
  compared: PeriodData,
  coefficients: CokeCoefficients,
): FuelRateComparison {
  function getChange(cause: Cause): number | null {
    const [baseValue, comparedValue] = [base[cause], compared[cause]];
    return baseValue === null || comparedValue === null ? null : comparedValue - baseValue;
  }

  const meanCokeKgPerThm = (base.cokeKgPerThm + compared.cokeKgPerThm) / 2;
  const addedAshKg = (meanCokeKgPerThm * (getChange('cokeAshPct') ?? 0)) / 100;
  const reducedSilicaKg = (SIO2_PER_SI * KG_PER_TONNE * (getChange('hotMetalSiPct') ?? 0)) / 100;
  const attributedSlagKgPerThm = addedAshKg - reducedSilicaKg;

  const effects = CAUSES.flatMap((cause) => {
    const measuredChange = getChange(cause);
    if (measuredChange === null) return [];
    const change = cause === 'slagKgPerThm' ? measuredChange - attributedSlagKgPerThm : measuredChange;
    return [{ cause, change, cokeKgPerThm: (coefficients[cause] * change) / CAUSE_STEPS[cause] }];
  }).sort((first, second) => Math.abs(second.cokeKgPerThm) - Math.abs(first.cokeKgPerThm));

  const cokeChangeKgPerThm = compared.cokeKgPerThm - base.cokeKgPerThm;
  const explainedKgPerThm = sumBy(effects, (effect) => effect.cokeKgPerThm);
  return {
    cokeChangeKgPerThm,
    effects,
    explainedKgPerThm,
    unexplainedKgPerThm: cokeChangeKgPerThm - explainedKgPerThm,
    attributedSlagKgPerThm,
  };
}
