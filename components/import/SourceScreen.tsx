import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { PropsWithChildren, ReactElement } from 'react';
import { DrawingView } from '@/components/charts/DrawingView';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { IMPORT_DRAWING } from '@/lib/import/importDrawing';
import { IMPORT_FAILURES } from '@/lib/import/importFailure';
import type { SpreadsheetSheet } from '@/lib/import/writeSpreadsheet';
import { ProgressState } from './ProgressState';
import { useShareSpreadsheet } from './useShareSpreadsheet';
import type { TableReader } from './useTableReader';

/** What an import tells the user before it has a file. */
export interface SourceDescription {
  /** Names what is filled. */
  targetTitle: string;
  title: string;
  message: string;
  templateSummary: string;
  buildTemplateSheets: () => SpreadsheetSheet[];
  failures: typeof IMPORT_FAILURES;
}

interface SourceScreenProps {
  description: SourceDescription;
  reader: TableReader<unknown>;
}

function SourceActions({ description, reader }: SourceScreenProps): ReactElement {
  const { shareSpreadsheet, isSharing } = useShareSpreadsheet();

  function shareTemplate(): void {
    if (!isSharing)
      shareSpreadsheet({ title: description.targetTitle, sheets: description.buildTemplateSheets() });
  }

  return (
    <>
      <Button label="Choose a file" icon={FolderOpen} onPress={reader.chooseFile} />
      <Button label="Paste a table" icon={ClipboardPaste} variant="secondary" onPress={reader.pasteTable} />
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          title="Get the template"
          subtitle={isSharing ? 'Preparing the spreadsheet' : description.templateSummary}
          onPress={shareTemplate}
        />
      </ListCard>
    </>
  );
}

/**
 * The first step of an import: the choice of file, the progress of reading it, or why it failed.
 * `children` stand below the choice.
 */
export function SourceScreen({
  description,
  reader,
  children,
}: PropsWithChildren<SourceScreenProps>): ReactElement {
  const { state } = reader;
  const fileName = state.status === 'idle' ? undefined : state.fileName;
  return (
    <Screen title="Import" subtitle={fileName ?? description.targetTitle} contentKey={state.status}>
      {state.status === 'idle' && (
        <>
          <EmptyState
            illustration={<DrawingView drawing={IMPORT_DRAWING} />}
            title={description.title}
            message={description.message}
          >
            <SourceActions description={description} reader={reader} />
          </EmptyState>
          {children}
        </>
      )}
      {state.status === 'reading' && (
        <ProgressState title="Reading the file" progress={state.progress} onCancel={reader.resetReader} />
      )}
      {state.status === 'failed' && (
        <EmptyState icon={FileX} tone="amber" {...description.failures[state.failure]}>
          <SourceActions description={description} reader={reader} />
        </EmptyState>
      )}
    </Screen>
  );
}
