import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';

/** Opens the log import of a furnace. It is a row of a `ListCard`. */
export function LogImportRow({ furnaceId }: { furnaceId: string }): ReactElement {
  return (
    <ListRow
      icon={FileInput}
      title="Import a log"
      subtitle="Analyses, casts, ladle weights or days from a file"
      onPress={() => router.push(`/furnace/${furnaceId}/log-import`)}
    />
  );
}
