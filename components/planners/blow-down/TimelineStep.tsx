import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { CombustionFieldGroup } from '@/components/planners/common/BurdenFieldGroups';
import { ChartTabs } from '@/components/planners/common/ChartTabs';
import { PlanOverrideField } from '@/components/planners/common/PlanOverrideField';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import { TimelineList } from '@/components/planners/common/TimelineList';
import type { ModeSwitchProps } from '@/components/planners/common/TimelineModeSwitch';
import { ListCard } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { CollapsibleCard } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { convertProse } from '@/lib/display/convertProse';
import { listBlowDownCharts } from '@/lib/features/planners/blow-down/blowDownCharts';
import { DESCENT_SAFETY_NOTE } from '@/lib/features/planners/blow-down/blowDownContent';
import { listDescentTotals, listRestartFigures } from '@/lib/features/planners/blow-down/blowDownFigures';
import { buildBlowDownTimeline } from '@/lib/features/planners/blow-down/blowDownTimeline';
import { formatInputEntry, formatInputQuantity } from '@/lib/reports/buildInputsSection';
import type { BlowDownStepProps } from './useBlowDownWizard';

function DescentFields({ wizard }: BlowDownStepProps): ReactElement {
  const { plan, fields, result, patchOptions } = wizard;
  return (
    <>
      <FieldGrid>
        <NumberField {...fields.topTargetC} />
        <PlanOverrideField
          wizard={wizard}
          quantity="sprayCapacityTph"
          result={result?.method === 'descent' ? result.sprayCapacityTph : null}
        />
      </FieldGrid>
      <CollapsibleCard
        title="Blast and gas by zone"
        summary={`${formatInputEntry(fields.upperStackBlastPct)} % down to ${formatInputEntry(fields.boshBlastPct)} % of rated blast`}
      >
        <FieldGrid>
          <NumberField {...fields.upperStackBlastPct} />
          <NumberField {...fields.upperStackExitTempC} />
          <NumberField {...fields.lowerStackBlastPct} />
          <NumberField {...fields.lowerStackExitTempC} />
          <NumberField {...fields.bellyBlastPct} />
          <NumberField {...fields.bellyExitTempC} />
          <NumberField {...fields.boshBlastPct} />
          <NumberField {...fields.boshExitTempC} />
        </FieldGrid>
      </CollapsibleCard>
      <CollapsibleCard
        title="Gas route"
        summary={`To the bleeders by a level of ${formatInputQuantity(fields.ventDepthM)}`}
      >
        <NumberField {...fields.ventDepthM} />
        <ListCard>
          <SwitchRow
            title="Bag filter"
            subtitle={convertProse('Takes 250 °C at most')}
            isChecked={plan.options.hasBagFilter}
            onChange={(hasBagFilter) => patchOptions({ hasBagFilter })}
          />
        </ListCard>
      </CollapsibleCard>
      <CombustionFieldGroup fields={fields} />
      <Notice tone="info" icon={ShieldAlert} text={DESCENT_SAFETY_NOTE} />
    </>
  );
}

export function TimelineStep({ wizard, modeSwitch }: BlowDownStepProps & ModeSwitchProps): ReactElement {
  const { plan, basis, fields, result } = wizard;
  const { values } = wizard.evaluation;
  const { method } = wizard.strategy;
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        {modeSwitch}
        <StepResults wizard={wizard}>
          {result && <ChartTabs listCharts={() => listBlowDownCharts(result, basis, values)} />}
          {result?.method === 'descent' && <FigureRow figures={listDescentTotals(result)} size="title" />}
          {result?.method === 'stop' && (
            <FigureRow figures={listRestartFigures(result.restart, values.stopHours)} size="title" />
          )}
        </StepResults>
      </ResultPane>
      {method === 'descent' ? (
        <DescentFields wizard={wizard} />
      ) : (
        <FieldGrid>
          {method === 'stop' && <NumberField {...fields.stopHours} />}
          <NumberField {...fields.lastHourBlastPct} />
          {method === 'stop' && <NumberField {...fields.restartBlastPct} />}
          {method === 'stop' && <NumberField {...fields.restartRampH} />}
        </FieldGrid>
      )}
      <TimelineList
        wizard={wizard}
        buildEntries={() => (result ? buildBlowDownTimeline({ ...plan, values }, result) : [])}
        originAt={plan.scheduledAt}
      />
    </StepLayout>
  );
}
