import { MS_PER_DAY } from '@/lib/core/constants';

/** Creating a formatter takes milliseconds on a phone. */
const FORMATTERS_BY_ZONE = new Map<string, Intl.DateTimeFormat>();

/** Returns the IANA name of the phone's time zone, such as "Asia/Kolkata". */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    FORMATTERS_BY_ZONE.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  FORMATTERS_BY_ZONE.set(timeZone, formatter);
  return formatter;
}

/** Returns the clock reading of `timeZone` at `atMs`, to the minute, as if that reading were in UTC. */
export function convertToWallTime(atMs: number, timeZone: string): number {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(atMs).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
}

/** The inverse of `convertToWallTime`. A repeated reading is its first occurrence, and a skipped one is moved on. */
export function convertFromWallTime(wallMs: number, timeZone: string): number {
  const [earlierMs, laterMs] = [wallMs - MS_PER_DAY, wallMs + MS_PER_DAY].map(
    (probeMs) => wallMs - (convertToWallTime(probeMs, timeZone) - probeMs),
  );
  return [earlierMs, laterMs].find((atMs) => convertToWallTime(atMs, timeZone) === wallMs) ?? earlierMs;
}
