import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FigureView } from '@/components/ui/Figures';
import { Column, Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import type { StatusLabel } from '@/lib/display/figures';
import type { WearPointEvaluation } from '@/lib/features/operations/hearth-wear/evaluateWear';
import { describeCarbon, describeLining } from '@/lib/features/operations/hearth-wear/wearFigures';

interface CarbonHeadlineProps {
  subject: string;
  evaluation: WearPointEvaluation | null;
  statusLabel: StatusLabel;
}

/** The remaining carbon of one point, with a status. */
export function CarbonHeadline({ subject, evaluation, statusLabel }: CarbonHeadlineProps): ReactElement {
  const { tone } = statusLabel;
  useStatusFeedback(tone === 'neutral' || tone === 'info' ? null : tone);
  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-start" justify="space-between" shouldWrap>
        <FigureView
          label={`${subject}, ${evaluation?.condition.isHistoryComplete === false ? 'unproven' : 'low bound'}`}
          {...describeCarbon(evaluation)}
          size="headline"
        />
        <StatusChip {...statusLabel} subject="Hearth wear" />
      </Row>
      {evaluation && (
        <AppText variant="caption" color="textSecondary">
          {describeLining(evaluation)}
        </AppText>
      )}
    </Column>
  );
}
