import { sumBy } from '@/lib/core/arithmetic';
import type { RepairScope } from '@/lib/engine/projects/repairs/estimateRepairCost';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import type { ScheduleOptions } from '@/lib/features/projects/schedule/buildGanttSections';
import type { TemplateTask } from '@/lib/features/projects/schedule/resolveTasks';
import { REPAIR_UNITS } from './repairUnits';

export const REPAIR_SCHEDULE_OPTIONS: ScheduleOptions = {
  phases: ['preparation', 'outage', 'commissioning'],
  hasAxisPerPhase: true,
  hasCostAndProgress: true,
  maxDayCount: Infinity,
};

// Evidence level: practice.
const COST_SHARES = { survey: 0.04, supply: 0.52, mobilization: 0.04, outage: 0.4 };
const PREPARATION_DAYS = {
  repair: { survey: 21, mobilization: 30 },
  revamp: { survey: 60, mobilization: 90 },
  rebuild: { survey: 120, mobilization: 150 },
};

/** Returns the starting tasks of `unit` and `scope`, whose costs add up to `totalCost`. */
export function buildRepairTemplate(
  unit: FacilityType,
  scope: RepairScope,
  totalCost: number,
): TemplateTask[] {
  const {
    supply: [supplyName, supplyDays],
    outageTasks,
  } = REPAIR_UNITS[unit].templates[scope];
  const days = PREPARATION_DAYS[scope];
  const preparation = [
    {
      id: 'survey',
      name: 'Inspection, scope and engineering',
      durationDays: days.survey,
      predecessorIds: [],
    },
    { id: 'supply', name: supplyName, durationDays: supplyDays, predecessorIds: ['survey'] },
    {
      id: 'mobilization',
      name: 'Contracts, permits and site set-up',
      durationDays: days.mobilization,
      predecessorIds: ['survey'],
    },
  ] as const;
  const costPerWeight =
    (COST_SHARES.outage * totalCost) / sumBy(outageTasks, ([, , , costWeight]) => costWeight);
  return [
    ...preparation.map((task): TemplateTask => ({
      ...task,
      phase: 'preparation',
      cost: COST_SHARES[task.id] * totalCost,
    })),
    ...outageTasks.map(([id, name, durationDays, costWeight, ...predecessorIds]): TemplateTask => ({
      id,
      name,
      phase: 'outage',
      durationDays,
      cost: costWeight * costPerWeight,
      predecessorIds: predecessorIds.length > 0 ? predecessorIds : ['supply', 'mobilization'],
    })),
  ];
}
