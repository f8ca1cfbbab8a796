import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { DrawingView } from '@/components/charts/DrawingView';
import { useShareSpreadsheet } from '@/components/import/useShareSpreadsheet';
import { useTableReader } from '@/components/import/useTableReader';
import { usePremium } from '@/components/system/premium/usePremium';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import {
  parseRoundFile,
  ROUND_IMPORT_LIMITS,
  type RoundTable,
} from '@/lib/features/operations/cooling/detectRoundTables';
import type { RoundImport } from '@/lib/features/operations/cooling/roundImport';
import { buildRoundTemplate } from '@/lib/features/operations/cooling/roundImportSchema';
import { IMPORT_DRAWING } from '@/lib/import/importDrawing';
import { describeLimits, IMPORT_FAILURES } from '@/lib/import/importFailure';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { ChoiceField } from './ChoiceField';
import { RoundImportPreview } from './RoundImportPreview';

const FAILURES = {
  ...IMPORT_FAILURES,
  ...describeLimits(ROUND_IMPORT_LIMITS, 'Import it a year at a time.'),
};

interface RoundImportFlowProps {
  roundImport: RoundImport;
  furnace: Furnace;
  /** The controls at the top of the preview. */
  options?: ReactNode;
}

/** Takes a pasted table or, with Premium, a file, and then previews it. */
export function RoundImportFlow({ roundImport, furnace, options }: RoundImportFlowProps): ReactElement {
  const { isPremium } = usePremium();
  const { shareSpreadsheet } = useShareSpreadsheet();
  const { schema, mainChannels } = roundImport;
  const reader = useTableReader<RoundTable>((bytes, fileName, onProgress) =>
    parseRoundFile(schema, bytes, fileName, onProgress),
  );
  const { state } = reader;

  if (state.status === 'read') {
    const { tables, tableIndex, fileName } = state;
    return (
      <RoundImportPreview
        key={tableIndex}
        roundImport={roundImport}
        table={tables[tableIndex]}
        fileName={fileName}
        timeZone={furnace.timeZone}
      >
        {tables.length > 1 && (
          <ChoiceField
            label={`One of ${tables.length} tables is imported at a time`}
            choices={tables.map(({ name }, value) => ({
              value,
              label: name === fileName ? `Table ${value + 1}` : name,
            }))}
            value={tableIndex}
            onChange={reader.selectTable}
          />
        )}
        {options}
      </RoundImportPreview>
    );
  }

  const sourceActions = (
    <>
      <Button label="Paste a table" icon={ClipboardPaste} onPress={reader.pasteTable} />
      <Button
        label={isPremium ? 'Choose a file' : 'Choose a file, with Premium'}
        icon={isPremium ? FolderOpen : Lock}
        variant="secondary"
        onPress={isPremium ? reader.chooseFile : () => router.push('/premium')}
      />
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          title="Get the template"
          subtitle={`A spreadsheet with a row for each ${schema.itemLabel}`}
          onPress={() =>
            shareSpreadsheet({
              title: `${furnace.name} round`,
              sheets: [buildRoundTemplate(schema, mainChannels)],
            })
          }
        />
      </ListCard>
    </>
  );
  return (
    <Screen title="Import" subtitle={furnace.name} contentKey={state.status}>
      {state.status === 'idle' && (
        <EmptyState
          illustration={<DrawingView drawing={IMPORT_DRAWING} />}
          title="Import readings"
          message={`A row for each ${schema.itemLabel}, or a log with a date and a column for each sensor. You check it before anything is saved.`}
        >
          {sourceActions}
        </EmptyState>
      )}
      {state.status === 'reading' && (
        <EmptyState title="Reading the table" message={state.progress.message}>
          <ProgressBar label="Reading the table" fraction={state.progress.fraction} />
          <Button label="Cancel" variant="secondary" onPress={reader.resetReader} />
        </EmptyState>
      )}
      {state.status === 'failed' && (
        <EmptyState icon={FileX} tone="amber" {...FAILURES[state.failure]}>
          {sourceActions}
        </EmptyState>
      )}
    </Screen>
  );
}
