import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useQueuedRequest } from '@/components/system/requests/requestHooks';
import { Notice } from '@/components/ui/Notice';
import { BACKUP_REQUEST_ID } from '@/lib/features/system/backup/createBackup';
import { useBackupMeta } from './backupQueries';

/** Reports on Home a backup that the server has refused, or one whose recovery code is not yet saved. */
export function BackupAlert(): ReactElement | null {
  const request = useQueuedRequest(BACKUP_REQUEST_ID);
  const { data: meta } = useBackupMeta();
  const action = {
    label: 'Review',
    accessibilityLabel: 'Review backup',
    onPress: () => router.push('/backup'),
  };
  if (request?.nextAttemptAt === null || request?.failure === 'serverFull' || meta?.isOnlineCopyMissing) {
    return (
      <Notice
        tone="amber"
        icon={CloudOff}
        title="Backup has stopped"
        text="Your latest work is only on this phone."
        action={action}
      />
    );
  }
  if (meta && !meta.isCodeSaved) {
    return (
      <Notice
        tone="amber"
        icon={KeyRound}
        title="Save your recovery code"
        text="A new phone needs it to open your backup."
        action={action}
      />
    );
  }
  return null;
}
