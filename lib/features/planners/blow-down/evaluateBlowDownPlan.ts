import type { BlowDownInputKey } from '@/lib/engine/planners/blow-down/blowDownInputs';
import {
  calculateBlowDownPlan,
  type BlowDownResult,
} from '@/lib/engine/planners/blow-down/calculateBlowDownPlan';
import { selectStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import { describeFailedPlan, type PlanEvaluation } from '@/lib/features/planners/common/planEvaluation';
import { listChecklistItems } from '@/lib/features/planners/common/planState';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { BlowDownPlan } from '@/lib/storage/tables/planners/plans';
import { describeBlowDownFailure, listBlowDownFindings } from './blowDownAdvice';
import { listBlowDownChecks } from './blowDownChecklist';
import { getBlowDownDefaults } from './blowDownDefaults';
import { listBlowDownHeadlines } from './blowDownFigures';
import { getGasBands, listGasAdvice, type GasBands } from './gasLimits';

export interface BlowDownEvaluation extends PlanEvaluation<BlowDownResult, BlowDownInputKey> {
  gasBands: GasBands;
}

/** Resolves, calculates and checks `plan`. Gas readings are checked even when the plan has no result. */
export function evaluateBlowDownPlan(plan: BlowDownPlan, basis: PlanBasis): BlowDownEvaluation {
  const { purpose, options, overrides } = plan;
  const defaults = getBlowDownDefaults(plan, basis);
  const values = resolveInputs(plan.inputs, defaults);
  const inputs = { purpose, options, basis, values, overrides };
  const gasBands = getGasBands(inputs, basis.furnaceBurden.furnace.topType);

  const outcome = calculateBlowDownPlan(inputs);
  const { findings, ...results } = outcome.isOk
    ? {
        outcome,
        findings: listBlowDownFindings(inputs, outcome.value, gasBands.topTempC),
        headlineFigures: listBlowDownHeadlines(outcome.value, plan.scheduledAt),
      }
    : describeFailedPlan(describeBlowDownFailure(outcome.error));
  return {
    ...results,
    defaults,
    values,
    gasBands,
    findings: { ...findings, timeline: [...listGasAdvice(plan, gasBands), ...(findings.timeline ?? [])] },
    checklist: listChecklistItems(plan, listBlowDownChecks(selectStrategy(plan))),
  };
}
