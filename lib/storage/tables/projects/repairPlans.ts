import { z } from 'zod';
import { REPAIR_SCOPES } from '@/lib/engine/projects/repairs/estimateRepairCost';
import { FACILITY_TYPES } from '@/lib/engine/projects/studies/facilityTypes';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema, inputValueSchema } from '@/lib/storage/fieldSchemas';
import {
  FURNACE_FOREIGN_KEY,
  listReadableRecords,
  saveRecord,
  type RecordList,
  type Table,
} from '@/lib/storage/records';
import { planningRecordSchema, taskEditSchema } from './planningSchemas';

const linkSchema = z.string().nullable().default(null);

export const repairPlanSchema = planningRecordSchema.extend({
  unit: z.enum(FACILITY_TYPES),
  scope: z.enum(REPAIR_SCOPES),
  inputs: createInputsSchema(['operatingDays', 'productionLossPct']).prefault({}),
  /** The entered start of the outage, before which no outage task starts. */
  outageStart: z.iso.date().nullable().default(null),
  /** Changes to the template of `unit` and `scope`. */
  tasks: z.array(taskEditSchema).default([]),
  /** Overrides the estimate that the template's tasks share. */
  costs: inputValueSchema,
  furnaceId: linkSchema,
  blowDownPlanId: linkSchema,
  blowInPlanId: linkSchema,
});

export type RepairPlan = z.infer<typeof repairPlanSchema>;

export const REPAIR_PLANS_TABLE: Table<RepairPlan> = {
  name: 'repair_plans',
  schema: repairPlanSchema,
  foreignKeys: {
    ...FURNACE_FOREIGN_KEY,
    blowDownPlanId: 'blow_down_plan_id',
    blowInPlanId: 'blow_in_plan_id',
  },
  label: 'Projects and repairs',
};

/** Returns the repair plans, last edited first. */
export function listRepairPlans(connection: SqlConnection): Promise<RecordList<RepairPlan>> {
  return listReadableRecords(connection, REPAIR_PLANS_TABLE, 'ORDER BY updated_at DESC, id');
}

export function saveRepairPlan(connection: SqlConnection, plan: RepairPlan): Promise<void> {
  return saveRecord(connection, REPAIR_PLANS_TABLE, { ...plan, updatedAt: new Date().toISOString() });
}
