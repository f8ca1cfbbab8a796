import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { isCastOverdue } from '@/lib/features/casts/castOutflows';
import { formatCastDuration } from '@/lib/features/casts/casts';
import type { HearthSettings } from '@/lib/features/hearth/resolveHearthSettings';
import { listUnitNumbers } from '@/lib/features/shift/listUnitNumbers';
import { formatRelativeTime } from '@/lib/inputs/clockTime';
import type { Cast } from '@/lib/storage/tables/casts';
import { useCastActions, type CastActions } from './useCastActions';

interface OpenCastCardProps {
  cast: Cast;
  settings: HearthSettings;
  actions: CastActions;
}

/** "Slag started" stays in place once used, so that a double tap cannot land on a closing button. */
function OpenCastCard({ cast, settings, actions }: OpenCastCardProps): ReactElement {
  const nowMs = useNow();
  const isOverdue = isCastOverdue(cast, settings, nowMs);
  const slagText = cast.slagStartedAt ? ` · slag ${formatRelativeTime(cast.slagStartedAt, nowMs)}` : '';
  const getLabels = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: `${label}, taphole ${cast.tapholeNo}`,
  });
  return (
    <Card>
      <Row gap="sm" justify="space-between" shouldWrap>
        <Column>
          <AppText variant="section">{`Taphole ${cast.tapholeNo}`}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
          >{`Opened ${formatRelativeTime(cast.openedAt, nowMs)}${slagText}`}</AppText>
        </Column>
        <StatusChip tone={isOverdue ? 'amber' : 'info'} label={formatCastDuration(cast, nowMs)} />
      </Row>
      <Column gap="sm">
        <Button
          {...getLabels('Slag started')}
          size="large"
          variant={cast.slagStartedAt ? 'secondary' : 'primary'}
          isDisabled={cast.slagStartedAt !== null}
          onPress={() => actions.startSlag(cast)}
        />
        <Row gap="sm" align="stretch">
          <Button
            {...getLabels('Closed, not dry')}
            size="large"
            variant="secondary"
            shouldFill
            onPress={() => actions.closeTaphole(cast, false)}
          />
          <Button
            {...getLabels('Closed dry')}
            size="large"
            variant={cast.slagStartedAt ? 'primary' : 'secondary'}
            shouldFill
            onPress={() => actions.closeTaphole(cast, true)}
          />
        </Row>
        {isOverdue && (
          <Button
            {...getLabels('Still casting')}
            size="large"
            variant="secondary"
            onPress={() => actions.confirmRunning(cast)}
          />
        )}
      </Column>
    </Card>
  );
}

interface CastControlsProps {
  furnaceId: string;
  casts: readonly Cast[];
  settings: HearthSettings;
}

/** A card per open cast, and a button per closed taphole. */
export function CastControls({ furnaceId, casts, settings }: CastControlsProps): ReactElement {
  const actions = useCastActions(furnaceId);
  const openCasts = casts.filter((cast) => cast.closedAt === null);
  const isOpen = (tapholeNo: number): boolean => openCasts.some((cast) => cast.tapholeNo === tapholeNo);
  return (
    <>
      {openCasts.map((cast) => (
        <OpenCastCard key={cast.id} cast={cast} settings={settings} actions={actions} />
      ))}
      {settings.tapholeCount === 1 && !isOpen(1) && (
        <Button label="Taphole opened" size="large" onPress={() => actions.openTaphole(1)} />
      )}
      {settings.tapholeCount > 1 && (
        <Column gap="xs">
          <AppText variant="button">Taphole opened</AppText>
          <Row gap="sm" align="stretch">
            {listUnitNumbers(settings.tapholeCount).map((tapholeNo) => (
              <Button
                key={tapholeNo}
                label={`No. ${tapholeNo}`}
                accessibilityLabel={`Taphole ${tapholeNo} opened`}
                size="large"
                variant={openCasts.length > 0 ? 'secondary' : 'primary'}
                shouldFill
                isDisabled={isOpen(tapholeNo)}
                onPress={() => actions.openTaphole(tapholeNo)}
              />
            ))}
          </Row>
        </Column>
      )}
    </>
  );
}
