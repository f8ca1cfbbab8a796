import type { ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldGrid } from '@/components/forms/FieldGrid';
import type { UpdateRepairPlan } from '@/lib/features/projects/repairs/bindRepairInputs';
import { shiftRepairPlan } from '@/lib/features/projects/repairs/editRepairPlan';
import type { RepairSchedule } from '@/lib/features/projects/repairs/evaluateRepairPlan';
import { getScheduleDate, getScheduleDay } from '@/lib/features/projects/schedule/scheduleDates';

/** Either date moves the whole plan, so that preparation can be planned backward from the outage. */
export function RepairDateFields({
  schedule: { startDate, outage },
  updatePlan,
}: {
  schedule: RepairSchedule;
  updatePlan: UpdateRepairPlan;
}): ReactElement {
  const anchors = [
    { label: 'Preparation start', day: 0 },
    ...(outage ? [{ label: 'Outage start', day: outage.startDay }] : []),
  ];
  return (
    <FieldGrid>
      {anchors.map(({ label, day }) => (
        <DateTimeField
          key={label}
          label={label}
          modes={['date']}
          value={getScheduleDate(startDate, day)}
          onChange={(date) =>
            updatePlan((current) => shiftRepairPlan(current, getScheduleDay(startDate, date) - day))
          }
        />
      ))}
    </FieldGrid>
  );
}
