import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/components/ui/ServicesContext';
import { useNotificationPermission } from './useNotificationPermission';

/** Warns that enabled alerts cannot be delivered. It renders nothing while the permission is granted. */
export function AlertPermissionNotice(): ReactElement | null {
  const { notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      tone="amber"
      icon={BellOff}
      title="No alert will sound"
      text="This phone does not allow notifications from Ironstave."
      action={
        permission === 'denied'
          ? { label: 'Open settings', onPress: () => void notifications.openSettings() }
          : { label: 'Allow', onPress: () => void requestPermission() }
      }
    />
  );
}
