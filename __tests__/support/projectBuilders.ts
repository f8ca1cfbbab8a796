import { createRepairPlan } from '@/lib/features/projects/repairs/editRepairPlan';
import { createProject } from '@/lib/features/projects/studies/editProject';
import { evaluateProject } from '@/lib/features/projects/studies/evaluateProject';
import { projectSchema } from '@/lib/storage/tables/projects/projects';

const FIXED_FIELDS = { startDate: '2027-01-01', prices: { priceYear: 2020 } };

/** Returns an unsaved 3 Mt/y project at reference prices. Nested objects in `fields` may be partial. */
export function createTestProject(fields = {}) {
  return projectSchema.parse({ ...createProject('Coast works', 3), ...FIXED_FIELDS, ...fields });
}

export function evaluateTestProject(fields = {}) {
  return evaluateProject(createTestProject(fields)).value;
}

/** Returns an unsaved reline of a 2 Mt/y furnace at reference prices. */
export function createTestRepairPlan(fields = {}) {
  return createRepairPlan({
    name: 'BF 2 reline',
    unit: 'blastFurnace',
    scope: 'revamp',
    capacityMtpa: 2,
    ...FIXED_FIELDS,
    ...fields,
  });
}
