import type { MethodNote } from '@/lib/display/methodNote';
import type { PlanningInputKey } from '@/lib/engine/planners/common/planningInputs';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import type { PlanEvaluation } from '@/lib/features/planners/common/planEvaluation';
import type { InputBinding, InputGroup } from '@/lib/inputs/inputEntries';
import type { Plan } from '@/lib/storage/tables/planners/plans';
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
