import type { NotificationService } from './deviceServices';

export interface Alert {
  id: string;
  title: string;
  body: string;
  atMs: number;
}

/**
 * Schedules the future ones of `alerts`, and then cancels what they supersede. An overdue notification that
 * the system has not delivered yet is kept while its alert is still among `alerts`.
 */
export async function replaceScheduledAlerts(
  notifications: NotificationService,
  alerts: readonly Alert[],
): Promise<void> {
  const nowMs = Date.now();
  for (const { id, title, body, atMs } of alerts) {
    if (atMs > nowMs) await notifications.scheduleNotification({ id, title, body, at: new Date(atMs) });
  }
  for (const { id, at } of await notifications.listScheduled()) {
    const isCurrent = alerts.some(
      (alert) => alert.id === id && (alert.atMs > nowMs || at.getTime() <= nowMs),
    );
    if (!isCurrent) await notifications.cancelNotification(id);
  }
}
