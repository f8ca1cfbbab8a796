import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldGrid } from '@/components/forms/FieldGrid';
import type { UpdateRepairPlan } from '@/lib/features/projects/repairs/bindRepairInputs';
import { setOutageStart, shiftRepairPlan } from '@/lib/features/projects/repairs/editRepairPlan';
import type { RepairSchedule } from '@/lib/features/projects/repairs/evaluateRepairPlan';
import { getScheduleDate, getScheduleDay } from '@/lib/features/projects/schedule/scheduleDates';
import type { RepairPlan } from '@/lib/storage/tables/projects/repairPlans';

interface RepairDateFieldsProps {
  plan: RepairPlan;
  schedule: RepairSchedule;
  updatePlan: UpdateRepairPlan;
}

export function RepairDateFields({
  plan,
  schedule: { startDate, outage },
  updatePlan,
}: RepairDateFieldsProps): ReactElement {
  const [outageError, setOutageError] = useState<string | null>(null);

  function moveOutage(date: Date): void {
    const moved = setOutageStart(plan, date);
    setOutageError(moved.isOk ? null : moved.error);
    if (!moved.isOk) return;
    const { startDate: movedStart, outageStart, tasks } = moved.value;
    updatePlan((current) => ({ ...current, startDate: movedStart, outageStart, tasks }));
  }

  return (
    <FieldGrid>
      <DateTimeField
        label="Preparation start"
        modes={['date']}
        value={getScheduleDate(startDate, 0)}
        onChange={(date) =>
          updatePlan((current) => shiftRepairPlan(current, getScheduleDay(current.startDate, date)))
        }
      />
      {outage && (
        <DateTimeField
          label="Outage start"
          modes={['date']}
          value={getScheduleDate(startDate, outage.startDay)}
          onChange={moveOutage}
          errorMessage={outageError}
        />
      )}
    </FieldGrid>
  );
}
