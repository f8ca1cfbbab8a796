import type { Trend, TrendPoint, TrendReferenceLine } from '@/lib/charts/trendModel';
import { MS_PER_DAY } from '@/lib/core/constants';
import type { Unit } from '@/lib/display/unitTable';
import { findLoopBalance } from '@/lib/engine/operations/cooling/classifyWaterLoop';
import {
  getUsableLoad,
  measureCircuit,
  type CircuitReading,
} from '@/lib/engine/operations/cooling/measureCircuit';
import { USUAL_FLUXES, USUAL_TUYERE_LOAD_KW } from './coolingFigures';
import { convertToLoopReading, resolveLoop, type LoopEvaluation } from './evaluateLoop';
import type { ResolvedCircuit } from './resolveCircuits';

export const CIRCUIT_TREND_LABELS = { intensity: 'Heat', flow: 'Flow', rise: 'Rise', body: 'Body' };
export type CircuitTrendKind = keyof typeof CIRCUIT_TREND_LABELS;

/** A daily round may be late by a shift without breaking the line. */
export const ROUND_TREND_GAP_MS = 2 * MS_PER_DAY;

export type RoundTrendPoint = TrendPoint & { roundId?: string };
export type TimedReading = CircuitReading & { roundId?: string };

/** Returns the points of `readings` that have a value, marked where it is above an amber or red limit. */
export function listTrendPoints<Reading extends { atMs: number; roundId?: string }>(
  readings: readonly Reading[],
  getValue: (reading: Reading) => number | null,
  [amberLimit, redLimit]: readonly (number | null | undefined)[] = [],
): RoundTrendPoint[] {
  const points: RoundTrendPoint[] = [];
  for (const reading of readings) {
    const value = getValue(reading);
    if (value === null) continue;
    const amberStatus = value > (amberLimit ?? Infinity) ? 'amber' : undefined;
    points.push({
      atMs: reading.atMs,
      roundId: reading.roundId,
      value,
      status: value > (redLimit ?? Infinity) ? 'red' : amberStatus,
    });
  }
  return points;
}

export function listLimitLines(limit: number | null | undefined): TrendReferenceLine[] {
  return typeof limit === 'number' ? [{ value: limit, label: 'Amber', color: 'warning' }] : [];
}

export function buildCircuitTrend(
  kind: CircuitTrendKind,
  { circuit: { zone }, values, model }: ResolvedCircuit,
  readings: readonly TimedReading[],
): Trend<RoundTrendPoint> {
  const { limits, thermometerErrorC } = model;
  const divisor = zone === 'tuyeres' ? values.tuyereCount : model.areaM2;
  function buildTrend(
    label: string,
    unit: Unit,
    decimals: number,
    getValue: (reading: CircuitReading) => number | null,
    limitPair: (number | null)[] = [],
  ): Trend<RoundTrendPoint> {
    const points = listTrendPoints(readings, getValue, limitPair);
    return {
      label,
      unit,
      decimals,
      points,
      maxGapMs: ROUND_TREND_GAP_MS,
      referenceLines: listLimitLines(limitPair[0]),
    };
  }
  function getIntensity(reading: CircuitReading): number | null {
    const loadKw = getUsableLoad(measureCircuit(reading, thermometerErrorC));
    return loadKw === null || divisor === null ? null : loadKw / divisor;
  }
  switch (kind) {
    case 'intensity':
      return zone === 'tuyeres'
        ? { ...buildTrend('Load per tuyere', 'kW heat', 0, getIntensity), band: USUAL_TUYERE_LOAD_KW }
        : {
            ...buildTrend('Flux', 'kW/m²', 1, getIntensity, [limits.fluxAmberKwPerM2, limits.fluxRedKwPerM2]),
            band: USUAL_FLUXES[zone],
          };
    case 'flow':
      return buildTrend('Flow', 'm³/h', 0, ({ flowM3h }) => flowM3h);
    case 'rise':
      return buildTrend(
        'Rise',
        '°C difference',
        1,
        (reading) => measureCircuit(reading, thermometerErrorC).riseC,
        [limits.riseAmberC, limits.riseRedC],
      );
    case 'body':
      return buildTrend('Body', '°C', 0, ({ bodyC }) => bodyC, [limits.bodyAmberC, limits.bodyRedC]);
  }
}

/** Returns the loss of each balance of a loop that is precise enough to say something. */
export function buildLoopTrend({ loop, readings }: Pick<LoopEvaluation, 'loop' | 'readings'>): Trend {
  const waterLoop = resolveLoop(loop);
  const states = readings.map(convertToLoopReading);
  const points = states.flatMap(({ atMs }, index): TrendPoint[] => {
    const balance = findLoopBalance(waterLoop, states, index);
    if (!balance || balance.outcome === 'tooShort') return [];
    return [
      {
        atMs,
        value: balance.lossKgPerH,
        status: balance.outcome === 'loss' || balance.outcome === 'gain' ? 'amber' : undefined,
      },
    ];
  });
  const referenceLines = [{ value: waterLoop.normalLossKgPerH, label: 'Normal' }];
  return { label: 'Loss', unit: 'kg/h', decimals: 0, points, maxGapMs: ROUND_TREND_GAP_MS, referenceLines };
}
