import type { ReactElement } from 'react';
import { PlanScheduleSection } from '@/components/planners/common/PlanScheduleSection';
import { ScheduleRow, ScheduleText } from '@/components/planners/common/ScheduleRow';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { isCastDry, type BlowDownCast } from '@/lib/engine/planners/blow-down/scheduleCasts';
import { formatTimeOfDay } from '@/lib/features/planners/common/planTime';

interface CastListProps {
  casts: readonly BlowDownCast[];
  /** The clock time of hour 0. */
  originAt: string | null;
  onSelect: (castNumber: number) => void;
}

function describeCast(cast: BlowDownCast, originAt: string | null): string {
  const closeText = formatTimeOfDay(originAt, cast.closeH) ?? formatQuantity(cast.closeH, 1, 'h');
  return [
    `${isCastDry(cast) ? 'Dry' : 'Not dry'} at ${closeText}`,
    `slag\u00A0${formatQuantity(cast.slagT, 0, 't')}`,
    formatCount(cast.ladleCount, 'ladle'),
  ].join(' · ');
}

export function CastList({ casts, originAt, onSelect }: CastListProps): ReactElement {
  return (
    <PlanScheduleSection title="Last casts" caption="Iron · tap to change">
      {casts.map((cast) => (
        <ScheduleRow
          key={cast.castNumber}
          label={formatQuantity(cast.openH.value, 1, 'h')}
          clockTime={formatTimeOfDay(originAt, cast.openH.value)}
          value={formatQuantity(cast.ironT, 0, 't')}
          isOverridden={cast.openH.isOverridden || cast.iron.isOverridden || cast.slag.isOverridden}
          onPress={() => onSelect(cast.castNumber)}
        >
          <ScheduleText
            title={`Cast ${cast.castNumber}${cast.castNumber === casts.length ? ', to blast off' : ''}`}
            detail={describeCast(cast, originAt)}
          />
        </ScheduleRow>
      ))}
    </PlanScheduleSection>
  );
}
