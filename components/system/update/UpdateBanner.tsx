import { useQuery } from '@tanstack/react-query';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useEffect, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useApi } from '@/components/system/requests/requestHooks';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import { classifyUpdate } from '@/lib/features/system/update/classifyUpdate';

const CHECK_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** Shows nothing when the app is current or the check fails. */
export function UpdateBanner(): ReactElement | null {
  const { appVersion, network } = useServices();
  const api = useApi();
  const showToast = useToast();
  const { data: versionInfo, refetch } = useQuery({
    queryKey: ['versionInfo'],
    queryFn: () => api.getVersionInfo(),
    refetchInterval: CHECK_INTERVAL_MS,
  });
  useEffect(() => network.onReconnect(() => void refetch()), [network, refetch]);

  if (!versionInfo) return null;
  const update = classifyUpdate(appVersion, versionInfo);
  if (update === 'none') return null;

  function openStore(url: string): void {
    Linking.openURL(url).catch(() => showToast({ text: 'Open your app store and search for Ironstave.' }));
  }
  const storeUrl = Platform.OS === 'ios' ? versionInfo.storeUrls.ios : versionInfo.storeUrls.android;
  const action = storeUrl ? { label: 'Update', onPress: () => openStore(storeUrl) } : undefined;

  return update === 'required' ? (
    <Notice
      tone="amber"
      title="Update Ironstave now"
      text={`Version ${appVersion} is no longer supported, so backup and purchases may fail. Every offline tool still works.`}
      action={action}
    />
  ) : (
    <Notice
      tone="info"
      icon={CircleArrowUp}
      title={`Version ${versionInfo.latest} is available`}
      text={`You have ${appVersion}.`}
      action={action}
    />
  );
}
