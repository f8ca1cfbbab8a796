import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import type { HearthLog } from '@/lib/features/hearth/hearthLog';
import type { HearthSettings } from '@/lib/features/hearth/resolveHearthSettings';
import { listUnitNumbers } from '@/lib/features/shift/listUnitNumbers';
import type { Cast } from '@/lib/storage/tables/casts';
import { CastSheet } from './CastSheet';
import { OpenCastCard } from './OpenCastCard';
import { useCastActions } from './useCastActions';

interface CastControlsProps {
  furnaceId: string;
  log: HearthLog;
  settings: HearthSettings;
}

/** A card per open cast, and a button per closed taphole. */
export function CastControls({ furnaceId, log, settings }: CastControlsProps): ReactElement {
  const actions = useCastActions(furnaceId);
  const [editedCast, setEditedCast] = useState<Cast | null>(null);
  const openCasts = log.casts.filter((cast) => cast.closedAt === null);
  const isOpen = (tapholeNo: number): boolean => openCasts.some((cast) => cast.tapholeNo === tapholeNo);
  return (
    <>
      {openCasts.map((cast) => (
        <OpenCastCard
          key={cast.id}
          cast={cast}
          settings={settings}
          actions={actions}
          onEdit={() => setEditedCast(cast)}
        />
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
      {editedCast && (
        <CastSheet
          initialCast={editedCast}
          isNew={false}
          log={log}
          settings={settings}
          onClose={() => setEditedCast(null)}
        />
      )}
    </>
  );
}
