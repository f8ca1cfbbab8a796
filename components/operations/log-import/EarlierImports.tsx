import { useState, type ReactElement } from 'react';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatDateTime } from '@/lib/display/formatDate';
import { describeCounts, formatDayRange } from '@/lib/features/operations/log-import/summarizeLog';
import { listLogImports, type LogImport } from '@/lib/storage/tables/operations/logImports';
import { useImportUndo } from './useImportUndo';

/** Lists the imports of a furnace, each of which can still be undone. */
export function EarlierImports({ furnaceId }: { furnaceId: string }): ReactElement | null {
  const { data } = useDatabaseQuery(['logImports', furnaceId], (connection) =>
    listLogImports(connection, furnaceId),
  );
  const undoImport = useImportUndo();
  const [undoneImport, setUndoneImport] = useState<LogImport | null>(null);
  if (!data || data.records.length === 0) return null;

  function confirmUndo(logImport: LogImport): void {
    setUndoneImport(null);
    void undoImport(logImport);
  }

  return (
    <Section title="Earlier imports">
      <ListCard>
        {data.records.map((logImport) => (
          <ListRow
            key={logImport.id}
            title={logImport.fileName}
            subtitle={`${describeCounts(logImport.counts)}, ${formatDayRange(logImport)}\nImported ${formatDateTime(logImport.createdAt)}`}
            trailing={
              <TextButton
                label="Undo"
                accessibilityLabel={`Undo ${logImport.fileName}`}
                onPress={() => setUndoneImport(logImport)}
              />
            }
          />
        ))}
      </ListCard>
      {undoneImport && (
        <ConfirmSheet
          title="Undo this import?"
          message={`This removes what “${undoneImport.fileName}” added: ${describeCounts(undoneImport.counts)}, with any correction that you have made to those values. Your other entries stay.`}
          confirmLabel="Undo the import"
          onConfirm={() => confirmUndo(undoneImport)}
          onClose={() => setUndoneImport(null)}
        />
      )}
    </Section>
  );
}
