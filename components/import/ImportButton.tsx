import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ImportTarget } from '@/lib/import/importTarget';
import { useImportRequest } from './ImportProvider';

export interface ImportButtonProps {
  /** Names what is filled, such as "Sinter blend". */
  title: string;
  /** `text` suits the heading of a `Section`, and `row` stands on its own. Default `text`. */
  variant?: 'text' | 'row';
}

export function ImportButton({
  title,
  variant = 'text',
  createTarget,
}: ImportButtonProps & { createTarget: () => ImportTarget }): ReactElement {
  const { openImport } = useImportRequest();
  const startImport = (): void => openImport(createTarget());
  if (variant === 'text')
    return <TextButton label="Import" accessibilityLabel={`Import ${title}`} onPress={startImport} />;
  return (
    <ListCard>
      <ListRow
        icon={FileInput}
        title="Import from a file"
        subtitle="Spreadsheet, PDF, Word or a pasted table"
        onPress={startImport}
      />
    </ListCard>
  );
}
