import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Crosshair from 'lucide-react-native/icons/crosshair';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { ResultGate } from '@/components/forms/ResultGate';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useTrial } from '@/components/furnace/setup/TrialContext';
import { ReportButton } from '@/components/reports/ReportButton';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import { formatDate } from '@/lib/display/formatDate';
import { buildBurdenReport } from '@/lib/features/furnace/burden/buildBurdenReport';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { listViewFigures, type ResultView } from '@/lib/features/furnace/burden/resultViews';
import { markTrialReport } from '@/lib/features/furnace/setup/currentValues';
import { BurdenInputFields } from './BurdenInputFields';
import { BurdenResults, type BurdenResultRows } from './BurdenResults';
import { MaterialList } from './MaterialList';
import { SlagSection } from './SlagSection';
import { useBurdenEditor } from './useBurdenEditor';

function RelatedTools({ furnaceBurden: { furnace, burden } }: FurnaceProps): ReactElement {
  const isTrial = useTrial().current !== null;
  const openTool = (path: string): void => router.push(`/furnace/${furnace.id}/${path}`);
  return (
    <ListCard>
      <ListRow
        icon={FlaskConical}
        title="Balance the flux"
        subtitle="Solve limestone, dolomite and quartzite"
        onPress={() => openTool('flux')}
      />
      {!isTrial && (
        <ListRow
          icon={BookMarked}
          title="Save or compare"
          subtitle="Recipes and stockhouse instructions"
          onPress={() => openTool('recipes')}
        />
      )}
      {!isTrial && (
        <ListRow
          icon={Crosshair}
          iconTone={burden.calibration ? 'green' : 'info'}
          title="Calibrate the hot metal"
          subtitle={
            burden.calibration
              ? `Calibrated on ${formatDate(burden.calibration.createdAt)}`
              : 'Match P, S, Mn and Ti to a week’s analyses'
          }
          onPress={() => openTool('metal-calibration')}
        />
      )}
      <ListRow
        icon={SlidersHorizontal}
        title="Slag bands"
        subtitle="What counts as green on this furnace"
        onPress={() => openTool('bands')}
      />
      <ListRow
        icon={SlidersHorizontal}
        title="Hot metal specification"
        subtitle="Limits on P, S, Mn, Ti and the loads"
        onPress={() => openTool('bands?view=metal')}
      />
    </ListCard>
  );
}

export function BurdenScreen(props: FurnaceProps & { ResultRows: BurdenResultRows }): ReactElement {
  const editor = useBurdenEditor(props.furnaceBurden);
  const trial = useTrial();
  const [view, setView] = useState<ResultView>('slag');
  const { furnace } = editor.furnaceBurden;
  const outcome = evaluateBurden(editor.furnaceBurden);
  const evaluation = outcome.isOk ? outcome.value : null;
  useStatusFeedback(evaluation && evaluation.status);

  return (
    <Screen
      title="Burden and charge"
      subtitle={furnace.name}
      toolbar={trial.toolbar}
      footer={trial.footer}
      summary={evaluation ? listViewFigures(evaluation, view) : undefined}
      actions={
        <ReportButton
          buildReport={
            evaluation &&
            (() => markTrialReport(buildBurdenReport(editor.furnaceBurden, evaluation), trial.current))
          }
        />
      }
    >
      <ResultPane>
        <ResultGate>
          {outcome.isOk ? (
            <BurdenResults
              editor={editor}
              evaluation={outcome.value}
              view={view}
              onSelectView={setView}
              ResultRows={props.ResultRows}
            />
          ) : (
            <Notice tone="red" title="No result" text={outcome.error} />
          )}
        </ResultGate>
        {trial.startButton}
      </ResultPane>
      <MaterialList editor={editor} evaluation={evaluation} />
      <BurdenInputFields editor={editor} />
      <SlagSection editor={editor} evaluation={evaluation} />
      <RelatedTools furnaceBurden={editor.furnaceBurden} />
    </Screen>
  );
}
