import { useState, type ReactElement } from 'react';
import { useServices } from '@/components/ui/ServicesContext';
import { useNow } from '@/components/ui/useNow';
import { useStableCallback } from '@/components/ui/useStableCallback';
import {
  addDaysToDay,
  convertDateToDay,
  convertDayToDate,
  findProductionDay,
  formatFurnaceTime,
  formatMonth,
  formatProductionDay,
  getMonth,
  getMonthDays,
  getProductionDay,
  type ProductionDay,
} from '@/lib/features/operations/shifts/productionDays';
import type { ShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import { PeriodSelector } from './PeriodSelector';

interface DaySelectorProps {
  calendar: ShiftCalendar;
  day: ProductionDay;
  /** Steps by months, and selects the last day of a month that has begun. */
  isMonthly?: boolean;
  onSelect: (day: ProductionDay) => void;
}

/** Steps through the production days or months up to the running one. Its title opens a date picker. */
export function DaySelector({ calendar, day, isMonthly, onSelect }: DaySelectorProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const nowMs = useNow();
  const today = findProductionDay(calendar, nowMs).day;
  const month = getMonth(day.day);
  const times = [day.startMs, day.endMs]
    .map((atMs) => formatFurnaceTime(atMs, calendar.timeZone))
    .join(' to ');
  const selectDate = (date: string): void => onSelect(getProductionDay(calendar, date, nowMs));
  const pickDate = useStableCallback((date: Date) => {
    setIsPicking(false);
    selectDate(convertDateToDay(date));
  });

  function stepPeriod(direction: -1 | 1): void {
    const { firstDay, lastDay } = getMonthDays(month);
    if (!isMonthly) onSelect(findProductionDay(calendar, direction < 0 ? day.startMs - 1 : day.endMs));
    else
      selectDate(getMonthDays(getMonth(addDaysToDay(direction < 0 ? firstDay : lastDay, direction))).lastDay);
  }

  return (
    <>
      <PeriodSelector
        noun={isMonthly ? 'month' : 'day'}
        title={isMonthly ? formatMonth(month) : formatProductionDay(day.day)}
        subtitle={isMonthly ? undefined : `${times} · ${day.day === today ? 'running' : 'ended'}`}
        isLatest={isMonthly ? month >= getMonth(today) : day.day >= today}
        onStep={stepPeriod}
        hint="Changes the date"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          title="Production day"
          mode="date"
          value={convertDayToDate(day.day)}
          onConfirm={pickDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
