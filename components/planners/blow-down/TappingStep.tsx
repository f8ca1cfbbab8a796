import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { PlannedCastSheet } from '@/components/planners/common/PlannedCastSheet';
import { PlanOverrideField } from '@/components/planners/common/PlanOverrideField';
import { StepLayout } from '@/components/planners/common/StepLayout';
import { StepResults } from '@/components/planners/common/StepResults';
import { Card, Divider } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { RangeResult } from '@/components/ui/RangeResult';
import { ResultPane } from '@/components/ui/ResultPane';
import { Section } from '@/components/ui/Section';
import { SALAMANDER_SAFETY_NOTE } from '@/lib/features/planners/blow-down/blowDownContent';
import { listOverlapNotes, listSalamanderFigures } from '@/lib/features/planners/blow-down/blowDownFigures';
import { checkHearthLevel } from '@/lib/features/planners/common/planChecks';
import { CastList } from './CastList';
import type { BlowDownStepProps } from './useBlowDownWizard';

const DEADMAN_CHOICES = [
  { value: false, label: 'Deadman sits' },
  { value: true, label: 'Deadman floats' },
];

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
  const [castNumber, setCastNumber] = useState<number | null>(null);
  const selectedCast = result?.casts.find((cast) => cast.castNumber === castNumber);
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        <StepResults wizard={wizard}>
          <Divider />
          {result && <RangeResult check={checkHearthLevel(result.casts)} />}
        </StepResults>
      </ResultPane>
      <FieldGrid>
        <NumberField {...fields.castIntervalH} />
        <NumberField {...fields.ladleCapacityT} />
        <NumberField {...fields.ironFlowTPerMin} />
        <NumberField {...fields.residualSlagM} />
      </FieldGrid>
      {listOverlapNotes(wizard.evaluation.values.ironFlowTPerMin, wizard.basis).map((text) => (
        <Notice key={text} tone="info" text={text} />
      ))}
      <Deferred>
        {result && <CastList casts={result.casts} originAt={plan.scheduledAt} onSelect={setCastNumber} />}
      </Deferred>
      {wizard.strategy.shouldTapSalamander && <SalamanderSection wizard={wizard} />}
      {castNumber !== null && (
        <PlannedCastSheet
          wizard={wizard}
          castNumber={castNumber}
          timeH={selectedCast?.openH}
          masses={selectedCast}
          onClose={() => setCastNumber(null)}
        />
      )}
    </StepLayout>
  );
}
