import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField, OverrideField, type NumberFieldProps } from '@/components/forms/NumberField';
import type { FacilityValueKey } from '@/lib/engine/projects/studies/projectInputs';
import { bindFacilityValue, type StudyEditor } from '@/lib/features/projects/studies/bindProjectInputs';
import { FACILITY_LABELS } from '@/lib/features/projects/studies/facilityLabels';

/** One field per binding. With `isOverride`, the bindings' defaults are calculated values. */
export function BindingGrid({
  bindings,
  isOverride,
}: {
  bindings: readonly NumberFieldProps[];
  isOverride?: boolean;
}): ReactElement {
  const Field = isOverride ? OverrideField : NumberField;
  return (
    <FieldGrid>
      {bindings.map((binding) => (
        <Field key={binding.label ?? binding.definition.label} {...binding} />
      ))}
    </FieldGrid>
  );
}

/** The override of `valueKey` for every facility. */
export function FacilityValueGrid({
  valueKey,
  ...editor
}: StudyEditor & { valueKey: FacilityValueKey }): ReactElement {
  const bindings = editor.study.plan.facilities.map((facility) => {
    const binding = bindFacilityValue(editor, facility, valueKey);
    const label = FACILITY_LABELS[facility.type].name;
    return { ...binding, label, accessibilityLabel: `${label}, ${binding.definition.label}` };
  });
  return <BindingGrid bindings={bindings} isOverride />;
}
