import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { NoteField } from '@/components/forms/NoteField';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useShiftCalendar } from '@/components/operations/shifts/shiftQueries';
import { ShiftTimesSheet } from '@/components/operations/shifts/ShiftTimesSheet';
import { useReportPreview } from '@/components/reports/ReportProvider';
import { useShareText } from '@/components/reports/useShareText';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/components/ui/useNow';
import { MS_PER_MINUTE } from '@/lib/core/constants';
import { buildHandoverReport } from '@/lib/features/operations/handover/buildHandoverReport';
import { readShiftRecords } from '@/lib/features/operations/handover/readShiftRecords';
import { summarizeShift, type ShiftSummary } from '@/lib/features/operations/handover/summarizeShift';
import { findShift, type ShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import { renderReportText } from '@/lib/reports/renderReportText';
import { selectShiftNote } from '@/lib/storage/tables/operations/shiftNotes';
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
  const noteSource = selectShiftNote({ ...storedNote, text: '' });
  const note = useRecord(noteSource).data ?? storedNote;
  const updateNote = useRecordUpdate(noteSource);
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
      {otherNotes.map(({ id, text }) => (
        <Notice key={id} tone="neutral" title="Another note for this shift" text={text} />
      ))}
    </Screen>
  );
}

function ShiftBrowser({ furnaceBurden, calendar }: FurnaceProps & { calendar: ShiftCalendar }): ReactElement {
  const { furnace } = furnaceBurden;
  const nowMs = useNow();

  const [selectedMs, setSelectedMs] = useState(nowMs - HANDOVER_PERIOD_MS);
  const [openSheet, setOpenSheet] = useState<'options' | 'times' | null>(null);
  const shift = findShift(calendar, selectedMs);
  const query = useDatabaseQuery(['shiftRecords', furnace, shift], (connection) =>
    readShiftRecords(connection, furnace, shift),
  );
  const toolbar = (
    <ShiftSelector shift={shift} onSelect={setSelectedMs} onOpenOptions={() => setOpenSheet('options')} />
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
      {openSheet === 'options' && (
        <ShiftOptionsSheet
          shift={shift}
          onSelect={setSelectedMs}
          onEditTimes={() => setOpenSheet('times')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'times' && (
        <ShiftTimesSheet furnaceId={furnace.id} calendar={calendar} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

export function HandoverScreen({ furnaceBurden }: FurnaceProps): ReactElement {
  const query = useShiftCalendar(furnaceBurden.furnace);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(calendar) => <ShiftBrowser furnaceBurden={furnaceBurden} calendar={calendar} />}
    </QueryScreen>
  );
}
