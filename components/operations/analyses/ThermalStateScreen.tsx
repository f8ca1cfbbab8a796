import FlaskConical from 'lucide-react-native/icons/flask-conical';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { openActionPlan } from '@/components/navigation/openActionPlan';
import { CurrentLeakNotice } from '@/components/operations/days/LeakNotice';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useLastLoaded } from '@/components/storage/useLastLoaded';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/components/ui/useNow';
import { VirtualList } from '@/components/ui/VirtualList';
import type { TrendMark } from '@/lib/charts/trendModel';
import { FORECAST_CAST_COUNT } from '@/lib/engine/operations/analyses/forecastNextCast';
import { CHART_CAST_COUNT } from '@/lib/features/operations/analyses/buildThermalChart';
import { buildThermalReport } from '@/lib/features/operations/analyses/buildThermalReport';
import {
  listChangeMarks,
  readBurdenChangeLog,
  type BurdenChangeLog,
} from '@/lib/features/operations/analyses/burdenChanges';
import {
  evaluateThermalState,
  readThermalLog,
  type ThermalEvaluation,
  type ThermalLog,
} from '@/lib/features/operations/analyses/evaluateThermalState';
import type { LoggedCast } from '@/lib/features/operations/analyses/loggedCasts';
import { describeSpecification, USUAL_KEYS } from '@/lib/features/operations/analyses/specification';
import { listThermalAdvice } from '@/lib/features/operations/analyses/thermalAdvice';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { AnalysisSheet } from './AnalysisSheet';
import { BurdenChangeList } from './BurdenChangeList';
import { CastTableHead, CastTableRow } from './CastTable';
import { SpecificationSheet } from './SpecificationSheet';
import { ThermalCard } from './ThermalCard';
const TITLE = 'Thermal state';
const PAGE_CAST_COUNT = 100;
const HEAD_ITEM = { id: 'head' } as const;

interface ThermalStateScreenProps extends FurnaceProps {
  /** Further marks for the chart, such as corrections. Each is drawn once its time has come. */
  marks?: readonly TrendMark[];
  /** The content under the chart. */
  children?: ReactNode;
  /** Renders a `Button` beside "Add analysis". It is the primary one while the furnace is cold or hot. */
  renderFooterAction?: (evaluation: ThermalEvaluation) => ReactNode;
}

interface ThermalRecords {
  log: ThermalLog;
  changeLog: BurdenChangeLog;
  /** The marks and burden changes from this time are shown. */
  chartStartMs: number;
}

export async function readThermalRecords(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  castCount: number,
): Promise<ThermalRecords> {
  const log = await readThermalLog(connection, furnaceBurden, { castCount });
  const nowMs = Date.now();
  const chartStartMs =
    log.casts
      .filter(({ sampleIds }) => sampleIds.length > 0)
      .slice(-CHART_CAST_COUNT)
      .at(0)?.atMs ?? nowMs;
  const { changes, delays } = await readBurdenChangeLog(connection, furnaceBurden.furnace.id, chartStartMs);
  // A correction brings its own mark and row.
  return {
    log,
    chartStartMs,
    changeLog: { changes: changes.filter(({ isCorrection }) => !isCorrection), delays },
  };
}

function ThermalContent({
  furnaceBurden,
  marks: otherMarks = [],
  children,
  renderFooterAction,

  records: { log, changeLog, chartStartMs },
  onEndReached,
}: ThermalStateScreenProps & { records: ThermalRecords; onEndReached: () => void }): ReactElement {
  const { furnace } = furnaceBurden;
  const nowMs = useNow();
  const [sheet, setSheet] = useState<{ cast?: LoggedCast } | 'specification' | null>(null);
  const evaluation = evaluateThermalState(log, nowMs);
  const { thermal, actionPlanId } = evaluation;
  const marks = [
    ...changeLog.changes.flatMap((change) => listChangeMarks(change, changeLog.delays, nowMs)),
    ...otherMarks,
  ];
  const advice = listThermalAdvice(evaluation);
  const casts = [...log.casts].reverse();
  const closeSheet = (): void => setSheet(null);

  const header = (
    <>
      {thermal && (
        <ThermalCard
          evaluation={evaluation}
          thermal={thermal}
          marks={marks}
          onOpenCast={(cast) => setSheet({ cast })}
        >
          {advice.length > 0 && (
            <Notice
              tone={advice[0].tone}
              text={advice.map(({ text }) => text).join('\n')}
              action={
                actionPlanId
                  ? { label: 'Open the plan', onPress: () => openActionPlan(actionPlanId, furnace.id) }
                  : undefined
              }
            />
          )}
        </ThermalCard>
      )}
      {!thermal && (
        <EmptyState
          icon={Thermometer}
          title="No analysis yet"
          message="Enter each cast’s temperature, Si and S when the laboratory reports. The hearth then shows as cold, normal or hot."
        />
      )}

      <CurrentLeakNotice furnace={furnace} />
      {children}
      <BurdenChangeList log={changeLog} fromMs={chartStartMs} />
      <ListCard>
        <ListRow
          icon={SlidersHorizontal}
          title="Specification"
          subtitle={describeSpecification(log.specification.current, USUAL_KEYS)}
          onPress={() => setSheet('specification')}
        />
      </ListCard>
    </>
  );

  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      isScrollable={false}
      actions={
        <ReportButton
          buildReport={thermal && (() => buildThermalReport(furnace.name, log, evaluation, marks))}
        />
      }
      footer={
        <>
          <Button
            label="Add analysis"
            icon={FlaskConical}
            variant={thermal?.state === 'cold' || thermal?.state === 'hot' ? 'secondary' : 'primary'}
            shouldFill
            onPress={() => setSheet({})}
          />
          {renderFooterAction?.(evaluation)}
        </>
      }
      isWide
    >
      <VirtualList<LoggedCast | typeof HEAD_ITEM>
        items={casts.length > 0 ? [HEAD_ITEM, ...casts] : []}
        header={header}
        renderRow={(item) =>
          'values' in item ? (
            <CastTableRow cast={item} history={log.specification} onPress={() => setSheet({ cast: item })} />
          ) : (
            <CastTableHead />
          )
        }
        emptyState={<></>}
        onEndReached={onEndReached}
      />
      {sheet === 'specification' && <SpecificationSheet furnaceBurden={furnaceBurden} onClose={closeSheet} />}
      {sheet !== null && sheet !== 'specification' && (
        <AnalysisSheet furnaceBurden={furnaceBurden} cast={sheet.cast} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function ThermalStateScreen(props: ThermalStateScreenProps): ReactElement {
  const { furnaceBurden } = props;
  const [castCount, setCastCount] = useState(FORECAST_CAST_COUNT);
  const query = useLastLoaded(
    useDatabaseQuery(['thermalRecords', furnaceBurden, castCount], (connection) =>
      readThermalRecords(connection, furnaceBurden, castCount),
    ),
  );
  return (
    <QueryScreen title={TITLE} query={query}>
      {(records) => (
        <ThermalContent
          {...props}
          records={records}
          onEndReached={() =>
            records.log.casts.length >= castCount && setCastCount(records.log.casts.length + PAGE_CAST_COUNT)
          }
        />
      )}
    </QueryScreen>
  );
}
