import { MS_PER_DAY } from '@/lib/core/constants';
import type { Advice, Figure, StatusLabel } from '@/lib/display/figures';
import { hasSampleEnded } from '@/lib/features/furnace/setup/hasSampleEnded';
import { hasLoggedStop } from '@/lib/features/operations/cooling/readCoolingRecords';
import { isAlarm } from '@/lib/features/operations/cooling/roundStatus';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { ToolId } from './toolCatalog';

/** A log whose last entry is older than this is no longer kept, so no entry of it is overdue. */
const ABANDONED_AFTER_MS = 14 * MS_PER_DAY;

/** An amber or red finding, a running plan (info), or an overdue entry (neutral). */
export interface ToolAlert extends Advice {
  title: string;
  /** The screen that shows the cause. Default: the tool's own. */
  route?: string;
}

/** What the tile of a tool and Home show of it. A tool that was never used has an empty state. */
export interface ToolState {
  status?: StatusLabel;
  /** The tile's figure, such as "48 min" with "to danger". */
  reading?: { value: string; note: string };
  /** The headline figures for the furnace's card on Home. */
  figures?: Figure[];
  /** A reservation that must accompany `reading` and `figures`. */
  caveat?: string;
  alerts?: ToolAlert[];
  /** Replaces the route in the catalog. */
  route?: string;
}

export type ToolStates = Partial<Record<ToolId, ToolState>>;

export interface ToolContext {
  connection: SqlConnection;
  furnaceBurden: FurnaceBurden;
  /** A whole minute. */
  nowMs: number;
}

/** Returns the first sentence of `text`. The screen that an alert opens shows the rest. */
export function getFirstSentence(text: string): string {
  return /^.*?\.(?=\s+[A-Z])/.exec(text)?.[0] ?? text;
}

/** Returns an alert titled `title` for each amber or red item of `advice`. */
export function convertAdviceToAlerts(title: string, advice: readonly Advice[]): ToolAlert[] {
  return advice.filter(isAlarm).map(({ tone, text }) => ({ tone, title, text: getFirstSentence(text) }));
}

/**
 * Returns whether a log with an entry at `lastEntryMs` expects another: it is still kept, the blast is on, and the
 * furnace is not a sample that has ended.
 */
export async function isEntryExpected(
  { connection, furnaceBurden: { furnace }, nowMs }: ToolContext,
  lastEntryMs: number,
): Promise<boolean> {
  if (nowMs - lastEntryMs > ABANDONED_AFTER_MS || hasSampleEnded(furnace, nowMs)) return false;
  return !(await hasLoggedStop(connection, furnace.id, nowMs, nowMs));
}

export function formatReading({ value, note }: NonNullable<ToolState['reading']>): string {
  return `${value} ${note}`.trim();
}
