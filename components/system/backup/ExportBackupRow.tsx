import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/components/ui/ServicesContext';
import { createBackupFile } from '@/lib/features/system/backup/createBackup';
import { createFileName } from '@/lib/reports/report';
import { useBackupAction } from './useBackupAction';

/** Saves a backup file where the user chooses. `onExport` is not called when the user cancels. */
export function ExportBackupRow({ onExport }: { onExport?: () => void }): ReactElement {
  const { files } = useServices();
  const { mutate: exportFile, isPending } = useBackupAction('The file was not exported.', async (context) => {
    const fileName = createFileName('Backup', new Date(), 'ironstave');
    const archive = await createBackupFile(context);
    const file = await files.createFile(fileName, 'application/octet-stream', archive);
    if (await files.saveFile(file)) onExport?.();
  });
  return (
    <ListRow
      icon={FileLock}
      title="Export a backup file"
      subtitle="Opens only with your recovery code"
      trailing={isPending && <ActivityIndicator aria-label="Exporting" />}
      onPress={isPending ? undefined : exportFile}
    />
  );
}
