import { useState, type ReactElement, type ReactNode } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { SubmitButton } from '@/components/forms/FormScope';
import { NumberField, type NumberFieldProps } from '@/components/forms/NumberField';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { navigateBack } from '@/components/navigation/navigateBack';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useToast } from '@/components/ui/ToastProvider';
import { PARTITION_KEYS } from '@/lib/engine/furnace/burden/calculateMinorElements';
import { MINOR_METHOD_NOTES } from '@/lib/features/furnace/burden/burdenMethod';
import {
  calibrateMinorElements,
  listAlkaliFigures,
  listFactorAdvice,
  listFactorFigures,
  type CalibrationFactors,
} from '@/lib/features/furnace/burden/calibrateMinorElements';
import { listKeyMinorIds } from '@/lib/features/furnace/burden/keyDefaults';
import {
  EMPTY_WEEK_ANALYSIS,
  WEEK_ANALYSIS_INPUTS,
  type WeekAnalysis,
} from '@/lib/features/furnace/burden/weekAnalysisInputs';
import { formatInputQuantity } from '@/lib/reports/buildInputsSection';
import { useBurdenEditor } from './useBurdenEditor';

/** `logRow` fills the analyses from the furnace log. */
export function MetalCalibrationScreen({
  furnaceBurden,
  logRow,
}: FurnaceProps & { logRow: ReactNode }): ReactElement {
  const editor = useBurdenEditor(furnaceBurden);
  const showToast = useToast();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { furnace, burden } = furnaceBurden;
  const measured = burden.weekAnalysis ?? EMPTY_WEEK_ANALYSIS;
  const outcome = calibrateMinorElements(furnaceBurden, measured);
  const hasMeasurement = PARTITION_KEYS.some((key) => measured[key] !== null);

  const bindMeasurement = (key: keyof WeekAnalysis): NumberFieldProps => ({
    definition: WEEK_ANALYSIS_INPUTS[key],
    value: measured[key],
    defaultValue: null,
    onChange: (value) =>
      editor.updateBurden((current) => ({
        ...current,
        burden: {
          ...current.burden,
          weekAnalysis: { ...EMPTY_WEEK_ANALYSIS, ...current.burden.weekAnalysis, [key]: value },
        },
      })),
  });

  function saveCalibration(factors: CalibrationFactors | null): void {
    const calibration = factors && { createdAt: new Date().toISOString(), factors };
    editor.updateBurden((current) => ({ ...current, burden: { ...current.burden, calibration } }));
    setIsConfirmingRemoval(false);
    showToast({ text: factors ? 'The hot metal now matches your analyses.' : 'Calibration removed' });
    navigateBack();
  }

  return (
    <Screen
      title="Calibrate the hot metal"
      subtitle={furnace.name}
      footer={
        <SubmitButton
          label={burden.calibration ? 'Replace the calibration' : 'Calibrate'}
          shouldFill
          isDisabled={!outcome.isOk || !hasMeasurement}
          onPress={() => outcome.isOk && saveCalibration(outcome.value.factors)}
        />
      }
    >
      <ResultPane>
        <OutcomeGate outcome={outcome}>
          {({ factors, evaluation }) => (
            <Card>
              <FigureRow figures={listFactorFigures(factors)} columnCount={2} />
              <ResultFooter
                inputGroups={editor.listMinorGroups()}
                keyInputIds={listKeyMinorIds(evaluation.inputs, 'metal')}
                methodNotes={MINOR_METHOD_NOTES}
              />
            </Card>
          )}
        </OutcomeGate>
      </ResultPane>
      <ListCard>{logRow}</ListCard>
      <Section title="Means of one steady week">
        <AppText variant="caption" color="textSecondary">
          {`The burden is taken as it stands now, at ${formatInputQuantity(editor.fields.hotMetalSiPct)} Si. If that week’s differed, reopen its recipe first. An empty element stays uncalibrated.`}
        </AppText>
        <FieldGrid>
          <NumberField {...bindMeasurement('p')} />
          <NumberField {...bindMeasurement('s')} />
          <NumberField {...bindMeasurement('mn')} />
          <NumberField {...bindMeasurement('ti')} />
        </FieldGrid>
      </Section>
      {outcome.isOk &&
        listFactorAdvice(outcome.value.factors).map((advice) => <Notice key={advice.text} {...advice} />)}
      <Section title="Alkali balance of that week">
        <NumberField {...bindMeasurement('slagAlkali')} />
        {outcome.isOk && measured.slagAlkali !== null && (
          <ResultGate isSecondary>
            <Card>
              <FigureRow
                figures={listAlkaliFigures(outcome.value.evaluation, measured.slagAlkali)}
                columnCount={2}
                size="title"
              />
            </Card>
          </ResultGate>
        )}
      </Section>
      {burden.calibration && (
        <Button label="Remove calibration" variant="danger" onPress={() => setIsConfirmingRemoval(true)} />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove the calibration?"
          message="The hot metal returns to the typical recoveries. The measurements on this screen stay."
          confirmLabel="Remove"
          onConfirm={() => saveCalibration(null)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
