import type { ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureView } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import { formatAge } from '@/lib/display/clockTime';
import { describeValue } from '@/lib/display/formatNumber';
import { buildLengthChart } from '@/lib/features/operations/tapholes/buildLengthChart';
import { evaluateTaphole } from '@/lib/features/operations/tapholes/evaluateTaphole';
import type { TapholeLog } from '@/lib/storage/tables/operations/tapholeLogs';

/** `logs` holds at least one check, newest first. */
export function TapholeConditionCard({
  logs,
  targetLengthM,
}: {
  logs: readonly TapholeLog[];
  targetLengthM: number;
}): ReactElement {
  const nowMs = useNow();
  const { tone, label, reason } = evaluateTaphole(logs, targetLengthM, nowMs);
  useStatusFeedback(tone === 'neutral' ? null : tone);
  return (
    <Card>
      <Row gap="xs" align="flex-start" justify="space-between" shouldWrap>
        <FigureView
          label={`Length, ${formatAge(logs[0].at, nowMs)}`}
          {...describeValue(logs[0].lengthM, 2, 'm')}

          size="headline"
        />
        <StatusChip tone={tone} label={label} subject="Taphole" />
      </Row>
      <AppText color={tone === 'red' ? 'danger' : 'textSecondary'}>{reason}</AppText>
      {logs.length > 1 && <Chart buildDrawing={(width) => buildLengthChart(logs, targetLengthM, width)} />}
    </Card>
  );
}
