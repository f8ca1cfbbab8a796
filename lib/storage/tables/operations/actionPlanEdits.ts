import { z } from 'zod';
import type { Table } from '@/lib/storage/records';
import { correctionKindSchema } from './correctionKind';

const planItemSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** The correction that a step opens. It is absent in a step of format 1, and in signs and prohibitions. */
  correctionKind: correctionKindSchema.nullish(),
});

/** An edited list, or null for one that follows the built-in plan. */
const planListSchema = z.array(planItemSchema).nullable();

/** The plant's version of the built-in plan whose id is `id`, or with `details`, a plan of its own. */
const actionPlanEditSchema = z.object({
  id: z.string(),
  details: z.object({ title: z.string(), hazard: z.string(), keywords: z.string() }).nullable().default(null),
  steps: planListSchema,
  signs: planListSchema.default(null),
  prohibitions: planListSchema.default(null),
  /** Whether the user has read the `revisionNote` that is newer than the edited steps. */
  isRevisionAcknowledged: z.boolean().default(false),
});

export type PlanItem = z.infer<typeof planItemSchema>;
export type ActionPlanEdit = z.infer<typeof actionPlanEditSchema>;

export const ACTION_PLAN_EDITS_TABLE: Table<ActionPlanEdit> = {
  name: 'action_plan_edits',
  schema: actionPlanEditSchema,
  label: 'Edited and own action plans',
};
