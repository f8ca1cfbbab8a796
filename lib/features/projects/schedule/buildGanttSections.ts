import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';
import type { GanttBar, GanttSection } from '@/lib/charts/buildGanttChart';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { TaskPhase } from '@/lib/storage/tables/projects/planningSchemas';
import type { DatedSchedule, TimedTask } from './evaluateSchedule';
import { formatDayCount, formatScheduleDay, getScheduleDate, getScheduleDay } from './scheduleDates';

/** What differs between the schedule of a study and that of a repair. */
export interface ScheduleOptions {
  phases: readonly TaskPhase[];
  /** Whether each phase has its own time axis, so that a short outage is readable after a long lead time. */
  hasAxisPerPhase: boolean;
  hasCostAndProgress: boolean;
  /** Longer durations are displayed in months. */
  maxDayCount: number;
}

export const PHASE_LABELS: Record<TaskPhase, string> = {
  preparation: 'Preparation',
  construction: 'Building',
  commissioning: 'Start-up',
  outage: 'Outage',
};

const MAX_TICK_COUNT = 4;
const TICK_UNITS = [
  { minSpanDays: 1000, listDates: eachYearOfInterval, pattern: 'yyyy' },
  { minSpanDays: 120, listDates: eachMonthOfInterval, pattern: 'MMM yyyy' },
  { minSpanDays: 0, listDates: eachDayOfInterval, pattern: 'd MMM' },
];
/** A label starts at its tick, so the last part of the axis has none. */
const MAX_TICK_POSITION = 0.87;

interface DayRange {
  startDay: number;
  spanDays: number;
}

function getDayRange(tasks: readonly TimedTask[]): DayRange {
  const startDay = Math.min(...tasks.map((task) => task.startDay));
  return { startDay, spanDays: Math.max(...tasks.map((task) => task.finishDay)) - startDay };
}

function listTicks(startDate: string, { startDay, spanDays }: DayRange): GanttSection['ticks'] {
  const [{ listDates, pattern }] = TICK_UNITS.filter((unit) => spanDays >= unit.minSpanDays);
  const interval = {
    start: getScheduleDate(startDate, startDay),
    end: getScheduleDate(startDate, startDay + spanDays - 1),
  };
  const dates = listDates(interval).filter((date) => date >= interval.start);
  const step = Math.ceil(dates.length / MAX_TICK_COUNT);
  return dates
    .filter((_, index) => index % step === 0)
    .map((date) => ({
      position: (getScheduleDay(startDate, date) - startDay) / spanDays,
      label: format(date, pattern),
    }))
    .filter((tick) => tick.position <= MAX_TICK_POSITION);
}

function describeState({ progressPct, isCritical, floatDays }: TimedTask, maxDayCount: number): string {
  if (progressPct === 100) return 'Done';
  const float = isCritical ? 'Critical' : `${formatDayCount(floatDays, maxDayCount)} float`;
  return progressPct > 0 ? `${float} · ${formatQuantity(Math.floor(progressPct), 0, '%')}` : float;
}

function buildBar(
  task: TimedTask,
  startDate: string,
  { startDay, spanDays }: DayRange,
  maxDayCount: number,
): GanttBar {
  const getPosition = (day: number): number => Math.min(1, (day - startDay) / spanDays);
  const dates = `${formatScheduleDay(startDate, task.startDay)} – ${formatScheduleDay(startDate, task.finishDay - 1)}`;
  return {
    id: task.id,
    label: task.name,
    durationText: formatDayCount(task.durationDays, maxDayCount),
    detailText: `${dates} · ${describeState(task, maxDayCount)}`,
    start: getPosition(task.startDay),
    end: getPosition(task.finishDay),
    floatEnd: getPosition(task.finishDay + task.floatDays),
    progress: task.progressPct / 100,
    isCritical: task.isCritical,
    predecessorIds: task.predecessorIds,
  };
}

/** Returns one section for each phase of `options` that has tasks. */
export function buildGanttSections(
  { startDate, tasks }: DatedSchedule,
  options: ScheduleOptions,
): GanttSection[] {
  return options.phases.flatMap((phase) => {
    const phaseTasks = tasks.filter((task) => task.phase === phase);
    if (phaseTasks.length === 0) return [];
    const range = getDayRange(options.hasAxisPerPhase ? phaseTasks : tasks);
    return {
      title: PHASE_LABELS[phase],
      ticks: listTicks(startDate, range),
      bars: phaseTasks.map((task) => buildBar(task, startDate, range, options.maxDayCount)),
    };
  });
}
