import { formatMoneyUnit } from '@/lib/display/currencies';
import type { Figure, TableData } from '@/lib/display/figures';
import { describeValue, formatCount, formatNumber, formatValue } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import { OUTAGE_RANGE_FACTORS } from '@/lib/engine/projects/repairs/summarizeRepair';
import { buildCostFigure, getMoneyDecimals } from '@/lib/features/projects/pricing/pricing';
import { formatScheduleDay } from '@/lib/features/projects/schedule/scheduleDates';
import { FACILITY_LABELS } from '@/lib/features/projects/studies/facilityLabels';
import type { RepairPlan } from '@/lib/storage/tables/projects/repairPlans';
import type { RepairEvaluation, RepairSchedule } from './evaluateRepairPlan';
import { REPAIR_UNITS, SCOPE_LABELS } from './repairUnits';

function formatOutageRange(value: number, decimals: number, unit: Unit): string {
  return [OUTAGE_RANGE_FACTORS.low, OUTAGE_RANGE_FACTORS.high]
    .map((factor) => formatValue(factor * value, decimals, unit))
    .join('–');
}

export function describeRepairScope({ unit, scope }: RepairPlan): string {
  return `${FACILITY_LABELS[unit].name} · ${SCOPE_LABELS[scope].toLowerCase()}`;
}

export function formatOutageDates({ startDate, outage }: RepairSchedule): string {
  if (!outage) return 'no task stops the unit';
  return `${formatScheduleDay(startDate, outage.startDay)} – ${formatScheduleDay(startDate, outage.finishDay - 1)}`;
}

export function buildRepairFigures(
  { plan, pricing }: RepairEvaluation,
  { outageDays, lostProductionKt, cost, progressPct, tasks }: RepairSchedule,
): Record<'outage' | 'lostProduction' | 'cost' | 'progress', Figure> {
  const lossDecimals = lostProductionKt < 100 ? 1 : 0;
  const doneCount = tasks.filter((task) => task.progressPct === 100).length;
  return {
    outage: {
      label: 'Outage',
      value: formatNumber(outageDays, 0),
      unit: 'days',
      note: `Range ${formatOutageRange(outageDays, 0, 'days')}`,
    },
    lostProduction: {
      label: `${REPAIR_UNITS[plan.unit].product} loss`,
      ...describeValue(lostProductionKt, lossDecimals, 'kt'),

      note:
        lostProductionKt > 0
          ? `Range ${formatOutageRange(lostProductionKt, lossDecimals, 'kt')}`
          : 'Production goes on',
    },
    cost: buildCostFigure('Cost', cost, pricing),
    // Rounded down, so that 100 % means that every task is done.
    progress: {
      label: 'Progress',
      value: formatNumber(Math.floor(progressPct), 0),
      unit: '%',
      note: `${doneCount} of ${formatCount(tasks.length, 'task')} done`,
    },
  };
}

/** Returns the headline figures in their short form. */
export function listRepairSummaryFigures(evaluation: RepairEvaluation, schedule: RepairSchedule): Figure[] {
  const { outage, cost, progress } = buildRepairFigures(evaluation, schedule);
  return [
    { ...outage, note: undefined },
    { label: formatMoneyUnit(evaluation.pricing.currency), value: cost.value },
    { ...progress, note: undefined },
  ];
}

export function buildTaskCostTable(
  { pricing }: RepairEvaluation,
  { tasks, cost, progressPct }: RepairSchedule,
): TableData {
  return {
    columns: [
      { label: 'Task', weight: 3.2 },
      { label: formatMoneyUnit(pricing.currency), isNumeric: true, weight: 1.4 },
      { label: 'Done, %', isNumeric: true },
    ],
    rows: [...tasks, { name: 'Total', cost, progressPct }].map((row) => [
      row.name,
      formatNumber(row.cost, getMoneyDecimals(cost)),
      formatNumber(Math.floor(row.progressPct), 0),
    ]),
    hasTotalRow: true,
  };
}
