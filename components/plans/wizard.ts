import type { PlanningInputKey } from '@/lib/engine/planning/planningInputs';
import type { PlanBasis } from '@/lib/features/plans/planBasis';
import type { PlanEvaluation } from '@/lib/features/plans/planEvaluation';
import type { InputBinding, InputGroup } from '@/lib/inputs/inputEntries';
import type { MethodNote } from '@/lib/reports/methodNote';
import type { Plan } from '@/lib/storage/tables/plans';
import type { PlanActions } from './usePlanEditor';

/** What the parts that both wizards share need of the open plan. */
export interface Wizard {
  plan: Plan;
  editor: PlanActions;
  basis: PlanBasis;
  evaluation: PlanEvaluation<unknown, PlanningInputKey>;
  fields: Record<PlanningInputKey, InputBinding>;
  /** The inputs that the plan reads, for "Uses defaults" and import. */
  inputGroups: InputGroup[];
  methodNotes: readonly MethodNote[];
}

export interface WizardProps {
  wizard: Wizard;
}
