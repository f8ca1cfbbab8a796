import type { Trend } from '@/lib/charts/trendModel';
import { THOUSAND } from '@/lib/core/constants';
import { analyzeWearReading, type WearReading } from '@/lib/engine/operations/hearth-wear/analyzeWearReading';
import { floorToCarbonStep, type LiningRecord } from '@/lib/engine/operations/hearth-wear/classifyHearthWear';
import {
  listLimitLines,
  listTrendPoints,
  ROUND_TREND_GAP_MS,
  type RoundTrendPoint,
} from '@/lib/features/operations/cooling/coolingTrends';
import type { WearEvent } from '@/lib/storage/tables/operations/wearRounds';
import { buildLiningRecord, type RoundWearReading } from './countedReadings';
import type { WearPointEvaluation } from './evaluateWear';
import type { ResolvedWearPoint } from './resolveWearPoints';

export const WEAR_TREND_LABELS = { hot: 'Hot', cold: 'Cold', flux: 'Flux', carbon: 'Carbon' };
export type WearTrendKind = keyof typeof WEAR_TREND_LABELS;

/** Returns the remaining carbon after each reading and measurement. It never rises. */
function listCarbonPoints(
  { model, limits }: ResolvedWearPoint,
  readings: readonly RoundWearReading[],
  record: LiningRecord,
): RoundTrendPoint[] {
  const bounds = [
    ...listTrendPoints(readings, (reading) => analyzeWearReading(model, reading).isotherm?.lowBoundM ?? null),
    ...listTrendPoints(record.measurements, ({ carbonM }) => carbonM),
  ].sort((first, second) => first.atMs - second.atMs);
  let leastM = model.builtCarbonM;
  let value = floorToCarbonStep(leastM);
  return bounds.map(({ atMs, roundId, value: boundM }) => {
    if (boundM < leastM) [leastM, value] = [boundM, floorToCarbonStep(boundM)];
    const amberStatus = value < (limits.carbonMm.amber ?? 0) ? 'amber' : undefined;
    return { atMs, roundId, value, status: value < (limits.carbonMm.red ?? 0) ? 'red' : amberStatus };
  });
}

/** `readings` are the counted ones, oldest first. The carbon trend needs all of the campaign's. */
export function buildWearTrend(
  kind: WearTrendKind,
  evaluation: WearPointEvaluation,
  readings: readonly RoundWearReading[],
  events: readonly WearEvent[],
): Trend<RoundTrendPoint> {
  const { point, model, limits, history } = evaluation;
  const base = { decimals: 0, maxGapMs: ROUND_TREND_GAP_MS };
  switch (kind) {
    case 'hot': {
      const highestC = history.hottest?.hotC;
      const referenceLines = highestC ? [{ value: highestC, label: 'Highest' }] : [];
      return {
        ...base,
        label: 'Hot sensor',
        unit: '°C',
        points: listTrendPoints(readings, ({ hotC }) => hotC),
        referenceLines,
      };
    }
    case 'cold':
      return {
        ...base,
        label: 'Cold sensor',
        unit: '°C',
        points: listTrendPoints(readings, ({ coldC }) => coldC),
      };
    case 'flux': {
      const { amber, red } = limits.fluxKwPerM2;
      const getFlux = (reading: WearReading): number | null => {
        const { isotherm } = analyzeWearReading(model, reading);
        return isotherm && isotherm.fluxWPerM2 / THOUSAND;
      };
      return {
        ...base,
        label: 'Flux',
        unit: 'kW/m²',
        decimals: 1,
        points: listTrendPoints(readings, getFlux, [amber, red]),
        referenceLines: listLimitLines(amber),
      };
    }
    case 'carbon': {
      const points = listCarbonPoints(evaluation, readings, buildLiningRecord(events, point.key));
      return {
        ...base,
        label: 'Carbon, low bound',
        unit: 'mm',
        points,
        referenceLines: listLimitLines(limits.carbonMm.amber),
      };
    }
  }
}
