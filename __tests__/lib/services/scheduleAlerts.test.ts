import { FakeNotifications } from '@/dev/fakes/FakeNotifications';
import { replaceScheduledAlerts } from '@/lib/services/scheduleAlerts';

const NOW_MS = Date.UTC(2027, 2, 10, 12);
const createAlert = (id, minutes) => ({ id, title: id, body: '', atMs: NOW_MS + minutes * 60_000 });
let notifications;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  notifications = new FakeNotifications();
  await replaceScheduledAlerts(notifications, [createAlert('red', 10)]);
});

afterEach(() => jest.useRealTimers());

it('retains an overdue notification whose alert still holds', async () => {
  jest.setSystemTime(NOW_MS + 20 * 60_000);

  await replaceScheduledAlerts(notifications, [createAlert('red', 10)]);

  expect([...notifications.scheduled.keys()]).toEqual(['red']);
});

it('cancels a superseded notification', async () => {
  await replaceScheduledAlerts(notifications, [createAlert('amber', 30)]);

  expect([...notifications.scheduled.keys()]).toEqual(['amber']);
});

it('cancels nothing when scheduling fails', async () => {
  notifications.scheduleNotification = () => Promise.reject(new Error('Scheduling failed.'));

  await Promise.allSettled([replaceScheduledAlerts(notifications, [createAlert('amber', 30)])]);

  expect([...notifications.scheduled.keys()]).toEqual(['red']);
});
