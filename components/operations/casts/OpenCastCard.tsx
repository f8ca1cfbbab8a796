import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { formatRelativeTime } from '@/lib/display/clockTime';
import { formatCastDuration } from '@/lib/features/operations/casts/casts';
import type { Cast } from '@/lib/storage/tables/operations/casts';
import type { CastActions } from './useCastActions';

interface OpenCastCardProps {
  cast: Cast;
  isOverdue: boolean;
  actions: CastActions;
  onEdit: () => void;
}

function getButtonLabels(label: string, cast: Cast): { label: string; accessibilityLabel: string } {
  return { label, accessibilityLabel: `${label}, taphole ${cast.tapholeNo}` };
}

/** "Slag started" stays in place once used, so that a double tap cannot land on a closing button. */
function RunningCastButtons({ cast, actions }: OpenCastCardProps): ReactElement {
  return (
    <Column gap="sm">
      <Button
        {...getButtonLabels('Slag started', cast)}
        size="large"
        variant={cast.slagStartedAt ? 'secondary' : 'primary'}
        isDisabled={cast.slagStartedAt !== null}
        onPress={() => actions.startSlag(cast)}
      />
      <Row gap="sm" align="stretch">
        <Button
          {...getButtonLabels('Closed, not dry', cast)}
          size="large"
          variant="secondary"
          shouldFill
          onPress={() => actions.closeTaphole(cast, false)}
        />
        <Button
          {...getButtonLabels('Closed dry', cast)}
          size="large"
          variant={cast.slagStartedAt ? 'primary' : 'secondary'}
          shouldFill
          onPress={() => actions.closeTaphole(cast, true)}
        />
      </Row>
    </Column>
  );
}

function ClosingTimeButtons({ cast, actions, onEdit }: OpenCastCardProps): ReactElement {
  return (
    <>
      <AppText variant="button">When did it close?</AppText>
      <Row gap="sm" align="stretch">
        <Button
          label="Just now, not dry"
          size="large"
          variant="secondary"
          shouldFill
          onPress={() => actions.closeTaphole(cast, false)}
        />
        <Button
          label="Just now, dry"
          size="large"
          variant="secondary"
          shouldFill
          onPress={() => actions.closeTaphole(cast, true)}
        />
      </Row>
      <Button label="Earlier: set the time" size="large" variant="secondary" onPress={onEdit} />
    </>
  );
}

/** Has no one-tap close: on a cast that ended earlier, "Closed dry" would reset the level of a full hearth. */
function OverdueCastButtons(props: OpenCastCardProps): ReactElement {
  const { cast, actions } = props;
  const [isClosing, setIsClosing] = useState(false);
  return (
    <Column gap="sm">
      <AppText color="textSecondary">Has it been open all this time?</AppText>
      {cast.slagStartedAt === null && (
        <Button
          {...getButtonLabels('Slag started', cast)}
          size="large"
          variant="secondary"
          onPress={() => actions.startSlag(cast)}
        />
      )}
      <Row gap="sm" align="stretch">
        <Button
          {...getButtonLabels('Still casting', cast)}
          size="large"
          variant="secondary"
          shouldFill
          onPress={() => actions.confirmRunning(cast)}
        />
        <Button
          {...getButtonLabels('It has closed', cast)}
          size="large"
          shouldFill
          onPress={() => setIsClosing(true)}
        />
      </Row>
      {isClosing && <ClosingTimeButtons {...props} />}
    </Column>
  );
}

export function OpenCastCard(props: OpenCastCardProps): ReactElement {
  const { cast, isOverdue } = props;
  const nowMs = useNow();
  const slagText = cast.slagStartedAt ? ` · slag ${formatRelativeTime(cast.slagStartedAt, nowMs)}` : '';
  return (
    <Card>
      <Row gap="sm" justify="space-between" shouldWrap>
        <Column>
          <AppText variant="section">{`Taphole ${cast.tapholeNo}`}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${cast.castNo === null ? 'Opened' : `Cast ${cast.castNo}, opened`} ${formatRelativeTime(cast.openedAt, nowMs)}${slagText}`}</AppText>
        </Column>
        <StatusChip tone={isOverdue ? 'amber' : 'info'} label={formatCastDuration(cast, nowMs)} />
      </Row>
      {isOverdue ? <OverdueCastButtons {...props} /> : <RunningCastButtons {...props} />}
    </Card>
  );
}
