import { useDeferredValue, useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { buildBarChart } from '@/lib/charts/buildBarChart';
import { convertProse } from '@/lib/display/convertProse';
import { getUnitLabel } from '@/lib/display/units';
import { buildFootprintReport } from '@/lib/features/plants/carbon/buildFootprintReport';
import { MEASURE_METHOD_NOTES } from '@/lib/features/plants/carbon/carbonMethods';
import { SCOPE_DESCRIPTIONS } from '@/lib/features/plants/carbon/carbonPlants';
import type { ModelSource } from '@/lib/features/plants/carbon/createFurnaceModel';
import {
  describeCombinedEffect,
  describeMeasureEffect,
  formatFootprintChange,
  listMeasureBars,
} from '@/lib/features/plants/carbon/measureFigures';
import {
  combineMeasures,
  rankMeasures,
  type MeasureCombination,
  type MeasureRanking,
} from '@/lib/features/plants/carbon/rankMeasures';
import { KEY_CARBON_INPUT_IDS } from '@/lib/features/plants/carbon/usedInputs';
import type { CarbonCaseProps } from './CarbonCaseRoute';
import { HeadlineFigure } from './HeadlineFigure';
import { MeasureCard } from './MeasureCard';
import { useCarbonEditor, type CarbonEditorProps } from './useCarbonEditor';
import { useModelSource } from './useModelSource';

const TITLE = 'Where to cut first';

interface RankingCardProps extends CarbonEditorProps {
  combination: MeasureCombination;
  ranking: MeasureRanking | null;
}

function RankingCard({ editor, combination, ranking }: RankingCardProps): ReactElement {
  const { plant, excludedMeasures } = editor.carbonCase;
  const { change, before, after } = describeCombinedEffect(combination);
  return (
    <Card>
      <HeadlineFigure {...change} label="Ticked measures together" />
      {combination.combinedEffect.isOk ? (
        <FigureRow figures={[before, after]} size="title" />
      ) : (
        <Notice tone="red" text={combination.combinedEffect.error} />
      )}
      <Divider />
      <AppText variant="caption" color="textSecondary">
        {`Each alone, ${getUnitLabel('kg per tonne')} of CO₂ ${convertProse('per tonne')} of ${SCOPE_DESCRIPTIONS[plant].productName}`}
      </AppText>
      <Deferred>
        {ranking && (
          <Chart buildDrawing={(width) => buildBarChart(listMeasureBars(ranking, excludedMeasures), width)} />
        )}
      </Deferred>
      <ResultFooter
        keyInputIds={KEY_CARBON_INPUT_IDS}
        inputGroups={editor.listInputGroups(plant)}
        methodNotes={MEASURE_METHOD_NOTES}
      />
    </Card>
  );
}

function MeasureEditor(props: CarbonCaseProps & { modelSource: ModelSource }): ReactElement {
  const { modelSource } = props;
  const editor = useCarbonEditor(props.carbonCase);
  const { carbonCase, updateCase } = editor;

  // The ranking recalculates the case once per measure, so it follows the keystroke's own render.
  const deferredEditor = useDeferredValue(editor);
  const rankingOutcome = rankMeasures(deferredEditor, modelSource);
  const ranking = rankingOutcome.isOk ? rankingOutcome.value : null;

  // The cards keep the order that they opened with, so that a field does not move while it is edited.
  const [cardOrder] = useState(() => ranking?.measures.map((measure) => measure.key) ?? []);
  const cards = [...(ranking?.measures ?? [])].sort(
    (first, second) => cardOrder.indexOf(first.key) - cardOrder.indexOf(second.key),
  );

  const outcome = combineMeasures(editor, modelSource);
  const combination = outcome.isOk ? outcome.value : null;
  return (
    <Screen
      title={TITLE}
      subtitle={carbonCase.name}
      summary={combination ? Object.values(describeCombinedEffect(combination)) : undefined}
      actions={
        <ReportButton
          buildReport={
            combination && (() => buildFootprintReport(editor, combination.footprint, modelSource))
          }
        />
      }
    >
      <ResultPane>
        <OutcomeGate outcome={outcome}>
          {(value) => <RankingCard editor={editor} combination={value} ranking={ranking} />}
        </OutcomeGate>
      </ResultPane>
      {cards.length > 0 && (
        <Section title="Set the amounts">
          <AppText variant="caption" color="textSecondary">
            Untick what you already have or cannot do.
            {editor.site.plants.bf &&
              ` Coke effects use the heat balance of ${modelSource.furnaceName ?? 'a typical furnace'}.`}
          </AppText>
          {cards.map((measure) => (
            <MeasureCard
              key={measure.key}
              measureKey={measure.key}
              amount={carbonCase.measures[measure.key]}
              isIncluded={!carbonCase.excludedMeasures.includes(measure.key)}
              changeText={formatFootprintChange(measure.effect)}
              effectText={describeMeasureEffect(measure).join(' · ')}
              updateCase={updateCase}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export function MeasuresScreen({ carbonCase }: CarbonCaseProps): ReactElement {
  const query = useModelSource(carbonCase.furnaceId);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(modelSource) => <MeasureEditor carbonCase={carbonCase} modelSource={modelSource} />}
    </QueryScreen>
  );
}
