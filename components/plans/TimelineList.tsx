import { useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { getKeys } from '@/lib/engine/records';
import { formatTimeOfDay } from '@/lib/features/plans/planTime';
import { formatTimelineHour, hasOverride, type TimelineEntry } from '@/lib/features/plans/timelineEntry';
import { appendUnit, formatNumber } from '@/lib/inputs/formatNumber';
import { OverrideSheet } from './OverrideSheet';
import { PlanOverrideField } from './PlanOverrideField';
import { ScheduleRow, ScheduleText } from './ScheduleRow';
import { ScheduleSection } from './ScheduleSection';
import type { WizardProps } from './wizard';

interface TimelineRowProps {
  entry: TimelineEntry;
  /** The clock time of hour 0. */
  originAt: string | null;
  onSelect: (entry: TimelineEntry) => void;
}

function TimelineRow({ entry, originAt, onSelect }: TimelineRowProps): ReactElement {
  const isEditable = getKeys(entry.setPoints).length > 0;
  return (
    <ScheduleRow
      label={appendUnit(formatTimelineHour(entry.timeH), 'h')}
      clockTime={formatTimeOfDay(originAt, entry.timeH)}
      value={entry.blastNm3min === null ? undefined : formatNumber(entry.blastNm3min, 0)}
      isOverridden={hasOverride(entry)}
      onPress={isEditable ? () => onSelect(entry) : undefined}
    >
      {entry.actions.map(({ title, detail }) => (
        <ScheduleText key={title} title={title} detail={detail} isRoutine={!entry.isMilestone} />
      ))}
      <ScheduleText detail={entry.conditions} />
    </ScheduleRow>
  );
}

interface TimelineListProps extends WizardProps, Pick<TimelineRowProps, 'originAt'> {
  /** Empty while the plan has no result. */
  entries: readonly TimelineEntry[];
}

/** The hours of a plan. An hour opens its set points, which can be overridden. */
export function TimelineList({ wizard, entries, originAt }: TimelineListProps): ReactElement {
  const [selection, setSelection] = useState<TimelineEntry | null>(null);
  const selectedEntry = entries.find((entry) => entry.id === selection?.id);
  return (
    <>
      {entries.length > 0 && (
        <ScheduleSection title="Hour by hour" caption="Nm³/min · tap to change">
          {entries.map((entry) => (
            <TimelineRow key={entry.id} entry={entry} originAt={originAt} onSelect={setSelection} />
          ))}
        </ScheduleSection>
      )}
      {selection && (
        <OverrideSheet
          wizard={wizard}
          title={`Hour ${formatTimelineHour(selection.timeH)}`}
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
