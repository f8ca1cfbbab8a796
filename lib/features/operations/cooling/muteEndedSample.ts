import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { RoundStatus } from './roundStatus';

/** Returns `status` without its alarms if `furnace` is a sample whose last generated round has become overdue. */
export function muteEndedSample(status: RoundStatus, { sampleEndsAt }: Furnace): RoundStatus {
  // The generated rounds give no red, so a red status follows from an entry of the user.
  if (!sampleEndsAt || status.lastReadMs === null || status.statusLabel.tone === 'red') return status;
  const isOverdue = status.findings.some(({ id }) => id === 'overdue');
  return isOverdue && status.lastReadMs <= Date.parse(sampleEndsAt)
    ? { ...status, statusLabel: { tone: 'neutral', label: 'Sample ended' }, findings: [] }
    : status;
}
