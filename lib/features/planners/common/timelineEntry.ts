import { roundToDecimals } from '@/lib/core/arithmetic';
import type { Overridable } from '@/lib/core/overridable';
import { getKeys } from '@/lib/core/records';
import { appendUnit, formatEnteredNumber, formatValue } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import type { OverrideQuantity } from '@/lib/engine/planners/common/overrides';
import { formatTimeOfDay } from './planTime';

export interface TimelineAction {
  title: string;
  /** What must be true first, or how it is done. */
  detail?: string;
}

/** One row of a timeline. */
export interface TimelineEntry {
  id: string;
  timeH: number;
  actions: TimelineAction[];
  /** Whether the hour holds an event, as opposed to a routine step of the blast. */
  isMilestone: boolean;
  /** The other conditions of the hour, such as its temperature and open tuyeres. */
  conditions: string;
  /** The same conditions by column label, for the report's table. */
  reportCells?: Record<string, string>;
  /** The hour's blast, or null for an event inside an hour. */
  blastNm3min: number | null;
  /** The override target of `setPoints`. Null for values that a plan has once. */
  hour: number | null;
  setPoints: Partial<Record<OverrideQuantity, Overridable>>;
}

/** An entry as the screen shows it. */
export interface TimelineRowTexts extends Pick<
  TimelineEntry,
  'id' | 'actions' | 'isMilestone' | 'conditions'
> {
  label: string;
  clockTime: string | undefined;
  value: string | undefined;
  isOverridden: boolean;
  isEditable: boolean;
}

export function hasOverride({ setPoints }: Pick<TimelineEntry, 'setPoints'>): boolean {
  return getKeys(setPoints).some((quantity) => setPoints[quantity]?.isOverridden);
}

/** Returns "4" for a full hour and "16.3" for any other time. */
export function formatTimelineHour(timeH: number): string {
  return formatEnteredNumber(roundToDecimals(timeH, 1));
}

export function formatTimelineRow(entry: TimelineEntry, originAt: string | null): TimelineRowTexts {
  const { id, actions, isMilestone, conditions, timeH, blastNm3min } = entry;
  return {
    id,
    actions,
    isMilestone,
    conditions,
    label: appendUnit(formatTimelineHour(timeH), 'h'),
    clockTime: formatTimeOfDay(originAt, timeH),
    value: blastNm3min === null ? undefined : formatValue(blastNm3min, 0, 'Nm³/min'),
    isOverridden: hasOverride(entry),
    isEditable: getKeys(entry.setPoints).length > 0,
  };
}

/** Returns the value for a report, with an asterisk when the user has entered it. */
export function formatOverridable(
  { value, isOverridden }: Overridable,
  decimals: number,
  unit: Unit = '',
): string {
  return (isOverridden ? '*' : '') + formatValue(value, decimals, unit);
}

export function describeActions(actions: readonly TimelineAction[]): string {
  return actions.map(({ title, detail }) => (detail ? `${title}. ${detail}` : `${title}.`)).join(' ');
}

function describeBlastStep(previousNm3min: number, blastNm3min: number): TimelineAction {
  const change = Math.round(blastNm3min) - Math.round(previousNm3min);
  if (blastNm3min === 0) return { title: 'Blast off by plant procedure' };
  if (previousNm3min === 0) return { title: 'Blast on by plant procedure' };
  if (change === 0) return { title: 'Keep the blast steady' };
  return { title: change > 0 ? 'Raise blast if descent is even' : 'Reduce the blast' };
}

/** Returns the `events` of an hour, or its routine blast step. Blast off follows them; blast on precedes them. */
export function planHourActions(
  events: TimelineAction[],
  previousNm3min: number,
  blastNm3min: number,
): Pick<TimelineEntry, 'actions' | 'isMilestone' | 'blastNm3min'> {
  const isStopOrStart = blastNm3min === 0 || previousNm3min === 0;
  const blastActions =
    isStopOrStart || events.length === 0 ? [describeBlastStep(previousNm3min, blastNm3min)] : [];
  return {
    actions: blastNm3min === 0 ? [...events, ...blastActions] : [...blastActions, ...events],
    isMilestone: isStopOrStart || events.length > 0,
    blastNm3min,
  };
}
