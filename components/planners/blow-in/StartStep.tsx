import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ScheduledTimeField } from '@/components/planners/common/ScheduledTimeField';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import { ListCard } from '@/components/ui/Card';
import { ResultPane } from '@/components/ui/ResultPane';
import { Section } from '@/components/ui/Section';
import { RadioRow } from '@/components/ui/SelectionRows';
import { BLOW_IN_PURPOSES } from '@/lib/engine/planners/blow-in/blowInInputs';
import { START_TYPES } from '@/lib/features/planners/blow-in/blowInContent';
import type { BlowInStepProps } from './useBlowInWizard';

export function StartStep({ wizard }: BlowInStepProps): ReactElement {
  const { plan, editor, fields } = wizard;
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        <StepResults wizard={wizard} />
      </ResultPane>
      <Section title="How does the furnace start?">
        <ListCard>
          {BLOW_IN_PURPOSES.map((purpose) => (
            <RadioRow
              key={purpose}
              title={START_TYPES[purpose].title}
              subtitle={START_TYPES[purpose].description}
              isChecked={purpose === plan.purpose}
              onSelect={() => editor.editPlan(() => ({ purpose }))}
            />
          ))}
        </ListCard>
      </Section>
      {plan.purpose !== 'new' && (
        <FieldGrid>
          {plan.purpose === 'banked' && <NumberField {...fields.bankedDays} />}
          {plan.purpose === 'longStop' && <NumberField {...fields.stopDays} />}
          <NumberField {...fields.cokeAllowancePct} />
        </FieldGrid>
      )}
      <ScheduledTimeField wizard={wizard} label="Planned light-up" />
    </StepLayout>
  );
}
