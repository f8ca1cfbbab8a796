import type { Overrides } from '@/lib/core/overridable';
import { buildRecord } from '@/lib/core/records';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import {
  FACILITY_VALUE_KEYS,
  TOTAL_KEYS,
  type FacilityValueKey,
} from '@/lib/engine/projects/studies/projectInputs';
import { convertEnteredCost, type CurrencyChoice } from '@/lib/features/projects/pricing/pricing';
import { formatIsoDate } from '@/lib/features/projects/schedule/scheduleDates';
import { createCopyName } from '@/lib/inputs/names';
import { createId } from '@/lib/storage/createId';
import type { PlanningRecord } from '@/lib/storage/tables/projects/planningSchemas';
import { projectSchema, type Project } from '@/lib/storage/tables/projects/projects';

const NO_OVERRIDES = buildRecord(FACILITY_VALUE_KEYS, () => null);
const overridesSchema = projectSchema.pick({
  overrides: true,
  facilities: true,
  landHa: true,
  budget: true,
  manpower: true,
});

/** Returns a new id, the current timestamps, and today as the start date. */
export function createPlanningFields(): Pick<PlanningRecord, 'id' | 'createdAt' | 'updatedAt' | 'startDate'> {
  const now = new Date();
  return {
    id: createId(),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    startDate: formatIsoDate(now),
  };
}

/** Returns an unsaved project with empty inputs. */
export function createProject(name: string, capacityMtpa: number | null): Project {
  return projectSchema.parse({ ...createPlanningFields(), name, capacityMtpa });
}

/** The copy keeps `createdAt`, which sets the default price year. */
export function duplicateRecord<Item extends PlanningRecord>(record: Item): Item {
  return { ...record, id: createId(), name: createCopyName(record.name) };
}

export function getFacilityOverrides(project: Project, type: FacilityType): Overrides<FacilityValueKey> {
  return project.facilities.find((facility) => facility.type === type) ?? NO_OVERRIDES;
}

export function overrideFacility(
  project: Project,
  type: FacilityType,
  patch: Partial<Overrides<FacilityValueKey>>,
): Project {
  const otherFacilities = project.facilities.filter((facility) => facility.type !== type);
  return {
    ...project,
    facilities: [...otherFacilities, { ...getFacilityOverrides(project, type), ...patch, type }],
  };
}

/** Counts the typed-over values, the durations of the starting tasks included. */
export function countOverrides(project: Project): number {
  return [
    ...Object.values(project.overrides),
    ...TOTAL_KEYS.map((key) => project[key]),
    ...project.facilities.flatMap((facility) => FACILITY_VALUE_KEYS.map((key) => facility[key])),
    ...project.schedule.map((task) => (task.isCustom ? null : task.durationDays)),
  ].filter((value) => value !== null).length;
}

/** Replaces the overrides that `countOverrides` counts with those of `source`, or clears them. */
export function replaceOverrides(project: Project, source: Project | null): Project {
  const schedule = project.schedule.map((task) =>
    task.isCustom
      ? task
      : { ...task, durationDays: source?.schedule.find(({ id }) => id === task.id)?.durationDays ?? null },
  );
  return { ...project, ...overridesSchema.parse(source ?? {}), schedule };
}

export function changeProjectCurrency(project: Project, choice: CurrencyChoice): Project {
  return {
    ...project,
    ...choice,
    budget: convertEnteredCost(project.budget, project, choice),
    facilities: project.facilities.map((facility) => ({
      ...facility,
      cost: convertEnteredCost(facility.cost, project, choice),
    })),
  };
}
