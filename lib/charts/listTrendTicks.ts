import { addDays, addMonths, format, startOfYear } from 'date-fns';
import { DAYS_PER_MONTH, MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import type { TimeRange } from '@/lib/core/timeRange';
import { formatDay, formatTime } from '@/lib/display/formatDate';
import { listHourTicks } from './buildLineChart';

interface TimeTick {
  atMs: number;
  text: string;
}

/** The spacing that keeps a label clear of the first one, which is moved inside the plot by half its width. */
const MIN_TICK_SPACING = 60;
const HOUR_STEPS = [3, 6, 12];
const DAY_STEPS = [1, 2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120];

/**
 * Returns the labels of the time axis in `drawnRange`, spaced for `range` shown at `width`.
 * With `isDaily`, a date stands under the middle of its day.
 */
export function listTrendTicks(
  range: TimeRange,
  drawnRange: TimeRange,
  width: number,
  isDaily = false,
): TimeTick[] {
  const minStepMs = ((range.endMs - range.startMs) * MIN_TICK_SPACING) / width;
  const listTimes = (getTime: (index: number) => Date, stepMs: number): number[] => {
    const firstIndex = Math.floor((drawnRange.startMs - getTime(0).getTime()) / stepMs) - 1;
    const count = Math.ceil((drawnRange.endMs - drawnRange.startMs) / stepMs) + 3;
    return Array.from({ length: count }, (_, index) => getTime(firstIndex + index).getTime()).filter(
      (atMs) => atMs >= drawnRange.startMs && atMs < drawnRange.endMs,
    );
  };

  const stepHours = isDaily ? undefined : HOUR_STEPS.find((hours) => hours * MS_PER_HOUR >= minStepMs);
  if (stepHours) {
    return listHourTicks(drawnRange.startMs, drawnRange.endMs - 1, stepHours).map((atMs) => ({
      atMs,
      text: new Date(atMs).getHours() === 0 ? formatDay(atMs) : formatTime(atMs),
    }));
  }
  const stepDays = DAY_STEPS.find((days) => days * MS_PER_DAY >= minStepMs);
  if (stepDays) {
    return listTimes((index) => addDays(range.startMs, index * stepDays), stepDays * MS_PER_DAY).map(
      (atMs) => ({
        atMs: isDaily ? atMs + MS_PER_DAY / 2 : atMs,
        text: formatDay(atMs),
      }),
    );
  }
  const monthMs = DAYS_PER_MONTH * MS_PER_DAY;
  const stepMonths =
    MONTH_STEPS.find((months) => months * monthMs >= minStepMs) ?? Math.ceil(minStepMs / monthMs);
  return listTimes(
    (index) => addMonths(startOfYear(range.startMs), index * stepMonths),
    stepMonths * monthMs,
  ).map((atMs) => ({ atMs, text: format(atMs, new Date(atMs).getMonth() === 0 ? 'yyyy' : 'MMM') }));
}
