import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import { getKeys } from '@/lib/core/records';
import { estimateReplacedCoke } from '@/lib/engine/furnace/burden/injectants';
import type { BlowInInputKey, BlowInPurpose, BlowInValues } from '@/lib/engine/planners/blow-in/blowInInputs';
import { calculateBlowInPlan, type BlowInResult } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import { getKindConditions } from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import { listInputFindings, listOverrideFindings } from '@/lib/features/planners/common/entryChecks';
import { fitDefault, getSharedDefaults } from '@/lib/features/planners/common/getSharedDefaults';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import planDefaults from '@/lib/features/planners/common/planDefaults.json';
import { describeFailedPlan, type PlanEvaluation } from '@/lib/features/planners/common/planEvaluation';
import { describePlanState, listChecklistItems } from '@/lib/features/planners/common/planState';
import { mergeFindings } from '@/lib/features/planners/common/planSteps';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { BlowInPlan } from '@/lib/storage/tables/planners/plans';
import { describeBlowInFailure, listBlowInFindings } from './blowInAdvice';
import { followActualBlast } from './blowInBaseline';
import { listMatrixAdvice } from './blowInCharging';
import { listBlowInChecks } from './blowInContent';
import { listBlowInHeadlines } from './blowInFigures';
import { BLOW_IN_INPUTS } from './blowInInputs';
import { findBlowInOverrideRule, getBlowInInputLimits, listActualBlastAdvice } from './blowInLimits';

export type BlowInEvaluation = PlanEvaluation<BlowInResult, BlowInInputKey>;

// Fractions of rated blast; the table is indexed by inner volume in m³. Evidence level: derived.
const INITIAL_BLAST_FRACTION: InterpolationTable = [
  [1000, 0.4],
  [2800, 0.25],
];
const HOURLY_RISE_FRACTION = 0.01;
const MAX_BLAST_FRACTION = 0.85;

const UNUSED_KEYS: Record<BlowInPurpose, BlowInInputKey[]> = {
  new: ['bankedDays', 'stopDays', 'coalReplacementRatio', 'cokeAllowancePct'],
  banked: ['stopDays', 'woodVolumePct', 'coalReplacementRatio'],
  longStop: ['bankedDays', 'woodVolumePct', 'blankVolumePct', 'fluxedBlankVolumePct'],
};

/** Returns the inputs that a plan with `purpose` reads. */
export function listBlowInInputKeys(purpose: BlowInPurpose): BlowInInputKey[] {
  return getKeys(BLOW_IN_INPUTS).filter((key) => !UNUSED_KEYS[purpose].includes(key));
}

function getBlowInDefaults(purpose: BlowInPurpose, basis: PlanBasis): BlowInValues {
  const { innerVolumeM3, ratedBlastNm3min, tuyereCount } = basis.profile;
  const { pluggedFraction, ...purposeDefaults } = planDefaults.blowInByPurpose[purpose];
  const { blastTemperatureC } = getKindConditions(basis.furnaceBurden.furnace.kind);
  const coalEquivalentKgPerThm =
    basis.burden.coalKgPerThm +
    estimateReplacedCoke(basis.burden.injectants) / planDefaults.shared.coalReplacementRatio;
  return {
    ...getSharedDefaults(basis),
    ...planDefaults.fillingSlag,
    ...planDefaults.blowIn,
    ...purposeDefaults,
    initialBlastNm3min: Math.round(
      ratedBlastNm3min * interpolateTable(INITIAL_BLAST_FRACTION, innerVolumeM3),
    ),
    blastRiseNm3min: Math.round(ratedBlastNm3min * HOURLY_RISE_FRACTION),
    maxBlastNm3min: Math.round(ratedBlastNm3min * MAX_BLAST_FRACTION),
    pluggedTuyereCount: Math.round(tuyereCount * pluggedFraction),
    initialBlastTempC: Math.min(purposeDefaults.initialBlastTempC, blastTemperatureC),
    maxBlastTempC: Math.min(planDefaults.blowIn.maxBlastTempC, blastTemperatureC),
    maxCoalKgPerThm: fitDefault(BLOW_IN_INPUTS.maxCoalKgPerThm, coalEquivalentKgPerThm),
  };
}

/** Moves the default at one end of the blast ramp so that it does not pass a value entered at the other. */
function fitRampDefaults(defaults: BlowInValues, entered: BlowInPlan['inputs']): BlowInValues {
  return {
    ...defaults,
    initialBlastNm3min: Math.min(defaults.initialBlastNm3min, entered.maxBlastNm3min ?? Infinity),
    maxBlastNm3min: Math.max(defaults.maxBlastNm3min, entered.initialBlastNm3min ?? 0),
    initialBlastTempC: Math.min(defaults.initialBlastTempC, entered.maxBlastTempC ?? Infinity),
    maxBlastTempC: Math.max(defaults.maxBlastTempC, entered.initialBlastTempC ?? 0),
  };
}

/** Resolves, calculates and checks `plan`. A caller can pass `matrixAdvice` to reuse it between edits. */
export function evaluateBlowInPlan(
  plan: BlowInPlan,
  basis: PlanBasis,
  matrixAdvice = listMatrixAdvice(plan.matrix, basis),
): BlowInEvaluation {
  const { purpose, overrides } = plan;
  const typicalValues = getBlowInDefaults(purpose, basis);
  const defaults = fitRampDefaults(typicalValues, plan.inputs);
  const values = resolveInputs(plan.inputs, defaults);
  const inputs = { purpose, basis, values, overrides };
  const outcome = calculateBlowInPlan(inputs);
  const results = outcome.isOk
    ? {
        outcome,
        findings: mergeFindings(
          { ...listBlowInFindings(inputs, outcome.value), matrix: matrixAdvice },
          listOverrideFindings(overrides, basis, (override) =>
            findBlowInOverrideRule(override, inputs, outcome.value),
          ),
        ),
        headlineFigures: listBlowInHeadlines(followActualBlast(plan, outcome.value)),
      }
    : describeFailedPlan(describeBlowInFailure(outcome.error));
  const findings = mergeFindings(
    results.findings,
    listInputFindings(
      listBlowInInputKeys(purpose),
      BLOW_IN_INPUTS,
      plan.inputs,
      typicalValues,
      getBlowInInputLimits(inputs, typicalValues),
    ),
    { timeline: listActualBlastAdvice(plan, basis.profile) },
  );
  return {
    ...results,
    defaults,
    values,
    findings,
    status: describePlanState(plan, findings),
    checklist: listChecklistItems(plan, listBlowInChecks(purpose)),
  };
}
