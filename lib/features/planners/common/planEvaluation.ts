import { createFailure, type Result } from '@/lib/core/result';
import type { Figure, StatusLabel } from '@/lib/display/figures';
import type { ChecklistItem } from './planState';
import type { PlanFailure, StepFindings } from './planSteps';

/** What the wizard, the lists and the report need of a plan of either kind. */
export interface PlanEvaluation<Value = unknown, Key extends string = never> {
  defaults: Record<Key, number>;
  values: Record<Key, number>;
  outcome: Result<Value, PlanFailure>;
  findings: StepFindings;
  status: StatusLabel;
  /** The headline figures. The list is empty without a result. */
  headlineFigures: Figure[];
  checklist: ChecklistItem[];
}

export function describeFailedPlan(
  failure: PlanFailure,
): Pick<PlanEvaluation<never>, 'outcome' | 'findings' | 'headlineFigures'> {
  return {
    outcome: createFailure(failure),
    findings: { [failure.stepId]: [{ tone: 'red', text: failure.text }] },
    headlineFigures: [],
  };
}
