import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { ResultGate } from '@/components/forms/ResultGate';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Quantity } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { getUnitLabel } from '@/lib/display/units';
import type { ModelSource } from '@/lib/features/plants/carbon/createFurnaceModel';
import {
  describeMeasureAmount,
  describeMeasureEffect,
  formatFootprintChange,
} from '@/lib/features/plants/carbon/measureFigures';
import { MEASURE_INPUTS } from '@/lib/features/plants/carbon/measureInputs';
import { rankMeasures } from '@/lib/features/plants/carbon/rankMeasures';
import { formatInputEntry } from '@/lib/reports/buildInputsSection';
import { ReportingYearRow } from './ReportingYearRow';
import type { CarbonEditorProps } from './useCarbonEditor';

const PREVIEW_MEASURE_COUNT = 3;

function TopMeasures({
  editor,
  modelSource,
}: CarbonEditorProps & { modelSource: ModelSource }): ReactElement | null {
  const ranking = rankMeasures(editor, modelSource);
  if (!ranking.isOk) return <Notice tone="amber" title="No reduction measures" text={ranking.error} />;
  const { measures } = ranking.value;
  if (measures.length === 0) return null;

  const { id, excludedMeasures } = editor.carbonCase;
  const includedMeasures = measures.filter(({ key }) => !excludedMeasures.includes(key));
  const openMeasures = (): void => router.push(`/plants/carbon/${id}/measures`);
  return (
    <Section
      title="Where to cut first"
      trailing={<TextButton label="See all" accessibilityLabel="See all measures" onPress={openMeasures} />}
    >
      <ListCard>
        {includedMeasures.slice(0, PREVIEW_MEASURE_COUNT).map((measure) => (
          <ListRow
            key={measure.key}
            title={MEASURE_INPUTS[measure.key].title}
            subtitle={`${describeMeasureAmount(measure)} · ${describeMeasureEffect(measure)[0]}`}
            trailing={
              <Quantity value={formatFootprintChange(measure.effect)} unit={getUnitLabel('kg/t product')} />
            }
            onPress={openMeasures}
          />
        ))}
        {includedMeasures.length === 0 && (
          <ListRow
            title="No measure is ticked"
            subtitle="Choose the ones that you could take"
            onPress={openMeasures}
          />
        )}
      </ListCard>
    </Section>
  );
}

interface NextStepsProps extends CarbonEditorProps {
  hasResult: boolean;
  /** The source of the furnace model, or undefined while it loads. */
  modelSource: ModelSource | undefined;
}

/** The best reduction measures, and the settings of the whole case. */
export function NextSteps({ editor, hasResult, modelSource }: NextStepsProps): ReactElement {
  const { carbonCase, factorFields } = editor;
  return (
    <>
      {hasResult && modelSource && (
        <ResultGate isSecondary>
          <TopMeasures editor={editor} modelSource={modelSource} />
        </ResultGate>
      )}

      <ListCard>
        <ListRow
          icon={SlidersHorizontal}
          title="Emission factors"
          subtitle={`Grid ${formatInputEntry(factorFields.gridTco2PerMwh)} t/MWh · coke ${formatInputEntry(factorFields.cokeCarbonPct)} % C`}
          onPress={() => router.push(`/plants/carbon/${carbonCase.id}/factors`)}
        />
        <ReportingYearRow editor={editor} />
      </ListCard>
    </>
  );
}
