import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { Status } from '@/lib/core/status';
import type { Advice } from '@/lib/display/figures';
import {
  calculateBurden,
  type BurdenFailure,
  type BurdenResult,
} from '@/lib/engine/furnace/burden/calculateBurden';
import {
  calculateSlagProperties,
  type SlagProperties,
} from '@/lib/engine/furnace/burden/calculateSlagProperties';
import { SLAG_OXIDES, type SlagOxide } from '@/lib/engine/furnace/burden/slagOxides';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { findBandConflict, resolveSlagBands } from './bandInputs';
import { checkAnalysis } from './checkAnalysis';
import { resolveBurdenInputs, type NamedBurdenInputs } from './resolveBurdenInputs';
import { buildSlagChecks, getSlagStatus, type SlagChecks } from './slagChecks';

export interface BurdenEvaluation {
  inputs: NamedBurdenInputs;
  /** The mass balance. Slag overrides do not change it. */
  result: BurdenResult;
  /** The slag with its overrides. */
  slag: SlagProperties;
  overriddenOxides: SlagOxide[];
  checks: SlagChecks;
  status: Status;
  analysisWarnings: Advice[];
}

export const BURDEN_FAILURE_MESSAGES: Record<BurdenFailure, string> = {
  noIronBearingMaterial:
    'The charge has no iron-bearing material. Add sinter, pellet or lump ore, or switch one back in.',
  siliconExceedsSilica:
    'Hot metal silicon and dust take more silica than the charge brings. Check the SiO₂ analyses and hot metal Si.',
  dustExceedsCharge:
    'Dust takes away more of an oxide than the charge brings. Check the dust rate and its analysis.',
};

function checkAnalyses({ materials, coal, dust }: NamedBurdenInputs): Advice[] {
  return [
    ...materials
      .filter((material) => material.chargeKg > 0)
      .map((material) => checkAnalysis(material.name, material)),
    checkAnalysis('Injected coal', coal),
    checkAnalysis('Dust', dust),
  ].filter((finding) => finding !== null);
}

/** Resolves, calculates and checks the burden of a furnace. A failure holds the message for the user. */
export function evaluateBurden(furnaceBurden: FurnaceBurden): Result<BurdenEvaluation, string> {
  const { overrides } = furnaceBurden.burden;
  const inputs = resolveBurdenInputs(furnaceBurden);
  const findings = checkAnalyses(inputs);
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
  const bands = resolveSlagBands(furnaceBurden.burden);
  const bandConflict = findBandConflict(bands);

  const balance = calculateBurden(inputs);
  if (!balance.isOk) return createFailure(BURDEN_FAILURE_MESSAGES[balance.error]);

  const slag = calculateSlagProperties(resolveInputs(overrides, balance.value.slagPct));
  const overriddenOxides = SLAG_OXIDES.filter((oxide) => overrides[oxide] !== null);
  const checks = buildSlagChecks(slag, bands, overriddenOxides);
  return createSuccess({
    inputs,
    result: balance.value,
    slag,
    overriddenOxides,
    checks,
    status: getSlagStatus(checks),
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
