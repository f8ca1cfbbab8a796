import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { formatDuration } from '@/lib/display/clockTime';
import {
  CAUSE_LABELS,
  describeDelayKind,
  formatDelayTimes,
  type DelayDoubt,
} from '@/lib/features/operations/delays/delays';
import type { Delay } from '@/lib/storage/tables/operations/delays';
import { DelaySheet } from './DelaySheet';
import type { DelayActions } from './useDelayActions';

interface RunningDelayCardProps {
  delay: Delay;
  doubt: DelayDoubt | null;
  actions: DelayActions;
}

const QUESTIONS: Record<DelayDoubt, string> = {
  unconfirmed: 'Nobody has confirmed this for an hour. Has it lasted all this time?',
  castOpened: 'A cast has opened since. Is the blast still off?',
};

/** Has no one-tap end: on a delay that ended earlier, that would take the metal made since out of the hearth. */
function DoubtedDelayButtons({
  delay,
  actions,
  onEdit,
}: RunningDelayCardProps & { onEdit: () => void }): ReactElement {
  const [isEnding, setIsEnding] = useState(false);
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        <Button
          label={delay.kind === 'off' ? 'Still off blast' : 'Still reduced'}
          size="large"
          variant="secondary"
          shouldFill
          onPress={() => actions.confirmDelay(delay)}
        />
        <Button label="It has ended" size="large" shouldFill onPress={() => setIsEnding(true)} />
      </Row>
      {isEnding && (
        <>
          <AppText variant="button">When did it end?</AppText>
          <Row gap="sm" align="stretch">
            <Button
              label="Just now"
              size="large"
              variant="secondary"
              shouldFill
              onPress={() => actions.endDelay(delay)}
            />
            <Button
              label="Earlier: set the time"
              size="large"
              variant="secondary"
              shouldFill
              onPress={onEdit}
            />
          </Row>
        </>
      )}
    </Column>
  );
}

export function RunningDelayCard(props: RunningDelayCardProps): ReactElement {
  const { delay, doubt, actions } = props;
  const nowMs = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = (): void => setIsEditing(true);
  const isFlowMissing = delay.kind === 'reduced' && delay.flowNm3min === null;
  return (
    <Card>
      <Row gap="sm" justify="space-between" align="flex-start">
        <Column shouldFill>
          <AppText variant="section">{describeDelayKind(delay)}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${CAUSE_LABELS[delay.cause]} · ${formatDelayTimes(delay, nowMs)}`}</AppText>
        </Column>
        <StatusChip tone="amber" label={formatDuration(nowMs - Date.parse(delay.startedAt))} />
      </Row>
      {doubt ? (
        <>
          <AppText color="warning">{QUESTIONS[doubt]}</AppText>
          <DoubtedDelayButtons {...props} onEdit={openSheet} />
        </>
      ) : (
        <Row gap="sm" align="stretch">
          <Button
            label={isFlowMissing ? 'Enter the flow' : 'Edit'}
            accessibilityLabel={isFlowMissing ? undefined : 'Edit the delay'}
            size="large"
            variant="secondary"
            onPress={openSheet}
          />
          <Button label="End the delay" size="large" shouldFill onPress={() => actions.endDelay(delay)} />
        </Row>
      )}
      {isEditing && <DelaySheet initialDelay={delay} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
