import type { PropsWithChildren, ReactElement } from 'react';
import { ResultGate } from '@/components/forms/ResultGate';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import type { Result } from '@/lib/core/result';
import { formatQuantity } from '@/lib/display/formatNumber';
import { listSlagFigures } from '@/lib/features/furnace/burden/burdenFigures';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { getSlagStatus } from '@/lib/features/furnace/burden/slagChecks';
import { addCurrentValues } from '@/lib/features/furnace/setup/currentValues';
import { useCurrentBurden } from './useCurrentBurden';

interface SlagSummaryCardProps {
  title: string;
  outcome: Result<Pick<BurdenEvaluation, 'checks' | 'result'>, string>;
}

/** B2, Al2O3 and MgO with their chips, or the reason that there is no result. `children` end the card. */
export function SlagSummaryCard({
  title,
  outcome,
  children,
}: PropsWithChildren<SlagSummaryCardProps>): ReactElement {
  useStatusFeedback(outcome.isOk ? getSlagStatus(outcome.value.checks) : null);
  const current = useCurrentBurden();
  if (!outcome.isOk) return <Notice tone="red" title="No result" text={outcome.error} />;
  return (
    <ResultGate>
      <Card>
        <Row gap="sm" justify="space-between" align="baseline">
          <AppText variant="button">{title}</AppText>
          <AppText color="textSecondary">
            {formatQuantity(outcome.value.result.slagKgPerThm, 0, 'kg/t')}
          </AppText>
        </Row>
        <FigureRow
          figures={addCurrentValues(
            listSlagFigures(outcome.value.checks),
            current && listSlagFigures(current.evaluation.checks),
          )}
        />
        {children}
      </Card>
    </ResultGate>
  );
}
