import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column } from '@/components/ui/Layout';
import { RETAINED_REVISION_COUNT } from '@/lib/api/schemas';
import { overwriteOnlineBackup } from '@/lib/features/system/backup/createBackup';
import { useBackupAction } from './useBackupAction';

/** The two resolutions of an upload whose base revision is no longer the newest. */
export function ConflictActions({ recoveryCode }: { recoveryCode: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const overwrite = useBackupAction('The online copy was not replaced.', (context) =>
    overwriteOnlineBackup(context, recoveryCode),
  );

  function confirmOverwrite(): void {
    setIsConfirming(false);
    overwrite.mutate();
  }

  return (
    <Column gap="sm">
      <Button label="Look at the online copy" onPress={() => router.push('/restore')} />
      <Button
        label="Keep this phone’s work"
        variant="secondary"
        isBusy={overwrite.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Replace the online copy?"
          message={`This phone’s work becomes the newest backup. The other phone’s can be restored only while it is among the last ${RETAINED_REVISION_COUNT}.`}
          confirmLabel="Replace online copy"
          onConfirm={confirmOverwrite}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
