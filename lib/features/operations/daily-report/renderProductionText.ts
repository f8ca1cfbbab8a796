import { appendUnit, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import { sumDelayHours } from '@/lib/features/operations/days/resolveDays';
import { listLostHourBars } from '@/lib/features/operations/delays/delays';
import type { FigureKey } from '@/lib/features/operations/trends/logFigures';
import { renderAdvice } from '@/lib/reports/renderReportText';
import {
  describeMonthToDate,
  getReportSubject,
  getReportTitle,
  listReportCaveats,
  listReportRows,
  type ProductionReport,
  type ReportRow,
} from './dailyReport';

/** The figures of a message. The PDF has them all. */
const MESSAGE_KEYS: readonly FigureKey[] = [
  'output',
  'fuel',
  ...FUELS,
  'temperatureC',
  'siPct',
  'sPct',
  'inSpecification',
  'slagB2',
  'lostHours',
  'availability',
  'coUtilizationPct',
];

function renderRow({ label, unit, day, month, target }: ReportRow, isDaily: boolean): string {
  const comparisons = [
    isDaily && `month ${month}`,
    target !== MISSING_VALUE_TEXT && `target ${target}`,
  ].filter(Boolean);
  const value = isDaily ? day : month;
  const text = `${label} ${value === MISSING_VALUE_TEXT ? 'not recorded' : appendUnit(value, unit)}`;
  return comparisons.length > 0 ? `${text} (${comparisons.join(', ')})` : text;
}

/** Returns a daily or monthly report as a short message. */
export function renderProductionText(report: ProductionReport): string {
  const { period, day, sections } = report;
  const rows = listReportRows(report).filter(({ key }) => MESSAGE_KEYS.includes(key));
  const lostHours = day ? null : sumDelayHours(period.days);
  const causes = lostHours
    ? listLostHourBars(lostHours).map(({ label, valueText }) => `${label} ${valueText}`)
    : [];
  const blocks = [
    [getReportTitle(report), getReportSubject(report)],
    rows.map((row) => renderRow(row, day !== null)),
    [describeMonthToDate(report) ?? [], listReportCaveats(report)].flat(),
    causes.length > 0 ? ['LOST HOURS', ...causes] : [],
    ...sections.map(({ title, items }) => [title.toUpperCase(), ...items.map(renderAdvice)]),
  ];
  return blocks
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
