import type { Point } from '@/lib/charts/drawing';
import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { BlowInResult } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import type { RampDay } from '@/lib/engine/planners/blow-in/calculateRampUp';
import type { BlowInForecast } from '@/lib/engine/planners/blow-in/forecastBlowIn';
import type { PlanningBasis } from '@/lib/engine/planners/common/planningInputs';
import {
  buildBlastChart,
  createPlanChart,
  listStepPoints,
  type PlanChart,
} from '@/lib/features/planners/common/planCharts';
import { getRampCoalLabel } from './blowInFigures';

const TIME_LABEL = 'Hours after light-up';
const DAY_AXIS = { label: 'Days from the first cast', ticks: [1, 4, 7, 10, 14] };
/** Leaves room for the label above the rated output line. */
const OUTPUT_AXIS_FACTOR = 1.15;
const NM3_PER_MILLION = 1e6;
/** How far the forecast chart continues past the later of the planned and the forecast first cast. */
const FORECAST_MARGIN_H = 4;

export function listTimelineCharts({ hours, firstSlagH, firstCastH }: BlowInResult): PlanChart[] {
  const markers = [
    { axis: 'x', value: firstSlagH, label: 'First slag', color: 'textSecondary' },
    { axis: 'x', value: firstCastH, label: 'First cast' },
  ] as const;
  const frame = { xAxis: { label: TIME_LABEL }, markers };
  return [
    createPlanChart('Blast', 'Blast by hour', { ...buildBlastChart(hours, TIME_LABEL), markers }),
    createPlanChart('Heat', 'Blast temperature by hour', {
      ...frame,
      description: 'Blast temperature by hour',
      yAxis: { label: 'Blast temperature', unit: '°C' },
      series: [
        {
          points: listStepPoints(hours, (entry) => entry.blastTemperatureC.value),
          curve: 'step',
          isFilled: true,
        },
      ],
    }),
    createPlanChart('Tuyeres', 'Tuyeres by hour', {
      ...frame,
      description: 'Open tuyeres by hour',
      yAxis: { label: 'Open tuyeres' },
      series: [
        {
          points: listStepPoints(hours, (entry) => entry.openTuyereCount.value),
          curve: 'step',
          isFilled: true,
        },
      ],
    }),
  ];
}

export function buildCastChart({ casts }: BlowInResult): PlanChart {
  const listPoints = (key: 'ironT' | 'slagT'): Point[] =>
    casts.map((cast) => ({ x: cast.timeH.value, y: cast[key] }));
  return createPlanChart('Casts', 'Iron and slag by cast', {
    description: 'Iron and slag in each of the first casts',
    xAxis: { label: TIME_LABEL },
    yAxis: { label: 'Per cast', unit: 't' },
    series: [
      { label: 'Iron', points: listPoints('ironT'), color: 'hotMetal', hasDots: true, isFilled: true },
      { label: 'Slag', points: listPoints('slagT'), color: 'slag', hasDots: true },
    ],
  });
}

export function listRampCharts(days: readonly RampDay[], basis: PlanningBasis): PlanChart[] {
  const { ratedOutputTpd } = basis.profile;
  const listPoints = (getValue: (day: RampDay) => number): Point[] =>
    days.map((day) => ({ x: day.day, y: getValue(day) }));
  const highestOutputT = Math.max(ratedOutputTpd, ...days.map((day) => day.outputT.value));
  return [
    createPlanChart('Production', 'Production by day', {
      description: `Hot metal by day, from ${formatQuantity(days[0].outputT.value, 0, 't')} on day 1`,
      xAxis: DAY_AXIS,
      yAxis: { label: 'Hot metal', unit: 't/d', domain: [0, OUTPUT_AXIS_FACTOR * highestOutputT] },
      series: [
        { points: listPoints((day) => day.outputT.value), color: 'hotMetal', isFilled: true, hasDots: true },
      ],
      markers: [{ axis: 'y', value: ratedOutputTpd, label: 'Rated', color: 'textSecondary' }],
    }),
    createPlanChart('Coke rate', 'Coke and coal rate by day', {
      description: `Coke rate by day, from ${formatQuantity(days[0].cokeKgPerThm, 0, 'kg/t')} on day 1`,
      xAxis: DAY_AXIS,
      yAxis: { label: 'Fuel', unit: 'kg/t' },
      series: [
        { label: 'Coke', points: listPoints((day) => day.cokeKgPerThm), color: 'text', hasDots: true },
        { label: getRampCoalLabel(basis), points: listPoints((day) => day.coalKgPerThm), isDashed: true },
      ],
    }),
  ];
}

export function buildForecastChart(forecast: BlowInForecast, plannedFirstCastH: number): PlanChart {
  const { plannedVolumes, forecastVolumes, loggedHourCount, firstCastH } = forecast;
  const endH = Math.max(
    plannedFirstCastH + FORECAST_MARGIN_H,
    firstCastH + FORECAST_MARGIN_H,
    loggedHourCount,
  );
  const listPoints = (volumes: InterpolationTable): Point[] =>
    volumes
      .filter(([timeH]) => timeH <= endH)
      .map(([x, volumeNm3]) => ({ x, y: volumeNm3 / NM3_PER_MILLION }));
  const firstCastVolume = interpolateTable(plannedVolumes, plannedFirstCastH) / NM3_PER_MILLION;
  return createPlanChart('Forecast', 'Cumulative blast', {
    description: 'Cumulative blast as planned, as logged and as forecast',
    xAxis: { label: TIME_LABEL },
    yAxis: { label: 'Cumulative blast', unit: 'million Nm³' },
    series: [
      { label: 'Stored plan', points: listPoints(plannedVolumes), color: 'rangeBand' },
      { label: 'Actual', points: listPoints(forecastVolumes.slice(0, loggedHourCount + 1)), isFilled: true },
      { label: 'Forecast', points: listPoints(forecastVolumes.slice(loggedHourCount)), isDashed: true },
    ],
    markers: [{ axis: 'y', value: firstCastVolume, label: 'First cast' }],
  });
}
