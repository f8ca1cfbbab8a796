import { buildLineChart, type LineChart } from '@/lib/charts/buildLineChart';
import type { Drawing, Point } from '@/lib/charts/drawing';
import type { Overridable } from '@/lib/core/overridable';
import { formatQuantity } from '@/lib/display/formatNumber';

/** A drawing with the short `label` of its tab on screen and its `title` in a report. */
export interface PlanChart {
  label: string;
  title: string;
  buildDrawing: (width: number) => Drawing;
}

export function createPlanChart(label: string, title: string, chart: LineChart): PlanChart {
  return { label, title, buildDrawing: (width) => buildLineChart(chart, width) };
}

/** Returns the corners of a step line, with the last of `hours` held until `endH`. */
export function listStepPoints<Hour extends { hour: number }>(
  hours: readonly Hour[],
  getValue: (entry: Hour) => number,
  endH = hours[hours.length - 1].hour + 1,
): Point[] {
  const points = hours.map((entry) => ({ x: entry.hour, y: getValue(entry) }));
  return [...points, { x: endH, y: points[points.length - 1].y }];
}

export function buildBlastChart(
  hours: readonly { hour: number; blastNm3min: Overridable }[],
  timeLabel: string,
  endH?: number,
): LineChart {
  return {
    description: `Blast by hour, from ${formatQuantity(hours[0].blastNm3min.value, 0, 'Nm³/min')}`,
    xAxis: { label: timeLabel },
    yAxis: { label: 'Blast', unit: 'Nm³/min' },
    series: [
      {
        points: listStepPoints(hours, (entry) => entry.blastNm3min.value, endH),
        curve: 'step',
        isFilled: true,
      },
    ],
  };
}
