import { isInTimeRange } from '@/lib/core/timeRange';
import type { Advice, Figure } from '@/lib/display/figures';
import { formatTime } from '@/lib/display/formatDate';
import { describeValue, formatQuantity } from '@/lib/display/formatNumber';
import { getDeviceTimeZone } from '@/lib/display/timeZone';
import { getLostHours, summarizeDelays } from '@/lib/engine/operations/delays/summarizeDelays';
import {
  buildCastTable,
  calculateCastMean,
  calculatePassedShare,
  describePassedCount,
  judgeCasts,
} from '@/lib/features/operations/analyses/castQuality';
import type { LoggedCast } from '@/lib/features/operations/analyses/loggedCasts';
import { listThermalAdvice, summarizeThermalState } from '@/lib/features/operations/analyses/thermalAdvice';
import { listDelayItems, type FindingSection } from '@/lib/features/operations/daily-report/findingSections';
import { toDelayInterval } from '@/lib/features/operations/delays/delays';
import type { Shift } from '@/lib/features/operations/shifts/shifts';
import type { ReportSection } from '@/lib/reports/report';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import type { WatchItem } from '@/lib/storage/tables/operations/watchItems';
import type { ShiftSummary } from './summarizeShift';

export function isWatchItemDone({ closedAt }: WatchItem, shift: Shift): boolean {
  return closedAt !== null && Date.parse(closedAt) < shift.endMs;
}

/** Returns the casts of the shift that have a sample. */
function listAnalyzedCasts({ records, shift }: ShiftSummary): LoggedCast[] {
  return records.thermalLog.casts.filter(
    ({ sampleIds, countedAtMs }) => sampleIds.length > 0 && isInTimeRange(countedAtMs, shift),
  );
}

/** Returns the shift's mean silicon and temperature and its share in specification. It is empty without an analysis. */
export function listQualityFigures(summary: ShiftSummary): Figure[] {
  const casts = listAnalyzedCasts(summary);
  if (casts.length === 0) return [];
  const counts = [judgeCasts(casts, summary.records.thermalLog.specification)];
  return [
    { label: 'Mean Si', ...describeValue(calculateCastMean(casts, 'siPct'), 2, '%') },
    { label: 'Hot metal', ...describeValue(calculateCastMean(casts, 'temperatureC'), 0, '°C') },
    {
      label: 'In spec',
      ...describeValue(calculatePassedShare(counts), 0, '%'),
      note: describePassedCount(counts),
    },
  ];
}

/** Returns the shift's delays, followed by what they cost. */
export function getDelaySection({ records, shift, asOfMs }: ShiftSummary): FindingSection {
  const { delays: allDelays, recentOutputTph } = records.hearthLog;
  const delays = allDelays.filter(
    ({ startedAt, endedAt }) =>
      Date.parse(startedAt) < shift.endMs && Date.parse(endedAt ?? MAX_TIMESTAMP) > shift.startMs,
  );
  const lostH = getLostHours(
    summarizeDelays(
      delays.map((delay) => toDelayInterval(delay, asOfMs)),
      shift,
    ),
  );
  const lostMass =
    recentOutputTph === null
      ? ''
      : `, about ${formatQuantity(lostH * recentOutputTph, 0, 't')} at the recent rate`;
  const total: Advice[] =
    lostH > 0
      ? [{ tone: 'neutral', text: `Lost in this shift: ${formatQuantity(lostH, 1, 'h')}${lostMass}.` }]
      : [];
  return {
    title: 'Delays',
    items: [...listDelayItems(delays, shift, asOfMs, getDeviceTimeZone()), ...total],
  };
}

export function buildWatchListSection({ records, shift }: ShiftSummary): ReportSection {
  return {
    kind: 'checklist',
    title: 'Watch list',
    items: records.watchItems.map((item) => ({ text: item.text, done: isWatchItemDone(item, shift) })),
  };
}

export function buildQualitySections(summary: ShiftSummary): ReportSection[] {
  const { thermal, records } = summary;
  const state = summarizeThermalState(thermal);
  if (state === null) return [];
  const { tone, label } = thermal.statusLabel;
  return [
    {
      kind: 'advice',
      title: 'Thermal state',
      items: [{ tone, text: `${label}. ${state}.` }, ...listThermalAdvice(thermal)],
    },
    { kind: 'figures', title: 'Quality', figures: listQualityFigures(summary) },
    {
      kind: 'table',
      title: 'Analyses',
      ...buildCastTable(listAnalyzedCasts(summary), records.thermalLog.specification, formatTime),
    },
  ];
}
