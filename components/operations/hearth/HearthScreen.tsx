import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Siren from 'lucide-react-native/icons/siren';
import type { ComponentType, ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { openActionPlan } from '@/components/navigation/openActionPlan';
import { usePreferences } from '@/components/system/settings/usePreferences';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { formatRelativeTime } from '@/lib/display/clockTime';
import { buildHearthDrawing } from '@/lib/features/operations/hearth/buildHearthDrawing';
import { describeHearth } from '@/lib/features/operations/hearth/hearthAdvice';
import { getHeadlineFigure, listLevelFigures } from '@/lib/features/operations/hearth/hearthFigures';
import { HEARTH_METHOD_NOTES } from '@/lib/features/operations/hearth/hearthMethod';
import { AlertPermissionNotice } from './AlertPermissionNotice';
import { HearthDelays } from './HearthDelays';
import { HearthSettingFields, ReadingFields } from './HearthFields';
import { HearthHeadline } from './HearthHeadline';
import type { CastControlsProps, HearthProps } from './HearthRoute';
import { PauseButtons } from './PauseButtons';
import { useHearthEditor, type HearthEditor } from './useHearthEditor';

function HearthResults({ editor }: { editor: HearthEditor }): ReactElement {
  const { evaluation, conflict, inputGroups } = editor;
  if (conflict) return <Notice tone="red" title="No result" text={conflict} />;
  return (
    <Card>
      <HearthHeadline evaluation={evaluation} />
      <Deferred>
        <Chart
          buildDrawing={(width) =>
            buildHearthDrawing(evaluation.level, evaluation.settings.tapholeToTuyereM, width)
          }
        />
      </Deferred>
      <AppText color={evaluation.status === 'red' ? 'danger' : 'textSecondary'}>
        {describeHearth(evaluation)}
      </AppText>
      <PauseButtons editor={editor} />
      <ResultFooter inputGroups={inputGroups} methodNotes={HEARTH_METHOD_NOTES} />
    </Card>
  );
}

function HearthLinks({ furnaceId }: { furnaceId: string }): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon={ChartLine}
        title="Cast log"
        subtitle="Last 12 hours, weights and late ladles"
        onPress={() => router.push(`/furnace/${furnaceId}/casts`)}
      />
      <ListRow
        icon={CirclePause}
        title="Delays"
        subtitle="Blast off stops the production counted here"
        onPress={() => router.push(`/furnace/${furnaceId}/delays`)}
      />
      <ListRow
        icon={PencilLine}
        title="Typed entries"
        subtitle="Correct or delete a dry time or a tapped total"
        onPress={() => router.push(`/furnace/${furnaceId}/hearth/entries`)}
      />
      <ListRow
        icon={ClipboardList}
        title="Saved readings"
        subtitle="Each reading that you typed here"
        onPress={() => router.push(`/furnace/${furnaceId}/hearth/readings`)}
      />
    </ListCard>
  );
}

export function HearthScreen({
  CastControls,
  ...props
}: HearthProps & { CastControls: ComponentType<CastControlsProps> }): ReactElement {
  const { id: furnaceId, name } = props.furnaceBurden.furnace;
  const isAlertEnabled = usePreferences().preferences?.alertFurnaceIds.includes(furnaceId);
  const editor = useHearthEditor(props);
  const { evaluation, conflict } = editor;
  const { level, lastDryMs, nowMs } = evaluation;
  const [levelFigure, ironFigure] = listLevelFigures(evaluation);

  return (
    <Screen
      title="Hearth level"
      subtitle={lastDryMs === null ? name : `Dry at ${formatRelativeTime(lastDryMs, nowMs)} · ${name}`}
      summary={level && !conflict ? [getHeadlineFigure(evaluation), levelFigure, ironFigure] : undefined}
      actions={
        <IconButton
          label={isAlertEnabled ? 'Hearth alerts, on' : 'Hearth alerts, off'}
          icon={isAlertEnabled ? BellRing : Bell}
          color={isAlertEnabled ? 'primary' : undefined}
          onPress={() => router.push(`/furnace/${furnaceId}/hearth/alerts`)}
        />
      }
    >
      <ResultPane>
        {isAlertEnabled && <AlertPermissionNotice />}
        <ResultGate>
          <HearthResults editor={editor} />
        </ResultGate>
      </ResultPane>
      <HearthDelays log={props.log} />
      <CastControls furnaceId={furnaceId} log={props.log} evaluation={evaluation} />
      {evaluation.status === 'red' && (
        <Button
          label="Cannot tap? Open the plan"
          icon={Siren}
          variant="danger"
          onPress={() => openActionPlan('taphole-will-not-open', furnaceId)}
        />
      )}
      <ReadingFields editor={editor} />
      <HearthSettingFields fields={editor.fields} conflict={conflict} />
      <HearthLinks furnaceId={furnaceId} />
      <DiscardGuard
        hasUnsavedInput={conflict !== null}
        message="The hearth dimensions contradict the furnace setup, so they are not saved."
      />
    </Screen>
  );
}
