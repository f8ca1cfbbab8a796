import { createSuccess, type Result } from '@/lib/core/result';
import { estimateRepairCost } from '@/lib/engine/projects/repairs/estimateRepairCost';
import { summarizeRepair, type RepairSummary } from '@/lib/engine/projects/repairs/summarizeRepair';
import { resolvePricing, type Pricing } from '@/lib/features/projects/pricing/pricing';
import { evaluateSchedule, type DatedSchedule } from '@/lib/features/projects/schedule/evaluateSchedule';
import type { ScheduleSource } from '@/lib/features/projects/schedule/resolveTasks';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { RepairPlan } from '@/lib/storage/tables/projects/repairPlans';
import { buildRepairTemplate } from './buildRepairTemplate';
import { REPAIR_UNITS } from './repairUnits';

export type RepairSchedule = DatedSchedule & RepairSummary;

export interface RepairEvaluation {
  plan: RepairPlan;
  defaults: Record<keyof RepairPlan['inputs'] | 'capacityMtpa', number>;
  pricing: Pricing;
  /** The starting estimate without its override. */
  calculatedCost: number;
  scheduleSource: ScheduleSource;
  /** A failure holds the message for the user. */
  schedule: Result<RepairSchedule, string>;
}

export function evaluateRepairPlan(plan: RepairPlan): RepairEvaluation {
  const { capacityMtpa, operatingDays, templates } = REPAIR_UNITS[plan.unit];
  const defaults = {
    capacityMtpa,
    operatingDays,
    productionLossPct: templates[plan.scope].productionLossPct,
  };
  const output = resolveInputs({ ...plan.inputs, capacityMtpa: plan.capacityMtpa }, defaults);
  const estimate = estimateRepairCost(plan.unit, plan.scope, output.capacityMtpa);
  const pricing = resolvePricing(plan, estimate);
  const calculatedCost = estimate.costMillionUsd * pricing.priceFactor;
  const scheduleSource = {
    startDate: plan.startDate,
    template: buildRepairTemplate(plan.unit, plan.scope, plan.costs ?? calculatedCost),
    edits: plan.tasks,
    outageStart: plan.outageStart,
  };
  const timing = evaluateSchedule(scheduleSource);
  const schedule = timing.isOk
    ? createSuccess({ ...timing.value, ...summarizeRepair(timing.value.tasks, output) })
    : timing;
  return { plan, defaults, pricing, calculatedCost, scheduleSource, schedule };
}
