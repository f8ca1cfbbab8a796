import {
  applyMoneyUnit,
  buildPriceSection,
  describePriceBasis,
} from '@/lib/features/projects/pricing/pricing';
import { buildScheduleSections } from '@/lib/features/projects/schedule/buildScheduleSections';
import { listInputEntries } from '@/lib/inputs/inputEntries';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report } from '@/lib/reports/report';
import { REPAIR_SCHEDULE_OPTIONS } from './buildRepairTemplate';
import type { RepairEvaluation, RepairSchedule } from './evaluateRepairPlan';
import {
  buildRepairFigures,
  buildTaskCostTable,
  describeRepairScope,
  formatOutageDates,
} from './repairFigures';
import { REPAIR_CAPACITY_INPUT, REPAIR_ESTIMATE_INPUT, REPAIR_INPUTS } from './repairInputs';
import { REPAIR_METHOD_NOTES } from './repairMethods';

/** `linkDescriptions` name the linked furnace and its plans. */
export function buildRepairReport(
  evaluation: RepairEvaluation,
  schedule: RepairSchedule,
  linkDescriptions: readonly string[],
): Report {
  const { plan, defaults, pricing, calculatedCost } = evaluation;
  return {
    title: 'Repair plan',
    subject: `${plan.name} · ${describeRepairScope(plan)}`,
    sections: [
      { kind: 'figures', title: 'Summary', figures: Object.values(buildRepairFigures(evaluation, schedule)) },
      {
        kind: 'text',
        title: 'Basis',
        paragraphs: [
          `Outage: ${formatOutageDates(schedule)}`,
          describePriceBasis(pricing),
          ...linkDescriptions,
        ],
      },
      ...buildScheduleSections(schedule, REPAIR_SCHEDULE_OPTIONS),
      { kind: 'table', title: 'Cost and progress', ...buildTaskCostTable(evaluation, schedule) },
      buildInputsSection('Inputs', [
        { definition: REPAIR_CAPACITY_INPUT, value: plan.capacityMtpa, defaultValue: defaults.capacityMtpa },
        ...listInputEntries(REPAIR_INPUTS, plan.inputs, defaults),
        {
          definition: applyMoneyUnit(REPAIR_ESTIMATE_INPUT, plan.currency, calculatedCost),
          value: plan.costs,
          defaultValue: calculatedCost,
        },
      ]),
      buildPriceSection(pricing),
      buildMethodSection(REPAIR_METHOD_NOTES),
    ],
  };
}
