import { buildBarChart, type ChartBar } from '@/lib/charts/buildBarChart';
import type { Drawing } from '@/lib/charts/drawing';
import { roundToDecimals } from '@/lib/core/arithmetic';
import type { Figure } from '@/lib/display/figures';
import { formatDate } from '@/lib/display/formatDate';
import {
  formatEnteredQuantity,
  formatSignedQuantity,
  formatSignedValue,
  MISSING_VALUE_TEXT,
} from '@/lib/display/formatNumber';
import { getDifferenceUnit, getUnitLabel } from '@/lib/display/units';
import type { CauseEffect, FuelRateComparison } from '@/lib/engine/furnace/periods/compareFuelRates';
import type { OperatingPeriod } from '@/lib/storage/tables/furnace/operatingPeriods';
import { PERIOD_INPUTS } from './periodInputs';

/** A null `result` gives the same figures without values. */
export function listComparisonFigures(result: FuelRateComparison | null): Figure[] {
  const buildFigure = (label: string, kgPerThm: number | undefined): Figure => ({
    label,
    value: kgPerThm === undefined ? MISSING_VALUE_TEXT : formatSignedValue(kgPerThm, 1, 'kg/t'),
    unit: getUnitLabel('kg/t'),
  });
  return [
    buildFigure('Coke change', result?.cokeChangeKgPerThm),
    buildFigure('Explained', result?.explainedKgPerThm),
    buildFigure('Unexplained', result?.unexplainedKgPerThm),
  ];
}

/** Returns text such as "Blast temperature −30 °C". */
function describeChange({ cause, change }: CauseEffect): string {
  const { label, unit, decimals } = PERIOD_INPUTS[cause];
  const roundedChange = roundToDecimals(change, decimals + 1);
  const name = cause === 'slagKgPerThm' ? 'Slag not from ash or Si' : label;
  return `${name} ${roundedChange > 0 ? '+' : ''}${formatEnteredQuantity(roundedChange, { decimals, unit: getDifferenceUnit(unit) })}`;
}

function listVisibleEffects({ effects }: FuelRateComparison): CauseEffect[] {
  return effects.filter((effect) => roundToDecimals(effect.cokeKgPerThm, 1) !== 0);
}

/** Returns the largest cause, or what to enter next. */
export function describeComparison(result: FuelRateComparison | null): string {
  if (!result) return 'Why did the coke rate change? Enter it for both periods, then whatever else you know.';
  const largest = listVisibleEffects(result).at(0);
  if (!largest) return 'No cause differs yet. Fill in both columns for each figure that you know.';
  return `The largest cause is ${describeChange(largest)}, worth ${formatSignedQuantity(largest.cokeKgPerThm, 1, 'kg/t')} of coke.`;
}

/** Lays out the causes by descending magnitude, followed by the remainder. */
export function buildCauseChart(result: FuelRateComparison, width: number): Drawing {
  const buildBar = (label: string, value: number, color: ChartBar['color']): ChartBar => ({
    label,
    value,
    color,
    valueText: formatSignedValue(value, 1, 'kg/t'),
  });
  return buildBarChart(
    [
      ...listVisibleEffects(result).map((effect) =>
        buildBar(describeChange(effect), effect.cokeKgPerThm, effect.cokeKgPerThm > 0 ? 'danger' : 'success'),
      ),
      buildBar('Unexplained', result.unexplainedKgPerThm, 'steel'),
    ],
    width,
  );
}

export function describeSavedPeriod({ values, createdAt }: OperatingPeriod): string {
  const cokeText =
    values.cokeKgPerThm === null
      ? 'No coke rate'
      : `Coke ${formatEnteredQuantity(values.cokeKgPerThm, PERIOD_INPUTS.cokeKgPerThm)}`;
  return `${cokeText} · saved ${formatDate(createdAt)}`;
}
