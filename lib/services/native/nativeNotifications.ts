import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import type { NotificationPermission, NotificationService } from '@/lib/services/deviceServices';

const CHANNEL_ID = 'hearth-alerts';

// Without a handler, a notification that fires while the app is open is not presented.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission prompt only after a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Hearth alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 reports the status "denied" before it has shown its prompt.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  if (status !== 'granted') return 'denied';
  if (Platform.OS !== 'android') return 'granted';
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (channel && channel.importance < Notifications.AndroidImportance.DEFAULT) return 'muted';
  return (await canScheduleExactAlarms()) ? 'granted' : 'inexact';
}

export const nativeNotifications: NotificationService = {
  getPermission,

  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
    return getPermission();
  },

  async scheduleNotification({ id, title, body, at }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive', data: { atMs: at.getTime() } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      at: new Date(Number(content.data?.atMs)),
    }));
  },
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
  openSettings,
};
