import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useQueuedRequest } from '@/components/requests/useQueuedRequests';
import { Notice } from '@/components/ui/Notice';
import { BACKUP_REQUEST_ID } from '@/lib/backup/createBackup';

/** Reports on Home that a backup has failed permanently, which also stops automatic backup. */
export function BackupAlert(): ReactElement | null {
  const request = useQueuedRequest(BACKUP_REQUEST_ID);
  if (!request || request.nextAttemptAt) return null;
  return (
    <Notice
      tone="amber"
      icon={CloudOff}
      title="Backup has stopped"
      text="Your latest work is only on this phone."
      action={{ label: 'Review', accessibilityLabel: 'Review backup', onPress: () => router.push('/backup') }}
    />
  );
}
