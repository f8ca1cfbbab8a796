import { getKeys } from '@/lib/core/records';
import { convertProse } from '@/lib/display/convertProse';
import type { Figure, TableData } from '@/lib/display/figures';
import {
  describeValue,
  formatHeading,
  formatNumber,
  formatValue,
  MISSING_VALUE_TEXT,
} from '@/lib/display/formatNumber';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import type { Unit } from '@/lib/display/unitTable';
import { formatChange, getFuelLabel } from '@/lib/features/furnace/burden/burdenFigures';
import { INJECTANT_LABELS } from '@/lib/features/furnace/burden/injectantInputs';
import { describeCurrentValue } from '@/lib/features/furnace/setup/currentValues';
import type { Baseline } from '@/lib/storage/tables/furnace/blastSettings';
import { buildStream, INJECTANT_RATE_KEYS } from '@/lib/storage/tables/furnace/burdenKeys';
import type { BlastResult } from './calculateBlast';
import { summarizeOperation, type BlastEvaluation } from './evaluateBlast';

/** The 90th percentile of the calibrated coke error at a working furnace. Evidence level: derived. */
const CALIBRATED_COKE_ERROR_KG_PER_THM = 20;

/**
 * A calibrated balance leads with the change from its baseline, which is more certain than the level.
 * A trial notes the `current` result instead.
 */
export function listFuelFigures(
  { inputs, result, baseline }: Pick<BlastEvaluation, 'inputs' | 'result' | 'baseline'>,
  current: BlastEvaluation | null = null,
): Figure[] {
  function buildFigure(
    label: string,
    key: 'cokeKgPerThm' | 'fuelKgPerThm' | 'airNm3min',
    unit: Unit,
  ): Figure {
    const figure = { label, ...describeValue(result[key], 0, unit) };
    if (current)
      return { ...figure, note: describeCurrentValue(figure, describeValue(current.result[key], 0, unit)) };
    if (!baseline) return figure;
    const [, , changeText] = formatChange(baseline.operation[key], result[key], 0, unit);
    const uncertainty =
      key === 'airNm3min' ? '' : ` ±${formatValue(CALIBRATED_COKE_ERROR_KG_PER_THM, 0, unit)}`;
    if (changeText === MISSING_VALUE_TEXT)
      return { ...figure, note: `At baseline${uncertainty && `,${uncertainty}`}` };
    return {
      label: `${label} change`,
      value: changeText,
      unit: figure.unit,
      note: `To ${figure.value}${uncertainty}`,
    };
  }
  const fuelLabel = getFuelLabel(inputs.burden);
  return [
    buildFigure(baseline ? fuelLabel : `Typical ${fuelLabel.toLowerCase()}`, 'cokeKgPerThm', 'kg/t'),
    buildFigure('Fuel', 'fuelKgPerThm', 'kg/t'),
    buildFigure('Blast', 'airNm3min', 'Nm³/min'),
  ];
}

export function listBlastSummaryFigures(
  evaluation: BlastEvaluation,
  current: BlastEvaluation | null,
): Figure[] {
  const [coke, fuel] = listFuelFigures(evaluation, current);
  const { flame, topGas } = evaluation.checks;
  return [coke, fuel, describeRangeCheck(flame), describeRangeCheck(topGas)];
}

export function listTuyereFigures({ result, checks }: BlastEvaluation): Figure[] {
  const indexFigure = { label: 'Bosh gas index', ...describeValue(result.boshGasIndexMPerMin, 0, 'm/min') };
  return [
    { label: 'Bosh gas', ...describeValue(result.boshGasNm3min, 0, 'Nm³/min') },
    ...(checks.boshGas ? [] : [indexFigure]),
    { label: 'Oxygen flow', ...describeValue(result.oxygenNm3h, 0, 'Nm³/h') },
    { label: convertProse('Air per tonne'), ...describeValue(result.airNm3PerThm, 0, 'Nm³/t') },
    { label: convertProse('Oxygen per tonne'), ...describeValue(result.oxygenNm3PerThm, 0, 'Nm³/t') },
    { label: 'Energy per tuyere', value: formatNumber(result.blastEnergyKw, 0), unit: 'kW' },
    { label: 'Raceway, roughly', ...describeValue(result.racewayDepthM, 1, 'm') },
  ];
}

export function listTopGasFigures({ topGasPct, topGasNm3PerThm }: BlastResult): Figure[] {
  return [
    { label: 'CO', value: formatNumber(topGasPct.co, 1), unit: '%' },
    { label: 'CO₂', value: formatNumber(topGasPct.co2, 1), unit: '%' },
    { label: 'H₂', value: formatNumber(topGasPct.h2, 1), unit: '%' },
    { label: 'N₂', value: formatNumber(topGasPct.n2, 1), unit: '%' },
    { label: 'Volume', ...describeValue(topGasNm3PerThm, 0, 'Nm³/t') },
  ];
}

export function listRistFigures({ inputs, result }: BlastEvaluation): Figure[] {
  return [
    { label: 'Efficiency', value: formatNumber(inputs.conditions.shaftEfficiencyPct, 1), unit: '%' },
    { label: 'Slope', value: formatNumber(result.ristLine.slope, 2) },
    { label: 'Direct reduction', value: formatNumber(result.directReductionPct, 1), unit: '%' },
  ];
}

/** Null `parameters` give the same figures without values. */
export function listParameterFigures(parameters: Baseline['parameters'] | null): Figure[] {
  return [
    { label: 'Efficiency', value: formatNumber(parameters && parameters.shaftEfficiencyPct, 1), unit: '%' },
    {
      label: 'Lower loss',
      ...describeValue(parameters && parameters.lowerHeatLossMjPerThm, 0, 'MJ/t'),
    },
    {
      label: 'Upper loss',
      ...describeValue(parameters && parameters.upperHeatLossMjPerThm, 0, 'MJ/t'),
    },
  ];
}

type Operation = Baseline['operation'];
type OperationRow = [label: string, unit: Unit, decimals: number];

const OPERATION_ROWS: Record<
  Exclude<keyof Operation, 'flameMethod' | 'racewayTemperatureC'>,
  OperationRow
> = {
  cokeKgPerThm: ['Coke', 'kg/t', 1],
  coalKgPerThm: ['Coal', 'kg/t', 1],
  ...buildStream(INJECTANT_RATE_KEYS, (kind): OperationRow => [INJECTANT_LABELS[kind], 'kg/t', 1]),
  fuelKgPerThm: ['Fuel', 'kg/t', 1],
  outputTpd: ['Output', 't/d', 0],
  blastTemperatureC: ['Blast', '°C', 0],
  oxygenEnrichmentPct: ['Oxygen', '%', 2],
  blastHumidityGPerNm3: ['Humidity', 'g/Nm³', 1],
  hotMetalSiPct: ['Silicon', '%', 2],
  hotMetalTemperatureC: ['Hot metal', '°C', 0],
  fluxKgPerThm: ['Flux', 'kg/t', 0],
  slagKgPerThm: ['Slag', 'kg/t', 0],
  airNm3min: ['Blast', 'Nm³/min', 0],
  flameTemperatureC: ['Flame', '°C', 0],
  topGasTemperatureC: ['Top gas', '°C', 0],
  coUtilizationPct: ['Utilisation', '%', 1],
};

/** Returns both flame temperatures by one method, or null when the baseline has none by the raceway balance. */
function pairFlameTemperatures(base: Operation, now: Operation): [number, number] | null {
  if ((base.flameMethod ?? 'formula') === now.flameMethod)
    return [base.flameTemperatureC, now.flameTemperatureC];
  return base.racewayTemperatureC && now.racewayTemperatureC
    ? [base.racewayTemperatureC, now.racewayTemperatureC]
    : null;
}

/** Returns a row for each input and result that differs from `baseline` as displayed. */
export function buildBaselineTable(baseline: Baseline, evaluation: BlastEvaluation): TableData {
  const operation = summarizeOperation(evaluation);
  const isRaceway = [baseline.operation, operation].some(({ flameMethod }) => flameMethod === 'raceway');
  return {
    columns: [
      { label: 'Figure', weight: 1.7 },
      { label: 'Base', isNumeric: true },
      { label: 'Now', isNumeric: true },
      { label: 'Change', isNumeric: true, weight: 1.1 },
    ],
    rows: getKeys(OPERATION_ROWS).flatMap((key) => {
      const [label, unit, decimals] = OPERATION_ROWS[key];
      const isFlame = key === 'flameTemperatureC';
      const values = isFlame
        ? pairFlameTemperatures(baseline.operation, operation)
        : [baseline.operation[key] ?? 0, operation[key]];
      if (!values || (key === 'coUtilizationPct' && evaluation.isCharcoal)) return [];
      const [baselineText, currentText, changeText] = formatChange(values[0], values[1], decimals, unit);
      const heading = formatHeading(isFlame && isRaceway ? 'Raceway' : label, unit);
      return baselineText === currentText ? [] : [[heading, baselineText, currentText, changeText]];
    }),
  };
}
