import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { navigateBack } from '@/components/navigation/navigateBack';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { describeCounts, formatDayRange } from '@/lib/features/operations/log-import/summarizeLog';
import type { LogImport } from '@/lib/storage/tables/operations/logImports';
import { useImportUndo } from './useImportUndo';

interface LogImportedScreenProps {
  subtitle: string;
  logImport: LogImport;
  /** Goes on with another table of the same file, if it has one. */
  onNextTable?: () => void;
  onNextFile: () => void;
  onUndone: () => void;
}

export function LogImportedScreen({
  subtitle,
  logImport,
  onNextTable,
  onNextFile,
  onUndone,
}: LogImportedScreenProps): ReactElement {
  const undoImport = useImportUndo();

  async function undoThisImport(): Promise<void> {
    if (await undoImport(logImport)) onUndone();
  }

  return (
    <Screen
      title="Import"
      subtitle={subtitle}
      footer={
        <>
          <Button label="Undo" icon={Undo} variant="secondary" onPress={() => void undoThisImport()} />
          <Button label="Done" shouldFill onPress={navigateBack} />
        </>
      }
    >
      <EmptyState
        icon={CircleCheck}
        tone="green"
        title={`${describeCounts(logImport.counts)} imported`}
        message={`${formatDayRange(logImport)}. You can also undo this later, under Earlier imports.`}
      >
        {onNextTable && <Button label="Import the next sheet" variant="secondary" onPress={onNextTable} />}
        <Button label="Import another file" variant="secondary" onPress={onNextFile} />
      </EmptyState>
    </Screen>
  );
}
