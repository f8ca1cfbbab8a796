import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FigureView } from '@/components/ui/Figures';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatRelativeTime } from '@/lib/display/clockTime';
import { SPACING } from '@/lib/display/tokens';
import type { CorrectionContext } from '@/lib/features/operations/corrections/correctionContext';
import {
  buildOrderHeadline,
  type CorrectionOrder,
} from '@/lib/features/operations/corrections/correctionInstruction';
import { CORRECTION_KINDS } from '@/lib/features/operations/corrections/correctionKinds';
import { isOutageKind } from '@/lib/features/operations/corrections/correctionLog';
import { listCorrectionNotes } from '@/lib/features/operations/corrections/correctionMethod';
import type { CorrectionAnswer } from '@/lib/features/operations/corrections/proposal';
import { OrderSteps } from './OrderSteps';

interface AnswerCardProps {
  context: CorrectionContext;
  answer: CorrectionAnswer;
  /** The order, or null for a refusal. */
  order: CorrectionOrder | null;
}

/** The answer to a correction, with its steps. `children` follow them. */
export function AnswerCard({
  context,
  answer,
  order,
  children,
}: PropsWithChildren<AnswerCardProps>): ReactElement {
  const { request, outcome } = answer;
  const headline = order && buildOrderHeadline(order);

  return (
    <Card>
      {!outcome.isOk && <Notice {...outcome.error} />}
      {outcome.isOk && headline && (
        <>
          <Column gap="xs">
            <Row align="flex-end" justify="space-between" shouldWrap style={styles.headline}>
              <FigureView
                label={headline.label}
                value={headline.value}
                unit={headline.unit}
                size="headline"
              />
              <Column style={styles.change}>
                <StatusChip tone="info" label={headline.change} />
              </Column>
            </Row>
            <AppText variant="caption" color="textSecondary">
              {CORRECTION_KINDS[request.kind].isRuleOfThumb && (
                <AppText variant="captionStrong">Rule of thumb. </AppText>
              )}
              {outcome.value.explanation}
            </AppText>
          </Column>
          <Divider />
          <OrderSteps order={order} />
          {isOutageKind(request.kind) && (
            <AppText variant="bodyStrong">
              {`The coke reaches the tuyeres from ${formatRelativeTime(order.track.arrivalMs, context.nowMs)}.`}
            </AppText>
          )}
        </>
      )}
      {children}
      <ResultFooter inputGroups={[]} methodNotes={listCorrectionNotes(request.kind)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { columnGap: SPACING.sm },
  change: { paddingVertical: SPACING.sm },
});
