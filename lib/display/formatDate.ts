import { format } from 'date-fns/format';

/** An ISO 8601 string, epoch milliseconds or a Date. It is displayed in the device's time zone. */
type Timestamp = string | number | Date;

/** Returns a date such as "12 Oct 2026". */
export function formatDate(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM yyyy');
}

/** Returns a 24-hour time such as "13:20". */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'HH:mm');
}

export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}
