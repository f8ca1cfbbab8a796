import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/ToastProvider';
import { deleteOnlineBackup } from '@/lib/features/system/backup/createBackup';
import { useBackupAction } from './useBackupAction';

export function DeleteBackupRow({ recoveryCode }: { recoveryCode: string }): ReactElement {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useBackupAction('The deletion did not finish.', async (context) => {
    await deleteOnlineBackup(context, recoveryCode);
    showToast({ text: 'Online copy deleted' });
  });

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.mutate();
  }

  return (
    <>
      <ListRow
        icon={Trash}
        iconTone="red"
        title="Delete the online copy"
        subtitle="Your work stays on this phone"
        trailing={deletion.isPending && <ActivityIndicator aria-label="Deleting" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete the online copy?"
          message="Every online backup with this recovery code is deleted for good, and automatic backup stops. Your work on this phone and your backup files stay."
          confirmLabel="Delete online copy"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
