import type { LoadState } from '@/components/storage/useDatabaseQuery';
import { useRecord } from '@/components/storage/useRecord';
import { useNow } from '@/components/ui/useNow';
import type { StatusLabel } from '@/lib/display/figures';
import type { HearthLevel } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import { evaluateHearth, type HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import { selectHearthLog } from '@/lib/features/operations/hearth/hearthEntries';
import type { HearthLog } from '@/lib/features/operations/hearth/hearthLog';
import { resolveHearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

interface HearthStatus {
  statusLabel: StatusLabel;
  /** The level, or null when the level is unknown or stale. */
  level: HearthLevel | null;
  /** The evaluation, or null when the log could not be read. */
  evaluation: HearthEvaluation | null;
}

const UNREADABLE_STATUS: HearthStatus = {
  statusLabel: { tone: 'amber', label: 'Log unreadable' },
  level: null,
  evaluation: null,
};

export function useHearthLog(furnaceId: string): LoadState<HearthLog> {
  return useRecord(selectHearthLog(furnaceId));
}

/** Returns the hearth status of a furnace, updated every minute, or null while it loads. */
export function useHearthStatus(furnaceBurden: FurnaceBurden): HearthStatus | null {
  const nowMs = useNow();
  const { data: log, isError } = useHearthLog(furnaceBurden.furnace.id);
  if (isError) return UNREADABLE_STATUS;
  if (!log) return null;
  const evaluation = evaluateHearth(log, resolveHearthSettings(furnaceBurden, log.settings), nowMs);
  return { statusLabel: evaluation.statusLabel, level: evaluation.level, evaluation };
}
