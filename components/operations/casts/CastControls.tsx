import { useState, type ReactElement } from 'react';
import type { CastControlsProps } from '@/components/operations/hearth/HearthRoute';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import type { Cast } from '@/lib/storage/tables/operations/casts';
import { CastSheet } from './CastSheet';
import { OpenCastCard } from './OpenCastCard';
import { useCastActions } from './useCastActions';

/** The button count above which "No. 1" wraps on a 320 dp screen. */
const MAX_PREFIXED_BUTTON_COUNT = 3;

/** A card per open cast, and a button per closed taphole. */
export function CastControls({ furnaceId, log, evaluation }: CastControlsProps): ReactElement {
  const { settings, openCasts, overdueCasts } = evaluation;
  const actions = useCastActions(furnaceId);
  const [editedCast, setEditedCast] = useState<Cast | null>(null);
  const isOpen = (tapholeNo: number): boolean => openCasts.some(({ cast }) => cast.tapholeNo === tapholeNo);
  return (
    <>
      {openCasts.map((openCast) => (
        <OpenCastCard
          key={openCast.cast.id}
          cast={openCast.cast}
          isOverdue={overdueCasts.includes(openCast)}
          actions={actions}
          onEdit={() => setEditedCast(openCast.cast)}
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
                label={
                  settings.tapholeCount > MAX_PREFIXED_BUTTON_COUNT ? String(tapholeNo) : `No. ${tapholeNo}`
                }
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
