import { format } from 'date-fns';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import type { CalendarProps } from '@/components/operations/shifts/CalendarRoute';
import { DaySelector } from '@/components/operations/shifts/DaySelector';
import { ShiftTimesSheet } from '@/components/operations/shifts/ShiftTimesSheet';
import { useRouteDay } from '@/components/operations/shifts/useRouteDay';
import { LogList } from '@/components/storage/LogList';
import { combineLoadStates, useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Quantity } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { formatDay } from '@/lib/display/formatDate';
import { describeValue } from '@/lib/display/formatNumber';
import { summarizeDay } from '@/lib/features/operations/days/dayFigures';
import { resolveDays, type ResolvedDay } from '@/lib/features/operations/days/resolveDays';
import { summarizeTargets } from '@/lib/features/operations/days/targets';
import {
  addDaysToDay,
  convertDayToDate,
  describeDayTimes,
  findProductionDay,
  getMonth,
  getMonthDays,
} from '@/lib/features/operations/shifts/productionDays';
import { getCurrentShiftTimes } from '@/lib/features/operations/shifts/shifts';
import { createMonthlyTarget, listMonthlyTargets } from '@/lib/storage/tables/operations/monthlyTargets';
import { TargetSheet } from './TargetSheet';
import { useDayLog } from './useDayLog';
const TITLE = 'Days and targets';

function DayRow({ furnaceId, day }: { furnaceId: string; day: ResolvedDay }): ReactElement {
  const date = convertDayToDate(day.day);
  const missingLabel = day.record ? 'No output' : 'Missing';
  return (
    <ListRow
      title={`${format(date, 'EEE')} ${formatDay(date)}`}
      subtitle={summarizeDay(day) ?? undefined}
      trailing={
        day.output ? (
          <Quantity {...describeValue(day.output.massT, 0, 't')} />
        ) : (
          <StatusChip
            tone={day.isRunning ? 'info' : 'neutral'}
            label={day.isRunning ? 'Running' : missingLabel}
          />
        )
      }
      onPress={() => router.push(`/furnace/${furnaceId}/day?day=${day.day}`)}
    />
  );
}

/** The production days of one month, with its targets. */
export function DayListScreen({ furnaceBurden: { furnace }, calendar }: CalendarProps): ReactElement {
  const nowMs = useNow();
  const today = findProductionDay(calendar, nowMs).day;
  const [day, setDay] = useRouteDay(calendar, today);
  const [openSheet, setOpenSheet] = useState<'targets' | 'nextTargets' | 'times' | null>(null);
  const month = getMonth(day.day);
  const range = getMonthDays(month);
  const previousMonth = getMonth(addDaysToDay(range.firstDay, -1));
  const nextMonth = getMonth(addDaysToDay(range.lastDay, 1));
  const { data, isError, refetch } = combineLoadStates({
    log: useDayLog(furnace.id, calendar, range),
    targets: useDatabaseQuery(['monthlyTargets', furnace.id, month], (connection) =>
      listMonthlyTargets(connection, furnace.id, previousMonth, nextMonth),
    ),
  });
  const [previousTarget, target, nextTarget] = [previousMonth, month, nextMonth].map(
    (targetMonth) =>
      data?.targets.find((stored) => stored.month === targetMonth) ??
      createMonthlyTarget(furnace.id, targetMonth),
  );
  const days =
    data && resolveDays(data.log, nowMs).map((resolvedDay) => ({ ...resolvedDay, id: resolvedDay.day }));
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      isScrollable={false}
      isWide
      toolbar={<DaySelector calendar={calendar} day={day} isMonthly onSelect={setDay} />}
    >
      <LogList
        log={{
          data: days ? { records: [...days].reverse(), unreadableCount: 0 } : undefined,
          isError,
          refetch,
          loadNextPage: () => {},
        }}
        header={
          data && (
            <ListCard>
              <ListRow
                icon={Target}
                title="Monthly targets"
                subtitle={summarizeTargets(target) ?? 'Not set'}
                onPress={() => setOpenSheet('targets')}
              />
              {month === getMonth(today) && (
                <ListRow
                  icon={CalendarDays}
                  title="Next month’s targets"
                  subtitle={summarizeTargets(nextTarget) ?? 'Not set'}
                  onPress={() => setOpenSheet('nextTargets')}
                />
              )}
              <ListRow
                icon={Clock}
                title="Production day"
                subtitle={describeDayTimes(getCurrentShiftTimes(calendar))}
                onPress={() => setOpenSheet('times')}
              />
            </ListCard>
          )
        }
        renderRow={(resolvedDay) => <DayRow furnaceId={furnace.id} day={resolvedDay} />}
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title="This month has not begun"
            message="Its days appear here as they start."
          />
        }
      />
      {openSheet === 'targets' && (
        <TargetSheet
          furnace={furnace}
          initialTarget={target}
          previousTarget={previousTarget}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'nextTargets' && (
        <TargetSheet
          furnace={furnace}
          initialTarget={nextTarget}
          previousTarget={target}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'times' && (
        <ShiftTimesSheet furnaceId={furnace.id} calendar={calendar} onClose={closeSheet} />
      )}
    </Screen>
  );
}
