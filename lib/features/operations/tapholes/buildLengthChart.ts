import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing } from '@/lib/charts/drawing';
import { formatDayTime } from '@/lib/display/formatDate';
import { formatCount } from '@/lib/display/formatNumber';
import { LENGTH_BAND_PCT } from '@/lib/engine/operations/tapholes/classifyTaphole';
import type { TapholeLog } from '@/lib/storage/tables/operations/tapholeLogs';

export const MAX_TREND_CHECK_COUNT = 20;

/** Returns the trend of `logs`, which are newest first, against the limits of `targetLengthM`. */
export function buildLengthChart(logs: readonly TapholeLog[], targetLengthM: number, width: number): Drawing {
  const checks = [...logs].reverse();
  const lengthsM = checks.map((check) => check.lengthM);
  const lastIndex = checks.length - 1;
  const getLimit = (percent: number): number => (targetLengthM * percent) / 100;
  const period = `Last ${formatCount(checks.length, 'check')}`;
  return buildLineChart(
    {
      description: `Chart of the taphole length. ${period}.`,
      xAxis: {
        label: period,
        // The margin at the left keeps the line clear of the limit labels.
        domain: [-0.3 * lastIndex, lastIndex],
        ticks: [0, lastIndex],
        formatTick: (index) => formatDayTime(checks[index].at),
      },
      yAxis: {
        label: 'Length',
        unit: 'm',
        domain: [Math.min(getLimit(75), ...lengthsM), Math.max(getLimit(115), ...lengthsM)],
      },
      series: [{ points: lengthsM.map((y, x) => ({ x, y })), hasDots: true }],
      markers: [
        { axis: 'y', value: getLimit(LENGTH_BAND_PCT.greenMax), label: 'Long', color: 'warning' },
        { axis: 'y', value: getLimit(LENGTH_BAND_PCT.greenMin), label: 'Short', color: 'warning' },
        { axis: 'y', value: getLimit(LENGTH_BAND_PCT.amberMin), label: 'Too short', color: 'danger' },
      ],
      plotHeight: 140,
    },
    width,
  );
}
