import { getPermissionsAsync } from 'expo-notifications';
import { nativeNotifications } from '@/lib/services/native/nativeNotifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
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
