import type { BlowDownInputKey } from '@/lib/engine/planners/blow-down/blowDownInputs';
import {
  calculateBlowDownPlan,
  type BlowDownResult,
} from '@/lib/engine/planners/blow-down/calculateBlowDownPlan';
import { selectStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import { listInputFindings, listOverrideFindings } from '@/lib/features/planners/common/entryChecks';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import { describeFailedPlan, type PlanEvaluation } from '@/lib/features/planners/common/planEvaluation';
import { describePlanState, listChecklistItems } from '@/lib/features/planners/common/planState';
import { mergeFindings } from '@/lib/features/planners/common/planSteps';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { BlowDownPlan } from '@/lib/storage/tables/planners/plans';
import { describeBlowDownFailure, listBlowDownFindings } from './blowDownAdvice';
import { listBlowDownChecks } from './blowDownChecklist';
import { getBlowDownDefaults, listBlowDownInputKeys } from './blowDownDefaults';
import { listBlowDownHeadlines } from './blowDownFigures';
import { BLOW_DOWN_INPUTS } from './blowDownInputs';
import { findBlowDownOverrideRule, getBlowDownInputLimits } from './blowDownLimits';
import { describeGasAlert, listCurrentGasAdvice } from './currentGas';
import { getGasBands, type GasBands } from './gasLimits';

export interface BlowDownEvaluation extends PlanEvaluation<BlowDownResult, BlowDownInputKey> {
  gasBands: GasBands;
}

/** Resolves, calculates and checks `plan` at `nowMs`. Gas readings are checked even when it has no result. */
export function evaluateBlowDownPlan(
  plan: BlowDownPlan,
  basis: PlanBasis,
  nowMs: number,
): BlowDownEvaluation {
  const { purpose, options, overrides } = plan;
  const defaults = getBlowDownDefaults(plan, basis);
  const values = resolveInputs(plan.inputs, defaults);
  const inputs = { purpose, options, basis, values, overrides };
  const gasBands = getGasBands(plan, basis.furnaceBurden.furnace.topType);
  const gasAdvice = listCurrentGasAdvice(plan, gasBands, nowMs);
  const outcome = calculateBlowDownPlan(inputs);
  const results = outcome.isOk
    ? {
        outcome,
        findings: mergeFindings(
          listBlowDownFindings(inputs, outcome.value, gasBands.topTempC),
          listOverrideFindings(overrides, basis, (override) =>
            findBlowDownOverrideRule(override, inputs, outcome.value),
          ),
        ),
        headlineFigures: listBlowDownHeadlines(outcome.value, plan.scheduledAt),
      }
    : describeFailedPlan(describeBlowDownFailure(outcome.error));
  const limits = getBlowDownInputLimits(inputs, defaults, outcome.isOk ? outcome.value : undefined);
  const findings = mergeFindings(
    { timeline: gasAdvice },
    results.findings,
    listInputFindings(listBlowDownInputKeys(plan), BLOW_DOWN_INPUTS, plan.inputs, defaults, limits),
  );
  return {
    ...results,
    defaults,
    values,
    gasBands,
    findings,
    status: describeGasAlert(gasAdvice) ?? describePlanState(plan, findings),
    checklist: listChecklistItems(plan, listBlowDownChecks(selectStrategy(plan))),
  };
}
