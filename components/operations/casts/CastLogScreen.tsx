import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { HearthDelays } from '@/components/operations/hearth/HearthDelays';
import { HearthEntryRow } from '@/components/operations/hearth/HearthEntryRow';
import { HearthHeadline } from '@/components/operations/hearth/HearthHeadline';
import type { HearthProps } from '@/components/operations/hearth/HearthRoute';
import { LastCastEndField } from '@/components/operations/hearth/LastCastEndField';
import { PauseButtons } from '@/components/operations/hearth/PauseButtons';
import { useHearthEditor } from '@/components/operations/hearth/useHearthEditor';
import { LogList } from '@/components/storage/LogList';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { AppText } from '@/components/ui/AppText';
import { IconButton, TextButton } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { formatRelativeDay } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { findNextCastNumber } from '@/lib/features/operations/casts/castNumbers';
import { createCast, formatCastDuration, getCastLabel } from '@/lib/features/operations/casts/casts';
import { formatCastWeight } from '@/lib/features/operations/casts/castWeights';
import { buildLevelChart } from '@/lib/features/operations/hearth/buildLevelChart';
import type { HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import { describeHearth } from '@/lib/features/operations/hearth/hearthAdvice';
import { isTappedEntrySuperseded } from '@/lib/features/operations/hearth/hearthLog';
import { HEARTH_METHOD_NOTES } from '@/lib/features/operations/hearth/hearthMethod';
import { selectCasts, type Cast } from '@/lib/storage/tables/operations/casts';
import { CastControls } from './CastControls';
import { CastSheet } from './CastSheet';
import { LadleCard } from './LadleCard';

const CHART_HISTORY_MS = 12 * MS_PER_HOUR;
const CHART_PROJECTION_MS = 2 * MS_PER_HOUR;

function CastRow({
  cast,
  evaluation,
  onPress,
}: {
  cast: Cast;
  evaluation: HearthEvaluation;
  onPress: () => void;
}): ReactElement {
  const { nowMs } = evaluation;
  const weights = `Iron ${formatCastWeight(cast, 'iron', evaluation)} · slag ${formatCastWeight(cast, 'slag', evaluation)}`;
  const number = cast.castNo === null ? '' : `Cast ${cast.castNo} · `;
  const summary = `${number}Taphole ${cast.tapholeNo} · ${formatCastDuration(cast, nowMs)} · ${formatRelativeDay(cast.openedAt, nowMs)}`;
  return (
    <ListRow
      title={`${formatTime(cast.openedAt)} to ${cast.closedAt ? formatTime(cast.closedAt) : 'now'}`}
      subtitle={cast.closedAt ? `${summary}\n${weights}` : summary}
      trailing={<StatusChip {...getCastLabel(cast, evaluation)} />}
      onPress={onPress}
    />
  );
}

export function CastLogScreen(props: HearthProps): ReactElement {
  const { furnace } = props.furnaceBurden;
  const editor = useHearthEditor(props);
  const { evaluation, inputGroups } = editor;
  const { level, settings, nowMs } = evaluation;
  const casts = usePagedLog(selectCasts(furnace.id));
  const [edit, setEdit] = useState<{ initialCast: Cast; isNew: boolean } | null>(null);
  const { data: nextCastNo = null } = useDatabaseQuery(['nextCastNumber', furnace.id], (connection) =>
    findNextCastNumber(connection, furnace.id),
  );
  const chartInterval = { startMs: nowMs - CHART_HISTORY_MS, endMs: nowMs + CHART_PROJECTION_MS };

  const typedEntries = props.log.entries
    .filter(({ at }) => Date.parse(at) >= (evaluation.lastDryMs ?? -Infinity))
    .reverse();

  const header = (
    <>
      <Card>
        <HearthHeadline evaluation={evaluation} />
        {level && (
          <Chart
            buildDrawing={(width) => buildLevelChart(level, settings.tapholeToTuyereM, chartInterval, width)}
          />
        )}
        <AppText color={evaluation.status === 'red' ? 'danger' : 'textSecondary'}>
          {describeHearth(evaluation)}
        </AppText>
        {!level && <LastCastEndField editor={editor} />}
        <PauseButtons editor={editor} />
        <ResultFooter inputGroups={inputGroups} methodNotes={HEARTH_METHOD_NOTES} />
      </Card>
      <HearthDelays log={props.log} />
      <CastControls furnaceId={furnace.id} log={props.log} evaluation={evaluation} />
      <LadleCard furnaceId={furnace.id} evaluation={evaluation} />
      {typedEntries.length > 0 && (
        <Section
          title="Typed"
          trailing={
            <TextButton
              label="All"
              accessibilityLabel="All typed entries"
              onPress={() => router.push(`/furnace/${furnace.id}/hearth/entries`)}
            />
          }
        >
          <ListCard>
            {typedEntries.map((entry) => (
              <HearthEntryRow
                key={entry.id}
                entry={entry}
                isSuperseded={isTappedEntrySuperseded(props.log, entry)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );

  return (
    <Screen
      title="Cast log"
      subtitle={furnace.name}
      isScrollable={false}
      actions={
        <IconButton
          label="Analyses"
          icon={FlaskConical}
          onPress={() => router.push(`/furnace/${furnace.id}/thermal`)}
        />
      }
      isWide
    >
      <LogList
        log={casts}
        header={header}
        title="Casts"
        titleAction={
          <TextButton
            label="Add a cast"
            onPress={() =>
              setEdit({
                initialCast: { ...createCast(furnace.id, 1, nowMs), castNo: nextCastNo },
                isNew: true,
              })
            }
          />
        }
        renderRow={(cast) => (
          <CastRow
            cast={cast}
            evaluation={evaluation}
            onPress={() => setEdit({ initialCast: cast, isNew: false })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Timer}
            title="No casts yet"
            message="Tap once when a taphole opens, when slag starts and when it closes. Times and weights can be corrected later."
          />
        }
      />
      {edit && <CastSheet {...edit} log={editor.log} settings={settings} onClose={() => setEdit(null)} />}
    </Screen>
  );
}
