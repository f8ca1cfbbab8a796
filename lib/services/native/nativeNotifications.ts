import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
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

/** Android 13 reports the status "denied" before it has shown its prompt. */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return !granted && canAskAgain ? 'undetermined' : status;
}

export const nativeNotifications: NotificationService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async scheduleNotification({ id, title, body, at }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },

  cancelAllNotifications: () => Notifications.cancelAllScheduledNotificationsAsync(),
  openSettings: () => Linking.openSettings(),
};
