import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ChartTabs } from '@/components/planners/common/ChartTabs';
import { PlanOverrideField } from '@/components/planners/common/PlanOverrideField';
import { PlanScheduleSection } from '@/components/planners/common/PlanScheduleSection';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import { TimelineList } from '@/components/planners/common/TimelineList';
import type { ModeSwitchProps } from '@/components/planners/common/TimelineModeSwitch';
import { ListRow } from '@/components/ui/ListRow';
import { ResultPane } from '@/components/ui/ResultPane';
import { getLightUpTime } from '@/lib/features/planners/blow-in/blowInBaseline';
import { listTimelineCharts } from '@/lib/features/planners/blow-in/blowInCharts';
import { buildBlowInTimeline, listHoldPoints } from '@/lib/features/planners/blow-in/blowInTimeline';
import type { BlowInStepProps } from './useBlowInWizard';

export function TimelineStep({ wizard, modeSwitch }: BlowInStepProps & ModeSwitchProps): ReactElement {
  const { plan, fields, result } = wizard;
  const inputs = { purpose: plan.purpose, values: wizard.evaluation.values };
  const blank = result?.filling.layers.find((layer) => layer.id === 'cokeBlank');
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        {modeSwitch}
        <StepResults wizard={wizard}>
          {result && <ChartTabs listCharts={() => listTimelineCharts(result)} />}
        </StepResults>
      </ResultPane>
      <FieldGrid>
        <PlanOverrideField
          wizard={wizard}
          quantity="layerCokeT"
          target="cokeBlank"
          label="Coke blank"
          result={blank?.coke}
        />
        <NumberField {...fields.initialBlastTempC} />
      </FieldGrid>
      {result && (
        <PlanScheduleSection title="Conditions" caption="Whatever the hour">
          {listHoldPoints(inputs, result, wizard.basis).map(({ title, detail }) => (
            <ListRow key={title} title={title} subtitle={detail} />
          ))}
        </PlanScheduleSection>
      )}
      <TimelineList
        wizard={wizard}
        buildEntries={() => (result ? buildBlowInTimeline(inputs, result) : [])}
        originAt={getLightUpTime(plan)}
      />
    </StepLayout>
  );
}
