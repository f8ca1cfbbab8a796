import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { SubmitButton } from '@/components/forms/FormScope';
import { NumberField, type NumberFieldProps } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { useBlastSettings } from '@/components/furnace/heat-balance/useBlastSettings';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { navigateBack } from '@/components/navigation/navigateBack';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import { buildRecord } from '@/lib/core/records';
import { isCharcoalCharge } from '@/lib/engine/furnace/burden/materials';
import { INJECTANT_RATE_INPUTS } from '@/lib/features/furnace/burden/injectantInputs';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import {
  MEASUREMENT_INPUTS,
  PERIOD_CONDITION_INPUTS,
  type MeasurementKey,
} from '@/lib/features/furnace/heat-balance/calibrationInputs';
import {
  applyCalibration,
  getPeriodConditionDefaults,
  getUsableMeasurements,
  proposeCalibration,
} from '@/lib/features/furnace/heat-balance/proposeCalibration';
import { getSavedMeasurements } from '@/lib/features/furnace/periods/evaluateComparison';
import { bindInputs } from '@/lib/inputs/inputEntries';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import {
  BLAST_SETTINGS_TABLE,
  PERIOD_BURDEN_KEYS,
  type BlastSettings,
} from '@/lib/storage/tables/furnace/blastSettings';
import { INJECTANT_RATE_KEYS } from '@/lib/storage/tables/furnace/burdenKeys';
import { selectFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { CalibrationResults } from './CalibrationResults';
import { PeriodPickerSheet } from './PeriodPickerSheet';
import { useOperatingPeriods } from './useOperatingPeriods';

const TITLE = 'Calibration';

interface CalibrationScreenProps extends FurnaceProps {
  /** The row that fills the period from the furnace log. */
  logRow: ReactNode;
}

function CalibrationForm({
  furnaceBurden,
  settings,
  logRow,
}: CalibrationScreenProps & { settings: BlastSettings }): ReactElement {
  const { furnace } = furnaceBurden;
  // Replacing a default with the measured value changes nothing in the furnace, so it is not reported to the log.
  const updateBurden = useRecordUpdate(selectFurnaceBurden(furnace.id));
  const updateSettings = useRecordUpdate(selectFurnaceRecord(BLAST_SETTINGS_TABLE, settings.furnaceId));
  const savedPeriods = useOperatingPeriods(furnace.id).data?.records ?? [];
  const [openSheet, setOpenSheet] = useState<'periods' | 'removal' | null>(null);
  const { measuredPeriod, baseline } = settings;
  const isCharcoal = isCharcoalCharge(resolveBurdenInputs(furnaceBurden).materials);
  const outcome = proposeCalibration(furnaceBurden, settings);

  const patchPeriod = (patch: Partial<BlastSettings['measuredPeriod']>): void =>
    updateSettings((current) => ({ ...current, measuredPeriod: { ...current.measuredPeriod, ...patch } }));
  const fields = bindInputs(
    PERIOD_CONDITION_INPUTS,
    measuredPeriod,
    getPeriodConditionDefaults(furnaceBurden, settings),
    patchPeriod,
  );
  const injectantFields = Object.values(INJECTANT_RATE_KEYS).map((key) => fields[key]);
  const bindMeasurement = (key: MeasurementKey): NumberFieldProps => ({
    definition: MEASUREMENT_INPUTS[key],
    value: measuredPeriod[key],
    defaultValue: null,
    onChange: (value) => patchPeriod({ [key]: value }),
  });

  function setBaseline(): void {
    if (!outcome?.isOk) return;
    const createdAt = new Date().toISOString();
    updateSettings((current) => applyCalibration(current, outcome.value, createdAt));
    // An empty burden input would keep its default, which would then read as a change from the baseline.
    updateBurden(({ burden, ...current }) => ({
      ...current,
      burden: {
        ...burden,
        inputs: {
          ...burden.inputs,
          ...buildRecord(PERIOD_BURDEN_KEYS, (key) => burden.inputs[key] ?? measuredPeriod[key]),
        },
      },
    }));
    navigateBack();
  }

  function removeBaseline(): void {
    updateSettings((current) => ({ ...current, baseline: null }));
    setOpenSheet(null);
    navigateBack();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      footer={
        <SubmitButton
          label={baseline ? 'Replace the baseline' : 'Set as baseline'}
          shouldFill
          isDisabled={!outcome?.isOk}
          onPress={setBaseline}
        />
      }
    >
      <ResultPane>
        <ResultGate>
          <CalibrationResults
            outcome={outcome}
            measuredPeriod={getUsableMeasurements(furnaceBurden, settings)}
            conditionGroup={{
              id: `${furnace.id}/calibration`,
              title: 'Conditions in the period',
              bindings: Object.values(fields).filter(
                (field) => !(field.inputId in INJECTANT_RATE_INPUTS) || field.defaultValue > 0,
              ),
            }}
          />
        </ResultGate>
      </ResultPane>
      <ListCard>{logRow}</ListCard>
      <Section title="Measured in one steady period">
        <FieldGrid>
          <NumberField {...bindMeasurement('cokeKgPerThm')} />
          {!isCharcoal && <NumberField {...bindMeasurement('coUtilizationPct')} />}
          <NumberField {...bindMeasurement('topGasTemperatureC')} />
          <NumberField {...bindMeasurement('airNm3min')} />
        </FieldGrid>
      </Section>
      <Section title="Conditions in that period">
        <AppText variant="caption" color="textSecondary">
          Grey values are the current ones. The burden is taken as it stands now, so first reopen that
          period’s recipe if it differed. What you enter also fills any current value that is still empty.
        </AppText>
        <FieldGrid>
          <NumberField {...fields.outputTpd} />
          <NumberField {...fields.coalKgPerThm} />
          <NumberField {...fields.blastTemperatureC} />
          <NumberField {...fields.oxygenEnrichmentPct} />
          <NumberField {...fields.blastHumidityGPerNm3} />
          <NumberField {...fields.hotMetalSiPct} />
          <NumberField {...fields.hotMetalTemperatureC} />
        </FieldGrid>
        <CollapsibleCard
          title="Gas, hydrogen, oil and tar"
          summary="Injected in that period"
          isInitiallyExpanded={injectantFields.some(({ value, defaultValue }) => (value ?? defaultValue) > 0)}
        >
          <FieldGrid>
            {injectantFields.map((field) => (
              <NumberField key={field.inputId} {...field} />
            ))}
          </FieldGrid>
        </CollapsibleCard>
      </Section>
      {savedPeriods.length > 0 && (
        <Button
          label="Load a saved period"
          icon={FolderOpen}
          variant="secondary"
          onPress={() => setOpenSheet('periods')}
        />
      )}
      {baseline && (
        <Button label="Remove calibration" variant="danger" onPress={() => setOpenSheet('removal')} />
      )}
      {openSheet === 'periods' && (
        <PeriodPickerSheet
          periods={savedPeriods}
          hasUnsavedValues={Object.values(measuredPeriod).some((value) => value !== null)}
          onSelect={(period) => patchPeriod(getSavedMeasurements(period.values))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'removal' && (
        <ConfirmSheet
          title="Remove the calibration?"
          message="The baseline is deleted, with its fitted efficiency and heat losses. The measurements on this screen stay."
          confirmLabel="Remove"
          onConfirm={removeBaseline}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

export function CalibrationScreen(props: CalibrationScreenProps): ReactElement {
  const query = useBlastSettings(props.furnaceBurden.furnace.id);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(settings) => <CalibrationForm {...props} settings={settings} />}
    </QueryScreen>
  );
}
