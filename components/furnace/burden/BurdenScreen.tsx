import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { ResultGate } from '@/components/forms/ResultGate';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ReportButton } from '@/components/reports/ReportButton';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import { buildBurdenReport } from '@/lib/features/furnace/burden/buildBurdenReport';
import { listSummaryFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { BurdenInputFields } from './BurdenInputFields';
import { BurdenResults, type BurdenResultRows } from './BurdenResults';
import { MaterialList } from './MaterialList';
import { SlagSection } from './SlagSection';
import { useBurdenEditor } from './useBurdenEditor';

export function BurdenScreen(props: FurnaceProps & { ResultRows: BurdenResultRows }): ReactElement {
  const editor = useBurdenEditor(props.furnaceBurden);
  const { furnace } = editor.furnaceBurden;
  const outcome = evaluateBurden(editor.furnaceBurden);
  const evaluation = outcome.isOk ? outcome.value : null;
  useStatusFeedback(evaluation && evaluation.status);

  return (
    <Screen
      title="Burden and charge"
      subtitle={furnace.name}
      summary={evaluation ? listSummaryFigures(evaluation) : undefined}
      actions={
        <ReportButton
          buildReport={evaluation && (() => buildBurdenReport(editor.furnaceBurden, evaluation))}
        />
      }
    >
      <ResultGate>
        {outcome.isOk ? (
          <BurdenResults editor={editor} evaluation={outcome.value} ResultRows={props.ResultRows} />
        ) : (
          <Notice tone="red" title="No result" text={outcome.error} />
        )}
      </ResultGate>
      <MaterialList editor={editor} />
      <BurdenInputFields fields={editor.fields} />
      <SlagSection editor={editor} evaluation={evaluation} />
      <ListCard>
        <ListRow
          icon={FlaskConical}
          title="Balance the flux"
          subtitle="Solve limestone, dolomite and quartzite"
          onPress={() => router.push(`/furnace/${furnace.id}/flux`)}
        />
        <ListRow
          icon={BookMarked}
          title="Save or compare"
          subtitle="Recipes and stockhouse instructions"
          onPress={() => router.push(`/furnace/${furnace.id}/recipes`)}
        />
        <ListRow
          icon={SlidersHorizontal}
          title="Slag bands"
          subtitle="What counts as green on this furnace"
          onPress={() => router.push(`/furnace/${furnace.id}/bands`)}
        />
      </ListCard>
    </Screen>
  );
}
