import { buildGanttChart, type GanttSection } from '@/lib/charts/buildGanttChart';
import { formatNumber, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import type { ReportSection } from '@/lib/reports/report';
import { buildGanttSections, type ScheduleOptions } from './buildGanttSections';
import type { DatedSchedule } from './evaluateSchedule';
import { formatScheduleDay } from './scheduleDates';

const MAX_BARS_PER_PAGE = 36;

function buildTaskTable({ startDate, tasks }: DatedSchedule): ReportSection {
  const numbersById = new Map(tasks.map((task, index) => [task.id, index + 1]));
  return {
    kind: 'table',
    title: 'Tasks',
    columns: [
      { label: 'No.', weight: 0.5 },
      { label: 'Task', weight: 3.4 },
      { label: 'Start', weight: 1.2 },
      { label: 'End', weight: 1.2 },
      { label: 'Days', isNumeric: true, weight: 0.7 },
      { label: 'After', isNumeric: true },
      { label: 'Float, d', isNumeric: true },
    ],
    rows: tasks.map((task, index) => [
      String(index + 1),
      task.name,
      formatScheduleDay(startDate, task.startDay),
      formatScheduleDay(startDate, task.finishDay - 1),
      formatNumber(task.durationDays, 0),
      task.predecessorIds.map((id) => numbersById.get(id)).join(', ') || MISSING_VALUE_TEXT,
      task.isCritical ? { tone: 'info', label: 'Critical' } : formatNumber(task.floatDays, 0),
    ]),
  };
}

/** Phases that share a time axis fit one chart on a page. */
function listPageSections(schedule: DatedSchedule, options: ScheduleOptions): GanttSection[] {
  const sections = buildGanttSections(schedule, options);
  if (options.hasAxisPerPhase || sections.length === 0) return sections;
  return [{ title: 'Overall', ticks: sections[0].ticks, bars: sections.flatMap((section) => section.bars) }];
}

/** Returns the Gantt charts and the task table of a report. */
export function buildScheduleSections(schedule: DatedSchedule, options: ScheduleOptions): ReportSection[] {
  const key = options.hasCostAndProgress
    ? 'critical path in bold and blue, done in green'
    : 'critical path in bold and blue';
  const charts = listPageSections(schedule, options).flatMap((section) =>
    Array.from(
      { length: Math.ceil(section.bars.length / MAX_BARS_PER_PAGE) },
      (_, pageIndex): ReportSection => {
        const bars = section.bars.slice(pageIndex * MAX_BARS_PER_PAGE, (pageIndex + 1) * MAX_BARS_PER_PAGE);
        return {
          kind: 'chart',
          title: `${section.title} schedule (${key})`,
          buildDrawing: (width) => buildGanttChart({ ...section, bars }, width),
        };
      },
    ),
  );
  return [...charts, buildTaskTable(schedule)];
}
