import { buildBarChart } from '@/lib/charts/buildBarChart';
import type { Drawing } from '@/lib/charts/drawing';
import { roundToDecimals } from '@/lib/core/arithmetic';
import { formatMoneyUnit, MONEY_UNIT_AMOUNTS, type Currency, type MoneyUnit } from '@/lib/display/currencies';
import { NO_RESULT_FIGURE, type Figure } from '@/lib/display/figures';
import { describeValue, formatValue } from '@/lib/display/formatNumber';
import type { BurdenCost } from './burdenCost';
import type { CostProposal } from './proposeLeastCost';

/** The units of large amounts, in descending order. */
const LARGE_AMOUNT_UNITS: MoneyUnit[] = ['trillion', 'billion', 'million'];
const RUPEE_UNITS: MoneyUnit[] = ['crore', 'lakh'];

/** Cents matter only in a currency in which a tonne of hot metal costs hundreds. */
function getCostDecimals({ totalPerThm }: BurdenCost): number {
  return totalPerThm < 1000 ? 2 : 0;
}

export function buildCostFigure(
  label: string,
  cost: BurdenCost,
  decimals = getCostDecimals(cost),
): Required<Pick<Figure, 'label' | 'value' | 'unit'>> {
  return { label, ...describeValue(cost.totalPerThm, decimals, `${cost.currency}/t`) };
}

/** Returns the difference of the two costs as displayed. It is negative when the proposal costs more. */
export function calculateSavingPerThm({
  currentCost,
  proposedCost,
  isAlreadyCheapest,
}: CostProposal): number {
  if (isAlreadyCheapest) return 0;
  const decimals = getCostDecimals(currentCost);
  return (
    roundToDecimals(currentCost.totalPerThm, decimals) - roundToDecimals(proposedCost.totalPerThm, decimals)
  );
}

function buildAnnualFigure(amount: number, currency: Currency): Figure {
  const moneyUnit = (currency === 'INR' ? RUPEE_UNITS : LARGE_AMOUNT_UNITS).find(
    (unit) => amount >= MONEY_UNIT_AMOUNTS[unit],
  );
  if (!moneyUnit) return { label: 'Per year', ...describeValue(amount, 0, currency) };
  return {
    label: 'Per year',
    ...describeValue(amount / MONEY_UNIT_AMOUNTS[moneyUnit], 2, formatMoneyUnit(currency, moneyUnit)),
  };
}

export function listSavingFigures(proposal: CostProposal): Figure[] {
  const { currentCost, problem } = proposal;
  const savingPerThm = calculateSavingPerThm(proposal);
  return [
    {
      label: savingPerThm < 0 ? 'Extra cost' : 'Saving',
      ...describeValue(Math.abs(savingPerThm), getCostDecimals(currentCost), `${currentCost.currency}/t`),
    },
    buildAnnualFigure(Math.abs(savingPerThm) * problem.annualOutputT, currentCost.currency),
  ];
}

/** Returns the figures to pin while the limits are edited. `proposal` is null when there is no result. */
export function listCostSummaryFigures(proposal: CostProposal | null): Figure[] {
  if (!proposal) return [NO_RESULT_FIGURE];
  return [
    ...listSavingFigures(proposal),
    { label: 'Slag', ...describeValue(proposal.proposed.result.slagKgPerThm, 0, 'kg/t') },
  ];
}

export function listCostFigures({ currentCost, proposedCost, isAlreadyCheapest }: CostProposal): Figure[] {
  return [
    buildCostFigure('Current charge', currentCost),
    buildCostFigure(
      'Cheapest in limits',
      isAlreadyCheapest ? currentCost : proposedCost,
      getCostDecimals(currentCost),
    ),
  ];
}

/** Lays out the items of `cost`, the dearest first. */
export function buildCostChart(cost: BurdenCost, width: number): Drawing {
  const bars = cost.items
    .map(({ name, costPerThm }) => ({
      label: name,
      value: costPerThm,
      valueText: formatValue(costPerThm, getCostDecimals(cost), `${cost.currency}/t`),
    }))
    .sort((first, second) => second.value - first.value);
  return buildBarChart(bars, width);
}
