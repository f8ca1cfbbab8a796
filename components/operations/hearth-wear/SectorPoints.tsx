import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TrendRow } from '@/components/charts/TrendRow';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { ListCard } from '@/components/ui/Card';
import { createTrendRange } from '@/lib/charts/trendRange';
import { selectCountedReadings } from '@/lib/features/operations/hearth-wear/countedReadings';
import type { WearPointEvaluation, WearSector } from '@/lib/features/operations/hearth-wear/evaluateWear';
import { describePointRow } from '@/lib/features/operations/hearth-wear/wearFigures';
import { getWearRoutes } from '@/lib/features/operations/hearth-wear/wearLabels';
import { listPointReadings } from '@/lib/features/operations/hearth-wear/wearRecords';
import { buildWearTrend } from '@/lib/features/operations/hearth-wear/wearTrends';
import type { WearEvent } from '@/lib/storage/tables/operations/wearRounds';

function PointRow({
  evaluation,
  events,
}: {
  evaluation: WearPointEvaluation;
  events: readonly WearEvent[];
}): ReactElement {
  const {
    point,
    condition: { latest },

    statusLabel: { tone },
  } = evaluation;
  const lastMs = latest?.reading.atMs ?? 0;
  const { data: readings = [] } = useDatabaseQuery(['pointSparkline', point.id, lastMs], (connection) =>
    listPointReadings(connection, point, createTrendRange('month', lastMs)),
  );
  const logReadings = selectCountedReadings(readings, events, point.key).filter(
    ({ coversUntilMs }) => coversUntilMs === undefined,
  );
  return (
    <TrendRow
      title={point.name}
      {...describePointRow(evaluation)}
      trend={{ ...buildWearTrend('hot', evaluation, logReadings, events), referenceLines: [] }}

      status={tone === 'amber' || tone === 'red' ? tone : undefined}
      onPress={() => router.push(`${getWearRoutes(point.furnaceId).point}?key=${point.key}`)}
    />
  );
}

/** The points of one sector, each with the last month of its hot sensor. */
export function SectorPoints({
  sector,
  events,
}: {
  sector: WearSector;
  events: readonly WearEvent[];
}): ReactElement {
  return (
    <ListCard>
      {sector.points.map((evaluation) => (
        <PointRow key={evaluation.point.id} evaluation={evaluation} events={events} />
      ))}
    </ListCard>
  );
}
