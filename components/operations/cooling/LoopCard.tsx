import type { ReactElement } from 'react';
import { TrendChart } from '@/components/charts/TrendChart';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ActionPlanLinks } from '@/components/operations/action-plans/ActionPlanRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureView } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import { createCustomTrendRange } from '@/lib/charts/trendRange';
import { formatAge } from '@/lib/display/clockTime';
import { describeLeakCost, describeLoopLoss } from '@/lib/features/operations/cooling/coolingFigures';
import { LEAK_METHOD_NOTE } from '@/lib/features/operations/cooling/coolingMethod';
import { buildLoopTrend } from '@/lib/features/operations/cooling/coolingTrends';
import type { LoopEvaluation } from '@/lib/features/operations/cooling/evaluateLoop';

/** The balance of one loop. The coke that a leak costs comes after its action plan, because fuel is no remedy. */
export function LoopCard({
  evaluation,
  furnaceId,
}: {
  evaluation: LoopEvaluation;
  furnaceId: string;
}): ReactElement {
  const nowMs = useNow();
  const { condition, statusLabel, text, cokeKgPerT, readings } = evaluation;
  useStatusFeedback(condition.status);
  const trend = buildLoopTrend(evaluation);
  const lastAt = readings.at(-1)?.at;
  return (
    <>
      <Card>
        <Row gap="xs" align="flex-start" justify="space-between" shouldWrap>
          <FigureView
            {...describeLoopLoss(evaluation)}
            label={lastAt ? `Loss, ${formatAge(lastAt, nowMs)}` : 'Loss'}
            size="headline"
          />
          <StatusChip {...statusLabel} subject="Leak balance" />
        </Row>
        <AppText color={statusLabel.tone === 'red' ? 'danger' : 'textSecondary'}>{text}</AppText>
        {trend.points.length > 1 && (
          <TrendChart
            trend={trend}
            range={createCustomTrendRange(trend.points[0].atMs, trend.points[trend.points.length - 1].atMs)}
          />
        )}
        <ResultFooter inputGroups={[]} methodNotes={[LEAK_METHOD_NOTE]} />
      </Card>
      {evaluation.actionPlanIds.length > 0 && (
        <ActionPlanLinks
          actionPlanIds={evaluation.actionPlanIds}
          furnaceId={furnaceId}
          subtitle="Open the action plan"
        />
      )}
      {cokeKgPerT !== null && <Notice tone="neutral" text={describeLeakCost(evaluation)} />}
    </>
  );
}
