import type { TimeRange } from '@/lib/core/timeRange';
import { toIsoString } from '@/lib/display/clockTime';
import type { Advice, Figure, TableData } from '@/lib/display/figures';
import { formatCount, formatQuantity, formatValue, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { getUnitLabel, type UnitLabel } from '@/lib/display/units';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import { describePassedCount } from '@/lib/features/operations/analyses/castQuality';
import { listDayQueries } from '@/lib/features/operations/days/dayAdvice';
import { describePartialOutput } from '@/lib/features/operations/days/dayValues';
import { calculateLostOutput } from '@/lib/features/operations/days/resolveDays';
import {
  formatFurnaceDayTime,
  formatMonth,
  formatProductionDay,
  getMonth,
  getMonthDays,
  joinDays,
} from '@/lib/features/operations/shifts/productionDays';
import {
  calculateTargetShare,
  describeMissingDays,
  getDayTarget,
  isDayLogged,
  readLogPeriod,
  readRecentPeriod,
  type LogDay,
  type LogPeriod,
} from '@/lib/features/operations/trends/logDays';
import {
  calculateLogFigure,
  describeLogFigure,
  FIGURE_GROUPS,
  findFigureSource,
  getLogFigure,
  listFilledFigures,
  listRecordedFigures,
  type FigureKey,
} from '@/lib/features/operations/trends/logFigures';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { listOverlappingIncidents } from '@/lib/storage/tables/operations/incidents';
import type { TargetKey } from '@/lib/storage/tables/operations/monthlyTargets';
import { listDelayItems, readFindingSections, type FindingSection } from './findingSections';

/** The records of a report on one day with its month to date, or on a whole month. */
export interface ProductionReport {
  /** The report's period, from the first of the month. */
  period: LogPeriod;
  /** The reported day, or null in a monthly report. */
  day: LogDay | null;
  /** Delays, incidents and the findings of other tools. */
  sections: FindingSection[];
}

/** One figure of a report. Each text is formatted once, for the screen, the message and the PDF. */
export interface ReportRow {
  key: FigureKey;
  label: string;
  unit: UnitLabel;
  day: string;
  month: string;
  /** The target of a day in a daily report, and of the month in a monthly one. */
  target: string;
}

async function readIncidentSection(
  connection: SqlConnection,
  furnace: Furnace,
  times: TimeRange,
): Promise<FindingSection> {
  const end = toIsoString(times.endMs);
  const incidents = await listOverlappingIncidents(connection, furnace.id, toIsoString(times.startMs), end);
  const formatClock = (at: string): string => formatFurnaceDayTime(Date.parse(at), furnace.timeZone);
  const items = incidents.map(({ title, startedAt, closedAt, note }): Advice =>
    closedAt && closedAt < end
      ? {
          tone: 'neutral',
          text: `${title}: ${formatClock(startedAt)} to ${formatClock(closedAt)}. ${note}`.trim(),
        }
      : { tone: 'red', text: `${title}: since ${formatClock(startedAt)}, still open.` },
  );
  return { title: 'Incidents', items };
}

/** Returns the last day that has ended, unless it is empty and the running one is not. */
export async function findDefaultReportDay(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
): Promise<string> {
  const { days } = await readRecentPeriod(connection, furnaceBurden, 2);
  const [ended, running] = days.slice(-2);
  return !isDayLogged(ended) && isDayLogged(running) ? running.day : ended.day;
}

/** Returns null for a `dayKey` that has not begun. */
export async function readDailyReport(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  dayKey: string,
  nowMs = Date.now(),
): Promise<ProductionReport | null> {
  const period = await readLogPeriod(
    connection,
    furnaceBurden,
    { firstDay: getMonthDays(getMonth(dayKey)).firstDay, lastDay: dayKey },
    nowMs,
  );
  const day = period.days.find((candidate) => candidate.day === dayKey);
  if (!day) return null;
  const note = day.record?.note.trim();
  const sections: FindingSection[] = [
    { title: 'Check', items: listDayQueries(day, nowMs) },
    {
      title: 'Delays',
      items: listDelayItems(day.delays, day, Math.min(nowMs, day.endMs), period.furnace.timeZone),
    },
    await readIncidentSection(connection, period.furnace, day),
    ...(await readFindingSections(connection, furnaceBurden, day, nowMs, period.furnace.timeZone)),
    { title: 'Note', items: note ? [{ tone: 'neutral', text: note }] : [] },
  ];
  return { period, day, sections: sections.filter(({ items }) => items.length > 0) };
}

export async function readMonthlyReport(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  month: string,
  nowMs = Date.now(),
): Promise<ProductionReport> {
  const period = await readLogPeriod(connection, furnaceBurden, getMonthDays(month), nowMs);
  const incidents = await readIncidentSection(connection, period.furnace, joinDays(period.days));
  return { period, day: null, sections: incidents.items.length > 0 ? [incidents] : [] };
}

export function isReportEmpty({ period, day, sections }: ProductionReport): boolean {
  return sections.length === 0 && !(day ? [day] : period.days).some(isDayLogged);
}

export function listReportRows({ period, day }: ProductionReport): ReportRow[] {
  const { targets, range } = period;
  const getTarget = (targetKey: TargetKey): number | null =>
    day ? getDayTarget(targets, targetKey, range.firstDay) : (targets.at(0)?.values[targetKey] ?? null);
  return listRecordedFigures(period).map((key) => {
    const { label, unit, decimals, targetKey } = getLogFigure(key);
    return {
      key,
      label,
      unit: getUnitLabel(unit),
      day: formatValue(day && calculateLogFigure(key, period, [day]), decimals, unit),
      month: formatValue(calculateLogFigure(key, period), decimals, unit),
      target: formatValue(targetKey ? getTarget(targetKey) : null, decimals, unit),
    };
  });
}

/** Returns one table per group of figures. A column of targets appears only where the group has one. */
export function listReportTables(report: ProductionReport): (TableData & { title: string })[] {
  const allRows = listReportRows(report);
  return FIGURE_GROUPS.flatMap((title) => {
    const rows = allRows.filter(({ key }) => getLogFigure(key).group === title);
    const columns = [
      ...(report.day ? [{ label: 'Day', field: 'day' } as const] : []),
      { label: 'Month', field: 'month' } as const,
      ...(rows.some(({ target }) => target !== MISSING_VALUE_TEXT)
        ? [{ label: 'Target', field: 'target' } as const]
        : []),
    ];
    if (rows.length === 0) return [];
    return {
      title,
      columns: [{ label: title, weight: 2.4 }, ...columns.map(({ label }) => ({ label, isNumeric: true }))],
      rows: rows.map((row) => [
        row.unit ? `${row.label}, ${row.unit}` : row.label,
        ...columns.map(({ field }) => row[field]),
      ]),
    };
  });
}

/** Returns the output, fuel rate and share in specification of the day, or of the month in a monthly report. */
export function listReportHeadlines({ period, day }: ProductionReport): Figure[] {
  const days = day ? [day] : period.days;
  const dayTargetT = getDayTarget(period.targets, 'outputT', period.range.firstDay);
  const targetDayCount = Math.max(1, days.filter(({ output }) => output).length);
  const fuelTarget = getDayTarget(period.targets, 'fuelKgPerThm', period.range.firstDay);
  return [
    {
      ...describeLogFigure('output', period, days),
      note: dayTargetT === null ? undefined : `Target ${formatValue(targetDayCount * dayTargetT, 0, 't')}`,
    },
    {
      ...describeLogFigure('fuel', period, days),
      note: fuelTarget === null ? undefined : `Target ${formatValue(fuelTarget, 0, 'kg/t')}`,
    },
    {
      ...describeLogFigure('inSpecification', period, days),
      label: 'In spec',
      note: describePassedCount(days.map(({ specificationCount }) => specificationCount)),
    },
  ];
}

/** Returns the month's output against the target of its recorded days, as a sentence, or null without an output. */
export function describeMonthToDate({ period }: ProductionReport): string | null {
  const outputT = calculateLogFigure('output', period);
  if (outputT === null) return null;
  const dayCount = period.days.filter(({ output }) => output).length;
  const targetPct = calculateTargetShare(period.days, period.targets);
  const target =
    targetPct === null
      ? ''
      : `, ${formatQuantity(targetPct, 1, '%')} of the target for ${dayCount === 1 ? 'that day' : 'those days'}`;
  return `Month to date: ${formatQuantity(outputT, 0, 't')} in ${formatCount(dayCount, 'day')}${target}.`;
}

/** Returns what a reader must know to trust the figures: what is incomplete, missing or filled in. */
export function listReportCaveats({ period, day }: ProductionReport): string[] {
  const partialOutput = day && describePartialOutput(day);
  const filledFigures = day ? listFilledFigures(listRecordedFigures(period, [day]), day) : [];
  const burdenDayCount = period.days.filter((other) =>
    FUELS.some((fuel) => findFigureSource(fuel, other)),
  ).length;
  return [
    day?.isRunning && 'The day is still running.',
    partialOutput && `The day’s output is not recorded. Tapped: ${partialOutput}.`,
    ...filledFigures.map(({ labels, source }) => `${labels}: from ${source}.`),
    !day && burdenDayCount > 0 && `On ${formatCount(burdenDayCount, 'day')}, fuel is from the burden.`,
    describeMissingDays(period.days),
    calculateLostOutput(period.days)?.isPartial &&
      'Lost output leaves out delays that have no recent rate to go by.',
  ].filter((text) => typeof text === 'string');
}

export function getReportTitle({ day }: ProductionReport): string {
  return day ? 'Daily report' : 'Monthly report';
}

export function getReportSubject({ period: { furnace, range }, day }: ProductionReport): string {
  return `${furnace.name} · ${day ? formatProductionDay(day.day) : formatMonth(getMonth(range.firstDay))}`;
}
