import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, MOLAR_MASS_KG_PER_KMOL as MOLAR_MASS } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import {
  calculateBurden,
  type BurdenFailure,
  type BurdenInputs,
} from '@/lib/engine/furnace/burden/calculateBurden';
import { inferCarbonateCo2Pct, inferMetallicFePct } from '@/lib/engine/furnace/burden/inferredConstituents';
import { sumInjectants, type InjectantTotals } from '@/lib/engine/furnace/burden/injectants';
import { calculateDryMass, isCokeType, type ChargeMaterial } from '@/lib/engine/furnace/burden/materials';
import { sumOxides } from '@/lib/engine/furnace/burden/slagOxides';

/** `feo` and `boundWater` are dry mass per cent. */
export interface HeatBalanceMaterial extends ChargeMaterial {
  feo: number;
  boundWater: number;
}

export interface HeatBalanceBurden extends BurdenInputs {
  materials: readonly HeatBalanceMaterial[];
}

/** What 1 t of hot metal takes apart from coke, and what each kg of dry coke adds. */
export interface FurnaceFeed {
  perKgCoke: { carbonKmol: number; slagKg: number; moistureKmol: number };
  ironKmol: number;
  /** The part of `ironKmol` that is charged as oxide and not as metal. */
  oxidizedIronKmol: number;
  feoKmol: number;
  hematiteKmol: number;
  siliconKmol: number;
  hotMetalCarbonKmol: number;
  /** Carbon in charged materials other than coke, less the carbon in dust. */
  otherCarbonKmol: number;
  carbonateCo2Kmol: number;
  boundWaterKmol: number;
  moistureKmol: number;
  slagKg: number;
  coalKg: number;
  coalCarbonKmol: number;
  /** The injectants other than coal. */
  injectants: InjectantTotals;
  dustKg: number;
}

export type FeedFailure = BurdenFailure | 'noCoke';

/** Returns the dry mass per cent of iron held as FeO. In a metallized material, that is all its oxide. */
function calculateFerrousFePct(material: HeatBalanceMaterial): number {
  const metallicFePct = inferMetallicFePct(material);
  if (metallicFePct > 0) return material.fe - metallicFePct;
  return Math.min(material.fe, (material.feo * MOLAR_MASS.fe) / MOLAR_MASS.feo);
}

/** Converts the charge of `burden` to rates per tonne of hot metal, with its coke separated out. */
export function calculateFurnaceFeed(burden: HeatBalanceBurden): Result<FurnaceFeed, FeedFailure> {
  const massBalance = calculateBurden(burden);
  if (!massBalance.isOk) return massBalance;
  const { hmPerChargeT, cokeKgPerThm, slagKgPerThm } = massBalance.value;

  type Materials = readonly HeatBalanceMaterial[];
  const sumKgPerThm = (materials: Materials, getPct: (material: HeatBalanceMaterial) => number): number =>
    sumBy(materials, (material) => (calculateDryMass(material) * getPct(material)) / 100) / hmPerChargeT;
  const sumMoistureKmol = (materials: Materials): number =>
    sumBy(materials, (material) => material.chargeKg - calculateDryMass(material)) /
    hmPerChargeT /
    MOLAR_MASS.h2o;
  const getHotMetalKg = (pct: number): number => (KG_PER_TONNE * pct) / 100;

  const cokes = burden.materials.filter((material) => isCokeType(material.type));
  const others = burden.materials.filter((material) => !isCokeType(material.type));
  const cokeCarbonKg = sumKgPerThm(cokes, (coke) => coke.c);
  if (cokeCarbonKg === 0) return createFailure('noCoke');
  const cokeSlagKg = (sumKgPerThm(cokes, sumOxides) * 100) / (100 - burden.otherSlagPct);

  const ironKmol = getHotMetalKg(burden.hotMetalFePct) / MOLAR_MASS.fe;
  const oxidizedIronKmol = Math.max(0, ironKmol - sumKgPerThm(others, inferMetallicFePct) / MOLAR_MASS.fe);
  const feoKmol = Math.min(oxidizedIronKmol, sumKgPerThm(others, calculateFerrousFePct) / MOLAR_MASS.fe);
  const dustCarbonKg = (burden.dustKgPerThm * burden.dust.c) / 100;
  return createSuccess({
    perKgCoke: {
      carbonKmol: cokeCarbonKg / MOLAR_MASS.c / cokeKgPerThm,
      slagKg: cokeSlagKg / cokeKgPerThm,
      moistureKmol: sumMoistureKmol(cokes) / cokeKgPerThm,
    },
    ironKmol,
    oxidizedIronKmol,
    feoKmol,
    hematiteKmol: (oxidizedIronKmol - feoKmol) / 2,
    siliconKmol: getHotMetalKg(burden.hotMetalSiPct) / MOLAR_MASS.si,
    hotMetalCarbonKmol: getHotMetalKg(burden.hotMetalCPct) / MOLAR_MASS.c,
    otherCarbonKmol: (sumKgPerThm(others, (material) => material.c) - dustCarbonKg) / MOLAR_MASS.c,
    carbonateCo2Kmol: sumKgPerThm(others, inferCarbonateCo2Pct) / MOLAR_MASS.co2,
    boundWaterKmol: sumKgPerThm(others, (material) => material.boundWater) / MOLAR_MASS.h2o,
    moistureKmol: sumMoistureKmol(others),
    slagKg: slagKgPerThm - cokeSlagKg,
    dustKg: burden.dustKgPerThm,
    coalKg: burden.coalKgPerThm,
    injectants: sumInjectants(burden.injectants),
    coalCarbonKmol: (burden.coalKgPerThm * burden.coal.c) / 100 / MOLAR_MASS.c,
  });
}
