import type { Trend } from '@/lib/charts/trendModel';
import type { Figure } from '@/lib/display/figures';
import { describeValue, formatValue } from '@/lib/display/formatNumber';
import { describePassedCount } from '@/lib/features/operations/analyses/castQuality';
import { buildDailyTrend } from '@/lib/features/operations/trends/buildFigureTrend';
import { getDayTarget, type LogDay, type LogPeriod } from '@/lib/features/operations/trends/logDays';
import {
  calculateLogFigure,
  getLogFigure,
  type FigureKey,
} from '@/lib/features/operations/trends/logFigures';

/** The ended days that a small trend shows. */
export const RECENT_TREND_DAY_COUNT = 14;
const MAX_TREND_COUNT = 3;

/** The trend figures by preference. The first three that the log records are displayed. */
const TREND_FIGURES: readonly { key: FigureKey; label: string; decimals: number }[] = [
  { key: 'output', label: 'Output', decimals: 0 },
  { key: 'fuel', label: 'Fuel', decimals: 0 },
  { key: 'inSpecification', label: 'In spec', decimals: 0 },
  { key: 'siPct', label: 'Silicon', decimals: 2 },
  { key: 'temperatureC', label: 'Hot metal', decimals: 0 },
  { key: 'lostHours', label: 'Lost', decimals: 1 },
];

export interface RecentTrend {
  key: FigureKey;
  /** Yesterday's value. Its note is the target. */
  figure: Figure;
  trend: Trend;
}

function describeTarget(
  key: FigureKey,
  decimals: number,
  period: LogPeriod,
  day: LogDay,
): string | undefined {
  const { targetKey, unit } = getLogFigure(key);
  const target = targetKey ? getDayTarget(period.targets, targetKey, day.day) : null;
  if (target !== null) return `Target ${formatValue(target, decimals, unit)}`;
  if (key === 'inSpecification') return describePassedCount([day.specificationCount]);
  return targetKey && 'No target';
}

/** Returns the last ended day of `period` against its targets, with the trend of the ended days. */
export function listRecentTrends(period: LogPeriod): RecentTrend[] {
  const days = period.days.filter(({ isRunning }) => !isRunning);
  const trends: RecentTrend[] = [];
  for (const { key, label, decimals } of TREND_FIGURES) {
    if (trends.length === MAX_TREND_COUNT) break;
    const trend = buildDailyTrend(key, period, days);
    if (trend.points.length === 0) continue;
    const yesterday = days[days.length - 1];
    const value = calculateLogFigure(key, period, [yesterday]);
    const note = value === null ? 'Not recorded' : describeTarget(key, decimals, period, yesterday);
    trends.push({
      key,
      figure: { label, ...describeValue(value, decimals, trend.unit), note },
      trend: {
        ...trend,
        points: trend.points.map(({ atMs, value: dayValue }) => ({ atMs, value: dayValue })),
      },
    });
  }
  return trends;
}
