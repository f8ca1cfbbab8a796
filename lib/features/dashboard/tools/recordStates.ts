import { MS_PER_HOUR } from '@/lib/core/constants';
import { formatDay } from '@/lib/display/formatDate';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import { hasSampleEnded } from '@/lib/features/furnace/setup/hasSampleEnded';
import { isAlarm } from '@/lib/features/operations/cooling/roundStatus';
import { findCurrentLeakAdvice, listDayQueries } from '@/lib/features/operations/days/dayAdvice';
import { getDayValue } from '@/lib/features/operations/days/dayValues';
import { convertDayToDate, formatProductionDay } from '@/lib/features/operations/shifts/productionDays';
import {
  calculateTargetShare,
  readRecentPeriod,
  type LogPeriod,
} from '@/lib/features/operations/trends/logDays';
import { calculateLogFigure } from '@/lib/features/operations/trends/logFigures';
import { getDayRoute } from './toolCatalog';
import {
  convertAdviceToAlerts,
  type ToolAlert,
  type ToolContext,
  type ToolState,
  type ToolStates,
} from './toolState';

/** The ended days in which a missing day record is reported. */
const CHECKED_DAY_COUNT = 7;
/** The time after the end of a day in which its record is not yet overdue. */
const RECORD_DUE_MS = 2 * MS_PER_HOUR;

/** Returns the reminder for the days without a record that follow a day with one. */
function listMissingDayAlerts({ furnace, days, earlierDays, nowMs }: LogPeriod): ToolAlert[] {
  const firstRecordedDay = [...earlierDays, ...days]
    .slice(-2 * CHECKED_DAY_COUNT - 1)
    .find(({ record }) => record)?.day;
  const missingDays = days
    .slice(-CHECKED_DAY_COUNT - 1)
    .filter(
      ({ day, record, endMs }) =>
        firstRecordedDay !== undefined && day > firstRecordedDay && !record && nowMs - endMs >= RECORD_DUE_MS,
    );
  const lastMissing = missingDays.at(-1);
  if (!lastMissing || hasSampleEnded(furnace, nowMs)) return [];
  return [
    {
      tone: 'neutral',
      title: `${formatCount(missingDays.length, 'day record')} missing`,
      text: `${missingDays.length > 1 ? 'The latest is ' : ''}${formatProductionDay(lastMissing.day)}`,
      route: getDayRoute(furnace.id, lastMissing.day),
    },
  ];
}

function listDayAlerts(period: LogPeriod): ToolAlert[] {
  const { furnace, days, nowMs } = period;
  const leakAdvice = findCurrentLeakAdvice(days);
  const leakDay = days.filter((day) => getDayValue(day, 'topGasH2Pct') !== null).at(-1);
  const leakAlerts = convertAdviceToAlerts('Check for a water leak', leakAdvice ? [leakAdvice] : []).map(
    (alert) => ({ ...alert, route: leakDay && getDayRoute(furnace.id, leakDay.day) }),
  );
  const queryAlerts = days.slice(-2).flatMap((day) => {
    // A delay without an end has an alert of its own.
    const queries = listDayQueries({ ...day, delays: day.delays.filter(({ endedAt }) => endedAt) }, nowMs);
    return convertAdviceToAlerts(`Check the record of ${formatDay(convertDayToDate(day.day))}`, queries).map(
      (alert) => ({ ...alert, route: getDayRoute(furnace.id, day.day) }),
    );
  });
  return [...leakAlerts, ...queryAlerts, ...listMissingDayAlerts(period)];
}

function describeReading(value: number | null, decimals: number, unit: Unit, note: string): ToolState {
  return value === null ? {} : { reading: { value: formatQuantity(value, decimals, unit), note } };
}

/** `period` must hold the last `CHECKED_DAY_COUNT` ended days and the running one. */
export function describeRecordStates(period: LogPeriod): ToolStates {
  const endedDays = period.days.filter(({ isRunning }) => !isRunning).slice(-CHECKED_DAY_COUNT);
  const yesterday = endedDays.slice(-1);
  const outputT = calculateLogFigure('output', period, yesterday);
  const alerts = listDayAlerts(period);
  const weekNote = `in ${CHECKED_DAY_COUNT} days`;
  return {
    day: {
      ...describeReading(calculateLogFigure('fuel', period, yesterday), 0, 'kg/t', 'fuel yesterday'),
      status:
        alerts.length === 0
          ? undefined
          : { tone: alerts[0].tone, label: isAlarm(alerts[0]) ? 'Check' : 'Due' },
      alerts,
    },
    dailyReport: describeReading(outputT, 0, 't', 'yesterday'),
    trends: describeReading(calculateLogFigure('output', period, endedDays), 0, 't', weekNote),
    days: describeReading(calculateTargetShare(endedDays, period.targets), 1, '%', `of target ${weekNote}`),
  };
}

export async function readRecordStates({
  connection,
  furnaceBurden,
  nowMs,
}: ToolContext): Promise<ToolStates> {
  return describeRecordStates(await readRecentPeriod(connection, furnaceBurden, CHECKED_DAY_COUNT, nowMs));
}
