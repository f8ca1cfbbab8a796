import { buildBarChart } from '@/lib/charts/buildBarChart';
import { buildTrendChart } from '@/lib/charts/buildTrendChart';
import type { Trend } from '@/lib/charts/trendModel';
import { formatTrendRange, type TrendRange } from '@/lib/charts/trendRange';
import { THOUSAND } from '@/lib/core/constants';
import type { Figure } from '@/lib/display/figures';
import { describeValue } from '@/lib/display/formatNumber';
import { DAY_METHOD_NOTES } from '@/lib/features/operations/days/dayMethod';
import { sumDelayHours } from '@/lib/features/operations/days/resolveDays';
import { listLostHourBars } from '@/lib/features/operations/delays/delays';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import { convertToDayRange, selectDays } from './buildFigureTrend';
import { calculateTargetShare, describeMissingDays, type LogDay, type LogPeriod } from './logDays';
import { calculateLogFigure, describeLogFigure, listRecordedFigures } from './logFigures';

/** Returns the total output, its share of the target, and the fuel rate of `days`. */
export function listPeriodHeadlines(period: LogPeriod, days: readonly LogDay[]): Figure[] {
  const outputT = calculateLogFigure('output', period, days);
  const targetPct = calculateTargetShare(days, period.targets);
  const isLarge = outputT !== null && outputT >= 100 * THOUSAND;
  return [
    {
      label: 'Hot metal',
      ...(isLarge ? describeValue(outputT / THOUSAND, 1, 'kt') : describeValue(outputT, 0, 't')),
    },
    targetPct === null
      ? { ...describeLogFigure('inSpecification', period, days), label: 'In spec' }
      : { label: 'Of target', ...describeValue(targetPct, 1, '%') },
    { ...describeLogFigure('fuel', period, days), label: 'Fuel' },
  ];
}

export function buildTrendReport(period: LogPeriod, range: TrendRange, trend: Trend): Report {
  const days = selectDays(period.days, convertToDayRange(range));
  const missingDays = describeMissingDays(days);
  return {
    title: 'Trends',
    subject: `${period.furnace.name} · ${formatTrendRange(range)}`,
    sections: [
      { kind: 'chart', title: trend.label, buildDrawing: (width) => buildTrendChart(trend, range, width) },
      { kind: 'text', title: 'Missing days', paragraphs: missingDays ? [missingDays] : [] },
      {
        kind: 'figures',
        title: 'The period',
        figures: listRecordedFigures(period, days).map((key) => describeLogFigure(key, period, days)),
      },
      ...buildLostHourSections(days),
      buildMethodSection(DAY_METHOD_NOTES),
    ],
  };
}

export function buildLostHourSections(days: readonly LogDay[]): ReportSection[] {
  const summary = sumDelayHours(days);
  const bars = summary ? listLostHourBars(summary) : [];
  return bars.length > 0
    ? [{ kind: 'chart', title: 'Lost hours by cause', buildDrawing: (width) => buildBarChart(bars, width) }]
    : [];
}
