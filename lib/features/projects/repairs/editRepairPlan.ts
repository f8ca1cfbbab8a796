import { roundToDecimals } from '@/lib/core/arithmetic';
import { MILLION } from '@/lib/core/constants';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { convertEnteredCost, type CurrencyChoice } from '@/lib/features/projects/pricing/pricing';
import { formatIsoDate, getScheduleDate } from '@/lib/features/projects/schedule/scheduleDates';
import { createPlanningFields } from '@/lib/features/projects/studies/editProject';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { repairPlanSchema, type RepairPlan } from '@/lib/storage/tables/projects/repairPlans';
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
