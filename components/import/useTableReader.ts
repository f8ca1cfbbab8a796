import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/components/ui/ServicesContext';
import { createFailure, type Result } from '@/lib/core/result';
import type { ProgressListener, ReadProgress } from '@/lib/import/cells';
import { isOverFileLimit, type ImportFailure, type ImportLimits } from '@/lib/import/importFailure';
import type { PickedFile } from '@/lib/services/deviceServices';
import { createProgressListener } from './createProgressListener';

export type ParseFile<Table> = (
  bytes: Uint8Array,
  fileName: string,
  onProgress: ProgressListener,
) => Promise<Result<Table[], ImportFailure>>;

type ReaderState<Table> =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; progress: ReadProgress }
  | { status: 'failed'; fileName?: string; failure: ImportFailure }
  | { status: 'read'; fileName: string; tables: Table[]; tableIndex: number };

export interface TableReader<Table> {
  state: ReaderState<Table>;
  chooseFile: () => void;
  pasteTable: () => void;
  selectTable: (tableIndex: number) => void;
  /** Cancels the read, or discards its result. */
  resetReader: () => void;
}

/** Reads a picked file or the clipboard with `parseFile`, yielding to the UI between steps. */
export function useTableReader<Table>(
  parseFile: ParseFile<Table>,
  limits?: ImportLimits,
): TableReader<Table> {
  const { files, clipboard } = useServices();
  const [state, setState] = useState<ReaderState<Table>>({ status: 'idle' });
  const activeRead = useRef<AbortController | null>(null);
  useEffect(() => () => activeRead.current?.abort(), []);

  async function readFile({ name: fileName, sizeBytes, readBytes }: PickedFile): Promise<void> {
    activeRead.current?.abort();
    activeRead.current = new AbortController();
    const { signal } = activeRead.current;

    const reportProgress = createProgressListener(signal, (progress) =>
      setState({ status: 'reading', fileName, progress }),
    );

    async function readTables(): ReturnType<ParseFile<Table>> {
      if (isOverFileLimit(sizeBytes, limits)) return createFailure('fileSizeLimit');
      await reportProgress({ fraction: 0.05, message: 'Opening the file' });
      return parseFile(await readBytes(), fileName, reportProgress);
    }

    const result = await readTables().catch(() => createFailure('unreadable'));
    if (signal.aborted) return;
    setState(
      result.isOk
        ? { status: 'read', fileName, tables: result.value, tableIndex: 0 }
        : { status: 'failed', fileName, failure: result.error },
    );
  }

  async function readClipboard(): Promise<PickedFile> {
    const bytes = new TextEncoder().encode(await clipboard.readText());
    return { name: 'Pasted table', sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  function startRead(getFile: () => Promise<PickedFile | null>): void {
    getFile().then(
      (file) => file && readFile(file),
      () => setState({ status: 'failed', failure: 'unavailable' }),
    );
  }

  function resetReader(): void {
    activeRead.current?.abort();
    setState({ status: 'idle' });
  }

  return {
    state,
    chooseFile: () => startRead(files.pickFile),
    pasteTable: () => startRead(readClipboard),
    selectTable: (tableIndex) =>
      setState((current) => (current.status === 'read' ? { ...current, tableIndex } : current)),
    resetReader,
  };
}
