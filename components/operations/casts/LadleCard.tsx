import type { ReactElement } from 'react';
import { TimeField } from '@/components/forms/DateTimeField';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureView } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { toIsoString } from '@/lib/display/clockTime';
import { describeValue } from '@/lib/display/formatNumber';
import { getLadleAdvice } from '@/lib/features/operations/casts/ladleAdvice';
import type { HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import { SHIFT_STATES_TABLE } from '@/lib/storage/tables/operations/shiftStates';

export function LadleCard({
  furnaceId,
  evaluation,
}: {
  furnaceId: string;
  evaluation: HearthEvaluation;
}): ReactElement {
  const source = selectFurnaceRecord(SHIFT_STATES_TABLE, furnaceId);
  const { data: state } = useRecord(source);
  const updateState = useRecordUpdate(source);
  const ladlesAtMs = state?.ladlesExpectedAt ? Date.parse(state.ladlesExpectedAt) : null;
  const advice = ladlesAtMs === null ? null : getLadleAdvice(evaluation, ladlesAtMs);
  const saveTime = (ladlesExpectedAt: string | null): void =>
    updateState((current) => ({ ...current, ladlesExpectedAt }));

  return (
    <Card>
      <TimeField
        label="Ladles expected at"
        isFuture
        value={ladlesAtMs}
        onChange={(timeMs) => saveTime(toIsoString(timeMs))}
        onClear={() => saveTime(null)}
      />
      {advice && advice.maxProductionTph !== null && (
        <FigureView
          label="Highest production that stays below red"
          {...describeValue(advice.maxProductionTph, 0, 't/h')}
        />
      )}
      {advice ? (
        <Notice tone={advice.tone} text={advice.text} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          If ladles are late, set their time to see how far to reduce production.
        </AppText>
      )}
    </Card>
  );
}
