import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import { useAppStateChange } from '@/components/ui/useAppStateChange';
import { readEnabledAlerts } from '@/lib/features/operations/hearth/hearthAlerts';
import { replaceScheduledAlerts, type Alert } from '@/lib/services/scheduleAlerts';
import type { DatabaseOperation } from '@/lib/storage/database';
import { useNotificationPermission } from './useNotificationPermission';

interface HearthAlertSchedulerProps {
  /** Reads the notifications of other tools. One scheduler sets them all, because it cancels every one that it does not know. */
  readReminders: DatabaseOperation<Alert[]>;
}

/** Keeps the scheduled notifications equal to the stored logs, so that any write reschedules them. */
export function HearthAlertScheduler({ readReminders }: HearthAlertSchedulerProps): null {
  const { notifications } = useServices();
  const showToast = useToast();
  const { permission } = useNotificationPermission();
  const isAllowed = permission === 'granted' || permission === 'inexact' || permission === 'muted';
  const { data: alerts, refetch } = useDatabaseQuery(['hearthAlerts'], async (connection) => [
    ...(await readEnabledAlerts(connection)),
    ...(await readReminders(connection)),
  ]);
  // The scope runs one replacement at a time, so an older one cannot finish last.
  const { mutate: scheduleAlerts } = useMutation({
    scope: { id: 'hearthAlerts' },
    mutationFn: (nextAlerts: Alert[]) => replaceScheduledAlerts(notifications, nextAlerts),
    onError: () => showToast({ text: 'Hearth alerts could not be set. Do not rely on them.' }),
  });

  // A write that is still running when the app leaves the foreground would not reach the effect below.
  useAppStateChange(() => void refetch().then(({ data }) => data && isAllowed && scheduleAlerts(data)));

  useEffect(() => {
    if (alerts && isAllowed) scheduleAlerts(alerts);
  }, [alerts, isAllowed, scheduleAlerts]);

  return null;
}
