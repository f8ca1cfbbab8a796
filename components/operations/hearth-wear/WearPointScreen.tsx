import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { FindingList } from '@/components/operations/cooling/FindingList';
import { RoundTrendCard } from '@/components/operations/cooling/RoundTrendCard';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Divider, ListCard } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/components/ui/useNow';
import { createTrendRange } from '@/lib/charts/trendRange';
import { getKeys } from '@/lib/core/records';
import { formatAge } from '@/lib/display/clockTime';
import { compareUrgency, listAgeFindings } from '@/lib/features/operations/cooling/roundStatus';
import { selectCountedReadings } from '@/lib/features/operations/hearth-wear/countedReadings';
import { evaluateWear, type WearPointEvaluation } from '@/lib/features/operations/hearth-wear/evaluateWear';
import {
  BETWEEN_SENSORS_TEXT,
  describeCarbonSource,
  describeHighest,
  describeNearbyRisks,
  describeSkull,
  listPointFigures,
} from '@/lib/features/operations/hearth-wear/wearFigures';
import { listAlarmFindings, listEvidenceFindings } from '@/lib/features/operations/hearth-wear/wearFindings';
import { describePosition, getWearRoutes } from '@/lib/features/operations/hearth-wear/wearLabels';
import { WEAR_METHOD_NOTES } from '@/lib/features/operations/hearth-wear/wearMethod';
import { listPointReadings, type WearRecords } from '@/lib/features/operations/hearth-wear/wearRecords';
import { buildWearTrend, WEAR_TREND_LABELS } from '@/lib/features/operations/hearth-wear/wearTrends';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import type { WearEvent } from '@/lib/storage/tables/operations/wearRounds';
import { CarbonHeadline } from './CarbonHeadline';
import { MeasuresCard } from './MeasuresCard';
import { PointSheet } from './PointSheet';
import { WearEventList } from './WearEventList';
import { POINT_EVENT_TITLES, WearEventSheet, type PointEventKind } from './WearEventSheet';
import { useWearRecords } from './wearQueries';

const ALL_TIME = { startMs: 0, endMs: Date.parse(MAX_TIMESTAMP) };
const EVENT_ICONS = { measurement: Ruler, repair: Wrench, exclusion: Ban };

function PointTrend({
  evaluation,
  events,
}: {
  evaluation: WearPointEvaluation;
  events: readonly WearEvent[];
}): ReactElement {
  const nowMs = useNow();
  const { point, model, condition } = evaluation;
  const [range, setRange] = useState(() =>
    createTrendRange('month', condition.latest?.reading.atMs ?? nowMs),
  );
  const { data: storedReadings = [] } = useDatabaseQuery(['pointTrend', point.id], (connection) =>
    listPointReadings(connection, point, ALL_TIME),
  );
  const readings = selectCountedReadings(storedReadings, events, point.key);
  return (
    <RoundTrendCard
      labels={WEAR_TREND_LABELS}
      kinds={getKeys(WEAR_TREND_LABELS).filter((kind) => kind !== 'cold' || model.coldDepthM !== null)}
      buildTrend={(kind) => buildWearTrend(kind, evaluation, readings, events)}
      range={range}
      onRangeChange={setRange}
      roundRoute={getWearRoutes(point.furnaceId).round}
    />
  );
}

function PointDetails({
  records,
  evaluation,
}: {
  records: WearRecords;
  evaluation: WearPointEvaluation;
}): ReactElement {
  const nowMs = useNow();
  const [sheet, setSheet] = useState<PointEventKind | 'edit' | null>(null);
  const { furnace, events } = records;
  const { point, condition, statusLabel } = evaluation;
  const routes = getWearRoutes(furnace.id);
  const ownEvents = events.filter((event) => 'pointKeys' in event && event.pointKeys.includes(point.key));
  const findings = [
    ...listAlarmFindings(evaluation),
    ...listEvidenceFindings([evaluation], records),
    ...listAgeFindings([{ name: point.name, age: condition.age }], routes),
  ].sort(compareUrgency);
  const notes = [
    describeCarbonSource(evaluation),
    describeNearbyRisks(evaluation) ?? BETWEEN_SENSORS_TEXT,
    describeSkull(evaluation),
  ];
  const closeSheet = (): void => setSheet(null);
  return (
    <Screen
      title={point.name}
      subtitle={describePosition(point)}
      actions={<IconButton label="Edit point" icon={Pencil} onPress={() => setSheet('edit')} />}
      footer={
        <Button
          label="New reading"
          icon={Plus}
          size="large"
          shouldFill
          onPress={() => router.push(`${routes.round}?key=${point.key}`)}
        />
      }
    >
      <ResultPane>
        <Card>
          <CarbonHeadline subject="Carbon at this sensor" evaluation={evaluation} statusLabel={statusLabel} />
          <Divider />
          {condition.latest && (
            <AppText variant="captionStrong">{`Read ${formatAge(condition.latest.reading.atMs, nowMs)}`}</AppText>
          )}
          <FigureRow figures={listPointFigures(evaluation)} size="title" />
          {notes.map(
            (note) =>
              note && (
                <AppText key={note} variant="caption" color="textSecondary">
                  {note}
                </AppText>
              ),
          )}
          <ResultFooter inputGroups={[]} methodNotes={WEAR_METHOD_NOTES} />
        </Card>
        <FindingList findings={findings} furnaceId={furnace.id} route={`${routes.point}?key=${point.key}`} />
        {condition.level && <MeasuresCard level={condition.level} />}
      </ResultPane>
      <PointTrend evaluation={evaluation} events={events} />
      <Section title="Records">
        {ownEvents.length > 0 && <WearEventList setup={records} events={ownEvents} />}
        <ListCard>
          <ListRow
            icon={Thermometer}
            title="Enter a past high"
            subtitle={describeHighest(evaluation)}
            onPress={() => router.push(`${routes.round}?kind=pastHigh&key=${point.key}`)}
          />
          {getKeys(POINT_EVENT_TITLES).map((kind) => (
            <ListRow
              key={kind}
              icon={EVENT_ICONS[kind]}
              title={POINT_EVENT_TITLES[kind]}
              onPress={() => setSheet(kind)}
            />
          ))}
        </ListCard>
      </Section>
      {sheet === 'edit' && <PointSheet records={records} initialDraft={point} onClose={closeSheet} />}
      {sheet && sheet !== 'edit' && (
        <WearEventSheet kind={sheet} setup={records} evaluation={evaluation} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function WearPointScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const nowMs = useNow();
  const { key } = useLocalSearchParams<{ key?: string }>();
  const { data: records, isError, refetch } = useWearRecords(furnace);
  const evaluation = records && evaluateWear(records, nowMs).points.find(({ point }) => point.key === key);
  const data = records && (evaluation ? { records, evaluation } : null);
  return (
    <QueryScreen title="Thermocouple point" query={{ data, isError, refetch }}>
      {(details) => <PointDetails {...details} />}
    </QueryScreen>
  );
}
