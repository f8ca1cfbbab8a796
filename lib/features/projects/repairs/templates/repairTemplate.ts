import type { RepairScope } from '@/lib/engine/projects/repairs/estimateRepairCost';

/** A task without predecessors starts the outage. `costWeight` is its share of the site work, relative to the others. */
type OutageTaskRow = readonly [
  id: string,
  name: string,
  durationDays: number,
  costWeight: number,
  ...predecessorIds: string[],
];

/** Stored task edits refer to the ids, so they must not change. Evidence level: practice. */
interface RepairTemplate {
  summary: string;
  supply: readonly [name: string, durationDays: number];
  productionLossPct: number;
  outageTasks: readonly OutageTaskRow[];
}

export type UnitTemplates = Record<RepairScope, RepairTemplate>;
