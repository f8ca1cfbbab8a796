import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/components/ui/ServicesContext';
import { useAppStateChange } from '@/components/ui/useAppStateChange';
import type { NotificationPermission } from '@/lib/services/deviceServices';

interface PermissionState {
  /** The permission, or undefined while it loads. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on return from the phone's settings, where the user can change it. */
export function useNotificationPermission(): PermissionState {
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  useAppStateChange(() => void refetch());

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
