import type {
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '@/lib/services/deviceServices';
import { readFakeOption } from './readFakeOption';

/** Records scheduled notifications and presents none. */
export class FakeNotifications implements NotificationService {
  permission: NotificationPermission = 'undetermined';
  readonly scheduled = new Map<string, ScheduledNotification>();

  getPermission = async (): Promise<NotificationPermission> =>
    (readFakeOption('notificationPermission') as NotificationPermission | null) ?? this.permission;

  requestPermission = async (): Promise<NotificationPermission> => {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.getPermission();
  };

  scheduleNotification = async (notification: ScheduledNotification): Promise<void> => {
    this.scheduled.set(notification.id, notification);
  };

  listScheduled = async (): Promise<ScheduledNotification[]> => [...this.scheduled.values()];

  cancelNotification = async (id: string): Promise<void> => void this.scheduled.delete(id);

  openSettings = async (): Promise<void> => {};
}
