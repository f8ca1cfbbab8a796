import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FigureView } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import { SPACING } from '@/lib/display/tokens';
import type { HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import { getHeadlineFigure } from '@/lib/features/operations/hearth/hearthFigures';

/** The countdown and the status chip. */
export function HearthHeadline({ evaluation }: { evaluation: HearthEvaluation }): ReactElement {
  useStatusFeedback(evaluation.status);
  return (
    <Row align="flex-start" justify="space-between" shouldWrap style={styles.row}>
      <FigureView
        {...getHeadlineFigure(evaluation)}
        size={evaluation.unknownReason === 'stale' ? 'result' : 'headline'}
      />
      <StatusChip {...evaluation.statusLabel} subject="Hearth" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.xs },
});
