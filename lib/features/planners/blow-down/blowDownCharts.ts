import { formatQuantity } from '@/lib/display/formatNumber';
import type { BlowDownValues } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { BlowDownResult } from '@/lib/engine/planners/blow-down/calculateBlowDownPlan';
import type { DescentPlan } from '@/lib/engine/planners/blow-down/planDescent';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import {
  buildBlastChart,
  createPlanChart,
  listStepPoints,
  type PlanChart,
} from '@/lib/features/planners/common/planCharts';
import { buildDescentDrawing, buildStopDrawing } from './buildStockDrawings';

const DESCENT_TIME_LABEL = 'Hours after the last charge';

function listDescentCharts(plan: DescentPlan, { profile }: PlanBasis): PlanChart[] {
  const { hours, durationH } = plan;
  const firstVentedHour = hours.find((entry) => entry.gasRoute === 'bleeders');
  const markers = firstVentedHour
    ? [{ axis: 'x', value: firstVentedHour.hour, label: 'Gas to bleeders' } as const]
    : [];
  return [
    {
      label: 'Level',
      title: 'Stock level by hour, to scale',
      buildDrawing: (width) => buildDescentDrawing(plan, profile, width),
    },
    createPlanChart('Blast', 'Blast by hour', {
      ...buildBlastChart(hours, DESCENT_TIME_LABEL, durationH),
      markers,
    }),
    createPlanChart('Spray', 'Top spray', {
      description: `Top spray by hour, with a peak of ${formatQuantity(plan.peakSprayTph, 0, 't/h')}`,
      xAxis: { label: DESCENT_TIME_LABEL },
      yAxis: { label: 'Spray', unit: 't/h' },
      series: [
        {
          points: listStepPoints(hours, (entry) => entry.sprayTph.value, durationH),
          curve: 'step',
          isFilled: true,
        },
      ],
      markers,
    }),
  ];
}

export function listBlowDownCharts(
  result: BlowDownResult,
  basis: PlanBasis,
  values: BlowDownValues,
): PlanChart[] {
  if (result.method === 'descent') return listDescentCharts(result, basis);
  const shutdownChart = createPlanChart('Blast', 'Blast before the stop', {
    ...buildBlastChart(result.hours, 'Hours to blast off'),
    markers: [{ axis: 'x', value: -result.leadTimeH.value, label: 'Start charging' }],
  });
  if (result.method === 'bank') return [shutdownChart];
  return [
    {
      label: 'Level',
      title: 'The furnace at blast off, to scale',
      buildDrawing: (width) => buildStopDrawing(result, basis, values.stocklineDepthM, width),
    },
    shutdownChart,
    createPlanChart('Restart', 'Restart ramp', {
      ...buildBlastChart(result.restart.hours, 'Hours after blast on'),
      markers: [{ axis: 'x', value: result.restart.firstCastH.value, label: 'First cast' }],
    }),
  ];
}
