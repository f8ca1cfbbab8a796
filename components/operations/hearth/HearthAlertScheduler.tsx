import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import { useAppStateChange } from '@/components/ui/useAppStateChange';
import {
  readEnabledAlerts,
  replaceScheduledAlerts,
  type HearthAlert,
} from '@/lib/features/operations/hearth/hearthAlerts';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the scheduled notifications equal to the stored logs, so that any write reschedules them. */
export function HearthAlertScheduler(): null {
  const { notifications } = useServices();
  const showToast = useToast();
  const { permission } = useNotificationPermission();
  const { data: alerts, refetch } = useDatabaseQuery(['hearthAlerts'], readEnabledAlerts);
  // The scope runs one replacement at a time, so an older one cannot finish last.
  const { mutate: scheduleAlerts } = useMutation({
    scope: { id: 'hearthAlerts' },
    mutationFn: (nextAlerts: HearthAlert[]) => replaceScheduledAlerts(notifications, nextAlerts),
    onError: () => showToast({ text: 'Hearth alerts could not be set. Do not rely on them.' }),
  });

  // An autosave refreshes queries on a timer, which does not run once the app is in the background.
  useAppStateChange(
    () => void refetch().then(({ data }) => data && permission === 'granted' && scheduleAlerts(data)),
  );

  useEffect(() => {
    if (alerts && permission) scheduleAlerts(permission === 'granted' ? alerts : []);
  }, [alerts, permission, scheduleAlerts]);

  return null;
}
