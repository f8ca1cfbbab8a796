import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/lib/core/constants';
import { formatTime } from '@/lib/display/formatDate';
import type { ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';

/** It includes `startMs` and excludes `endMs`. */
export interface Shift {
  startMs: number;
  endMs: number;
}

/** Returns the shift that contains `atMs`. Shifts follow the local clock, also when it changes for summer time. */
export function findShift({ shiftStartMinute, shiftLengthH }: ShiftSettings, atMs: number): Shift {
  const boundariesMs = [-2, -1, 0, 1].flatMap((dayOffset) =>
    Array.from({ length: HOURS_PER_DAY / shiftLengthH }, (_, index) =>
      set(addDays(atMs, dayOffset), {
        hours: 0,
        minutes: shiftStartMinute + MINUTES_PER_HOUR * index * shiftLengthH,
        seconds: 0,
        milliseconds: 0,
      }).getTime(),
    ),
  );
  const endIndex = boundariesMs.findIndex((boundaryMs) => boundaryMs > atMs);
  return { startMs: boundariesMs[endIndex - 1], endMs: boundariesMs[endIndex] };
}

export function formatShiftTimes({ startMs, endMs }: Shift): string {
  return `${formatTime(startMs)} to ${formatTime(endMs)}`;
}
