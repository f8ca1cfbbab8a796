import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FigureView } from '@/components/ui/Figures';
import { Column, Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Figure } from '@/lib/display/figures';

/** The one large figure of a card, with its status at the top right. */
export function HeadlineFigure({ status, note, ...figure }: Figure): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="xs" justify="space-between" align="flex-start" shouldWrap>
        <FigureView {...figure} size="headline" />
        {status && <StatusChip {...status} subject={figure.label} />}
      </Row>
      {note ? (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}
