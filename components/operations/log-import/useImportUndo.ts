import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { useToast } from '@/components/ui/ToastProvider';
import { undoLogImport } from '@/lib/features/operations/log-import/logImports';
import type { LogImport } from '@/lib/storage/tables/operations/logImports';

/** Returns a function that removes an import from the log, and resolves to whether it did. */
export function useImportUndo(): (logImport: LogImport) => Promise<boolean> {
  const writeDatabase = useDatabaseWrite();
  const showToast = useToast();
  return async ({ id }) => {
    const isUndone = await writeDatabase((connection) => undoLogImport(connection, id), id);
    if (isUndone) showToast({ text: 'Import undone. Its entries have left the log.' });
    return isUndone;
  };
}
