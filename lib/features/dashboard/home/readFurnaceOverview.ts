import { createUnreadableStates, readToolStates } from '@/lib/features/dashboard/tools/readToolStates';
import { describeRecordStates } from '@/lib/features/dashboard/tools/recordStates';
import { FURNACE_TOOLS, TOOL_IDS } from '@/lib/features/dashboard/tools/toolCatalog';
import type { ToolContext, ToolStates } from '@/lib/features/dashboard/tools/toolState';
import { findShift, readShiftCalendar, type Shift } from '@/lib/features/operations/shifts/shifts';
import { isDayLogged, readRecentPeriod } from '@/lib/features/operations/trends/logDays';
import { Database } from '@/lib/storage/database';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { listRecentTrends, RECENT_TREND_DAY_COUNT, type RecentTrend } from './recentTrends';

/** The last two weeks of a furnace whose log has an entry in them. */
interface RecentLog {
  shift: Shift;
  /** The recent trends. The list is empty on the first day of a log. */
  trends: RecentTrend[];
}

/** What Home shows of one furnace. */
export interface FurnaceOverview {
  furnace: Furnace;
  /** The furnace with its burden, or null while the burden loads, and when it is unreadable. */
  furnaceBurden: FurnaceBurden | null;
  states: ToolStates;
  recentLog: RecentLog | null;
}

/** Returns the states of the record tools and the recent log, from one read of the days. */
async function readRecentRecords({
  connection,
  furnaceBurden,
  nowMs,
}: ToolContext): Promise<Pick<FurnaceOverview, 'states' | 'recentLog'>> {
  const period = await readRecentPeriod(connection, furnaceBurden, RECENT_TREND_DAY_COUNT, nowMs);
  const states = describeRecordStates(period);
  if (!period.days.some(isDayLogged)) return { states, recentLog: null };
  const shift = findShift(await readShiftCalendar(connection, furnaceBurden.furnace), nowMs);
  return { states, recentLog: { shift, trends: listRecentTrends(period) } };
}

/** Returns the overview of a furnace of which nothing is known yet. */
export function createEmptyOverview(furnace: Furnace): FurnaceOverview {
  return { furnace, furnaceBurden: null, states: {}, recentLog: null };
}

/** Returns the overview of `furnace` at `nowMs`. Its queries do not grow with the length of a log. */
export async function readFurnaceOverview(
  database: Database,
  furnace: Furnace,
  nowMs: number,
): Promise<FurnaceOverview> {
  const furnaceBurden = await database
    .read((connection) => findFurnaceBurden(connection, furnace.id))
    .catch(() => null);
  if (!furnaceBurden) return { ...createEmptyOverview(furnace), states: createUnreadableStates('burden') };
  const toolIds = TOOL_IDS.filter((toolId) => FURNACE_TOOLS[toolId].group !== 'records');
  const toolStates = await readToolStates(database, furnaceBurden, toolIds, nowMs);
  const { states, recentLog } = await database
    .read((connection) => readRecentRecords({ connection, furnaceBurden, nowMs }))
    .catch(() => ({ states: createUnreadableStates('day'), recentLog: null }));
  return { furnace, furnaceBurden, states: { ...toolStates, ...states }, recentLog };
}
