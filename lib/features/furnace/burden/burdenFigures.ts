import { roundToDecimals } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { convertProse } from '@/lib/display/convertProse';
import type { Figure, TableData } from '@/lib/display/figures';
import {
  describeValue,
  formatHeading,
  formatNumber,
  formatSignedNumber,
  MISSING_VALUE_TEXT,
} from '@/lib/display/formatNumber';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { convertToDisplayUnit, getDisplayDecimals } from '@/lib/display/units';
import type { Unit } from '@/lib/display/unitTable';
import type { BurdenInputs, BurdenResult } from '@/lib/engine/furnace/burden/calculateBurden';
import { isCharcoalCharge } from '@/lib/engine/furnace/burden/materials';
import type { BurdenEvaluation } from './evaluateBurden';
import type { SlagChecks } from './slagChecks';

/** Returns the name of the charged fuel. */
export function getFuelLabel({ materials }: BurdenInputs): string {
  return isCharcoalCharge(materials) ? 'Charcoal' : 'Coke';
}

export function listHeadlineFigures(result: BurdenResult, fuelLabel = 'Coke'): Figure[] {
  return [
    { label: 'Hot metal', ...describeValue(result.hmPerChargeT, 1, 't') },
    { label: 'Slag', ...describeValue(result.slagKgPerThm, 0, 'kg/t') },
    { label: fuelLabel, ...describeValue(result.cokeKgPerThm, 0, 'kg/t') },
  ];
}

export function listSlagFigures({ b2, al2o3, mgo }: SlagChecks): Figure[] {
  return [
    { ...describeRangeCheck(b2), label: 'B2' },
    { ...describeRangeCheck(al2o3), label: 'Al₂O₃' },
    { ...describeRangeCheck(mgo), label: 'MgO' },
  ];
}

export function listSummaryFigures({
  checks,
  result,
}: Pick<BurdenEvaluation, 'checks' | 'result'>): Figure[] {
  return [...listSlagFigures(checks), { label: 'Slag', ...describeValue(result.slagKgPerThm, 0, 'kg/t') }];
}

/** Returns the results without a range bar, including those whose check does not apply to this slag. */
export function listDetailFigures({ result, slag, checks }: BurdenEvaluation): Figure[] {
  const figures: Figure[] = [
    { label: 'Fuel rate', ...describeValue(result.fuelKgPerThm, 0, 'kg/t') },
    { label: 'Ore rate', ...describeValue(result.oreKgPerThm, 0, 'kg/t') },
    { label: 'Flux rate', ...describeValue(result.fluxKgPerThm, 0, 'kg/t') },
    { label: 'Slag/charge', ...describeValue(result.slagPerChargeKg / KG_PER_TONNE, 1, 't') },
    { label: 'Basicity B4', value: formatNumber(slag.b4, 2) },
  ];
  if (result.nutCokeKgPerThm > 0)
    figures.push({
      label: 'Nut coke',
      ...describeValue(result.nutCokeKgPerThm, 0, 'kg/t'),
      note: 'Part of the coke',
    });
  if (result.metallicsKgPerThm > 0)
    figures.push({ label: 'Scrap, HBI', ...describeValue(result.metallicsKgPerThm, 0, 'kg/t') });
  if (!checks.mgoToAl2o3) figures.push({ label: 'MgO/Al₂O₃', value: formatNumber(slag.mgoToAl2o3, 2) });
  if (!checks.liquidus) figures.push({ label: 'Liquidus', value: MISSING_VALUE_TEXT, note: 'Out of range' });
  if (!checks.viscosity) {
    figures.push({
      label: 'Viscosity',
      value: MISSING_VALUE_TEXT,
      note: checks.liquidus ? convertProse('Not fully liquid at 1,500 °C') : 'Out of range',
    });
  }
  return figures;
}

/** Returns the two values and their difference. The difference is that of the values as displayed. */
export function formatChange(
  oldValue: number,
  newValue: number,
  decimals: number,
  unit: Unit = '',
): [string, string, string] {
  const displayDecimals = getDisplayDecimals(decimals, unit);
  const [oldDisplayed, newDisplayed] = [oldValue, newValue].map((value) =>
    roundToDecimals(convertToDisplayUnit(value, unit), displayDecimals),
  );
  return [
    formatNumber(oldDisplayed, displayDecimals),
    formatNumber(newDisplayed, displayDecimals),
    newDisplayed === oldDisplayed
      ? MISSING_VALUE_TEXT
      : formatSignedNumber(newDisplayed - oldDisplayed, displayDecimals),
  ];
}

export function listChangeColumns(subjectLabel: string): TableData['columns'] {
  return [
    { label: subjectLabel, weight: 1.5 },
    { label: 'Old', isNumeric: true },
    { label: 'New', isNumeric: true },
    { label: 'Change', isNumeric: true, weight: 1.1 },
  ];
}

export function buildResultChangeTable(oldResult: BurdenResult, newResult: BurdenResult): TableData {
  const buildRow = (
    label: string,
    unit: Unit,
    decimals: number,
    getValue: (result: BurdenResult) => number,
  ): string[] => [
    formatHeading(label, unit),
    ...formatChange(getValue(oldResult), getValue(newResult), decimals, unit),
  ];
  return {
    columns: listChangeColumns('Calculated'),
    rows: [
      buildRow('B2', '', 2, (result) => result.b2),
      buildRow('B4', '', 2, (result) => result.b4),
      buildRow('Al₂O₃', '%', 1, (result) => result.slagPct.al2o3),
      buildRow('MgO', '%', 1, (result) => result.slagPct.mgo),
      buildRow('Slag', 'kg/t', 0, (result) => result.slagKgPerThm),
      buildRow('Coke', 'kg/t', 0, (result) => result.cokeKgPerThm),
      buildRow('Fuel', 'kg/t', 0, (result) => result.fuelKgPerThm),
      buildRow('Hot metal', 't', 1, (result) => result.hmPerChargeT),
    ],
  };
}
