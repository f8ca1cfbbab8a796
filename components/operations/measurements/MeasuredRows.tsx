import type { ComponentProps, ReactElement } from 'react';
import type { BurdenResultRows } from '@/components/furnace/burden/BurdenResults';
import { useTrial } from '@/components/furnace/setup/TrialContext';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Column } from '@/components/ui/Layout';
import { formatDay } from '@/lib/display/formatDate';
import {
  compareWithMeasured,
  readRecentAnalyses,
} from '@/lib/features/operations/measurements/recentAnalyses';
import { convertDayToDate } from '@/lib/features/operations/shifts/productionDays';
import { useLogQuery } from './useLogQuery';

/** The last week's analyses beside the calculated values of `view`, for the burden's result card. It is empty without any. */
export function MeasuredRows({
  furnaceBurden,
  evaluation,
  view,
}: ComponentProps<BurdenResultRows>): ReactElement | null {
  const isTrial = useTrial().current !== null;
  const { data: analyses } = useLogQuery(['recentAnalyses'], furnaceBurden.furnace.id, readRecentAnalyses);
  // No analysis belongs to the burden of a trial.
  const comparison = analyses && !isTrial && compareWithMeasured(analyses, evaluation, view);
  if (!comparison) return null;
  return (
    <>
      <Divider />
      <Column>
        <AppText variant="bodyStrong">Measured</AppText>
        <AppText variant="caption" color="textSecondary">
          {`Mean of the last 7 days, latest on ${formatDay(convertDayToDate(comparison.lastDay))}`}
        </AppText>
      </Column>
      <FigureRow figures={comparison.figures} columnCount={view === 'slag' ? 3 : 2} size="title" />
    </>
  );
}
