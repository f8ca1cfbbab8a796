import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { NoteField } from '@/components/forms/NoteField';
import { FindingSections } from '@/components/operations/daily-report/FindingSections';
import { SendButtons } from '@/components/operations/daily-report/SendButtons';
import type { CalendarProps } from '@/components/operations/shifts/CalendarRoute';
import { ShiftTimesSheet } from '@/components/operations/shifts/ShiftTimesSheet';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/components/ui/useNow';
import { MS_PER_MINUTE } from '@/lib/core/constants';
import { buildHandoverReport } from '@/lib/features/operations/handover/buildHandoverReport';
import { readShiftRecords } from '@/lib/features/operations/handover/readShiftRecords';
import { getDelaySection } from '@/lib/features/operations/handover/shiftLog';
import { summarizeShift, type ShiftSummary } from '@/lib/features/operations/handover/summarizeShift';
import { findShift } from '@/lib/features/operations/shifts/shifts';
import { renderReportText } from '@/lib/reports/renderReportText';
import type { Report } from '@/lib/reports/report';
import { selectShiftNote } from '@/lib/storage/tables/operations/shiftNotes';
import { ShiftOptionsSheet } from './ShiftOptionsSheet';
import { ShiftOverview } from './ShiftOverview';
import { ShiftSelector } from './ShiftSelector';
import { WatchList } from './WatchList';

const TITLE = 'Shift handover';
/** The time after a shift change during which the screen opens on the previous shift. */
const HANDOVER_PERIOD_MS = 30 * MS_PER_MINUTE;

function ShiftReport({
  summary,
  toolbar,
  children,
}: PropsWithChildren<{ summary: ShiftSummary; toolbar: ReactElement }>): ReactElement {
  const {
    notes: [storedNote, ...otherNotes],
    noteAuthors,
  } = summary.records;
  const noteSource = selectShiftNote({ ...storedNote, text: '' });
  const note = useRecord(noteSource).data ?? storedNote;
  const updateNote = useRecordUpdate(noteSource);
  const buildReport = (): Report => buildHandoverReport(summary, note.text);
  return (
    <Screen
      title={TITLE}
      subtitle={summary.furnaceName}
      toolbar={toolbar}
      footer={<SendButtons renderText={() => renderReportText(buildReport())} buildReport={buildReport} />}
    >
      <ResultPane>
        <ShiftOverview summary={summary} />
        <FindingSections
          sections={[getDelaySection(summary), ...summary.records.findings].filter(
            ({ items }) => items.length > 0,
          )}
        />
      </ResultPane>
      <WatchList furnaceId={summary.furnaceId} shift={summary.shift} items={summary.records.watchItems} />
      <NoteField
        label="Note for the next shift"
        placeholder="What to watch, what is pending"
        value={note.text}
        onChange={(text) => updateNote((current) => ({ ...current, text }))}
        isMultiline
      />
      {otherNotes.map(({ id, text }) => (
        <Notice
          key={id}
          tone="neutral"
          title={noteAuthors[id] ? `Note by ${noteAuthors[id]}` : 'Another note for this shift'}
          text={text}
        />
      ))}
      {children}
    </Screen>
  );
}

/** `children` end the screen. */
export function HandoverScreen({
  furnaceBurden,
  calendar,
  children,
}: PropsWithChildren<CalendarProps>): ReactElement {
  const { furnace } = furnaceBurden;
  const nowMs = useNow();

  const [selectedMs, setSelectedMs] = useState(nowMs - HANDOVER_PERIOD_MS);
  const [openSheet, setOpenSheet] = useState<'options' | 'times' | null>(null);
  const shift = findShift(calendar, selectedMs);
  const query = useDatabaseQuery(['shiftRecords', furnaceBurden, shift], (connection) =>
    readShiftRecords(connection, furnaceBurden, shift),
  );
  const { dataUpdatedAt, refetch } = query;
  // The findings, such as what is still descending, are written for the time at which they are read.
  const isOutdated = dataUpdatedAt > 0 && dataUpdatedAt < Math.min(nowMs, shift.endMs);
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);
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
            >
              {children}
            </ShiftReport>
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
