import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { useNow } from '@/components/ui/useNow';
import {
  findProductionDay,
  getProductionDay,
  type ProductionDay,
} from '@/lib/features/operations/shifts/productionDays';
import type { ShiftCalendar } from '@/lib/features/operations/shifts/shifts';

/** Returns the selected production day: at first the route's `day`, or else `defaultDay`, or else the last that has ended. */
export function useRouteDay(
  calendar: ShiftCalendar,
  defaultDay?: string,
): [ProductionDay, (day: ProductionDay) => void] {
  const nowMs = useNow();
  const parameters = useLocalSearchParams<{ day?: string }>();
  const [date, setDate] = useState(
    () =>
      z.iso.date().safeParse(parameters.day).data ??
      defaultDay ??
      findProductionDay(calendar, findProductionDay(calendar, nowMs).startMs - 1).day,
  );
  return [getProductionDay(calendar, date, nowMs), ({ day }) => setDate(day)];
}
