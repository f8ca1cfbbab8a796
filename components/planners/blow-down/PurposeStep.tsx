import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { FormImportButton } from '@/components/import/FormImportButton';
import { PlanOverrideField } from '@/components/planners/common/PlanOverrideField';
import { ScheduledTimeField } from '@/components/planners/common/ScheduledTimeField';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { DataTable } from '@/components/ui/DataTable';
import { ResultPane } from '@/components/ui/ResultPane';
import { Section } from '@/components/ui/Section';
import { RadioRow, SwitchRow } from '@/components/ui/SelectionRows';
import { BLOW_DOWN_PURPOSES } from '@/lib/engine/planners/blow-down/blowDownInputs';
import { buildStrategyTable, PURPOSES } from '@/lib/features/planners/blow-down/blowDownContent';
import type { BlowDownStepProps } from './useBlowDownWizard';

const STOPPAGE_CHOICES = [
  { value: true, label: 'Bank' },
  { value: false, label: 'Blow down' },
];

function PurposeOption({ wizard: { plan, patchOptions } }: BlowDownStepProps): ReactElement | null {
  switch (plan.purpose) {
    case 'hearth':
      return (
        <ListCard>
          <SwitchRow
            title="Keep the carbon blocks"
            subtitle="Cools with nitrogen instead of water"
            isChecked={plan.options.shouldKeepCarbonBlocks}
            onChange={(shouldKeepCarbonBlocks) => patchOptions({ shouldKeepCarbonBlocks })}
          />
        </ListCard>
      );
    case 'stack':
      return (
        <ListCard>
          <SwitchRow
            title="Tap the salamander"
            subtitle="Only for a long outage"
            isChecked={plan.options.shouldTapSalamander}
            onChange={(shouldTapSalamander) => patchOptions({ shouldTapSalamander })}
          />
        </ListCard>
      );
    case 'longStop':
      return (
        <SegmentedControl
          label="Method"
          choices={STOPPAGE_CHOICES}
          value={plan.options.isBanked}
          onChange={(isBanked) => patchOptions({ isBanked })}
        />
      );
    default:
      return null;
  }
}

export function PurposeStep({ wizard }: BlowDownStepProps): ReactElement {
  const { plan, editor, fields, strategy, result, inputGroups } = wizard;
  const isDescent = strategy.method === 'descent';
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        <StepResults wizard={wizard} />
      </ResultPane>
      <Section title="Why does the furnace stop?">
        <ListCard>
          {BLOW_DOWN_PURPOSES.map((purpose) => (
            <RadioRow
              key={purpose}
              title={PURPOSES[purpose].title}
              subtitle={PURPOSES[purpose].description}
              isChecked={purpose === plan.purpose}
              onSelect={() => editor.editPlan(() => ({ purpose }))}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Scope" trailing={<FormImportButton title="Blow-down inputs" groups={inputGroups} />}>
        <PurposeOption wizard={wizard} />
        <FieldGrid>
          {strategy.method === 'stop' && <NumberField {...fields.stopHours} />}
          {strategy.method !== 'stop' && <NumberField {...fields.outageDays} />}
          {plan.purpose === 'stack' && <NumberField {...fields.damageDepthM} />}
          {plan.purpose === 'stack' && <NumberField {...fields.damageClearanceM} />}
          {isDescent && (
            <PlanOverrideField
              wizard={wizard}
              quantity="targetDepthM"
              result={result?.method === 'descent' ? result.targetDepthM : null}
            />
          )}
        </FieldGrid>
        <ScheduledTimeField wizard={wizard} label={isDescent ? 'Planned last charge' : 'Planned blast off'} />
        <DataTable {...buildStrategyTable(strategy)} />
      </Section>
    </StepLayout>
  );
}
