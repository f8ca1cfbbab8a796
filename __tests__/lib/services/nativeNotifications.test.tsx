import { getNotificationChannelAsync, getPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';
import { nativeNotifications } from '@/lib/services/native/nativeNotifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  AndroidImportance: { DEFAULT: 5 },
}));

it.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('reports the permission response %j as %s', async (response, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await nativeNotifications.getPermission()).toBe(expectedPermission);
});

it.each([
  [6, true, 'granted'],
  [6, false, 'inexact'],
  [2, true, 'muted'],
])(
  'reports Android channel importance %d with exact alarms %s as %s',
  async (importance, isExact, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    getNotificationChannelAsync.mockResolvedValue({ importance });
    canScheduleExactAlarms.mockResolvedValue(isExact);

    expect(await nativeNotifications.getPermission()).toBe(expectedPermission);
  },
);
