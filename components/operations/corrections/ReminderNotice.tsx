import type { ReactElement } from 'react';
import { useNotificationPermission } from '@/components/operations/hearth/useNotificationPermission';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/components/ui/ServicesContext';

/** Offers to switch notifications on while the end of a temporary correction could not be announced. */
export function ReminderNotice(): ReactElement | null {
  const { notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== 'undetermined' && permission !== 'denied') return null;

  return (
    <Notice
      tone="info"
      text="Notifications are off, so the app can remind you of the end only while it is open."
      action={
        permission === 'denied'
          ? { label: 'Open settings', onPress: () => void notifications.openSettings('notifications') }
          : { label: 'Allow reminders', onPress: () => void requestPermission() }
      }
    />
  );
}
