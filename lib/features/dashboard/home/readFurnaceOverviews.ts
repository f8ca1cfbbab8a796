import { createUnreadableStates, readToolStates } from '@/lib/features/dashboard/tools/readToolStates';
import { TOOL_IDS } from '@/lib/features/dashboard/tools/toolCatalog';
import type { ToolContext, ToolStates } from '@/lib/features/dashboard/tools/toolState';
import { findShift, readShiftCalendar, type Shift } from '@/lib/features/operations/shifts/shifts';
import { isDayLogged, readRecentPeriod } from '@/lib/features/operations/trends/logDays';
import type { SqlConnection } from '@/lib/storage/database';
import type { RecordList } from '@/lib/storage/records';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { listFurnaces, type Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { listRecentTrends, RECENT_TREND_DAY_COUNT, type RecentTrend } from './recentTrends';

/** The last two weeks of a furnace whose log has an entry in them. */
export interface RecentLog {
  shift: Shift;
  /** Empty on the first day of a log. */
  trends: RecentTrend[];
}

/** What Home shows of one furnace. */
export interface FurnaceOverview {
  furnace: Furnace;
  /** Null when the burden is unreadable. */
  furnaceBurden: FurnaceBurden | null;
  states: ToolStates;
  recentLog: RecentLog | null;
}

async function readRecentLog({ connection, furnaceBurden, nowMs }: ToolContext): Promise<RecentLog | null> {
  const period = await readRecentPeriod(connection, furnaceBurden, RECENT_TREND_DAY_COUNT, nowMs);
  if (!period.days.some(isDayLogged)) return null;
  return {
    shift: findShift(await readShiftCalendar(connection, furnaceBurden.furnace), nowMs),
    trends: listRecentTrends(period),
  };
}

async function readFurnaceOverview(
  connection: SqlConnection,
  furnace: Furnace,
  nowMs: number,
): Promise<FurnaceOverview> {
  const furnaceBurden = await findFurnaceBurden(connection, furnace.id).catch(() => null);
  if (!furnaceBurden)
    return { furnace, furnaceBurden, states: createUnreadableStates('burden'), recentLog: null };
  const context = { connection, furnaceBurden, nowMs };
  const overview = { furnace, furnaceBurden, states: await readToolStates(context, TOOL_IDS) };
  try {
    return { ...overview, recentLog: await readRecentLog(context) };
  } catch {
    return { ...overview, states: { ...overview.states, ...createUnreadableStates('day') }, recentLog: null };
  }
}

/** Returns the overview of each furnace at `nowMs`. Its queries do not grow with the length of a log. */
export async function readFurnaceOverviews(
  connection: SqlConnection,
  nowMs: number,
): Promise<RecordList<FurnaceOverview>> {
  const { records: furnaces, unreadableCount } = await listFurnaces(connection);
  const records: FurnaceOverview[] = [];
  for (const furnace of furnaces) records.push(await readFurnaceOverview(connection, furnace, nowMs));
  return { records, unreadableCount };
}
