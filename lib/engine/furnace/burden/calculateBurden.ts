import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, SIO2_PER_SI } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { Injectant } from './injectants';
import {
  calculateDryMass,
  isCokeType,
  isFluxType,
  isMetallicType,
  isOreType,
  sumDryMass,
  type Analysis,
  type ChargeMaterial,
  type MaterialType,
} from './materials';
import {
  calculateB2,
  calculateB4,
  normalizeOxides,
  SLAG_OXIDES,
  sumOxides,
  type SlagOxides,
} from './slagOxides';

/** A material with less Fe than this, such as coke or flux, cannot be the only source of iron. */
const MIN_IRON_BEARING_FE_PCT = 20;

export interface BurdenInputs {
  materials: readonly ChargeMaterial[];
  coal: Analysis;
  /** Dry. */
  coalKgPerThm: number;
  /** The injectants with a rate above 0. They contain no ash. */
  injectants: readonly Injectant[];
  dust: Analysis;
  /** Dry. */
  dustKgPerThm: number;
  hotMetalFePct: number;
  hotMetalSiPct: number;
  hotMetalCPct: number;
  feRecoveryPct: number;
  /** Slag constituents other than the four main oxides. */
  otherSlagPct: number;
}

export interface ChargeProducts {
  hmPerChargeT: number;
  slagOxidesKg: SlagOxides;
}

/** Rates are dry. */
export interface BurdenResult {
  hmPerChargeT: number;
  slagPerChargeKg: number;
  slagKgPerThm: number;
  oreKgPerThm: number;
  fluxKgPerThm: number;
  /** The coke rate, including nut coke and charcoal. */
  cokeKgPerThm: number;
  nutCokeKgPerThm: number;
  /** Scrap and HBI. */
  metallicsKgPerThm: number;
  /** Coke, coal and the other injectants, each by its own mass. */
  fuelKgPerThm: number;
  slagPct: SlagOxides;
  b2: number;
  b4: number;
}

export type BurdenFailure = 'noIronBearingMaterial' | 'siliconExceedsSilica' | 'dustExceedsCharge';

/**
 * Returns the hot metal and slag oxides of one charge. Both are linear in the charge weights, and
 * an oxide mass can be negative. Coal and dust are per tonne of hot metal, so the iron balance
 * `hot metal × Fe = recovery × (charged Fe + hot metal × (coal Fe − dust Fe))` is solved for it.
 */
export function calculateChargeProducts(inputs: BurdenInputs): ChargeProducts {
  const getChargedKg = (key: keyof Analysis): number =>
    sumBy(inputs.materials, (material) => (calculateDryMass(material) * material[key]) / 100);
  const getCoalLessDustKgPerThm = (key: keyof Analysis): number =>
    (inputs.coalKgPerThm * inputs.coal[key] - inputs.dustKgPerThm * inputs.dust[key]) / 100;

  const recovery = inputs.feRecoveryPct / 100;
  const feKgPerThm = (KG_PER_TONNE * inputs.hotMetalFePct) / 100;
  const hmPerChargeT =
    (recovery * getChargedKg('fe')) / (feKgPerThm - recovery * getCoalLessDustKgPerThm('fe'));

  const netOxidesKg = buildRecord(
    SLAG_OXIDES,
    (oxide) => getChargedKg(oxide) + hmPerChargeT * getCoalLessDustKgPerThm(oxide),
  );
  const reducedSio2Kg = (SIO2_PER_SI * hmPerChargeT * KG_PER_TONNE * inputs.hotMetalSiPct) / 100;
  return { hmPerChargeT, slagOxidesKg: { ...netOxidesKg, sio2: netOxidesKg.sio2 - reducedSio2Kg } };
}

/**
 * Returns the mass balance of one charge, per charge and per tonne of hot metal.
 * Hot metal = Fe charged, less dust and slag losses, ÷ its Fe content. Slag SiO2 = net SiO2 − 2.139 × hot
 * metal Si. Evidence level: derived; it reproduces a published course case, and the mean error of B2 was
 * 0.037 over 223 days of one furnace.
 */
export function calculateBurden(inputs: BurdenInputs): Result<BurdenResult, BurdenFailure> {
  const hasIronBearingMaterial = inputs.materials.some(
    (material) => material.fe >= MIN_IRON_BEARING_FE_PCT && calculateDryMass(material) > 0,
  );
  if (!hasIronBearingMaterial) return createFailure('noIronBearingMaterial');

  const { hmPerChargeT, slagOxidesKg } = calculateChargeProducts(inputs);
  if (slagOxidesKg.sio2 <= 0) return createFailure('siliconExceedsSilica');
  if (SLAG_OXIDES.some((oxide) => slagOxidesKg[oxide] < 0)) return createFailure('dustExceedsCharge');

  const getRateKgPerThm = (isIncluded: (type: MaterialType) => boolean): number =>
    sumDryMass(inputs.materials, isIncluded) / hmPerChargeT;
  const mainOxidesPct = 100 - inputs.otherSlagPct;
  const slagPerChargeKg = (sumOxides(slagOxidesKg) * 100) / mainOxidesPct;
  const cokeKgPerThm = getRateKgPerThm(isCokeType);
  return createSuccess({
    hmPerChargeT,
    slagPerChargeKg,
    slagKgPerThm: slagPerChargeKg / hmPerChargeT,
    oreKgPerThm: getRateKgPerThm(isOreType),
    fluxKgPerThm: getRateKgPerThm(isFluxType),
    cokeKgPerThm,
    nutCokeKgPerThm: getRateKgPerThm((type) => type === 'nutCoke'),
    metallicsKgPerThm: getRateKgPerThm(isMetallicType),
    fuelKgPerThm: cokeKgPerThm + inputs.coalKgPerThm + sumBy(inputs.injectants, ({ kgPerThm }) => kgPerThm),
    slagPct: normalizeOxides(slagOxidesKg, mainOxidesPct),
    b2: calculateB2(slagOxidesKg),
    b4: calculateB4(slagOxidesKg),
  });
}
