import type { ChartBar } from '@/lib/charts/buildBarChart';
import { sumBy } from '@/lib/core/arithmetic';
import { getKeys } from '@/lib/core/records';
import type { TableData } from '@/lib/display/figures';
import { formatNumber } from '@/lib/display/formatNumber';
import type { CostHead } from '@/lib/engine/projects/studies/calculateBudget';
import { splitByShift } from '@/lib/engine/projects/studies/calculateManpower';
import { getMoneyDecimals } from '@/lib/features/projects/pricing/pricing';
import { formatFacilitySize } from './describeFacility';
import type { Study } from './evaluateProject';
import { FACILITY_LABELS } from './facilityLabels';

export type BudgetBreakdown = 'unit' | 'head';

const COST_HEAD_LABELS: Record<CostHead, string> = {
  equipment: 'Equipment and refractories',
  civil: 'Civil and structural',
  electrical: 'Electrics and controls',
  erection: 'Erection',
  engineering: 'Engineering',
  ownersCost: 'Owner’s cost',
  contingency: 'Contingency',
  adjustment: 'Adjustment to entered total',
};
const SITE_WIDE_HEADS: CostHead[] = ['ownersCost', 'contingency', 'adjustment'];

/** The bars of either `breakdown` add up to the total budget. */
export function listBudgetBars(
  { plan: { budget, facilities } }: Study,
  breakdown: BudgetBreakdown,
): ChartBar[] {
  const decimals = getMoneyDecimals(budget.total.calculatedValue);
  const createBar = (label: string, value: number): ChartBar => ({
    label,
    value,
    valueText: formatNumber(value, decimals),
  });
  const headBars = (breakdown === 'unit' ? SITE_WIDE_HEADS : getKeys(budget.heads))
    .filter((head) => head !== 'adjustment' || budget.heads.adjustment !== 0)
    .map((head): ChartBar => ({
      ...createBar(COST_HEAD_LABELS[head], budget.heads[head]),
      color: SITE_WIDE_HEADS.includes(head) ? 'steel' : 'primary',
    }));
  if (breakdown === 'head') return headBars;
  return [
    ...facilities.map(({ type, cost }) => createBar(FACILITY_LABELS[type].name, cost.value)),
    ...headBars,
  ];
}

export function listShiftBars({ plan: { manpower } }: Study): ChartBar[] {
  const crews = ['A shift', 'B shift', 'C shift', 'Relief crew'].map((label) => ({
    label,
    value: manpower.perCrew,
  }));
  return [{ label: 'General shift', value: manpower.general, color: 'steel' as const }, ...crews].map(
    (bar) => ({ ...bar, valueText: formatNumber(bar.value, 0) }),
  );
}

export function buildManpowerTable({ inputs, plan: { facilities, manpower } }: Study): TableData {
  const units = facilities.map(({ type, headcount }) => {
    const { general, perCrew } = splitByShift(headcount.value, inputs.shiftWorkersPct);
    return { name: FACILITY_LABELS[type].name, counts: [general, perCrew, headcount.value] };
  });
  const totals = [manpower.general, manpower.perCrew, manpower.total.value];
  const differences = totals.map((total, index) => total - sumBy(units, ({ counts }) => counts[index]));
  const adjustment = differences.some((difference) => difference !== 0)
    ? [{ name: 'Adjustment', counts: differences }]
    : [];
  return {
    columns: [
      { label: 'Unit', weight: 2.3 },
      { label: 'General', isNumeric: true, weight: 1.15 },
      { label: 'Per crew', isNumeric: true },
      { label: 'Total', isNumeric: true, weight: 1.1 },
    ],
    rows: [...units, ...adjustment, { name: 'Total', counts: totals }].map(({ name, counts }) => [
      name,
      ...counts.map((count) => formatNumber(count, 0)),
    ]),
    hasTotalRow: true,
  };
}

export function buildFacilityTable({ plan }: Study): TableData {
  return {
    columns: [{ label: 'Facility' }, { label: 'Count × size', isNumeric: true, weight: 1.1 }],
    rows: plan.facilities.map((facility) => [
      FACILITY_LABELS[facility.type].name,
      formatFacilitySize(facility),
    ]),
  };
}
