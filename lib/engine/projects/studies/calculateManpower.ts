import { sumBy } from '@/lib/core/arithmetic';
import { applyOverride, type Overridable } from '@/lib/core/overridable';
import type { ProjectInputs } from './projectInputs';

/** Three shifts and a relief crew. */
const CREW_COUNT = 4;

/** A headcount of `general + CREW_COUNT × perCrew`. */
export interface ShiftSplit {
  general: number;
  perCrew: number;
}

export interface Manpower extends ShiftSplit {
  total: Overridable;
}

export function splitByShift(headcount: number, shiftWorkersPct: number): ShiftSplit {
  const perCrew = Math.floor((headcount * shiftWorkersPct) / 100 / CREW_COUNT);
  return { general: headcount - CREW_COUNT * perCrew, perCrew };
}

/**
 * Adds up the `headcounts` of the facilities. An overridden total is split as one group.
 * Evidence level: practice.
 */
export function calculateManpower(inputs: ProjectInputs, headcounts: readonly number[]): Manpower {
  const total = applyOverride(
    sumBy(headcounts, (headcount) => headcount),
    inputs.totalOverrides.manpower,
  );
  const groups = total.value === total.calculatedValue ? headcounts : [total.value];
  const splits = groups.map((headcount) => splitByShift(headcount, inputs.shiftWorkersPct));
  return {
    total,
    general: sumBy(splits, ({ general }) => general),
    perCrew: sumBy(splits, ({ perCrew }) => perCrew),
  };
}
