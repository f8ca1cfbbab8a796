import { z } from 'zod';
import { FACILITY_TYPES } from '@/lib/engine/projects/studies/facilityTypes';
import {
  BUDGET_KEYS,
  BURDEN_MIX_KEYS,
  DESIGN_KEYS,
  FACILITY_VALUE_KEYS,
  FLOW_KEYS,
  RATE_KEYS,
  SITE_KEYS,
  TOTAL_KEYS,
} from '@/lib/engine/projects/studies/projectInputs';
import type { SqlConnection } from '@/lib/storage/database';
import { createInputsSchema } from '@/lib/storage/fieldSchemas';
import { listReadableRecords, saveRecord, type RecordList, type Table } from '@/lib/storage/records';
import { planningRecordSchema, taskEditSchema } from './planningSchemas';

const sourcingSchema = z.enum(['make', 'buy']).nullable().default(null);

/** `facilities`, `schedule`, `landHa`, `budget` and `manpower` hold overrides only; the rest is derived. */
export const projectSchema = planningRecordSchema.extend({
  ...createInputsSchema(TOTAL_KEYS).shape,
  inputs: createInputsSchema([...BURDEN_MIX_KEYS, ...DESIGN_KEYS, ...BUDGET_KEYS, ...SITE_KEYS]).prefault({}),
  overrides: createInputsSchema([...RATE_KEYS, ...FLOW_KEYS]).prefault({}),
  sourcing: z.object({ sinter: sourcingSchema, pellet: sourcingSchema, coke: sourcingSchema }).prefault({}),
  facilities: z
    .array(createInputsSchema(FACILITY_VALUE_KEYS).extend({ type: z.enum(FACILITY_TYPES) }))
    .default([]),
  schedule: z.array(taskEditSchema).default([]),
});

export type Project = z.infer<typeof projectSchema>;

export const PROJECTS_TABLE: Table<Project> = {
  name: 'projects',
  schema: projectSchema,
  label: 'Projects and repairs',
};

/** Returns the projects, last edited first. */
export function listProjects(connection: SqlConnection): Promise<RecordList<Project>> {
  return listReadableRecords(connection, PROJECTS_TABLE, 'ORDER BY updated_at DESC, id');
}

export function saveProject(connection: SqlConnection, project: Project): Promise<void> {
  return saveRecord(connection, PROJECTS_TABLE, { ...project, updatedAt: new Date().toISOString() });
}
