import type { ReactElement } from 'react';
import { TimeField } from '@/components/forms/DateTimeField';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureView } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { toIsoString } from '@/lib/display/clockTime';
import { formatNumber } from '@/lib/display/formatNumber';
import { getLadleAdvice } from '@/lib/features/operations/casts/ladleAdvice';
import type { HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import { updateShiftState, type ShiftState } from '@/lib/storage/tables/operations/shiftStates';

export function LadleCard({
  state,
  evaluation,
}: {
  state: ShiftState;
  evaluation: HearthEvaluation;
}): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const ladlesAtMs = state.ladlesExpectedAt === null ? null : Date.parse(state.ladlesExpectedAt);
  const advice = ladlesAtMs === null ? null : getLadleAdvice(evaluation, ladlesAtMs);
  const saveTime = (ladlesExpectedAt: string | null): void =>
    void writeDatabase((connection) => updateShiftState(connection, state.furnaceId, { ladlesExpectedAt }));

  return (
    <Card>
      <TimeField
        label="Ladles expected at"
        value={ladlesAtMs}
        onChange={(timeMs) => saveTime(toIsoString(timeMs))}
        onClear={() => saveTime(null)}
      />
      {advice && advice.maxProductionTph !== null && (
        <FigureView
          label="Highest production that stays below red"
          value={formatNumber(advice.maxProductionTph, 0)}
          unit="t/h"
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
