import { roundToDecimals } from '@/lib/core/arithmetic';
import { MILLION } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { convertEnteredCost, type CurrencyChoice } from '@/lib/features/projects/pricing/pricing';
import {
  formatIsoDate,
  formatScheduleDay,
  getScheduleDate,
  getScheduleDay,
} from '@/lib/features/projects/schedule/scheduleDates';
import { createPlanningFields, duplicateRecord } from '@/lib/features/projects/studies/editProject';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { repairPlanSchema, type RepairPlan } from '@/lib/storage/tables/projects/repairPlans';
import { evaluateRepairPlan } from './evaluateRepairPlan';
import { REPAIR_UNITS } from './repairUnits';

/** Returns an unsaved plan that follows the template of its unit and scope. */
export function createRepairPlan(
  fields: Pick<RepairPlan, 'name' | 'unit' | 'scope'> & Partial<RepairPlan>,
): RepairPlan {
  return repairPlanSchema.parse({ ...createPlanningFields(), ...fields });
}

/** Returns the rated output of `furnace` in Mt/y. */
export function getFurnaceCapacity(furnace: Furnace): number {
  const annualT = resolveFurnaceProfile(furnace).ratedOutputTpd * REPAIR_UNITS.blastFurnace.operatingDays;
  return roundToDecimals(annualT / MILLION, 2);
}

/** Moves the start of `plan` and every entered task start by `dayCount`. */
export function shiftRepairPlan(plan: RepairPlan, dayCount: number): RepairPlan {
  const shiftDate = (date: string): string => formatIsoDate(getScheduleDate(date, dayCount));
  return {
    ...plan,
    startDate: shiftDate(plan.startDate),
    tasks: plan.tasks.map((task) => ({ ...task, start: task.start && shiftDate(task.start) })),
  };
}

export function changeRepairCurrency(plan: RepairPlan, choice: CurrencyChoice): RepairPlan {
  return {
    ...plan,
    ...choice,
    costs: convertEnteredCost(plan.costs, plan, choice),
    tasks: plan.tasks.map((task) => ({ ...task, cost: convertEnteredCost(task.cost, plan, choice) })),
  };
}

/** Links `furnace` and takes its capacity, unless the user typed another one. The plan links are removed. */
export function linkFurnace(
  plan: RepairPlan,
  furnace: Furnace | null,
  previousFurnace: Furnace | null,
): RepairPlan {
  const isCapacityTyped =
    plan.capacityMtpa !== null &&
    plan.capacityMtpa !== (previousFurnace && getFurnaceCapacity(previousFurnace));
  const capacityMtpa = isCapacityTyped ? plan.capacityMtpa : furnace && getFurnaceCapacity(furnace);
  return {
    ...plan,
    capacityMtpa,
    furnaceId: furnace && furnace.id,
    blowDownPlanId: null,
    blowInPlanId: null,
  };
}

/**
 * Makes `date` the start of the outage. Before any work has started, the preparation moves with it.
 * Afterwards the preparation stays, and the outage cannot start before it ends.
 */
export function setOutageStart(plan: RepairPlan, date: Date): Result<RepairPlan, string> {
  const { schedule } = evaluateRepairPlan({ ...plan, outageStart: null });
  const earliestDay = (schedule.isOk && schedule.value.outage?.startDay) || 0;
  const delayDays = getScheduleDay(plan.startDate, date) - earliestDay;
  const pinnedPlan = { ...plan, outageStart: formatIsoDate(date) };
  if (!plan.tasks.some(({ progressPct }) => progressPct))
    return createSuccess(shiftRepairPlan(pinnedPlan, delayDays));
  if (delayDays >= 0) return createSuccess(pinnedPlan);
  return createFailure(
    `Preparation has started, and allows the outage from ${formatScheduleDay(plan.startDate, earliestDay)}. Shorten a task first.`,
  );
}

/** Returns a copy of `plan` for another repair: without its progress and plan links. */
export function duplicateRepairPlan(plan: RepairPlan): RepairPlan {
  return {
    ...duplicateRecord(plan),
    tasks: plan.tasks.map((task) => ({ ...task, progressPct: null })),
    blowDownPlanId: null,
    blowInPlanId: null,
  };
}
