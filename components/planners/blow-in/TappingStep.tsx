import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { PlannedCastSheet } from '@/components/planners/common/PlannedCastSheet';
import { PlanScheduleSection } from '@/components/planners/common/PlanScheduleSection';
import { ScheduleRow, ScheduleText } from '@/components/planners/common/ScheduleRow';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import { Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RangeResult } from '@/components/ui/RangeResult';
import { ResultPane } from '@/components/ui/ResultPane';
import { CollapsibleCard } from '@/components/ui/Section';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { BlowInCast } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import { followActualBlast, getLightUpTime } from '@/lib/features/planners/blow-in/blowInBaseline';
import { buildCastChart } from '@/lib/features/planners/blow-in/blowInCharts';
import { SUMP_NOTE } from '@/lib/features/planners/blow-in/blowInContent';
import { describeDestination } from '@/lib/features/planners/blow-in/blowInFigures';
import { checkHearthLevel } from '@/lib/features/planners/common/planChecks';
import { formatTimeOfDay } from '@/lib/features/planners/common/planTime';
import { formatInputEntry, formatInputQuantity } from '@/lib/reports/buildInputsSection';
import type { BlowInStepProps } from './useBlowInWizard';

function describeCast({ slagT, siPct, tempC }: BlowInCast): string {
  return `Slag ${formatQuantity(slagT, 0, 't')} · Si\u00A0${formatQuantity(siPct, 1, '%')} · ${formatQuantity(tempC, 0, '°C')}`;
}

export function TappingStep({ wizard }: BlowInStepProps): ReactElement {
  const { plan, fields } = wizard;
  const result = wizard.result && followActualBlast(plan, wizard.result);
  const [castNumber, setCastNumber] = useState<number | null>(null);
  const selectedCast = wizard.result?.casts.find((cast) => cast.castNumber === castNumber);
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        <StepResults wizard={wizard}>
          <Divider />
          {result && <Chart buildDrawing={buildCastChart(result).buildDrawing} />}
          {result && <RangeResult check={checkHearthLevel(result.casts)} />}
        </StepResults>
      </ResultPane>
      <FieldGrid>
        <NumberField {...fields.castIntervalH} />
        <NumberField {...fields.ladleCapacityT} />
        <NumberField {...fields.pitCastCount} />
        <NumberField {...fields.steelPlantSiPct} />
      </FieldGrid>
      <CollapsibleCard
        title="First cast and number of casts"
        summary={`${formatInputQuantity(fields.firstCastIronTPerM3)} · ${formatInputEntry(fields.castCount)} casts`}
      >
        <FieldGrid>
          <NumberField {...fields.firstCastIronTPerM3} />
          <NumberField {...fields.castCount} />
        </FieldGrid>
      </CollapsibleCard>
      {result && (
        <PlanScheduleSection
          title={result === wizard.result ? 'First casts' : 'First casts, forecast'}
          caption="Iron · tap to change"
        >
          {result.casts.map((cast) => (
            <ScheduleRow
              key={cast.castNumber}
              label={formatQuantity(cast.timeH.value, 1, 'h')}
              clockTime={formatTimeOfDay(getLightUpTime(plan), cast.timeH.value)}
              value={formatQuantity(cast.ironT, 0, 't')}
              isOverridden={cast.timeH.isOverridden || cast.iron.isOverridden || cast.slag.isOverridden}
              onPress={() => setCastNumber(cast.castNumber)}
            >
              <ScheduleText
                title={`${cast.castNumber}. ${describeDestination(cast)}`}
                detail={describeCast(cast)}
              />
            </ScheduleRow>
          ))}
        </PlanScheduleSection>
      )}
      <Notice tone="neutral" text={SUMP_NOTE} />
      {castNumber !== null && (
        <PlannedCastSheet
          wizard={wizard}
          castNumber={castNumber}
          timeH={selectedCast?.timeH}
          masses={selectedCast}
          onClose={() => setCastNumber(null)}
        />
      )}
    </StepLayout>
  );
}
