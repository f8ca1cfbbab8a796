import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import type { PlanOrigin } from '@/lib/storage/tables/operations/incidents';
import type { ActionPlan } from './actionPlan';

const REVIEW_NOTE =
  'Model-written and not reviewed by a plant engineer. Your plant’s procedures and interlocks come first.';

export const ORIGIN_NOTES: Record<PlanOrigin, string> = {
  builtIn: REVIEW_NOTE,
  edited: `Edited by your plant. The original: ${REVIEW_NOTE}`,
  plant: 'Written by your plant.',
};

const TIMING_NOTE = 'Times run from the first sign, and are never a reason to wait.';
const DEADLINE_PATTERN = /\b(within|after) \d+ (minute|hour)/i;

export const CORRECTION_LABELS: Record<CorrectionKind, string> = {
  coldFurnace: 'Cold furnace',
  hotFurnace: 'Hot furnace',
  wetMaterial: 'Wet coke or ore',
  injectionLoss: 'Injection lost or cut',
  oxygenLoss: 'Oxygen lost',
  shortStop: 'Short stop',
};

/** Returns who wrote `plan`, and how to read the deadlines of a built-in plan that has any. */
export function describePlan({ origin, steps }: ActionPlan): string {
  const hasDeadline = origin !== 'plant' && steps.some(({ text }) => DEADLINE_PATTERN.test(text));
  return hasDeadline ? `${ORIGIN_NOTES[origin]} ${TIMING_NOTE}` : ORIGIN_NOTES[origin];
}
