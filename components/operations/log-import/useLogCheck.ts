import { useEffect, useState } from 'react';
import { createProgressListener } from '@/components/import/createProgressListener';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import { useServices } from '@/components/ui/ServicesContext';
import type { LogTable } from '@/lib/features/operations/log-import/detectLogTables';
import type { LogContext } from '@/lib/features/operations/log-import/logEntries';
import type { LogKind } from '@/lib/features/operations/log-import/logFields';
import { countLogImport, type ImportCounts } from '@/lib/features/operations/log-import/logImports';
import { readLog, type LogReading } from '@/lib/features/operations/log-import/readLog';
import type { ReadProgress } from '@/lib/import/cells';
import type { ReadingChoices } from '@/lib/import/columnMapping';

export interface LogCheck {
  reading: LogReading;
  /** What the file adds, or null when the stored log could not be read. */
  counts: ImportCounts | null;
  /** What it was read with. */
  choices: ReadingChoices;
}

/**
 * Reads `table` and compares it with the stored log, again after each change of `choices`. The
 * earlier check stays until the next is done. Leaving the screen cancels it.
 */
export function useLogCheck(
  table: LogTable,
  kind: LogKind,
  context: LogContext,
  choices: ReadingChoices,
): { check: LogCheck | null; progress: ReadProgress } {
  const database = useDatabase();
  const { errorLog } = useServices();
  const [check, setCheck] = useState<LogCheck | null>(null);
  const [progress, setProgress] = useState<ReadProgress>({ fraction: 0, message: 'Checking the rows' });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const reportProgress = createProgressListener(signal, setProgress);

    async function runCheck(): Promise<void> {
      const reading = await readLog(table, kind, context, choices, reportProgress);
      await reportProgress({ fraction: 1, message: 'Comparing with the log' });
      const counts = await database
        .read((connection) => countLogImport(connection, context.furnace.id, reading))
        .catch(() => null);
      if (!signal.aborted) setCheck({ reading, counts, choices });
    }

    runCheck().catch((error: unknown) => signal.aborted || errorLog.reportError('import', error));
    return () => controller.abort();
  }, [table, kind, context, choices, database, errorLog]);

  return { check, progress };
}
