import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { getWorstStatus, type Status } from '@/lib/core/status';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import {
  calculateBurden,
  type BurdenFailure,
  type BurdenResult,
} from '@/lib/engine/furnace/burden/calculateBurden';
import {
  calculateMinorElements,
  type MinorElements,
} from '@/lib/engine/furnace/burden/calculateMinorElements';
import {
  calculateSlagProperties,
  type SlagProperties,
} from '@/lib/engine/furnace/burden/calculateSlagProperties';
import { calculateFixedCarbon } from '@/lib/engine/furnace/burden/fuelAnalysis';
import type { InjectantKind } from '@/lib/engine/furnace/burden/injectants';
import { isCokeType } from '@/lib/engine/furnace/burden/materials';
import { SLAG_OXIDES, type SlagOxide } from '@/lib/engine/furnace/burden/slagOxides';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import { COAL_KEYS, readStream } from '@/lib/storage/tables/furnace/burdenKeys';
import type { Burden, FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { findBandConflict, resolveSlagBands, type SlagBands } from './bandInputs';
import { checkAnalysis, checkAshAnalysis } from './checkAnalysis';
import { INJECTANT_LABELS } from './injectantInputs';
import { findMinorBandConflict, resolveMinorBands } from './minorBandInputs';
import { buildMinorChecks, getMinorStatus, type MinorChecks } from './minorChecks';
import {
  resolveBurden,
  type BurdenValues,
  type NamedChemistryInputs,
  type ResolvedBurden,
} from './resolveBurdenInputs';
import { sumInjectantAnalysis } from './resolveInjectants';
import { buildSlagChecks, getSlagStatus, markTitaniaSlag, type SlagChecks } from './slagChecks';

export interface BurdenEvaluation {
  inputs: NamedChemistryInputs;
  /** The mass balance. Slag overrides do not change it. */
  result: BurdenResult;
  /** The slag with its overrides. */
  slag: SlagProperties;
  overriddenOxides: SlagOxide[];
  checks: SlagChecks;
  bands: SlagBands;
  /** The minor elements. They follow the calculated slag, not the overrides. */
  minor: MinorElements;
  minorChecks: MinorChecks;
  /** The worst of B2, Al2O3, MgO and the minor elements that have a status. */
  status: Status;
  analysisWarnings: Advice[];
}

export const BURDEN_FAILURE_MESSAGES: Record<BurdenFailure, string> = {
  noIronBearingMaterial:
    'The charge has no iron-bearing material. Add sinter, pellet or lump ore, or charge one from the stock.',
  siliconExceedsSilica:
    'Hot metal silicon and dust take more silica than the charge brings. Check the SiO₂ analyses and hot metal Si.',
  dustExceedsCharge:
    'Dust takes away more of an oxide than the charge brings. Check the dust rate and its analysis.',
};

/** Total carbon is at least this many points above fixed carbon in any injection coal. Evidence level: practice. */
const MIN_VOLATILE_CARBON_PCT = 0.5;
const MAX_INJECTANT_TOTAL_ERROR_PCT = 2;

function checkCoalCarbon(entered: Burden['inputs'], values: BurdenValues): Advice | null {
  const fixedCarbonPct = calculateFixedCarbon({
    ash: values.coalAsh,
    volatileMatter: values.coalVolatileMatter,
  });
  if (entered.coalVolatileMatter === null || values.coalC >= fixedCarbonPct + MIN_VOLATILE_CARBON_PCT)
    return null;
  return {
    tone: 'amber',
    text: `Coal C is no higher than the coal’s fixed carbon of ${formatQuantity(fixedCarbonPct, 1, '%')}. Enter total carbon, from the ultimate analysis.`,
  };
}

function checkInjectant(values: BurdenValues, kind: InjectantKind): Advice | null {
  const totalPct = sumInjectantAnalysis(values, kind);
  if (Math.abs(totalPct - 100) <= MAX_INJECTANT_TOTAL_ERROR_PCT) return null;
  return {
    tone: totalPct === 0 ? 'red' : 'amber',
    text: `The analysis of the ${INJECTANT_LABELS[kind].toLowerCase()} adds up to ${formatQuantity(totalPct, 1, '%')}. Check it.`,
  };
}

function checkAnalyses({ burden, materials }: FurnaceBurden, { inputs, values }: ResolvedBurden): Advice[] {
  const coalFindings = [
    checkAshAnalysis('Injected coal', readStream(burden.inputs, COAL_KEYS)),
    checkCoalCarbon(burden.inputs, values),
  ];
  return [
    ...inputs.materials
      .filter((material) => material.chargeKg > 0)
      .map((material) => checkAnalysis(material.name, material)),
    ...materials
      .filter(({ isCharged, type }) => isCharged && isCokeType(type))
      .map((fuel) => checkAshAnalysis(fuel.name, fuel)),
    checkAnalysis('Injected coal', inputs.coal),
    ...(inputs.coalKgPerThm > 0 ? coalFindings : []),
    ...inputs.injectants.map(({ kind }) => checkInjectant(values, kind)),
    checkAnalysis('Dust', inputs.dust),
  ].filter((finding) => finding !== null);
}

/** Resolves, calculates and checks the burden of a furnace. A failure holds the message for the user. */
export function evaluateBurden(furnaceBurden: FurnaceBurden): Result<BurdenEvaluation, string> {
  const { overrides } = furnaceBurden.burden;
  const resolved = resolveBurden(furnaceBurden);
  const { inputs } = resolved;
  const findings = checkAnalyses(furnaceBurden, resolved);
  const analysisError = findings.find((finding) => finding.tone === 'red');
  if (analysisError) return createFailure(analysisError.text);
  if (roundToDecimals(inputs.hotMetalFePct + inputs.hotMetalCPct + inputs.hotMetalSiPct, 2) > 100) {
    return createFailure(
      'Hot metal Fe, C and Si add up to more than 100 %. Clear Hot metal Fe to let it follow the other two.',
    );
  }
  if (
    roundToDecimals(
      sumBy(SLAG_OXIDES, (oxide) => overrides[oxide] ?? 0),
      2,
    ) > 100
  ) {
    return createFailure('The slag oxides that you entered add up to more than 100 %.');
  }
  const bands = resolveSlagBands(furnaceBurden);
  const bandConflict = findBandConflict(bands) ?? findMinorBandConflict(resolveMinorBands(furnaceBurden));

  const balance = calculateBurden(inputs);
  if (!balance.isOk) return createFailure(BURDEN_FAILURE_MESSAGES[balance.error]);

  const slag = calculateSlagProperties(resolveInputs(overrides, balance.value.slagPct));
  const overriddenOxides = SLAG_OXIDES.filter((oxide) => overrides[oxide] !== null);

  const minor = calculateMinorElements(inputs, balance.value);
  const slagTio2Pct = (100 * minor.flows.tio2.slag) / balance.value.slagKgPerThm;
  const checks = markTitaniaSlag(buildSlagChecks(slag, bands, overriddenOxides), slagTio2Pct);
  const minorChecks = buildMinorChecks(furnaceBurden, inputs, minor);
  return createSuccess({
    inputs,
    result: balance.value,
    slag,
    overriddenOxides,
    checks,
    bands,
    minor,
    minorChecks,
    status: getWorstStatus([getSlagStatus(checks), getMinorStatus(Object.values(minorChecks)) ?? 'green']),
    analysisWarnings: bandConflict ? [...findings, { tone: 'amber', text: bandConflict }] : findings,
  });
}

/** Returns `furnaceBurden` without its entered slag analysis. */
export function clearSlagOverrides(furnaceBurden: FurnaceBurden): FurnaceBurden {
  return {
    ...furnaceBurden,
    burden: { ...furnaceBurden.burden, overrides: { cao: null, sio2: null, al2o3: null, mgo: null } },
  };
}
