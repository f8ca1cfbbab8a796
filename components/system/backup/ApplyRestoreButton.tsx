import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useToast } from '@/components/ui/ToastProvider';
import { formatDateTime } from '@/lib/display/formatDate';
import { applyRestore, type PreparedRestore } from '@/lib/features/system/backup/restoreBackup';
import { useLocalContents } from './backupQueries';
import { useBackupAction } from './useBackupAction';

/** Asks first, unless the phone holds no data. */
export function ApplyRestoreButton({ prepared }: { prepared: PreparedRestore }): ReactElement {
  const showToast = useToast();
  const localContents = useLocalContents();
  const [isConfirming, setIsConfirming] = useState(false);
  const restore = useBackupAction('Nothing was changed.', async (context) => {
    await applyRestore(context, prepared);
    showToast({ text: 'Your work is restored' });
  });
  const isPhoneEmpty =
    localContents && Object.values(localContents.recordCounts).every((count) => count === 0);

  function startRestore(): void {
    setIsConfirming(false);
    restore.mutate(undefined, { onSuccess: () => router.dismissTo('/') });
  }

  return (
    <>
      <Button
        label="Restore"
        shouldFill
        isBusy={restore.isPending || localContents === undefined}
        onPress={isPhoneEmpty ? startRestore : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Replace the work on this phone?"
          message={`All furnaces, logs, plans and projects on this phone are replaced by the backup of ${formatDateTime(prepared.createdAt)}. To keep them, export a backup file first.`}
          confirmLabel="Replace and restore"
          onConfirm={startRestore}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
