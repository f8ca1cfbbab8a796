import { useEffect, useRef, useState } from 'react';
import { createProgressListener } from '@/components/import/createProgressListener';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import { useInvalidateDatabaseQueries } from '@/components/storage/useDatabaseQuery';
import { useServices } from '@/components/ui/ServicesContext';
import type { LogContext, LogEntries } from '@/lib/features/operations/log-import/logEntries';
import { saveLogImport } from '@/lib/features/operations/log-import/logImports';
import type { ReadProgress } from '@/lib/import/cells';
import { describeStorageError } from '@/lib/storage/describeStorageError';
import type { LogImport } from '@/lib/storage/tables/operations/logImports';

type SaveState =
  | { status: 'idle' }
  | { status: 'saving'; progress: ReadProgress }
  | { status: 'failed'; message: string }
  | { status: 'saved'; logImport: LogImport };

interface LogSave {
  state: SaveState;
  /** Resolves to whether the entries were stored. */
  saveEntries: (entries: LogEntries) => Promise<boolean>;
  /** Cancels a save, or forgets its result. */
  resetSave: () => void;
}

/** Stores an import in one transaction. Cancel, a failure and leaving the screen all roll it back. */
export function useLogSave(context: LogContext, fileName: string): LogSave {
  const database = useDatabase();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const { errorLog } = useServices();
  const [state, setState] = useState<SaveState>({ status: 'idle' });
  const activeSave = useRef<AbortController | null>(null);
  useEffect(() => () => activeSave.current?.abort(), []);

  function resetSave(): void {
    activeSave.current?.abort();
    activeSave.current = null;
    setState({ status: 'idle' });
  }

  function saveEntries(entries: LogEntries): Promise<boolean> {
    // A second tap can arrive before the screen has changed.
    if (activeSave.current) return Promise.resolve(false);
    activeSave.current = new AbortController();
    const { signal } = activeSave.current;
    const reportProgress = createProgressListener(signal, (progress) =>
      setState({ status: 'saving', progress }),
    );
    return database
      .write((connection) => saveLogImport(connection, context, fileName, entries, reportProgress))
      .then(
        (logImport) => {
          setState({ status: 'saved', logImport });
          void invalidateQueries();
          return true;
        },
        (error: unknown) => {
          if (signal.aborted) return false;
          activeSave.current = null;
          errorLog.reportError('write', error);
          setState({ status: 'failed', message: describeStorageError(error) });
          return false;
        },
      );
  }

  return { state, saveEntries, resetSave };
}
