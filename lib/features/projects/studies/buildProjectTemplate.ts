import { DAYS_PER_MONTH } from '@/lib/core/constants';
import type { Facility } from '@/lib/engine/projects/studies/calculateProjectPlan';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import type { ScheduleOptions } from '@/lib/features/projects/schedule/buildGanttSections';
import type { TemplateTask } from '@/lib/features/projects/schedule/resolveTasks';
import type { TaskPhase } from '@/lib/storage/tables/projects/planningSchemas';
import { FACILITY_LABELS } from './facilityLabels';

export const PROJECT_SCHEDULE_OPTIONS: ScheduleOptions = {
  phases: ['preparation', 'construction', 'commissioning'],
  hasAxisPerPhase: false,
  hasCostAndProgress: false,
  maxDayCount: 29,
};

/** A facility's construction time runs from the contract, and so includes this common first part. */
const SITE_WORKS_MONTHS = 4;
const MIN_CONSTRUCTION_MONTHS = 6;

type TaskRow = [id: string, name: string, months: number, ...predecessorIds: string[]];

function createTasks(phase: TaskPhase, rows: TaskRow[]): TemplateTask[] {
  return rows.map(([id, name, months, ...predecessorIds]) => ({
    id,
    name,
    phase,
    durationDays: Math.round(months * DAYS_PER_MONTH),
    predecessorIds,
    cost: 0,
  }));
}

/** Returns the starting tasks for `facilities`. `resolveTasks` drops a dependency on a plant that is not built. */
export function buildProjectTemplate(facilities: readonly Facility[]): TemplateTask[] {
  const includeIfBuilt = (type: FacilityType, row: TaskRow): TaskRow[] =>
    facilities.some((facility) => facility.type === type) ? [row] : [];
  return [
    ...createTasks('preparation', [
      ['feasibility', 'Detailed project report', 3],
      ['approvals', 'Land and environmental approvals', 12, 'feasibility'],
      ['engineering', 'Basic engineering', 5, 'feasibility'],
      ['contracts', 'Tenders, finance and contracts', 6, 'engineering'],
    ]),
    ...createTasks('construction', [
      ['siteWorks', 'Site levelling and detailed design', SITE_WORKS_MONTHS, 'approvals', 'contracts'],
      ['connections', 'Rail, road and grid connections', 12, 'siteWorks'],
      ...facilities.map(({ type, constructionMonths }): TaskRow => [
        type,
        FACILITY_LABELS[type].name,
        Math.max(MIN_CONSTRUCTION_MONTHS, Math.round(constructionMonths) - SITE_WORKS_MONTHS),
        'siteWorks',
      ]),
    ]),
    ...createTasks('commissioning', [
      ['utilities', 'Utilities on and first stock', 2, 'connections', 'rawMaterialYard', 'waterTreatment'],
      ...includeIfBuilt('cokeOvens', [
        'heatUp',
        'Battery heat-up and first coke',
        3,
        'cokeOvens',
        'utilities',
      ]),
      ...includeIfBuilt('sinterPlant', [
        'firstSinter',
        'Sinter plant trials',
        1,
        'sinterPlant',
        'utilities',
        'heatUp',
      ]),
      ...includeIfBuilt('pelletPlant', [
        'firstPellets',
        'Pellet plant trials',
        2,
        'pelletPlant',
        'utilities',
      ]),
      [
        'blowIn',
        'Furnace dry-out and blow-in',
        3,
        'blastFurnace',
        'stoves',
        'gasCleaning',
        'castHouse',
        'powerPlant',
        'utilities',
        'heatUp',
        'firstSinter',
        'firstPellets',
      ],
    ]),
  ];
}
