import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { ResultGate } from '@/components/forms/ResultGate';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import type { ModeSwitchProps } from '@/components/planners/common/TimelineModeSwitch';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Deferred } from '@/components/ui/Deferred';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError } from '@/lib/display/clockTime';
import {
  clearLightUp,
  createBaseline,
  EDITED_SINCE_LIGHT_UP_TEXT,
  forecastFromBaseline,
  isEditedSinceLightUp,
  listActualBlast,
  listForecastFigures,
} from '@/lib/features/planners/blow-in/blowInBaseline';
import { buildForecastChart } from '@/lib/features/planners/blow-in/blowInCharts';
import { listActualBlastAdvice } from '@/lib/features/planners/blow-in/blowInLimits';
import type { Baseline } from '@/lib/storage/tables/planners/plans';
import { ActualBlastList } from './ActualBlastList';
import type { BlowInStepProps } from './useBlowInWizard';

const LIGHT_UP_LABEL = 'Actual light-up';

type BlastLogProps = BlowInStepProps & ModeSwitchProps;

function LightUpPrompt({ wizard, modeSwitch }: BlastLogProps): ReactElement {
  const { plan, editor, basis, evaluation, result } = wizard;
  const redAdvice = Object.values(evaluation.findings)
    .flat()
    .filter(({ tone }) => tone === 'red');
  if (!result) {
    return (
      <StepLayout wizard={wizard}>
        <ResultPane>
          {modeSwitch}
          <StepResults wizard={wizard} />
        </ResultPane>
      </StepLayout>
    );
  }

  const storeBaseline = (lightUpTime: Date): void => {
    const baseline = createBaseline(plan, basis, evaluation.values, result, lightUpTime.toISOString());
    editor.updateLog((current) => ({ ...current, baseline }));
  };
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        {modeSwitch}
        <StepResults wizard={wizard} advice={redAdvice} />
      </ResultPane>
      <EmptyState
        icon={Flame}
        title="Follow the blow-in"
        message="Setting the light-up time stores the plan as it stands. Then enter each hour’s blast, and the forecast follows it."
      >
        <Button label="The blast came on now" onPress={() => storeBaseline(new Date())} />
        <DateTimeField
          label={LIGHT_UP_LABEL}
          modes={['date', 'time']}
          value={null}
          onChange={storeBaseline}
        />
      </EmptyState>
    </StepLayout>
  );
}

function Forecast({ wizard, modeSwitch, baseline }: BlastLogProps & { baseline: Baseline }): ReactElement {
  const { plan, editor, evaluation } = wizard;
  const nowMs = useNow();
  const [isClearing, setIsClearing] = useState(false);
  const forecast = forecastFromBaseline(baseline, listActualBlast(plan));
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        {modeSwitch}
        <ResultGate>
          <Card>
            <FigureRow figures={listForecastFigures(baseline, forecast)} columnCount={2} />
            <Divider />
            <Deferred>
              <Chart
                buildDrawing={buildForecastChart(forecast, baseline.predictions.firstCastH).buildDrawing}
              />
            </Deferred>
          </Card>
        </ResultGate>
        {listActualBlastAdvice(plan, wizard.basis.profile).map((advice) => (
          <Notice key={advice.text} {...advice} />
        ))}
        {isEditedSinceLightUp(baseline, plan, evaluation.values) && (
          <Notice tone="info" text={EDITED_SINCE_LIGHT_UP_TEXT} />
        )}
      </ResultPane>
      <DateTimeField
        label={LIGHT_UP_LABEL}
        modes={['date', 'time']}
        value={new Date(baseline.lightUpAt)}
        errorMessage={findFutureTimeError(baseline.lightUpAt, nowMs)}
        onChange={(time) =>
          editor.updateLog((current) => ({
            ...current,
            baseline: { ...baseline, lightUpAt: time.toISOString() },
          }))
        }
      />
      <ActualBlastList
        baseline={baseline}
        actualBlastNm3min={listActualBlast(plan)}
        nowMs={nowMs}
        onUpdate={editor.updateLog}
      />
      <Button label="Clear the light-up" variant="danger" onPress={() => setIsClearing(true)} />
      {isClearing && (
        <ConfirmSheet
          title="Clear the light-up?"
          message="The plan stored at light-up and every hour of actual blast are deleted. Your inputs stay."
          confirmLabel="Clear"
          onConfirm={() => editor.updateLog(clearLightUp)}
          onClose={() => setIsClearing(false)}
        />
      )}
    </StepLayout>
  );
}

/** The actual light-up and blast of a blow-in, with the forecast beside the stored plan. */
export function BlastLog(props: BlastLogProps): ReactElement {
  const { baseline } = props.wizard.plan;
  return baseline ? <Forecast {...props} baseline={baseline} /> : <LightUpPrompt {...props} />;
}
