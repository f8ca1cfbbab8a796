import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { IconButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { FigureRow, FigureView } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { createTrendRange, extendTrendRange } from '@/lib/charts/trendRange';
import { getKeys } from '@/lib/core/records';
import { formatAge } from '@/lib/display/clockTime';
import type { WallPattern } from '@/lib/engine/operations/cooling/findWallPatterns';
import {
  describeIntensity,
  describeUncertainty,
  listCircuitFigures,
} from '@/lib/features/operations/cooling/coolingFigures';
import { describePattern, listCircuitFindings } from '@/lib/features/operations/cooling/coolingFindings';
import { getCoolingRoutes } from '@/lib/features/operations/cooling/coolingLabels';
import { CIRCUIT_METHOD_NOTES, PATTERN_METHOD_NOTE } from '@/lib/features/operations/cooling/coolingMethod';
import { buildCircuitTrend, CIRCUIT_TREND_LABELS } from '@/lib/features/operations/cooling/coolingTrends';
import {
  evaluateCooling,
  isPatternAt,
  type CircuitEvaluation,
} from '@/lib/features/operations/cooling/evaluateCooling';
import {
  convertToCircuitReading,
  type CoolingRecords,
} from '@/lib/features/operations/cooling/readCoolingRecords';
import { COOLING_ROUNDS_TABLE } from '@/lib/storage/tables/operations/coolingRounds';
import { listItemRounds } from '@/lib/storage/tables/operations/roundRecords';
import { CircuitSheet } from './CircuitSheet';
import { useCoolingRecords } from './coolingQueries';
import { DesignFlowCard } from './DesignFlowCard';
import { FindingList } from './FindingList';
import { RoundTrendCard } from './RoundTrendCard';

function CircuitTrend({ evaluation }: { evaluation: CircuitEvaluation }): ReactElement {
  const nowMs = useNow();
  const { circuit, condition } = evaluation;
  const [range, setRange] = useState(() =>
    createTrendRange('month', condition.latest?.reading.atMs ?? nowMs),
  );
  const { data: readings = [] } = useDatabaseQuery(
    ['circuitTrend', circuit.id, range],
    async (connection) => {
      const rounds = await listItemRounds(connection, COOLING_ROUNDS_TABLE, circuit, extendTrendRange(range));
      return rounds.map(({ id, at, values }) => ({
        ...convertToCircuitReading(Date.parse(at), values),
        roundId: id,
      }));
    },
  );
  return (
    <RoundTrendCard
      labels={CIRCUIT_TREND_LABELS}
      kinds={getKeys(CIRCUIT_TREND_LABELS).filter((kind) => kind !== 'body' || circuit.hasBodySensor)}
      buildTrend={(kind) => buildCircuitTrend(kind, evaluation, readings)}
      range={range}
      onRangeChange={setRange}
      roundRoute={getCoolingRoutes(circuit.furnaceId).round}
    />
  );
}

function CircuitDetails({
  records,
  evaluation,
  patterns,
}: {
  records: CoolingRecords;
  evaluation: CircuitEvaluation;
  patterns: readonly WallPattern[];
}): ReactElement {
  const nowMs = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const { circuit, condition, statusLabel } = evaluation;
  const route = `${getCoolingRoutes(circuit.furnaceId).circuit}?key=${circuit.key}`;
  const patternFindings = patterns
    .filter((pattern) => isPatternAt(pattern, circuit))
    .map((pattern) => ({ ...describePattern(pattern, circuit.furnaceId), route }));
  return (
    <Screen
      title={circuit.name}
      subtitle={`${records.furnace.name} · ${condition.latest ? `read ${formatAge(condition.latest.reading.atMs, nowMs)}` : 'not read'}`}
      actions={<IconButton label="Edit circuit" icon={Pencil} onPress={() => setIsEditing(true)} />}
    >
      <ResultPane>
        <Card>
          <Row gap="xs" align="flex-start" justify="space-between" shouldWrap>
            <FigureView
              {...describeIntensity(evaluation)}
              note={describeUncertainty(evaluation)}
              size="headline"
            />
            <StatusChip {...statusLabel} subject="Circuit" />
          </Row>
          <Divider />
          <FigureRow figures={listCircuitFigures(evaluation)} size="title" />
          <ResultFooter inputGroups={[]} methodNotes={[...CIRCUIT_METHOD_NOTES, PATTERN_METHOD_NOTE]} />
        </Card>
        <FindingList
          findings={[...listCircuitFindings(evaluation), ...patternFindings]}
          furnaceId={circuit.furnaceId}
          route={route}
        />
      </ResultPane>
      <CircuitTrend evaluation={evaluation} />
      <DesignFlowCard evaluation={evaluation} setup={records} />
      {isEditing && (
        <CircuitSheet setup={records} initialCircuit={circuit} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}

export function CircuitScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const nowMs = useNow();
  const { key } = useLocalSearchParams<{ key?: string }>();
  const { data: records, isError, refetch } = useCoolingRecords(furnace);
  const cooling = records && evaluateCooling(records, nowMs);
  const evaluation = cooling?.circuits.find(({ circuit }) => circuit.key === key);
  const data =
    records && cooling && (evaluation ? { records, evaluation, patterns: cooling.patterns } : null);
  return (
    <QueryScreen title="Circuit" query={{ data, isError, refetch }}>
      {(details) => <CircuitDetails {...details} />}
    </QueryScreen>
  );
}
