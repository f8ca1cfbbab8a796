import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/components/ui/ServicesContext';
import { useNotificationPermission } from './useNotificationPermission';

/** Warns that enabled alerts cannot be delivered on time. It renders nothing while they can. */
export function AlertPermissionNotice(): ReactElement | null {
  const { notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  if (permission === 'inexact') {
    return (
      <Notice
        tone="amber"
        icon={BellOff}
        title="Alerts can be up to an hour late"
        text="Allow “Alarms & reminders” for Ironstave."
        action={{ label: 'Open settings', onPress: () => void notifications.openSettings('alarms') }}
      />
    );
  }
  return (
    <Notice
      tone="amber"
      icon={BellOff}
      title="No alert will sound"
      text={
        permission === 'muted'
          ? '“Hearth alerts” is silenced in this phone’s notification settings.'
          : 'This phone does not allow notifications from Ironstave.'
      }
      action={
        permission === 'undetermined'
          ? { label: 'Allow', onPress: () => void requestPermission() }
          : { label: 'Open settings', onPress: () => void notifications.openSettings('notifications') }
      }
    />
  );
}
