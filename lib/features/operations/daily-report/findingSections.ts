import { isInTimeRange, type TimeRange } from '@/lib/core/timeRange';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { getLostHours, summarizeDelays } from '@/lib/engine/operations/delays/summarizeDelays';
import {
  describeBurdenChange,
  getLastArrivalTime,
  readBurdenChangeLog,
} from '@/lib/features/operations/analyses/burdenChanges';
import { readCoolingSection } from '@/lib/features/operations/cooling/coolingStatus';
import { readCorrectionFindings } from '@/lib/features/operations/corrections/readCorrectionFindings';
import { findCurrentLeakAdvice } from '@/lib/features/operations/days/dayAdvice';
import { readRecentDays } from '@/lib/features/operations/days/resolveDays';
import {
  CAUSE_LABELS,
  describeDelayKind,
  isDelayRunning,
  toDelayInterval,
} from '@/lib/features/operations/delays/delays';
import { readWearSection } from '@/lib/features/operations/hearth-wear/wearStatus';
import { formatFurnaceDayTime, formatFurnaceTime } from '@/lib/features/operations/shifts/productionDays';
import type { ReportSection } from '@/lib/reports/report';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Delay } from '@/lib/storage/tables/operations/delays';

/** What one tool has to say about a shift or a day. A section without items is left out. */
export interface FindingSection {
  title: string;
  items: readonly Advice[];
}

/** `period` is the shift or the day, and `asOfMs` its end, or now while it runs. Times are on the clock of `timeZone`. */
type FindingReader = (
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  period: TimeRange,
  asOfMs: number,
  timeZone: string,
) => Promise<FindingSection>;

const readLeakFindings: FindingReader = async (connection, { furnace }, period) => {
  const advice = findCurrentLeakAdvice(await readRecentDays(connection, furnace, period.startMs, Date.now()));
  return { title: 'Top gas', items: advice ? [advice] : [] };
};

const readBurdenChangeFindings: FindingReader = async (connection, { furnace }, period, asOfMs, timeZone) => {
  const { changes, delays } = await readBurdenChangeLog(connection, furnace.id, period.startMs);
  const formatClock = (atMs: number): string => formatFurnaceDayTime(atMs, timeZone);
  const items = changes.flatMap((change): Advice[] => {
    const chargedMs = Date.parse(change.at);
    const arrivalMs = getLastArrivalTime(change, delays, asOfMs);
    if (change.isCorrection || chargedMs >= period.endMs || arrivalMs < period.startMs) return [];
    const text = `${describeBurdenChange(change)}: changed ${formatClock(chargedMs)}, at the tuyeres from ${formatClock(arrivalMs)}.`;
    return [{ tone: arrivalMs > asOfMs ? 'info' : 'neutral', text }];
  });
  return { title: 'Burden changes', items };
};

/** Adapts a tool that builds its own report section. */
function createSectionReader(
  readSection: (
    connection: SqlConnection,
    furnace: Furnace,
    period: TimeRange,
    asOfMs: number,
    timeZone: string,
  ) => Promise<ReportSection | null>,
): FindingReader {
  return async (connection, { furnace }, period, asOfMs, timeZone) => {
    const section = await readSection(connection, furnace, period, asOfMs, timeZone);
    return section?.kind === 'advice' ? section : { title: '', items: [] };
  };
}

/** A tool that adds its reader here appears in the handover and the daily report: on screen, in the text and in the PDF. */
const FINDING_READERS: readonly FindingReader[] = [
  readLeakFindings,
  createSectionReader(readCoolingSection),
  createSectionReader(readWearSection),
  createSectionReader(readCorrectionFindings),
  readBurdenChangeFindings,
];

export async function readFindingSections(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  period: TimeRange,
  nowMs: number,
  timeZone: string,
): Promise<FindingSection[]> {
  const asOfMs = Math.min(nowMs, period.endMs);
  const sections = await Promise.all(
    FINDING_READERS.map((readSection) => readSection(connection, furnaceBurden, period, asOfMs, timeZone)),
  );
  return sections.filter(({ items }) => items.length > 0);
}

export function toReportSection(section: FindingSection): ReportSection {
  return { kind: 'advice', ...section };
}

/** Returns one line per delay, with the hours that it lost in `period` up to `asOfMs`. Times are on the clock of `timeZone`. */
export function listDelayItems(
  delays: readonly Delay[],
  period: TimeRange,
  asOfMs: number,
  timeZone: string,
): Advice[] {
  const formatClock = (at: string): string =>
    (isInTimeRange(Date.parse(at), period) ? formatFurnaceTime : formatFurnaceDayTime)(
      Date.parse(at),
      timeZone,
    );
  return delays.map((delay) => {
    const { startedAt, endedAt, cause, note } = delay;
    const lostH = getLostHours(summarizeDelays([toDelayInterval(delay, asOfMs)], period));
    const times = endedAt
      ? `${formatClock(startedAt)} to ${formatClock(endedAt)}`
      : `Since ${formatClock(startedAt)}`;
    return {
      tone: isDelayRunning(delay, asOfMs) ? 'amber' : 'neutral',
      text: `${times}: ${CAUSE_LABELS[cause]}. ${describeDelayKind(delay)}, ${formatQuantity(lostH, 1, 'h')} lost. ${note}`.trim(),
    };
  });
}
