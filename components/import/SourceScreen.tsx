import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { DrawingView } from '@/components/charts/DrawingView';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { buildTemplate } from '@/lib/import/buildTemplate';
import { IMPORT_DRAWING } from '@/lib/import/importDrawing';
import { IMPORT_FAILURES } from '@/lib/import/importFailure';
import type { ImportTarget } from '@/lib/import/importTarget';
import { useShareSpreadsheet } from './useShareSpreadsheet';
import type { TableReader } from './useTableReader';

interface SourceScreenProps {
  target: ImportTarget;
  reader: TableReader<unknown>;
}

const START_TITLES = { blend: 'Import a laboratory report', form: 'Import a data sheet' };

function SourceActions({ target, reader }: SourceScreenProps): ReactElement {
  const { shareSpreadsheet, isSharing } = useShareSpreadsheet();

  function shareTemplate(): void {
    if (!isSharing) shareSpreadsheet({ title: target.title, sheets: [buildTemplate(target)] });
  }

  return (
    <>
      <Button label="Choose a file" icon={FolderOpen} onPress={reader.chooseFile} />
      <Button label="Paste a table" icon={ClipboardPaste} variant="secondary" onPress={reader.pasteTable} />
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          title="Get the template"
          subtitle={isSharing ? 'Preparing the spreadsheet' : 'A spreadsheet of your current values'}
          onPress={shareTemplate}
        />
      </ListCard>
    </>
  );
}

/** The first step of an import: the choice of file, the progress of reading it, or why it failed. */
export function SourceScreen({ target, reader }: SourceScreenProps): ReactElement {
  const { state } = reader;
  const fileName = state.status === 'idle' ? undefined : state.fileName;
  return (
    <Screen title="Import" subtitle={fileName ?? target.title} contentKey={state.status}>
      {state.status === 'idle' && (
        <EmptyState
          illustration={<DrawingView drawing={IMPORT_DRAWING} />}
          title={START_TITLES[target.kind]}
          message="Excel, CSV, PDF or Word, read on this phone. You check each value before anything changes."
        >
          <SourceActions target={target} reader={reader} />
        </EmptyState>
      )}
      {state.status === 'reading' && (
        <EmptyState
          illustration={<DrawingView drawing={IMPORT_DRAWING} />}
          title="Reading the file"
          message={state.progress.message}
        >
          <ProgressBar label="Reading the file" fraction={state.progress.fraction} />
          <Button label="Cancel" variant="secondary" onPress={reader.resetReader} />
        </EmptyState>
      )}
      {state.status === 'failed' && (
        <EmptyState icon={FileX} tone="amber" {...IMPORT_FAILURES[state.failure]}>
          <SourceActions target={target} reader={reader} />
        </EmptyState>
      )}
    </Screen>
  );
}
