import { useState, type ReactElement } from 'react';
import { TimeField } from '@/components/forms/DateTimeField';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { findFutureTimeError, formatRelativeTime } from '@/lib/display/clockTime';
import { formatQuantity } from '@/lib/display/formatNumber';
import { getProductionRate } from '@/lib/engine/operations/hearth/hearthEvents';
import { moveProductionRate } from '@/lib/features/operations/hearth/hearthEntries';
import type { HearthEditor } from './useHearthEditor';

/** Shows a change of production rate since the last dry cast, and lets the user correct its time. */
export function RateChangeNotice({
  log,
  evaluation,
}: Pick<HearthEditor, 'log' | 'evaluation'>): ReactElement | null {
  const writeDatabase = useDatabaseWrite();
  const [isEditing, setIsEditing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { events, level, lastDryMs, nowMs } = evaluation;
  const rate = log.rates.at(-1);
  const change = events.rateChanges.at(-1);
  if (!level || !rate || !change || lastDryMs === null || change.atMs <= lastDryMs) return null;

  const moveRate = (atMs: number): void => {
    const futureTimeError = findFutureTimeError(atMs, nowMs);
    setErrorMessage(futureTimeError);
    if (futureTimeError) return;
    setIsEditing(false);
    void writeDatabase((connection) => moveProductionRate(connection, rate, atMs));
  };
  const currentRate = formatQuantity(change.productionTph, 0, 't/h');
  const previousRate = formatQuantity(getProductionRate(events, change.atMs - 1), 0, 't/h');

  return (
    <>
      <Notice
        tone="info"
        text={`${currentRate} counts from ${formatRelativeTime(change.atMs, nowMs)}, and ${previousRate} before that.`}
        action={{
          label: 'Change',
          accessibilityLabel: 'Change when the rate started',
          onPress: () => setIsEditing(true),
        }}
      />
      {isEditing && (
        <Sheet title={`When did ${currentRate} start?`} onClose={() => setIsEditing(false)}>
          <AppText color="textSecondary">It replaces any other rate from that time onward.</AppText>
          <TimeField
            label="Rate started"
            value={change.atMs}
            onChange={moveRate}
            errorMessage={errorMessage}
          />
          <Button
            label={`Since the last dry cast, ${formatRelativeTime(lastDryMs, nowMs)}`}
            variant="secondary"
            size="large"
            onPress={() => moveRate(lastDryMs)}
          />
        </Sheet>
      )}
    </>
  );
}
