import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { NoteField } from '@/components/forms/NoteField';
import { useAutosave } from '@/components/forms/useAutosave';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useShiftSettings } from '@/components/operations/shifts/useShiftSettings';
import { useReportPreview } from '@/components/reports/ReportProvider';
import { useShareText } from '@/components/reports/useShareText';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/components/ui/useNow';
import { MS_PER_MINUTE } from '@/lib/core/constants';
import { formatTime } from '@/lib/display/formatDate';
import { buildHandoverReport } from '@/lib/features/operations/handover/buildHandoverReport';
import { readShiftRecords } from '@/lib/features/operations/handover/readShiftRecords';
import { findShift } from '@/lib/features/operations/handover/shifts';
import { summarizeShift, type ShiftSummary } from '@/lib/features/operations/handover/summarizeShift';
import { renderReportText } from '@/lib/reports/renderReportText';
import { saveRecord } from '@/lib/storage/records';
import { SHIFT_NOTES_TABLE } from '@/lib/storage/tables/operations/shiftNotes';
import { saveShiftSettings, type ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';
import { ShiftOptionsSheet } from './ShiftOptionsSheet';
import { ShiftOverview } from './ShiftOverview';
import { ShiftSelector } from './ShiftSelector';

const TITLE = 'Shift handover';
/** For this long after a shift change, the screen opens on the shift that has just ended. */
const HANDOVER_PERIOD_MS = 30 * MS_PER_MINUTE;

function ShiftReport({ summary, toolbar }: { summary: ShiftSummary; toolbar: ReactElement }): ReactElement {
  const { openReport } = useReportPreview();
  const shareText = useShareText();
  const [storedNote, ...otherNotes] = summary.records.notes;
  const [note, updateNote] = useAutosave(storedNote, (connection, value) =>
    saveRecord(connection, SHIFT_NOTES_TABLE, value),
  );
  return (
    <Screen
      title={TITLE}
      subtitle={summary.furnaceName}
      toolbar={toolbar}
      footer={
        <>
          <Button
            label="Send text"
            icon={MessageSquareText}
            variant="secondary"
            shouldFill
            onPress={() => shareText(renderReportText(buildHandoverReport(summary, note.text)))}
          />
          <Button
            label="Open PDF"
            icon={FileText}
            shouldFill
            onPress={() => openReport(buildHandoverReport(summary, note.text))}
          />
        </>
      }
    >
      <ShiftOverview summary={summary} />
      <NoteField
        label="Note for the next shift"
        placeholder="What to watch, what is pending"
        value={note.text}
        onChange={(text) => updateNote((current) => ({ ...current, text }))}
        isMultiline
      />
      {otherNotes.map(({ id, shiftStart, text }) => (
        <Notice key={id} tone="neutral" title={`Note from ${formatTime(shiftStart)}`} text={text} />
      ))}
    </Screen>
  );
}

function ShiftBrowser({
  furnaceBurden,
  storedSettings,
}: FurnaceProps & { storedSettings: ShiftSettings }): ReactElement {
  const { furnace } = furnaceBurden;
  const nowMs = useNow();
  const [settings, updateSettings] = useAutosave(storedSettings, saveShiftSettings);
  const [selectedMs, setSelectedMs] = useState(nowMs - HANDOVER_PERIOD_MS);
  const [isEditingOptions, setIsEditingOptions] = useState(false);
  const shift = findShift(settings, selectedMs);
  const query = useDatabaseQuery(['shiftRecords', furnace, shift], (connection) =>
    readShiftRecords(connection, furnace, shift),
  );
  const toolbar = (
    <ShiftSelector shift={shift} onSelect={setSelectedMs} onOpenOptions={() => setIsEditingOptions(true)} />
  );

  return (
    <>
      {query.isPending ? (
        <Screen title={TITLE} subtitle={furnace.name} toolbar={toolbar}>
          <LoadingState />
        </Screen>
      ) : (
        <QueryScreen title={TITLE} query={query}>
          {(records) => (
            <ShiftReport
              key={records.notes[0].id}
              summary={summarizeShift(furnaceBurden, shift, records, nowMs)}
              toolbar={toolbar}
            />
          )}
        </QueryScreen>
      )}
      {isEditingOptions && (
        <ShiftOptionsSheet
          shift={shift}
          settings={settings}
          onSelect={setSelectedMs}
          onPatch={(patch) => updateSettings((current) => ({ ...current, ...patch }))}
          onClose={() => setIsEditingOptions(false)}
        />
      )}
    </>
  );
}

export function HandoverScreen({ furnaceBurden }: FurnaceProps): ReactElement {
  const query = useShiftSettings(furnaceBurden.furnace.id);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(settings) => <ShiftBrowser furnaceBurden={furnaceBurden} storedSettings={settings} />}
    </QueryScreen>
  );
}
