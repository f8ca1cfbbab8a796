import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import type { Overridable } from '@/lib/core/overridable';
import type { CastMasses } from '@/lib/engine/planners/common/drainHearth';
import { OverrideSheet } from './OverrideSheet';
import { PlanOverrideField } from './PlanOverrideField';
import { ScheduleText } from './ScheduleRow';
import type { WizardProps } from './wizard';

interface PlannedCastSheetProps extends WizardProps {
  castNumber: number;
  /** The cast's time. It and `masses` are undefined while the plan has no result. */
  timeH: Overridable | undefined;
  masses: CastMasses | undefined;
  onClose: () => void;
}

/** The opening time, iron and slag of one planned cast. */
export function PlannedCastSheet({
  wizard,
  castNumber,
  timeH,
  masses,
  onClose,
}: PlannedCastSheetProps): ReactElement {
  const timeQuantity = wizard.plan.kind === 'blowIn' ? 'castTimeH' : 'castOpenH';
  return (
    <OverrideSheet wizard={wizard} title={`Cast ${castNumber}`} onClose={onClose}>
      <FieldGrid>
        <PlanOverrideField wizard={wizard} quantity={timeQuantity} target={castNumber} result={timeH} />
        <PlanOverrideField wizard={wizard} quantity="castIronT" target={castNumber} result={masses?.iron} />
        <PlanOverrideField wizard={wizard} quantity="castSlagT" target={castNumber} result={masses?.slag} />
      </FieldGrid>
      <ScheduleText detail="What this cast does not tap stays in the hearth." />
    </OverrideSheet>
  );
}
