import { getKeys } from '@/lib/core/records';
import { classifyValue, getWorstStatus, type Status } from '@/lib/core/status';
import type { Advice } from '@/lib/display/figures';
import type { RangeCheck } from '@/lib/display/rangeCheck';
import type { Plan } from '@/lib/storage/tables/planners/plans';

export const PLAN_STEPS = {
  blowIn: ['start', 'inputs', 'filling', 'matrix', 'timeline', 'tapping', 'prediction', 'checklist'],
  blowDown: ['purpose', 'burden', 'timeline', 'tapping', 'checklist'],
} as const;

export type StepId<Kind extends Plan['kind'] = Plan['kind']> = (typeof PLAN_STEPS)[Kind][number];

export const STEP_TITLES: Record<StepId, string> = {
  start: 'Start type',
  inputs: 'Inputs',
  filling: 'Filling',
  matrix: 'Distribution',
  timeline: 'Timeline',
  tapping: 'Tapping',
  prediction: 'Prediction',
  checklist: 'Checklist',
  purpose: 'Purpose',
  burden: 'Burden and fuel',
};

/** The amber and red findings of each step. A red finding makes its step invalid. */
export type StepFindings = Partial<Record<StepId, Advice[]>>;

/** An input that leaves the plan without a result, and the step on which it is corrected. */
export interface PlanFailure {
  stepId: StepId;
  text: string;
}

export function getStepId({ kind, step }: Plan): StepId {
  return PLAN_STEPS[kind][step - 1];
}

/** Returns the message of `failure`, with the step on which to correct it unless that is `openStepId`. */
export function describeFailure({ stepId, text }: PlanFailure, openStepId: StepId): string {
  return stepId === openStepId ? text : `${text} See the step “${STEP_TITLES[stepId]}”.`;
}

export function getFindingsStatus(findings: readonly Advice[] = []): Status {
  return getWorstStatus(findings.map(({ tone }) => (tone === 'red' || tone === 'amber' ? tone : 'green')));
}

export function areStepsValid(findings: StepFindings): boolean {
  return getFindingsStatus(Object.values(findings).flat()) !== 'red';
}

/** Returns `advice` with its red items first. */
export function sortBySeverity(advice: readonly Advice[]): Advice[] {
  return [...advice.filter(({ tone }) => tone === 'red'), ...advice.filter(({ tone }) => tone !== 'red')];
}

/** Returns the findings of every step, red first, or one green line when there is none. */
export function listPlanAdvice(findings: StepFindings): Advice[] {
  const advice = Object.values(findings).flat();
  if (advice.length === 0)
    return [{ tone: 'green', text: 'Every calculated value of this plan is within its limits.' }];
  return sortBySeverity(advice);
}

/** Returns the text for the side on which `check` leaves its green band, or no advice. */
export function adviseOnCheck(
  check: Pick<RangeCheck, 'value' | 'decimals' | 'band'>,
  texts: { low?: string; high?: string },
): Advice[] {
  const { status, position } = classifyValue(check.value, check.decimals, check.band);
  const text = position === 'within' ? undefined : texts[position];
  return text ? [{ tone: status, text }] : [];
}

/** Returns the findings of all `groups`, step by step. */
export function mergeFindings(...groups: StepFindings[]): StepFindings {
  const merged: StepFindings = {};
  for (const group of groups)
    for (const stepId of getKeys(group))
      merged[stepId] = [...(merged[stepId] ?? []), ...(group[stepId] ?? [])];
  return merged;
}
