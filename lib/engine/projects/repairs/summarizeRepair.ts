import { sumBy } from '@/lib/core/arithmetic';
import { THOUSAND } from '@/lib/core/constants';

/** Two repairs with published plans overran by 45 and 70 %. */
export const OUTAGE_RANGE_FACTORS = { low: 0.85, high: 1.7 };

interface RepairTask {
  phase: string;
  startDay: number;
  finishDay: number;
  cost: number;
  progressPct: number;
}

interface UnitOutput {
  capacityMtpa: number;
  operatingDays: number;
  productionLossPct: number;
}

export interface RepairSummary {
  /** The span of the tasks in the `outage` phase, or null when there is none. */
  outage: { startDay: number; finishDay: number } | null;
  outageDays: number;
  lostProductionKt: number;
  cost: number;
  /** Weighted by task duration. */
  progressPct: number;
}

export function summarizeRepair(tasks: readonly RepairTask[], output: UnitOutput): RepairSummary {
  const outageTasks = tasks.filter((task) => task.phase === 'outage');
  const outage =
    outageTasks.length === 0
      ? null
      : {
          startDay: Math.min(...outageTasks.map((task) => task.startDay)),
          finishDay: Math.max(...outageTasks.map((task) => task.finishDay)),
        };
  const outageDays = outage ? outage.finishDay - outage.startDay : 0;
  const dailyOutputKt = (output.capacityMtpa * THOUSAND) / output.operatingDays;
  const taskDays = sumBy(tasks, (task) => task.finishDay - task.startDay);
  const weightedProgress = sumBy(tasks, (task) => (task.finishDay - task.startDay) * task.progressPct);
  return {
    outage,
    outageDays,
    lostProductionKt: (outageDays * dailyOutputKt * output.productionLossPct) / 100,
    cost: sumBy(tasks, (task) => task.cost),
    progressPct: taskDays === 0 ? 0 : weightedProgress / taskDays,
  };
}
