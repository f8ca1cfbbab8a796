import type { PropsWithChildren, ReactElement } from 'react';
import { ToolGrid } from '@/components/dashboard/tools/ToolGrid';
import { CourseRow } from '@/components/learning/lessons/CourseRow';
import { TourRow } from '@/components/learning/tour/TourRow';
import { RecentPlans } from '@/components/planners/plans/RecentPlans';
import { ListCard } from '@/components/ui/Card';
import { ColumnGrid, useColumnCount } from '@/components/ui/ColumnGrid';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import type { FurnaceOverview } from '@/lib/features/dashboard/home/readFurnaceOverview';
import type { ToolId } from '@/lib/features/dashboard/tools/toolCatalog';
import { MonthCard, MonthFigures } from './MonthCard';
import { ThermalPanel } from './ThermalPanel';

const CALCULATION_IDS: readonly ToolId[] = [
  'burden',
  'blast',
  'flux',
  'leastCost',
  'charging',
  'permeability',
];
const FIRST_LOG_IDS: readonly ToolId[] = ['hearth', 'thermal', 'day', 'logImport'];

function ToolSection({
  title,
  toolIds,
  overview: { furnace, states },
}: {
  title: string;
  toolIds: readonly ToolId[];
  overview: FurnaceOverview;
}): ReactElement {
  return (
    <Section title={title}>
      <ToolGrid furnaceId={furnace.id} toolIds={toolIds} states={states} />
    </Section>
  );
}

/**
 * Lays out Home for the selected furnace. `children` open the first column. A wide container adds the thermal state
 * and the month, and tiles stand in for a log that has no entries.
 */
export function HomeColumns({
  overview,
  children,
}: PropsWithChildren<{ overview: FurnaceOverview }>): ReactElement {
  const columnCount = useColumnCount(3);
  const { furnace, furnaceBurden, states, recentLog } = overview;
  const chartKey = recentLog?.trends.at(0)?.key;
  const calculations = <ToolSection title="Calculations" toolIds={CALCULATION_IDS} overview={overview} />;
  const thermal =
    furnaceBurden && states.thermal?.figures ? (
      <ThermalPanel key={furnace.id} furnaceBurden={furnaceBurden} hasCastTable={columnCount === 3} />
    ) : (
      calculations
    );
  const hasMonth = furnaceBurden !== null && chartKey !== undefined;
  const monthCard = hasMonth ? (
    <MonthCard key={furnace.id} furnaceBurden={furnaceBurden} chartKey={chartKey} />
  ) : (
    <ToolSection title="Logs" toolIds={FIRST_LOG_IDS} overview={overview} />
  );
  const monthFigures = hasMonth ? (
    <MonthFigures key={furnace.id} furnaceBurden={furnaceBurden} />
  ) : (
    <ListCard>
      <TourRow />
      <CourseRow courseId="furnace" />
    </ListCard>
  );
  return (
    <ColumnGrid>
      <Column gap="md">
        {children}
        {columnCount === 1 && furnaceBurden && !recentLog && calculations}
        <RecentPlans />
        {columnCount === 2 && furnaceBurden && monthFigures}
      </Column>
      {columnCount > 1 && furnaceBurden && (
        <Column gap="md">
          {thermal}
          {columnCount === 2 && <Column>{monthCard}</Column>}
        </Column>
      )}
      {columnCount === 3 && furnaceBurden && (
        <Column gap="md">
          <Column>{monthCard}</Column>
          {monthFigures}
        </Column>
      )}
    </ColumnGrid>
  );
}
