import type { ReactElement } from 'react';
import { OverrideField } from '@/components/forms/NumberField';
import type { Overridable } from '@/lib/core/overridable';
import { findOverrideValue, type OverrideKey } from '@/lib/engine/planners/common/overrides';
import { OVERRIDE_INPUTS } from '@/lib/features/planners/common/overrideInputs';
import type { WizardProps } from './wizard';

interface PlanOverrideFieldProps extends WizardProps, Omit<OverrideKey, 'target'> {
  target?: OverrideKey['target'];
  /** The value, absent while the plan has no result. The field stays, so that it can be corrected. */
  result: Overridable | null | undefined;
  label?: string;
}

export function PlanOverrideField({
  wizard,
  quantity,
  target = null,
  materialId,
  result,
  label,
}: PlanOverrideFieldProps): ReactElement {
  const key = { quantity, target, materialId };
  const { setOverride } = wizard.editor;
  return (
    <OverrideField
      definition={OVERRIDE_INPUTS[quantity]}
      label={label}
      value={findOverrideValue(wizard.plan.overrides, key)}
      defaultValue={result?.calculatedValue ?? null}
      onChange={(value) => setOverride(key, value)}
    />
  );
}
