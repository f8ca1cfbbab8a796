import { memo, type ReactElement } from 'react';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { NumberRow } from '@/components/forms/NumberRow';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { formatHeading, formatValue } from '@/lib/display/formatNumber';
import {
  countLogHours,
  logActualBlast,
  type ActualBlast,
} from '@/lib/features/planners/blow-in/blowInBaseline';
import { ACTUAL_BLAST_INPUT } from '@/lib/features/planners/blow-in/blowInInputs';
import { formatTimeOfDay } from '@/lib/features/planners/common/planTime';
import type { UpdateValue } from '@/lib/storage/recordSource';
import type { Baseline, BlowInPlan } from '@/lib/storage/tables/planners/plans';

interface ActualBlastListProps {
  baseline: Baseline;
  actualBlastNm3min: ActualBlast;
  nowMs: number;
  onUpdate: UpdateValue<BlowInPlan>;
}

interface HourRowProps extends Pick<ActualBlastListProps, 'baseline' | 'onUpdate'> {
  hour: number;
  value: number | null;
}

const HourRow = memo(function HourRow({ baseline, hour, value, onUpdate }: HourRowProps): ReactElement {
  const { lightUpAt, timeline } = baseline;
  const plannedText = `plan ${formatValue(timeline.at(hour)?.blastNm3min ?? null, 0, 'Nm³/min')}`;
  return (
    <NumberRow
      title={`${formatTimeOfDay(lightUpAt, hour)}–${formatTimeOfDay(lightUpAt, hour + 1)}`}
      subtitle={`Hour ${hour} · ${value === 0 ? 'stopped' : plannedText}`}
      accessibilityLabel={`Actual blast, hour ${hour}`}
      definition={ACTUAL_BLAST_INPUT}
      isUnitHidden
      value={value}
      defaultValue={null}
      onChange={(blastNm3min) => onUpdate((plan) => logActualBlast(plan, hour, blastNm3min))}
    />
  );
});

export function ActualBlastList({
  baseline,
  actualBlastNm3min,
  nowMs,
  onUpdate,
}: ActualBlastListProps): ReactElement {
  const hourCount = countLogHours(baseline, actualBlastNm3min, nowMs);
  return (
    <Section
      title={formatHeading('Blast', 'Nm³/min')}
      trailing={<FieldLabel definition={ACTUAL_BLAST_INPUT} label="0 is a stop" />}
    >
      <ListCard>
        {Array.from({ length: hourCount }, (_, hour) => (
          <HourRow
            key={hour}
            baseline={baseline}
            hour={hour}
            value={actualBlastNm3min[hour] ?? null}
            onUpdate={onUpdate}
          />
        ))}
      </ListCard>
    </Section>
  );
}
