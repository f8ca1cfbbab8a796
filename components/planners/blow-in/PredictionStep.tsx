import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { OverrideSheet } from '@/components/planners/common/OverrideSheet';
import { PlanOverrideField } from '@/components/planners/common/PlanOverrideField';
import { PlanScheduleSection } from '@/components/planners/common/PlanScheduleSection';
import { ScheduleRow, ScheduleText } from '@/components/planners/common/ScheduleRow';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import { Card, Divider } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { FigureRow } from '@/components/ui/Figures';
import { ResultPane } from '@/components/ui/ResultPane';
import { Section } from '@/components/ui/Section';
import { formatQuantity, formatValue } from '@/lib/display/formatNumber';
import type { RampDay } from '@/lib/engine/planners/blow-in/calculateRampUp';
import { listRampCharts } from '@/lib/features/planners/blow-in/blowInCharts';
import { RAMP_PACES } from '@/lib/features/planners/blow-in/blowInContent';
import { getRampCoalLabel, listPredictionFigures } from '@/lib/features/planners/blow-in/blowInFigures';
import { listPlanAdvice } from '@/lib/features/planners/common/planSteps';
import type { BlowInStepProps } from './useBlowInWizard';

function DayRow({
  rampDay,
  coalLabel,
  onSelect,
}: {
  rampDay: RampDay;
  coalLabel: string;
  onSelect: (day: number) => void;
}): ReactElement {
  const { day, outputT, oreRatio, cokeKgPerThm, coalKgPerThm, siPct, tempC } = rampDay;
  return (
    <ScheduleRow
      label={`Day ${day}`}
      value={formatQuantity(outputT.value, 0, 't')}
      isOverridden={outputT.isOverridden || oreRatio.isOverridden}
      onPress={() => onSelect(day)}
    >
      <ScheduleText
        isRoutine
        title={`Coke ${formatValue(cokeKgPerThm, 0, 'kg/t')} · ${coalLabel} ${formatQuantity(coalKgPerThm, 0, 'kg/t')}`}
        detail={`Si ${formatQuantity(siPct, 1, '%')} · ${formatQuantity(tempC, 0, '°C')}`}
      />
    </ScheduleRow>
  );
}

export function PredictionStep({ wizard }: BlowInStepProps): ReactElement {
  const { basis, evaluation, fields, result } = wizard;
  const [day, setDay] = useState<number | null>(null);
  const selectedDay = result?.days.find((rampDay) => rampDay.day === day);
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        <StepResults wizard={wizard} advice={listPlanAdvice(evaluation.findings)}>
          <Divider />
          {result && <FigureRow figures={listPredictionFigures(result)} />}
        </StepResults>
      </ResultPane>
      <FieldGrid>
        <PlanOverrideField wizard={wizard} quantity="firstSiPct" result={result?.firstSiPct} />
        <PlanOverrideField wizard={wizard} quantity="firstTempC" result={result?.firstTempC} />
      </FieldGrid>
      <Section title="Ramp-up">
        <SegmentedControl
          label="Pace"
          choices={RAMP_PACES}
          value={evaluation.values.rampTimeConstantDays}
          onChange={fields.rampTimeConstantDays.onChange}
        />
        {result && (
          <ResultGate isSecondary>
            {listRampCharts(result.days, basis).map((chart) => (
              <Card key={chart.label}>
                <Chart buildDrawing={chart.buildDrawing} />
              </Card>
            ))}
          </ResultGate>
        )}
        <FieldGrid>
          <NumberField {...fields.minFuelKgPerThm} />
          <NumberField {...fields.maxCoalKgPerThm} />
          <NumberField {...fields.rampTimeConstantDays} />
        </FieldGrid>
      </Section>
      {result && (
        <PlanScheduleSection title="Day by day" caption="Iron · tap to change">
          {result.days.map((rampDay) => (
            <DayRow
              key={rampDay.day}
              rampDay={rampDay}
              coalLabel={getRampCoalLabel(basis).toLowerCase()}
              onSelect={setDay}
            />
          ))}
        </PlanScheduleSection>
      )}
      {day !== null && (
        <OverrideSheet wizard={wizard} title={`Day ${day}`} onClose={() => setDay(null)}>
          <FieldGrid>
            <PlanOverrideField
              wizard={wizard}
              quantity="dailyOutputT"
              target={day}
              result={selectedDay?.outputT}
            />
            <PlanOverrideField
              wizard={wizard}
              quantity="dailyOreRatio"
              target={day}
              result={selectedDay?.oreRatio}
            />
          </FieldGrid>
        </OverrideSheet>
      )}
    </StepLayout>
  );
}
