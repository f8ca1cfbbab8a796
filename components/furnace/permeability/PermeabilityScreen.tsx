import { router } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import { useMemo, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { FieldError } from '@/components/forms/InputBox';
import { NumberField } from '@/components/forms/NumberField';
import { NumberRow } from '@/components/forms/NumberRow';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { KEY_TOP_INPUT_IDS } from '@/components/furnace/charging/getWeightGroup';
import { NoLayersState } from '@/components/furnace/charging/NoLayersState';
import { useCurrentCharging, type ChargingRecords } from '@/components/furnace/charging/useChargingRecords';
import { ComparedResult } from '@/components/furnace/setup/ComparedResult';
import { useTrial } from '@/components/furnace/setup/TrialContext';
import { ReportButton } from '@/components/reports/ReportButton';
import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { ListRow } from '@/components/ui/ListRow';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { RADIAL_ZONES } from '@/lib/engine/furnace/charging/calculatePermeability';
import { buildPermeabilityReport } from '@/lib/features/furnace/permeability/buildPermeabilityReport';
import { evaluatePermeability } from '@/lib/features/furnace/permeability/evaluatePermeability';
import { SIZE_INDEX_INPUT } from '@/lib/features/furnace/permeability/permeabilityInputs';
import { listPermeabilityNotes } from '@/lib/features/furnace/permeability/permeabilityMethod';
import { markTrialReport } from '@/lib/features/furnace/setup/currentValues';
import { PermeabilityDetails } from './PermeabilityDetails';
import { SuggestMatrixButton } from './SuggestMatrixButton';
import { usePermeabilityEditor } from './usePermeabilityEditor';

const TITLE = 'Permeability';

export function PermeabilityScreen(records: ChargingRecords): ReactElement {
  const { furnace } = records.furnaceBurden;
  const editor = usePermeabilityEditor(records);
  const { charging, target, inputGroups } = editor;
  const outcome = useMemo(() => evaluatePermeability(charging, target), [charging, target]);
  const evaluation = outcome.isOk ? outcome.value : null;
  const trial = useTrial();
  const currentCharging = useCurrentCharging();
  const current = currentCharging && evaluatePermeability(currentCharging, target);
  useStatusFeedback(evaluation && evaluation.status);

  if (!charging.distribution.isOk) {
    return (
      <Screen title={TITLE} subtitle={furnace.name} toolbar={trial.toolbar}>
        <NoLayersState furnaceId={furnace.id} failure={charging.distribution.error} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      toolbar={trial.toolbar}
      summary={evaluation ? Object.values(evaluation.checks).map(describeRangeCheck) : undefined}
      actions={
        <ReportButton
          buildReport={
            evaluation &&
            (() =>
              markTrialReport(buildPermeabilityReport(furnace.name, evaluation, inputGroups), trial.current))
          }
        />
      }
    >
      <ResultPane>
        <OutcomeGate outcome={outcome}>
          {(value) => (
            <>
              <Card>
                <AppText variant="caption" color="textSecondary">
                  Index: higher lets more gas through
                </AppText>
                {RADIAL_ZONES.map((zone) => (
                  <ComparedResult
                    key={zone}
                    check={value.checks[zone]}
                    current={current?.isOk ? current.value.checks[zone] : null}
                  />
                ))}
                <ResultFooter
                  inputGroups={[...inputGroups, editor.ringGroup]}
                  keyInputIds={KEY_TOP_INPUT_IDS}
                  methodNotes={listPermeabilityNotes(furnace.topType)}
                />
              </Card>
              <Deferred>
                <PermeabilityDetails evaluation={value}>
                  <SuggestMatrixButton
                    evaluation={value}
                    settings={editor.settings}
                    onChange={editor.updateMatrix}
                  />
                </PermeabilityDetails>
              </Deferred>
            </>
          )}
        </OutcomeGate>
      </ResultPane>
      <Section title="Targets">
        {trial.current && (
          <AppText variant="caption" color="textSecondary">
            Targets belong to the furnace, and are not part of the trial.
          </AppText>
        )}
        <FieldGrid>
          {editor.targetFields.map((field) => (
            <NumberField key={field.definition.label} {...field} />
          ))}
        </FieldGrid>
        <FieldError message={outcome.isOk ? null : outcome.error} />
      </Section>
      <Section
        title="Material sizes"
        trailing={<FieldLabel definition={SIZE_INDEX_INPUT} label="Size index" />}
      >
        <ListCard>
          {editor.sizeFields.map((field, index) => (
            <NumberRow
              key={index}
              {...field}
              title={field.definition.label}
              accessibilityLabel={`${field.definition.label} size index`}
            />
          ))}
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon={Radar}
          title="Edit the charging matrix"
          subtitle="It sets the layers in each zone"
          onPress={() => router.navigate(`/furnace/${furnace.id}/charging`)}
        />
      </ListCard>
    </Screen>
  );
}
