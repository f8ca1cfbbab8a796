import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { PlanOverrideField } from '@/components/plans/PlanOverrideField';
import { ScheduleRow, ScheduleText } from '@/components/plans/ScheduleRow';
import { ScheduleSection } from '@/components/plans/ScheduleSection';
import { StepResults } from '@/components/plans/StepResults';
import { Card, Divider } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { RangeResult } from '@/components/ui/RangeResult';
import { Section } from '@/components/ui/Section';
import type { BlowDownCast } from '@/lib/engine/blow-down/scheduleCasts';
import { SALAMANDER_SAFETY_NOTE } from '@/lib/features/blow-down/blowDownContent';
import { listSalamanderFigures } from '@/lib/features/blow-down/blowDownFigures';
import { checkHearthLevel } from '@/lib/features/plans/planChecks';
import { formatTimeOfDay } from '@/lib/features/plans/planTime';
import { formatCount, formatQuantity } from '@/lib/inputs/formatNumber';
import type { BlowDownStepProps } from './useBlowDownWizard';

const DEADMAN_CHOICES = [
  { value: false, label: 'Deadman sits' },
  { value: true, label: 'Deadman floats' },
];

function describeCast({ closeH, slagT, ladleCount }: BlowDownCast, originAt: string | null): string {
  const closeText = formatTimeOfDay(originAt, closeH) ?? formatQuantity(closeH, 1, 'h');
  return `Dry at ${closeText} · slag\u00A0${formatQuantity(slagT, 0, 't')} · ${formatCount(ladleCount, 'ladle')}`;
}

function SalamanderSection({ wizard }: BlowDownStepProps): ReactElement {
  const { plan, fields, patchOptions } = wizard;
  const salamander = wizard.result?.salamander;
  return (
    <Section title="Salamander">
      {salamander && (
        <ResultGate>
          <Card>
            <FigureRow figures={listSalamanderFigures(salamander)} />
          </Card>
        </ResultGate>
      )}
      <SegmentedControl
        label="Deadman"
        choices={DEADMAN_CHOICES}
        value={plan.options.isDeadmanFloating}
        onChange={(isDeadmanFloating) => patchOptions({ isDeadmanFloating })}
      />
      <FieldGrid>
        <NumberField {...fields.minLiquidFraction} />
        <NumberField {...fields.maxLiquidFraction} />
        <NumberField {...fields.bottomWearM} />
        <PlanOverrideField wizard={wizard} quantity="salamanderT" result={salamander?.maxT} />
      </FieldGrid>
      <Notice tone="info" icon={ShieldAlert} text={SALAMANDER_SAFETY_NOTE} />
    </Section>
  );
}

export function TappingStep({ wizard }: BlowDownStepProps): ReactElement {
  const { plan, fields, result } = wizard;
  return (
    <>
      <StepResults wizard={wizard}>
        <Divider />
        {result && <RangeResult check={checkHearthLevel(result.casts)} />}
      </StepResults>
      <FieldGrid>
        <NumberField {...fields.castIntervalH} />
        <NumberField {...fields.ladleCapacityT} />
        <NumberField {...fields.ironFlowTPerMin} />
        <NumberField {...fields.residualSlagM} />
      </FieldGrid>
      {result && (
        <ScheduleSection title="Last casts" caption="Opening time and iron">
          {result.casts.map((cast, index) => (
            <ScheduleRow
              key={index}
              label={formatQuantity(cast.openH, 1, 'h')}
              clockTime={formatTimeOfDay(plan.scheduledAt, cast.openH)}
              value={formatQuantity(cast.ironT, 0, 't')}
            >
              <ScheduleText
                title={index === result.casts.length - 1 ? 'Last cast, blown dry' : `Cast ${index + 1}`}
                detail={describeCast(cast, plan.scheduledAt)}
              />
            </ScheduleRow>
          ))}
        </ScheduleSection>
      )}
      {wizard.strategy.shouldTapSalamander && <SalamanderSection wizard={wizard} />}
    </>
  );
}
