import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';

/** Returns the times from `startMs` to `endMs` whose local hour is a multiple of `stepHours`. */
export function listHourTicks(startMs: number, endMs: number, stepHours: number): number[] {
  return eachHourOfInterval({ start: startMs, end: endMs })
    .filter((hour) => hour.getTime() >= startMs && hour.getHours() % stepHours === 0)
    .map((hour) => hour.getTime());
}
