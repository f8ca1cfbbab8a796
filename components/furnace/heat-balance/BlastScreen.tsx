import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement, ReactNode } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { ResultGate } from '@/components/forms/ResultGate';
import { InjectantFields } from '@/components/furnace/burden/InjectantFields';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useTrial } from '@/components/furnace/setup/TrialContext';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import { NO_RESULT_FIGURE } from '@/lib/display/figures';
import { formatDate } from '@/lib/display/formatDate';
import { listBlastAdvice } from '@/lib/features/furnace/heat-balance/blastAdvice';
import {
  buildBaselineTable,
  listBlastSummaryFigures,
} from '@/lib/features/furnace/heat-balance/blastFigures';
import { buildBlastReport } from '@/lib/features/furnace/heat-balance/buildBlastReport';
import type { BlastEvaluation } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import { evaluateBlastPair } from '@/lib/features/furnace/heat-balance/evaluateBlastPair';
import { markTrialReport } from '@/lib/features/furnace/setup/currentValues';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import { BlastDetails } from './BlastDetails';
import { BlastResults } from './BlastResults';
import { BlastSetupFields } from './BlastSetupFields';
import { useBlastEditor } from './useBlastEditor';
import { useBlastSettings } from './useBlastSettings';

const TITLE = 'Blast and fuel';

/** The advice. It is below the fields, so that its changing height does not move the focused one. */
function BlastAdvice({ evaluation }: { evaluation: BlastEvaluation }): ReactElement | null {
  const advice = listBlastAdvice(evaluation);
  if (advice.length === 0) return null;
  return (
    <ResultGate isSecondary>
      {advice.map((item, index) => (
        <Notice key={index} {...item} />
      ))}
    </ResultGate>
  );
}

function BaselineChange({ evaluation }: { evaluation: BlastEvaluation }): ReactElement | null {
  if (!evaluation.baseline) return null;
  const table = buildBaselineTable(evaluation.baseline, evaluation);
  return (
    <Section title="Change from the baseline">
      <ResultGate isSecondary>
        {table.rows.length > 0 ? (
          <DataTable {...table} />
        ) : (
          <Notice
            tone="neutral"
            text="This is the calibrated period. Change the coal, the blast or the burden to see what follows."
          />
        )}
      </ResultGate>
    </Section>
  );
}

interface BlastScreenProps extends FurnaceProps {
  /** The button that takes green ranges from the furnace log. */
  rangeButton: ReactNode;
}

function BlastForm(props: BlastScreenProps & { settings: BlastSettings }): ReactElement {
  const editor = useBlastEditor(props.furnaceBurden, props.settings);
  const { furnaceBurden, settings, fields, burdenEditor } = editor;
  const burdenFields = burdenEditor.fields;
  const trial = useTrial();
  const { furnace } = furnaceBurden;
  const { baseline } = settings;
  const { outcome, currentEvaluation } = evaluateBlastPair(furnaceBurden, settings, trial.current);
  const evaluation = outcome.isOk ? outcome.value : null;
  useStatusFeedback(evaluation && evaluation.status);

  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      toolbar={trial.toolbar}
      footer={trial.footer}
      summary={evaluation ? listBlastSummaryFigures(evaluation, currentEvaluation) : [NO_RESULT_FIGURE]}
      actions={
        <ReportButton
          buildReport={
            evaluation &&
            (() => markTrialReport(buildBlastReport(furnaceBurden, settings, evaluation), trial.current))
          }
        />
      }
    >
      <ResultPane>
        <OutcomeGate outcome={outcome}>
          {(value) => (
            <BlastResults evaluation={value} current={currentEvaluation} inputGroups={editor.inputGroups} />
          )}
        </OutcomeGate>
        {!trial.current && (
          <ListCard>
            <ListRow
              icon={Crosshair}
              iconTone={baseline ? 'green' : 'info'}
              title={baseline ? 'Calibrated to your furnace' : 'Calibrate to my furnace'}
              subtitle={
                baseline
                  ? `Baseline set on ${formatDate(baseline.createdAt)}`
                  : 'Until then, this is a typical furnace'
              }
              onPress={() => router.push(`/furnace/${furnace.id}/calibration`)}
            />
          </ListCard>
        )}
        {trial.startButton}
      </ResultPane>
      <Section title="Operating point">
        <FieldGrid>
          <NumberField {...fields.outputTpd} />
          <NumberField {...burdenFields.coalKgPerThm} />
          <NumberField {...fields.blastTemperatureC} />
          <NumberField {...fields.oxygenEnrichmentPct} />
          <NumberField {...fields.blastHumidityGPerNm3} />
          <NumberField {...burdenFields.hotMetalSiPct} />
        </FieldGrid>
        <InjectantFields editor={burdenEditor} />
        <AppText variant="caption" color="textSecondary">
          Injected fuels and silicon are shared with the burden, and change there too.
        </AppText>
      </Section>
      <ResultPane>
        {evaluation && <BlastAdvice evaluation={evaluation} />}
        {evaluation && <BaselineChange evaluation={evaluation} />}
        <BlastDetails
          furnaceBurden={furnaceBurden}
          settings={settings}
          evaluation={evaluation}
          current={currentEvaluation}
        />
      </ResultPane>
      <BlastSetupFields
        editor={editor}
        flameMethod={evaluation?.result.flameMethod}
        rangeButton={props.rangeButton}
      />
      <ListCard>
        <ListRow
          icon={Layers}
          title="Change the burden"
          subtitle="Weights, analyses and dust"
          onPress={() => router.push(`/furnace/${furnace.id}/burden`)}
        />
      </ListCard>
    </Screen>
  );
}

export function BlastScreen(props: BlastScreenProps): ReactElement {
  const query = useBlastSettings(props.furnaceBurden.furnace.id);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(settings) => <BlastForm {...props} settings={settings} />}
    </QueryScreen>
  );
}
