import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import type { PlanOrigin } from '@/lib/storage/tables/operations/incidents';

export type ActionPlanId =
  | 'emergency-blast-off'
  | 'gas-leak'
  | 'power-failure'
  | 'blower-trip'
  | 'tuyere-water-leak'
  | 'tuyere-burn-through'
  | 'cooling-water-failure'
  | 'stave-leak'
  | 'hearth-breakout'
  | 'hearth-hot-spot'
  | 'taphole-will-not-open'
  | 'taphole-will-not-close'
  | 'cooling-furnace'
  | 'chilled-hearth'
  | 'hanging'
  | 'slip'
  | 'channelling'
  | 'scaffold'
  | 'high-top-temperature'
  | 'stockline-probe-failure'
  | 'top-gear-failure'
  | 'stockhouse-stoppage'
  | 'ladle-shortage'
  | 'cast-house-flooding'
  | 'water-in-ladle'
  | 'blocked-tuyere'
  | 'poor-coke'
  | 'planned-stop'
  | 'restart'
  | 'coal-injection-loss'
  | 'oxygen-loss'
  | 'hot-furnace'
  | 'high-sulphur'
  | 'gas-cleaning-trip'
  | 'bleeder-open'
  | 'stove-valve-failure'
  | 'stove-overheating'
  | 'instrument-air-loss'
  | 'nitrogen-loss'
  | 'control-system-failure'
  | 'gun-or-drill-failure'
  | 'granulation-failure'
  | 'shell-hot-spot'
  | 'tuyere-change';

export interface PlanStep {
  text: string;
  /** The shift correction that calculates the quantity of this step. */
  correctionKind: CorrectionKind | null;
}

/** The response to one critical situation. Evidence level: practice. */
export interface ActionPlan {
  /** An `ActionPlanId`, or the record id of a plan of the plant's own. */
  id: string;
  origin: PlanOrigin;
  title: string;
  /** The main danger to people, which heads the safety note. */
  hazard: string;
  safetyNote: string;
  signs: readonly string[];
  /** Other words that a user may search for. */
  keywords: string;
  /** The steps, in the order in which they must be done. */
  steps: readonly PlanStep[];
  prohibitions: readonly string[];
  linkedPlanIds: readonly ActionPlanId[];
  /** The safety changes to the steps since release 1.0.0, for users whose copy of the steps is older. */
  revisionNote?: string;
  /** Whether the plant edited the steps before `revisionNote`, and has not acknowledged it. */
  isRevisionPending?: boolean;
  /** Whether `/scenarios/<id>` shows the situation in 3D. */
  hasScenario?: boolean;
}

/** A built-in plan as its source file declares it. A step without a correction is a string. */
export interface ActionPlanDefinition extends Omit<ActionPlan, 'origin' | 'steps' | 'isRevisionPending'> {
  id: ActionPlanId;
  steps: readonly (string | PlanStep)[];
}
