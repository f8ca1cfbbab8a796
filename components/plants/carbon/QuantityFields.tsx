import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { FormImportButton } from '@/components/import/FormImportButton';
import { SegmentedControl } from '@/components/ui/Choices';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import { useToast } from '@/components/ui/ToastProvider';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { convertProse } from '@/lib/display/convertProse';
import type { CarbonPlant, QuantityKey } from '@/lib/engine/plants/carbon/carbonSite';
import {
  listQuantityKeys,
  QUANTITY_GROUPS,
  SCOPE_DESCRIPTIONS,
} from '@/lib/features/plants/carbon/carbonPlants';
import { convertBasis } from '@/lib/features/plants/carbon/resolveCarbonCase';
import type { CarbonCase } from '@/lib/storage/tables/plants/carbonCases';
import type { CarbonEditorProps } from './useCarbonEditor';

const BASIS_CHOICES = [
  { value: 'perTonne', label: 'Per tonne' },
  { value: 'total', label: 'Totals' },
] as const;

/** The output of `plant` and its streams in and out. */
export function QuantityFields({ editor, plant }: CarbonEditorProps & { plant: CarbonPlant }): ReactElement {
  const { carbonCase, updateCase } = editor;
  const showToast = useToast();
  const { title } = SCOPE_DESCRIPTIONS[plant];
  const { inputs, otherInputs, outputs, credits } = QUANTITY_GROUPS[plant];
  const fields = editor.bindQuantities(plant);

  const changeBasis = useStableCallback((basis: CarbonCase['basis']) => {
    const converted = convertBasis(carbonCase, basis);
    if (converted.isOk) updateCase(() => converted.value);
    else showToast({ text: converted.error });
  });

  function renderFields(keys: readonly QuantityKey[]): ReactElement {
    return (
      <FieldGrid>
        {keys.map((key) => (
          <NumberField key={key} {...fields[key]} />
        ))}
      </FieldGrid>
    );
  }

  function describeUsedFields(keys: readonly QuantityKey[]): string {
    const usedFields = keys
      .map((key) => fields[key])
      .filter((field) => (field.value ?? field.defaultValue) > 0);
    return usedFields.map((field) => field.definition.label).join(' · ') || 'None';
  }

  return (
    <>
      <Section
        title={`${title}, ${carbonCase.year}`}
        trailing={
          <FormImportButton
            title={`${title} quantities`}
            groups={[
              {
                id: `${editor.carbonCase.id}/${plant}`,
                title,
                bindings: listQuantityKeys(plant).map((key) => fields[key]),
              },
            ]}
          />
        }
      >
        <SegmentedControl
          label="Enter quantities as"
          choices={BASIS_CHOICES.map(({ value, label }) => ({ value, label: convertProse(label) }))}
          value={carbonCase.basis}
          onChange={changeBasis}
        />
        {renderFields(['product', 'electricity'])}
      </Section>
      <Section title="In">
        {renderFields(inputs)}
        <CollapsibleCard title="More streams in" summary={describeUsedFields(otherInputs)}>
          {renderFields(otherInputs)}
        </CollapsibleCard>
      </Section>
      {outputs.length > 0 && <Section title="Out">{renderFields(outputs)}</Section>}
      <CollapsibleCard title="Credits" summary={describeUsedFields(credits)}>
        {renderFields(credits)}
      </CollapsibleCard>
    </>
  );
}
