import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { updateBackupMeta, type BackupMeta } from '@/lib/storage/tables/system/backupMeta';
import { useBackupMeta, useRecoveryCode } from './backupQueries';
import { BackupStatusCard } from './BackupStatusCard';
import { DeleteBackupRow } from './DeleteBackupRow';
import { ExportBackupRow } from './ExportBackupRow';
import { RecoveryCodeCard } from './RecoveryCodeCard';

const TITLE = 'Backup and restore';

/** The Backup screen. It has no `QueryScreen`, so that Restore is reachable with unreadable metadata. */
export function BackupScreen(): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const { data: meta = null, isError, isPending } = useBackupMeta();
  const recoveryCode = useRecoveryCode();

  function patchMeta(patch: Partial<BackupMeta>): void {
    void writeDatabase((connection) => updateBackupMeta(connection, patch), JSON.stringify(patch));
  }

  if (isPending) {
    return (
      <Screen title={TITLE}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE}>
      {isError && <UnreadableNotice count={1} />}
      <BackupStatusCard meta={meta} recoveryCode={recoveryCode} />
      {meta && recoveryCode && (
        <RecoveryCodeCard
          recoveryCode={recoveryCode}
          isSaved={meta.isCodeSaved}
          onConfirmSaved={() => patchMeta({ isCodeSaved: true })}
        />
      )}
      {meta?.lastBackupAt && (
        <ListCard>
          <SwitchRow
            title="Automatic backup"
            subtitle="Sends changes when you open the app, and every 30 minutes of use"
            isChecked={meta.isAutomatic}
            onChange={(isAutomatic) => patchMeta({ isAutomatic })}
          />
        </ListCard>
      )}
      <ListCard>
        <ListRow
          icon={CloudDownload}
          title="Restore"
          subtitle="From the online copy or a backup file"
          onPress={() => router.push('/restore')}
        />
        <ExportBackupRow />
        <ListRow
          icon={Archive}
          title="Archive old logs"
          subtitle="Makes the backup smaller"
          onPress={() => router.push('/archive')}
        />
        {meta?.lastBackupAt && recoveryCode && <DeleteBackupRow recoveryCode={recoveryCode} />}
      </ListCard>
    </Screen>
  );
}
