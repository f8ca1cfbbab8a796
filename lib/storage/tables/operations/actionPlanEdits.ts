import { z } from 'zod';
import type { Table } from '@/lib/storage/records';

/** A plant's own steps for the action plan whose id is `id`. */
const actionPlanEditSchema = z.object({
  id: z.string(),
  steps: z.array(z.object({ id: z.string(), text: z.string() })),
  /** False for steps that were edited before the plan's `correction`, until the user has read it. */
  isCorrectionAcknowledged: z.boolean().default(false),
});

export type ActionPlanEdit = z.infer<typeof actionPlanEditSchema>;

export const ACTION_PLAN_EDITS_TABLE: Table<ActionPlanEdit> = {
  name: 'action_plan_edits',
  schema: actionPlanEditSchema,
  label: 'Edited action plans',
};
