import { buildTrendChart } from '@/lib/charts/buildTrendChart';
import type { Drawing } from '@/lib/charts/drawing';
import { createCustomTrendRange } from '@/lib/charts/trendRange';
import { formatDay } from '@/lib/display/formatDate';
import { formatHeading } from '@/lib/display/formatNumber';
import { buildCastTable } from '@/lib/features/operations/analyses/castQuality';
import { describeSpecification, getSpecificationAt } from '@/lib/features/operations/analyses/specification';
import { DAY_METHOD_NOTES } from '@/lib/features/operations/days/dayMethod';
import {
  convertDayToDate,
  formatFurnaceDayTime,
  formatFurnaceTime,
  getMonth,
  getMonthDays,
  joinDays,
} from '@/lib/features/operations/shifts/productionDays';
import { buildDailyTrend } from '@/lib/features/operations/trends/buildFigureTrend';
import { buildLostHourSections } from '@/lib/features/operations/trends/buildTrendReport';
import type { LogDay, LogPeriod } from '@/lib/features/operations/trends/logDays';
import { describeLogFigure, getLogFigure } from '@/lib/features/operations/trends/logFigures';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import {
  describeMonthToDate,
  getReportSubject,
  getReportTitle,
  listReportCaveats,
  listReportHeadlines,
  listReportTables,
  type ProductionReport,
} from './dailyReport';
import { toReportSection } from './findingSections';

const DAY_TABLE_KEYS = [
  'output',
  'fuel',
  'coke',
  'temperatureC',
  'siPct',
  'inSpecification',
  'lostHours',
] as const;

/** Returns the chart of the month's daily output. */
export function buildOutputChart({ period }: ProductionReport, width: number): Drawing {
  const { firstDay, lastDay } = getMonthDays(getMonth(period.range.firstDay));
  const range = createCustomTrendRange(
    convertDayToDate(firstDay).getTime(),
    convertDayToDate(lastDay).getTime(),
  );
  return buildTrendChart(buildDailyTrend('output', period), range, width);
}

function buildDayTable(period: LogPeriod): ReportSection {
  const toCells = (days: readonly LogDay[]): string[] =>
    DAY_TABLE_KEYS.map((key) => describeLogFigure(key, period, days).value);
  return {
    kind: 'table',
    title: 'Day by day',
    columns: [
      { label: 'Day', weight: 0.8 },
      ...DAY_TABLE_KEYS.map(getLogFigure).map(({ label, unit }) => ({
        label: formatHeading(label, unit),
        isNumeric: true,
        weight: label.length > 10 ? 1.25 : 1,
      })),
    ],
    rows: [
      ...period.days.map((day) => [formatDay(convertDayToDate(day.day)), ...toCells([day])]),
      ['Month', ...toCells(period.days)],
    ],
    hasTotalRow: true,
  };
}

/** Returns the PDF of a daily or monthly report. */
export function buildProductionReport(report: ProductionReport): Report {
  const { period, day, sections } = report;
  const { timeZone } = period.furnace;
  const times = day ?? joinDays(period.days);
  const monthToDate = describeMonthToDate(report);
  const limits = getSpecificationAt(period.specification, times.endMs - 1);
  return {
    title: getReportTitle(report),
    subject: getReportSubject(report),
    sections: [
      {
        kind: 'figures',
        title: day ? 'The day' : 'The month',
        figures: [
          ...listReportHeadlines(report),
          describeLogFigure('lostHours', period, day ? [day] : period.days),
        ],
      },
      {
        kind: 'text',
        title: 'About these figures',
        paragraphs: [monthToDate ?? [], listReportCaveats(report)].flat(),
      },
      ...sections.map(toReportSection),
      ...(monthToDate
        ? [
            {
              kind: 'chart',
              title: 'Output by day',
              buildDrawing: (width: number) => buildOutputChart(report, width),
            } as const,
          ]
        : []),
      ...listReportTables(report).map(({ columns: [first, ...others], ...table }): ReportSection => ({
        kind: 'table',
        ...table,
        columns: [{ ...first, label: 'Figure' }, ...others],
      })),
      ...buildLostHourSections(day ? [day] : period.days),
      day
        ? {
            kind: 'table',
            title: 'Casts',
            ...buildCastTable(day.casts, period.specification, (atMs) => formatFurnaceTime(atMs, timeZone)),
          }
        : buildDayTable(period),
      {
        kind: 'text',
        title: 'Basis',
        paragraphs: [
          `From ${formatFurnaceDayTime(times.startMs, timeZone)} to ${formatFurnaceDayTime(times.endMs, timeZone)} on the furnace’s clock (${timeZone}). “Month” is the month to date. Silicon spread is the standard deviation between casts.`,
          `Specification: ${describeSpecification(limits)}.`,
        ],
      },
      buildMethodSection(DAY_METHOD_NOTES),
    ],
  };
}
