import { clampValue, roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import type { BurdenInputs, BurdenResult } from './calculateBurden';
import {
  calculateDryMass,
  MINOR_KEYS,
  type Analysis,
  type ChargeMaterial,
  type MinorAnalysis,
  type MinorKey,
} from './materials';

/** Mass of Ti per unit mass of TiO2. */
const TI_PER_TIO2 = 0.5993;
/** The hot metal silicon, in per cent, at which half of the titanium is reduced. Evidence level: derived. */
const HALF_TI_RECOVERY_SI_PCT = 1.7;
/** Both are published: a University of Science and Technology Beijing course. */
const V_RECOVERY = 0.8;
const S_GAS_FRACTION = 0.05;
/** Evidence level: derived, from one working furnace. */
const ALKALI_SLAG_FRACTION = 0.85;

/** kg per tonne of hot metal in 1 % of it. */
export const KG_PER_HOT_METAL_PCT = 10;

/** The slag and metal to which the sulfur partition is fitted. */
const SULFUR_FIT_RANGE = { b2: { min: 0.95, max: 1.25 }, siPct: { min: 0.1, max: 1.2 } };

export const PARTITION_KEYS = ['p', 'mn', 'ti', 's'] as const;

export type PartitionKey = (typeof PARTITION_KEYS)[number];

/** `p` and `mn` are recoveries to the hot metal. `ti` and `s` multiply their fitted terms. */
export type PartitionFactors = Record<PartitionKey, number>;

export const DEFAULT_PARTITION_FACTORS: PartitionFactors = { p: 1, mn: 0.7, ti: 1, s: 1 };

export type ChemistryMaterial = ChargeMaterial & MinorAnalysis;

export interface ChemistryInputs extends BurdenInputs {
  materials: readonly ChemistryMaterial[];
  coal: Analysis & MinorAnalysis;
  dust: Analysis & MinorAnalysis;
  partition: PartitionFactors;
}

/** kg per tonne of hot metal. `load` equals the sum of the others. `gas` includes what stays on the walls. */
export type ElementFlows = Record<'load' | 'dust' | 'metal' | 'slag' | 'gas', number>;

export interface MinorElements {
  flows: Record<MinorKey, ElementFlows>;
  hotMetalPct: Record<PartitionKey | 'v', number>;
  /** Outside `SULFUR_FIT_RANGE`, `hotMetalPct.s` is the value at its limit: a minimum below it, and unknown above it. */
  sulfurValidity: 'estimate' | 'minimum' | 'unknown';
}

/** Returns the kg of `key` per tonne of hot metal that coal and the other injectants bring. */
export function calculateInjectedLoad(inputs: ChemistryInputs, key: MinorKey): number {
  const otherKg = key === 's' ? sumBy(inputs.injectants, ({ kgPerThm, s }) => kgPerThm * s) : 0;
  return (inputs.coalKgPerThm * inputs.coal[key] + otherKg) / 100;
}

/** Returns the kg of `key` per tonne of hot metal that the dust would hold at its analysis. */
export function calculateDustLoss(inputs: ChemistryInputs, key: MinorKey): number {
  return (inputs.dustKgPerThm * inputs.dust[key]) / 100;
}

/** Returns the kg of each minor constituent per tonne of hot metal, in the charge and all injectants. */
function calculateElementLoads(inputs: ChemistryInputs, hmPerChargeT: number): MinorAnalysis {
  const loads = buildRecord(MINOR_KEYS, (key) => calculateInjectedLoad(inputs, key));
  for (const material of inputs.materials) {
    const kgPerThmPerPct = calculateDryMass(material) / hmPerChargeT / 100;
    for (const key of MINOR_KEYS) loads[key] += kgPerThmPerPct * material[key];
  }
  return loads;
}

/** Ti recovery = k·Si / (k·Si + 1.7). Evidence level: derived. */
function estimateTiRecovery(siPct: number, factor: number): number {
  return (factor * siPct) / (factor * siPct + HALF_TI_RECOVERY_SI_PCT);
}

/**
 * Returns slag S ÷ hot metal S = 29 × exp(5.2 × (B2 − 1.1)) × (Si / 0.5)^0.58, with `b2` and `siPct`
 * held inside `SULFUR_FIT_RANGE`. Silicon stands for temperature. Evidence level: derived.
 */
export function estimateSulfurPartition(b2: number, siPct: number): number {
  const fittedB2 = clampValue(b2, SULFUR_FIT_RANGE.b2.min, SULFUR_FIT_RANGE.b2.max);
  const fittedSiPct = clampValue(siPct, SULFUR_FIT_RANGE.siPct.min, SULFUR_FIT_RANGE.siPct.max);
  return 29 * Math.exp(5.2 * (fittedB2 - 1.1)) * (fittedSiPct / 0.5) ** 0.58;
}

/** Hot metal S in per cent = 0.95 × net S / (10 + partition × slag / 100), with masses in kg per tonne. */
export function estimateHotMetalSulfur(
  netSulfurKg: number,
  partitionRatio: number,
  slagKgPerThm: number,
): number {
  return (
    ((1 - S_GAS_FRACTION) * netSulfurKg) / (KG_PER_HOT_METAL_PCT + (partitionRatio * slagKgPerThm) / 100)
  );
}

/** Classifies `b2` and `siPct` as displayed. */
function getSulfurValidity(b2: number, siPct: number): MinorElements['sulfurValidity'] {
  const displayedB2 = roundToDecimals(b2, 2);
  if (displayedB2 > SULFUR_FIT_RANGE.b2.max || siPct > SULFUR_FIT_RANGE.siPct.max) return 'unknown';
  return displayedB2 < SULFUR_FIT_RANGE.b2.min || siPct < SULFUR_FIT_RANGE.siPct.min ? 'minimum' : 'estimate';
}

/** Divides each minor constituent of `inputs`, whose mass balance is `result`, among metal, slag, gas and dust. */
export function calculateMinorElements(inputs: ChemistryInputs, result: BurdenResult): MinorElements {
  const { partition, hotMetalSiPct } = inputs;
  const loads = calculateElementLoads(inputs, result.hmPerChargeT);
  const net = buildRecord(MINOR_KEYS, (key) => Math.max(0, loads[key] - calculateDustLoss(inputs, key)));
  const sulfurRatio = partition.s * estimateSulfurPartition(result.b2, hotMetalSiPct);
  const sPct = estimateHotMetalSulfur(net.s, sulfurRatio, result.slagKgPerThm);

  function divideFlows(
    key: MinorKey,
    metal: number,
    slag = net[key] - metal,
    gas = net[key] - metal - slag,
  ): ElementFlows {
    return { load: loads[key], dust: loads[key] - net[key], metal, slag, gas };
  }
  const divideAlkali = (key: MinorKey): ElementFlows =>
    divideFlows(key, 0, Math.min(net[key], ALKALI_SLAG_FRACTION * loads[key]));

  const flows = {
    s: divideFlows(
      's',
      KG_PER_HOT_METAL_PCT * sPct,
      (sulfurRatio * sPct * result.slagKgPerThm) / 100,
      S_GAS_FRACTION * net.s,
    ),
    p: divideFlows('p', partition.p * net.p),
    mn: divideFlows('mn', partition.mn * net.mn),
    tio2: divideFlows('tio2', estimateTiRecovery(hotMetalSiPct, partition.ti) * net.tio2),
    k2o: divideAlkali('k2o'),
    na2o: divideAlkali('na2o'),
    zn: divideFlows('zn', 0, 0),
    v: divideFlows('v', V_RECOVERY * net.v),
  };
  return {
    flows,
    hotMetalPct: {
      ...buildRecord(['p', 'mn', 's', 'v'], (key) => flows[key].metal / KG_PER_HOT_METAL_PCT),
      ti: (TI_PER_TIO2 * flows.tio2.metal) / KG_PER_HOT_METAL_PCT,
    },
    sulfurValidity: getSulfurValidity(result.b2, hotMetalSiPct),
  };
}

/**
 * Returns the factor with which `calculateMinorElements` reproduces `measuredPct` of `key`, or null when
 * no positive factor does: the metal would hold more than the burden brings, or the fit does not apply.
 */
export function calibratePartitionFactor(
  inputs: ChemistryInputs,
  result: BurdenResult,
  key: PartitionKey,
  measuredPct: number,
): number | null {
  const { flows, sulfurValidity } = calculateMinorElements(inputs, result);
  const { load, dust, gas } = flows[key === 'ti' ? 'tio2' : key];
  const metalKg = (KG_PER_HOT_METAL_PCT * measuredPct) / (key === 'ti' ? TI_PER_TIO2 : 1);
  const slagKg = load - dust - gas - metalKg;
  const factors = {
    p: metalKg / (load - dust),
    mn: metalKg / (load - dust),
    ti: (HALF_TI_RECOVERY_SI_PCT * metalKg) / (inputs.hotMetalSiPct * slagKg),
    s:
      (100 * slagKg) /
      result.slagKgPerThm /
      measuredPct /
      estimateSulfurPartition(result.b2, inputs.hotMetalSiPct),
  };
  if (key === 's' && sulfurValidity !== 'estimate') return null;
  return Number.isFinite(factors[key]) && factors[key] > 0 ? factors[key] : null;
}

/** Returns the TiO2 load in kg per tonne that gives `tiPct` in the hot metal. Requires silicon above 0. */
export function calculateRequiredTio2Load(inputs: ChemistryInputs, tiPct: number): number {
  const recovery = estimateTiRecovery(inputs.hotMetalSiPct, inputs.partition.ti);
  return (KG_PER_HOT_METAL_PCT * tiPct) / (TI_PER_TIO2 * recovery) + calculateDustLoss(inputs, 'tio2');
}

/** Returns the K2O + Na2O in kg per tonne that stays in the furnace when the slag holds `slagAlkaliPct`. */
export function calculateAlkaliRetention(
  { flows: { k2o, na2o } }: MinorElements,
  slagKgPerThm: number,
  slagAlkaliPct: number,
): number {
  return k2o.load + na2o.load - k2o.dust - na2o.dust - (slagKgPerThm * slagAlkaliPct) / 100;
}

/** Returns the carbon in per cent that saturates hot metal (Neumann; published, second-hand). */
export function calculateCarbonSaturation(
  temperatureC: number,
  siPct: number,
  { p, s, mn }: MinorElements['hotMetalPct'],
): number {
  return 1.3 + 0.00257 * temperatureC - 0.31 * siPct - 0.33 * p - 0.4 * s + 0.028 * mn;
}
