import type { ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HeadlineFigures } from '@/components/ui/HeadlineFigures';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/components/ui/useNow';
import { formatQuantity } from '@/lib/display/formatNumber';
import { findLeakAdvice, listDayQueries } from '@/lib/features/operations/days/dayAdvice';
import { listDayFigures } from '@/lib/features/operations/days/dayFigures';
import { BLAST_CHECK_METHOD_NOTES, DAY_METHOD_NOTES } from '@/lib/features/operations/days/dayMethod';
import { describePartialOutput, estimateDayOutput } from '@/lib/features/operations/days/dayValues';
import type { ResolvedDay } from '@/lib/features/operations/days/resolveDays';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { LeakNotice } from './LeakNotice';

interface DayResultsProps {
  furnace: Furnace;
  /** The day, after the week before it. */
  days: readonly ResolvedDay[];
  /** Enters `outputT` as the day's output. */
  onUseOutput: (outputT: number) => void;
}

/** The headline figures of a day record, and what needs a second look. */
export function DayResults({ furnace, days, onUseOutput }: DayResultsProps): ReactElement {
  const nowMs = useNow();
  const day = days[days.length - 1];
  const { tapped, isRunning } = day;
  const expectedT = estimateDayOutput(days);
  const partialOutput = describePartialOutput(day);
  const leakAdvice = findLeakAdvice(day, days);
  const isUsable = tapped && !isRunning && tapped.weighedCount === tapped.count;
  return (
    <>
      <Card>
        <HeadlineFigures figures={listDayFigures(day)} />
        {expectedT !== null && (
          <AppText
            variant="caption"
            color="textSecondary"
          >{`The day’s blast and oxygen suggest about ${formatQuantity(expectedT, 0, 't')}.`}</AppText>
        )}
        <ResultFooter inputGroups={[]} methodNotes={[...DAY_METHOD_NOTES, ...BLAST_CHECK_METHOD_NOTES]} />
      </Card>
      {leakAdvice && <LeakNotice advice={leakAdvice} furnaceId={furnace.id} />}
      {partialOutput && (
        <Notice
          tone="neutral"
          text={`Tapped: ${partialOutput}. ${isRunning ? 'The output is filled in when the day ends.' : 'Enter the day’s output, or complete the cast log.'}`}
          action={isUsable ? { label: 'That was all', onPress: () => onUseOutput(tapped.massT) } : undefined}
        />
      )}
      {listDayQueries(day, nowMs).map((advice) => (
        <Notice key={advice.text} {...advice} />
      ))}
    </>
  );
}
