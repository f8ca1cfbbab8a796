import { format } from 'date-fns/format';
import { getDisplaySettings } from './displaySettings';

/** An ISO 8601 string, epoch milliseconds or a Date. It is displayed in the device's time zone. */
type Timestamp = string | number | Date;

const DATE_PATTERNS = {
  dayFirst: { date: 'd MMM yyyy', day: 'd MMM' },
  monthFirst: { date: 'MMM d, yyyy', day: 'MMM d' },
  yearFirst: { date: 'yyyy-MM-dd', day: 'MMM d' },
};

/** Returns a date without its year, such as "12 Oct". */
export function formatDay(timestamp: Timestamp): string {
  return format(timestamp, DATE_PATTERNS[getDisplaySettings().dateOrder].day);
}

/** Returns a date such as "12 Oct 2026", in the order of the phone's region. */
export function formatDate(timestamp: Timestamp): string {
  return format(timestamp, DATE_PATTERNS[getDisplaySettings().dateOrder].date);
}

/** Returns a 24-hour time such as "13:20". */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'HH:mm');
}

export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Returns a text such as "12 Oct 03:20". */
export function formatDayTime(timestamp: Timestamp): string {
  return `${formatDay(timestamp)} ${formatTime(timestamp)}`;
}
