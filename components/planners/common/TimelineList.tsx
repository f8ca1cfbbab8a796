import { memo, useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { Deferred } from '@/components/ui/Deferred';
import { useSharedStructure } from '@/components/ui/useSharedStructure';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { getKeys } from '@/lib/core/records';
import { getUnitLabel } from '@/lib/display/units';
import {
  formatTimelineHour,
  formatTimelineRow,
  type TimelineEntry,
  type TimelineRowTexts,
} from '@/lib/features/planners/common/timelineEntry';
import { OverrideSheet } from './OverrideSheet';
import { PlanOverrideField } from './PlanOverrideField';
import { PlanScheduleSection } from './PlanScheduleSection';
import { ScheduleRow, ScheduleText } from './ScheduleRow';
import type { WizardProps } from './wizard';

interface TimelineRowProps {
  row: TimelineRowTexts;
  onSelect: (entryId: string) => void;
}

const TimelineRow = memo(function TimelineRow({ row, onSelect }: TimelineRowProps): ReactElement {
  const { id, actions, conditions, isMilestone, isEditable, ...rowProps } = row;
  return (
    <ScheduleRow {...rowProps} onPress={isEditable ? () => onSelect(id) : undefined}>
      {actions.map(({ title, detail }) => (
        <ScheduleText key={title} title={title} detail={detail} isRoutine={!isMilestone} />
      ))}
      <ScheduleText detail={conditions} />
    </ScheduleRow>
  );
});

interface TimelineListProps extends WizardProps {
  /** The clock time of hour 0. */
  originAt: string | null;
  /** Called after the keystroke's own render. Returns no entry while the plan has no result. */
  buildEntries: () => readonly TimelineEntry[];
}

interface TimelineRowsProps extends Omit<TimelineListProps, 'wizard'> {
  onSelect: (entry: TimelineEntry | null) => void;
}

function TimelineRows({ buildEntries, originAt, onSelect }: TimelineRowsProps): ReactElement | null {
  const entries = buildEntries();
  // Most edits change few rows. The others keep their identity, and skip rendering.
  const rows = useSharedStructure(entries.map((entry) => formatTimelineRow(entry, originAt)));
  const selectEntry = useStableCallback((entryId: string) =>
    onSelect(entries.find(({ id }) => id === entryId) ?? null),
  );
  if (entries.length === 0) return null;
  return (
    <PlanScheduleSection title="Hour by hour" caption={`${getUnitLabel('Nm³/min')} · tap to change`}>
      {rows.map((row) => (
        <TimelineRow key={row.id} row={row} onSelect={selectEntry} />
      ))}
    </PlanScheduleSection>
  );
}

/** The hours of a plan. An hour opens its set points, which can be overridden. */
export function TimelineList({ wizard, buildEntries, originAt }: TimelineListProps): ReactElement {
  const [selection, setSelection] = useState<TimelineEntry | null>(null);
  const selectedEntry = selection && buildEntries().find((entry) => entry.id === selection.id);
  return (
    <>
      <Deferred>
        <TimelineRows buildEntries={buildEntries} originAt={originAt} onSelect={setSelection} />
      </Deferred>
      {selection && (
        <OverrideSheet
          wizard={wizard}
          title={
            selection.hour === null
              ? selection.actions[0].title
              : `Hour ${formatTimelineHour(selection.timeH)}`
          }
          onClose={() => setSelection(null)}
        >
          <FieldGrid>
            {getKeys(selection.setPoints).map((quantity) => (
              <PlanOverrideField
                key={quantity}
                wizard={wizard}
                quantity={quantity}
                target={selection.hour}
                result={selectedEntry?.setPoints[quantity]}
              />
            ))}
          </FieldGrid>
          <ScheduleText detail={selectedEntry?.conditions} />
        </OverrideSheet>
      )}
    </>
  );
}
