import type { ReactElement } from 'react';
import { TrendChart } from '@/components/charts/TrendChart';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { createCustomTrendRange } from '@/lib/charts/trendRange';
import type { LogEntries } from '@/lib/features/operations/log-import/logEntries';
import type { ImportCounts } from '@/lib/features/operations/log-import/logImports';
import {
  buildLogTrend,
  findLogDays,
  formatDayRange,
  listCountFigures,
} from '@/lib/features/operations/log-import/summarizeLog';

interface LogSummaryCardProps {
  /** The file's entries, of which there is at least one. */
  entries: LogEntries;
  counts: ImportCounts;
  timeZone: string;
}

/** The dates of a file, what it adds, and its most telling figure over time. */
export function LogSummaryCard({ entries, counts, timeZone }: LogSummaryCardProps): ReactElement {
  const trend = buildLogTrend(entries);
  return (
    <Card>
      <AppText variant="section" role="heading">
        {formatDayRange(findLogDays(entries, timeZone))}
      </AppText>
      <FigureRow figures={listCountFigures(counts.added, counts.knownCount)} />
      {trend && (
        <>
          <Divider />
          <TrendChart
            trend={trend}
            range={createCustomTrendRange(trend.points[0].atMs, trend.points[trend.points.length - 1].atMs)}
          />
        </>
      )}
    </Card>
  );
}
