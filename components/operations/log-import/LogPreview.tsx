import { useState, type ReactElement } from 'react';
import { ApplyFooter, describeOpenQuestions } from '@/components/import/ApplyFooter';
import type { PreviewSource } from '@/components/import/ImportFlow';
import { ImportQuestionCard } from '@/components/import/ImportQuestionCard';
import { ProgressState } from '@/components/import/ProgressState';
import { SourceCard } from '@/components/import/SourceCard';
import { useReadingChoices } from '@/components/import/useReadingChoices';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/components/ui/ServicesContext';
import { sumBy } from '@/lib/core/arithmetic';
import { formatCount } from '@/lib/display/formatNumber';
import type { LogTable } from '@/lib/features/operations/log-import/detectLogTables';
import type { LogContext } from '@/lib/features/operations/log-import/logEntries';
import { LOG_FIELDS, type LogKind } from '@/lib/features/operations/log-import/logFields';
import { isAnswered } from '@/lib/import/columnMapping';
import { LogCheckResults } from './LogCheckResults';
import { LogImportedScreen } from './LogImportedScreen';
import { LogKindRow } from './LogKindRow';
import { useLogCheck } from './useLogCheck';
import { useLogSave } from './useLogSave';

interface LogPreviewProps extends Omit<LogContext, 'nowMs'> {
  source: PreviewSource<LogTable>;
}

interface LogCheckScreenProps {
  source: PreviewSource<LogTable>;
  context: LogContext;
  kind: LogKind;
  onKindChange: (kind: LogKind) => void;
}

function listHeadings({ kind, columnsByKind }: LogTable): string[] {
  return columnsByKind[kind].filter(({ keys }) => keys.length > 0).map(({ label }) => label);
}

function LogCheckScreen({ source, context, kind, onKindChange }: LogCheckScreenProps): ReactElement {
  const { tables, tableIndex } = source;
  const table = tables[tableIndex];
  const { haptics } = useServices();
  const editor = useReadingChoices(LOG_FIELDS[kind], table.columnsByKind[kind], source.savedMappings);
  const { check, progress } = useLogCheck(table, kind, context, editor.choices);
  const { state, saveEntries, resetSave } = useLogSave(context, source.fileName);
  const subtitle = `${context.furnace.name} log`;

  if (state.status === 'saved') {
    return (
      <LogImportedScreen
        subtitle={subtitle}
        logImport={state.logImport}
        onNextTable={tableIndex + 1 < tables.length ? () => source.selectTable(tableIndex + 1) : undefined}
        onNextFile={source.closeFile}
        onUndone={resetSave}
      />
    );
  }
  if (state.status === 'saving' || !check) {
    return (
      <Screen title="Import" subtitle={source.fileName}>
        {state.status === 'saving' ? (
          <ProgressState title="Adding to the log" progress={state.progress} onCancel={resetSave} />
        ) : (
          <ProgressState title="Reading the file" progress={progress} onCancel={source.closeFile} />
        )}
      </Screen>
    );
  }

  const { reading, counts } = check;
  const { answers } = editor.choices;
  const isChecking = check.choices !== editor.choices;
  const openCount = reading.questions.filter((question) => !isAnswered(question, answers)).length;
  const addedCount = counts ? sumBy(Object.values(counts.added), (count) => count) : 0;

  function describeBlocker(): string | null {
    if (openCount > 0) return describeOpenQuestions(openCount);
    if (isChecking) return 'Checking the rows again.';
    if (addedCount > 0) return null;
    return counts?.knownCount
      ? 'Everything in this file is already in the log.'
      : 'There is nothing to import.';
  }

  async function importEntries(): Promise<void> {
    if (!(await saveEntries(reading))) return;
    editor.saveMapping();
    haptics.playFeedback('success');
  }

  return (
    <Screen
      title="Check the import"
      subtitle={subtitle}
      footer={
        <ApplyFooter
          verb="Import"
          itemsText={formatCount(addedCount, 'entry', 'entries')}
          blocker={describeBlocker()}
          onPress={() => void importEntries()}
        />
      }
    >
      {state.status === 'failed' && <Notice tone="red" title="Nothing was imported" text={state.message} />}
      {reading.questions.map((question) => (
        <ImportQuestionCard
          key={question.id}
          question={question}
          answers={answers}
          onAnswer={editor.answerQuestion}
        />
      ))}
      <SourceCard
        source={source}
        listRowNames={listHeadings}
        columnsTitle="Columns"
        columns={reading.columns}
        definitions={LOG_FIELDS[kind]}
        editor={editor}
      >
        <LogKindRow kind={kind} onChange={onKindChange} />
      </SourceCard>
      {isChecking && <ProgressBar label="Checking the rows" fraction={progress.fraction} />}
      {!isChecking && openCount === 0 && (
        <LogCheckResults check={check} timeZone={context.calendar.timeZone} />
      )}
    </Screen>
  );
}

/** The second step of a log import: the check of one table, then its import, then Undo or Done. */
export function LogPreview({ furnace, calendar, source }: LogPreviewProps): ReactElement {
  const [kind, setKind] = useState(source.tables[source.tableIndex].kind);
  // It is fixed for the file, so that a refreshed query does not read 100,000 rows again.
  const [context] = useState(() => ({ furnace, calendar, nowMs: Date.now() }));
  return <LogCheckScreen key={kind} source={source} context={context} kind={kind} onKindChange={setKind} />;
}
