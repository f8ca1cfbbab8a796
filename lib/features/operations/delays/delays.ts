import { isSameDay } from 'date-fns';
import type { ChartBar } from '@/lib/charts/buildBarChart';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { getKeys } from '@/lib/core/records';
import {
  findFutureTimeError,
  floorToMinute,
  formatDuration,
  formatRelativeTime,
  toIsoString,
} from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { DelayCause } from '@/lib/engine/operations/delays/delayCauses';
import type { DelayInterval, DelaySummary } from '@/lib/engine/operations/delays/summarizeDelays';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { getPlausibleBand } from '@/lib/inputs/plausibility';
import type { PlausibleRange } from '@/lib/inputs/plausibleRange';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { listRecords, saveRecord } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { CASTS_TABLE, type Cast } from '@/lib/storage/tables/operations/casts';
import { DELAYS_TABLE, listDelays, type Delay } from '@/lib/storage/tables/operations/delays';
import type { LogSettings } from '@/lib/storage/tables/operations/logSettings';
import { DELAY_INPUTS } from './delayInputs';

export const CAUSE_LABELS: Record<DelayCause, string> = {
  planned: 'Planned maintenance',
  tuyere: 'Tuyere or blowpipe',
  cooling: 'Cooling, shell or hearth',
  taphole: 'Taphole, runner or gun',
  slag: 'Slag handling',
  charging: 'Stockhouse or charging',
  stoves: 'Stoves or hot blast',
  gasCleaning: 'Gas cleaning',
  injection: 'Coal injection',
  condition: 'Hanging, slips or chill',
  electrical: 'Electrical or controls',
  other: 'Other',
  ladles: 'Ladles or steel shop',
  rawMaterials: 'Raw material supply',
  utilities: 'Blower, power or water',
  curtailment: 'Weather or curtailment',
};

export const DELAY_KIND_LABELS: Record<Delay['kind'], string> = {
  off: 'Blast off',
  reduced: 'Reduced blast',
};

/** How long a delay without an end is taken as running after the user last confirmed it. */
export const DELAY_CONFIRMATION_MS = MS_PER_HOUR;

export interface DelayError {
  field: 'startedAt' | 'endedAt' | 'flowNm3min';
  message: string;
}

export function createDelay(
  furnaceId: string,
  fields: Pick<Delay, 'cause' | 'kind' | 'normalFlowNm3min'>,
  nowMs: number,
): Delay {
  const now = toIsoString(floorToMinute(nowMs));
  return {
    ...fields,
    id: createId(),
    furnaceId,
    startedAt: now,
    confirmedAt: now,
    endedAt: null,
    flowNm3min: null,
    note: '',
  };
}

/** Returns the blast that a reduced flow is measured against. */
export function getNormalBlast(furnace: Furnace, settings: LogSettings): number {
  return settings.inputs.normalBlastNm3min ?? resolveFurnaceProfile(furnace).ratedBlastNm3min;
}

export function isDelayRunning({ startedAt, endedAt }: Delay, nowMs: number): boolean {
  return Date.parse(startedAt) <= nowMs && (endedAt === null || Date.parse(endedAt) > nowMs);
}

/** Returns whether `delay` has no end and no confirmation in the last hour. After the clock is set back, it has none. */
export function isDelayUnconfirmed({ endedAt, confirmedAt }: Delay, nowMs: number): boolean {
  const ageMs = nowMs - floorToMinute(confirmedAt);
  return endedAt === null && (ageMs >= DELAY_CONFIRMATION_MS || ageMs < 0);
}

/** Why the app no longer believes a delay, until the user answers. */
export type DelayDoubt = 'unconfirmed' | 'castOpened';

export function findDelayDoubt(delay: Delay, casts: readonly Cast[], nowMs: number): DelayDoubt | null {
  const { kind, confirmedAt, endedAt } = delay;
  const hasCastOpened = casts.some(
    ({ openedAt }) => openedAt >= confirmedAt && openedAt < (endedAt ?? MAX_TIMESTAMP),
  );
  if (kind === 'off' && hasCastOpened) return 'castOpened';
  return isDelayUnconfirmed(delay, nowMs) ? 'unconfirmed' : null;
}

/** Casts are logged to the minute, so a confirmation is dated after every cast that opened in its minute. */
export function confirmDelay(delay: Delay, nowMs: number): Delay {
  return { ...delay, confirmedAt: toIsoString(floorToMinute(nowMs) + 1) };
}

/** The delays that have not ended, and the first cast that opened after one was confirmed. */
export interface RunningDelays {
  delays: Delay[];
  casts: Cast[];
}

export async function readRunningDelays(
  connection: SqlConnection,
  furnaceId: string,
  nowMs: number,
): Promise<RunningDelays> {
  const delays = await listDelays(connection, furnaceId, toIsoString(nowMs), MAX_TIMESTAMP);
  const since =
    delays
      .map(({ confirmedAt }) => confirmedAt)
      .sort()
      .at(0) ?? MAX_TIMESTAMP;
  const casts = await listRecords(
    connection,
    CASTS_TABLE,
    'WHERE furnace_id = ? AND opened_at >= ? ORDER BY opened_at LIMIT 1',
    [furnaceId, since],
  );
  return { delays, casts };
}

/** Returns the query for a delay of over a day, which a wrong date can give, or null. */
export function findDelayLengthQuery({ startedAt, endedAt }: Delay, nowMs: number): string | null {
  const durationMs = (endedAt ? Date.parse(endedAt) : nowMs) - Date.parse(startedAt);
  return durationMs > MS_PER_DAY ? `This delay lasts ${formatDuration(durationMs)}. Check its dates.` : null;
}

/** A blast below this fraction of the normal one is queried as a slipped digit. */
const MIN_FLOW_FRACTION = 0.15;

export function getPlausibleFlowRange(
  key: keyof typeof DELAY_INPUTS,
  { normalFlowNm3min }: Delay,
): PlausibleRange | undefined {
  if (normalFlowNm3min === null) return undefined;
  const { greenMin, greenMax } = getPlausibleBand(normalFlowNm3min);
  return { min: key === 'flowNm3min' ? MIN_FLOW_FRACTION * normalFlowNm3min : greenMin, max: greenMax };
}

/** Returns `delay` up to `untilMs`. A reduced blast without its flow loses no time. */
export function toDelayInterval(delay: Delay, untilMs: number): DelayInterval {
  const { cause, kind, flowNm3min, normalFlowNm3min } = delay;
  const reducedFraction =
    flowNm3min === null || !normalFlowNm3min ? 1 : Math.min(1, flowNm3min / normalFlowNm3min);
  const startMs = Date.parse(delay.startedAt);
  return {
    cause,
    startMs,
    endMs: Math.max(startMs, Math.min(untilMs, delay.endedAt ? Date.parse(delay.endedAt) : Infinity)),
    isBlastOff: kind === 'off',
    flowFraction: kind === 'off' ? 0 : reducedFraction,
  };
}

/** Returns why `delay` cannot be stored, or null. Delays may not overlap. */
export async function findDelayError(
  connection: SqlConnection,
  delay: Delay,
  nowMs: number,
): Promise<DelayError | null> {
  const { startedAt, endedAt, flowNm3min, normalFlowNm3min } = delay;
  const futureTimeError = findFutureTimeError(startedAt, nowMs);
  if (futureTimeError) return { field: 'startedAt', message: futureTimeError };
  if (endedAt !== null && endedAt < startedAt)
    return {
      field: 'endedAt',
      message: `The end is before the start at ${formatRelativeTime(startedAt, nowMs)}.`,
    };
  if (delay.kind === 'reduced' && flowNm3min !== null && flowNm3min >= (normalFlowNm3min ?? Infinity))
    return { field: 'flowNm3min', message: 'A reduced blast must be below the normal blast.' };

  const others = await listDelays(connection, delay.furnaceId, startedAt, endedAt ?? MAX_TIMESTAMP);
  const other = others.find(({ id }) => id !== delay.id);
  if (!other) return null;
  return {
    field: other.startedAt <= startedAt ? 'startedAt' : 'endedAt',
    message: `This overlaps the delay “${CAUSE_LABELS[other.cause]}”, ${formatDelayTimes(other, nowMs)}.`,
  };
}

/** Stores `delay`. Throws when `findDelayError` rejects it. */
export async function saveDelay(connection: SqlConnection, delay: Delay): Promise<void> {
  const error = await findDelayError(connection, delay, floorToMinute(Date.now()));
  if (error) throw new Error(`Delay ${delay.id} has an invalid ${error.field}: ${error.message}`);
  await saveRecord(connection, DELAYS_TABLE, delay);
}

/** Returns "13:20 to 14:05", or "since 13:20" for a delay without an end. */
export function formatDelayTimes({ startedAt, endedAt }: Delay, nowMs: number): string {
  const start = formatRelativeTime(startedAt, nowMs);
  if (!endedAt) return `since ${start}`;
  return `${isSameDay(startedAt, endedAt) ? formatTime(startedAt) : start} to ${formatRelativeTime(endedAt, nowMs)}`;
}

/** Returns "Blast off", or a text such as "Reduced to 2,800 Nm³/min". */
export function describeDelayKind({ kind, flowNm3min }: Delay): string {
  if (kind === 'off') return DELAY_KIND_LABELS.off;
  return flowNm3min === null
    ? 'Reduced blast, flow not entered'
    : `Reduced to ${formatQuantity(flowNm3min, 0, 'Nm³/min')}`;
}

/** Returns one bar per cause, the most hours first. */
export function listLostHourBars({ lostHoursByCause }: DelaySummary): ChartBar[] {
  return getKeys(lostHoursByCause)
    .map((cause) => ({ label: CAUSE_LABELS[cause], value: lostHoursByCause[cause] ?? 0 }))
    .sort((first, second) => second.value - first.value)
    .map((bar) => ({ ...bar, valueText: formatQuantity(bar.value, 1, 'h') }));
}
